import { findDocumentKind } from '../classify/rules';
import { getText } from '../dom/text';
import {
  findClosest,
  getAncestry,
  getParent,
  getReferencedElements,
  queryAll,
  selectOutermost,
} from '../dom/tree';
import { isRendered, isVisible } from '../dom/visibility';
import { findLabelElement } from './labelText';
import type { Control } from './model';

const MAXIMUM_COLLAPSED_DEPTH = 4;

/** True for an input that an upload library keeps away from its button. */
function isDetached(input: HTMLElement): boolean {
  const form = findClosest(input, 'form');
  const isUploadForm = form && !form.textContent?.trim();
  const holder = isUploadForm
    ? form
    : findClosest(input, '[role=dialog], [role=menu]');
  return holder
    ? !isRendered(holder)
    : getParent(input) === input.ownerDocument.body &&
        !isVisible(input) &&
        !findLabelElement(input);
}

/** File inputs are usually hidden behind a button, so their surroundings count. */
function isUploaderShown(input: HTMLElement): boolean {
  const ancestors = getAncestry(input).slice(1);
  const [parent, grandparent] = ancestors;
  const isBareWrapper = !parent.textContent?.trim();
  if (
    findLabelElement(input) ||
    isRendered(isBareWrapper ? grandparent : parent)
  ) {
    return true;
  }
  // The uploader can also be collapsed behind an "Attach resume" link.
  const wrapper = ancestors.slice(0, MAXIMUM_COLLAPSED_DEPTH).find(isRendered);
  return (
    wrapper !== undefined &&
    queryAll('input:not([type=hidden]), select', wrapper).length === 1 &&
    findDocumentKind(getText(wrapper)) !== undefined
  );
}

/** Finds buttons and groups that ask for a document but hold no file input. */
function findUploadButtons(): HTMLElement[] {
  const buttons = queryAll(
    'button[aria-haspopup], .dropzone, legend + *',
  ).filter(button => {
    const captions = button.matches('legend + *')
      ? [button.previousElementSibling as HTMLElement]
      : [button];
    const labels = [
      ...getReferencedElements(button, 'aria-labelledby'),
      ...captions,
    ];
    return (
      isVisible(button) &&
      queryAll('input[type=file]', button).length === 0 &&
      (button.matches('.dropzone') ||
        findDocumentKind(labels.map(getText).join(' ')))
    );
  });
  return selectOutermost(buttons);
}

export function findFileControls(): Control[] {
  const inputs = queryAll('input[type=file]:enabled');
  const detachedInputs = inputs.filter(isDetached);
  const buttons = detachedInputs.length > 0 ? findUploadButtons() : [];
  return inputs.flatMap(element => {
    // Libraries create detached inputs in the order of their buttons.
    const anchor = detachedInputs.includes(element)
      ? buttons[detachedInputs.indexOf(element)]
      : isUploaderShown(element) && element;
    return anchor
      ? { widget: 'file', element, members: [element], anchor }
      : [];
  });
}
