import {nativeCredentialStore} from '../../src/platform/native/nativeCredentialStore';

// Like the iOS module, this resolves undefined for a missing item and rejects its removal.
jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => {
      if (!items.delete(key)) {
        throw new Error(`item ${key} does not exist`);
      }
    },
  };
});

test('reads the credential that it wrote to encrypted storage', async () => {
  await nativeCredentialStore.write('token-1');

  expect(await nativeCredentialStore.read()).toBe('token-1');
});

test('reads null after clearing', async () => {
  await nativeCredentialStore.write('token-1');
  await nativeCredentialStore.clear();

  expect(await nativeCredentialStore.read()).toBeNull();
});

test('clearing twice succeeds', async () => {
  await nativeCredentialStore.clear();

  await expect(nativeCredentialStore.clear()).resolves.toBeUndefined();
});
