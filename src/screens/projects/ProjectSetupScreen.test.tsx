import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { FakeServer } from '../../testing/server/fakeServer';
import { fillField, pressButton, pressElement } from '../../testing/userActions';

async function openSetup(projectId?: string) {
  const server = new FakeServer();
  server.workTeams.push({ id: '5', name: 'Team 1' });
  if (projectId) server.addProject({ id: projectId, name: 'Juksan' });
  server.addRoute('POST /projects', ({ body }) => ({ body: server.addProject(body) }));
  server.addRoute('PUT /projects/:id', ({ body }) => ({
    body: server.addProject({ ...body, id: projectId }),
  }));
  server.addRoute('GET /projects/:id/deletion-summary', () => ({
    body: { parcelCount: 1284, eventCount: 96, messageCount: 90, queuedMessageCount: 2 },
  }));
  server.addRoute('DELETE /projects/:id', () => {
    server.projects.clear();
    return { status: 204 };
  });
  const { adapters } = await renderApp({
    app: await server.startApp(),
    routes: [{ name: 'ProjectList' }, { name: 'ProjectSetup', params: { projectId } }],
  });
  return adapters.http;
}

describe('creating', () => {
  it('sends the form with the current season and week, then leaves it', async () => {
    const http = await openSetup();

    await fillField('Project name', ' Juksan ');
    await pressButton('Work team, None');
    await pressElement('radio', 'Team 1');
    await pressButton('Create and import parcels');

    await waitFor(() => expect(screen.queryByLabelText('Project name')).toBeNull());
    expect(http.getRequests('POST /projects').map(({ body }) => body)).toEqual([
      {
        name: 'Juksan',
        season: 'Summer 2027',
        startDate: '2027-08-12',
        endDate: '2027-08-18',
        workTeamId: '5',
        requestId: expect.any(String),
      },
    ]);
  });

  it('refuses a blank name', async () => {
    const http = await openSetup();

    await fillField('Project name', '  ');
    await pressButton('Create and import parcels');

    expect(await screen.findByText('Enter a project name.')).toBeOnTheScreen();
    expect(http.getRequests('POST /projects')).toEqual([]);
  });

  it('moves the last day along when the first day passes it', async () => {
    await openSetup();

    await pressButton('First spray day, Aug 12, 2027');
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-09-01');

    expect(
      await screen.findByRole('button', { name: 'Last spray day, Sep 1, 2027' }),
    ).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    const http = await openSetup();
    http.on('POST /projects', 'networkError');

    await fillField('Project name', 'Juksan');
    await pressButton('Create and import parcels');

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Juksan');
  });

  it('repeats the request id on a retry, since the project may already exist', async () => {
    const http = await openSetup();
    http.on('POST /projects', 'networkError');
    await fillField('Project name', 'Juksan');
    await pressButton('Create and import parcels');
    await screen.findByText(/Cannot reach the server/);

    await pressButton('Create and import parcels');

    await waitFor(() => expect(http.getRequests('POST /projects')).toHaveLength(2));
    const [first, second] = http.getRequests('POST /projects').map(({ body }) => body.requestId);
    expect(first).toEqual(expect.any(String));
    expect(second).toBe(first);
  });

  it('asks before discarding the input', async () => {
    await openSetup();
    await fillField('Project name', 'Juksan');

    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Juksan');
    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Project name')).toBeNull();
  });
});

describe('editing', () => {
  it('shows the new name in the list even if the refresh fails', async () => {
    const http = await openSetup('100');
    http.on('GET /projects', 'networkError');

    await fillField('Project name', 'Buryang');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Buryang/ })).toBeOnTheScreen();
  });

  it('states what a deletion removes before it deletes', async () => {
    const http = await openSetup('100');

    await pressButton('Delete project');
    expect(await screen.findByLabelText('Parcels and their notes 1,284')).toBeOnTheScreen();
    expect(http.getRequests('DELETE /projects/100')).toEqual([]);
    await pressButton('Delete permanently');

    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });

  it('offers no deletion while its counts are unknown', async () => {
    const http = await openSetup('100');
    http.on('GET /projects/100/deletion-summary', createErrorResponse(403, 'forbidden'));

    await pressButton('Delete project');

    expect(await screen.findByText(/You are not allowed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  });
});
