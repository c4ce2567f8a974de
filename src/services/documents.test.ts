import { pick, saveDocuments } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { nativeDocuments } from './documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  isKnownType: () => ({ UTType: 'com.adobe.pdf' }),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn(), unlink: jest.fn() },
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const DOCUMENT = {
  fileName: 'My resume #2.pdf',
  mimeType: 'application/pdf',
  content: 'AAAA',
  encoding: 'base64',
};

beforeEach(() => jest.clearAllMocks());

test('cancelling the picker resolves to null', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await nativeDocuments.pickDocument(['application/pdf'])).toBeNull();
});

test('a file without a name or type still makes a complete form part', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: null, type: null, size: null },
  ]);

  const document = await nativeDocuments.pickDocument(['application/pdf']);

  expect(document.formPart).toEqual({
    uri: 'content://1',
    name: 'document',
    type: 'application/octet-stream',
  });
});

test('the save dialog receives an encoded file URI', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  await nativeDocuments.saveDocument(DOCUMENT);

  expect(saveDocuments.mock.calls[0][0].sourceUris).toEqual([
    'file:///cache/My%20resume%20%232.pdf',
  ]);
});

test('the temporary file is deleted when the save dialog is cancelled', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  await nativeDocuments.saveDocument(DOCUMENT);

  expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith(
    '/cache/My resume #2.pdf',
  );
});

test('a failed write rejects', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

  await expect(nativeDocuments.saveDocument(DOCUMENT)).rejects.toThrow(
    'No space left',
  );
});
