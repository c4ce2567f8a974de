const EVENT_OPTIONS = { bubbles: true, cancelable: true, composed: true };
const KEY_CODES = {
  Unidentified: 229,
  Backspace: 8,
  Enter: 13,
  Escape: 27,
  ArrowDown: 40,
};

function cancelEvent(event: Event): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

function runWithoutSubmitting(
  element: HTMLElement,
  dispatch: () => void,
): void {
  const root = element.getRootNode();
  root.addEventListener('submit', cancelEvent, true);
  dispatch();
  root.removeEventListener('submit', cancelEvent, true);
}

export function dispatchChange(element: HTMLElement): void {
  runWithoutSubmitting(element, () =>
    element.dispatchEvent(new Event('change', EVENT_OPTIONS)),
  );
}

export function dispatchInputAndChange(element: HTMLElement): void {
  element.dispatchEvent(new Event('input', EVENT_OPTIONS));
  dispatchChange(element);
}

/** Sends focus events without moving the focus, which would raise the keyboard. */
export function dispatchFocus(element: HTMLElement): void {
  element.dispatchEvent(new FocusEvent('focus', { composed: true }));
  element.dispatchEvent(new FocusEvent('focusin', EVENT_OPTIONS));
}

export function dispatchBlur(element: HTMLElement): void {
  if (element.matches(':focus')) {
    element.blur();
    return;
  }
  element.dispatchEvent(new FocusEvent('blur', { composed: true }));
  element.dispatchEvent(new FocusEvent('focusout', EVENT_OPTIONS));
}

function dispatchKey(
  element: HTMLElement,
  type: 'keydown' | 'keyup',
  key: keyof typeof KEY_CODES,
): void {
  const keyCode = KEY_CODES[key];
  element.dispatchEvent(
    new KeyboardEvent(type, { ...EVENT_OPTIONS, key, keyCode, which: keyCode }),
  );
}

export function pressKey(
  element: HTMLElement,
  key: keyof typeof KEY_CODES,
): void {
  dispatchKey(element, 'keydown', key);
  dispatchKey(element, 'keyup', key);
}

/** Sends the whole pointer sequence, since widgets react to different events. */
export function clickElement(element: HTMLElement): void {
  const options = { ...EVENT_OPTIONS, pointerType: 'mouse', isPrimary: true };
  element.dispatchEvent(new MouseEvent('mouseover', options));
  element.dispatchEvent(new PointerEvent('pointerdown', options));
  element.dispatchEvent(new MouseEvent('mousedown', options));
  element.dispatchEvent(new PointerEvent('pointerup', options));
  element.dispatchEvent(new MouseEvent('mouseup', options));
  element.click();
}

/** Clicks part of a widget. A `button` with no `type` would submit its form. */
export function clickWithoutSubmitting(element: HTMLElement): void {
  runWithoutSubmitting(element, () => clickElement(element));
}

/** Replaces the text of an input, textarea or editable element. */
export function typeText(element: HTMLElement, text: string): void {
  dispatchKey(element, 'keydown', 'Unidentified');
  if (element.isContentEditable) {
    element.innerText = text;
  } else {
    // React wraps the instance's setter and ignores values that went through it.
    Reflect.set(Object.getPrototypeOf(element), 'value', text, element);
  }
  element.dispatchEvent(
    new InputEvent('input', {
      ...EVENT_OPTIONS,
      inputType: 'insertText',
      data: text,
    }),
  );
  dispatchKey(element, 'keyup', 'Unidentified');
}

/** Types `text` between focus and blur, and lets the page react. */
export async function commitText(
  element: HTMLElement,
  text: string,
): Promise<void> {
  dispatchFocus(element);
  typeText(element, text);
  await Promise.resolve();
  dispatchChange(element);
  dispatchBlur(element);
  await Promise.resolve();
}

/** Closes popups such as calendars, which wait for a press outside them. */
export function dispatchMouseDown(element: HTMLElement): void {
  element.dispatchEvent(new MouseEvent('mousedown', EVENT_OPTIONS));
}

export function getEventTarget(event: Event): HTMLElement {
  return event.composedPath()[0] as HTMLElement;
}
