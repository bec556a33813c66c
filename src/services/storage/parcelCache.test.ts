import { createFakeAdapters } from '../../testing/createFakeAdapters';
import type { FakeStorageAdapter } from '../../testing/fakeStorage';
import { createFieldServer, OPERATOR, TestPhone } from '../../testing/server/testPhone';

const PROJECT_PREFIX = 'cache:v1:2:10:operator:project:100:';

beforeEach(() => jest.useFakeTimers());

/** Writes key by key, as iOS does, and fails at the first one that `isAllowed` refuses. */
function restrictWrites(storage: FakeStorageAdapter, isAllowed: (key: string) => boolean) {
  return jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
    for (const [key, value] of entries) {
      if (!isAllowed(key)) throw new Error('database or disk is full');
      storage.entries.set(key, value);
    }
  });
}

function limitKeyCount(storage: FakeStorageAdapter) {
  const { entries } = storage;
  const maxKeyCount = entries.size;
  restrictWrites(storage, (key) => entries.has(key) || entries.size < maxKeyCount);
}

function createLargeGeometry() {
  const ring = Array.from({ length: 10_000 }, (_, index) => [126.1234567, 35.1234567 + index]);
  return { type: 'Polygon' as const, coordinates: [ring] };
}

describe('full storage', () => {
  test('reports the failure and leaves the parcel unchanged', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.storage.isFull = true;

    expect(await phone.advanceStatus('1')).toBe('storageFull');

    expect(phone.status.isStorageFull).toBe(true);
    expect(phone.parcels.getParcel('1')).toEqual(server.getRecord('1').parcel);
    expect(phone.adapters.http.getRequests('POST /sync')).toEqual([]);
    expect(phone.projects[0]?.isOnDevice).toBe(true);
  });

  test('evicts the project that ended first to store a change', async () => {
    const server = createFieldServer();
    server.addParcel({ projectId: server.addProject({ endDate: '2027-09-01' }).id });
    server.addParcel({ projectId: server.addProject({ endDate: '2027-07-01' }).id });
    const phone = await TestPhone.start(server, {});
    await phone.setConnected(false);
    limitKeyCount(phone.adapters.storage);

    expect(await phone.advanceStatus('1')).toBe('saved');

    expect(phone.projects.map(({ isOnDevice }) => isOnDevice)).toEqual([true, true, false]);
  });

  test('evicts a finished project to store an unfinished one', async () => {
    const server = createFieldServer(3, 'completed');
    const phone = await TestPhone.start(server, {});
    limitKeyCount(phone.adapters.storage);

    server.addParcel({ projectId: server.addProject().id });
    await phone.syncNow();

    expect(phone.projects.map(({ isOnDevice }) => isOnDevice)).toEqual([false, true]);
  });

  test('still shows a downloaded project, and stores it once there is space', async () => {
    const server = createFieldServer(5);
    server.pageSize = 2;
    const adapters = createFakeAdapters();
    adapters.storage.isFull = true;
    const phone = await TestPhone.start(server, OPERATOR, adapters);
    expect(phone.parcels.shapes).toHaveLength(5);
    expect(phone.projects[0]?.isOnDevice).toBe(false);

    adapters.storage.isFull = false;
    await phone.syncNow();
    await phone.setConnected(false);
    await phone.restart();

    expect(phone.parcels).toMatchObject({ loadState: 'ready', shapes: { length: 5 } });
  });
});

test('a status change rewrites one attributes chunk and no geometry', async () => {
  const phone = await TestPhone.start(createFieldServer(450));
  const writtenKeys: string[] = [];
  restrictWrites(phone.adapters.storage, (key) => writtenKeys.push(key) > 0);

  await phone.advanceStatus('250');

  const chunkKeys = writtenKeys.filter((key) => key.startsWith(PROJECT_PREFIX));
  expect(chunkKeys).toEqual([`${PROJECT_PREFIX}attributes:1`]);
});

test('no value exceeds 512 KB, even when a re-upload enlarges the geometries', async () => {
  const server = createFieldServer(5);
  const phone = await TestPhone.start(server);

  server.records.forEach((_, id) => server.updateParcel(id, { geometry: createLargeGeometry() }));
  await phone.syncNow();

  const lengths = [...phone.adapters.storage.entries.values()].map((value) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(512 * 1024);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a crash after %i writes of a delta is repaired by the next pull',
  async (allowedWriteCount) => {
    const server = createFieldServer(201);
    const phone = await TestPhone.start(server);
    server.removeParcel('1');
    server.updateParcel('2', { geometry: createLargeGeometry() });
    server.updateParcel('3', { geometry: createLargeGeometry() });
    server.updateParcel('201', { note: '확인' });
    server.addParcel({ assignee: '2' });
    let writeCount = 0;
    const writeSpy = restrictWrites(
      phone.adapters.storage,
      () => ++writeCount <= allowedWriteCount,
    );
    await phone.engine.pullParcels('100');

    phone.app.stop();
    writeSpy.mockRestore();
    await phone.restart();
    await phone.setConnected(false);
    await phone.restart();

    const expectedParcels = server.getParcelPage(server.addMember(OPERATOR), '100').parcels;
    expect(phone.parcels.shapes).toHaveLength(201);
    expect(expectedParcels.map(({ id }) => phone.parcels.getParcel(id))).toEqual(expectedParcels);
  },
);

test('a damaged chunk leaves the others usable offline, and is downloaded again', async () => {
  const phone = await TestPhone.start(createFieldServer(250));
  await phone.setConnected(false);
  phone.adapters.storage.entries.set(`${PROJECT_PREFIX}geometry:1`, '[["201",');
  await phone.restart();
  expect(phone.parcels).toMatchObject({ loadState: 'failed', shapes: { length: 200 } });

  await phone.setConnected(true);

  expect(phone.parcels).toMatchObject({ loadState: 'ready', shapes: { length: 250 } });
});

test('a cache in another format is deleted', async () => {
  const adapters = createFakeAdapters();
  adapters.storage.entries.set('cache:v0:2:10:operator:projects', '[]');

  const phone = await TestPhone.start(createFieldServer(), OPERATOR, adapters);

  expect(phone.listStorageKeys('cache:v0:')).toEqual([]);
});

test('a sign-out during a download leaves nothing in the cache', async () => {
  const server = createFieldServer(450, 'completed');
  const phone = new TestPhone(await server.startApp({ member: OPERATOR }));
  restrictWrites(phone.adapters.storage, (key) => {
    if (key.endsWith('geometry:1')) void phone.app.context.session.signOut();
    return true;
  });

  await phone.openProject();

  expect(phone.listStorageKeys('cache:')).toEqual([]);
});
