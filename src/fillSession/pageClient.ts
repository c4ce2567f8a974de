import { z } from 'zod';
import type {
  EntryCounts,
  FieldMark,
  FieldValue,
  FillOptions,
  FillScript,
} from '../../fill-script/src/types';
import type { FileContent } from '../api/generated';
import {
  entryCountsSchema,
  fillResultSchema,
  fillStatusSchema,
  optionsSchema,
  snapshotSchema,
} from './pageSchemas';
import type { PageMethod, PageTransport } from './types';

/** A multiple of 4, so that each chunk is valid base64 on its own. */
const FILE_CHUNK_LENGTH = 256 * 1024;

export class WriteRefusedError extends Error {}

/** Typed calls to the fill script. Results are validated, and each write is authorized first. */
export class PageClient {
  constructor(
    private readonly transport: PageTransport,
    private readonly isWritable: () => boolean,
  ) {}

  inspectPage() {
    return this.callMethod(snapshotSchema, 'inspectPage');
  }

  waitForStablePage() {
    return this.callMethod(snapshotSchema, 'waitForStablePage');
  }

  revealField(fieldId: string) {
    return this.callMethod(z.boolean(), 'revealField', fieldId);
  }

  dismissCookieDialog() {
    return this.callWriteMethod(z.boolean(), 'dismissCookieDialog');
  }

  openApplication() {
    return this.callWriteMethod(z.boolean(), 'openApplication');
  }

  addEntries(counts: EntryCounts) {
    return this.callWriteMethod(entryCountsSchema, 'addEntries', counts);
  }

  loadOptions(fieldId: string) {
    return this.callWriteMethod(optionsSchema, 'loadOptions', fieldId);
  }

  markFields(marks: Record<string, FieldMark>) {
    return this.callWriteMethod(z.unknown(), 'markFields', marks);
  }

  /** Sends only each `value`: its source and evidence must not reach the page. */
  fillFields(
    items: { fieldId: string; value: FieldValue }[],
    options: FillOptions = {},
  ) {
    const values = Object.fromEntries(
      items.map(({ fieldId, value }) => [fieldId, { value }]),
    );
    return this.callWriteMethod(fillResultSchema, 'fillForm', values, options);
  }

  async attachFile(
    fieldId: string,
    { fileName, mimeType, contentBase64 }: FileContent,
    options: FillOptions = {},
  ) {
    // A new key for each transfer, because an interrupted one leaves its chunks in the page.
    const fileKey = `${fieldId}:${Math.random()}`;
    for (
      let offset = 0;
      offset < contentBase64.length;
      offset += FILE_CHUNK_LENGTH
    ) {
      const chunk = contentBase64.slice(offset, offset + FILE_CHUNK_LENGTH);
      await this.callWriteMethod(
        z.unknown(),
        'appendFileChunk',
        fileKey,
        chunk,
      );
    }
    const file = { fileKey, fileName, mimeType };
    return this.callWriteMethod(
      fillStatusSchema,
      'attachFile',
      fieldId,
      file,
      options,
    );
  }

  private async callMethod<Result, Method extends PageMethod>(
    resultSchema: z.ZodType<Result>,
    method: Method,
    ...args: Parameters<FillScript[Method]>
  ): Promise<Result> {
    return resultSchema.parse(await this.transport.callMethod(method, args));
  }

  private callWriteMethod: PageClient['callMethod'] = async (
    resultSchema,
    method,
    ...args
  ) => {
    if (!this.isWritable()) {
      throw new WriteRefusedError(
        `${method} is not allowed on ${this.transport.origin}`,
      );
    }
    return this.callMethod(resultSchema, method, ...args);
  };
}
