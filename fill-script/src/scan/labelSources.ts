/** Labels that the markup associates with a control or a group. */
import { namesProfileField } from '../classify/rules';
import { getAttributeText, getTextExcept } from '../dom/text';
import {
  containsElement,
  getAncestryUpTo,
  getPreviousSiblings,
  getReferencedElements,
  isElement,
} from '../dom/tree';
import { isRendered } from '../dom/visibility';
import {
  findLabelElement,
  isHint,
  isInformative,
  isTextBlock,
  isTransientText,
  readLabelText,
} from './labelText';
import type { Control, Label } from './model';

export const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6, [role=heading]';
export const GROUP_SELECTOR = 'fieldset, [role=group], [role=radiogroup]';
export const CAPTION_SELECTOR = 'label, legend, th, dt, [class*=label i]';

export function createNodeLabel(node: Node | undefined): Label | undefined {
  return node && { rawText: readLabelText(node), nodes: [node] };
}

export function createAttributeLabel(
  element: HTMLElement,
  attribute: string,
): Label {
  return { rawText: getAttributeText(element, attribute), nodes: [] };
}

/** Returns the result of the first source that names a question. */
export function findFirstLabel(
  ...sources: (() => Label | undefined | false)[]
): Label | undefined {
  for (const readSource of sources) {
    const label = readSource();
    if (label && isInformative(label.rawText)) {
      return label;
    }
  }
  return undefined;
}

export function findAriaLabelledBy(element: HTMLElement): Label {
  // A dropdown button often lists itself, to announce its current value.
  const nodes = getReferencedElements(element, 'aria-labelledby').filter(
    node =>
      !isTransientText(node) &&
      (element.matches(GROUP_SELECTOR) || !containsElement(element, node)),
  );
  const texts = nodes
    .filter((node, index) => index === 0 || (isRendered(node) && !isHint(node)))
    .map(readLabelText);
  // "Name" followed by "Last name" is the label of a group, then of its member.
  const isGroupMember = texts.length === 2 && texts.every(namesProfileField);
  return { rawText: isGroupMember ? texts[1] : texts.join(' ').trim(), nodes };
}

export function findNativeLabel({
  members,
  anchor,
}: Control): Label | undefined {
  const label = members.map(findLabelElement).find(Boolean);
  if (!label || !containsElement(label, anchor)) {
    return createNodeLabel(label);
  }
  // A wrapping label also holds the current value, hints and suggestions.
  const leadingNodes = getAncestryUpTo(anchor, label)
    .slice(0, -1)
    .reverse()
    .map(ancestor => getPreviousSiblings(ancestor).reverse())
    .find(siblings => siblings.some(isTextBlock));
  const rawText = leadingNodes
    ? leadingNodes
        .filter(node => !(isElement(node) && isTransientText(node)))
        .map(readLabelText)
        .join(' ')
        .trim()
    : getTextExcept(label, child => child === anchor || isTransientText(child));
  return { rawText, nodes: leadingNodes ?? [label] };
}

export function findGroupName(group: HTMLElement): Label | undefined {
  return findFirstLabel(
    () => findAriaLabelledBy(group),
    () => createNodeLabel(group.querySelector(':scope > legend') ?? undefined),
    () => createAttributeLabel(group, 'aria-label'),
  );
}
