import { normalizeText } from '../text/normalize';
import { LABEL_PHRASES } from '../vocabulary';
import type { ClassifiedControl, ScannedField } from './model';

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2 ** 40 - 87;

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

/**
 * Derives each ID from the question, because many sites generate new `id` and
 * `name` attributes on every load, and positions shift as questions appear.
 */
export function assignFieldIds(controls: ClassifiedControl[]): ScannedField[] {
  const occurrenceCounts = new Map<string, number>();
  let parentQuestion = '';
  return controls.map(control => {
    const { fieldKind, entryIndex, datePart, widget } = control;
    // A flag button rewords its label when a country is selected.
    const question =
      fieldKind === 'phone_country_code' ? '' : normalizeText(control.label);
    // "If yes, explain" can occur many times, each shown by another answer.
    const isFollowUp = LABEL_PHRASES.followUp.isPrefixOf(question);
    parentQuestion = isFollowUp ? parentQuestion : question;
    // The text around an uploader changes once it holds a file.
    const hash =
      widget === 'file' && fieldKind !== 'question'
        ? 'upload'
        : hashText(isFollowUp ? `${parentQuestion} ${question}` : question);
    const baseId = [fieldKind, entryIndex, datePart, hash]
      .filter(part => part !== undefined)
      .join('-');
    const occurrence = (occurrenceCounts.get(baseId) ?? 0) + 1;
    occurrenceCounts.set(baseId, occurrence);
    return {
      ...control,
      fieldId: occurrence > 1 ? `${baseId}-${occurrence}` : baseId,
    };
  });
}
