/** Selects the profile rules that could apply to a control. */
import { getIdentifiers } from '../dom/text';
import { parseBoolean } from '../match/statements';
import type { DescribedControl } from '../scan/model';
import {
  normalizeText,
  removeParentheticals,
  splitSentences,
} from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES } from '../vocabulary';
import { hasSingleTopic, listLabelVariants, selectRules } from './matchControl';
import {
  ADDRESS_KINDS,
  CURRENT_JOB_KINDS,
  DOCUMENT_RULES,
  HIGHEST_DEGREE_RULES,
  HISTORY_RULES,
  LINK_RULES,
  namesProfileField,
  PERSONAL_RULES,
  refersToApplicant,
  sortByOccurrence,
  type Rule,
} from './rules';

const KINDS_WITH_OPTIONS: FieldKind[] = [
  'phone_country_code',
  'city',
  'region',
  'country',
  'location',
  'education_school',
  'education_degree',
  'education_field',
];

/** True for somebody else's details, and for a former name or address. */
function hasOtherSubject({
  section,
  label,
  groupLabel,
  element,
}: DescribedControl) {
  return (
    section?.type === 'other_person' ||
    LABEL_PHRASES.otherSubject.occursIn(normalizeText(groupLabel)) ||
    [normalizeText(`${groupLabel} ${label}`), ...getIdentifiers(element)].some(
      words => LABEL_PHRASES.otherPerson.occursIn(words),
    )
  );
}

/** "Phone (employer)" and "City - of birth" start like the applicant's details. */
function selectPersonalRules(label: string): Rule[] {
  // In a long label, only the first sentence outside parentheses is the topic.
  const topic = hasSingleTopic(label)
    ? label
    : splitSentences(removeParentheticals(label))[0];
  if (LABEL_PHRASES.otherDetail.occursIn(normalizeText(topic))) {
    return PERSONAL_RULES.filter(({ kind }) =>
      CURRENT_JOB_KINDS.includes(kind),
    );
  }
  // "Which country?" follows up on another question.
  const isFollowUp =
    label.endsWith('?') &&
    LABEL_PHRASES.filler.isPrefixOf(normalizeText(label)) &&
    !refersToApplicant(label);
  return PERSONAL_RULES.filter(
    ({ kind }) => !(isFollowUp && ADDRESS_KINDS.includes(kind)),
  );
}

/** One URL does not answer "List your LinkedIn, GitHub and portfolio" or "Describe your GitHub". */
function selectLinkRules(label: string): Rule[] {
  const words = normalizeText(removeParentheticals(label));
  const asksForList =
    LINK_RULES.filter(rule => rule.names.occursIn(words)).length > 1 &&
    LABEL_PHRASES.enumeration.occursIn(words);
  const asksForProse =
    LABEL_PHRASES.essay.occursIn(normalizeText(label)) &&
    !listLabelVariants(label).some(namesProfileField);
  return asksForList || asksForProse
    ? []
    : sortByOccurrence(LINK_RULES, normalizeText(label));
}

export function selectProfileRules(control: DescribedControl): Rule[] {
  const { controlType, options, label, multiple } = control;
  const isYesNoQuestion = options
    ?.slice(0, 2)
    .some(option => parseBoolean(option));
  if (
    controlType === 'checkbox' ||
    multiple ||
    isYesNoQuestion ||
    hasOtherSubject(control)
  ) {
    return [];
  }
  const rules = [
    ...selectPersonalRules(label),
    ...selectLinkRules(label),
    ...DOCUMENT_RULES,
    ...HISTORY_RULES.education,
    ...HIGHEST_DEGREE_RULES,
  ];
  return selectRules(
    rules.filter(rule => !options || KINDS_WITH_OPTIONS.includes(rule.kind)),
    control,
  );
}
