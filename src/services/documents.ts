import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { DocumentService } from './types';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** The iOS picker filters by uniform type identifier, the Android picker by MIME type. */
function getPickerTypes(mimeTypes: string[]): string[] {
  return Platform.OS === 'ios'
    ? mimeTypes.flatMap(
        value => isKnownType({ kind: 'mimeType', value }).UTType ?? [],
      )
    : mimeTypes;
}

export const nativeDocuments: DocumentService = {
  async pickDocument(mimeTypes) {
    const files = await pick({ type: getPickerTypes(mimeTypes) }).catch(
      ignoreCancellation,
    );
    if (!files) {
      return null;
    }
    const [file] = files;
    const name = file.name ?? 'document';
    return {
      name,
      mimeType: file.type,
      sizeBytes: file.size,
      formPart: {
        uri: file.uri,
        name,
        type: file.type ?? 'application/octet-stream',
      },
    };
  },

  async saveDocument({ fileName, mimeType, content, encoding }) {
    const { fs } = ReactNativeBlobUtil;
    const temporaryPath = `${fs.dirs.CacheDir}/${fileName}`;
    await fs.writeFile(temporaryPath, content, encoding);
    try {
      const results = await saveDocuments({
        sourceUris: [
          `file://${fs.dirs.CacheDir}/${encodeURIComponent(fileName)}`,
        ],
        fileName,
        mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (results?.[0].error) {
        throw new Error(
          `saveDocuments failed for ${fileName}: ${results[0].error}`,
        );
      }
      return results !== null;
    } finally {
      await fs.unlink(temporaryPath);
    }
  },
};
