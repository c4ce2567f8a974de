import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeText } from '../src/text/normalize';
import { PhraseSet } from '../src/text/phrases';

const VOCABULARY_DIRECTORY = path.join(__dirname, '../src/vocabulary');
const NON_PHRASE_KEYS = ['kind', 'controlTypes', 'autocomplete', 'inputType'];

function listPhrases(data: unknown): string[] {
  return typeof data === 'string'
    ? data.split(', ')
    : Object.entries(data as object)
        .filter(([key]) => !NON_PHRASE_KEYS.includes(key))
        .flatMap(([, value]) => listPhrases(value));
}

test('every phrase is spelled so that normalized text can match it', () => {
  const phrases = readdirSync(VOCABULARY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName =>
      readFileSync(path.join(VOCABULARY_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(content => listPhrases(JSON.parse(content)));

  const unmatchablePhrases = phrases.filter(
    phrase =>
      !new PhraseSet([phrase]).coversText(
        normalizeText(phrase.replaceAll('*', 'xyz')),
      ),
  );

  expect(unmatchablePhrases).toEqual([]);
});

for (const [phrase, text, expected] of [
  ['ort', 'ihr ort', true],
  ['ort', 'portfolio', false],
  ['sponsor*', 'visa sponsorship', true],
  ['need .. visa', 'need visa', true],
  ['need .. visa', 'need a work visa', true],
  ['need .. visa', 'need a car to reach the visa office', false],
] as const) {
  test(`"${phrase}" in "${text}" is ${expected}`, () => {
    expect(new PhraseSet([phrase]).occursIn(text)).toBe(expected);
  });
}
