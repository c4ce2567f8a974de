/** Adds the rows of repeated work and education sections. */
import { getHistoryType, HISTORY_TYPES } from '../classify/history';
import { withDomCache } from '../dom/cache';
import { clickWithoutSubmitting } from '../dom/events';
import { getAttributeText } from '../dom/text';
import { getDocumentIndex } from '../dom/tree';
import { waitUntil } from '../dom/wait';
import { listButtons, type Button } from '../page/buttons';
import { ControlLayout } from '../scan/layout';
import type { HistoryType, ScannedField } from '../scan/model';
import { scanPage } from '../scan/scanPage';
import { findSection, findSectionType } from '../scan/sections';
import { normalizeText } from '../text/normalize';
import type { EntryCounts } from '../types';
import { BUTTON_PHRASES } from '../vocabulary';

const NEW_ROW_TIMEOUT_MS = 3000;
const MAXIMUM_ROW_COUNT = 20;

function countRows(fields: ScannedField[], type: HistoryType): number {
  const rowNumbers = fields
    .filter(field => getHistoryType(field.fieldKind) === type)
    .map(field => (field.entryIndex ?? 0) + 1);
  return Math.max(0, ...rowNumbers);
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

function findAddButton(
  type: HistoryType,
  fields: ScannedField[],
): HTMLElement | undefined {
  return withDomCache(
    () =>
      listButtons()
        .filter(button => BUTTON_PHRASES.addEntry.occursIn(button.words))
        .filter(
          button => !button.element.matches('a[href^=http], a[href^="/"]'),
        )
        .filter(button => findButtonSection(button, fields) === type)
        .pop()?.element,
  );
}

export async function addEntries(counts: EntryCounts): Promise<EntryCounts> {
  let { fields } = scanPage();
  for (const type of HISTORY_TYPES) {
    while (
      countRows(fields, type) < Math.min(counts[type], MAXIMUM_ROW_COUNT)
    ) {
      const rowCount = countRows(fields, type);
      const button = findAddButton(type, fields);
      if (!button) {
        break;
      }
      clickWithoutSubmitting(button);
      const hasNewRow = await waitUntil(
        () => countRows(scanPage().fields, type) > rowCount,
        NEW_ROW_TIMEOUT_MS,
      );
      ({ fields } = scanPage());
      if (!hasNewRow) {
        break;
      }
    }
  }
  return {
    work: countRows(fields, 'work'),
    education: countRows(fields, 'education'),
  };
}
