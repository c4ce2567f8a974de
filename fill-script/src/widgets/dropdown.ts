import {
  clickWithoutSubmitting,
  dispatchBlur,
  dispatchFocus,
  pressKey,
  typeText,
} from '../dom/events';
import { hasTag, queryAll } from '../dom/tree';
import { waitForPendingTasks, waitUntil } from '../dom/wait';
import { matchesSelection } from '../match/matchOption';
import type { ScannedField } from '../scan/model';
import { normalizeText } from '../text/normalize';
import type { FillStatus } from '../types';
import { PAGE_PHRASES } from '../vocabulary';
import { findDisplayBox, readDropdown } from './dropdownValue';
import { OptionList, type ListOption } from './optionList';
import { clickOption, searchOption } from './suggestions';
import type { Widget } from './widget';

const CLEAR_BUTTON_SELECTOR =
  '[class*=clear-indicator], [class*=clearIndicator], [aria-label^=clear i], [aria-label^=remove i], [data-automation-id^=DELETE]';
const SEARCH_INPUT_SELECTOR =
  'input[type=text], input[type=search], input:not([type])';
const OPEN_TIMEOUT_MS = 300;
const OPTIONS_TIMEOUT_MS = 3000;
const SELECTION_TIMEOUT_MS = 1000;
export const MAXIMUM_OPTION_COUNT = 1000;

function isSearchable(element: HTMLElement): element is HTMLInputElement {
  return hasTag(element, 'input') && !element.readOnly;
}

function isExpanded({ members }: ScannedField): boolean {
  return members.some(member => member.matches('[aria-expanded=true]'));
}

/** The options of a collapsed dropdown can still be fading out. */
function isCollapsed({ members }: ScannedField): boolean {
  return members.some(member => member.matches('[aria-expanded=false]'));
}

function findSearchInput(field: ScannedField, list: OptionList) {
  return isSearchable(field.element)
    ? field.element
    : list.queryPopup(SEARCH_INPUT_SELECTOR).find(isSearchable);
}

async function openList(field: ScannedField, list: OptionList): Promise<void> {
  const { element } = field;
  const hasOptions = () => list.readOptions().length > 0;
  const isOpen = () => isExpanded(field) || hasOptions();
  // A typeahead stays closed until it has text, so it is not waited for.
  const timeoutMs = isSearchable(element) ? 0 : OPEN_TIMEOUT_MS;
  dispatchFocus(element);
  if (!(await waitUntil(() => isOpen() && !isCollapsed(field), 0))) {
    clickWithoutSubmitting(element);
  }
  if (!(await waitUntil(isOpen, timeoutMs))) {
    pressKey(element, 'ArrowDown');
    await waitForPendingTasks();
  }
  await waitUntil(
    () =>
      hasOptions() ||
      (findSearchInput(field, list) && !list.showsNotice(PAGE_PHRASES.loading)),
    isOpen() ? OPTIONS_TIMEOUT_MS : OPEN_TIMEOUT_MS,
  );
}

async function closeList(field: ScannedField, list: OptionList): Promise<void> {
  const [option] = list.readOptions();
  // On a closed dropdown, Escape would close the dialog around the form instead.
  if (!isCollapsed(field) && (option || isExpanded(field))) {
    pressKey(
      isSearchable(field.element) || !option ? field.element : option.element,
      'Escape',
    );
    await Promise.resolve();
  }
  if (isExpanded(field) && !isSearchable(field.element)) {
    clickWithoutSubmitting(field.element);
  }
  dispatchBlur(field.element);
  await Promise.resolve();
}

async function withOpenList<Result>(
  field: ScannedField,
  operate: (list: OptionList) => Promise<Result>,
): Promise<Result> {
  const { element } = field;
  const { inputMode } = element;
  const list = new OptionList(field);
  // The widget focuses its own input, which would raise the phone's keyboard.
  element.inputMode = 'none';
  try {
    await openList(field, list);
    return await operate(list);
  } finally {
    await closeList(field, list);
    element.inputMode = inputMode;
  }
}

async function findOption(
  field: ScannedField,
  list: OptionList,
  value: string,
) {
  const searchInput = findSearchInput(field, list);
  let option = list.findOption(value);
  if (!option && searchInput) {
    const previousText = searchInput.value;
    option = await searchOption(field, list, searchInput, value);
    if (!option) {
      typeText(searchInput, previousText);
    }
    return option;
  }
  while (!option && (await list.scrollToNextPage())) {
    option = list.findOption(value);
  }
  return option;
}

/** The closed widget may abbreviate the option: "+44" for "United Kingdom +44". */
function showsOption(field: ScannedField, option: ListOption): boolean {
  const optionWords = ` ${normalizeText(option.text)} `;
  return readDropdown(field)
    .map(text => ` ${normalizeText(text)} `)
    .some(words => optionWords.includes(words) || words.includes(optionWords));
}

function selectValue(field: ScannedField, value: string): Promise<FillStatus> {
  return withOpenList(field, async list => {
    const option = await findOption(field, list, value);
    if (!option) {
      return 'no_matching_option';
    }
    clickOption(option);
    const isShown = await waitUntil(
      () => showsOption(field, option),
      SELECTION_TIMEOUT_MS,
    );
    return isShown ? 'filled' : 'rejected';
  });
}

function hasRemovableChips(field: ScannedField): boolean {
  return queryAll('[aria-label^=remove i]', findDisplayBox(field)).length > 0;
}

async function clearSelection(field: ScannedField): Promise<void> {
  for (let count = readDropdown(field).length; count > 0; count--) {
    const [clearButton] = queryAll(
      CLEAR_BUTTON_SELECTOR,
      findDisplayBox(field),
    );
    if (clearButton) {
      clickWithoutSubmitting(clearButton);
    } else if (isSearchable(field.element) && field.element.value) {
      typeText(field.element, '');
    } else {
      pressKey(field.element, 'Backspace');
    }
    await waitForPendingTasks();
  }
}

/** Many dropdowns reveal only while open whether they take several values. */
export function loadDropdownOptions(field: ScannedField) {
  return withOpenList(field, async list => {
    const texts = new Set<string>();
    do {
      list.readOptions().forEach(({ text }) => texts.add(text));
    } while (
      texts.size < MAXIMUM_OPTION_COUNT &&
      (await list.scrollToNextPage())
    );
    return {
      options: [...texts],
      multiple: list.queryPopup('[aria-multiselectable=true]').length > 0,
    };
  });
}

export const dropdownWidget: Widget = {
  read: readDropdown,

  async write(field, values) {
    if (matchesSelection(readDropdown(field), values, field)) {
      return 'filled';
    }
    const isMultiple =
      field.multiple || values.length > 1 || hasRemovableChips(field);
    if (isMultiple || values.length === 0) {
      await clearSelection(field);
    }
    for (const value of values) {
      const status = await selectValue(field, value);
      if (status !== 'filled') {
        if (isMultiple) {
          await clearSelection(field);
        }
        return status;
      }
    }
    const isEmpty = readDropdown(field).length === 0;
    return isEmpty === (values.length === 0) ? 'filled' : 'rejected';
  },
};
