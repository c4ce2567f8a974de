import {
  AUTHORIZATION,
  BASIC_FIELDS,
  BASIC_FORM,
  COUNTRIES,
  defineForm,
  defineOptional,
  defineRequired,
  EMAIL,
  IDENTITY_FIELDS,
  LINKEDIN,
  PHONE,
  RESUME,
  SPONSORSHIP,
} from './fields';
import type { FormDefinition, Section } from './types';

const DIALING_CODES = [
  'Australia +61',
  'Brazil +55',
  'Canada +1',
  'France +33',
  'Germany +49',
  'India +91',
  'Ireland +353',
  'Mexico +52',
  'Netherlands +31',
  'Nigeria +234',
  'Portugal +351',
  'Singapore +65',
  'Spain +34',
  'United Kingdom +44',
  'United States +1',
];

const DEGREES = [
  'High school diploma',
  "Associate's degree",
  "Bachelor's degree",
  "Master's degree",
  'Doctorate',
];

const WORK_SECTION: Section = {
  title: 'Work experience',
  repetition: { name: 'work', addLabel: 'Add another', initialCount: 1 },
  fields: [
    defineRequired('company', 'Company'),
    defineRequired('title', 'Job title'),
    defineOptional('start', 'Start date', 'monthYear'),
    defineOptional('current', 'I currently work here', 'checkbox'),
    defineOptional('end', 'End date', 'monthYear', {
      condition: { name: 'current', value: '' },
    }),
    defineOptional('summary', 'Description', 'textarea'),
  ],
};

const EDUCATION_SECTION: Section = {
  title: 'Education',
  repetition: { name: 'education', addLabel: 'Add', initialCount: 0 },
  fields: [
    defineRequired('school', 'School'),
    defineOptional('degree', 'Degree', 'select', { options: DEGREES }),
    defineOptional('field', 'Field of study'),
    defineOptional('start', 'Start date', 'monthYear'),
    defineOptional('end', 'End date', 'monthYear'),
  ],
};

const BENCHMARK_FORM = defineForm(
  [
    ...BASIC_FIELDS,
    defineOptional('preferred_name', 'Preferred name'),
    { ...EMAIL, name: 'email_confirmation', label: 'Confirm your email' },
    defineOptional('github', 'GitHub profile', 'url'),
    defineOptional('website', 'Website', 'url'),
    defineOptional('current_company', 'Current company'),
    defineOptional('current_title', 'Current job title'),
  ],
  {
    title: 'Address',
    fields: [
      defineOptional('street_address', 'Street address'),
      defineOptional('city', 'City'),
      defineOptional('region', 'State or province'),
      defineOptional('postal_code', 'Postal code'),
      defineOptional('country', 'Country', 'select', { options: COUNTRIES }),
    ],
  },
  {
    title: 'Work experience',
    fields: [
      defineOptional('work_company', 'Company'),
      defineOptional('work_title', 'Job title'),
      defineOptional('work_summary', 'Description', 'textarea'),
    ],
  },
  {
    title: 'Education',
    fields: [
      defineOptional('school', 'School'),
      defineOptional('degree', 'Degree'),
      defineOptional('field_of_study', 'Field of study'),
    ],
  },
  {
    title: 'Eligibility',
    fields: [
      { ...AUTHORIZATION, control: 'select' },
      { ...SPONSORSHIP, control: 'select' },
    ],
  },
);

/** Forms that differ in their controls and markup. */
export const CONTROL_FORMS: Record<string, FormDefinition> = {
  basic: BASIC_FORM,
  benchmark: BENCHMARK_FORM,
  'no-resume': defineForm(IDENTITY_FIELDS),
  shadow: { ...BASIC_FORM, renderer: 'shadow' },
  react: {
    ...defineForm([
      defineRequired('full_name', 'Full name'),
      EMAIL,
      PHONE,
      LINKEDIN,
      RESUME,
      { ...AUTHORIZATION, control: 'buttons' },
    ]),
    renderer: 'react',
  },
  'react-select': {
    ...defineForm([
      ...IDENTITY_FIELDS,
      defineRequired('phone_country', 'Phone country code', 'dropdown', {
        options: DIALING_CODES,
      }),
      PHONE,
      defineRequired('location', 'Location (City)', 'typeahead'),
      defineRequired('country', 'Country of residence', 'dropdown', {
        options: COUNTRIES,
      }),
      RESUME,
      { ...AUTHORIZATION, control: 'dropdown' },
      { ...SPONSORSHIP, control: 'dropdown' },
      defineOptional('source', 'How did you hear about us?', 'dropdown', {
        options: ['Job board', 'Careers page', 'A friend', 'An event'],
      }),
    ]),
    renderer: 'react',
  },
  mask: {
    ...defineForm([
      ...IDENTITY_FIELDS,
      { ...PHONE, control: 'maskedPhone' },
      defineOptional('headline', 'Describe yourself in one line', 'text', {
        maxLength: 40,
      }),
      RESUME,
    ]),
    renderer: 'react',
  },
  history: {
    ...defineForm(BASIC_FIELDS, WORK_SECTION, EDUCATION_SECTION),
    renderer: 'react',
  },
  honeypot: defineForm([
    defineOptional('website', 'Website', 'honeypot'),
    ...BASIC_FIELDS,
  ]),
  'resume-parser': {
    ...defineForm([
      defineOptional('parser_upload', 'Autofill from resume', 'file', {
        hint: 'Upload a file to fill in this application automatically.',
      }),
      ...BASIC_FIELDS,
    ]),
    script: 'resumeParser',
  },
  rerender: { ...BASIC_FORM, script: 'rerender' },
  references: defineForm(BASIC_FIELDS, {
    title: 'Professional reference',
    fields: [
      defineOptional('contact_name', 'Full name'),
      defineOptional('contact_email', 'Email', 'email'),
      defineOptional('contact_phone', 'Phone', 'tel'),
    ],
  }),
};
