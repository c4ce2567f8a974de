import type { ScannedField } from '../scan/model';
import type { FillStatus } from '../types';

/** Reads and writes one kind of control. An empty list is an empty field. */
export interface Widget {
  read(field: ScannedField): string[];
  /**
   * Resolves to `filled` only after reading the value back. `selectedDialCode`
   * is set for a phone field whose country code is in a separate control.
   */
  write(
    field: ScannedField,
    values: string[],
    selectedDialCode?: string,
  ): Promise<FillStatus>;
}
