import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createErrorResponse } from '../../testing/fakeHttp';
import { getMapCamera } from '../../testing/mapFixtures';
import { createFieldServer, OPERATOR } from '../../testing/server/testPhone';
import { pressButton, pressElement } from '../../testing/userActions';
import {
  ADMIN,
  advanceTime,
  COLLABORATOR,
  openParcel,
  renderField,
  setConnected,
  syncNow,
} from './testing/renderField';

const PARCELS_ROUTE = 'GET /projects/100/parcels';

function listPolygonIds() {
  return screen.queryAllByTestId(/^polygon-/).map(({ props }) => props.testID.slice(8));
}

async function chooseFilter(name: string) {
  await pressButton(/^Status filter/);
  await pressElement('radio', name);
}

it("shows only an operator's parcels, with what is left", async () => {
  const server = createFieldServer(2);
  server.addParcel({ assignee: '2', status: 'completed' });
  server.addParcel({ assignee: '3' });
  await renderField(server);

  expect(listPolygonIds()).toEqual(['1', '2', '3']);
  expect(screen.getByTestId('polygon-3')).toHaveStyle({ backgroundColor: '#35C76A' });
  expect(screen.getByText('3 mine · 2 left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mine' })).toBeNull();
});

it("opens on an admin's own parcels, and switches between All and Mine on both tabs", async () => {
  const server = createFieldServer(1);
  const { centroid } = server.addParcel({ assignee: '1' });
  await renderField(server, { member: ADMIN });
  expect(getMapCamera().center.lng).toBeCloseTo(centroid.lng, 6);
  expect(listPolygonIds()).toEqual(['1', '2']);

  await pressButton('Mine');
  expect(listPolygonIds()).toEqual(['2']);

  await pressButton('List');
  expect(screen.getAllByTestId(/^parcel-row-/)).toHaveLength(1);
});

it('offers all parcels to an admin who has none', async () => {
  await renderField(createFieldServer(2), { member: ADMIN });
  await pressButton('Mine');
  expect(screen.getByText('No parcels assigned yet')).toBeOnTheScreen();

  await pressButton('Show all parcels');

  expect(listPolygonIds()).toEqual(['1', '2']);
});

it('gives a collaborator no list toggle', async () => {
  await renderField(createFieldServer(1), { member: COLLABORATOR });

  expect(listPolygonIds()).toEqual(['1']);
  expect(screen.queryByRole('button', { name: 'List' })).toBeNull();
});

describe('status filter', () => {
  it('hides other statuses but keeps the open parcel when it leaves the filter', async () => {
    const server = createFieldServer(1);
    server.addParcel({ assignee: '2', status: 'scheduled' });
    await renderField(server);
    await chooseFilter('Scheduled');
    expect(listPolygonIds()).toEqual(['2']);

    await openParcel('2');
    await pressButton('Start spraying');

    expect(screen.getByTestId('polygon-2')).toHaveStyle({ backgroundColor: '#FF8A1F' });
  });

  it('says when nothing matches and offers to clear it', async () => {
    await renderField(createFieldServer(1));
    await chooseFilter('Started');
    expect(screen.getByText('No parcel is “Started”.')).toBeOnTheScreen();

    await pressButton('Show all');

    expect(listPolygonIds()).toEqual(['1']);
  });
});

describe('Locate me', () => {
  it('asks for permission and moves to the position', async () => {
    const { adapters } = await renderField(createFieldServer(1));
    adapters.location.position = { lat: 36.5, lng: 127.5 };

    await pressButton('Locate me');

    expect(getMapCamera().center.lng).toBeCloseTo(127.5);
    expect(screen.getByTestId('map').props.showsUserLocation).toBe(true);
  });

  it('is hidden once denied, and returns when allowed in the settings', async () => {
    const { adapters } = await renderField(createFieldServer(1));
    adapters.location.permissionAnswer = 'denied';

    await pressButton('Locate me');
    expect(screen.queryByRole('button', { name: 'Locate me' })).toBeNull();
    expect(listPolygonIds()).toEqual(['1']);

    adapters.location.permission = 'granted';
    await act(async () => adapters.appState.setForeground(true));
    expect(screen.getByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
  });

  it('gives up after 15 seconds without a position', async () => {
    const app = await renderField(createFieldServer(1));
    jest.spyOn(app.adapters.location, 'getCurrentPosition').mockReturnValue(new Promise(() => {}));

    await pressButton('Locate me');
    await advanceTime(app, 15_000);

    expect(screen.getByText(/^Could not find you/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Locate me' })).toBeEnabled();
  });
});

describe('without parcels', () => {
  it('tells an operator that none is assigned, until one is', async () => {
    const server = createFieldServer(0);
    const app = await renderField(server);
    expect(screen.getByText('No parcels assigned yet')).toBeOnTheScreen();

    server.addParcel({ assignee: '2' });
    await syncNow(app);

    expect(listPolygonIds()).toEqual(['1']);
  });

  it('offers the import to an admin', async () => {
    await renderField(createFieldServer(0), { member: ADMIN });

    await pressButton('Import parcels');

    expect(screen.queryByText('No parcels yet')).toBeNull();
  });

  it('shows the download while it runs', async () => {
    const server = createFieldServer(1);
    const adapters = createFakeAdapters();
    adapters.http.on(PARCELS_ROUTE, 'hang');

    await renderField(server, { app: await server.startApp({ member: OPERATOR, adapters }) });

    expect(screen.getByRole('progressbar', { name: 'Downloading parcels' })).toBeOnTheScreen();
  });

  it('says that the project is not on the phone, and loads it on reconnect', async () => {
    const server = createFieldServer(1);
    const adapters = createFakeAdapters();
    adapters.http.on(PARCELS_ROUTE, 'networkError');
    jest.useFakeTimers();
    const app = await server.startApp({ member: OPERATOR, adapters });
    await renderField(server, { app });
    await setConnected(app, false);
    await advanceTime(app, 2_000);
    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();

    adapters.http.on(PARCELS_ROUTE, server.handleRequest);
    await setConnected(app, true);

    expect(listPolygonIds()).toEqual(['1']);
  });

  it('says when the server no longer has the project', async () => {
    const app = await renderField(createFieldServer(1));
    app.adapters.http.on(PARCELS_ROUTE, createErrorResponse(404, 'notFound'));

    await act(() => app.context.sync.store.getState().engine!.pullParcels('100'));

    expect(screen.getByText('This project is not available')).toBeOnTheScreen();
  });
});
