import { getAttributeText } from '../dom/text';
import { findDateFormat, parseMonth } from '../match/dates';
import { countWords, normalizeText } from '../text/normalize';
import { LABEL_PHRASES } from '../vocabulary';
import type { DatePart } from './model';

const DATE_PARTS: DatePart[] = ['day', 'month', 'year'];
const DATE_INPUT_SELECTOR =
  '[type=date], [type=month], [class*=datepicker i], [class*=date-picker], [class*=flatpickr]';
const YEAR = /^(19|20)\d\d$/;
const MONTH_COUNT = 12;
const MAXIMUM_DAY_COUNT = 31;
const MAXIMUM_PART_LABEL_WORDS = 3;

export function isDateInput(element: HTMLElement): boolean {
  return (
    element.matches(DATE_INPUT_SELECTOR) ||
    findDateFormat(getAttributeText(element, 'placeholder')) !== undefined
  );
}

function findPartByOptions(options: string[]): DatePart | undefined {
  if (options.length === MONTH_COUNT && options.every(parseMonth)) {
    return 'month';
  }
  if (options.length === MAXIMUM_DAY_COUNT && Number(options[0]) === 1) {
    return 'day';
  }
  const yearCount = options.filter(option => YEAR.test(option)).length;
  return yearCount > options.length / 2 ? 'year' : undefined;
}

function findPartByText(text: string): DatePart | undefined {
  const words = normalizeText(text);
  const parts = DATE_PARTS.filter(part => LABEL_PHRASES[part].occursIn(words));
  return parts.length === 1 && countWords(words) <= MAXIMUM_PART_LABEL_WORDS
    ? parts[0]
    : undefined;
}

/** Tells which part of a split date the control takes, if any. */
export function findDatePart(
  element: HTMLElement,
  label: string,
  options: string[] = [],
): DatePart | undefined {
  if (isDateInput(element)) {
    return undefined;
  }
  return (
    findPartByText(label) ??
    findPartByText(getAttributeText(element, 'placeholder')) ??
    findPartByOptions(options)
  );
}
