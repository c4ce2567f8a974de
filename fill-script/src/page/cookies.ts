import { memoizeRead, withReadCache } from '../dom/cache';
import { clickElement } from '../dom/events';
import { getText } from '../dom/text';
import { queryAll } from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { normalizeText } from '../text/normalize';
import { BUTTON_PHRASES, PAGE_PHRASES } from '../vocabulary';
import { listButtons } from './buttons';

const DIALOG_SELECTOR =
  'dialog, [role=dialog], [role=alertdialog], [id*=cookie i], [class*=cookie i], [aria-label*=cookie i], [id*=consent i], [class*=consent i], [id*=onetrust], [id*=usercentrics], [data-automation-id=legalNotice]';
const FORM_CONTROL_SELECTOR =
  'textarea, input:not([type]), input[type=text], input[type=email], input[type=file], input[required]';

const findCookieDialogsIn = memoizeRead((root: HTMLElement) =>
  queryAll(DIALOG_SELECTOR, root).filter(
    dialog =>
      !dialog.matches('html, body') &&
      isRendered(dialog) &&
      !queryAll(FORM_CONTROL_SELECTOR, dialog).some(isRendered) &&
      PAGE_PHRASES.cookie.occursIn(normalizeText(getText(dialog))) &&
      findDismissButton([dialog]),
  ),
);

export function findCookieDialogs(): HTMLElement[] {
  return findCookieDialogsIn(document.documentElement);
}

/** Prefers declining; accepts only where the dialog offers nothing else. */
function findDismissButton(dialogs: HTMLElement[]): HTMLElement | undefined {
  const { declineCookies, closeCookies, acceptCookies, submit, apply } =
    BUTTON_PHRASES;
  // "Accept and submit" is in a dialog that sends the application.
  const buttons = dialogs
    .flatMap(dialog => listButtons(dialog))
    .filter(({ words }) => !submit.occursIn(words) && !apply.occursIn(words));
  return [declineCookies, closeCookies, acceptCookies]
    .map(phrases => buttons.find(({ words }) => phrases.occursIn(words)))
    .find(Boolean)?.element;
}

export function dismissCookieDialog(): boolean {
  const button = withReadCache(() => findDismissButton(findCookieDialogs()));
  if (button) {
    clickElement(button);
  }
  return button !== undefined;
}
