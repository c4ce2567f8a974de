import { classifyControls } from '../classify/classifyControls';
import { withReadCache } from '../dom/cache';
import { getIdentifiers } from '../dom/text';
import { findCommonAncestor } from '../dom/tree';
import { countWords } from '../text/normalize';
import { findControls } from './controls';
import { describeControls } from './describe';
import {
  isCaptchaAnswer,
  isHoneypot,
  isOneTimeCode,
  isResumeParser,
  isRevealedPassword,
  isSiteSearch,
} from './exclusions';
import { assignFieldIds } from './fieldIds';
import { selectApplicationControls } from './formSelection';
import type { ClassifiedControl, ScannedField } from './model';

export interface PageScan {
  fields: ScannedField[];
  hasCodeInput: boolean;
  hasCaptchaInput: boolean;
}

const EXCLUSIONS = [
  isOneTimeCode,
  isCaptchaAnswer,
  isRevealedPassword,
  isSiteSearch,
];
const MAXIMUM_CONTEXT_DEPENDENT_WORDS = 4;

let latestFields: ScannedField[] = [];

/** Adds the context that a short label needs away from the page. */
function buildFullLabel(control: ClassifiedControl): string {
  const { label, groupLabel, section, datePart, fieldKind, element } = control;
  if (
    datePart &&
    groupLabel &&
    (label === groupLabel || countWords(label) === 1)
  ) {
    return `${groupLabel} (${label === groupLabel ? datePart : label})`;
  }
  const needsSection =
    fieldKind === 'question' &&
    section?.title &&
    section.type !== 'personal' &&
    section.title !== label &&
    countWords(label) <= MAXIMUM_CONTEXT_DEPENDENT_WORDS;
  return needsSection
    ? `${section.title}: ${label}`
    : label || (getIdentifiers(element)[0] ?? '');
}

function tagElements({
  fieldId,
  members,
  element,
  widget,
}: ScannedField): void {
  // A button group stores its value in a hidden input beside the buttons.
  const isButtonGroup = widget === 'choices' && element.matches('button');
  const wrappers = isButtonGroup ? [findCommonAncestor(members)] : [];
  for (const target of [...members, ...wrappers]) {
    if (target.dataset.fillId !== fieldId) {
      target.dataset.fillId = fieldId;
    }
  }
}

function isBlank(input: HTMLInputElement): boolean {
  return input.type === 'checkbox' ? !input.checked : !input.value;
}

export function scanPage(): PageScan {
  return withReadCache(() => {
    const described = describeControls(findControls()).filter(
      control => !isHoneypot(control),
    );
    const classified = classifyControls(
      described.filter(
        control => !EXCLUSIONS.some(isExcluded => isExcluded(control)),
      ),
    );
    const controls = selectApplicationControls(
      classified.filter(control => !isResumeParser(control, classified)),
    );
    latestFields = assignFieldIds(
      controls.map(control => ({ ...control, label: buildFullLabel(control) })),
    );
    latestFields.forEach(tagElements);
    return {
      fields: latestFields,
      hasCodeInput: described.some(isOneTimeCode),
      hasCaptchaInput: described.some(
        control =>
          isCaptchaAnswer(control) &&
          isBlank(control.element as HTMLInputElement),
      ),
    };
  });
}

/** Returns the fields of the latest scan without reading the page again. */
export function getLatestFields(): ScannedField[] {
  return latestFields;
}

/** Looks a field up, and scans again only if the page has replaced its element. */
export function findField(fieldId: string): ScannedField | undefined {
  const hasId = (field: ScannedField) => field.fieldId === fieldId;
  const field = latestFields.find(hasId);
  return field?.element.isConnected ? field : scanPage().fields.find(hasId);
}
