import type {Session} from '../store/sessionStore';
import {apiClient, formatAuthorization} from './apiClient';
import type {CreateSessionRequest, SessionView} from './generated/api';

export async function requestSignInCode(email: string): Promise<void> {
  await apiClient.post('/auth/codes', {email});
}

export async function createSession(
  request: CreateSessionRequest,
): Promise<Session> {
  const {data} = await apiClient.post<SessionView>('/auth/sessions', request);
  return {token: data.token, email: data.director.email};
}

export async function revokeSession(session: Session): Promise<void> {
  await apiClient.delete('/auth/sessions/current', {
    headers: {Authorization: formatAuthorization(session)},
  });
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
