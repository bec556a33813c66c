import type { Session } from '../../types/session';
import type { ApiClient } from './client';
import { requestSession } from './session';

export type Credentials = { email: string; password: string };

export function signIn(api: ApiClient, credentials: Credentials): Promise<Session> {
  return requestSession(api, '/auth/login', credentials);
}

export function signUp(
  api: ApiClient,
  request: Credentials & { displayName: string },
): Promise<Session> {
  return requestSession(api, '/auth/signup', request);
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/password-reset', { email });
}

export function confirmPasswordReset(
  api: ApiClient,
  request: Credentials & { code: string },
): Promise<Session> {
  return requestSession(api, '/auth/password-reset/confirm', request);
}

export function createTeam(api: ApiClient, request: { name: string }): Promise<Session> {
  return requestSession(api, '/teams', request);
}

export function acceptInvitation(api: ApiClient, request: { code: string }): Promise<Session> {
  return requestSession(api, '/invitations/accept', request);
}

export function leaveTeam(api: ApiClient): Promise<Session> {
  return requestSession(api, '/me/leave');
}

export async function deleteAccount(api: ApiClient, password: string): Promise<void> {
  await api.post('/me/delete', { password });
}
