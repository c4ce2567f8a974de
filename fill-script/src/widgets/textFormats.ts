/** Turns a value into the texts that a particular input could accept. */
import { getAttributeText } from '../dom/text';
import {
  findDateFormat,
  formatDate,
  parseIsoDate,
  type DateParts,
} from '../match/dates';
import {
  applyTemplate,
  formatDomesticNumber,
  isSamePhoneNumber,
  parsePhoneNumber,
  type PhoneNumber,
} from '../match/phones';
import { findCountryCode, findRegionCode } from '../match/places';
import { hasCompatibleUnit, parseQuantity } from '../match/ranges';
import type { ScannedField } from '../scan/model';
import { normalizeText } from '../text/normalize';

const NATIVE_DATE_FORMATS: Record<string, string | undefined> = {
  date: 'yyyy-mm-dd',
  month: 'yyyy-mm',
};
const NORTH_AMERICAN_TEMPLATES = ['###-###-####', '(###) ###-####'];
const BARE_DOMAIN = /^[\w-]+(\.[\w-]+)+(\/|$)/;

function formatDateValue(field: ScannedField, date: DateParts, value: string) {
  const { element, datePart, label } = field;
  if (datePart) {
    return date[datePart];
  }
  const format =
    NATIVE_DATE_FORMATS[getAttributeText(element, 'type')] ??
    findDateFormat(`${getAttributeText(element, 'placeholder')} ${label}`);
  if (format) {
    return formatDate(date, format);
  }
  // A read-only calendar input keeps any text, so reading it back proves nothing.
  return element.matches('[readonly]') ? undefined : value;
}

function listPhoneFormats(
  element: HTMLElement,
  phone: PhoneNumber,
  hasSeparateCode: boolean,
) {
  const { dialCode, nationalNumber } = phone;
  const localNumber = hasSeparateCode
    ? nationalNumber
    : formatDomesticNumber(phone);
  const templates = [
    getAttributeText(element, 'placeholder'),
    ...(dialCode === '1' ? NORTH_AMERICAN_TEMPLATES : []),
  ];
  const localFormats = [
    localNumber,
    ...templates.map(template => applyTemplate(template, localNumber)),
  ];
  const internationalFormat = `+${dialCode}${nationalNumber}`;
  // Some widgets keep the code in the input too, and read the country from it.
  const showsCode = (element as HTMLInputElement).value?.startsWith('+');
  return hasSeparateCode && !showsCode
    ? localFormats
    : [internationalFormat, ...localFormats];
}

function listAllFormats(
  field: ScannedField,
  value: string,
  selectedDialCode?: string,
) {
  const { element, fieldKind, controlType, label } = field;
  const type = getAttributeText(element, 'type');
  const date = parseIsoDate(value);
  const phone = fieldKind === 'phone' && parsePhoneNumber(value);
  const isDateQuestion =
    value.includes('-') ||
    fieldKind.endsWith('_date') ||
    controlType === 'date';
  if (date && isDateQuestion) {
    return [formatDateValue(field, date, value)];
  }
  if (phone) {
    return listPhoneFormats(
      element,
      phone,
      selectedDialCode === phone.dialCode,
    );
  }
  if (fieldKind === 'phone_country_code') {
    const code = /\+\d+/.exec(value)?.[0];
    return [code, code?.slice(1)];
  }
  if (type === 'number') {
    return [
      value,
      hasCompatibleUnit(value, label)
        ? parseQuantity(value)?.toString()
        : undefined,
    ];
  }
  if (type === 'url' && BARE_DOMAIN.test(value)) {
    return [`https://${value}`];
  }
  if (
    element.matches('[maxlength], [pattern]') &&
    ['country', 'region'].includes(fieldKind)
  ) {
    return [
      value,
      fieldKind === 'country' ? findCountryCode(value) : findRegionCode(value),
    ];
  }
  return [controlType === 'textarea' ? value : value.replace(/\s*\n\s*/g, ' ')];
}

/** Checks `text` on a detached copy, so the page never sees a value that fails. */
function satisfiesConstraints(element: HTMLElement, text: string): boolean {
  if (element.isContentEditable) {
    return true;
  }
  const probe = element.cloneNode() as HTMLInputElement;
  probe.value = text;
  return (
    probe.value !== '' &&
    probe.validity.valid &&
    text.length >= probe.minLength &&
    (probe.maxLength < 0 || text.length <= probe.maxLength)
  );
}

/** Returns the texts to try, best first. Empty when `value` cannot fit. */
export function listTextFormats(
  field: ScannedField,
  value: string,
  selectedDialCode?: string,
): string[] {
  return [...new Set(listAllFormats(field, value, selectedDialCode))].filter(
    (text): text is string =>
      text !== undefined && satisfiesConstraints(field.element, text),
  );
}

/** True when the page changed nothing but the layout of `typedText`, as a mask does. */
export function isSameText(
  shownText: string,
  typedText: string,
  value: string,
): boolean {
  const phone = parsePhoneNumber(value);
  if (phone) {
    return isSamePhoneNumber(shownText, phone);
  }
  if (parseIsoDate(value)?.month) {
    // A mask that regroups the digits of a date makes another date of it.
    return normalizeText(shownText) === normalizeText(typedText);
  }
  const [shownNumber, typedNumber] = [shownText, typedText].map(parseQuantity);
  if (shownNumber !== undefined && typedNumber !== undefined) {
    return shownNumber === typedNumber;
  }
  const removeLayout = (text: string) =>
    normalizeText(text).replaceAll(' ', '');
  return (
    shownText !== '' && removeLayout(shownText) === removeLayout(typedText)
  );
}
