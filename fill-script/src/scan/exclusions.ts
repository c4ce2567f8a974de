/** Controls that are on the page but are no question of the application. */
import { findDocumentKind, isPlainDocumentLabel } from '../classify/rules';
import { getButtonText, getIdentifiers, getText } from '../dom/text';
import {
  findClosest,
  getAncestryUpTo,
  getPreviousSiblings,
  queryAll,
} from '../dom/tree';
import { isRendered, isTransparent } from '../dom/visibility';
import { countWords, normalizeText } from '../text/normalize';
import { LABEL_PHRASES, SECTION_PHRASES } from '../vocabulary';
import { HEADING_SELECTOR } from './labels';
import { isTextBlock } from './labelText';
import type { ClassifiedControl, DescribedControl } from './model';

const FORM_SCOPE_SELECTOR =
  'form, dialog, [role=dialog], aside, header, footer';
const HONEYPOT_SELECTOR =
  '[class*=honeypot i], [class*=honey-pot], [id*=honey i], [name*=honey i], [name^=hp_], [name$="[hp]"], [name=_gotcha], [name=bot-field]';
const MODAL_SELECTOR = 'dialog[open], [aria-modal=true]';
const MAXIMUM_INSTRUCTION_WORDS = 16;
const MAXIMUM_SIDE_FORM_FIELDS = 6;

export function isHoneypot(control: DescribedControl): boolean {
  const { element, anchor, container, label, widget, required } = control;
  const wrappers = getAncestryUpTo(anchor, container);
  const isAnnounced =
    wrappers.some(wrapper => wrapper.matches(HONEYPOT_SELECTOR)) ||
    [label, getText(container)]
      .map(normalizeText)
      .some(
        text =>
          countWords(text) <= MAXIMUM_INSTRUCTION_WORDS &&
          LABEL_PHRASES.honeypot.occursIn(text),
      );
  if (isAnnounced && !required) {
    return true;
  }
  if (widget !== 'text' || element.matches('[role=spinbutton]')) {
    return false;
  }

  const isUnreachable =
    element.matches('[tabindex="-1"]') &&
    wrappers.some(wrapper =>
      wrapper.matches('[aria-hidden=true], [autocomplete=off]'),
    );
  const isInvisible = wrappers.some(
    wrapper => isTransparent(wrapper) && wrapper.getAnimations().length === 0,
  );
  return isUnreachable || isInvisible;
}

export function isOneTimeCode({
  element,
  label,
  groupLabel,
  widget,
}: DescribedControl) {
  return (
    widget === 'text' &&
    (element.matches('[autocomplete=one-time-code]') ||
      LABEL_PHRASES.oneTimeCode.occursIn(
        normalizeText(`${groupLabel} ${label}`),
      ))
  );
}

export function isCaptchaAnswer({ element, label }: DescribedControl): boolean {
  return [normalizeText(label), ...getIdentifiers(element)].some(text =>
    LABEL_PHRASES.captcha.occursIn(text),
  );
}

/** A password that a "Show" button has turned into a text input. */
export function isRevealedPassword({
  element,
  label,
}: DescribedControl): boolean {
  return (
    LABEL_PHRASES.password.coversText(
      normalizeText(label),
      LABEL_PHRASES.filler,
    ) || element.matches('[autocomplete=current-password]')
  );
}

export function isSiteSearch({ label, element }: DescribedControl): boolean {
  const text = label || (element.getAttribute('placeholder') ?? '');
  return LABEL_PHRASES.search.coversText(
    normalizeText(text),
    LABEL_PHRASES.filler,
  );
}

function mentionsParsing({
  anchor,
  container,
  label,
}: DescribedControl): boolean {
  return [
    normalizeText(`${label} ${getText(container)}`),
    ...getAncestryUpTo(anchor, container).flatMap(getIdentifiers),
  ].some(text => LABEL_PHRASES.resumeParser.occursIn(text));
}

/** A form's only resume field stays, even if the site also parses the file. */
export function isResumeParser(
  control: ClassifiedControl,
  controls: ClassifiedControl[],
): boolean {
  if (control.widget !== 'file' || !mentionsParsing(control)) {
    return false;
  }
  const hasAlternative = controls.some(
    other => other.fieldKind === control.fieldKind && !mentionsParsing(other),
  );
  const { required, label, element } = control;
  const ownTexts = [normalizeText(label), ...getIdentifiers(element)];
  const isNamedAsDocument =
    getIdentifiers(element).some(findDocumentKind) &&
    !ownTexts.some(text => LABEL_PHRASES.resumeParser.occursIn(text));
  return (
    hasAlternative ||
    !(required || isNamedAsDocument || isPlainDocumentLabel(label))
  );
}

function isUnrelatedForm(
  scope: HTMLElement,
  fields: ClassifiedControl[],
): boolean {
  if (
    fields.length > MAXIMUM_SIDE_FORM_FIELDS ||
    fields.some(field => field.fieldKind === 'resume_file')
  ) {
    return false;
  }
  const title =
    queryAll(HEADING_SELECTOR, scope).find(isRendered) ??
    getPreviousSiblings(scope).find(isTextBlock);
  const button = queryAll('button, [type=submit]', scope)
    .filter(isRendered)
    .pop();
  const texts = [title && getText(title), button && getButtonText(button)]
    .map(text => normalizeText(text ?? ''))
    .filter(text => countWords(text) <= MAXIMUM_INSTRUCTION_WORDS);
  return (
    Boolean(findClosest(scope, 'header, footer')) ||
    [...texts, ...getIdentifiers(scope)].some(text =>
      SECTION_PHRASES.unrelatedForm.occursIn(text),
    )
  );
}

/** True for a control beside the form such as a language switcher. */
function isPageSetting({
  fieldKind,
  required,
  anchor,
  label,
}: ClassifiedControl): boolean {
  return (
    fieldKind === 'question' &&
    !required &&
    (!label || !findClosest(anchor, 'form, [type=file]'))
  );
}

function countKinds(fields: ClassifiedControl[]): number {
  return new Set(fields.map(field => field.fieldKind)).size;
}

/** Drops newsletter, search and contact forms, and whatever a modal form covers. */
export function selectApplicationControls(
  controls: ClassifiedControl[],
): ClassifiedControl[] {
  const fieldsByScope = new Map<HTMLElement | undefined, ClassifiedControl[]>();
  for (const control of controls) {
    const scope =
      findClosest(control.anchor, 'form') ??
      findClosest(control.anchor, FORM_SCOPE_SELECTOR);
    fieldsByScope.set(scope, [...(fieldsByScope.get(scope) ?? []), control]);
  }
  const [mainForm = [], ...otherForms] = [...fieldsByScope]
    .filter(([scope, fields]) => !scope || !isUnrelatedForm(scope, fields))
    .map(([, fields]) => fields)
    .sort((first, second) => countKinds(second) - countKinds(first));
  // One application can span several forms, but asks for the e-mail in only one.
  const asksForEmail = (fields: ClassifiedControl[]) =>
    fields.some(field => field.fieldKind === 'email');
  const siblingForms = otherForms.filter(
    fields =>
      !(asksForEmail(fields) && asksForEmail(mainForm)) &&
      !fields.every(isPageSetting),
  );
  const selected = new Set([mainForm, ...siblingForms].flat());
  const fields = controls.filter(control => selected.has(control));
  const modalFields = fields.filter(({ anchor }) =>
    findClosest(anchor, MODAL_SELECTOR),
  );
  return modalFields.length > 0 ? modalFields : fields;
}
