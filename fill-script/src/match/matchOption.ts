import type { ScannedField } from '../scan/model';
import {
  getDigits,
  LETTER,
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

/** Many countries share a code, so an option that names another one is no match. */
function filterDialCodes(options: string[], value: string): string[] {
  const dialCode = findDialCode(value);
  const candidates = options.filter(
    option => !dialCode || [dialCode, undefined].includes(findDialCode(option)),
  );
  const countryNames = filterCountries(
    candidates
      .flatMap(option => option.split('/'))
      .filter(name => LETTER.test(name)),
    removeParentheticals(value),
  );
  return candidates.filter(option =>
    countryNames.length > 0
      ? option.split('/').some(name => countryNames.includes(name))
      : !LETTER.test(option) && getDigits(option) === dialCode,
  );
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

/** True when the `selected` options mean exactly `values`. */
export function matchesSelection(
  selected: string[],
  values: string[],
  question: Question,
): boolean {
  return (
    selected.length === values.length &&
    values.every(value => findOptionIndex(selected, value, question) >= 0)
  );
}
