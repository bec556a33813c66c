import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createErrorResponse } from '../../testing/fakeHttp';
import { createParcel } from '../../testing/server/createRecords';
import { flushPromises } from '../../testing/server/fakeServer';
import { createFieldServer, OPERATOR, TestPhone } from '../../testing/server/testPhone';

const PULL_ROUTE = 'GET /projects/100/parcels';

beforeEach(() => jest.useFakeTimers());

function listParcelIds(phone: TestPhone) {
  return phone.parcels.shapes.map(({ id }) => id).sort();
}

describe('downloads', () => {
  test('sign-in stores every unfinished project without opening it', async () => {
    const server = createFieldServer();
    server.addParcel({ projectId: server.addProject().id, status: 'completed' });
    server.addParcel({ projectId: server.addProject().id });

    const phone = new TestPhone(await server.startApp());

    expect(phone.projects.map(({ isOnDevice }) => isOnDevice)).toEqual([true, false, true]);
    expect(phone.engine.data.getProjectParcels('100').isLoaded()).toBe(false);
  });

  test('a paged download reports its progress and publishes the shapes once', async () => {
    const server = createFieldServer(5, 'completed');
    server.pageSize = 2;
    const phone = new TestPhone(await server.startApp());
    const [counts, shapeArrays] = [new Set(), new Set()];
    phone.engine.data.getProjectParcels('100').store.subscribe((state) => {
      if (state.downloadedCount > 0)
        counts.add(`${state.downloadedCount}/${state.downloadTotalCount}`);
      if (state.shapes.length > 0) shapeArrays.add(state.shapes);
    });

    await phone.openProject();

    expect([...counts]).toEqual(['2/5', '4/5', '5/5']);
    expect(shapeArrays.size).toBe(1);
  });

  test('an interrupted download resumes from its stored cursor', async () => {
    const server = createFieldServer(5);
    server.pageSize = 2;
    const adapters = createFakeAdapters();
    adapters.http.on(PULL_ROUTE, (request) =>
      request.params.since ? 'timeout' : server.handleRequest(request),
    );
    const phone = await TestPhone.start(server, OPERATOR, adapters);
    expect(phone.parcels).toMatchObject({ loadState: 'failed', shapes: { length: 2 } });

    adapters.http.on(PULL_ROUTE, server.handleRequest);
    await phone.restart();

    expect(phone.parcels).toMatchObject({ loadState: 'ready', shapes: { length: 5 } });
    expect(
      adapters.http.getRequests(PULL_ROUTE).filter(({ params }) => !params.since),
    ).toHaveLength(1);
  });

  test('an import into a stored project is incomplete until its last page', async () => {
    const server = createFieldServer(0);
    const phone = await TestPhone.start(server, {});
    server.pageSize = 1;
    [1, 2].forEach(() => server.addParcel());
    const respond = jest.fn().mockImplementationOnce(server.handleRequest).mockReturnValue('hang');
    phone.adapters.http.on(PULL_ROUTE, respond);

    void phone.engine.pullParcels('100');
    await flushPromises();

    expect(phone.parcels.loadState).toBe('downloading');
    expect(phone.projects[0]?.isOnDevice).toBe(false);
  });

  test('a change is sent between the pages of a download', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    const { http } = phone.adapters;
    server.pageSize = 1;
    ['2', '3'].forEach((id) => server.updateParcel(id, { note: '확인' }));
    http.on(PULL_ROUTE, async (request) => {
      await phone.actions.advanceStatus('1', 'received');
      return server.handleRequest(request);
    });
    http.requests.length = 0;

    await phone.engine.pullParcels('100');

    expect(http.requests[1]?.path).toBe('/sync');
  });

  test('a project that is not on the device fails to open offline, then loads unprompted', async () => {
    const phone = new TestPhone(await createFieldServer(3, 'completed').startApp());
    await phone.setConnected(false);
    await phone.openProject();
    expect(phone.parcels).toMatchObject({ loadState: 'failed', error: { code: 'networkError' } });

    await phone.setConnected(true);

    expect(phone.parcels).toMatchObject({ loadState: 'ready', error: null });
  });
});

describe('shapes', () => {
  test('keep their identity through a tap, its result and a delta of mutable fields', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    const { shapes } = phone.parcels;

    await phone.advanceStatus('1');
    server.updateParcel('2', { note: '확인', assignee: '2' });
    await phone.syncNow();

    expect(phone.parcels.getParcel('2')?.note).toBe('확인');
    expect(phone.parcels.shapes).toBe(shapes);
  });

  test.each([{ geometry: createParcel(9).geometry }, { ownerName: '최영길' }])(
    'follow a re-upload',
    async (changes) => {
      const server = createFieldServer();
      const phone = await TestPhone.start(server);

      server.updateParcel('1', changes);
      await phone.syncNow();

      expect(phone.parcels.shapes[0]).toMatchObject(changes);
    },
  );
});

test('a snapshot lists the parcels that have changed since an earlier one', async () => {
  const phone = await TestPhone.start(createFieldServer());
  const { version } = phone.parcels;

  await phone.advanceStatus('2');

  expect(phone.parcels.getChangedIds(version)).toEqual(['2']);
});

describe('scope', () => {
  test('reassigned and removed parcels disappear, also from storage', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    server.updateParcel('1', { assignee: '3' });
    server.removeParcel('2');

    await phone.syncNow();
    await phone.setConnected(false);
    await phone.restart();

    expect(listParcelIds(phone)).toEqual(['3']);
  });

  test('a reassigned parcel stays until its pending change has been delivered', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    phone.adapters.http.on('POST /sync', createErrorResponse(500, 'serverError'));
    await phone.advanceStatus('1');
    server.updateParcel('1', { assignee: '3' });
    await phone.syncNow();
    await phone.restart();
    expect(phone.parcels.getParcel('1')).toMatchObject({ status: 'scheduled', isPending: true });

    phone.adapters.http.on('POST /sync', server.handleRequest);
    await phone.syncNow();

    expect(server.getRecord('1').parcel.status).toBe('scheduled');
    expect(listParcelIds(phone)).toEqual(['2', '3']);
  });

  test('a change of work team replaces the parcels', async () => {
    const server = createFieldServer();
    server.addParcel({ assignedTeam: '21' });
    const phone = await TestPhone.start(server);

    server.addMember({ uid: '2', workTeamId: '21' });
    await phone.syncNow();
    expect(listParcelIds(phone)).toEqual(['4']);
    await phone.setConnected(false);
    await phone.restart();

    expect(listParcelIds(phone)).toEqual(['4']);
  });

  test("a change of role deletes the previous role's cache, even offline", async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);
    await phone.setConnected(false);

    await phone.app.context.session.updateMember(
      server.addMember({ uid: '2', role: 'collaborator' }),
    );
    await phone.openProject();

    expect(phone.listStorageKeys('cache:')).toEqual([]);
    expect(phone.parcels.shapes).toEqual([]);
  });

  test('a deleted project is removed from the device', async () => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server);

    server.projects.clear();
    await phone.syncNow();

    expect(phone.parcels).toMatchObject({ loadState: 'notFound', shapes: [] });
    expect(phone.listStorageKeys('cache:v1:2:10:operator:project:')).toEqual([]);
  });

  test("a proxy's 404 removes nothing", async () => {
    const phone = await TestPhone.start(createFieldServer());
    phone.adapters.http.on(PULL_ROUTE, { status: 404, body: 'Not Found' });

    await phone.syncNow();

    expect(phone.parcels).toMatchObject({ loadState: 'ready', shapes: { length: 3 } });
  });
});

test('a stale page does not overwrite a newer parcel', async () => {
  const server = createFieldServer();
  const stalePage = server.getParcelPage(server.addMember(OPERATOR), '100');
  const phone = await TestPhone.start(server);
  await phone.advanceStatus('1');
  phone.adapters.http.on(PULL_ROUTE, { body: stalePage });

  await phone.syncNow();

  expect(phone.parcels.getParcel('1')?.status).toBe('scheduled');
});

test.each([
  ['admin', 1000],
  ['operator', 5000],
] as const)(
  "a burst of signals pulls an %s's open project after the jitter and again %i ms later",
  async (role, intervalMs) => {
    const server = createFieldServer();
    const phone = await TestPhone.start(server, { ...OPERATOR, role });
    const { http, webSocket } = phone.adapters;
    http.requests.length = 0;
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);

    for (const note of ['1', '2', '3']) {
      server.updateParcel('1', { note });
      webSocket.getLatestConnection().receiveFrame({ type: 'parcels', projectId: '100' });
      await jest.advanceTimersByTimeAsync(0);
    }
    await jest.advanceTimersByTimeAsync(intervalMs - 1);
    expect(phone.parcels.getParcel('1')?.note).toBe('1');
    // A timer of 0 ms that another timer starts fires in the next millisecond.
    await jest.advanceTimersByTimeAsync(2);
    random.mockRestore();

    expect(phone.parcels.getParcel('1')?.note).toBe('3');
    expect(http.getRequests(PULL_ROUTE)).toHaveLength(2);
  },
);

test('without live updates the app polls every minute', async () => {
  const server = createFieldServer();
  const phone = await TestPhone.start(server);

  server.updateParcel('1', { note: '확인' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.parcels.getParcel('1')?.note).toBe('확인');
});

describe('progress', () => {
  test('includes pending changes and their undo', async () => {
    const phone = await TestPhone.start(createFieldServer(4, 'started'));
    await phone.setConnected(false);

    await phone.advanceStatus('1');
    await phone.advanceStatus('2');
    await phone.undoLastChange('2');

    expect(phone.projects).toMatchObject([{ progressPercent: '25.0', pendingCount: 3 }]);
    expect(phone.parcels.ownProgress.progressPercent).toBe('25.0');
  });

  test('holds between the acknowledgement and the next project list', async () => {
    const phone = await TestPhone.start(createFieldServer(4, 'started'));
    phone.adapters.http.on('GET /projects', 'timeout');

    await phone.advanceStatus('1');

    expect(phone.projects).toMatchObject([{ progressPercent: '25.0', pendingCount: 0 }]);
  });
});
