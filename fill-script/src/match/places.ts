import { normalizeText, removeParentheticals } from '../text/normalize';
import countryAliases from '../vocabulary/countries.json';
import regionNames from '../vocabulary/regions.json';
import { buildOnce, listPageLanguages } from './languages';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// `Intl` gives these withdrawn codes the names of their successors.
const WITHDRAWN_CODES = 'AN BU CS DD DY FX HV NH RH SU TP UK VD YD YU ZR'.split(
  ' ',
);
const PART_SEPARATOR = /[,()|/]|\s[-–]\s/;
const CODE_PREFIX = /^([A-Z]{2,3})-/;
const ALIASES: Record<string, string | undefined> = countryAliases;

const getDisplayNames = buildOnce(() =>
  listPageLanguages().map(
    language =>
      new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
  ),
);

function normalizePlace(name: string): string {
  return normalizeText(name.replace('&', 'and').replace(/\d/g, '')).replace(
    /\bsaint\b/,
    'st',
  );
}

const getCodesByEnglishName = buildOnce(() => {
  const [englishNames] = getDisplayNames();
  const codesByName = new Map<string, string>();
  for (const code of LETTERS.flatMap(first =>
    LETTERS.map(second => first + second),
  )) {
    const name = englishNames.of(code);
    if (name && !WITHDRAWN_CODES.includes(code)) {
      for (const alias of [name, ...(ALIASES[code]?.split(', ') ?? [])]) {
        codesByName.set(normalizePlace(alias), code);
      }
    }
  }
  return codesByName;
});

export function isCountryName(text: string): boolean {
  return getCodesByEnglishName().has(normalizePlace(text));
}

/** Returns the ISO 3166-1 code of an English country name. */
export function findCountryCode(name: string): string | undefined {
  return getCodesByEnglishName().get(normalizePlace(name));
}

function findRegion(name: string) {
  const words = normalizePlace(name);
  return Object.entries(regionNames)
    .map(([code, names]) => ({ code: code.slice(3), names: names.split(', ') }))
    .filter(({ code, names }) => code === name || names.includes(words));
}

/** Returns "CA" for "California". */
export function findRegionCode(name: string): string | undefined {
  return findRegion(name)[0]?.code;
}

function listCountryNames(name: string): string[] {
  const code = findCountryCode(name);
  const names = code
    ? [
        code,
        ...getDisplayNames().map(locale => locale.of(code) ?? code),
        ...(ALIASES[code]?.split(', ') ?? []),
      ]
    : [];
  return [name, ...names].map(normalizePlace);
}

function listRegionNames(name: string): string[] {
  return [
    name,
    ...findRegion(name).flatMap(({ code, names }) => [code, ...names]),
  ].map(normalizePlace);
}

function splitParts(text: string): string[] {
  return text
    .replace(CODE_PREFIX, '$1,')
    .split(PART_SEPARATOR)
    .map(part => part.trim())
    .filter(normalizePlace);
}

/** Matches "California", "CA" and "CA - California", but not "Baja California". */
function filterByNames(options: string[], names: string[]): string[] {
  const isKnown = (text: string) => names.includes(normalizePlace(text));
  const matches = options.filter(option => {
    const parts = splitParts(option);
    return isKnown(option) || (parts.length > 1 && parts.every(isKnown));
  });
  return matches.length > 0
    ? matches
    : options.filter(option => isKnown(removeParentheticals(option)));
}

export function filterCountries(options: string[], country: string): string[] {
  // The aliases spare most forms the cost of loading five `Intl` locales.
  const aliases = Object.values(countryAliases)
    .map(line => line.split(', '))
    .find(names => names.includes(normalizePlace(country))) ?? [
    normalizePlace(country),
  ];
  const matches = filterByNames(options, aliases);
  return matches.length > 0
    ? matches
    : filterByNames(options, listCountryNames(country));
}

export function filterRegions(options: string[], region: string): string[] {
  return filterByNames(options, listRegionNames(region));
}

/**
 * Matches suggestions such as "Oakland, CA, USA" to `location`. The city must be
 * equal, and the other parts of one must all occur in the other.
 */
export function filterLocations(options: string[], location: string): string[] {
  const [city = '', ...areas] = splitParts(location);
  const areaNames = areas.map(area => [
    ...listRegionNames(area),
    ...listCountryNames(area),
  ]);
  return options.filter(option => {
    const [optionCity, ...optionAreas] = splitParts(option).map(normalizePlace);
    return (
      optionCity === normalizePlace(city) &&
      (optionAreas.every(area => areaNames.flat().includes(area)) ||
        areaNames.every(names =>
          optionAreas.some(area => names.includes(area)),
        ))
    );
  });
}
