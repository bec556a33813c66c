import type { Session } from '../../types/session';
import { ApiError } from './apiError';
import type { ApiClient } from './client';

export type Credentials = { email: string; password: string };

async function requestSession(api: ApiClient, path: string, body?: object): Promise<Session> {
  const { data, status } = await api.post<Session>(path, body);
  // A captive portal answers 200 with its own page.
  if (!data?.refreshToken) throw new ApiError('unexpectedResponse', status);
  return data;
}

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
