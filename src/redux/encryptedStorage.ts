import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import type { Services } from '../services/types';
import { decodeBase64, decodeUtf8, encodeBase64 } from '../utils/encoding';

const ITEM_PREFIX = 'encrypted:';
const KEY_LENGTH_BYTES = 32;

const createCipher = managedNonce(xchacha20poly1305);

export type EncryptedStorage = ReturnType<typeof createEncryptedStorage>;

/**
 * A redux-persist storage engine. Its encryption key exists only during a session, so a write that
 * arrives after sign-out is dropped.
 */
export function createEncryptedStorage({
  keychain,
  storage,
}: Pick<Services, 'keychain' | 'storage'>) {
  // An unreadable keychain entry, as after a restore to another device, counts as missing.
  let keyPromise = keychain.getSecret('storageKey').then(
    encodedKey => (encodedKey ? decodeBase64(encodedKey) : null),
    () => null,
  );

  return {
    async ensureKey(): Promise<void> {
      if (await keyPromise) {
        return;
      }
      const key = randomBytes(KEY_LENGTH_BYTES);
      await keychain.setSecret('storageKey', encodeBase64(key));
      keyPromise = Promise.resolve(key);
    },

    async deleteKeyAndItems(): Promise<void> {
      keyPromise = Promise.resolve(null);
      await keychain.deleteSecret('storageKey');
      const names = await storage.getAllKeys();
      await Promise.all(
        names
          .filter(name => name.startsWith(ITEM_PREFIX))
          .map(name => storage.removeItem(name)),
      );
    },

    async getItem(name: string): Promise<string | null> {
      const key = await keyPromise;
      const ciphertext = await storage.getItem(ITEM_PREFIX + name);
      return key && ciphertext
        ? decodeUtf8(createCipher(key).decrypt(decodeBase64(ciphertext)))
        : null;
    },

    async setItem(name: string, value: string): Promise<void> {
      const key = await keyPromise;
      if (key) {
        const ciphertext = createCipher(key).encrypt(utf8ToBytes(value));
        await storage.setItem(ITEM_PREFIX + name, encodeBase64(ciphertext));
      }
    },

    removeItem: (name: string) => storage.removeItem(ITEM_PREFIX + name),
  };
}
