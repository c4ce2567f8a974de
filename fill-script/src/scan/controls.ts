import {
  containsElement,
  findClosest,
  getDocumentIndex,
  queryAll,
} from '../dom/tree';
import { isRendered, isVisible } from '../dom/visibility';
import { findCookieDialogs } from '../page/cookies';
import { mergePhoneSegments } from '../widgets/segments';
import { findChoiceControls } from './choiceControls';
import { isDateInput } from './dateControls';
import { findFileControls } from './fileControls';
import { findListControls } from './listControls';
import type { Control } from './model';

const TEXT_INPUT_TYPES = [
  'text',
  'email',
  'tel',
  'url',
  'number',
  'search',
  'date',
  'month',
];
const SITE_NAVIGATION_SELECTOR =
  'nav, [role=navigation], [role=search], [role=banner], [role=contentinfo]';
const INTERNAL_INPUT_SELECTOR = '[aria-hidden=true][tabindex="-1"]';

function isEditableText(element: HTMLElement): boolean {
  const { localName, type, readOnly } = element as HTMLInputElement;
  if (
    (localName === 'input' && !TEXT_INPUT_TYPES.includes(type)) ||
    element.matches(`:disabled, ${INTERNAL_INPUT_SELECTOR}`) ||
    // Some sites lift `readonly` on focus, to keep the browser's autofill out.
    (readOnly &&
      !isDateInput(element) &&
      !element.matches('[onfocus*=readonly i]'))
  ) {
    return false;
  }
  // The segments of a date widget are invisible inputs under a drawn value.
  return element.matches('[role=spinbutton]')
    ? isRendered(element)
    : isVisible(element);
}

function findTextControls(listControls: Control[]): Control[] {
  return queryAll('input, textarea, [contenteditable=true]')
    .filter(
      element =>
        isEditableText(element) &&
        !element.matches('[role=combobox]') &&
        !listControls.some(({ anchor }) => containsElement(anchor, element)),
    )
    .map(element => ({
      widget: 'text',
      element,
      members: [element],
      anchor: element,
    }));
}

/** Finds every control that the user can operate, in rendering order. */
export function findControls(): Control[] {
  const listControls = findListControls();
  const cookieDialogs = findCookieDialogs();
  return [
    ...listControls,
    ...mergePhoneSegments(findTextControls(listControls)),
    ...findChoiceControls(),
    ...findFileControls(),
  ]
    .filter(
      ({ anchor }) =>
        !findClosest(anchor, SITE_NAVIGATION_SELECTOR) &&
        !cookieDialogs.some(dialog => containsElement(dialog, anchor)),
    )
    .sort(
      (first, second) =>
        getDocumentIndex(first.anchor) - getDocumentIndex(second.anchor),
    );
}
