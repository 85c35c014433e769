import EncryptedStorage from 'react-native-encrypted-storage';

import type {CredentialStore} from '../PlatformServices';

const STORAGE_KEY = 'session';

async function readCredential(): Promise<string | null> {
  return (await EncryptedStorage.getItem(STORAGE_KEY)) ?? null;
}

/** Uses the iOS Keychain or Android's EncryptedSharedPreferences. */
export const nativeCredentialStore: CredentialStore = {
  read: readCredential,
  write: credential => EncryptedStorage.setItem(STORAGE_KEY, credential),
  async clear() {
    // The Keychain rejects the removal of an item that does not exist.
    if ((await readCredential()) !== null) {
      await EncryptedStorage.removeItem(STORAGE_KEY);
    }
  },
};
