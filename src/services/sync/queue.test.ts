import { createErrorResponse, type FakeResponse } from '../../testing/fakeHttp';
import { flushPromises } from '../../testing/server/fakeServer';
import {
  createFieldServer,
  OPERATOR,
  OTHER_OPERATOR,
  TestPhone,
} from '../../testing/server/testPhone';

beforeEach(() => jest.useFakeTimers());

function delayResponse(response: FakeResponse) {
  return new Promise<FakeResponse>((resolve) => setTimeout(resolve, 500, response));
}

async function startOffline(parcelCount?: number) {
  const server = createFieldServer(parcelCount);
  const phone = await TestPhone.start(server);
  await phone.setConnected(false);
  return { server, phone };
}

describe('concurrent work', () => {
  test('an item enqueued during a flush is sent by the next request', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.http.on('POST /sync', (request) => delayResponse(server.handleRequest(request)));
    await phone.advanceStatus('1');
    await phone.advanceStatus('1');

    await jest.advanceTimersByTimeAsync(500);
    expect(phone.parcels.getParcel('1')).toMatchObject({ status: 'started', isPending: true });
    await jest.advanceTimersByTimeAsync(500);

    expect(server.getRecord('1').parcel.status).toBe('started');
    expect(phone.listStorageKeys('queue:')).toEqual([]);
  });

  test('two taps on one parcel in the same tick advance it once', async () => {
    const { phone } = await startOffline();

    const taps = [1, 2].map(() => phone.actions.advanceStatus('1', 'received'));

    expect(await Promise.all(taps)).toEqual(['saved', 'ignored']);
    expect(phone.parcels.getParcel('1')?.status).toBe('scheduled');
  });

  test('taps on two parcels in the same tick are both stored', async () => {
    const { phone } = await startOffline();

    await Promise.all(['1', '2'].map((id) => phone.actions.advanceStatus(id, 'received')));
    await phone.restart();

    expect(phone.parcels.progress.statusTotals.scheduled.parcelCount).toBe(2);
  });

  test('a pull that lands while an item is pending does not hide it', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.http.on('POST /sync', createErrorResponse(500, 'serverError'));
    await phone.advanceStatus('1');

    server.updateParcel('1', { note: '전깃줄' });
    await phone.syncNow();

    const expected = { status: 'scheduled', note: '전깃줄', isPending: true };
    expect(phone.parcels.getParcel('1')).toMatchObject(expected);
  });

  test('a pull that already contains the pending item shows its event once', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.http.on('POST /sync', (request) => {
      server.handleRequest(request);
      return createErrorResponse(502, 'serverError');
    });
    await phone.advanceStatus('1');

    await phone.syncNow();

    expect(phone.parcels.getParcel('1')).toMatchObject({ version: 2, history: [{ by: '2' }] });
  });
});

describe('order', () => {
  test('follows the taps across restarts, even when the clock goes back', async () => {
    const { server, phone } = await startOffline();
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await phone.advanceStatus('1');
      phone.adapters.clock.advance(-3_600_000);
      await phone.restart();
    }
    const { storage } = phone.adapters;
    storage.getAllKeys = async () => [...storage.entries.keys()].reverse();
    await phone.restart();

    await phone.setConnected(true);

    const statuses = server.getRecord('1').parcel.history.map(({ to }) => to);
    expect(statuses).toEqual(['scheduled', 'started', 'completed']);
  });

  test('a long queue goes out in batches of 100', async () => {
    const { phone } = await startOffline(250);
    await Promise.all(phone.parcels.shapes.map(({ id }) => phone.actions.saveNote(id, '확인')));
    await flushPromises();
    phone.adapters.http.requests.length = 0;

    await phone.setConnected(true);

    const requests = phone.adapters.http.getRequests('POST /sync');
    expect(requests.map(({ body }) => body.length)).toEqual([100, 100, 50]);
  });

  test('a batch never separates a change from its undo, which would let its message go', async () => {
    const { server, phone } = await startOffline();
    for (let index = 0; index < 99; index += 1) await phone.actions.saveNote('1', `메모 ${index}`);
    await phone.advanceStatus('2');
    await phone.advanceStatus('3');
    await phone.undoLastChange('2');
    await phone.undoLastChange('3');
    phone.adapters.http.on('POST /sync', (request) => {
      phone.adapters.http.on('POST /sync', 'networkError');
      return server.handleRequest(request);
    });

    await phone.setConnected(true);

    const statuses = ['2', '3'].map((id) => server.getRecord(id).parcel.status);
    expect(statuses).toEqual(['received', 'received']);
  });
});

describe('a bad item in the middle of a batch', () => {
  async function queueThreeItems(middleNote: string) {
    const { server, phone } = await startOffline();
    await phone.advanceStatus('1');
    await phone.actions.saveNote('2', middleNote);
    await phone.advanceStatus('3');
    const listStatuses = () => ['1', '3'].map((id) => server.getRecord(id).parcel.status);
    return { server, phone, listStatuses };
  }

  test('that is rejected blocks no other, and stays listed until dismissed', async () => {
    const { server, phone, listStatuses } = await queueThreeItems('전깃줄');
    server.records.delete('2');

    await phone.setConnected(true);
    await phone.restart();

    expect(listStatuses()).toEqual(['scheduled', 'scheduled']);
    expect(phone.queue.issueEntries).toMatchObject([
      { parcelLabel: '죽산리 412-2', outcome: { result: 'rejected', reason: 'parcelNotFound' } },
    ]);
    await phone.engine.data.queue.dismiss(phone.queue.issueEntries[0]!.item.id);
    expect(phone.listStorageKeys('queue:')).toEqual([]);
  });

  test('that is malformed blocks no other, and leaves its parcel on the map', async () => {
    const { phone, listStatuses } = await queueThreeItems('가'.repeat(1001));

    await phone.setConnected(true);

    expect(listStatuses()).toEqual(['scheduled', 'scheduled']);
    expect(phone.queue.issueEntries).toMatchObject([{ outcome: { reason: 'malformedItem' } }]);
    expect(phone.parcels.getParcel('2')?.note).toBe('');
  });

  test('that makes the server refuse the whole request is rejected alone', async () => {
    const { server, phone, listStatuses } = await queueThreeItems('unparsable');
    phone.adapters.http.on('POST /sync', (request) =>
      JSON.stringify(request.body).includes('unparsable')
        ? createErrorResponse(422, 'invalidRequest')
        : server.handleRequest(request),
    );

    await phone.setConnected(true);

    expect(listStatuses()).toEqual(['scheduled', 'scheduled']);
    expect(phone.queue.issueEntries).toMatchObject([{ item: { kind: 'note' } }]);
  });

  test.each([
    ['is truncated', (value: string) => value.slice(0, 20)],
    ['has a newer format', (value: string) => value.replace('Version":1', 'Version":2')],
  ])('that %s in storage blocks no other, and is reported and kept', async (_name, damage) => {
    const { phone, listStatuses } = await queueThreeItems('전깃줄');
    const { entries } = phone.adapters.storage;
    const key = phone.listStorageKeys('queue:')[1]!;
    entries.set(key, damage(entries.get(key)!));

    await phone.restart();
    await phone.setConnected(true);

    expect(listStatuses()).toEqual(['scheduled', 'scheduled']);
    expect(phone.queue.unreadableIds).toHaveLength(1);
    expect(phone.listStorageKeys('queue:')).toEqual([key]);
  });

  test('whose row fails to be read blocks no other', async () => {
    const { phone, listStatuses } = await queueThreeItems('전깃줄');
    const { storage } = phone.adapters;
    const key = phone.listStorageKeys('queue:')[1]!;
    const readKeys = storage.multiGet.bind(storage);
    storage.multiGet = (keys) =>
      keys.includes(key) ? Promise.reject(new Error('Row too big')) : readKeys(keys);

    await phone.restart();
    await phone.setConnected(true);

    expect(listStatuses()).toEqual(['scheduled', 'scheduled']);
    expect(phone.queue.unreadableIds).toHaveLength(1);
  });
});

test('a 403 for the whole request keeps the items and reports the error', async () => {
  const phone = await TestPhone.start(createFieldServer());
  phone.adapters.http.on('POST /sync', createErrorResponse(403, 'forbidden'));

  await phone.advanceStatus('1');

  expect(phone.queue.pendingEntries).toHaveLength(1);
  expect(phone.status).toMatchObject({ isOnline: true, flushError: { code: 'forbidden' } });
});

describe('a forced sign-out with pending items', () => {
  async function forceSignOut() {
    const { server, phone } = await startOffline();
    await phone.advanceStatus('1');
    server.memberUidsByAccessToken.clear();
    server.memberUidsByRefreshToken.clear();
    await phone.setConnected(true);
    return { server, phone, session: phone.app.context.session };
  }

  test('clears the cache and keeps the queue', async () => {
    const { phone, session } = await forceSignOut();

    expect(session.getMemberUid()).toBeNull();
    expect(phone.listStorageKeys('cache:')).toEqual([]);
    expect(phone.listStorageKeys('queue:')).toHaveLength(1);
  });

  test('syncs them when the same member signs in after a restart', async () => {
    const { server, phone } = await forceSignOut();
    phone.app.stop();

    await TestPhone.start(server, OPERATOR, phone.adapters);

    expect(server.getRecord('1').parcel).toMatchObject({ status: 'scheduled', updatedBy: '2' });
  });

  test('neither shows nor sends them for another member', async () => {
    const { server, phone, session } = await forceSignOut();

    await session.signIn(server.createSession(OTHER_OPERATOR));
    await phone.openProject();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.queue.pendingEntries).toEqual([]);
    expect(phone.parcels.getParcel('1')?.status).toBe('received');
    expect(server.getRecord('1').parcel.history).toEqual([]);
    expect(phone.listStorageKeys('queue:2:')).toHaveLength(1);
  });
});

test("a flush in flight is not retried with the next member's token", async () => {
  const server = createFieldServer();
  const phone = await TestPhone.start(server);
  const { session } = phone.app.context;
  phone.adapters.http.on('POST /sync', () => delayResponse(createErrorResponse(401, 'expired')));
  await phone.advanceStatus('1');

  await session.signOut();
  await session.signIn(server.createSession(OTHER_OPERATOR));
  await jest.advanceTimersByTimeAsync(60_000);

  const tokens = phone.adapters.http.getRequests('POST /sync').map((sent) => sent.accessToken);
  expect(tokens).toEqual(['access-1']);
});

test("clearing removes only the member's own entries", async () => {
  const { phone } = await startOffline();
  await phone.advanceStatus('1');
  phone.adapters.storage.entries.set('queue:21:item', '{}');

  await phone.engine.data.queue.clear();

  expect(phone.listStorageKeys('queue:')).toEqual(['queue:21:item']);
});
