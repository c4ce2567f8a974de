import { classifyControls } from '../classify/classifyControls';
import { classifyOtherSubjects } from '../classify/subjects';
import { withReadCache } from '../dom/cache';
import { observeMutations, readPageRevision } from '../dom/revision';
import { findCommonAncestor } from '../dom/tree';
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
import { buildFullLabel } from './fullLabel';
import type { Control, ScannedField } from './model';

export interface PageScan {
  fields: ScannedField[];
  hasCodeInput: boolean;
  hasCaptchaInput: boolean;
}

/** The costly part of a scan, which later scans of an unchanged page reuse. */
interface Analysis {
  revision: string;
  elements: HTMLElement[];
  fields: ScannedField[];
  hasCodeInput: boolean;
  captchaInputs: HTMLInputElement[];
}

const EXCLUSIONS = [
  isOneTimeCode,
  isCaptchaAnswer,
  isRevealedPassword,
  isSiteSearch,
];

let latestAnalysis: Analysis | undefined;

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

function analyzeControls(controls: Control[], revision: string): Analysis {
  const described = describeControls(controls).filter(
    control => !isHoneypot(control),
  );
  const classified = classifyControls(
    described.filter(
      control => !EXCLUSIONS.some(isExcluded => isExcluded(control)),
    ),
  );
  const selected = selectApplicationControls(
    classified.filter(control => !isResumeParser(control, classified)),
  );
  classifyOtherSubjects(selected);
  return {
    revision,
    elements: controls.flatMap(control => control.members),
    fields: assignFieldIds(
      selected.map(control => ({ ...control, label: buildFullLabel(control) })),
    ),
    hasCodeInput: described.some(isOneTimeCode),
    captchaInputs: described
      .filter(isCaptchaAnswer)
      .map(control => control.element as HTMLInputElement),
  };
}

/** CSS alone can show or hide a control, so the revision is not enough. */
function isAnalysisCurrent(
  analysis: Analysis,
  controls: Control[],
  revision: string,
): boolean {
  const elements = controls.flatMap(control => control.members);
  return (
    revision === analysis.revision &&
    elements.length === analysis.elements.length &&
    analysis.elements.every((element, index) => element === elements[index])
  );
}

export function scanPage(): PageScan {
  return withReadCache(() => {
    const controls = findControls();
    const revision = readPageRevision();
    observeMutations();
    if (
      !latestAnalysis ||
      !isAnalysisCurrent(latestAnalysis, controls, revision)
    ) {
      latestAnalysis = analyzeControls(controls, revision);
    }
    const { fields, hasCodeInput, captchaInputs } = latestAnalysis;
    fields.forEach(tagElements);
    return {
      fields,
      hasCodeInput,
      hasCaptchaInput: captchaInputs.some(isBlank),
    };
  });
}

/** Returns the fields of the latest scan without reading the page again. */
export function getLatestFields(): ScannedField[] {
  return latestAnalysis?.fields ?? [];
}

/** Looks a field up, and scans again only if the page has replaced its element. */
export function findField(fieldId: string): ScannedField | undefined {
  const hasId = (field: ScannedField) => field.fieldId === fieldId;
  const field = getLatestFields().find(hasId);
  return field?.element.isConnected ? field : scanPage().fields.find(hasId);
}
