const BYTES_PER_KILOBYTE = 1024;
const WORD_SEPARATORS = /[\s&()"',./-]+/;
const NON_DIGITS = /\D/g;
const URL_PREFIX = /^(https?:\/\/)?(www\.)?/i;

export function removeNonDigits(text: string): string {
  return text.replace(NON_DIGITS, '');
}

export function shortenUrl(url: string): string {
  return url.replace(URL_PREFIX, '');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.split(WORD_SEPARATORS).filter(Boolean).slice(0, 2);
  return words.map(word => [...word][0].toUpperCase()).join('');
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}
