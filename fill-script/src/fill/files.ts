import { dispatchInputAndChange } from '../dom/events';
import { getText } from '../dom/text';
import { getParent } from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { waitForPendingTasks, waitUntil } from '../dom/wait';
import type { ScannedField } from '../scan/model';
import { retainField } from '../scan/retainedFields';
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

/** Resolves to `replaced` when the page rendered the field again without the file. */
async function uploadFile(field: ScannedField, file: File) {
  const input = field.element as HTMLInputElement;
  const transfer = new DataTransfer();
  transfer.items.add(file);
  input.files = transfer.files;
  dispatchInputAndChange(input);
  await waitForPendingTasks();
  return waitUntil(() => {
    const isInInput =
      input.isConnected && readFileNames(field).includes(file.name);
    if (isInInput || getText(document.documentElement).includes(file.name)) {
      return 'attached';
    }
    return (
      !field.container.isConnected && findField(field.fieldId) && 'replaced'
    );
  }, UPLOAD_TIMEOUT_MS);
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
  const file = new File(chunks, fileName, { type: mimeType });
  if (!acceptsFile(field.element as HTMLInputElement, file)) {
    return 'rejected';
  }
  const wrapper = getParent(field.container) ?? field.container;
  let outcome = await uploadFile(field, file);
  if (outcome === 'replaced') {
    outcome = await uploadFile(findField(fieldId) ?? field, file);
  }
  if (outcome !== 'attached') {
    return 'rejected';
  }
  recordScriptWrite(findField(fieldId) ?? field, [fileName]);
  retainField(
    field,
    [fileName],
    () => isRendered(wrapper) && getText(wrapper).includes(fileName),
  );
  return 'filled';
}
