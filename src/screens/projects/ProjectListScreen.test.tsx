import { act, screen, userEvent, within } from '@testing-library/react-native';

import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createTestApp } from '../../testing/createTestApp';
import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { FakeServer, flushPromises } from '../../testing/server/fakeServer';

function createServer() {
  const server = new FakeServer();
  server.addProject({ name: 'Juksan' });
  server.addParcel({ areaM2: '1000.00', status: 'completed' });
  server.addParcel({ areaM2: '2000.00', status: 'started' });
  server.addParcel({ areaM2: '3000.00' });
  return server;
}

function getCard() {
  return within(screen.getByRole('button', { name: /Juksan/ }));
}

it("shows a project's season, progress by area and stored state", async () => {
  await renderApp({ app: await createServer().startApp() });

  expect(getCard().getByText('2027 여름 · Aug 10 – Aug 16')).toBeOnTheScreen();
  expect(getCard().getByText('16.6%')).toBeOnTheScreen();
  expect(getCard().getByText('303 / 1,815 pyeong')).toBeOnTheScreen();
  expect(getCard().getByText('On device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Parcels left 2')).toBeOnTheScreen();
});

it('opens offline after a restart, with pending changes in the progress', async () => {
  const { adapters, context, stop } = await createServer().startApp();
  adapters.network.setConnected(false);
  const engine = context.sync.store.getState().engine!;
  engine.observeProject('100');
  await flushPromises();
  await engine.createActions('100').advanceStatus('2', 'started');
  stop();

  await renderApp({ app: await createTestApp({ adapters, member: null }) });

  expect(await screen.findByText('50.0%')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending sync 1')).toBeOnTheScreen();
});

it('asks an admin without projects to create one', async () => {
  await renderApp({ app: await new FakeServer().startApp() });

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

it.each(['operator', 'collaborator'] as const)(
  'refers an %s without projects to the admin',
  async (role) => {
    await renderApp({ app: await new FakeServer().startApp({ member: { role } }) });

    expect(screen.getByText('Ask your manager to add you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
  },
);

it('loads the list on retry after a failure', async () => {
  const server = createServer();
  const adapters = createFakeAdapters();
  adapters.http.on('GET /projects', createErrorResponse(503, 'serviceUnavailable'));
  await renderApp({ app: await server.startApp({ adapters }) });
  const retryButton = screen.getByRole('button', { name: 'Try again' });

  adapters.http.on('GET /projects', server.handleRequest);
  await userEvent.press(retryButton);

  expect(await screen.findByText('Juksan')).toBeOnTheScreen();
});

it('says so when the open project is deleted on another phone', async () => {
  const server = createServer();
  const { adapters } = await renderApp({
    app: await server.startApp(),
    routes: [
      { name: 'ProjectList' },
      { name: 'Project', params: { projectId: '100', screen: 'More' } },
    ],
  });

  server.projects.clear();
  await act(async () => {
    adapters.webSocket.getLatestConnection().receiveFrame({ type: 'project', projectId: '100' });
    await flushPromises();
  });

  expect(screen.getByText('This project is not available')).toBeOnTheScreen();
});
