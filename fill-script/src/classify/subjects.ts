/** Finds fields that are labelled like the applicant's details, but are not. */
import { getIdentifiers } from '../dom/text';
import { hasKind, NAME_KINDS, type ClassifiedControl } from '../scan/model';
import { normalizeText } from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES, SECTION_PHRASES } from '../vocabulary';
import { HISTORY_TYPES } from './history';
import { matchLabel } from './matchControl';
import {
  CURRENT_JOB_KINDS,
  isPersonalKind,
  PERSONAL_RULES,
  refersToApplicant,
} from './rules';

const ENUMERATION_SYMBOL = /[&/]/;
const MAXIMUM_VARIANT_DISTANCE = 3;

/** Returns the controls of `form` that are about somebody or something else. */
type SubjectRule = (form: ClassifiedControl[]) => ClassifiedControl[];

/** False when only attributes such as `type="tel"` gave the control its kind. */
function isNamedByLabel({ label, fieldKind }: ClassifiedControl): boolean {
  return matchLabel(PERSONAL_RULES, label) === fieldKind;
}

/** True for "Confirm e-mail" and "Legal name", which ask for a detail again. */
function announcesRepetition({ label, element }: ClassifiedControl): boolean {
  return [normalizeText(label), ...getIdentifiers(element)].some(words =>
    LABEL_PHRASES.repeatedDetail.occursIn(words),
  );
}

/** Each phone number has its own dialing code, under the same label. */
function isUniqueKind(kind: FieldKind): boolean {
  return isPersonalKind(kind) && kind !== 'phone_country_code';
}

/** Returns 0 for a step that does not ask for a name. */
function findNameIndex(form: ClassifiedControl[]): number {
  const index = form.findIndex(({ fieldKind }) =>
    NAME_KINDS.includes(fieldKind),
  );
  return Math.max(index, 0);
}

/** True for "Place of birth", false for "Address and citizenship". */
function namesOtherTopic(heading: string): boolean {
  const { otherDetail, enumeration } = LABEL_PHRASES;
  const { otherTopic, qualifier } = SECTION_PHRASES;
  const words = normalizeText(heading);
  const hasSeveralTopics =
    enumeration.occursIn(words) || ENUMERATION_SYMBOL.test(heading);
  return hasSeveralTopics
    ? otherTopic.coversText(words, qualifier, enumeration)
    : otherTopic.occursIn(words) ||
        (!heading.endsWith('?') &&
          otherDetail.occursIn(qualifier.removeFrom(words)));
}

function isUnderOtherSubject({
  fieldKind,
  label,
  heading,
  section,
}: ClassifiedControl): boolean {
  if (fieldKind === 'website_url') {
    return (
      LABEL_PHRASES.link.coversText(normalizeText(label)) &&
      namesOtherTopic(heading)
    );
  }
  if (!isPersonalKind(fieldKind)) {
    return false;
  }
  const isOtherTopic =
    HISTORY_TYPES.some(type => type === section?.type) ||
    namesOtherTopic(heading);
  return (
    (isOtherTopic && !CURRENT_JOB_KINDS.includes(fieldKind)) ||
    LABEL_PHRASES.otherPerson.occursIn(normalizeText(heading))
  );
}

/** "City" under "Place of birth", or "URL" under "Projects". */
const findUnderOtherHeadings: SubjectRule = form => {
  // The heading above the applicant's name is often the job title.
  const [nameControl, ...laterControls] = form.slice(findNameIndex(form));
  return laterControls.filter(
    control =>
      control.heading !== nameControl.heading &&
      isUnderOtherSubject(control) &&
      !refersToApplicant(control.label),
  );
};

/** "Job title" and "Location" above the applicant's name describe the vacancy. */
const findVacancyDetails: SubjectRule = form =>
  form
    .slice(0, findNameIndex(form))
    .filter(
      control =>
        hasKind([control], 'current_title', 'location') &&
        isNamedByLabel(control) &&
        !refersToApplicant(control.label),
    );

/** An unknown label on `type="tel"`, in a form that has a field labelled "Phone". */
const findOutrankedByLabel: SubjectRule = form =>
  form.filter(
    control =>
      isUniqueKind(control.fieldKind) &&
      form.some(
        other =>
          other !== control &&
          other.fieldKind === control.fieldKind &&
          isNamedByLabel(other),
      ) &&
      !matchLabel(PERSONAL_RULES, control.label) &&
      !announcesRepetition(control),
  );

/** A form asks for each of the applicant's details once, unless it says otherwise. */
function isUnexplainedRepeat(
  control: ClassifiedControl,
  earlier: ClassifiedControl[],
): boolean {
  const { fieldKind, label } = control;
  const kinds = fieldKind === 'full_name' ? NAME_KINDS : [fieldKind];
  const originals = earlier.filter(other => kinds.includes(other.fieldKind));
  if (
    !isUniqueKind(fieldKind) ||
    originals.length === 0 ||
    LABEL_PHRASES.secondPerson.occursIn(normalizeText(label))
  ) {
    return false;
  }
  if (label && originals.some(other => other.label === label)) {
    const previous = earlier[earlier.length - 1];
    const confirmsEmail =
      fieldKind === 'email' &&
      previous.label === label &&
      previous.heading === control.heading;
    return !confirmsEmail;
  }
  // "Phone" near "Mobile" is another number of the same person.
  const isVariant =
    hasKind(earlier.slice(-MAXIMUM_VARIANT_DISTANCE), fieldKind) &&
    fieldKind === 'phone';
  return (
    !isVariant &&
    !announcesRepetition(control) &&
    !refersToApplicant(control.label)
  );
}

function introducesOtherParty({ label }: ClassifiedControl): boolean {
  return LABEL_PHRASES.otherParty.coversText(
    normalizeText(label),
    LABEL_PHRASES.filler,
  );
}

/** Repeated details, and the details that directly follow a second "Name" or a "Relationship". */
const findOtherParties: SubjectRule = form => {
  const nameIndex = findNameIndex(form);
  let partyHeading: string | undefined;
  return form.filter((control, index) => {
    // The details after the applicant's name may repeat those of an account section.
    const earlier = form.slice(index > nameIndex ? nameIndex : 0, index);
    const isRepeat = isUnexplainedRepeat(control, earlier);
    const continuesParty =
      control.heading === partyHeading &&
      isPersonalKind(control.fieldKind) &&
      !refersToApplicant(control.label);
    const startsParty =
      (isRepeat && NAME_KINDS.includes(control.fieldKind)) ||
      (index >= nameIndex && introducesOtherParty(control));
    partyHeading = startsParty || continuesParty ? control.heading : undefined;
    return isRepeat || continuesParty;
  });
};

const SUBJECT_RULES = [
  findUnderOtherHeadings,
  findVacancyDetails,
  findOutrankedByLabel,
  findOtherParties,
];

/** Sets `fieldKind` to `question` where the rest of `form` shows another subject. */
export function classifyOtherSubjects(form: ClassifiedControl[]): void {
  for (const findControls of SUBJECT_RULES) {
    for (const control of findControls(form)) {
      control.fieldKind = 'question';
    }
  }
}
