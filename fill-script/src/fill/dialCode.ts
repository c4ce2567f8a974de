import { findDialCode } from '../match/phones';
import type { ScannedField } from '../scan/model';
import { getLatestFields } from '../scan/scanPage';
import { readField } from '../widgets';
import { findIntactWrite } from './provenance';

const NEIGHBOR_OFFSETS = [-1, -2, 1];

/** Returns the code that the country control beside a phone field has selected. */
export function findSelectedDialCode(field: ScannedField): string | undefined {
  if (field.fieldKind !== 'phone') {
    return undefined;
  }
  const fields = getLatestFields();
  const index = fields.findIndex(({ fieldId }) => fieldId === field.fieldId);
  const codeField = NEIGHBOR_OFFSETS.map(offset => fields[index + offset]).find(
    neighbor => neighbor?.fieldKind === 'phone_country_code',
  );
  // A control that shows only a flag or a country is known by what was written.
  return (
    codeField &&
    findDialCode((findIntactWrite(codeField) ?? readField(codeField)).join())
  );
}
