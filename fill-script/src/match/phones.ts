import { getDigits } from '../text/normalize';

export interface PhoneNumber {
  dialCode: string;
  nationalNumber: string;
}

// No dialing code is a prefix of another, so the leading digits give its length.
const E164_NUMBER =
  /^\+([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(\d{4,})$/;
const DIAL_CODE = /(?:\+|\b00) ?(\d{1,4})\b|\((\d{1,3})\)/;
const NORTH_AMERICAN_LAYOUT = /^\(?\d{3}\)?[ -]\d{3}-\d{4}$/;
const TEMPLATE = /^[\d#_xX() .-]+$/;
const TEMPLATE_SLOT = /[\d#_xX]/g;
const CODES_WITHOUT_TRUNK_ZERO = new Set(
  '1 7 30 34 36 39 45 47 48 52 55 56 57 65 351 352 354 356 357 371 372 420 852'.split(
    ' ',
  ),
);

export function parsePhoneNumber(value: string): PhoneNumber | undefined {
  const match = E164_NUMBER.exec(value.replace(/[ ().-]/g, ''));
  return match ? { dialCode: match[1], nationalNumber: match[2] } : undefined;
}

/** Returns "44" for "United Kingdom (+44)". */
export function findDialCode(text: string): string | undefined {
  const match = DIAL_CODE.exec(text);
  return match?.[1] ?? match?.[2];
}

/** Returns the number as it is dialed inside its own country. */
export function formatDomesticNumber({
  dialCode,
  nationalNumber,
}: PhoneNumber) {
  return CODES_WITHOUT_TRUNK_ZERO.has(dialCode)
    ? nationalNumber
    : `0${nationalNumber}`;
}

/** Lays `digits` out like `template`, for example "(555) 555-5555". */
export function applyTemplate(
  template: string,
  digits: string,
): string | undefined {
  if (
    !TEMPLATE.test(template) ||
    template.match(TEMPLATE_SLOT)?.length !== digits.length
  ) {
    return undefined;
  }
  let index = 0;
  return template.replace(TEMPLATE_SLOT, () => digits[index++]);
}

export function isSamePhoneNumber(text: string, phone: PhoneNumber): boolean {
  const { dialCode, nationalNumber } = phone;
  // A foreign number in this layout would be read as a North American one.
  const isMisleading = dialCode !== '1' && NORTH_AMERICAN_LAYOUT.test(text);
  const domesticForms =
    text.includes('+') || isMisleading
      ? []
      : [nationalNumber, formatDomesticNumber(phone)];
  return [dialCode + nationalNumber, ...domesticForms].includes(
    getDigits(text),
  );
}
