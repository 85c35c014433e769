import type {CredentialStore} from '../PlatformServices';

const STORAGE_KEY = 'homestand.session';

export const webCredentialStore: CredentialStore = {
  read: async () => localStorage.getItem(STORAGE_KEY),
  write: async credential => localStorage.setItem(STORAGE_KEY, credential),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
  subscribe(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
