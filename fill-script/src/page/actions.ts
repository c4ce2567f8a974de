/** Decides which button moves the application on, and what pressing it does. */
import {
  containsElement,
  findClosest,
  getAncestry,
  getDocumentIndex,
  queryAll,
} from '../dom/tree';
import { isVisible } from '../dom/visibility';
import type { ScannedField } from '../scan/model';
import { countWords } from '../text/normalize';
import type { NextAction } from '../types';
import { BUTTON_PHRASES, PAGE_PHRASES } from '../vocabulary';
import { listButtons, type Button } from './buttons';
import { findCookieDialogs } from './cookies';
import { hasMessage } from './messages';
import { findStepPosition } from './steps';

export interface PageAction {
  type: NextAction;
  button?: HTMLElement;
}

type Wording = 'submitApplication' | 'submit' | 'next' | 'continue' | 'unclear';

export const NO_ACTION: PageAction = { type: 'none' };
const MAXIMUM_BUTTON_WORDS = 6;

function listPageButtons(): Button[] {
  const cookieDialogs = findCookieDialogs();
  return listButtons().filter(
    ({ element, words }) =>
      countWords(words) <= MAXIMUM_BUTTON_WORDS &&
      !element.matches('[data-fill-id], [href^=mailto]') &&
      !cookieDialogs.some(dialog => containsElement(dialog, element)),
  );
}

function saysApply(words: string): boolean {
  return BUTTON_PHRASES.apply.coversText(words, BUTTON_PHRASES.qualifier);
}

function findWording({ words, element }: Button): Wording | undefined {
  const { submitApplication, submit, next, secondary, unclear, qualifier } =
    BUTTON_PHRASES;
  const isLink = element.matches(
    'a[href]:not([role=button], [class*=btn], [class*=button i], [href^="#"], [href^=javascript])',
  );
  if (secondary.occursIn(words)) {
    return undefined;
  }
  const startsWithNext = next.isPrefixOf(words);
  if (startsWithNext || BUTTON_PHRASES.continue.isPrefixOf(words)) {
    // "Review and submit" could do either.
    if (submit.occursIn(words) || BUTTON_PHRASES.finalizing.occursIn(words)) {
      return 'unclear';
    }
    if (isLink && countWords(words) > 1) {
      return undefined;
    }
    return startsWithNext ? 'next' : 'continue';
  }
  if (submitApplication.occursIn(words)) {
    return 'submitApplication';
  }
  if (!isLink && (submit.coversText(words, qualifier) || saysApply(words))) {
    return 'submit';
  }
  const { type, form } = element as HTMLButtonElement;
  return unclear.coversText(words) || (type === 'submit' && form)
    ? 'unclear'
    : undefined;
}

function interpretButton(button: Button): NextAction {
  const wording = findWording(button);
  if (wording === 'submitApplication') {
    return 'submit';
  }
  const position = findStepPosition(button.element);
  const mayAdvance =
    position !== 'last' && !hasMessage(PAGE_PHRASES.pressSends);
  switch (wording) {
    case 'submit':
      return position === 'intermediate' ? 'ambiguous' : 'submit';
    case 'next':
      return mayAdvance ? 'advance' : 'ambiguous';
    case 'continue':
      return mayAdvance && position === 'intermediate'
        ? 'advance'
        : 'ambiguous';
    default:
      return 'ambiguous';
  }
}

/** Applies each predicate in turn, unless it would leave no button. */
function narrowButtons(
  buttons: Button[],
  ...predicates: ((button: Button) => unknown)[]
) {
  return predicates.reduce((remaining, predicate) => {
    const matches = remaining.filter(predicate);
    return matches.length > 0 ? matches : remaining;
  }, buttons);
}

function findOwnerForm(element: HTMLElement): HTMLElement | undefined {
  return (element as HTMLButtonElement).form ?? findClosest(element, 'form');
}

export function findFormAction(fields: ScannedField[]): PageAction {
  // Scripts can nest one form per section inside the form that has the button.
  const fieldAncestors = new Set(
    fields.flatMap(field => getAncestry(field.anchor)),
  );
  const lastFieldIndex = Math.max(
    ...fields.map(field => getDocumentIndex(field.anchor)),
  );
  const candidates = listPageButtons().filter(button => {
    const form = findOwnerForm(button.element);
    const isForOtherForm =
      form &&
      !fieldAncestors.has(form) &&
      queryAll('input:read-write', form).some(isVisible);
    // "Apply" above the fields only scrolls to them.
    const isShortcut =
      saysApply(button.words) &&
      getDocumentIndex(button.element) < lastFieldIndex;
    return findWording(button) && !isForOtherForm && !isShortcut;
  });
  const buttons = narrowButtons(
    candidates,
    ({ element }) => findClosest(element, 'dialog, [aria-modal=true]'),
    ({ element }) => getDocumentIndex(element) > lastFieldIndex,
    ({ element }) => findOwnerForm(element),
    button => findWording(button) !== 'unclear',
    ({ element }) => !element.matches(':disabled'),
  );
  const [type, conflictingType] = new Set(buttons.map(interpretButton));
  const [button] = narrowButtons(
    buttons,
    candidate => findWording(candidate) === 'submitApplication',
  );
  if (!button) {
    return NO_ACTION;
  }
  return {
    type: conflictingType ? 'ambiguous' : type,
    button: button.element,
  };
}

/** Finds the button of a description page that opens the form. */
export function findApplyAction(): PageAction {
  const buttons = listPageButtons().filter(
    ({ element }) => !element.matches(':disabled'),
  );
  const [button] = narrowButtons(
    buttons.filter(
      ({ words }) =>
        saysApply(words) || BUTTON_PHRASES.applyDirectly.occursIn(words),
    ),
    ({ words }) => BUTTON_PHRASES.applyDirectly.occursIn(words),
    ({ element }) => !findClosest(element, 'nav, footer'),
  );
  return button ? { type: 'apply', button: button.element } : NO_ACTION;
}

/** Finds the way around a login wall, such as "Apply as guest". */
export function findGuestAction(): PageAction {
  const button = listPageButtons().find(({ words }) =>
    BUTTON_PHRASES.applyDirectly.occursIn(words),
  );
  return button ? { type: 'apply', button: button.element } : NO_ACTION;
}
