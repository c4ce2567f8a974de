/**
 * Fields whose controls the page removes once it has taken their value: an
 * uploader after the upload, or an entry editor after "Save". Hosts keep seeing
 * them as filled.
 */
import type { ScannedField } from '../scan/model';

interface RetainedField {
  field: ScannedField;
  values: string[];
  isStillHeld: () => boolean;
}

const retainedFields = new Map<string, RetainedField>();

export function retainField(
  field: ScannedField,
  values: string[],
  isStillHeld: () => boolean,
): void {
  retainedFields.set(field.fieldId, { field, values, isStillHeld });
}

/** Returns the retained fields that are not among `visibleFields`. */
export function listRetainedFields(
  visibleFields: ScannedField[],
): RetainedField[] {
  return [...retainedFields.values()].filter(
    ({ field, isStillHeld }) =>
      !visibleFields.some(({ fieldId }) => fieldId === field.fieldId) &&
      isStillHeld(),
  );
}
