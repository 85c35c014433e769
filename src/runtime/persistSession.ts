import {focusManager} from '@tanstack/react-query';

import type {CredentialStore} from '../platform/PlatformServices';
import {setSession, useSessionStore} from '../store/sessionStore';
import type {Unsubscribe} from '../utils/ListenerSet';

/** Restores the stored session, then keeps the session store and `credentialStore` equal. */
export async function persistSession(
  credentialStore: CredentialStore,
): Promise<Unsubscribe> {
  /** Undefined until a read has succeeded. */
  let storedCredential: string | null | undefined;

  async function restoreSession(): Promise<void> {
    // The Keychain rejects reads when a background fetch launches the app on a locked phone.
    const credential = await credentialStore.read().catch(() => undefined);
    if (credential !== undefined && credential !== storedCredential) {
      storedCredential = credential;
      setSession(credential === null ? null : JSON.parse(credential));
    }
  }

  await restoreSession();

  const unsubscribeFromStore = useSessionStore.subscribe(({session}) => {
    const credential = session && JSON.stringify(session);
    if (credential === storedCredential) {
      return;
    }
    storedCredential = credential;
    if (credential === null) {
      credentialStore.clear();
    } else {
      credentialStore.write(credential);
    }
  });
  const unsubscribeFromOtherTabs = credentialStore.subscribe?.(restoreSession);
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    if (isFocused && storedCredential === undefined) {
      restoreSession();
    }
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromOtherTabs?.();
    unsubscribeFromFocus();
  };
}
