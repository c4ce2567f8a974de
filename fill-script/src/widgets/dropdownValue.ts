import { getAttributeText, getText, getTextExcept } from '../dom/text';
import {
  getAncestryUpTo,
  hasTag,
  queryAll,
  selectOutermost,
} from '../dom/tree';
import { isClipped, isRendered } from '../dom/visibility';
import { isTransientText } from '../scan/labelText';
import type { ScannedField } from '../scan/model';
import { isPlaceholderText, readSelect } from './select';

const CHIP_SELECTOR =
  '[class*=multi-value i], [class*=multiValue], [class*=chip i], [class*=selection-item], [data-automation-id=selectedItem]';
const VALUE_SELECTOR =
  '[class*=value i], [class*=selected i], [class*=selection i]';
const DECORATION_SELECTOR =
  'label, button, [class*=placeholder i], [id*=placeholder], [aria-hidden=true], [role=log], [role=option]';
const REMOVE_SYMBOL = /^[×✕]|[×✕▾▼⌄]$/g;
const MAXIMUM_DISPLAY_DEPTH = 4;

function readDisplayText(
  element: HTMLElement,
  { labelNodes }: ScannedField,
): string {
  const isDecoration = (child: HTMLElement) =>
    child.matches(DECORATION_SELECTOR) ||
    labelNodes.includes(child) ||
    isTransientText(child) ||
    isClipped(child);
  return getTextExcept(element, isDecoration).replace(REMOVE_SYMBOL, '').trim();
}

/** Returns the part of the widget that shows its value. */
export function findDisplayBox({
  element,
  container,
}: ScannedField): HTMLElement {
  return (
    getAncestryUpTo(element, container).slice(0, MAXIMUM_DISPLAY_DEPTH).pop() ??
    element
  );
}

function readOutermost(selector: string, field: ScannedField): string[] {
  const matches = queryAll(selector, findDisplayBox(field)).filter(
    match => isRendered(match) && !match.matches('[class*=placeholder i]'),
  );
  return selectOutermost(matches)
    .map(match => readDisplayText(match, field))
    .filter(Boolean);
}

function readTexts(field: ScannedField): string[] {
  const { element, members } = field;
  const storedTexts = members
    .filter(member => hasTag(member, 'select'))
    .flatMap(readSelect);
  if (storedTexts.length > 0) {
    return storedTexts;
  }
  const chips = readOutermost(CHIP_SELECTOR, field);
  if (chips.length > 0) {
    return chips;
  }
  if (hasTag(element, 'input')) {
    return element.value
      ? [element.value]
      : readOutermost(VALUE_SELECTOR, field).slice(0, 1);
  }
  if (element.matches('[role=listbox]')) {
    return queryAll('[aria-selected=true]', element).slice(0, 1).map(getText);
  }
  // A flag button names its country only in the tooltip.
  const tooltip =
    field.fieldKind === 'phone_country_code'
      ? getAttributeText(element, 'title')
      : '';
  return [tooltip || readDisplayText(element, field)];
}

/** Reads what a closed custom dropdown shows as selected. */
export function readDropdown(field: ScannedField): string[] {
  return readTexts(field).filter(
    text => !isPlaceholderText(text) && text !== field.label,
  );
}
