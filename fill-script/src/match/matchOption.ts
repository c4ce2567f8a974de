import type { ScannedField } from '../scan/model';
import {
  getDigits,
  normalizeText,
  removeParentheticals,
} from '../text/normalize';
import { parseIsoDate, parseMonth } from './dates';
import { filterDegrees } from './degrees';
import { findDialCode } from './phones';
import { filterCountries, filterLocations, filterRegions } from './places';
import { filterRanges } from './ranges';
import {
  filterBooleans,
  filterImpliedNegations,
  filterRewordings,
  filterSynonyms,
} from './statements';

type Question = Pick<ScannedField, 'fieldKind' | 'label' | 'datePart'>;
type OptionFilter = (
  options: string[],
  value: string,
  label: string,
) => string[];

// These distinguish C from C++ and C#, and "5" from "5+" and "<5".
const SIGNIFICANT_SYMBOLS = /[+#<>$€£]/g;

function buildComparisonKey(text: string): string {
  return normalizeText(text) + (text.match(SIGNIFICANT_SYMBOLS) ?? []).join('');
}

function filterEqual(options: string[], value: string): string[] {
  const key = buildComparisonKey(value);
  return options.includes(value)
    ? [value]
    : options.filter(option => buildComparisonKey(option) === key);
}

/** Prefers the country, since many share one code: +1 is also Canada. */
function filterDialCodes(options: string[], value: string): string[] {
  const dialCode = findDialCode(value);
  const candidates = options.filter(option =>
    [dialCode, undefined].includes(findDialCode(option)),
  );
  const country = removeParentheticals(value);
  const countryMatches = filterCountries(
    dialCode ? candidates : options,
    country,
  ).filter(option => /\p{L}/u.test(option));
  return countryMatches.length > 0
    ? countryMatches
    : candidates.filter(option => getDigits(option) === dialCode);
}

function filterMonths(options: string[], value: string): string[] {
  const month = parseMonth(value);
  return options.filter(option => month && parseMonth(option) === month);
}

function selectFilters({ fieldKind }: Question): OptionFilter[] {
  const generalFilters = [
    filterBooleans,
    filterSynonyms,
    filterRanges,
    filterRewordings,
  ];
  switch (fieldKind) {
    case 'country':
      return [filterCountries];
    case 'region':
      return [filterRegions];
    case 'city':
    case 'location':
    case 'street_address':
      return [filterLocations];
    case 'phone_country_code':
      return [filterDialCodes];
    case 'education_degree':
      return [filterDegrees];
    case 'demographic':
      return [...generalFilters, filterImpliedNegations];
    default:
      return [...generalFilters, filterCountries, filterDegrees];
  }
}

function applyFilters(
  filters: OptionFilter[],
  options: string[],
  value: string,
  label: string,
) {
  for (const filter of [filterEqual, ...filters]) {
    const matches = filter(options, value, label);
    if (matches.length > 0) {
      // Lists often repeat their most common entries at the top.
      const isUnambiguous = new Set(matches.map(buildComparisonKey)).size === 1;
      return isUnambiguous ? options.indexOf(matches[0]) : -1;
    }
  }
  return -1;
}

/** Returns the index of the one option that means `value`, or -1. */
export function findOptionIndex(
  options: string[],
  value: string,
  question: Question,
): number {
  const { datePart, label } = question;
  const date = parseIsoDate(value);
  if (!datePart || !date) {
    return applyFilters(selectFilters(question), options, value, label);
  }
  const part = date[datePart];
  const filter = datePart === 'month' ? filterMonths : filterRanges;
  return part ? applyFilters([filter], options, part, '') : -1;
}
