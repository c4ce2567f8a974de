import { getText } from '../dom/text';
import {
  findClosest,
  findCommonAncestor,
  getAncestryUpTo,
  getNextSiblings,
  getParent,
  hasTag,
  queryAll,
} from '../dom/tree';
import { isClipped, isOffScreen, isRendered } from '../dom/visibility';
import { isConsentStatement } from '../classify/rules';
import { normalizeText } from '../text/normalize';
import { OPTION_PHRASES } from '../vocabulary';
import { getChoiceText } from './choiceText';
import { GROUP_SELECTOR } from './labelSources';
import { findLabelElement, isTextBlock, readLabelText } from './labelText';
import type { Control } from './model';

export const CHECKBOX_SELECTOR =
  'input[type=checkbox], [role=checkbox], [role=switch]';
const NATIVE_SELECTOR = 'input[type=radio], input[type=checkbox]';
const ARIA_SELECTOR = '[role=radio], [role=checkbox], [role=switch]';
const NON_FIELD_SELECTOR =
  '[role=listbox], [role=menu], [role=toolbar], [class*=toolbar i]';

/** Native inputs are often hidden behind a styled label, which then counts. */
function isChoiceShown(choice: HTMLElement): boolean {
  const visiblePart =
    findLabelElement(choice) ??
    findClosest(choice, ARIA_SELECTOR) ??
    (isRendered(choice) ? getParent(choice) : null);
  if (!visiblePart || !isRendered(visiblePart)) {
    return false;
  }
  return [visiblePart, choice].some(
    part => isRendered(part) && !isOffScreen(part) && !isClipped(part),
  );
}

/** A widget can have a native input and an ARIA element. Only one is kept. */
function isDuplicateChoice(choice: HTMLElement): boolean {
  if (hasTag(choice, 'input')) {
    return (
      choice.matches('[aria-hidden=true]') &&
      Boolean(choice.previousElementSibling?.matches(ARIA_SELECTOR))
    );
  }
  return (
    queryAll(NATIVE_SELECTOR, choice).length > 0 ||
    queryAll(NATIVE_SELECTOR, findClosest(choice, 'label') ?? choice).some(
      input => !input.matches('[aria-hidden=true]'),
    )
  );
}

function getBranch(choice: HTMLElement, ancestor: HTMLElement): HTMLElement {
  const path = getAncestryUpTo(choice, ancestor);
  return path[path.length - 2] ?? choice;
}

/** True when nothing but option text lies between `group` and `choice`. */
function followsDirectly(group: HTMLElement[], choice: HTMLElement): boolean {
  const previous = group[group.length - 1];
  const ancestor = findCommonAncestor([previous, choice]);
  const branches = [previous, choice].map(item => getBranch(item, ancestor));
  const siblings = getNextSiblings(branches[0]);
  const nodesBetween = siblings.slice(0, siblings.indexOf(branches[1]));
  const optionTexts = [...group, choice].map(getChoiceText);
  return [...branches, ...nodesBetween]
    .filter(isTextBlock)
    .map(readLabelText)
    .every(text =>
      optionTexts.some(
        option => text.startsWith(option) || option.includes(text),
      ),
    );
}

function belongsToGroup(group: HTMLElement[], choice: HTMLElement): boolean {
  const [first] = group;
  const isCheckbox = choice.matches(CHECKBOX_SELECTOR);
  const sharesAncestor = (selector: string) =>
    findClosest(first, selector) === findClosest(choice, selector);
  if (isCheckbox !== first.matches(CHECKBOX_SELECTOR)) {
    return false;
  }
  const name = choice.getAttribute('name');
  if (name && name === first.getAttribute('name')) {
    // Repeated rows can reuse one name for their "I work here" checkboxes.
    const text = getChoiceText(choice);
    return sharesAncestor('form') && (!text || text !== getChoiceText(first));
  }
  const areIndependent = isCheckbox
    ? [first, choice].some(item => isConsentStatement(getChoiceText(item)))
    : group.some(item => getChoiceText(item) === getChoiceText(choice));
  return (
    sharesAncestor(GROUP_SELECTOR) &&
    !areIndependent &&
    followsDirectly(group, choice)
  );
}

function groupChoices(choices: HTMLElement[]): HTMLElement[][] {
  const groups: HTMLElement[][] = [];
  for (const choice of choices) {
    const name = choice.getAttribute('name');
    const group = groups
      .filter(
        ([first], index) =>
          index === groups.length - 1 ||
          (name && first.getAttribute('name') === name),
      )
      .reverse()
      .find(candidate => belongsToGroup(candidate, choice));
    if (group) {
      group.push(choice);
    } else {
      groups.push([choice]);
    }
  }
  return groups;
}

function isToggleButton(button: HTMLElement): boolean {
  const text = normalizeText(button.textContent ?? '');
  return (
    button.hasAttribute('aria-pressed') ||
    OPTION_PHRASES.yes.coversText(text) ||
    OPTION_PHRASES.no.coversText(text)
  );
}

function findButtonGroups(): HTMLElement[][] {
  const buttons = queryAll('button:not([role]), [role=button]').filter(
    button => isToggleButton(button) && isRendered(button) && getText(button),
  );
  const wrappers = new Set(
    buttons.map(button => {
      const parent = getParent(button);
      return parent?.childElementCount === 1 ? getParent(parent) : parent;
    }),
  );
  return [...wrappers]
    .map(wrapper => buttons.filter(button => wrapper?.contains(button)))
    .filter(group => group.length > 1);
}

/** Returns the outermost element of the first option, which the question precedes. */
function findGroupAnchor(members: HTMLElement[]): HTMLElement {
  const [first] = members;
  const firstOption =
    members.length > 1
      ? getBranch(first, findCommonAncestor(members))
      : (findClosest(first, 'label') ?? first);
  const label = findLabelElement(first);
  return label?.nextElementSibling === firstOption ? label : firstOption;
}

export function findChoiceControls(): Control[] {
  const choices = queryAll(`${NATIVE_SELECTOR}, ${ARIA_SELECTOR}`).filter(
    choice =>
      !choice.matches(':disabled') &&
      !isDuplicateChoice(choice) &&
      isChoiceShown(choice),
  );
  return [...groupChoices(choices), ...findButtonGroups()]
    .filter(([first]) => !findClosest(first, NON_FIELD_SELECTOR))
    .map(members => ({
      widget: 'choices',
      element: members[0],
      members,
      anchor: findGroupAnchor(members),
    }));
}
