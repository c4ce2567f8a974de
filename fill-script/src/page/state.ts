import { getButtonText } from '../dom/text';
import { findClosest, queryAll } from '../dom/tree';
import { isVisible } from '../dom/visibility';
import { hasKind, NAME_KINDS, type ScannedField } from '../scan/model';
import type { PageScan } from '../scan/scanPage';
import { normalizeText } from '../text/normalize';
import type { FieldKind, PageState } from '../types';
import { BUTTON_PHRASES, PAGE_PHRASES } from '../vocabulary';
import { findApplyAction, type PageAction } from './actions';
import { hasBlockingCaptcha, hasUnsolvedCaptchaWidget } from './frames';
import { findStatements, hasMessage } from './messages';
import { findStepPosition } from './steps';

const ACCOUNT_KINDS: FieldKind[] = [
  ...NAME_KINDS,
  'email',
  'phone',
  'phone_country_code',
  'country',
  'consent',
  'question',
];

function asksForIdentity(fields: ScannedField[]): boolean {
  return (
    hasKind(fields, ...NAME_KINDS) &&
    hasKind(fields, 'email', 'phone', 'resume_file')
  );
}

function saysSubmitApplication({ button }: PageAction): boolean {
  return (
    button !== undefined &&
    BUTTON_PHRASES.submitApplication.occursIn(
      normalizeText(getButtonText(button)),
    )
  );
}

/** A password input proves nothing alone: some application forms create an account. */
function isPasswordWall(fields: ScannedField[], action: PageAction): boolean {
  const password = queryAll('input[type=password]').find(
    input => isVisible(input) && !findClosest(input, 'header, nav, footer'),
  );
  if (
    !password ||
    hasKind(fields, 'resume_file') ||
    saysSubmitApplication(action)
  ) {
    return false;
  }
  const form = findClosest(password, 'form');
  const otherFields = fields.filter(
    field => findClosest(field.element, 'form') !== form,
  );
  const applicationFields = fields.filter(
    field => !ACCOUNT_KINDS.includes(field.fieldKind),
  );
  return !asksForIdentity(otherFields) && applicationFields.length < 2;
}

/** A step that asks only for the e-mail address identifies an account. */
function asksOnlyForEmail(fields: ScannedField[]): boolean {
  return (
    hasKind(fields, 'email') &&
    fields.every(
      field =>
        field.fieldKind === 'email' ||
        field.fieldKind === 'consent' ||
        field.controlType === 'checkbox',
    )
  );
}

function isConfirmation(fields: ScannedField[], action: PageAction): boolean {
  const expectsInput =
    asksForIdentity(fields) ||
    saysSubmitApplication(action) ||
    (action.type !== 'none' && fields.some(field => field.required));
  if (expectsInput || hasMessage(PAGE_PHRASES.unfinished)) {
    return false;
  }
  if (findStatements(PAGE_PHRASES.applicationReceived).length > 0) {
    return true;
  }
  // Descriptions and intermediate steps also thank the applicant.
  return (
    findStatements(PAGE_PHRASES.thanks).length > 0 &&
    (action.type === 'none' ||
      (action.type === 'ambiguous' && fields.length === 0)) &&
    findApplyAction().type === 'none'
  );
}

/** A step without fields: a summary to review, or sections that are still empty. */
function isFieldlessStep(action: PageAction): boolean {
  if (!action.button) {
    return false;
  }
  if (hasMessage(PAGE_PHRASES.reviewApplication, PAGE_PHRASES.employerVoice)) {
    return true;
  }
  return (
    findApplyAction().type === 'none' &&
    ((saysSubmitApplication(action) && !action.button.matches('a[href]')) ||
      findStepPosition(action.button) !== 'unknown' ||
      (action.type === 'submit' && hasMessage(PAGE_PHRASES.review)))
  );
}

function isApplicationStep(
  fields: ScannedField[],
  action: PageAction,
): boolean {
  if (fields.length === 0) {
    return isFieldlessStep(action);
  }
  const hasApplicationField = fields.some(
    field =>
      field.required ||
      field.label.includes('?') ||
      !['question', 'location', 'country', 'city', 'region'].includes(
        field.fieldKind,
      ),
  );
  if (action.type === 'none') {
    return hasApplicationField && findApplyAction().type === 'none';
  }
  // A job board has filters too, followed by "Apply" links or by "Next".
  return hasApplicationField || !action.button?.matches('a[href]');
}

export function detectState(scan: PageScan, action: PageAction): PageState {
  const { fields } = scan;
  if (hasBlockingCaptcha()) {
    return 'captcha';
  }
  if (isConfirmation(fields, action)) {
    return 'confirmation';
  }
  if (
    isPasswordWall(fields, action) ||
    (scan.hasCodeInput && fields.length === 0)
  ) {
    return 'login_wall';
  }
  if (asksForIdentity(fields)) {
    return 'form';
  }
  if (hasMessage(PAGE_PHRASES.closed, PAGE_PHRASES.condition)) {
    return 'closed';
  }
  if (asksOnlyForEmail(fields) && !saysSubmitApplication(action)) {
    return action.type !== 'none' && findApplyAction().type === 'none'
      ? 'login_wall'
      : 'no_form';
  }
  if (isApplicationStep(fields, action)) {
    return 'form';
  }
  if (findApplyAction().type !== 'none') {
    return 'no_form';
  }
  if (
    hasUnsolvedCaptchaWidget() ||
    scan.hasCaptchaInput ||
    hasMessage(PAGE_PHRASES.humanCheck)
  ) {
    return 'captcha';
  }
  return hasMessage(PAGE_PHRASES.signIn) ? 'login_wall' : 'no_form';
}
