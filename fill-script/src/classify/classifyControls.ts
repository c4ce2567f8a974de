/** Corrects kinds that only the neighboring fields can decide. */
import { getAttributeText } from '../dom/text';
import { containsElement, findClosest, findCommonAncestor } from '../dom/tree';
import { isCountryName } from '../match/places';
import {
  hasKind,
  NAME_KINDS,
  type ClassifiedControl,
  type DescribedControl,
} from '../scan/model';
import { normalizeText } from '../text/normalize';
import type { FieldKind } from '../types';
import { LABEL_PHRASES } from '../vocabulary';
import { classifyControl } from './classifyControl';
import { classifyHistory } from './history';
import { matchLabel } from './matchControl';
import { PERSONAL_RULES } from './rules';

const PHONE_CLASS = /phone|\btel\b/i;
const MAXIMUM_SAMPLED_OPTIONS = 8;
const MAXIMUM_OFFICE_COUNT = 25;
const MAXIMUM_NAME_DISTANCE = 2;
const MINIMUM_PHONE_LENGTH = 7;

type Refinement = (
  control: ClassifiedControl,
  form: ClassifiedControl[],
) => FieldKind | undefined;

/** True when `member` has no visible label but that of `control`. */
function lendsLabel(
  control: ClassifiedControl,
  member: ClassifiedControl,
): boolean {
  return (
    control.label !== '' &&
    member.groupLabel === control.label &&
    member.labelNodes.length === 0
  );
}

/** "Nom" beside "Prénom" is the last name; "Nombre" beside "Apellidos" the first. */
const refineName: Refinement = (control, form) => {
  const index = form.indexOf(control);
  const neighbors = form.filter(
    (other, otherIndex) =>
      other !== control &&
      Math.abs(otherIndex - index) <= MAXIMUM_NAME_DISTANCE,
  );
  const isSplit = neighbors.some(
    other =>
      other.widget === 'text' &&
      (other.label === control.label || NAME_KINDS.includes(other.fieldKind)) &&
      (lendsLabel(control, other) || lendsLabel(other, control)),
  );
  if (!isSplit && LABEL_PHRASES.full.occursIn(normalizeText(control.label))) {
    return undefined;
  }
  if (hasKind(neighbors, 'first_name') && !hasKind(form, 'last_name')) {
    return 'last_name';
  }
  if (hasKind(neighbors, 'last_name') && !hasKind(form, 'first_name')) {
    return 'first_name';
  }
  return isSplit ? 'question' : undefined;
};

/** "Address" is the whole address when the form asks for no other part of it. */
const refineAddress: Refinement = (control, form) => {
  const isWholeAddress =
    !hasKind(form, 'city', 'postal_code', 'location') &&
    !LABEL_PHRASES.street.occursIn(normalizeText(control.label));
  return isWholeAddress ? 'location' : undefined;
};

/** A fixed list under "Location" or "City" can hold countries, or the employer's offices. */
const refineLocation: Refinement = ({ options, label, fieldKind }) => {
  if (!options) {
    return undefined;
  }
  const sample = options.slice(0, MAXIMUM_SAMPLED_OPTIONS);
  if (sample.filter(isCountryName).length >= sample.length / 2) {
    return 'country';
  }
  const listsHomeCities =
    LABEL_PHRASES.ownDetail.occursIn(normalizeText(label)) ||
    (fieldKind === 'city' && options.length > MAXIMUM_OFFICE_COUNT);
  return listsHomeCities ? undefined : 'question';
};

/** A country list inside the phone widget selects the dialing code. */
const refineCountry: Refinement = (control, form) => {
  if (matchLabel(PERSONAL_RULES, control.groupLabel) === 'phone') {
    return 'phone_country_code';
  }
  const next = form[form.indexOf(control) + 1];
  if (next?.fieldKind !== 'phone' || control.widget === 'text') {
    return undefined;
  }
  const wrapper = findCommonAncestor([control.anchor, next.anchor]);
  const isPhoneWidget =
    form.filter(({ anchor }) => containsElement(wrapper, anchor)).length ===
      2 && PHONE_CLASS.test(getAttributeText(wrapper, 'class'));
  return isPhoneWidget ? 'phone_country_code' : undefined;
};

/** A dropdown that shares the label "Phone" with the number selects its code. */
const refinePhone: Refinement = (control, form) => {
  const { maxLength } = control.element as HTMLInputElement;
  if (
    control.widget === 'text' &&
    maxLength > 0 &&
    maxLength < MINIMUM_PHONE_LENGTH
  ) {
    // The box takes an area code or an extension.
    return 'question';
  }
  const next = form[form.indexOf(control) + 1];
  return control.widget === 'dropdown' && next?.fieldKind === 'phone'
    ? 'phone_country_code'
    : undefined;
};

/** "Phone (country code)" as the only phone input takes the whole number. */
const refineDialCode: Refinement = (control, form) =>
  control.widget === 'text' && !hasKind(form, 'phone') ? 'phone' : undefined;

const REFINEMENTS: Partial<Record<FieldKind, Refinement>> = {
  full_name: refineName,
  street_address: refineAddress,
  city: refineLocation,
  location: refineLocation,
  country: refineCountry,
  phone: refinePhone,
  phone_country_code: refineDialCode,
};

function refineForm(form: ClassifiedControl[]): void {
  for (const control of form) {
    control.fieldKind =
      REFINEMENTS[control.fieldKind]?.(control, form) ?? control.fieldKind;
  }
}

export function classifyControls(
  described: DescribedControl[],
): ClassifiedControl[] {
  const controls = described.map(control => ({
    ...control,
    fieldKind: classifyControl(control),
  }));
  classifyHistory(controls);
  const formElements = controls.map(({ anchor }) =>
    findClosest(anchor, 'form'),
  );
  for (const formElement of new Set(formElements)) {
    refineForm(
      controls.filter((_, index) => formElements[index] === formElement),
    );
  }
  return controls;
}
