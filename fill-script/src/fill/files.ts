import { dispatchInputAndChange } from '../dom/events';
import { getText } from '../dom/text';
import { waitForPendingTasks, waitUntil } from '../dom/wait';
import { findField } from '../scan/scanPage';
import type { FileDescription, FillOptions, FillStatus } from '../types';
import { readFileNames } from '../widgets/file';
import { mustKeepValue, recordScriptWrite } from './provenance';

const UPLOAD_TIMEOUT_MS = 15_000;

const chunksByFileKey = new Map<string, BlobPart[]>();

export function appendFileChunk(fileKey: string, base64Chunk: string): void {
  const binary = atob(base64Chunk);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  chunksByFileKey.set(fileKey, [
    ...(chunksByFileKey.get(fileKey) ?? []),
    bytes,
  ]);
}

function acceptsFile(input: HTMLInputElement, { name, type }: File): boolean {
  const patterns = input.accept
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  return (
    patterns.length === 0 ||
    patterns.some(pattern =>
      pattern.includes('/')
        ? type.startsWith(pattern.split('*')[0])
        : name.toLowerCase().endsWith(pattern.replace('*', '')),
    )
  );
}

export async function attachFile(
  fieldId: string,
  { fileKey, fileName, mimeType }: FileDescription,
  { overwrite = false }: FillOptions = {},
): Promise<FillStatus> {
  const chunks = chunksByFileKey.get(fileKey);
  if (!chunks) {
    throw new Error(`appendFileChunk was not called for fileKey "${fileKey}"`);
  }
  chunksByFileKey.delete(fileKey);
  const field = findField(fieldId);
  if (field?.widget !== 'file' || (!overwrite && mustKeepValue(field))) {
    return 'skipped';
  }
  const input = field.element as HTMLInputElement;
  const file = new File(chunks, fileName, { type: mimeType });
  if (!acceptsFile(input, file)) {
    return 'rejected';
  }
  const transfer = new DataTransfer();
  transfer.items.add(file);
  input.files = transfer.files;
  dispatchInputAndChange(input);
  await waitForPendingTasks();
  const isAttached = await waitUntil(
    () =>
      (input.isConnected && readFileNames(field).includes(fileName)) ||
      getText(document.documentElement).includes(fileName),
    UPLOAD_TIMEOUT_MS,
  );
  if (!isAttached) {
    return 'rejected';
  }
  recordScriptWrite(findField(fieldId) ?? field, [fileName]);
  return 'filled';
}
