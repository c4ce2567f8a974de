/** Rows that count only after their own "Save" button has been pressed. */
import { getHistoryType, HISTORY_TYPES } from '../classify/history';
import { withReadCache } from '../dom/cache';
import { clickWithoutSubmitting } from '../dom/events';
import { containsElement, findCommonAncestor, getAncestry } from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { waitUntil } from '../dom/wait';
import { listButtons } from '../page/buttons';
import type { HistoryType, ScannedField } from '../scan/model';
import { retainField } from '../scan/retainedFields';
import { getLatestFields } from '../scan/scanPage';
import { BUTTON_PHRASES } from '../vocabulary';
import { readField } from '../widgets';
import { findIntactWrite, wasTouchedByUser } from './provenance';

const SAVE_TIMEOUT_MS = 2000;
const MAXIMUM_EDITOR_DEPTH = 3;

/** Finds the element around a single row that has its own Save and Cancel buttons. */
export function findEntryEditor(fields: ScannedField[], type: HistoryType) {
  const row = fields.filter(field => getHistoryType(field.fieldKind) === type);
  if (new Set(row.map(field => field.entryIndex)).size !== 1) {
    return undefined;
  }
  const otherFields = fields.filter(
    field => !row.includes(field) && field.fieldKind !== 'question',
  );
  return withReadCache(() => {
    const wrappers = getAncestry(
      findCommonAncestor(row.map(field => field.container)),
    )
      .slice(0, MAXIMUM_EDITOR_DEPTH)
      .filter(
        wrapper =>
          !otherFields.some(field => containsElement(wrapper, field.anchor)),
      );
    for (const wrapper of wrappers) {
      const [saveButton, cancelButton] = [
        BUTTON_PHRASES.saveEntry,
        BUTTON_PHRASES.cancel,
      ].map(phrases =>
        listButtons(wrapper).find(({ words }) => phrases.coversText(words)),
      );
      if (saveButton && cancelButton) {
        const editorFields = fields.filter(field =>
          containsElement(wrapper, field.anchor),
        );
        return {
          wrapper,
          saveButton: saveButton.element,
          fields: editorFields,
        };
      }
    }
    return undefined;
  });
}

async function saveEditor(type: HistoryType): Promise<boolean> {
  const editor = findEntryEditor(getLatestFields(), type);
  const writes = editor?.fields.map(findIntactWrite) ?? [];
  const isUnfinished = (field: ScannedField) =>
    wasTouchedByUser(field) ||
    (field.required && readField(field).length === 0);
  if (!editor || !writes.some(Boolean) || editor.fields.some(isUnfinished)) {
    return false;
  }
  const ancestry = getAncestry(editor.wrapper);
  clickWithoutSubmitting(editor.saveButton);
  if (
    !(await waitUntil(() => !isRendered(editor.saveButton), SAVE_TIMEOUT_MS))
  ) {
    return false;
  }
  const section = ancestry.find(isRendered) ?? editor.wrapper;
  editor.fields.forEach((field, index) => {
    const values = writes[index];
    if (values) {
      retainField(field, values, () => isRendered(section));
    }
  });
  return true;
}

/** Saves each editor that the script has completed. False when there was none. */
export async function saveEntryEditors(): Promise<boolean> {
  let hasSaved = false;
  for (const type of HISTORY_TYPES) {
    hasSaved = (await saveEditor(type)) || hasSaved;
  }
  return hasSaved;
}
