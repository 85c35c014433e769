import {revokeSession} from '../../services/accountService';
import {getSession, setSession} from '../../store/sessionStore';
import {useAppRuntime} from '../runtime/useAppRuntime';

/** Returns a function that discards the director's unsent writes and ends the session. */
export function useSignOut(): () => Promise<void> {
  const {writeQueue} = useAppRuntime();

  return async () => {
    const session = getSession();
    const {writes} = writeQueue.store.getState();
    await writeQueue.discardWrites(writes.map(write => write.id));
    setSession(null);

    if (session) {
      // Signing out works offline: the device no longer has the token, and it expires on the server.
      revokeSession(session).catch(() => {});
    }
  };
}
