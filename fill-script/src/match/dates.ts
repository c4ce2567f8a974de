import type { DatePart } from '../scan/model';
import { normalizeText, splitWords } from '../text/normalize';
import { buildOnce, listPageLanguages } from './languages';

export type DateParts = Partial<Record<DatePart, string>>;

const ISO_DATE = /^(\d{4})(?:-(\d\d))?(?:-(\d\d))?$/;
const FORMAT_TOKEN = /yyyy|jjjj|aaaa|yy|aa|mm|dd|tt|jj/g;
const DATE_FORMAT = new RegExp(
  `\\b(?:${FORMAT_TOKEN.source})(?: ?[./-] ?(?:${FORMAT_TOKEN.source})){1,2}\\b`,
);
const MINIMUM_ABBREVIATION_LENGTH = 3;

const getMonthNames = buildOnce(() =>
  listPageLanguages().map(language => {
    const format = new Intl.DateTimeFormat(language, { month: 'long' });
    return Array.from({ length: 12 }, (_, index) =>
      normalizeText(format.format(new Date(2000, index, 15))),
    );
  }),
);

export function parseIsoDate(value: string): DateParts | undefined {
  const match = ISO_DATE.exec(value);
  return match ? { year: match[1], month: match[2], day: match[3] } : undefined;
}

/** Returns 1 to 12 for "03", "Mar", "März" or "03 - March". */
export function parseMonth(text: string): number | undefined {
  const [word = ''] = splitWords(normalizeText(text));
  if (Number(word) >= 1 && Number(word) <= 12) {
    return Number(word);
  }
  if (word.length < MINIMUM_ABBREVIATION_LENGTH) {
    return undefined;
  }
  return getMonthNames()
    .map(names => names.findIndex(name => name.startsWith(word)) + 1)
    .find(month => month > 0);
}

/** Finds a format such as "mm/yyyy" or "tt.mm.jjjj" in a placeholder or label. */
export function findDateFormat(hint: string): string | undefined {
  return DATE_FORMAT.exec(hint.toLowerCase())?.[0];
}

function formatToken(token: string, { year, month, day }: DateParts) {
  if (token.length === 4) {
    return year;
  }
  if (token === 'yy' || token === 'aa') {
    return year?.slice(2);
  }
  return token === 'mm' ? month : day;
}

/** Undefined when `format` needs a part that `date` lacks: none is invented. */
export function formatDate(
  date: DateParts,
  format: string,
): string | undefined {
  const tokens = format.match(FORMAT_TOKEN) ?? [];
  return tokens.every(token => formatToken(token, date))
    ? format.replace(FORMAT_TOKEN, token => formatToken(token, date) ?? '')
    : undefined;
}
