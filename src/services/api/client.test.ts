import { createMember, createSession, createTestApp } from '../../testing/createTestApp';
import { createErrorResponse, type FakeRequest, type FakeResponse } from '../../testing/fakeHttp';

const REFRESHED_SESSION = createSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });
const OTHER_SESSION = createSession({ accessToken: 'other', member: createMember({ uid: '2' }) });

function acceptRefreshedToken({ accessToken }: FakeRequest): FakeResponse {
  return accessToken === 'access-2' ? { body: 'ok' } : createErrorResponse(401, 'unauthorized');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('errors', () => {
  it("carries the server's code and status", async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /things', createErrorResponse(409, 'conflict'));

    await expect(context.api.post('/things')).rejects.toMatchObject({
      code: 'conflict',
      status: 409,
    });
  });

  it("reports a proxy's error page as serverError", async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /things', { status: 502, body: '<html>Bad gateway</html>' });

    await expect(context.api.post('/things')).rejects.toMatchObject({ code: 'serverError' });
  });

  it('times out after 15 seconds', async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /things', 'hang');
    const onError = jest.fn();
    context.api.post('/things').catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });
});

describe('retries', () => {
  it('retries a GET after 300 ms and again after 600 ms', async () => {
    const { context, adapters } = await createTestApp();
    const responses: FakeResponse[] = ['timeout', { status: 503 }, { body: 'ok' }];
    adapters.http.on('GET /things', () => responses.shift()!);
    const response = context.api.get('/things');

    await jest.advanceTimersByTimeAsync(899);
    expect(adapters.http.getRequests('GET /things')).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);
    expect((await response).data).toBe('ok');
  });

  it('gives up after three attempts', async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('GET /things', 'networkError');
    const error = context.api.get('/things').catch((reason) => reason);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await error).toMatchObject({ code: 'networkError' });
    expect(adapters.http.getRequests('GET /things')).toHaveLength(3);
  });

  it('does not repeat a POST', async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /things', 'networkError');

    await expect(context.api.post('/things')).rejects.toMatchObject({ code: 'networkError' });
    expect(adapters.http.getRequests('POST /things')).toHaveLength(1);
  });
});

describe('authentication', () => {
  it('shares one refresh among concurrent 401 responses', async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /auth/refresh', { body: REFRESHED_SESSION });
    adapters.http.on('POST /things', acceptRefreshedToken);

    const responses = await Promise.all([1, 2, 3].map((id) => context.api.post('/things', { id })));

    expect(responses.map(({ data }) => data)).toEqual(['ok', 'ok', 'ok']);
    expect(adapters.http.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('resends the same body after a refresh', async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /auth/refresh', { body: REFRESHED_SESSION });
    adapters.http.on('POST /things', acceptRefreshedToken);

    await context.api.post('/things', [{ id: 'a' }]);

    expect(adapters.http.getRequests('POST /things')[1]?.body).toEqual([{ id: 'a' }]);
  });

  it('refreshes only once for a request that keeps getting 401', async () => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('POST /auth/refresh', { body: REFRESHED_SESSION });
    adapters.http.on('GET /things', createErrorResponse(401, 'unauthorized'));

    await expect(context.api.get('/things')).rejects.toMatchObject({ status: 401 });
    expect(adapters.http.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('passes on a 401 without a refresh while signed out', async () => {
    const { context, adapters } = await createTestApp({ member: null });
    adapters.http.on('POST /auth/login', createErrorResponse(401, 'invalidCredentials'));

    await expect(context.api.post('/auth/login')).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
    expect(adapters.http.requests).toHaveLength(1);
  });

  it.each<[string, FakeResponse]>([
    ['a 401', createErrorResponse(401, 'unauthorized')],
    ['a timeout', 'timeout'],
    ['a late success', { body: 'data of member 1' }],
  ])('abandons a request after %s once another member has signed in', async (_name, response) => {
    const { context, adapters } = await createTestApp();
    adapters.http.on('PUT /things', async () => {
      await context.session.signIn(OTHER_SESSION);
      return response;
    });
    const error = context.api.put('/things').catch((reason) => reason);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await error).toMatchObject({ code: 'sessionChanged' });
    expect(adapters.http.getRequests('PUT /things').map(({ accessToken }) => accessToken)).toEqual([
      'access-1',
    ]);
  });

  it('does not send a request that is pinned to another member', async () => {
    const { context, adapters } = await createTestApp();

    await expect(context.api.post('/things', [], { memberUid: '2' })).rejects.toMatchObject({
      code: 'sessionChanged',
    });
    expect(adapters.http.getRequests('POST /things')).toEqual([]);
  });
});
