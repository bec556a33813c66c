import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createErrorResponse } from '../../testing/fakeHttp';
import { drawLasso, WHOLE_MAP_PATH } from '../../testing/mapFixtures';
import { renderApp } from '../../testing/renderApp';
import { FakeServer, flushPromises } from '../../testing/server/fakeServer';
import { pressButton, pressElement } from '../../testing/userActions';

const ASSIGN_ROUTE = 'POST /projects/100/assignments';
const STATUS_ROUTE = 'POST /projects/100/status-changes';
const PREVIEW_ROUTE = `${STATUS_ROUTE}/preview`;
const CANDIDATES = {
  workTeams: [{ id: '50', name: '1팀', load: { parcelCount: 3, areaM2: '9917.36' } }],
  members: [
    { id: '2', name: '이준호', workTeamId: '50', load: { parcelCount: 1, areaM2: '3305.79' } },
  ],
};

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.addMember({ uid: '2', displayName: '이준호', role: 'operator' });
  server.workTeams.push({ id: '50', name: '1팀' });
  server.addProject();
  server.addParcel();
  server.addParcel({ ownerName: '최영길' });
  server.addParcel({ assignedTeam: '50', status: 'started' });
  server.addRoute('GET /projects/:id/assignment-candidates', () => ({ body: CANDIDATES }));
  server.addRoute('POST /projects/:id/assignments', ({ body }) => {
    const { parcelIds, assignee = null, assignedTeam = null } = body;
    parcelIds.forEach((id: string) => server.updateParcel(id, { assignee, assignedTeam }));
    return { body: { changedCount: parcelIds.length, skippedCount: 0 } };
  });
  server.addRoute('POST /projects/:id/status-changes', () => ({
    body: { changedCount: 2, skippedCount: 1 },
  }));
  server.addRoute('POST /projects/:id/status-changes/preview', ({ body }) => ({
    body:
      body.direction === 'forward'
        ? { changedCount: 2, skippedCount: 1, messageCount: 1, invalidNumberCount: 1 }
        : { changedCount: 1, skippedCount: 2, messageCount: 0, invalidNumberCount: 0 },
  }));
});

async function openAssignment(projectId = '100') {
  const app = await server.startApp();
  await renderApp({ app, routes: [{ name: 'Assignment', params: { projectId } }] });
  await act(flushPromises);
  return app.adapters;
}

async function openWithAllSelected() {
  const adapters = await openAssignment();
  ['1', '2', '3'].forEach((id) => fireEvent.press(screen.getByTestId(`polygon-${id}`)));
  return adapters;
}

describe('selection', () => {
  test('the actions are disabled until a parcel is selected', async () => {
    await openAssignment();

    expect(screen.getByText('2 parcels unassigned')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Set status' })).toBeDisabled();
  });

  test('taps toggle parcels and keep a running count and area', async () => {
    await openWithAllSelected();

    fireEvent.press(screen.getByTestId('polygon-1'));

    expect(screen.getByText('2 parcels selected')).toBeOnTheScreen();
    expect(screen.getByText('605 pyeong · 1 assigned to 1팀')).toBeOnTheScreen();
  });

  test('the lasso selects only the parcels that pass the filter', async () => {
    await openAssignment();
    await pressButton('Anyone');
    await pressElement('radio', 'Unassigned');
    await pressButton('Lasso');

    drawLasso(WHOLE_MAP_PATH);

    expect(await screen.findByText('2 parcels selected')).toBeOnTheScreen();
    expect(screen.queryByTestId('polygon-3')).toBeNull();
  });

  test('says how many selected parcels the filter hides', async () => {
    await openWithAllSelected();

    await pressButton('All statuses');
    await pressElement('radio', 'Started');

    expect(screen.getByText('908 pyeong · 2 hidden by the filter')).toBeOnTheScreen();
  });

  test('the panel gives way to the keyboard', async () => {
    await openAssignment();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  });

  test('select-all adds the search results to the selection', async () => {
    await openAssignment();
    fireEvent.press(screen.getByTestId('polygon-3'));
    await pressButton('List');
    fireEvent.changeText(screen.getByPlaceholderText(/owner/i), '최영길');

    await pressElement('checkbox', 'Select all 1');

    expect(screen.getByText('2 parcels selected')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '죽산리 412-2' })).toBeChecked();
  });

  test('a filter without matches offers to show all', async () => {
    await openAssignment();
    await pressButton('List');
    await pressButton('All statuses');
    await pressElement('radio', 'Completed');

    await pressButton('Show all');

    expect(screen.getByRole('checkbox', { name: 'Select all 3' })).toBeOnTheScreen();
  });

  test('a project without parcels offers the import', async () => {
    await openAssignment(server.addProject().id);

    expect(screen.getByRole('button', { name: 'Import parcels' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  });

  test('says that the actions need a connection', async () => {
    const { network } = await openAssignment();

    act(() => network.setConnected(false));

    expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
  });
});

describe('assignment', () => {
  test('shows the load of each candidate in pyeong', async () => {
    await openWithAllSelected();

    await pressButton('Assign');

    expect(await screen.findByText('1팀 · 1,000 pyeong left to spray')).toBeOnTheScreen();
    expect(screen.getByText('3,000 pyeong left to spray')).toBeOnTheScreen();
  });

  test.each([
    ['이준호', 'Assign 3 parcels', { assignee: '2' }, 'All parcels assigned'],
    ['1팀', 'Assign 3 parcels', { assignedTeam: '50' }, 'All parcels assigned'],
    ['Unassign', 'Unassign 3 parcels', {}, '3 parcels unassigned'],
  ])('choosing %s sends the selection and clears it', async (name, label, fields, subtitle) => {
    const { http } = await openWithAllSelected();
    await pressButton('Assign');
    await pressElement('radio', name);

    await pressButton(label);

    expect(await screen.findByText('Nothing selected')).toBeOnTheScreen();
    expect(await screen.findByText(subtitle)).toBeOnTheScreen();
    expect(http.getRequests(ASSIGN_ROUTE).map(({ body }) => body)).toEqual([
      { parcelIds: ['1', '2', '3'], ...fields },
    ]);
  });

  test('a refusal is shown inline and keeps the selection', async () => {
    const { http } = await openWithAllSelected();
    http.on(ASSIGN_ROUTE, createErrorResponse(403, 'forbidden'));
    await pressButton('Assign');
    await pressElement('radio', '이준호');

    await pressButton('Assign 3 parcels');

    expect(await screen.findByText(/You are not allowed/)).toBeOnTheScreen();
    expect(screen.getByText('3 parcels selected')).toBeOnTheScreen();
  });
});

describe('status change', () => {
  test('shows the number of messages before anything changes', async () => {
    const { http } = await openWithAllSelected();
    await pressButton('Set status');

    await pressElement('radio', 'Scheduled');

    expect(await screen.findByText('1 text will go to a farm owner')).toBeOnTheScreen();
    expect(screen.getByText(/1 parcel is already there.*no valid number/)).toBeOnTheScreen();
    expect(http.getRequests(STATUS_ROUTE)).toEqual([]);
  });

  test('cannot be confirmed without the number of messages', async () => {
    const { http } = await openWithAllSelected();
    http.on(PREVIEW_ROUTE, 'networkError');
    await pressButton('Set status');

    await pressElement('radio', 'Scheduled');

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move 2 parcels' })).toBeDisabled();
  });

  test('a retry after a lost response repeats the same request', async () => {
    const { http } = await openWithAllSelected();
    http.on(STATUS_ROUTE, 'timeout');
    await pressButton('Set status');
    await pressElement('radio', 'Scheduled');
    await screen.findByText('1 text will go to a farm owner');
    await pressButton('Move 2 parcels');
    await screen.findByText(/slow to answer/);
    http.on(STATUS_ROUTE, server.handleRequest);

    await pressButton('Move 2 parcels');

    expect(await screen.findByText('2 parcels moved to “Scheduled”.')).toBeOnTheScreen();
    const [firstBody, secondBody] = http.getRequests(STATUS_ROUTE).map(({ body }) => body);
    expect(firstBody).toMatchObject({ to: 'scheduled', direction: 'forward' });
    expect(secondBody).toEqual(firstBody);
  });

  test('moving back is a separate action that sends no messages', async () => {
    const { http } = await openWithAllSelected();
    await pressButton('Set status');
    expect(screen.queryByRole('radio', { name: 'Received' })).toBeNull();
    await pressButton('Move back instead');
    await pressElement('radio', 'Received');
    await screen.findByText('No texts will be sent');

    await pressButton('Move 1 parcel back');

    expect(http.getRequests(STATUS_ROUTE)[0]?.body).toMatchObject({
      to: 'received',
      direction: 'backward',
    });
  });
});
