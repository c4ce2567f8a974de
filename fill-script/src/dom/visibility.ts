import { memoizeRead } from './cache';
import { getAncestry, getParent, hasTag } from './tree';

const MINIMUM_VISIBLE_PIXELS = 3;

export const getStyle = memoizeRead((element: HTMLElement) =>
  getComputedStyle(element),
);

const isDisplayed: (element: HTMLElement) => boolean = memoizeRead(element => {
  const parent = getParent(element);
  if (!parent) {
    return element.isConnected;
  }
  const isInClosedDetails =
    hasTag(parent, 'details') && !parent.open && !element.matches('summary');
  return (
    !isInClosedDetails &&
    isDisplayed(parent) &&
    getStyle(element).display !== 'none'
  );
});

/** True when CSS renders `element`, even if it is transparent or off screen. */
export function isRendered(element: HTMLElement): boolean {
  return isDisplayed(element) && getStyle(element).visibility === 'visible';
}

function isTiny(element: HTMLElement): boolean {
  const { width, height } = element.getBoundingClientRect();
  return Math.min(width, height) < MINIMUM_VISIBLE_PIXELS;
}

export function isTransparent(element: HTMLElement): boolean {
  return getStyle(element).opacity === '0';
}

/** True when no amount of scrolling brings `element` into view. */
export function isOffScreen(element: HTMLElement): boolean {
  let { right, bottom } = element.getBoundingClientRect();
  if (right >= 0 && bottom >= 0) {
    return false;
  }
  for (const ancestor of getAncestry(element)) {
    right += ancestor.scrollLeft;
    bottom += ancestor.scrollTop;
  }
  // A modal dialog can lock scrolling by fixing the body at a negative offset.
  const { body } = element.ownerDocument;
  const lockedOffset =
    getStyle(body).position === 'fixed' ? body.getBoundingClientRect().top : 0;
  return right < 0 || bottom < lockedOffset;
}

const clipsContent = memoizeRead((element: HTMLElement) => {
  const { overflow, display, clip, clipPath } = getStyle(element);
  if (clip === 'rect(0px, 0px, 0px, 0px)' || clipPath === 'inset(50%)') {
    return true;
  }
  return (
    overflow === 'hidden' &&
    !['inline', 'contents'].includes(display) &&
    !element.matches('html, body') &&
    isTiny(element)
  );
});

/** True when `element` or an ancestor is collapsed or clipped to nothing. */
export function isClipped(element: HTMLElement): boolean {
  const ancestry = getAncestry(element);
  const clippingIndex = ancestry.findIndex(clipsContent);
  return (
    clippingIndex >= 0 &&
    ancestry
      .slice(0, clippingIndex)
      .every(descendant => getStyle(descendant).position !== 'fixed')
  );
}

export function isVisible(element: HTMLElement): boolean {
  return (
    isRendered(element) &&
    !isTiny(element) &&
    !isOffScreen(element) &&
    !isClipped(element)
  );
}
