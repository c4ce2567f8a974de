import { collapseWhitespace, splitIdentifier } from '../text/normalize';
import { memoizeRead } from './cache';
import { getChildNodes, hasTag, isElement } from './tree';
import { getStyle } from './visibility';

const NON_TEXT_SELECTOR =
  'head, select, textarea, [role=listbox], [contenteditable=true], [class*=material-icons], [class*=material-symbols]';
const IDENTIFIER_ATTRIBUTES = [
  'name',
  'id',
  'formcontrolname',
  'data-automation-id',
  'data-testid',
  'data-test',
  'data-qa',
  'data-ui',
];

type SkipPredicate = (element: HTMLElement) => boolean;

function collectText(element: HTMLElement, shouldSkip?: SkipPredicate): string {
  let text = '';
  for (const child of getChildNodes(element)) {
    if (child.nodeType === Node.TEXT_NODE) {
      text += (child as Text).data.replace(/\s+/g, ' ');
    } else if (isElement(child) && !child.matches(NON_TEXT_SELECTOR)) {
      const { display, visibility } = getStyle(child);
      if (
        display === 'none' ||
        visibility === 'hidden' ||
        shouldSkip?.(child)
      ) {
        continue;
      }
      const isInline = display === 'inline' && !hasTag(child, 'br');
      const separator = isInline ? '' : '\n';
      text += separator + collectText(child, shouldSkip) + separator;
    }
  }
  return text;
}

/** Returns the rendered text of `node` without the descendants to skip. */
export function getTextExcept(node: Node, shouldSkip?: SkipPredicate): string {
  if (isElement(node)) {
    return collapseWhitespace(collectText(node, shouldSkip));
  }
  return node.nodeType === Node.TEXT_NODE
    ? collapseWhitespace((node as Text).data)
    : '';
}

export const getText = memoizeRead((node: Node) => getTextExcept(node));

/** Returns the rendered text of `element`, one string per block. */
export const getTextLines = memoizeRead((element: HTMLElement) =>
  collectText(element).split('\n').map(collapseWhitespace).filter(Boolean),
);

export function getAttributeText(element: Element, attribute: string): string {
  return collapseWhitespace(element.getAttribute(attribute) ?? '');
}

/** Returns the name, ID and test IDs of `element` as normalized words. */
export const getIdentifiers = memoizeRead((element: HTMLElement) =>
  IDENTIFIER_ATTRIBUTES.flatMap(name => element.getAttribute(name) || []).map(
    splitIdentifier,
  ),
);

export function getButtonText(button: HTMLElement): string {
  const visibleText = hasTag(button, 'input')
    ? button.value || button.alt || button.type
    : getText(button);
  return visibleText || getAttributeText(button, 'aria-label');
}
