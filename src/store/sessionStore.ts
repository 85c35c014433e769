import {create} from 'zustand';

export interface Session {
  token: string;
  email: string;
}

interface SessionState {
  session: Session | null;
  /** The director whose token the server rejected, until the next sign-in. */
  expiredEmail: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  expiredEmail: null,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({session, expiredEmail: null});
}

export function expireSession(session: Session): void {
  useSessionStore.setState({session: null, expiredEmail: session.email});
}
