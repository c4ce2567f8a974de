/** Matches answers whose meaning depends on yes, no and negation. */
import {
  normalizeText,
  removeParentheticals,
  splitWords,
} from '../text/normalize';
import { PhraseSet } from '../text/phrases';
import { OPTION_PHRASES } from '../vocabulary';
import synonyms from '../vocabulary/synonyms.json';

const SYNONYM_SETS = synonyms.map(line => new PhraseSet([line]));
const LEADING_CLAUSE_END = /[,.:;(–—]|\s-|\sI\b/;
const WORD = /\p{L}{2}/u;
const NUMBER_OR_SYMBOL = /[\d+#]/;
const { yes, no, negation, decline, stopWord, agreement } = OPTION_PHRASES;

export function parseBoolean(text: string): boolean | undefined {
  const words = normalizeText(text);
  if (yes.coversText(words)) {
    return true;
  }
  return no.coversText(words) ? false : undefined;
}

/** Reads "No, I do not" as false, but "No preference" as neither. */
export function parseLeadingBoolean(text: string): boolean | undefined {
  return parseBoolean(text.split(LEADING_CLAUSE_END)[0]);
}

function isNegated(text: string): boolean {
  return negation.occursIn(normalizeText(removeParentheticals(text)));
}

function isRefusal(text: string): boolean {
  return decline.occursIn(normalizeText(text));
}

function listContentWords(text: string): string[] {
  const words = normalizeText(removeParentheticals(text));
  return splitWords(
    stopWord.removeFrom(yes.removeFrom(negation.removeFrom(words))),
  );
}

/** True for "I agree", and for "I am not a veteran" under "Are you a veteran?". */
function restatesQuestion(option: string, label: string): boolean {
  const words = listContentWords(option);
  const labelWords = splitWords(normalizeText(label));
  return (
    agreement.coversText(words.join(' '), OPTION_PHRASES.agreementQualifier) ||
    (!isNegated(label) &&
      words.length > 0 &&
      /^I\b/.test(option) &&
      words.every(word => labelWords.includes(word)))
  );
}

export function filterBooleans(
  options: string[],
  value: string,
  label: string,
): string[] {
  const answer = parseBoolean(value);
  if (answer === undefined) {
    const leadingAnswer = parseLeadingBoolean(value);
    const isPlain =
      leadingAnswer !== undefined &&
      !OPTION_PHRASES.condition.occursIn(normalizeText(value));
    return options.filter(
      option => isPlain && parseBoolean(option) === leadingAnswer,
    );
  }
  const candidates = options.filter(option => !isRefusal(option));
  const leadingMatches = candidates.filter(
    option => parseLeadingBoolean(option) === answer,
  );
  return leadingMatches.length > 0
    ? leadingMatches
    : candidates.filter(
        option =>
          restatesQuestion(option, label) && isNegated(option) !== answer,
      );
}

export function filterSynonyms(options: string[], value: string): string[] {
  if (isRefusal(value)) {
    return options.filter(isRefusal);
  }
  const synonymSet = SYNONYM_SETS.find(set =>
    set.coversText(normalizeText(value)),
  );
  return options.filter(option =>
    synonymSet?.coversText(normalizeText(option)),
  );
}

/** Matches the same content words, in the same order and polarity. */
export function filterRewordings(options: string[], value: string): string[] {
  const content = listContentWords(value).join(' ');
  return options.filter(
    option =>
      WORD.test(content) &&
      !NUMBER_OR_SYMBOL.test(value + removeParentheticals(option)) &&
      isNegated(option) === isNegated(value) &&
      listContentWords(option).join(' ') === content &&
      // "Remote (US)" is not "Remote (EU)".
      !(value.includes('(') && option.includes('(')),
  );
}

/** "Not a veteran" implies "not a protected veteran". The reverse does not hold. */
export function filterImpliedNegations(
  options: string[],
  value: string,
): string[] {
  const words = listContentWords(value);
  if (!isNegated(value) || words.length === 0) {
    return [];
  }
  return options.filter(option => {
    // The negation must come first: "a veteran, but not protected" is no match.
    const optionWords = normalizeText(removeParentheticals(option));
    const negationSpan = negation.findIn(optionWords);
    return (
      negationSpan &&
      !isRefusal(option) &&
      words.every(
        word => splitWords(optionWords).indexOf(word) >= negationSpan.end,
      )
    );
  });
}
