import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addToTally, createTally, summarizeTally } from '../../domain/progress';
import { createTestApp, type TestApp } from '../../testing/createTestApp';
import { createErrorResponse, type FakeResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { FakeServer, flushPromises } from '../../testing/server/fakeServer';
import type { Parcel } from '../../types/parcel';

let server: FakeServer;

function summarizeParcels(parcels: Parcel[]) {
  const tally = createTally();
  parcels.forEach((parcel) => addToTally(tally, parcel, 1));
  return summarizeTally(tally);
}

function summarizeGroups(parcels: Parcel[], field: 'assignee' | 'assignedTeam') {
  return [...new Set(parcels.map((parcel) => parcel[field]))].map((id) => ({
    id,
    ...summarizeParcels(parcels.filter((parcel) => parcel[field] === id)),
  }));
}

function buildDashboard({ projectId, teamId }: Record<string, unknown>) {
  const projects = [...server.projects.values()]
    .filter(({ id }) => !projectId || id === projectId)
    .map(({ id, name }) => {
      const parcels = [...server.records.values()]
        .map(({ parcel }) => parcel)
        .filter((parcel) => parcel.projectId === id && (!teamId || parcel.assignedTeam === teamId));
      const workTeams = summarizeGroups(parcels, 'assignedTeam');
      const operators = summarizeGroups(parcels, 'assignee');
      return { id, name, ...summarizeParcels(parcels), workTeams, operators };
    });
  return { projects };
}

beforeEach(() => {
  server = new FakeServer();
  server.addRoute('GET /dashboard', ({ params }) => ({ body: buildDashboard(params) }));
  server.addMember({ uid: '2', displayName: '이준호', role: 'operator' });
  server.workTeams.push({ id: '50', name: '1팀' }, { id: '51', name: '2팀' });
  server.addProject();
  server.addProject({ name: '부량면 공동방제' });
  server.addParcel({ areaM2: '3000.00' });
  server.addParcel({ areaM2: '2000.00', assignee: '2', assignedTeam: '50', status: 'completed' });
  server.addParcel({ areaM2: '1000.00', assignee: '77', assignedTeam: '50', status: 'started' });
  server.addParcel({ projectId: '101', assignedTeam: '50', status: 'completed' });
  server.addParcel({ projectId: '101' });
});

async function openDashboard(app?: TestApp, projectId = '100') {
  const startedApp = await renderApp({
    app: app ?? (await server.startApp()),
    routes: [{ name: 'Project', params: { projectId, screen: 'Dashboard' } }],
  });
  await act(flushPromises);
  return startedApp;
}

async function expectProgress(text: string) {
  await waitFor(() => expect(screen.getByTestId('dashboard-progress')).toHaveTextContent(text));
}

async function acceptConnection({ adapters }: TestApp) {
  act(() => adapters.webSocket.getLatestConnection().accept());
  await screen.findByText('Live');
  await act(flushPromises);
}

async function sendSignal({ adapters }: TestApp) {
  const signal = { type: 'parcels', projectId: '100' };
  act(() => adapters.webSocket.getLatestConnection().receiveFrame(signal));
  await act(flushPromises);
}

function listRowNames() {
  return screen.getAllByRole('progressbar').map(({ props }) => props.accessibilityLabel);
}

test('shows the progress by area, and the count and area of each status', async () => {
  await openDashboard();

  await expectProgress('33.3%');
  expect(screen.getByTestId('dashboard-completed')).toHaveTextContent(/605pyeong1 parcel$/);
  expect(screen.getByTestId('dashboard-scheduled')).toHaveTextContent(/0pyeong0 parcels$/);
});

test('lists work teams, operators and other projects, with the unassigned rows last', async () => {
  await openDashboard();
  await expectProgress('33.3%');

  expect(listRowNames()).toEqual([
    '1팀',
    'No work team',
    '이준호',
    'Former member',
    'Unassigned',
    '부량면 공동방제',
  ]);
  expect(screen.getByTestId('progress-1팀')).toHaveTextContent('1팀605 / 908 pyeong66.6%');
});

test('the team filter narrows every figure', async () => {
  await openDashboard();

  fireEvent.press(await screen.findByRole('button', { name: '1팀' }));

  await expectProgress('66.6%');
  expect(await screen.findByTestId('progress-부량면 공동방제')).toHaveTextContent(/100.0%/);
  expect(listRowNames()).toEqual(['이준호', 'Former member', '부량면 공동방제']);
});

test('says when the filtered team has no parcels', async () => {
  await openDashboard();

  fireEvent.press(await screen.findByRole('button', { name: '2팀' }));

  expect(await screen.findByText(/No parcels of this project/)).toBeOnTheScreen();
  await expectProgress('0.0%');
});

test('a live signal updates the figures', async () => {
  const app = await openDashboard();
  await acceptConnection(app);

  server.updateParcel('3', { status: 'completed' });
  await sendSignal(app);

  await expectProgress('50.0%');
});

test('a signal that arrives during a request causes one more request', async () => {
  const app = await openDashboard();
  await acceptConnection(app);
  const responders: (() => void)[] = [];
  app.adapters.http.on('GET /dashboard', ({ params }) => {
    const body = buildDashboard(params);
    return new Promise<FakeResponse>((resolve) => responders.push(() => resolve({ body })));
  });
  await sendSignal(app);
  await waitFor(() => expect(responders).toHaveLength(1));
  server.updateParcel('3', { status: 'completed' });
  await sendSignal(app);
  await sendSignal(app);

  responders[0]!();
  await waitFor(() => expect(responders).toHaveLength(2));
  responders[1]!();

  await expectProgress('50.0%');
  expect(responders).toHaveLength(2);
});

test('a cold start without a network shows the last figures with their time', async () => {
  const { adapters, stop } = await openDashboard();
  await expectProgress('33.3%');
  screen.unmount();
  stop();
  adapters.network.setConnected(false);

  await openDashboard(await createTestApp({ adapters, member: null }));

  await expectProgress('33.3%');
  expect(await screen.findByText('Last updated: Today 09:00')).toBeOnTheScreen();
  expect(screen.getByText('이준호')).toBeOnTheScreen();
});

test('the first opening without a network shows the totals of the project list', async () => {
  const app = await server.startApp();
  app.adapters.http.on('GET /dashboard', 'networkError');

  await openDashboard(app);

  expect(
    await screen.findByText(/Progress by work team/, {}, { timeout: 5_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Last updated: Today 09:00')).toBeOnTheScreen();
  await expectProgress('33.3%');
});

test('signing out deletes the stored figures', async () => {
  const { adapters, context } = await openDashboard();
  await expectProgress('33.3%');
  const listKeys = async () =>
    (await adapters.storage.getAllKeys()).filter((key) => key.includes('dashboard'));
  expect(await listKeys()).toHaveLength(1);

  await act(() => context.session.signOut());
  await act(flushPromises);

  expect(await listKeys()).toEqual([]);
});

test('a deleted project shows the error instead of its last figures', async () => {
  const app = await openDashboard();
  await acceptConnection(app);

  app.adapters.http.on('GET /dashboard', createErrorResponse(404, 'notFound'));
  await sendSignal(app);

  expect(await screen.findByText(/This was deleted/)).toBeOnTheScreen();
  expect(screen.queryByTestId('dashboard-progress')).toBeNull();
});

test.each([
  ['admin', 1],
  ['collaborator', 0],
] as const)('an empty project gives the %s %i import buttons', async (role, expectedCount) => {
  const { id } = server.addProject();

  await openDashboard(await server.startApp({ member: { role } }), id);

  expect(await screen.findByText('No parcels yet')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Import parcels' })).toHaveLength(expectedCount);
});
