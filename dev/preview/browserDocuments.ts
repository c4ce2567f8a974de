import type { DocumentService } from '../../src/services/types';
import { decodeBase64 } from '../../src/utils/encoding';

export const browserDocuments: DocumentService = {
  pickDocument: mimeTypes =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                mimeType: file.type || null,
                sizeBytes: file.size,
                formPart: file,
              }
            : null,
        );
      });
      input.click();
    }),

  async saveDocument({ fileName, mimeType, content, encoding }) {
    const part =
      encoding === 'base64' ? new Uint8Array(decodeBase64(content)) : content;
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
