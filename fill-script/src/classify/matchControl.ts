/** Applies rules to a control's label and attributes. */
import { getAttributeText, getIdentifiers } from '../dom/text';
import { NAME_KINDS, type DescribedControl } from '../scan/model';
import {
  countWords,
  normalizeText,
  removeParentheticals,
} from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES } from '../vocabulary';
import { matchMention, matchName, type Rule } from './rules';

const CLAUSE_END = /[.?!:]\s|\s[-–—]\s|,? e\.g\./;
const QUESTION_NUMBER = /^Q?\d{1,2}(\.\d)? ?[.):-]/;
const TWO_ALTERNATIVES = /^([^/|]+) [/|] [^/|?]{1,25}$/;
const EMAIL_ADDRESS = /^\S+@\S+\.\w+$/;
/** A sentence that names a place or a company is mostly about another one; these are safe. */
const IDENTITY_KINDS: FieldKind[] = [
  ...NAME_KINDS,
  'email',
  'phone',
  'postal_code',
  'linkedin_url',
  'github_url',
];
const MAXIMUM_UNRECOGNIZED_LABEL_WORDS = 3;
const MAXIMUM_SINGLE_TOPIC_WORDS = 10;

/** A longer label can mention other topics in its notes. */
export function hasSingleTopic(label: string): boolean {
  return countWords(label) <= MAXIMUM_SINGLE_TOPIC_WORDS;
}

/** Returns the label whole, without its number and parentheses, and cut to its first clause or translation. */
export function listLabelVariants(label: string): string[] {
  const mainText = removeParentheticals(label).replace(QUESTION_NUMBER, '');
  const variants = [
    label,
    mainText,
    mainText.split(CLAUSE_END)[0],
    TWO_ALTERNATIVES.exec(mainText)?.[1] ?? label,
  ];
  return [...new Set(variants)].map(normalizeText);
}

/** Returns the first kind that `match` finds in one of `texts`. */
export function findKind(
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

function matchAutocomplete(rules: Rule[], element: HTMLElement) {
  const tokens = getAttributeText(element, 'autocomplete').split(' ');
  return rules.find(rule =>
    rule.autocomplete?.some(token => tokens.includes(token)),
  )?.kind;
}

function matchIdentifiers(rules: Rule[], element: HTMLElement) {
  const { otherQuestion, identifierFiller } = LABEL_PHRASES;
  return findKind(
    getIdentifiers(element).filter(words => !otherQuestion.occursIn(words)),
    words => matchName(rules, words, identifierFiller),
  );
}

function matchInputType(rules: Rule[], element: HTMLElement) {
  const type = EMAIL_ADDRESS.test(getAttributeText(element, 'placeholder'))
    ? 'email'
    : element.getAttribute('type');
  return rules.find(rule => rule.inputType === type)?.kind;
}

/** Attributes decide when the label is absent, or short and in another language. */
export function matchAttributes(
  rules: Rule[],
  { element, label, groupLabel }: DescribedControl,
): FieldKind | undefined {
  if (
    countWords(removeParentheticals(label)) > MAXIMUM_UNRECOGNIZED_LABEL_WORDS
  ) {
    // A sentence must name the kind too: attributes get copied between inputs.
    const words = normalizeText(label);
    const namedRules = rules.filter(rule => rule.names.occursIn(words));
    return (
      matchAutocomplete(namedRules, element) ??
      matchInputType(namedRules, element) ??
      matchIdentifiers(
        namedRules.filter(rule => IDENTITY_KINDS.includes(rule.kind)),
        element,
      )
    );
  }
  const hints = [
    `${groupLabel} ${label}`,
    getAttributeText(element, 'placeholder'),
  ];
  return (
    matchAutocomplete(rules, element) ??
    findKind(hints, hint => matchName(rules, normalizeText(hint))) ??
    matchIdentifiers(rules, element) ??
    matchInputType(rules, element)
  );
}

/** Only attributes tell apart inputs that share a label such as "Address". */
export function matchGroupMember(
  rules: Rule[],
  control: DescribedControl,
): FieldKind | undefined {
  const { label, groupLabel, element } = control;
  if (!label || label !== groupLabel) {
    return undefined;
  }
  return (
    matchAttributes(rules, { ...control, label: '', groupLabel: '' }) ??
    findKind(getIdentifiers(element), words =>
      matchName(rules, `${normalizeText(label)} ${words}`),
    )
  );
}
