/** Classifies one control from its own label, attributes and options. */
import { getAttributeText, getIdentifiers, getText } from '../dom/text';
import { getAncestryUpTo, queryAll } from '../dom/tree';
import { findDialCode } from '../match/phones';
import { HEADING_SELECTOR } from '../scan/labelSources';
import type { DescribedControl } from '../scan/model';
import {
  countWords,
  normalizeText,
  removeParentheticals,
  splitSentences,
  splitWords,
} from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES, OPTION_PHRASES } from '../vocabulary';
import {
  findKind,
  hasSingleTopic,
  selectRules,
  matchGroupMember,
  matchLabel,
  matchAttributes,
} from './matchControl';
import { selectProfileRules } from './profileRules';
import {
  findDocumentKind,
  LINK_RULES,
  matchMention,
  SENSITIVE_RULES,
  type Rule,
} from './rules';

const MAXIMUM_SAMPLED_OPTIONS = 12;

function classifyFile(control: DescribedControl): FieldKind | undefined {
  const { label, groupLabel, element, anchor, container } = control;
  const labelKind = findKind([label, getText(anchor)], findDocumentKind);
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

/** In "We cannot sponsor visas. Are you 18?" only the question itself counts. */
function matchSensitiveLabel(
  rules: Rule[],
  { label, element }: DescribedControl,
) {
  const mainText = removeParentheticals(label);
  const questions = splitSentences(mainText).filter(sentence =>
    sentence.includes('?'),
  );
  const consentRules = rules.filter(rule => rule.kind === 'consent');
  const identifiers = countWords(mainText) <= 1 ? getIdentifiers(element) : [];
  return (
    matchLabel(rules, questions.join(' ') || mainText) ??
    matchLabel(hasSingleTopic(label) ? rules : consentRules, label) ??
    findKind(identifiers, words =>
      matchMention(rules, splitWords(words).pop() ?? ''),
    )
  );
}

/** A heading or placeholder can say that a text box takes the cover letter. */
function classifyEssay({
  controlType,
  container,
  element,
  label,
}: DescribedControl) {
  if (controlType !== 'textarea' || label.includes('?')) {
    return undefined;
  }
  const headings = queryAll(HEADING_SELECTOR, container).map(getText);
  return [...headings, getAttributeText(element, 'placeholder')]
    .map(findDocumentKind)
    .find(kind => kind === 'cover_letter');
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

/** A label such as "Profile URL" leaves it to the context to name the site. */
function classifyBareLink(
  rules: Rule[],
  { label, groupLabel, element, controlType }: DescribedControl,
) {
  const { link, filler, linkQualifier, otherQuestion } = LABEL_PHRASES;
  const words = normalizeText(label);
  if (
    controlType !== 'text' ||
    !link.coversText(words, linkQualifier, filler)
  ) {
    return undefined;
  }
  const context = [
    normalizeText(`${groupLabel} ${getAttributeText(element, 'placeholder')}`),
    ...getIdentifiers(element),
  ].join(' ');
  const linkRules = rules.filter(rule => LINK_RULES.includes(rule));
  const isAnySite = link.coversText(words) && !otherQuestion.occursIn(context);
  return linkRules.find(
    rule =>
      rule.names.occursIn(context) ||
      (isAnySite && rule.kind === 'website_url'),
  )?.kind;
}

export function classifyControl(control: DescribedControl): FieldKind {
  if (control.widget === 'file') {
    return classifyFile(control) ?? 'question';
  }
  const profileRules = selectProfileRules(control);
  if (profileRules.length > 0 && listsDialCodes(control)) {
    return 'phone_country_code';
  }
  const profileKind =
    matchGroupMember(profileRules, control) ??
    matchLabel(profileRules, control.label);
  if (profileKind === 'full_name' && control.section?.type === 'signature') {
    // Typing the name there signs the form, which only the user may do.
    return 'consent';
  }
  if (profileKind) {
    return profileKind;
  }
  const sensitiveRules = selectRules(SENSITIVE_RULES, control);
  const isKnownQuestion = LABEL_PHRASES.otherQuestion.occursIn(
    normalizeText(control.label),
  );
  return (
    matchSensitiveLabel(sensitiveRules, control) ??
    classifyEssay(control) ??
    classifyBareLink(profileRules, control) ??
    classifyByOptions(control.options) ??
    matchAttributes(
      isKnownQuestion ? [] : [...profileRules, ...sensitiveRules],
      control,
    ) ??
    'question'
  );
}
