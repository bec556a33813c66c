import { createErrorResponse } from '../../testing/fakeHttp';
import { flushPromises } from '../../testing/server/fakeServer';
import { createFieldServer, TestPhone } from '../../testing/server/testPhone';

beforeEach(() => jest.useFakeTimers());

describe('an app that is killed', () => {
  test('right after a tap sends the change once, with one message', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.engine.data.queue.store.subscribe(phone.app.stop);

    await phone.advanceStatus('1');
    expect(server.getRecord('1').parcel.status).toBe('received');
    await phone.restart();

    expect(server.getRecord('1').parcel.history).toMatchObject([{ to: 'scheduled' }]);
    expect(server.getRecord('1').messages).toHaveLength(1);
    expect(phone.listStorageKeys('queue:')).toEqual([]);
  });

  test('between the request and its response replays the change, with one message', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.http.on('POST /sync', (request) => (server.handleRequest(request), 'hang'));
    await phone.advanceStatus('1');

    phone.adapters.http.on('POST /sync', server.handleRequest);
    await phone.restart();

    expect(phone.adapters.http.getRequests('POST /sync')).toHaveLength(2);
    expect(server.getRecord('1').messages).toHaveLength(1);
    expect(phone.parcels.getParcel('1')).toEqual(server.getRecord('1').parcel);
    expect(phone.queue).toMatchObject({ pendingEntries: [], issueEntries: [] });
  });

  test('after the response still shows the change when it restarts offline', async () => {
    const phone = await TestPhone.start(createFieldServer());
    await phone.advanceStatus('1');

    await phone.setConnected(false);
    await phone.restart();

    expect(phone.parcels.getParcel('1')).toMatchObject({ status: 'scheduled', version: 2 });
    expect(phone.projects[0]?.statusTotals.scheduled.parcelCount).toBe(1);
  });
});

describe('a cold start with no network and an expired access token', () => {
  async function startOffline() {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    await phone.setConnected(false);
    server.memberUidsByAccessToken.clear();
    await phone.restart();
    return { server, phone };
  }

  test('opens the stored projects, parcels and names', async () => {
    const { phone } = await startOffline();

    expect(phone.projects).toMatchObject([{ id: '100', isOnDevice: true }]);
    expect(phone.parcels.loadState).toBe('ready');
    expect(phone.parcels.shapes).toHaveLength(3);
    expect(phone.engine.data.directoryStore.getState().members).toHaveLength(1);
    expect(phone.status.isOnline).toBe(false);
  });

  test('syncs unprompted on reconnect', async () => {
    const { server, phone } = await startOffline();
    await phone.advanceStatus('1');

    await phone.setConnected(true);

    expect(server.getRecord('1').parcel.status).toBe('scheduled');
    expect(phone.status.isOnline).toBe(true);
  });

  test('syncs by its backoff when the connected flag never turns true', async () => {
    const { server, phone } = await startOffline();
    await phone.advanceStatus('1');

    phone.adapters.http.fallbackHandler = server.handleRequest;
    await jest.advanceTimersByTimeAsync(15_000);

    expect(server.getRecord('1').parcel.status).toBe('scheduled');
  });
});

describe('a token refresh', () => {
  test.each([
    ['times out', 'timeout' as const],
    ['returns 503', createErrorResponse(503, 'unavailable')],
  ])('that %s keeps the member signed in and the change queued', async (_name, response) => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    server.memberUidsByAccessToken.clear();
    phone.adapters.http.on('POST /auth/refresh', response);

    await phone.advanceStatus('1');

    expect(phone.app.context.session.getMemberUid()).toBe('2');
    expect(phone.queue.pendingEntries).toHaveLength(1);
  });

  test('whose response is lost succeeds on the retry', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    const { http } = phone.adapters;
    server.memberUidsByAccessToken.clear();
    http.on('POST /auth/refresh', (request) => (server.handleRequest(request), 'timeout'));
    await phone.advanceStatus('1');

    http.on('POST /auth/refresh', server.handleRequest);
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.getRecord('1').parcel.status).toBe('scheduled');
  });
});

describe('a connected network whose requests hang', () => {
  async function startHanging() {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.http.fallbackHandler = () => 'hang';
    await phone.advanceStatus('1');
    return { server, phone };
  }

  test('still stores and shows further changes', async () => {
    const { phone } = await startHanging();

    await phone.advanceStatus('2');

    expect(phone.parcels.getParcel('2')).toMatchObject({ status: 'scheduled', isPending: true });
  });

  test('counts as offline after the 15 s timeout', async () => {
    const { phone } = await startHanging();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(phone.status.isOnline).toBe(false);
  });

  test('delivers the change within 30 s of recovering', async () => {
    const { server, phone } = await startHanging();
    await jest.advanceTimersByTimeAsync(600_000);

    phone.adapters.http.fallbackHandler = server.handleRequest;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(server.getRecord('1').messages).toHaveLength(1);
    expect(phone.queue.pendingEntries).toEqual([]);
  });

  test('does not delay a stored project from opening', async () => {
    const { phone } = await startHanging();

    await phone.restart();

    expect(phone.parcels.loadState).toBe('ready');
  });
});

test('a failing flush is retried after 1, 2, 4, 8 and then every 15 s', async () => {
  const phone = await TestPhone.start(createFieldServer());
  const attemptTimes: number[] = [];
  const startTime = Date.now();
  phone.adapters.http.on('POST /sync', () => {
    attemptTimes.push((Date.now() - startTime) / 1000);
    return createErrorResponse(500, 'serverError');
  });

  await phone.advanceStatus('1');
  await jest.advanceTimersByTimeAsync(45_000);

  expect(attemptTimes).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

test('returning to the foreground flushes without waiting for the backoff', async () => {
  const server = createFieldServer();
  const phone = await TestPhone.start(server);
  phone.adapters.http.on('POST /sync', 'timeout');
  await phone.advanceStatus('1');

  phone.adapters.http.on('POST /sync', server.handleRequest);
  phone.adapters.appState.setForeground(true);
  await flushPromises();

  expect(phone.queue.pendingEntries).toEqual([]);
});

test("a captive portal's page removes no item and replaces no data", async () => {
  const phone = await TestPhone.start(createFieldServer());
  phone.adapters.http.fallbackHandler = ({ path }) =>
    path === '/me' ? 'networkError' : { body: '<html>Wi-Fi login</html>' };

  await phone.advanceStatus('1');
  await phone.syncNow();

  expect(phone.queue.pendingEntries).toHaveLength(1);
  expect(phone.projects).toHaveLength(1);
  expect(phone.parcels.shapes).toHaveLength(3);
});

test('losing the network while a page is being stored counts as offline', async () => {
  const phone = await TestPhone.start(createFieldServer());
  const { network, storage } = phone.adapters;
  jest.spyOn(storage, 'multiSet').mockImplementation(async () => network.setConnected(false));

  await phone.engine.pullParcels('100');

  expect(phone.status.isOnline).toBe(false);
});
