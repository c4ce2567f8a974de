import type {
  EntryCounts,
  FillStatus,
  FormField,
  PageSnapshot,
} from '../../fill-script/src/types';
import type { FieldEdit, FillSession, SessionValue } from '../api/generated';
import type { PageClient } from './pageClient';
import type { FillSessionApi } from './types';

const MAX_PASS_COUNT = 8;
/** A page that renders again can drop a value. One that always drops it is left to the user. */
const MAX_WRITE_COUNT = 3;

interface FieldRecord {
  resolved?: SessionValue;
  writeResults: FillStatus[];
}

/** Resolves and writes the values of one document's fields. */
export class FormFiller {
  private readonly records = new Map<string, FieldRecord>();
  private entriesToAdd: EntryCounts;

  constructor(
    private readonly page: PageClient,
    private readonly api: FillSessionApi,
    private readonly session: FillSession,
  ) {
    this.entriesToAdd = session.entryCounts;
  }

  /** Returns the value that was written to the field and read back, with its source. */
  getWrittenValue(fieldId: string): SessionValue | undefined {
    const record = this.records.get(fieldId);
    return record?.writeResults.at(-1) === 'filled'
      ? record.resolved
      : undefined;
  }

  /** Stops writing to a field, because the user has edited it. */
  releaseField(fieldId: string): void {
    this.records.set(fieldId, { writeResults: [] });
  }

  /** Adds each section's rows once, so that a row which the user removes stays removed. */
  async prepareStep(): Promise<PageSnapshot> {
    const rowCounts = await this.page.addEntries(this.entriesToAdd);
    this.entriesToAdd = {
      work: rowCounts.work > 0 ? 0 : this.entriesToAdd.work,
      education: rowCounts.education > 0 ? 0 : this.entriesToAdd.education,
    };
    const snapshot = await this.page.inspectPage();
    // A field that returns, such as one of an earlier step, may have lost its value.
    for (const fieldId of this.records.keys()) {
      if (!snapshot.fields.some(field => field.fieldId === fieldId)) {
        this.records.delete(fieldId);
      }
    }
    return snapshot;
  }

  hasFieldsToFill(snapshot: PageSnapshot): boolean {
    return (
      this.listNewFields(snapshot).length +
        this.listPendingWrites(snapshot).length >
      0
    );
  }

  /** Fills until no conditional question appears, and returns the resulting snapshot. */
  async fillStep(firstSnapshot: PageSnapshot): Promise<PageSnapshot> {
    let snapshot = firstSnapshot;
    for (
      let pass = 0;
      pass < MAX_PASS_COUNT && this.hasFieldsToFill(snapshot);
      pass++
    ) {
      const newFields = this.listNewFields(snapshot);
      await this.resolveValues(newFields);
      await this.writeValues(snapshot);
      await this.loadMissingOptions(
        newFields.filter(({ fieldId }) => !snapshot.values[fieldId]),
      );
      snapshot = await this.page.waitForStablePage();
    }
    return snapshot;
  }

  /** Replaces a field's value with one that the user gave in the host's own editor. */
  async overwriteField(field: FormField, edit: FieldEdit): Promise<FillStatus> {
    const { fieldId, value, source = 'user', evidence = [] } = edit;
    const options = { overwrite: true };
    const status =
      field.controlType === 'file' && value.length > 0
        ? await this.page.attachFile(
            fieldId,
            await this.fetchFile(fieldId),
            options,
          )
        : (await this.page.fillFields([edit], options))[fieldId];
    this.records.set(fieldId, {
      resolved: value.length > 0 ? { value, source, evidence } : undefined,
      writeResults: [status],
    });
    return status;
  }

  private listNewFields({ fields }: PageSnapshot): FormField[] {
    return fields.filter(({ fieldId }) => !this.records.has(fieldId));
  }

  private listPendingWrites({ fields, values }: PageSnapshot) {
    return fields.flatMap(({ fieldId, controlType }) => {
      const { resolved, writeResults = [] } = this.records.get(fieldId) ?? {};
      const wasDropped =
        writeResults.at(-1) === 'filled' &&
        !values[fieldId] &&
        writeResults.length < MAX_WRITE_COUNT;
      return resolved && (writeResults.length === 0 || wasDropped)
        ? [{ fieldId, controlType, value: resolved.value, writeResults }]
        : [];
    });
  }

  private async resolveValues(fields: FormField[]): Promise<void> {
    if (fields.length === 0) {
      return;
    }
    const { values } = await this.api.resolveValues(this.session.id, fields);
    for (const { fieldId } of fields) {
      this.records.set(fieldId, {
        resolved: values[fieldId],
        writeResults: [],
      });
    }
  }

  private async writeValues(snapshot: PageSnapshot): Promise<void> {
    const writes = this.listPendingWrites(snapshot);
    const result = await this.page.fillFields(writes);
    for (const { fieldId, controlType, writeResults } of writes) {
      const needsFile = controlType === 'file' && !snapshot.values[fieldId];
      writeResults.push(
        needsFile
          ? await this.page.attachFile(fieldId, await this.fetchFile(fieldId))
          : result[fieldId],
      );
    }
  }

  /** A closed combobox has no options in the DOM. With them, the next pass resolves it again. */
  private async loadMissingOptions(fields: FormField[]): Promise<void> {
    for (const { fieldId, controlType, required, options } of fields) {
      const needsOptions =
        controlType === 'combobox' &&
        required &&
        !options &&
        !this.getWrittenValue(fieldId);
      if (needsOptions && (await this.page.loadOptions(fieldId)).length > 0) {
        this.records.delete(fieldId);
      }
    }
  }

  private fetchFile(fieldId: string) {
    return this.api.getFile(this.session.application.id, fieldId);
  }
}
