import { getAttributeText } from '../dom/text';
import {
  containsElement,
  findClosest,
  getParent,
  hasTag,
  queryAll,
} from '../dom/tree';
import { isRendered, isVisible } from '../dom/visibility';
import { normalizeText } from '../text/normalize';
import { LABEL_PHRASES } from '../vocabulary';
import { listSelectOptions } from '../widgets/select';
import type { Control } from './model';

const TRIGGER_SELECTOR =
  '[role=combobox]:not(select), [aria-haspopup=listbox], button[aria-haspopup][class*=country i], input[aria-autocomplete=list], input[aria-autocomplete=both]';
const PROXY_SELECTOR =
  '[role=combobox], [aria-haspopup], [class*=select i], [class*=chosen], [class*=dropdown i]';
const POPUP_SELECTOR =
  '[role=listbox], [role=menu], [class*=dropdown-menu], [class*=dropdown-content], [class*=dropdown-search], [class*=search--dropdown]';

/** True for an input that only says "Search": its value is picked from results. */
export function isSearchPrompt(element: HTMLElement): boolean {
  const placeholder = normalizeText(getAttributeText(element, 'placeholder'));
  return (
    hasTag(element, 'input') && LABEL_PHRASES.search.coversText(placeholder)
  );
}

/** Finds the widget that a library such as Select2 draws beside a hidden select. */
function findSelectProxy(select: HTMLElement): HTMLElement | undefined {
  const siblings = [select.nextElementSibling, select.previousElementSibling];
  return (siblings as (HTMLElement | null)[]).find(
    (sibling): sibling is HTMLElement =>
      sibling !== null &&
      queryAll('select, label', sibling).filter(isRendered).length === 0 &&
      queryAll(PROXY_SELECTOR, sibling).some(part =>
        part.matches(TRIGGER_SELECTOR) ? isTriggerShown(part) : isVisible(part),
      ),
  );
}

function describeSelect(select: HTMLSelectElement): Control | undefined {
  if (isVisible(select) && !select.matches('[aria-hidden=true], [hidden]')) {
    return {
      widget: 'select',
      element: select,
      members: [select],
      anchor: select,
    };
  }
  const proxy = findSelectProxy(select);
  if (!proxy || findClosest(select, TRIGGER_SELECTOR)) {
    return undefined;
  }
  const trigger =
    queryAll('[role=combobox], [aria-haspopup], input', proxy).find(
      isRendered,
    ) ?? proxy;
  const members = [select, trigger, proxy];
  // Without its options, or behind a typeahead, a select only receives what the widget picks.
  return listSelectOptions(select).length > 1 &&
    !trigger.matches('input[role=combobox]')
    ? { widget: 'select', element: select, members, anchor: proxy }
    : { widget: 'dropdown', element: trigger, members, anchor: proxy };
}

function isTriggerShown(trigger: HTMLElement): boolean {
  // The input of a searchable dropdown is a few pixels wide while it is empty.
  const parent = getParent(trigger) ?? trigger;
  return (
    isRendered(trigger) &&
    !trigger.matches(':disabled, [aria-disabled=true]') &&
    !findClosest(parent, POPUP_SELECTOR) &&
    [trigger, parent].some(isVisible)
  );
}

function describeDropdown(trigger: HTMLElement): Control {
  const innerInput = queryAll('input:not([type=hidden])', trigger).find(
    isVisible,
  );
  const element = innerInput ?? trigger;
  return {
    widget: 'dropdown',
    element,
    members: [element, trigger, ...queryAll('select', trigger)],
    anchor: trigger,
  };
}

/** Finds native selects and custom dropdowns. */
export function findListControls(): Control[] {
  const selects = queryAll('select:enabled') as HTMLSelectElement[];
  const controls = selects.flatMap(select => describeSelect(select) ?? []);
  const triggers = queryAll(
    `${TRIGGER_SELECTOR}, [role=listbox][aria-expanded]:not([tabindex="-1"]), input[placeholder]`,
  ).filter(
    element =>
      (!hasTag(element, 'input') ||
        element.matches(TRIGGER_SELECTOR) ||
        isSearchPrompt(element)) &&
      isTriggerShown(element),
  );
  for (const trigger of triggers) {
    if (!controls.some(({ anchor }) => containsElement(anchor, trigger))) {
      controls.push(describeDropdown(trigger));
    }
  }
  return controls;
}
