import {
  commitText,
  dispatchBlur,
  dispatchChange,
  dispatchFocus,
  dispatchMouseDown,
} from '../dom/events';
import { getParent } from '../dom/tree';
import { formatDate, parseIsoDate, type DateParts } from '../match/dates';
import type { ScannedField } from '../scan/model';
import { offersSuggestions, pickSuggestion } from './suggestions';
import { isSameText, listTextFormats } from './textFormats';
import type { Widget } from './widget';

// As in "(___) ___-____", "+1 (___) ___-____" or "+44".
const EMPTY_MASK = /^(\+\d{0,3})?[\s_()/.-]*$/;
const BARE_URL_SCHEME = /^https?:\/\/$/;
const COMMON_DATE_FORMATS = ['mm/dd/yyyy', 'dd/mm/yyyy', 'dd.mm.yyyy'];
/** Every month has this day, and it cannot be read as a month. */
const PROBE_DAY = '28';

function readRawText(element: HTMLElement): string {
  return element.isContentEditable
    ? element.innerText
    : (element as HTMLInputElement).value;
}

function showsText(element: HTMLElement, text: string, value: string): boolean {
  const shownText = readRawText(element);
  return shownText === text || isSameText(shownText, text, value);
}

/** Types each format until the page keeps one. */
async function writeFirstAcceptedFormat(
  element: HTMLElement,
  formats: string[],
  value: string,
) {
  for (const text of formats) {
    await commitText(element, text);
    if (showsText(element, text, value)) {
      return true;
    }
  }
  return false;
}

async function writeSuggestion(field: ScannedField, value: string) {
  const { element } = field;
  if (!value || !offersSuggestions(field)) {
    return false;
  }
  dispatchFocus(element);
  if (!(await pickSuggestion(field, value))) {
    return false;
  }
  const suggestion = readRawText(element);
  dispatchChange(element);
  dispatchBlur(element);
  await Promise.resolve();
  return showsText(element, suggestion, value);
}

/** A date picker that states no format reveals it by the one that it accepts. */
async function writeProbedDate(
  element: HTMLElement,
  date: DateParts,
  value: string,
) {
  const texts = [];
  for (const format of COMMON_DATE_FORMATS) {
    const text = formatDate(date, format);
    const probe = formatDate({ ...date, day: PROBE_DAY }, format);
    if (
      text &&
      probe &&
      (await writeFirstAcceptedFormat(element, [probe], value))
    ) {
      texts.push(text);
    }
  }
  return texts.length === 1 && writeFirstAcceptedFormat(element, texts, value);
}

export const textWidget: Widget = {
  read({ element }) {
    const text = readRawText(element);
    return EMPTY_MASK.test(text) || BARE_URL_SCHEME.test(text) ? [] : [text];
  },

  async write(field, values, selectedDialCode) {
    const { element, container } = field;
    const value = values.join(', ');
    const formats = value
      ? listTextFormats(field, value, selectedDialCode)
      : [''];
    if (formats.length === 0) {
      return 'rejected';
    }
    const date = field.datePart ? undefined : parseIsoDate(value);
    const previousText = readRawText(element);
    const isAccepted =
      (await writeSuggestion(field, value)) ||
      (await writeFirstAcceptedFormat(element, formats, value)) ||
      (date && (await writeProbedDate(element, date, value)));
    if (!isAccepted) {
      await commitText(element, previousText);
    }
    if (date?.month) {
      dispatchMouseDown(getParent(container) ?? container);
    }
    return isAccepted ? 'filled' : 'rejected';
  },
};
