import { createSession, createTestApp } from '../../testing/createTestApp';

async function startLiveUpdates() {
  const { context, adapters } = await createTestApp();
  const listener = jest.fn();
  context.live.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  const { webSocket } = adapters;
  webSocket.getLatestConnection().accept();
  return {
    adapters,
    context,
    listener,
    webSocket,
    isLive: () => context.live.store.getState().isLive,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('authenticates in the first frame, not in the URL', async () => {
  const { webSocket, isLive } = await startLiveUpdates();

  expect(webSocket.connections).toMatchObject([
    { url: 'wss://api.skydure.test/live', sentFrames: [{ accessToken: 'access-1' }] },
  ]);
  expect(isLive()).toBe(true);
});

it('passes on events but not pings or unknown types', async () => {
  const { webSocket, listener } = await startLiveUpdates();

  for (const type of ['ping', 'weather', 'parcels']) {
    webSocket.getLatestConnection().receiveFrame({ type, projectId: '7' });
  }

  expect(listener.mock.calls).toEqual([
    [{ type: 'ready', projectId: null }],
    [{ type: 'parcels', projectId: '7' }],
  ]);
});

it('refreshes the token after close code 4401', async () => {
  const { adapters, webSocket } = await startLiveUpdates();
  adapters.http.on('POST /auth/refresh', { body: createSession({ accessToken: 'access-2' }) });

  webSocket.getLatestConnection().closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(500);
  webSocket.getLatestConnection().accept();

  expect(webSocket.connections[1]?.sentFrames).toEqual([{ accessToken: 'access-2' }]);
});

it('doubles the reconnect delay up to 15 seconds', async () => {
  const { webSocket } = await startLiveUpdates();

  for (const delayMs of [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]) {
    const connection = webSocket.getLatestConnection();
    connection.closeFromServer(1006);
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(webSocket.getLatestConnection()).toBe(connection);
    await jest.advanceTimersByTimeAsync(1);
    expect(webSocket.getLatestConnection()).not.toBe(connection);
  }
});

it('drops a connection that has been silent for 45 seconds', async () => {
  const { webSocket, isLive } = await startLiveUpdates();
  await jest.advanceTimersByTimeAsync(20_000);
  webSocket.getLatestConnection().receiveFrame({ type: 'ping' });

  await jest.advanceTimersByTimeAsync(44_999);
  expect(isLive()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(isLive()).toBe(false);
});

it('disconnects in the background and reconnects in the foreground', async () => {
  const { adapters, webSocket } = await startLiveUpdates();

  adapters.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);
  adapters.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(webSocket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('stays disconnected after sign-out', async () => {
  const { context, webSocket } = await startLiveUpdates();

  await context.session.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(webSocket.connections.map(({ isClosed }) => isClosed)).toEqual([true]);
});
