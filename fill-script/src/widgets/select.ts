import {
  dispatchBlur,
  dispatchFocus,
  dispatchInputAndChange,
} from '../dom/events';
import { findOptionIndex } from '../match/matchOption';
import { normalizeText } from '../text/normalize';
import { OPTION_PHRASES } from '../vocabulary';
import type { Widget } from './widget';

/** True for "Select...", "Bitte wählen" and "--". */
export function isPlaceholderText(text: string): boolean {
  const words = normalizeText(text);
  return (
    !words ||
    (OPTION_PHRASES.placeholder.isPrefixOf(words) &&
      !OPTION_PHRASES.decline.occursIn(words))
  );
}

export function isPromptOption(option: HTMLOptionElement): boolean {
  return !option.value || isPlaceholderText(option.label);
}

function isSelectable(option: HTMLOptionElement, index: number): boolean {
  const isPrompt = index === 0 && isPromptOption(option);
  return !option.disabled && !isPrompt && option.label !== '';
}

export function listSelectOptions(
  select: HTMLSelectElement,
): HTMLOptionElement[] {
  return [...select.options].filter(isSelectable);
}

export function readSelect(select: HTMLSelectElement): string[] {
  return listSelectOptions(select)
    .filter(option => option.selected)
    .map(option => option.label);
}

export const selectWidget: Widget = {
  read: ({ element }) => readSelect(element as HTMLSelectElement),

  async write(field, values) {
    const select = field.element as HTMLSelectElement;
    const options = listSelectOptions(select);
    const texts = options.map(option => option.label);
    const matches = values.map(
      value => options[findOptionIndex(texts, value, field)],
    );
    if (!matches.every(Boolean)) {
      return 'no_matching_option';
    }
    dispatchFocus(select);
    select.selectedIndex = options.includes(select.options[0]) ? -1 : 0;
    for (const option of matches) {
      option.selected = true;
    }
    dispatchInputAndChange(select);
    // Chosen redraws on this event only; Select2 and others redraw on `change`.
    select.dispatchEvent(new Event('chosen:updated'));
    dispatchBlur(select);
    await Promise.resolve();
    return options.every(option => option.selected === matches.includes(option))
      ? 'filled'
      : 'rejected';
  },
};
