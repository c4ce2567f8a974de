import type { Profile } from '../../api/generated';
import { profileSchema, type ProfileValues } from '../../validation/profile';

export type ProfileFieldName = keyof ProfileValues;

const FIELD_NAMES = profileSchema.keyof().options;

/** The version of a profile that has never been saved. */
export const NEW_PROFILE_VERSION = 0;

export const EMPTY_PROFILE_VALUES: ProfileValues = {
  firstName: '',
  lastName: '',
  preferredName: '',
  email: '',
  phone: '',
  streetAddress: '',
  city: '',
  region: '',
  postalCode: '',
  country: '',
  links: [],
  skills: [],
  workItems: [],
  education: [],
  workAuth: [],
};

export function pickValues(
  values: Partial<ProfileValues>,
  names: readonly ProfileFieldName[],
): Partial<ProfileValues> {
  return Object.fromEntries(
    names.filter(name => name in values).map(name => [name, values[name]]),
  );
}

/** The editable part of `profile`, without the identifiers that the server assigns. */
export function getProfileValues(profile: Profile): ProfileValues {
  return {
    ...EMPTY_PROFILE_VALUES,
    ...pickValues(profile, FIELD_NAMES),
    workItems: profile.workItems.map(({ id: _id, ...workItem }) => workItem),
    education: profile.education.map(({ id: _id, ...education }) => education),
  };
}

function isDeepEqual(left: unknown, right: unknown): boolean {
  if (
    !left ||
    !right ||
    typeof left !== 'object' ||
    typeof right !== 'object'
  ) {
    return left === right;
  }
  return Object.keys({ ...left, ...right }).every(key =>
    isDeepEqual(Reflect.get(left, key), Reflect.get(right, key)),
  );
}

/** Only changed fields are saved, so that another device's edits to other fields survive. */
export function getChangedValues(
  baseValues: ProfileValues,
  values: Partial<ProfileValues>,
): Partial<ProfileValues> {
  return pickValues(
    values,
    FIELD_NAMES.filter(name => !isDeepEqual(baseValues[name], values[name])),
  );
}
