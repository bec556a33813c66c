import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createMember, createSession } from '../../testing/createTestApp';
import { createErrorResponse, type FakeResponse } from '../../testing/fakeHttp';
import { createAnonymousClient } from '../api/client';
import { createSessionService } from './sessionService';

const REFRESHED_SESSION = createSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });

async function startSession(adapters = createFakeAdapters()) {
  const anonymousApi = createAnonymousClient({ apiUrl: '', http: adapters.http });
  const session = createSessionService({ ...adapters, anonymousApi });
  await session.restore();
  return { adapters, session };
}

async function startExpiredSession() {
  const { adapters, session } = await startSession();
  await session.signIn(createSession());
  session.discardAccessToken('access-1');
  const getSentTokens = () =>
    adapters.http.getRequests('POST /auth/refresh').map(({ body }) => body.refreshToken);
  return { adapters, session, getSentTokens };
}

it('opens signed in after a restart, without a request', async () => {
  const { adapters } = await startExpiredSession();

  const { session } = await startSession(adapters);

  expect(session.store.getState().member).toEqual(createMember());
  expect(adapters.http.requests).toEqual([]);
});

it('opens signed out when the stored session is unreadable', async () => {
  const adapters = createFakeAdapters();
  adapters.secureStore.entries.set('skydure.session', '{"refreshTok');

  const { session } = await startSession(adapters);

  expect(session.store.getState()).toMatchObject({ isRestored: true, member: null });
});

it.each<[string, FakeResponse]>([
  ['times out', 'timeout'],
  ['has no network', 'networkError'],
  ['returns 503', createErrorResponse(503, 'serviceUnavailable')],
  ['is rate-limited', createErrorResponse(429, 'tooManyRequests')],
  ["gets a proxy's 401", { status: 401, body: '<html>Sign in to Wi-Fi</html>' }],
  ["gets a captive portal's 200", { body: '<html>Sign in to Wi-Fi</html>' }],
])('stays signed in when a refresh %s', async (_name, response) => {
  const { adapters, session } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', response);

  await expect(session.getAccessToken('1')).rejects.toThrow();

  expect(session.getMemberUid()).toBe('1');
  expect((await startSession(adapters)).session.getMemberUid()).toBe('1');
});

it('signs out when the server refuses the refresh token', async () => {
  const { adapters, session } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', createErrorResponse(401, 'invalidRefreshToken'));

  await expect(session.getAccessToken('1')).rejects.toThrow();

  expect(session.store.getState()).toMatchObject({
    member: null,
    signOutCode: 'invalidRefreshToken',
  });
  expect(adapters.secureStore.entries.size).toBe(0);
});

it('retries with the same token after a lost refresh response', async () => {
  const { adapters, session, getSentTokens } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', 'timeout');
  await expect(session.getAccessToken('1')).rejects.toThrow();
  adapters.http.on('POST /auth/refresh', { body: REFRESHED_SESSION });

  expect(await session.getAccessToken('1')).toBe('access-2');
  expect(getSentTokens()).toEqual(['refresh-1', 'refresh-1']);
});

it('uses the rotated token after a restart', async () => {
  const { adapters, session, getSentTokens } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', { body: REFRESHED_SESSION });
  await session.getAccessToken('1');

  await (await startSession(adapters)).session.getAccessToken('1');

  expect(getSentTokens()).toEqual(['refresh-1', 'refresh-2']);
});

it('keeps using the stored token when its successor cannot be stored', async () => {
  const { adapters, session, getSentTokens } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', { body: REFRESHED_SESSION });
  adapters.secureStore.isFull = true;

  session.discardAccessToken(await session.getAccessToken('1'));
  await session.getAccessToken('1');

  expect(getSentTokens()).toEqual(['refresh-1', 'refresh-1']);
});

it('stays signed out when a refresh answers after sign-out', async () => {
  const { adapters, session } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', async () => {
    await session.signOut();
    return { body: REFRESHED_SESSION };
  });

  await expect(session.getAccessToken('1')).rejects.toMatchObject({ code: 'sessionChanged' });

  expect(session.getMemberUid()).toBeNull();
  expect(adapters.secureStore.entries.size).toBe(0);
});

it("keeps the next member signed in when the previous member's refresh is refused", async () => {
  const { adapters, session } = await startExpiredSession();
  adapters.http.on('POST /auth/refresh', async () => {
    await session.signIn(createSession({ member: createMember({ uid: '2' }) }));
    return createErrorResponse(401, 'invalidRefreshToken');
  });

  await expect(session.getAccessToken('1')).rejects.toThrow();

  expect(session.getMemberUid()).toBe('2');
});

it('signs out without a network', async () => {
  const { adapters, session } = await startExpiredSession();
  adapters.http.on('POST /auth/logout', 'networkError');

  await session.signOut();

  expect(adapters.http.getRequests('POST /auth/logout')[0]?.body).toEqual({
    refreshToken: 'refresh-1',
  });
  expect((await startSession(adapters)).session.getMemberUid()).toBeNull();
});
