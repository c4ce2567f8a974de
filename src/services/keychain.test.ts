import * as Keychain from 'react-native-keychain';
import { nativeKeychain } from './keychain';

// Like both platforms, the mock keeps one credential per `service` and returns false for none.
jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    getGenericPassword: async ({ service }) =>
      credentials.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentials.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) => credentials.delete(service),
  };
});

test('storing one secret does not replace another', async () => {
  await nativeKeychain.setSecret('sessionToken', 'token');

  await nativeKeychain.setSecret('storageKey', 'key');

  expect(await nativeKeychain.getSecret('sessionToken')).toBe('token');
});

test('a deleted secret reads as null', async () => {
  await nativeKeychain.setSecret('sessionToken', 'token');

  await nativeKeychain.deleteSecret('sessionToken');

  expect(await nativeKeychain.getSecret('sessionToken')).toBeNull();
});

test('a secret cannot be restored to another device', async () => {
  await nativeKeychain.setSecret('storageKey', 'key');

  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

test('a write that the keychain refuses rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(nativeKeychain.setSecret('storageKey', 'key')).rejects.toThrow(
    'storageKey',
  );
});
