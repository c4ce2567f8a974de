import { memoizeRead } from '../dom/cache';
import { getTextExcept } from '../dom/text';
import {
  containsElement,
  findClosest,
  findCommonAncestor,
  getAncestry,
  isElement,
  queryAll,
} from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { collapseWhitespace, LETTER, normalizeText } from '../text/normalize';
import { LABEL_PHRASES } from '../vocabulary';

const TRANSIENT_TEXT_SELECTOR =
  '[role=alert], [role=status], [role=tooltip], [aria-live], [class*=error i], [class*=invalid-feedback], [class*=counter i]';
const LABEL_SELECTOR = 'label, legend';
const ASTERISKS = /[*✱∗＊]/g;
const WORD_AFTER_ASTERISK = /\* ?\p{L}+/gu;
const TRAILING_NOTE = /(?:[([]([^()[\]]+)[)\]]|([A-Z][a-z]+))[\s.:]*$/;

/** True for messages that come and go. They would make a `fieldId` unstable. */
export function isTransientText(element: HTMLElement): boolean {
  return (
    element.matches(TRANSIENT_TEXT_SELECTOR) &&
    !element.matches(LABEL_SELECTOR) &&
    !element.querySelector(LABEL_SELECTOR) &&
    LETTER.test(element.textContent ?? '')
  );
}

export const readLabelText = memoizeRead((node: Node) =>
  getTextExcept(node, isTransientText),
);

function endsWithRequiredNote(text: string): boolean {
  const note = TRAILING_NOTE.exec(text);
  return (
    note !== null &&
    LABEL_PHRASES.required.coversText(normalizeText(note[1] ?? note[2]))
  );
}

export function hasRequiredMarker(rawText: string): boolean {
  return rawText.search(ASTERISKS) >= 0 || endsWithRequiredNote(rawText);
}

export function removeRequiredMarker(rawText: string): string {
  const text = rawText
    .replace(WORD_AFTER_ASTERISK, marker =>
      LABEL_PHRASES.required.coversText(normalizeText(marker)) ? ' ' : marker,
    )
    .replace(ASTERISKS, ' ');
  return collapseWhitespace(
    endsWithRequiredNote(text) ? text.replace(TRAILING_NOTE, '') : text,
  ).replace(/ ?:$/, '');
}

/** False for text that names no question, such as "Select one" or "Attach". */
export function isInformative(text: string): boolean {
  return (
    LETTER.test(text) &&
    !LABEL_PHRASES.uninformative.coversText(normalizeText(text))
  );
}

/** True for an example or a note that stands beside the label. */
export function isHint(node: Node): boolean {
  return LABEL_PHRASES.hint.isPrefixOf(normalizeText(readLabelText(node)));
}

/** True when `node` shows text that could be a label or a heading. */
export const isTextBlock = memoizeRead((node: Node) => {
  const isExcluded =
    isElement(node) &&
    (node.matches('button, a, textarea, [role=listbox]') ||
      !isRendered(node) ||
      isTransientText(node));
  return !isExcluded && isInformative(readLabelText(node));
});

const indexLabelsByTarget = memoizeRead((root: HTMLElement) => {
  const labelsByTarget = new Map<string, HTMLElement[]>();
  for (const label of queryAll('label[for]', root) as HTMLLabelElement[]) {
    const labels = labelsByTarget.get(label.htmlFor) ?? [];
    labelsByTarget.set(label.htmlFor, [...labels, label]);
  }
  return labelsByTarget;
});

/**
 * Returns the rendered `label` of `element`. Unlike `element.labels`, it copes
 * with duplicate IDs, which cloned rows often have, by taking the nearest one.
 */
export function findLabelElement(
  element: HTMLElement,
): HTMLElement | undefined {
  const getDistance = (label: HTMLElement) =>
    getAncestry(element).indexOf(findCommonAncestor([element, label]));
  const labelsByTarget = indexLabelsByTarget(document.documentElement);
  const labels = ((element.id && labelsByTarget.get(element.id)) || [])
    .filter(label => label.getRootNode() === element.getRootNode())
    .filter(label => !containsElement(label, element))
    .sort((first, second) => getDistance(first) - getDistance(second));
  const renderedLabels = [...labels, findClosest(element, 'label')].filter(
    label => label && isRendered(label),
  );
  return (
    renderedLabels.find(label => label && readLabelText(label)) ??
    renderedLabels[0]
  );
}

/** Finds the header above `control` in a table with one field or option per column. */
export function findColumnHeader(
  control: HTMLElement,
): HTMLElement | undefined {
  const cell = control.closest('td');
  const row = control.closest('tr');
  if (!cell || !row) {
    return undefined;
  }
  const headerRow = [...(row.closest('table')?.rows ?? [])]
    .slice(0, row.rowIndex)
    .filter(candidate => !candidate.querySelector('input, select, textarea'))
    .pop();
  return headerRow?.cells.length === row.cells.length
    ? headerRow.cells[cell.cellIndex]
    : undefined;
}
