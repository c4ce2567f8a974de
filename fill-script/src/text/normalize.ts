const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}]+/gu;
const WHITESPACE = /[\s\u200b]+/g;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z\d])/g;
const PARENTHETICAL = /\([^)]*\)|\[[^\]]*\]/g;
const SENTENCE_END = /[.?!]\s+/;

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE, ' ').trim();
}

/** Returns lowercase words without accents or punctuation, space-separated. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(NON_WORD_CHARACTERS, ' ')
    .trim();
}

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
  return text.split(SENTENCE_END);
}

export function removeParentheticals(text: string): string {
  return collapseWhitespace(text.replace(PARENTHETICAL, ' '));
}

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}
