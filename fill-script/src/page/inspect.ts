import { withReadCache } from '../dom/cache';
import { listDocuments } from '../dom/tree';
import { hasRepeatedSection } from '../fill/entries';
import { readValues, serializeForm } from '../fill/formFields';
import { trackUserEdits } from '../fill/provenance';
import { scanPage } from '../scan/scanPage';
import type { PageSnapshot, PageState } from '../types';
import { PAGE_PHRASES } from '../vocabulary';
import {
  findApplyAction,
  findFormAction,
  findGuestAction,
  NO_ACTION,
  type PageAction,
} from './actions';
import { findCookieDialogs } from './cookies';
import { findEmbeddedFormUrl, hasUnsolvedCaptchaWidget } from './frames';
import { findStatements, hasMessage } from './messages';
import { detectState } from './state';
import { findValidationErrors, trackNativeValidation } from './validation';

export interface Inspection {
  snapshot: PageSnapshot;
  /** The button that `snapshot.nextAction` refers to. */
  button?: HTMLElement;
}

const MAXIMUM_MESSAGE_COUNT = 10;
const MAXIMUM_MESSAGE_LENGTH = 500;

let snapshotBeforeSubmit: PageSnapshot | undefined;

/** Call just before the script or the user presses the page's main button. */
export function preparePress(
  snapshot: PageSnapshot,
  button: HTMLElement,
): void {
  trackNativeValidation(button);
  const maySend = ['submit', 'ambiguous'].includes(snapshot.nextAction);
  snapshotBeforeSubmit = maySend ? snapshot : undefined;
}

/** True when the last submit press brought up one of `messages`. */
export function hasNewConfirmationMessage(messages: string[]): boolean {
  return messages.some(
    message =>
      snapshotBeforeSubmit?.confirmationMessages.includes(message) === false,
  );
}

/** Some forms stay on the page after sending, and add a message beside it. */
function isConfirmedInPlace(messages: string[], fieldIds: string[]): boolean {
  const previousIds =
    snapshotBeforeSubmit?.fields.map(field => field.fieldId) ?? [];
  return (
    hasNewConfirmationMessage(messages) &&
    fieldIds.length > 0 &&
    fieldIds.every(fieldId => previousIds.includes(fieldId)) &&
    !hasMessage(PAGE_PHRASES.unfinished)
  );
}

function findConfirmationMessages(): string[] {
  const messages = [
    PAGE_PHRASES.applicationReceived,
    PAGE_PHRASES.thanks,
  ].flatMap(findStatements);
  return [...new Set(messages)]
    .slice(0, MAXIMUM_MESSAGE_COUNT)
    .map(message => message.slice(0, MAXIMUM_MESSAGE_LENGTH));
}

function selectAction(state: PageState, formAction: PageAction): PageAction {
  switch (state) {
    case 'form':
      return formAction;
    case 'no_form':
      return findApplyAction();
    case 'login_wall':
      return findGuestAction();
    default:
      return NO_ACTION;
  }
}

export function inspectPage(): Inspection {
  return withReadCache(() => {
    listDocuments().forEach(trackUserEdits);
    const scan = scanPage();
    const formAction = findFormAction(scan.fields);
    const confirmationMessages = findConfirmationMessages();
    const errors = findValidationErrors(scan.fields);
    const fieldIds = scan.fields.map(field => field.fieldId);
    const state =
      errors.length === 0 && isConfirmedInPlace(confirmationMessages, fieldIds)
        ? 'confirmation'
        : detectState(scan, formAction);
    const isForm = state === 'form';
    const action = selectAction(state, formAction);
    return {
      button: action.button,
      snapshot: {
        url: location.href,
        state,
        fields: isForm ? serializeForm(scan.fields) : [],
        values: isForm ? readValues(scan.fields) : {},
        hasVisibleCaptcha:
          state === 'captcha' ||
          scan.hasCaptchaInput ||
          hasUnsolvedCaptchaWidget(),
        hasCookieDialog: findCookieDialogs().length > 0,
        hasRepeatedSection: isForm && hasRepeatedSection(scan.fields),
        embeddedFormUrl: state === 'no_form' ? findEmbeddedFormUrl() : null,
        nextAction: action.type,
        // A form that resets itself after sending can flag its emptied fields.
        validationErrors:
          isForm && !hasNewConfirmationMessage(confirmationMessages)
            ? errors
            : [],
        asksForEmailedCode: scan.hasCodeInput && hasMessage(PAGE_PHRASES.email),
        confirmationMessages,
      },
    };
  });
}

/** Equal for two snapshots that differ only in their fields' values. */
export function buildPageSignature(snapshot: PageSnapshot): string {
  return JSON.stringify({ ...snapshot, values: null });
}

export function hasNewFields(
  before: PageSnapshot,
  after: PageSnapshot,
): boolean {
  const knownIds = before.fields.map(field => field.fieldId);
  return after.fields.some(field => !knownIds.includes(field.fieldId));
}
