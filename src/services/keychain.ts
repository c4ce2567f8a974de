import * as Keychain from 'react-native-keychain';
import type { KeychainService, SecretName } from './types';

function buildOptions(name: SecretName) {
  return { service: `app.rolelane.${name}` };
}

export const nativeKeychain: KeychainService = {
  async getSecret(name) {
    const credentials = await Keychain.getGenericPassword(buildOptions(name));
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await Keychain.setGenericPassword(name, value, {
      ...buildOptions(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret ${name}.`);
    }
  },

  async deleteSecret(name) {
    await Keychain.resetGenericPassword(buildOptions(name));
  },
};
