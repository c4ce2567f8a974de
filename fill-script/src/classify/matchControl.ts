/** Applies rules to a control's label and attributes. */
import { getAttributeText, getIdentifiers } from '../dom/text';
import type { DescribedControl } from '../scan/model';
import {
  countWords,
  normalizeText,
  removeParentheticals,
} from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES } from '../vocabulary';
import { matchMention, matchName, type Rule } from './rules';

const CLAUSE_END = /[.?!:]\s|\s[-–—]\s|,? e\.g\./;
const TWO_ALTERNATIVES = /^([^/|]+) [/|] [^/|?]{1,25}$/;
const MAXIMUM_UNRECOGNIZED_LABEL_WORDS = 3;

/** Returns the label whole, without parentheses, and cut to its first clause or translation. */
export function listLabelVariants(label: string): string[] {
  const mainText = removeParentheticals(label);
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

/** Attributes decide when the label is absent, or short and in another language. */
export function matchAttributes(
  rules: Rule[],
  { element, label, groupLabel }: DescribedControl,
) {
  const type = element.getAttribute('type');
  const tokens = getAttributeText(element, 'autocomplete').split(' ');
  const autocompleteKind = rules.find(rule =>
    rule.autocomplete?.some(token => tokens.includes(token)),
  )?.kind;
  if (
    countWords(removeParentheticals(label)) > MAXIMUM_UNRECOGNIZED_LABEL_WORDS
  ) {
    // A sentence must name the kind too: attributes get copied between inputs.
    const namedRules = rules.filter(rule =>
      rule.names.occursIn(normalizeText(label)),
    );
    return namedRules.find(
      rule => rule.kind === autocompleteKind || rule.inputType === type,
    )?.kind;
  }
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
