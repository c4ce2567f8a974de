import { normalizeText } from '../text/normalize';
import { compileVocabulary } from '../text/phrases';
import { OPTION_PHRASES } from '../vocabulary';
import units from '../vocabulary/units.json';

const UNIT_PHRASES = Object.values(compileVocabulary(units));
const NUMBER = /(\d+(?:[.,]\d+)?) ?(k\b)?/gi;
const THOUSANDS_SEPARATOR = /(\d)[,.\s](?=\d{3}\b)/g;
const CURRENCY_CODE = /\b(usd|eur|gbp|cad|aud|chf|brl)\b/g;
const CURRENCY_SYMBOL = /[$€£₹¥]/;

function parseNumbers(text: string): number[] {
  const matches = [...text.replace(THOUSANDS_SEPARATOR, '$1').matchAll(NUMBER)];
  // In "50-60k" the suffix applies to both numbers.
  const isInThousands = matches.some(match => match[2]);
  return matches
    .map(match => Number(match[1].replace(',', '.')))
    .map(number => (isInThousands && number < 1000 ? number * 1000 : number));
}

/** Returns the number in "5", "5 years" or "$85,000"; undefined for other text. */
export function parseQuantity(text: string): number | undefined {
  const numbers = parseNumbers(text);
  const words = normalizeText(text.replace(NUMBER, ' '))
    .replace(CURRENCY_CODE, '')
    .trim();
  const isQuantity =
    numbers.length === 1 &&
    !/^[<>-]/.test(text) &&
    (!words || UNIT_PHRASES.some(unit => unit.coversText(words)));
  return isQuantity ? numbers[0] : undefined;
}

function listUnits(text: string) {
  const words = normalizeText(text);
  return UNIT_PHRASES.filter(unit => unit.occursIn(words));
}

/** False when both texts name a time unit or a currency, and they differ. */
export function hasCompatibleUnit(first: string, second: string): boolean {
  const [firstUnits, secondUnits] = [first, second].map(listUnits);
  const symbols = [first, second].flatMap(
    text => CURRENCY_SYMBOL.exec(text) ?? [],
  );
  return (
    new Set(symbols).size <= 1 &&
    (firstUnits.length === 0 ||
      secondUnits.every(unit => unit === firstUnits[0]))
  );
}

function containsQuantity(option: string, quantity: number): boolean {
  const [first, second, third] = parseNumbers(option);
  const words = normalizeText(option);
  if (second !== undefined) {
    const isUpperExcluded = OPTION_PHRASES.below.occursIn(words);
    const isLowerExcluded = OPTION_PHRASES.above.occursIn(words);
    return (
      third === undefined &&
      (isLowerExcluded ? quantity > first : quantity >= first) &&
      (isUpperExcluded ? quantity < second : quantity <= second)
    );
  }
  if (OPTION_PHRASES.atMost.occursIn(words)) {
    return quantity <= first;
  }
  if (OPTION_PHRASES.below.occursIn(words) || option.includes('<')) {
    return quantity < first;
  }
  if (OPTION_PHRASES.above.isPrefixOf(words) || option.includes('>')) {
    return quantity > first;
  }
  if (OPTION_PHRASES.atLeast.occursIn(words) || option.includes('+')) {
    return quantity >= first;
  }
  return parseQuantity(option) === quantity;
}

/** Matches "4" to "3-5 years". On a shared boundary the higher range is taken. */
export function filterRanges(
  options: string[],
  value: string,
  label: string,
): string[] {
  const quantity = parseQuantity(value);
  if (quantity === undefined) {
    return [];
  }
  const unitSource = listUnits(value).length > 0 ? value : `${value} ${label}`;
  const isUnitUnknown =
    listUnits(unitSource).length === 0 &&
    listUnits(options.join(' ')).length > 1;
  const matches = options.filter(
    option =>
      !isUnitUnknown &&
      hasCompatibleUnit(unitSource, option) &&
      containsQuantity(option, quantity),
  );
  const lowerBounds = matches
    .map(option => parseNumbers(option)[0])
    .filter(bound => bound <= quantity);
  return matches.length > 1
    ? matches.filter(
        option => parseNumbers(option)[0] === Math.max(...lowerBounds),
      )
    : matches;
}
