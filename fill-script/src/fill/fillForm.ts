import { getParent, hasTag } from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { waitForPendingTasks, waitUntil } from '../dom/wait';
import { findOptionIndex, matchesSelection } from '../match/matchOption';
import type { ScannedField } from '../scan/model';
import { listRetainedFields } from '../scan/retainedFields';
import { findField, scanPage } from '../scan/scanPage';
import type {
  FieldKind,
  FillOptions,
  FillResult,
  FillStatus,
  FillValues,
} from '../types';
import { readField, WIDGETS } from '../widgets';
import { listSelectOptions } from '../widgets/select';
import { isSameText } from '../widgets/textFormats';
import { findSelectedDialCode } from './dialCode';
import { addRemainingEntries } from './entries';
import { saveEntryEditors } from './entryEditors';
import {
  areListsEqual,
  findIntactWrite,
  getValueOrigin,
  mustKeepValue,
  recordScriptWrite,
} from './provenance';

/** Written first, because they reset or reformat the fields that depend on them. */
const CONTROLLING_KINDS: FieldKind[] = ['country', 'phone_country_code'];
/** Their comboboxes only suggest, so text that matches no suggestion is valid. */
const FREE_TEXT_KINDS: FieldKind[] = [
  'street_address',
  'postal_code',
  'current_company',
  'current_title',
  'work_company',
  'work_title',
];
const DEPENDENT_OPTIONS_TIMEOUT_MS = 2000;

function showsValues(field: ScannedField, values: string[]): boolean {
  const shown = readField(field);
  if (field.widget === 'text') {
    return isSameText(shown.join(), values.join(), values.join());
  }
  return matchesSelection(shown, values, field);
}

async function writeValues(
  field: ScannedField,
  values: string[],
): Promise<FillStatus> {
  if (values.length > 1 && !field.multiple && field.options) {
    return 'rejected';
  }
  let status = await WIDGETS[field.widget].write(
    field,
    values,
    findSelectedDialCode(field),
  );
  const acceptsFreeText =
    field.widget === 'dropdown' &&
    field.element.matches('input:read-write') &&
    FREE_TEXT_KINDS.includes(field.fieldKind);
  if (status === 'no_matching_option' && acceptsFreeText) {
    status = await WIDGETS.text.write(field, values);
  }
  if (status === 'filled') {
    recordScriptWrite(field, values);
  }
  return status;
}

/** An earlier answer in the same call can hide or disable a field. */
function isOperable({ widget, anchor, element }: ScannedField): boolean {
  const visiblePart =
    widget === 'choices' ? (getParent(anchor) ?? anchor) : anchor;
  return (
    !element.matches(':disabled') &&
    (widget === 'file' || isRendered(visiblePart))
  );
}

async function fillField(
  fieldId: string,
  values: string[],
  overwrite: boolean,
): Promise<FillStatus> {
  const field = findField(fieldId);
  if (!field) {
    return 'skipped';
  }
  const intactWrite = findIntactWrite(field);
  if (intactWrite && areListsEqual(intactWrite, values)) {
    return 'filled';
  }

  if (!isOperable(field)) {
    return 'skipped';
  }
  if (!overwrite && (values.length === 0 || mustKeepValue(field))) {
    return values.length > 0 && showsValues(field, values)
      ? 'filled'
      : 'skipped';
  }
  return writeValues(field, values);
}

/** Waits for a region list that the page loads after the country was chosen. */
function waitForRegionOption(fieldId: string, region: string) {
  return waitUntil(() => {
    const field = findField(fieldId);
    if (!field || !hasTag(field.element, 'select')) {
      return true;
    }
    const options = listSelectOptions(field.element).map(
      option => option.label,
    );
    return findOptionIndex(options, region, field) >= 0;
  }, DEPENDENT_OPTIONS_TIMEOUT_MS);
}

/** Returns the fields reported as filled whose value the page has since changed. */
async function findLostFields(
  result: FillResult,
  getValues: (fieldId: string) => string[],
) {
  await waitForPendingTasks();
  return Object.keys(result)
    .filter(fieldId => result[fieldId] === 'filled')
    .flatMap(fieldId => findField(fieldId) ?? [])
    .filter(
      field =>
        getValueOrigin(field) === 'page' &&
        !showsValues(field, getValues(field.fieldId)),
    );
}

export async function fillForm(
  values: FillValues,
  { overwrite = false }: FillOptions = {},
): Promise<FillResult> {
  const getValues = (fieldId: string) =>
    [values[fieldId].value].flat().filter(value => value.trim());
  const result: FillResult = Object.fromEntries(
    Object.keys(values).map(fieldId => [fieldId, 'skipped']),
  );
  const fields = scanPage().fields.filter(({ fieldId }) => fieldId in values);
  const controllingFields = fields.filter(field =>
    CONTROLLING_KINDS.includes(field.fieldKind),
  );
  const changesCountry = controllingFields.some(
    field => field.fieldKind === 'country' && !findIntactWrite(field),
  );

  for (const { fieldId, fieldKind } of new Set([
    ...controllingFields,
    ...fields,
  ])) {
    if (
      fieldKind === 'region' &&
      changesCountry &&
      getValues(fieldId).length > 0
    ) {
      await waitForRegionOption(fieldId, getValues(fieldId)[0]);
    }
    result[fieldId] = await fillField(fieldId, getValues(fieldId), overwrite);
  }

  const lostFields = await findLostFields(result, getValues);
  for (const { fieldId } of lostFields) {
    result[fieldId] = await fillField(fieldId, getValues(fieldId), true);
  }
  if (lostFields.length > 0) {
    for (const field of await findLostFields(result, getValues)) {
      result[field.fieldId] = 'rejected';
      await WIDGETS[field.widget].write(field, []);
    }
  }
  if (await saveEntryEditors()) {
    await addRemainingEntries();
  }
  for (const retained of listRetainedFields(fields)) {
    const { fieldId } = retained.field;
    if (
      fieldId in values &&
      areListsEqual(retained.values, getValues(fieldId))
    ) {
      result[fieldId] = 'filled';
    }
  }
  return result;
}
