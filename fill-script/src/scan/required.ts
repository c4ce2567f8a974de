import { getAttributeText, getText } from '../dom/text';
import {
  containsElement,
  getAncestryUpTo,
  getParent,
  isElement,
  listElements,
  queryAll,
} from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { normalizeText, splitIdentifier } from '../text/normalize';
import { LABEL_PHRASES } from '../vocabulary';
import { hasRequiredMarker } from './labelText';
import type { Control, Label } from './model';

const REQUIRED_SELECTOR =
  '[required], [aria-required=true], [data-required=true], [data-val-required]';
const REQUIRED_CLASS_SELECTOR = '[class*=required i], [class*=mandatory i]';
const NEGATED_CLASS =
  /\b(not|non|no|valid) required|required (false|mark optional)/;

function hasRequiredClass(element: HTMLElement): boolean {
  return (
    element.matches(REQUIRED_CLASS_SELECTOR) &&
    !NEGATED_CLASS.test(splitIdentifier(getAttributeText(element, 'class'))) &&
    isRendered(element)
  );
}

function hasGeneratedAsterisk(element: HTMLElement): boolean {
  return ['::before', '::after'].some(pseudoElement =>
    getComputedStyle(element, pseudoElement).content.includes('*'),
  );
}

/** True when the text, class or CSS of `label` marks its field as required. */
export function isLabelMarkedRequired({ rawText, nodes }: Label): boolean {
  const elements = nodes.filter(isElement);
  return (
    [rawText, ...nodes.map(getText)].some(hasRequiredMarker) ||
    elements.some(hasRequiredClass) ||
    elements.flatMap(listElements).filter(isRendered).some(hasGeneratedAsterisk)
  );
}

/** Finds an asterisk that is beside the label instead of inside it. */
function hasAdjacentMarker(label: Label, container: HTMLElement): boolean {
  return label.nodes.some(node => {
    const parent = getParent(node);
    return (
      parent !== null &&
      containsElement(container, parent) &&
      [...parent.childNodes]
        .map(getText)
        .some(
          text =>
            hasRequiredMarker(text) &&
            !LABEL_PHRASES.required.removeFrom(normalizeText(text)),
        )
    );
  });
}

export function isRequired(
  { members, anchor, element, widget }: Control,
  container: HTMLElement,
  label: Label | undefined,
): boolean {
  const wrappers = getAncestryUpTo(anchor, container);
  // A custom widget keeps `required` on a hidden input beside it.
  const carriers = widget === 'text' ? [] : queryAll('input', container);
  if (
    [...members, ...wrappers, ...carriers.filter(isCarrierActive)].some(item =>
      item.matches(REQUIRED_SELECTOR),
    )
  ) {
    return true;
  }
  const rawText = label?.rawText ?? '';
  if (LABEL_PHRASES.optional.occursIn(normalizeText(rawText))) {
    return hasRequiredMarker(rawText);
  }
  return (
    hasRequiredMarker(getAttributeText(element, 'placeholder')) ||
    hasRequiredMarker(getAttributeText(element, 'aria-label')) ||
    [...wrappers, ...queryAll('label', container).slice(0, 1)].some(
      hasRequiredClass,
    ) ||
    (label !== undefined &&
      (isLabelMarkedRequired(label) || hasAdjacentMarker(label, container)))
  );
}

/** False for the input of a follow-up question that is still hidden. */
function isCarrierActive(input: HTMLElement): boolean {
  return isRendered(getParent(input) ?? input);
}
