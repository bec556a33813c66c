import type { Member, Session } from '../../types/session';
import { ApiError } from './apiError';
import type { ApiClient } from './client';

export async function requestSession(
  api: ApiClient,
  path: string,
  body?: object,
): Promise<Session> {
  const { data, status } = await api.post<Session>(path, body);
  // A captive portal answers 200 with its own page, which must not replace the stored session.
  if (!data?.refreshToken) throw new ApiError('unexpectedResponse', status);
  return data;
}

export function refreshSession(api: ApiClient, refreshToken: string): Promise<Session> {
  return requestSession(api, '/auth/refresh', { refreshToken });
}

export async function revokeSession(api: ApiClient, refreshToken: string): Promise<void> {
  await api.post('/auth/logout', { refreshToken });
}

export async function fetchCurrentMember(api: ApiClient): Promise<Member> {
  return (await api.get<Member>('/me')).data;
}
