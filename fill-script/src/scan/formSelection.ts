import { getButtonText, getIdentifiers, getText } from '../dom/text';
import { findClosest, getPreviousSiblings, queryAll } from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { countWords, normalizeText } from '../text/normalize';
import { BUTTON_PHRASES, SECTION_PHRASES } from '../vocabulary';
import { HEADING_SELECTOR } from './labelSources';
import { isTextBlock } from './labelText';
import type { ClassifiedControl } from './model';

const FORM_SCOPE_SELECTOR = 'dialog, [role=dialog], aside, header, footer';
const MODAL_SELECTOR = 'dialog[open], [aria-modal=true]';
const MAXIMUM_TITLE_WORDS = 16;
const MAXIMUM_SIDE_FORM_FIELDS = 6;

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
  const buttonWords = normalizeText(button ? getButtonText(button) : '');
  if (
    BUTTON_PHRASES.submitApplication.occursIn(buttonWords) ||
    BUTTON_PHRASES.next.coversText(buttonWords)
  ) {
    return false;
  }
  const texts = [
    normalizeText(title ? getText(title) : ''),
    buttonWords,
  ].filter(text => countWords(text) <= MAXIMUM_TITLE_WORDS);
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

function findScope({ anchor, container, fieldKind }: ClassifiedControl) {
  // An e-mail input with a button of its own is a sign-up box.
  const isSignUpBox =
    fieldKind === 'email' && container.querySelector('button');
  return (
    findClosest(anchor, 'form') ??
    (isSignUpBox ? container : findClosest(anchor, FORM_SCOPE_SELECTOR))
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
    const scope = findScope(control);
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
