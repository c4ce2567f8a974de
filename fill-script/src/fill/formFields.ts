/** Converts scanned fields to the JSON that hosts receive. */
import { withReadCache } from '../dom/cache';
import type { ScannedField } from '../scan/model';
import { listRetainedFields } from '../scan/retainedFields';
import { findField } from '../scan/scanPage';
import type { CurrentValues, FieldValue, FormField } from '../types';
import { readField } from '../widgets';
import { loadDropdownOptions, MAXIMUM_OPTION_COUNT } from '../widgets/dropdown';
import { getValueOrigin } from './provenance';

const MAXIMUM_LABEL_LENGTH = 1000;
const MAXIMUM_OPTION_LENGTH = 500;

const loadedLists = new Map<string, { options: string[]; multiple: boolean }>();

function limitOptions(options: string[]): string[] {
  return options
    .slice(0, MAXIMUM_OPTION_COUNT)
    .map(option => option.slice(0, MAXIMUM_OPTION_LENGTH));
}

export function serializeField(field: ScannedField): FormField {
  const { fieldId, label, controlType, required, fieldKind, entryIndex } =
    field;
  const loadedList = loadedLists.get(fieldId);
  const options = field.options ?? loadedList?.options;
  const multiple = field.multiple || loadedList?.multiple;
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

export function serializeForm(fields: ScannedField[]): FormField[] {
  return [
    ...fields,
    ...listRetainedFields(fields).map(({ field }) => field),
  ].map(serializeField);
}

export function readValues(fields: ScannedField[]): CurrentValues {
  return withReadCache(() => {
    const currentValues: CurrentValues = {};
    for (const field of fields.filter(
      candidate => readField(candidate).length > 0,
    )) {
      currentValues[field.fieldId] = {
        value: readFieldValue(field),
        origin: getValueOrigin(field),
      };
    }
    for (const { field, values } of listRetainedFields(fields)) {
      currentValues[field.fieldId] = {
        value: values.join(', '),
        origin: 'script',
      };
    }
    return currentValues;
  });
}

export async function loadOptions(fieldId: string): Promise<string[]> {
  const field = findField(fieldId);
  if (field?.widget !== 'dropdown') {
    return limitOptions(field?.options ?? []);
  }
  const list = await loadDropdownOptions(field);
  if (list.options.length > 0) {
    loadedLists.set(fieldId, list);
  }
  return limitOptions(list.options);
}
