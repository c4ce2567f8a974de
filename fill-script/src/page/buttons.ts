import { memoizeRead } from '../dom/cache';
import { getButtonText } from '../dom/text';
import { queryAll } from '../dom/tree';
import { isVisible } from '../dom/visibility';
import { normalizeText } from '../text/normalize';

export interface Button {
  element: HTMLElement;
  /** The normalized text of the button. */
  words: string;
}

export const BUTTON_SELECTOR =
  'button, a, [role=button], input[type=submit], input[type=button], input[type=image]';

const listButtonsIn = memoizeRead((root: HTMLElement) =>
  queryAll(BUTTON_SELECTOR, root)
    .filter(isVisible)
    .map(element => ({
      element,
      words: normalizeText(getButtonText(element)),
    })),
);

/** Returns the visible buttons and links under `root`, in rendering order. */
export function listButtons(root = document.documentElement): Button[] {
  return listButtonsIn(root);
}
