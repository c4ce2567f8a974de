import { normalizeText, removeParentheticals } from '../text/normalize';
import { PhraseSet } from '../text/phrases';
import type { FieldKind } from '../types';
import { LABEL_PHRASES } from '../vocabulary';
import addressRules from '../vocabulary/addressRules.json';
import contactRules from '../vocabulary/contactRules.json';
import documentRules from '../vocabulary/documentRules.json';
import historyRules from '../vocabulary/historyRules.json';
import linkRules from '../vocabulary/linkRules.json';
import sensitiveRules from '../vocabulary/sensitiveRules.json';

interface RuleData {
  kind: string;
  /** The rule applies only to these control types. Default: all. */
  controlTypes?: string[];
  /** Tokens of the `autocomplete` attribute. */
  autocomplete?: string[];
  inputType?: string;
  /** Match when the label has nothing else but `qualifiers` and filler words. */
  names?: string[];
  qualifiers?: string[];
  /** Match anywhere in the label. */
  mentions?: string[];
  /** Rule the kind out when they occur anywhere in the label. */
  excludes?: string[];
}

export type Rule = ReturnType<typeof compileRule>;

function compileRule(data: RuleData) {
  return {
    ...data,
    kind: data.kind as FieldKind,
    names: new PhraseSet(data.names),
    qualifiers: new PhraseSet(data.qualifiers),
    mentions: new PhraseSet(data.mentions),
    excludes: new PhraseSet(data.excludes),
  };
}

export const PERSONAL_RULES = [...contactRules, ...addressRules].map(
  compileRule,
);
export const LINK_RULES = linkRules.map(compileRule);
export const DOCUMENT_RULES = documentRules.map(compileRule);
export const SENSITIVE_RULES = sensitiveRules.map(compileRule);
export const HIGHEST_DEGREE_RULES = historyRules.highestDegree.map(compileRule);
export const HISTORY_RULES = {
  work: historyRules.work.map(compileRule),
  education: historyRules.education.map(compileRule),
};

export const CURRENT_JOB_KINDS: FieldKind[] = [
  'current_company',
  'current_title',
];
export const ADDRESS_KINDS = addressRules.map(rule => rule.kind);

export function isPersonalKind(kind: FieldKind): boolean {
  return PERSONAL_RULES.some(rule => rule.kind === kind);
}

/** Returns the kind of the first rule whose names cover all of `words`. */
export function matchName(
  rules: Rule[],
  words: string,
  filler = LABEL_PHRASES.filler,
): FieldKind | undefined {
  return rules.find(rule =>
    rule.names.coversText(
      words,
      rule.qualifiers,
      LABEL_PHRASES.ownDetail,
      filler,
    ),
  )?.kind;
}

/** Returns the kind of the first rule that `words` mentions. */
export function matchMention(
  rules: Rule[],
  words: string,
): FieldKind | undefined {
  return rules.find(rule => rule.mentions.occursIn(words))?.kind;
}

/** Orders `rules` as `words` names them: "Portfolio or GitHub" is a portfolio. */
export function sortByOccurrence(rules: Rule[], words: string): Rule[] {
  const findIndex = ({ names, mentions }: Rule) =>
    (names.findIn(words) ?? mentions.findIn(words))?.start ?? words.length;
  return [...rules].sort(
    (first, second) => findIndex(first) - findIndex(second),
  );
}

export function namesProfileField(text: string): boolean {
  return (
    matchName([...PERSONAL_RULES, ...LINK_RULES], normalizeText(text)) !==
    undefined
  );
}

/** True for "Your phone" and "Current city". */
export function refersToApplicant(label: string): boolean {
  const { ownDetail, secondPerson, current } = LABEL_PHRASES;
  return [ownDetail, secondPerson, current].some(phrases =>
    phrases.occursIn(normalizeText(label)),
  );
}

export function findDocumentKind(text: string): FieldKind | undefined {
  const words = normalizeText(text);
  const rules = DOCUMENT_RULES.filter(rule => !rule.excludes.occursIn(words));
  return matchMention(sortByOccurrence(rules, words), words);
}

/** True for "Upload your resume", false for "Autofill from resume". */
export function isPlainDocumentLabel(label: string): boolean {
  const words = normalizeText(removeParentheticals(label));
  const { uninformative, filler } = LABEL_PHRASES;
  return DOCUMENT_RULES.some(rule =>
    rule.mentions.coversText(words, uninformative, filler),
  );
}

export function isConsentStatement(text: string): boolean {
  const words = normalizeText(text);
  return (
    words.includes(' ') && matchMention(SENSITIVE_RULES, words) === 'consent'
  );
}
