/**
 * The page can forge anything that the fill script sends. Oversized text and lists are truncated
 * rather than refused, because refusing a snapshot would lose the submit press that carries it.
 */
import { z } from 'zod';
import type {
  FieldKind,
  PageEvent,
  PageSnapshot,
} from '../../fill-script/src/types';
import { parseOrigin } from './origins';

const MAX_FIELD_COUNT = 500;
const MAX_FIELD_ID_LENGTH = 100;
const MAX_LABEL_LENGTH = 1000;
const MAX_OPTION_COUNT = 1000;
const MAX_SELECTED_OPTION_COUNT = 100;
const MAX_MESSAGE_COUNT = 10;
const MAX_TEXT_LENGTH = 500;
const MAX_VALUE_LENGTH = 10_000;
const MAX_URL_LENGTH = 4000;

// The server checks the kind against its own list.
const FIELD_KIND = /^[a-z_]{1,40}$/;

function buildTextSchema(maxLength: number) {
  return z.string().transform(text => text.slice(0, maxLength));
}

function buildListSchema<Item>(item: z.ZodType<Item>, maxCount: number) {
  return z.array(item).transform(items => items.slice(0, maxCount));
}

const fieldIdSchema = z.string().min(1).max(MAX_FIELD_ID_LENGTH);
const textSchema = buildTextSchema(MAX_TEXT_LENGTH);
const countSchema = z.int().nonnegative();
const valueSchema = z.union([
  buildTextSchema(MAX_VALUE_LENGTH),
  buildListSchema(textSchema, MAX_SELECTED_OPTION_COUNT),
]);
const validationErrorsSchema = buildListSchema(
  z.object({ fieldId: fieldIdSchema.nullable(), message: textSchema }),
  MAX_FIELD_COUNT,
);

export const optionsSchema = buildListSchema(textSchema, MAX_OPTION_COUNT);
export const entryCountsSchema = z.object({
  work: countSchema,
  education: countSchema,
});
export const fillStatusSchema = z.enum([
  'filled',
  'skipped',
  'no_matching_option',
  'rejected',
]);
export const fillResultSchema = z.record(fieldIdSchema, fillStatusSchema);

const fieldSchema = z.object({
  fieldId: fieldIdSchema,
  label: buildTextSchema(MAX_LABEL_LENGTH),
  controlType: z.enum([
    'text',
    'textarea',
    'select',
    'combobox',
    'radio',
    'checkbox',
    'file',
    'date',
  ]),
  required: z.boolean(),
  fieldKind: z
    .string()
    .regex(FIELD_KIND)
    .transform(kind => kind as FieldKind),
  entryIndex: countSchema.optional(),
  options: optionsSchema.optional(),
  maxLength: countSchema.optional().catch(undefined),
  multiple: z.boolean().optional(),
});

export const snapshotSchema: z.ZodType<PageSnapshot> = z.object({
  url: buildTextSchema(MAX_URL_LENGTH),
  state: z.enum([
    'form',
    'confirmation',
    'login_wall',
    'captcha',
    'closed',
    'no_form',
  ]),
  fields: buildListSchema(fieldSchema, MAX_FIELD_COUNT),
  values: z.record(
    fieldIdSchema,
    z.object({
      value: valueSchema,
      origin: z.enum(['page', 'script', 'user']),
    }),
  ),
  hasVisibleCaptcha: z.boolean(),
  hasCookieDialog: z.boolean(),
  hasRepeatedSection: z.boolean(),
  embeddedFormUrl: z
    .string()
    .max(MAX_URL_LENGTH)
    .refine(parseOrigin)
    .nullable()
    .catch(null),
  nextAction: z.enum(['apply', 'advance', 'submit', 'ambiguous', 'none']),
  validationErrors: validationErrorsSchema,
  asksForEmailedCode: z.boolean(),
  confirmationMessages: buildListSchema(textSchema, MAX_MESSAGE_COUNT),
});

export const pageEventSchema: z.ZodType<PageEvent> = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('field_edited'),
      field: fieldSchema,
      value: valueSchema,
    }),
    z.object({ type: z.literal('page_changed'), snapshot: snapshotSchema }),
    z.object({
      type: z.literal('submit_pressed'),
      isAmbiguous: z.boolean(),
      snapshot: snapshotSchema,
    }),
    z.object({
      type: z.literal('submit_rejected'),
      validationErrors: validationErrorsSchema,
    }),
  ],
);
