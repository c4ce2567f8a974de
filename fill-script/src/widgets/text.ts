import {
  dispatchBlur,
  dispatchChange,
  dispatchFocus,
  typeText,
} from '../dom/events';
import { isBareDialCode } from '../match/phones';
import type { ScannedField } from '../scan/model';
import { offersSuggestions, pickSuggestion } from './suggestions';
import { isSameText, listTextFormats } from './textFormats';
import type { Widget } from './widget';

const EMPTY_MASK = /^[\s_()/.-]*$/;
const BARE_URL_SCHEME = /^https?:\/\/$/;

function readRawText(element: HTMLElement): string {
  return element.isContentEditable
    ? element.innerText
    : (element as HTMLInputElement).value;
}

/** Types each format until the page keeps one. */
async function typeFirstAcceptedFormat(
  field: ScannedField,
  formats: string[],
  value: string,
) {
  for (const text of formats) {
    typeText(field.element, text);
    await Promise.resolve();
    const shownText = readRawText(field.element);
    if (shownText === text || isSameText(shownText, text, value)) {
      return true;
    }
  }
  return false;
}

export const textWidget: Widget = {
  read({ element }) {
    const text = readRawText(element);
    const isTemplate =
      EMPTY_MASK.test(text) ||
      BARE_URL_SCHEME.test(text) ||
      isBareDialCode(text.trim());
    return isTemplate ? [] : [text];
  },

  async write(field, values, selectedDialCode) {
    const { element } = field;
    const value = values.join(', ');
    const formats = value
      ? listTextFormats(field, value, selectedDialCode)
      : [''];
    if (formats.length === 0) {
      return 'rejected';
    }
    const previousText = readRawText(element);
    dispatchFocus(element);
    const isAccepted =
      (value &&
        offersSuggestions(field) &&
        (await pickSuggestion(field, value))) ||
      (await typeFirstAcceptedFormat(field, formats, value));
    if (!isAccepted) {
      typeText(element, previousText);
    }
    const acceptedText = readRawText(element);
    dispatchChange(element);
    dispatchBlur(element);
    await Promise.resolve();
    const finalText = readRawText(element);
    const survivedBlur =
      finalText === acceptedText || isSameText(finalText, acceptedText, value);
    return isAccepted && survivedBlur ? 'filled' : 'rejected';
  },
};
