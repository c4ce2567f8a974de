import type { Field, FormDefinition, Section } from './types';

export const YES_NO = ['Yes', 'No'];

export const COUNTRIES = [
  'Australia',
  'Brazil',
  'Canada',
  'France',
  'Germany',
  'India',
  'Ireland',
  'Mexico',
  'Netherlands',
  'Nigeria',
  'Portugal',
  'Singapore',
  'Spain',
  'United Arab Emirates',
  'United Kingdom',
  'United States Minor Outlying Islands',
  'United States of America',
  'Other',
];

export function defineOptional(
  name: string,
  label: string,
  control: Field['control'] = 'text',
  details: Partial<Field> = {},
): Field {
  return { name, label, control, ...details };
}

export function defineRequired(
  ...parameters: Parameters<typeof defineOptional>
): Field {
  return { ...defineOptional(...parameters), required: true };
}

export function defineForm(
  fields: Field[],
  ...laterSections: Section[]
): FormDefinition {
  return {
    steps: [
      { title: 'Apply for this job', sections: [{ fields }, ...laterSections] },
    ],
  };
}

export const FIRST_NAME = defineRequired('first_name', 'First name');
export const LAST_NAME = defineRequired('last_name', 'Last name');
export const EMAIL = defineRequired('email', 'Email', 'email', {
  format: { pattern: '^\\S+@\\S+$', message: 'Enter a valid email address.' },
});
export const PHONE = defineRequired('phone', 'Phone', 'tel');
export const LINKEDIN = defineOptional('linkedin', 'LinkedIn profile', 'url');
export const RESUME = defineRequired('resume', 'Resume', 'file');
export const AUTHORIZATION = defineRequired(
  'work_authorization',
  'Are you legally authorized to work in the United States?',
  'radio',
  { options: YES_NO },
);
export const SPONSORSHIP = defineRequired(
  'sponsorship',
  'Will you now or in the future require visa sponsorship to work in the United States?',
  'radio',
  { options: YES_NO },
);

export const IDENTITY_FIELDS = [FIRST_NAME, LAST_NAME, EMAIL];
export const BASIC_FIELDS = [...IDENTITY_FIELDS, PHONE, LINKEDIN, RESUME];
export const BASIC_FORM = defineForm(BASIC_FIELDS);
