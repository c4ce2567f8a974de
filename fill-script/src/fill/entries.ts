/** Adds the rows of repeated work and education sections. */
import { countRows, getHistoryType, HISTORY_TYPES } from '../classify/history';
import { withReadCache } from '../dom/cache';
import { clickWithoutSubmitting } from '../dom/events';
import { getAttributeText } from '../dom/text';
import { getDocumentIndex } from '../dom/tree';
import { waitUntil } from '../dom/wait';
import { listButtons, type Button } from '../page/buttons';
import { ControlLayout } from '../scan/layout';
import type { HistoryType, ScannedField } from '../scan/model';
import { listRetainedFields } from '../scan/retainedFields';
import { scanPage } from '../scan/scanPage';
import { findSection, findSectionType } from '../scan/sections';
import { normalizeText } from '../text/normalize';
import type { EntryCounts } from '../types';
import { BUTTON_PHRASES } from '../vocabulary';
import { findEntryEditor } from './entryEditors';

const NEW_ROW_TIMEOUT_MS = 3000;
const MAXIMUM_ROW_COUNT = 20;

let requestedCounts: EntryCounts = { work: 0, education: 0 };

function countEntries(fields: ScannedField[], type: HistoryType): number {
  return countRows(
    [...fields, ...listRetainedFields(fields).map(({ field }) => field)],
    type,
  );
}

/** Tells which section an "Add" button extends, by its text or its position. */
function findButtonSection({ element, words }: Button, fields: ScannedField[]) {
  const { addEntry, addEntryQualifier } = BUTTON_PHRASES;
  const subject = [
    words,
    normalizeText(getAttributeText(element, 'aria-label')),
  ]
    .map(text => addEntryQualifier.removeFrom(addEntry.removeFrom(text)))
    .find(Boolean);
  if (subject) {
    return findSectionType(subject);
  }
  const labelNodes = fields.flatMap(field => field.labelNodes);
  const section = findSection(element, new ControlLayout(fields), node =>
    labelNodes.includes(node),
  );
  const previousField = fields
    .filter(field => getDocumentIndex(field.anchor) < getDocumentIndex(element))
    .pop();
  return section && section.type !== 'personal'
    ? section.type
    : previousField && getHistoryType(previousField.fieldKind);
}

function listAddButtons(): Button[] {
  return listButtons().filter(({ words }) =>
    BUTTON_PHRASES.addEntry.occursIn(words),
  );
}

export function hasRepeatedSection(fields: ScannedField[]): boolean {
  return (
    listAddButtons().length > 0 ||
    HISTORY_TYPES.some(type => findEntryEditor(fields, type))
  );
}

function findAddButton(
  type: HistoryType,
  fields: ScannedField[],
): HTMLElement | undefined {
  return withReadCache(
    () =>
      listAddButtons()
        .filter(
          button =>
            !button.element.matches(':disabled, a[href^=http], a[href^="/"]'),
        )
        .filter(button => findButtonSection(button, fields) === type)
        .pop()?.element,
  );
}

export async function addEntries(counts: EntryCounts): Promise<EntryCounts> {
  requestedCounts = counts;
  let { fields } = scanPage();
  for (const type of HISTORY_TYPES) {
    while (
      countEntries(fields, type) < Math.min(counts[type], MAXIMUM_ROW_COUNT)
    ) {
      const rowCount = countEntries(fields, type);
      const button = findAddButton(type, fields);
      if (!button || findEntryEditor(fields, type)) {
        break;
      }
      clickWithoutSubmitting(button);
      const hasNewRow = await waitUntil(
        () => countEntries(scanPage().fields, type) > rowCount,
        NEW_ROW_TIMEOUT_MS,
      );
      ({ fields } = scanPage());
      if (!hasNewRow) {
        break;
      }
    }
  }
  return {
    work: countEntries(fields, 'work'),
    education: countEntries(fields, 'education'),
  };
}

/** Opens the next row of a section that shows only one editor at a time. */
export function addRemainingEntries(): Promise<EntryCounts> {
  return addEntries(requestedCounts);
}
