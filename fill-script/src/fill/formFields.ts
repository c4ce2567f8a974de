/** Converts scanned fields to the JSON that hosts receive. */
import { withDomCache } from '../dom/cache';
import type { ScannedField } from '../scan/model';
import { findField } from '../scan/scanPage';
import type { CurrentValues, FieldValue, FormField } from '../types';
import { readField } from '../widgets';
import { loadDropdownOptions } from '../widgets/dropdown';
import { getValueOrigin } from './provenance';

const MAXIMUM_LABEL_LENGTH = 1000;
const MAXIMUM_OPTION_LENGTH = 500;
const MAXIMUM_OPTION_COUNT = 1000;

const loadedOptions = new Map<string, string[]>();

function limitOptions(options: string[]): string[] {
  return options
    .slice(0, MAXIMUM_OPTION_COUNT)
    .map(option => option.slice(0, MAXIMUM_OPTION_LENGTH));
}

export function serializeField(field: ScannedField): FormField {
  const {
    fieldId,
    label,
    controlType,
    required,
    fieldKind,
    entryIndex,
    multiple,
  } = field;
  const options = field.options ?? loadedOptions.get(fieldId);
  const maxLength =
    field.widget === 'text'
      ? Number(field.element.getAttribute('maxlength'))
      : 0;
  return {
    fieldId,
    label: label.slice(0, MAXIMUM_LABEL_LENGTH),
    controlType,
    required,
    fieldKind,
    ...(entryIndex !== undefined && { entryIndex }),
    ...(options && { options: limitOptions(options) }),
    ...(maxLength > 0 && { maxLength }),
    ...(multiple && { multiple }),
  };
}

export function readFieldValue(field: ScannedField): FieldValue {
  const values = readField(field);
  return field.multiple || values.length > 1 ? values : values.join();
}

export function readValues(fields: ScannedField[]): CurrentValues {
  return withDomCache(() =>
    Object.fromEntries(
      fields
        .filter(field => readField(field).length > 0)
        .map(field => [
          field.fieldId,
          { value: readFieldValue(field), origin: getValueOrigin(field) },
        ]),
    ),
  );
}

export async function loadOptions(fieldId: string): Promise<string[]> {
  const field = findField(fieldId);
  if (field?.widget !== 'dropdown') {
    return limitOptions(field?.options ?? []);
  }
  const options = limitOptions(await loadDropdownOptions(field));
  if (options.length > 0) {
    loadedOptions.set(fieldId, options);
  }
  return options;
}
