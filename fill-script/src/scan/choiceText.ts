import { memoizeRead } from '../dom/cache';
import { getAttributeText } from '../dom/text';
import {
  getAncestry,
  getNextSiblings,
  getReferencedElements,
  isElement,
  queryAll,
} from '../dom/tree';
import { collapseWhitespace } from '../text/normalize';
import { findColumnHeader, findLabelElement, readLabelText } from './labelText';

const TEXT_BOUNDARY_SELECTOR =
  'input:not([type=hidden], [aria-hidden]), select, textarea, br, [role=radio], [role=checkbox]';
const MAXIMUM_WRAPPER_DEPTH = 3;

function readFollowingText(choice: HTMLElement): string {
  for (const ancestor of getAncestry(choice).slice(0, MAXIMUM_WRAPPER_DEPTH)) {
    const siblings = getNextSiblings(ancestor);
    const boundaryIndex = siblings.findIndex(
      node =>
        isElement(node) && queryAll(TEXT_BOUNDARY_SELECTOR, node).length > 0,
    );
    const nodes =
      boundaryIndex < 0 ? siblings : siblings.slice(0, boundaryIndex);
    const text = collapseWhitespace(nodes.map(readLabelText).join(' '));
    if (text || boundaryIndex >= 0) {
      return text;
    }
  }
  return '';
}

/** Returns the text of one radio button, checkbox or toggle button. */
export const getChoiceText = memoizeRead((choice: HTMLElement) => {
  const label = findLabelElement(choice);
  return (
    readLabelText(choice) ||
    (label && readLabelText(label)) ||
    getReferencedElements(choice, 'aria-labelledby')
      .map(readLabelText)
      .join(' ') ||
    getAttributeText(choice, 'aria-label') ||
    readFollowingText(choice) ||
    readLabelText(findColumnHeader(choice) ?? choice)
  );
});
