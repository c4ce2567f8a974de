/** Reports the user's edits, the page's changes and the submit press to the host. */
import { getEventTarget } from '../dom/events';
import {
  containsElement,
  findClosest,
  listDocuments,
  listRootNodes,
} from '../dom/tree';
import { readFieldValue, serializeField } from '../fill/formFields';
import { getValueOrigin, wasTouchedByUser } from '../fill/provenance';
import { isFilling } from '../fill/queue';
import { getLatestFields } from '../scan/scanPage';
import type { PageEvent, PageSnapshot } from '../types';
import { BUTTON_SELECTOR } from './buttons';
import { hasNewErrors } from './flow';
import {
  buildPageSignature,
  hasNewConfirmationMessage,
  hasNewFields,
  inspectPage,
  preparePress,
} from './inspect';

const CHECK_DELAY_MS = 250;
const EDIT_END_EVENTS = ['change', 'focusout', 'click', 'load'];
const OBSERVER_OPTIONS: MutationObserverInit = {
  subtree: true,
  childList: true,
  characterData: true,
  attributeFilter: ['class', 'style', 'hidden', 'open', 'disabled'],
};

let listener: (event: PageEvent) => void;
let pageSignature = '';
let checkTimer: number | undefined;
let snapshotAtPress: PageSnapshot | undefined;
const reportedValues = new Map<string, string>();
const observer = new MutationObserver(scheduleCheck);

function reportEdits({ includeFocused }: { includeFocused: boolean }): void {
  for (const field of getLatestFields()) {
    // Changing a reported value back to the original is an edit too.
    const isEdited = reportedValues.has(field.fieldId)
      ? wasTouchedByUser(field)
      : getValueOrigin(field) === 'user';
    const isBeingTyped =
      field.element.matches(':focus') &&
      (field.widget === 'text' ||
        field.element.matches('input[aria-expanded=true]'));
    if (!isEdited || (isBeingTyped && !includeFocused)) {
      continue;
    }
    const value = readFieldValue(field);
    if (reportedValues.get(field.fieldId) !== JSON.stringify(value)) {
      reportedValues.set(field.fieldId, JSON.stringify(value));
      listener({ type: 'field_edited', field: serializeField(field), value });
    }
  }
}

/** New fields after a real submit press prove nothing: they may be a survey. */
function wasNotSent(before: PageSnapshot, after: PageSnapshot): boolean {
  const hasOnlyAdvanced =
    before.nextAction === 'ambiguous' &&
    hasNewFields(before, after) &&
    !hasNewConfirmationMessage(after.confirmationMessages);
  return hasOnlyAdvanced || hasNewErrors(before, after);
}

function checkPage(): void {
  checkTimer = undefined;
  if (isFilling()) {
    scheduleCheck();
    return;
  }
  observeRoots();
  const { snapshot } = inspectPage();
  reportEdits({ includeFocused: false });
  if (snapshotAtPress && wasNotSent(snapshotAtPress, snapshot)) {
    snapshotAtPress = undefined;
    listener({
      type: 'submit_rejected',
      validationErrors: snapshot.validationErrors,
    });
  }
  if (buildPageSignature(snapshot) !== pageSignature) {
    pageSignature = buildPageSignature(snapshot);
    listener({ type: 'page_changed', snapshot });
  }
  // Passing a captcha sets the value of a hidden input, which is no mutation.
  if (snapshot.hasVisibleCaptcha) {
    scheduleCheck();
  }
}

function scheduleCheck(): void {
  checkTimer ??= setTimeout(checkPage, CHECK_DELAY_MS);
}

/** Runs before the page's own handlers, which may unload the document. */
function handlePress(event: Event): void {
  const target = getEventTarget(event);
  const isSubmitEvent = event.type === 'submit';
  if (
    !event.isTrusted ||
    !(isSubmitEvent || findClosest(target, BUTTON_SELECTOR))
  ) {
    return;
  }
  const { snapshot, button } = inspectPage();
  reportEdits({ includeFocused: true });
  const isMainButton =
    button &&
    (isSubmitEvent
      ? containsElement(target, button) && !snapshotAtPress && !isFilling()
      : containsElement(button, target));
  if (isMainButton && ['submit', 'ambiguous'].includes(snapshot.nextAction)) {
    snapshotAtPress = snapshot;
    preparePress(snapshot, button);
    listener({
      type: 'submit_pressed',
      isAmbiguous: snapshot.nextAction === 'ambiguous',
      snapshot,
    });
    scheduleCheck();
  }
}

function observeRoots(): void {
  for (const target of listDocuments()) {
    EDIT_END_EVENTS.forEach(type =>
      target.addEventListener(type, scheduleCheck, true),
    );
    target.addEventListener('click', handlePress, true);
    target.addEventListener('submit', handlePress, true);
  }
  listRootNodes().forEach(root => observer.observe(root, OBSERVER_OPTIONS));
}

export function watchPage(newListener: (event: PageEvent) => void): void {
  listener = newListener;
  pageSignature = buildPageSignature(inspectPage().snapshot);
  observeRoots();
  scheduleCheck();
}
