import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../../i18n';
import { formatDate, formatPartialDate } from '../../utils/dates';
import type { AnswerField, AnswerState, AnswerValue, Question } from './types';

/** The values of a single checkbox in the API. */
export const CHECKED = 'Yes';
export const UNCHECKED = 'No';

const DATE_PARTS = /^\d{0,4}(-\d{0,2}){0,2}$/;
const ISO_DATE = /^\d{4}(-\d{2}){0,2}$/;
const TRAILING_HYPHENS = /-+$/;
const WORDS = /\S+/g;
const MIN_SHARED_WORD_RATIO = 0.6;

export function listValues(value: AnswerValue | null | undefined): string[] {
  return [value ?? []].flat().filter(text => text.trim() !== '');
}

export function isBlank(value: AnswerValue | null | undefined): boolean {
  return listValues(value).length === 0;
}

export function hasOptions(field: AnswerField): boolean {
  return !!field.options?.length;
}

export function isSingleCheckbox(field: AnswerField): boolean {
  return field.controlType === 'checkbox' && !hasOptions(field);
}

/** A cover letter that is sent as a file is edited as text. */
export function isLongText({ controlType }: AnswerField): boolean {
  return controlType === 'textarea' || controlType === 'file';
}

/** False for a date that was read from a form in the employer's own format. */
export function isDateValue(field: AnswerField, value: AnswerValue): boolean {
  return field.controlType === 'date' && DATE_PARTS.test(String(value));
}

function isValidDate(text: string): boolean {
  return ISO_DATE.test(text) && isValid(parseISO(text));
}

/** Returns `value` as the server takes it. */
export function normalizeAnswer(
  field: AnswerField,
  value: AnswerValue,
): AnswerValue {
  if (Array.isArray(value)) {
    return value;
  }
  if (!isDateValue(field, value)) {
    return value.trim();
  }
  const [year, month = '', day = ''] = value.split('-');
  return [year, month, day && day.padStart(2, '0')]
    .join('-')
    .replace(TRAILING_HYPHENS, '');
}

/** `value` must be normalized. */
export function findAnswerError(
  field: AnswerField,
  value: AnswerValue,
): string | undefined {
  if (field.required && isSingleCheckbox(field) && value !== CHECKED) {
    return i18n.t('queue.editor.errors.unchecked');
  }
  if (isBlank(value)) {
    return field.required ? i18n.t('queue.editor.errors.blank') : undefined;
  }
  if (isDateValue(field, value) && !isValidDate(String(value))) {
    return i18n.t('queue.editor.errors.date');
  }
  if (field.maxLength && value.length > field.maxLength) {
    return i18n.t('queue.editor.errors.tooLong', { limit: field.maxLength });
  }
  return undefined;
}

export function formatAnswer(field: AnswerField, value: AnswerValue): string {
  const text = listValues(value).join(', ');
  const isDate =
    field.controlType === 'date' || field.fieldKind?.endsWith('_date');
  if (!isDate || !isValidDate(text)) {
    return text;
  }
  const hasDay = text.split('-').length === 3;
  return hasDay ? formatDate(parseISO(text)) : formatPartialDate(text);
}

export function createAnswerState({
  value,
  source,
  evidence = [],
}: Partial<Question> = {}): AnswerState {
  const isDraft = source === 'ai_draft';
  return {
    value: value ?? '',
    source: isDraft ? 'ai_draft' : 'user',
    evidence,
    draftText: isDraft ? String(value) : '',
  };
}

export function hasUserText({ value, draftText }: AnswerState): boolean {
  return !isBlank(value) && value !== draftText;
}

function isRevisedDraft(text: string, draftText: string): boolean {
  const words = new Set(text.match(WORDS));
  const draftWords = new Set(draftText.match(WORDS));
  const sharedCount = [...words].filter(word => draftWords.has(word)).length;
  const smallerCount = Math.min(words.size, draftWords.size);
  return sharedCount > smallerCount * MIN_SHARED_WORD_RATIO;
}

/** A revised draft keeps its mark and evidence. A rewritten one becomes the user's own answer. */
export function applyUserInput(
  field: AnswerField,
  answer: AnswerState,
  value: AnswerValue,
): AnswerState {
  return !hasOptions(field) && isRevisedDraft(String(value), answer.draftText)
    ? { ...answer, value }
    : createAnswerState({ value });
}
