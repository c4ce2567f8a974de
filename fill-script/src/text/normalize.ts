import { memoizeRead } from '../dom/cache';

export const LETTER = /\p{L}/u;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}]+/gu;
const WHITESPACE = /[\s\u200b]+/g;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z\d])/g;
const PARENTHETICAL = /\([^)]*\)|\[[^\]]*\]/g;
// A period after a single letter belongs to an abbreviation such as "U.S.".
const SENTENCE_END = /([?!]|[^\s.]{2}\.)\s+/g;

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE, ' ').trim();
}

/** Returns lowercase words without accents or punctuation, space-separated. */
export const normalizeText = memoizeRead((text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(NON_WORD_CHARACTERS, ' ')
    .trim(),
);

/** Turns "candidate[firstName]" into "candidate first name". */
export function splitIdentifier(identifier: string): string {
  return normalizeText(identifier.replace(CAMEL_CASE_BOUNDARY, '$1 $2'));
}

export function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

export function countWords(text: string): number {
  return splitWords(text).length;
}

export function splitSentences(text: string): string[] {
  return text.replace(SENTENCE_END, '$1\n').split('\n');
}

export function removeParentheticals(text: string): string {
  return collapseWhitespace(text.replace(PARENTHETICAL, ' '));
}

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}
