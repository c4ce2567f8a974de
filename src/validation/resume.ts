const MAX_RESUME_BYTES = 5 * 1024 * 1024;
const RESUME_EXTENSION = /\.(pdf|docx)$/i;

export const PDF_MIME_TYPE = 'application/pdf';
export const RESUME_MIME_TYPES = [
  PDF_MIME_TYPE,
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

interface FileMetadata {
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
}

/** A file of unknown type or size passes, because the server checks the content. */
export function isAcceptedResume({
  name,
  mimeType,
  sizeBytes,
}: FileMetadata): boolean {
  const hasAcceptedType =
    RESUME_EXTENSION.test(name) ||
    mimeType === null ||
    RESUME_MIME_TYPES.includes(mimeType);
  return hasAcceptedType && (sizeBytes ?? 0) <= MAX_RESUME_BYTES;
}
