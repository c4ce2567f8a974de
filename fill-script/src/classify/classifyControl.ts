/** Classifies one control from its own label, attributes and options. */
import { getAttributeText, getIdentifiers, getText } from '../dom/text';
import { getAncestryUpTo } from '../dom/tree';
import { parseBoolean } from '../match/statements';
import { findDialCode } from '../match/phones';
import type { DescribedControl } from '../scan/model';
import {
  countWords,
  normalizeText,
  removeParentheticals,
} from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES, OPTION_PHRASES } from '../vocabulary';
import {
  DOCUMENT_RULES,
  findDocumentKind,
  HISTORY_RULES,
  LINK_RULES,
  matchMention,
  matchName,
  PERSONAL_RULES,
  type Rule,
  SENSITIVE_RULES,
  sortByOccurrence,
} from './rules';

const CLAUSE_END = /[.?!:]\s|\s[-–—]\s|,? e\.g\./;
const MAXIMUM_UNRECOGNIZED_LABEL_WORDS = 3;
const MAXIMUM_SAMPLED_OPTIONS = 12;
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

/** Returns the label whole, without parentheses, and cut to its first clause. */
export function listLabelVariants(label: string): string[] {
  const mainText = removeParentheticals(label);
  const variants = [label, mainText, mainText.split(CLAUSE_END)[0]];
  return [...new Set(variants)].map(normalizeText);
}

/** Returns the first kind that `match` finds in one of `texts`. */
function findKind(
  texts: string[],
  match: (text: string) => FieldKind | undefined,
): FieldKind | undefined {
  for (const text of texts) {
    const kind = text && match(text);
    if (kind) {
      return kind;
    }
  }
  return undefined;
}

export function selectRules(rules: Rule[], control: DescribedControl): Rule[] {
  const words = normalizeText(control.label);
  return rules.filter(
    ({ controlTypes, excludes }) =>
      (controlTypes?.includes(control.controlType) ?? true) &&
      !excludes.occursIn(words),
  );
}

export function matchLabel(
  rules: Rule[],
  label: string,
): FieldKind | undefined {
  const variants = listLabelVariants(label);
  return (
    findKind(variants, words => matchName(rules, words)) ??
    matchMention(rules, variants[0])
  );
}

/** Attributes decide when the label is absent, or short and in another language. */
function matchAttributes(
  rules: Rule[],
  { element, label, groupLabel }: DescribedControl,
) {
  const tokens = getAttributeText(element, 'autocomplete').split(' ');
  const autocompleteKind = rules.find(rule =>
    rule.autocomplete?.some(token => tokens.includes(token)),
  )?.kind;
  if (
    countWords(removeParentheticals(label)) > MAXIMUM_UNRECOGNIZED_LABEL_WORDS
  ) {
    return label.includes('?') ? undefined : autocompleteKind;
  }
  const type = element.getAttribute('type');
  const hints = [
    `${groupLabel} ${label}`,
    getAttributeText(element, 'placeholder'),
  ];
  return (
    autocompleteKind ??
    findKind(hints, hint => matchName(rules, normalizeText(hint))) ??
    findKind(getIdentifiers(element), words =>
      matchName(rules, words, LABEL_PHRASES.identifierFiller),
    ) ??
    rules.find(rule => rule.inputType === type)?.kind
  );
}

function classifyFile(control: DescribedControl): FieldKind | undefined {
  const { label, groupLabel, element, anchor, container } = control;
  const labelKind = findDocumentKind(label);
  if (labelKind || LABEL_PHRASES.otherDocument.occursIn(normalizeText(label))) {
    return labelKind;
  }
  const identifiers = [element, ...getAncestryUpTo(anchor, container)].flatMap(
    getIdentifiers,
  );
  return findKind(
    [...identifiers, getText(container), groupLabel],
    findDocumentKind,
  );
}

function classifyByOptions(allOptions: string[] = []): FieldKind | undefined {
  const options = allOptions
    .slice(0, MAXIMUM_SAMPLED_OPTIONS)
    .map(normalizeText);
  if (options.some(option => OPTION_PHRASES.demographic.occursIn(option))) {
    return 'demographic';
  }
  const isAgreement =
    options.length <= 2 &&
    options.some(option => OPTION_PHRASES.agreement.occursIn(option));
  return isAgreement ? 'consent' : undefined;
}

function listsDialCodes({ options = [] }: DescribedControl): boolean {
  const sample = options.slice(0, MAXIMUM_SAMPLED_OPTIONS);
  return sample.filter(findDialCode).length > sample.length / 2;
}

function isAboutOtherPerson({
  section,
  label,
  groupLabel,
  element,
}: DescribedControl) {
  return (
    section?.type === 'other_person' ||
    [normalizeText(`${groupLabel} ${label}`), ...getIdentifiers(element)].some(
      words => LABEL_PHRASES.otherPerson.occursIn(words),
    )
  );
}

function selectProfileRules(control: DescribedControl): Rule[] {
  const { controlType, options, label, multiple } = control;
  const isYesNoQuestion = options
    ?.slice(0, 2)
    .some(option => parseBoolean(option));
  if (
    controlType === 'checkbox' ||
    multiple ||
    isYesNoQuestion ||
    isAboutOtherPerson(control)
  ) {
    return [];
  }
  const rules = [
    ...PERSONAL_RULES,
    ...sortByOccurrence(LINK_RULES, normalizeText(label)),
    ...DOCUMENT_RULES,
    ...HISTORY_RULES.education,
  ];
  return selectRules(
    rules.filter(rule => !options || KINDS_WITH_OPTIONS.includes(rule.kind)),
    control,
  );
}

export function classifyControl(control: DescribedControl): FieldKind {
  if (control.widget === 'file') {
    return classifyFile(control) ?? 'question';
  }
  const profileRules = selectProfileRules(control);
  if (profileRules.length > 0 && listsDialCodes(control)) {
    return 'phone_country_code';
  }
  const profileKind = matchLabel(profileRules, control.label);
  if (profileKind) {
    return profileKind;
  }
  const sensitiveRules = selectRules(SENSITIVE_RULES, control);
  const isKnownQuestion = LABEL_PHRASES.otherQuestion.occursIn(
    normalizeText(control.label),
  );
  return (
    matchLabel(sensitiveRules, control.label) ??
    classifyByOptions(control.options) ??
    matchAttributes(
      isKnownQuestion ? [] : [...profileRules, ...sensitiveRules],
      control,
    ) ??
    'question'
  );
}
