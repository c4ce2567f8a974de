import { findCommonAncestor, getAncestry } from '../dom/tree';
import { isTransparent, isVisible } from '../dom/visibility';
import type { ScannedField } from '../scan/model';
import { findField, scanPage } from '../scan/scanPage';
import type { FieldMark } from '../types';
import { findDisplayBox } from '../widgets/dropdownValue';

// The line styles differ too, so that the marks do not rely on color alone.
const OUTLINES: Record<FieldMark, string> = {
  filled: '2px solid #16a34a',
  missing: '2px dashed #d97706',
};

const originalStyles = new Map<
  HTMLElement,
  { outline: string; outlineOffset: string }
>();

function findVisibleBox(field: ScannedField): HTMLElement {
  const { widget, anchor, members, container } = field;
  const boxes = {
    text: anchor,
    select: anchor,
    file: anchor,
    segments: findCommonAncestor(members),
    dropdown: anchor.matches('input') ? findDisplayBox(field) : anchor,
    choices: members.length > 1 ? findCommonAncestor(members) : container,
  };
  return (
    getAncestry(boxes[widget]).find(
      box => isVisible(box) && !isTransparent(box),
    ) ?? anchor
  );
}

export function markFields(marks: Record<string, FieldMark>): void {
  originalStyles.forEach((style, box) => Object.assign(box.style, style));
  originalStyles.clear();
  for (const field of scanPage().fields.filter(
    ({ fieldId }) => fieldId in marks,
  )) {
    const box = findVisibleBox(field);
    const { outline, outlineOffset } = box.style;
    if (!originalStyles.has(box)) {
      originalStyles.set(box, { outline, outlineOffset });
    }
    Object.assign(box.style, {
      outline: OUTLINES[marks[field.fieldId]],
      // The outline covers an input's own border; a choice group has none.
      outlineOffset: field.widget === 'choices' ? '2px' : '-1px',
    });
  }
}

export function revealField(fieldId: string): boolean {
  const field = findField(fieldId);
  if (field) {
    findVisibleBox(field).scrollIntoView({
      block: 'center',
      behavior: 'smooth',
    });
  }
  return field !== undefined;
}
