import countryNames from '../i18n/en/countries.json';

const ALIASES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey Turkiye',
  US: 'USA America',
};

/** `value` is the ISO 3166-1 alpha-2 code. Sorted by name. */
export const COUNTRY_OPTIONS = Object.entries(countryNames).map(
  ([code, name]) => ({ value: code, label: name, aliases: ALIASES[code] }),
);

export function getCountryName(code: string): string {
  return COUNTRY_OPTIONS.find(option => option.value === code)?.label ?? code;
}

export function findCountryCode(name: string): string | undefined {
  return COUNTRY_OPTIONS.find(option => option.label === name)?.value;
}
