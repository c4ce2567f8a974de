import { z } from 'zod';
import { validation } from '../i18n/en/validation';
import { removeNonDigits } from '../utils/text';
import { emailSchema } from './auth';

const MAX_LINE_LENGTH = 200;
const MAX_PHONE_LENGTH = 40;
const MAX_LINK_LENGTH = 500;
const MAX_SUMMARY_LENGTH = 10_000;
const MIN_PHONE_DIGIT_COUNT = 5;

const PARTIAL_DATE = /^(19|20)\d{2}(-(0[1-9]|1[0-2]))?$/;
const WEB_ADDRESS = /^(https?:\/\/)?[^\s/:@]+\.[^\s/:@.]{2,}([/?#]\S*)?$/i;
const SKILL_SEPARATOR = /[,;\n]/;

function buildTextSchema(maxLength = MAX_LINE_LENGTH) {
  return z.string().trim().max(maxLength, validation.tooLong(maxLength));
}

const partialDateSchema = z
  .string()
  .regex(PARTIAL_DATE, validation.partialDate)
  .nullable();

/** Compares at the precision of `end`, so that "2020" can follow "2020-06". */
function hasOrderedDates({
  start,
  end,
}: {
  start: string | null;
  end: string | null;
}): boolean {
  return !start || !end || end >= start.slice(0, end.length);
}

const DATE_ORDER_ISSUE = { path: ['end'], error: validation.dateOrder };

export const contactSchema = z.object({
  firstName: buildTextSchema().min(1, validation.firstNameRequired),
  lastName: buildTextSchema(),
  preferredName: buildTextSchema(),
  email: z
    .string()
    .trim()
    .refine(
      email => !email || emailSchema.safeParse(email).success,
      validation.email,
    ),
  phone: buildTextSchema(MAX_PHONE_LENGTH).refine(
    phone => !phone || removeNonDigits(phone).length >= MIN_PHONE_DIGIT_COUNT,
    validation.phone,
  ),
  streetAddress: buildTextSchema(),
  city: buildTextSchema(),
  region: buildTextSchema(),
  postalCode: buildTextSchema(),
  country: buildTextSchema(),
});

export const linkSchema = buildTextSchema(MAX_LINK_LENGTH).regex(
  WEB_ADDRESS,
  validation.link,
);

/** Parses comma-separated text into a list of skills. */
export const skillListSchema = z
  .string()
  .transform(text =>
    text
      .split(SKILL_SEPARATOR)
      .map(skill => skill.trim())
      .filter(Boolean),
  )
  .refine(skills => skills.length > 0, validation.skillRequired)
  .refine(
    skills => skills.every(skill => skill.length <= MAX_LINE_LENGTH),
    validation.tooLong(MAX_LINE_LENGTH),
  );

export const workItemSchema = z
  .object({
    title: buildTextSchema().min(1, validation.titleRequired),
    company: buildTextSchema(),
    start: partialDateSchema,
    end: partialDateSchema,
    current: z.boolean(),
    summary: buildTextSchema(MAX_SUMMARY_LENGTH),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);

export const educationSchema = z
  .object({
    school: buildTextSchema().min(1, validation.schoolRequired),
    degree: buildTextSchema(),
    field: buildTextSchema(),
    start: partialDateSchema,
    end: partialDateSchema,
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);

export const workAuthorizationSchema = z.object({
  country: z
    .string(validation.countryRequired)
    .min(1, validation.countryRequired),
  authorized: z.boolean(validation.answerRequired),
  needsSponsorship: z.boolean(validation.answerRequired),
});

export type ContactValues = z.infer<typeof contactSchema>;
export type WorkItemValues = z.infer<typeof workItemSchema>;
export type EducationValues = z.infer<typeof educationSchema>;
export type WorkAuthorizationValues = z.infer<typeof workAuthorizationSchema>;

/** List entries are validated one at a time, when edited: an entry read from a resume may have gaps. */
export const profileSchema = contactSchema.extend({
  links: z.array(z.string()),
  skills: z.array(z.string()),
  workItems: z.custom<WorkItemValues[]>(),
  education: z.custom<EducationValues[]>(),
  workAuth: z.custom<WorkAuthorizationValues[]>(),
});

export type ProfileValues = z.infer<typeof profileSchema>;
