import { memoizeRead } from '../dom/cache';
import { getTextLines } from '../dom/text';
import {
  countWords,
  normalizeText,
  splitSentences,
  splitWords,
} from '../text/normalize';
import type { PhraseSet } from '../text/phrases';
import { PAGE_PHRASES } from '../vocabulary';

const MAXIMUM_MESSAGE_WORDS = 35;

const listSentences = memoizeRead((root: HTMLElement) =>
  getTextLines(root)
    .flatMap(splitSentences)
    .filter(text => countWords(text) <= MAXIMUM_MESSAGE_WORDS)
    .map(text => ({ text, words: normalizeText(text) })),
);

/** Returns the visible sentences that have one of `phrases` and none of `exclusions`. */
function findMessages(phrases: PhraseSet, exclusions?: PhraseSet): string[] {
  return listSentences(document.documentElement)
    .filter(
      ({ words }) => phrases.occursIn(words) && !exclusions?.occursIn(words),
    )
    .map(({ text }) => text);
}

export function hasMessage(
  phrases: PhraseSet,
  exclusions?: PhraseSet,
): boolean {
  return findMessages(phrases, exclusions).length > 0;
}

/**
 * Returns the sentences that state one of `phrases` as a fact. A condition or
 * negation counts only up to the end of the phrase, so "We received your
 * application and will call if it fits" is a statement.
 */
export function findStatements(phrases: PhraseSet): string[] {
  return findMessages(phrases).filter(text => {
    const words = normalizeText(text);
    const claim = splitWords(words)
      .slice(0, phrases.findIn(words)?.end)
      .join(' ');
    return !PAGE_PHRASES.hypothetical.occursIn(claim) && !text.endsWith('?');
  });
}
