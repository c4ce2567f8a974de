import { clickWithoutSubmitting, pressKey, typeText } from '../dom/events';
import { findClosest, listElements, queryAll } from '../dom/tree';
import { waitForPendingTasks } from '../dom/wait';
import { parseIsoDate } from '../match/dates';
import { isSearchPrompt } from '../scan/listControls';
import type { ScannedField } from '../scan/model';
import { removeParentheticals } from '../text/normalize';
import type { FieldKind } from '../types';
import { OptionList, type ListOption } from './optionList';

const PLACE_KINDS: FieldKind[] = ['location', 'city'];
const SUGGESTION_SELECTOR =
  '[class*=autocomplete i], [class*=typeahead i], [class*=suggest i], [class*=results i], [role=listbox]';

function buildQuery(
  { fieldKind, datePart }: ScannedField,
  value: string,
): string {
  if (PLACE_KINDS.includes(fieldKind)) {
    return value.split(',')[0];
  }
  return (
    (datePart && parseIsoDate(value)?.[datePart]) || removeParentheticals(value)
  );
}

/** Types one query and waits for the result that means `value`. */
export function searchOption(
  field: ScannedField,
  list: OptionList,
  searchInput: HTMLElement,
  value: string,
): Promise<ListOption | undefined> {
  typeText(searchInput, buildQuery(field, value));
  // Inside a form, the page could take Enter as a request to submit.
  if (
    isSearchPrompt(field.element) &&
    !field.element.matches('[role]') &&
    !findClosest(searchInput, 'form')
  ) {
    pressKey(searchInput, 'Enter');
  }
  return list.waitForOption(value);
}

/** Clicks the innermost text, so that a handler on any level receives the event. */
export function clickOption({ element }: ListOption): void {
  const textElements = listElements(element).filter(
    child => child.textContent?.trim() && 'click' in child,
  );
  clickWithoutSubmitting(textElements.pop() ?? element);
}

/** True for a typeahead that has no combobox role. */
export function offersSuggestions({
  fieldKind,
  container,
}: ScannedField): boolean {
  return (
    [...PLACE_KINDS, 'education_school'].includes(fieldKind) &&
    queryAll(SUGGESTION_SELECTOR, container).length > 0
  );
}

export async function pickSuggestion(
  field: ScannedField,
  value: string,
): Promise<boolean> {
  const option = await searchOption(
    field,
    new OptionList(field),
    field.element,
    value,
  );
  if (option) {
    clickOption(option);
    await waitForPendingTasks();
  }
  return option !== undefined;
}
