import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { FakeServer } from '../../testing/server/fakeServer';
import { fillField, pressButton, pressElement } from '../../testing/userActions';
import type { Invitation, TeamMember } from '../../types/team';

const ADMIN: TeamMember = {
  uid: '1',
  email: 'dohyun@example.com',
  displayName: '김도현',
  role: 'admin',
  active: true,
  workTeamId: null,
  projectIds: [],
};
const OPERATOR: TeamMember = {
  ...ADMIN,
  uid: '2',
  email: 'junho@example.com',
  displayName: '이준호',
  role: 'operator',
  workTeamId: '20',
};
const INVITATION: Invitation = {
  id: '30',
  email: 'seoyeon@example.com',
  role: 'operator',
  workTeamId: null,
  projectIds: [],
  expiresAt: '2027-08-19T09:00:00+09:00',
  isUsable: true,
  mailState: 'sent',
};

async function openTeam({ members = [ADMIN, OPERATOR], invitations = [INVITATION] } = {}) {
  const server = new FakeServer();
  server.addProject({ name: '죽산면 방제' });
  const app = await server.startApp();
  const { http } = app.adapters;
  http.on('GET /members', { body: members });
  http.on('GET /invitations', { body: invitations });
  http.on('GET /directory', { body: { members, workTeams: [{ id: '20', name: '1팀' }] } });
  http.on('GET /members/2/open-parcels', { body: { parcelCount: 19 } });
  await renderApp({ app, routes: [{ name: 'Team' }] });

  /** Accepts route and returns a function that lists the bodies sent to it. */
  function recordBodies(route: string) {
    http.on(route, { body: {} });
    return () => http.getRequests(route).map(({ body }) => body);
  }
  return { http, recordBodies };
}

describe('members', () => {
  it('sends a collaborator’s projects without the former work team', async () => {
    const listBodies = (await openTeam()).recordBodies('PUT /members/2');

    await pressButton(/이준호/);
    await pressElement('radio', 'Collaborator');
    await pressElement('checkbox', '죽산면 방제');
    await pressButton('Save');

    expect(listBodies()).toEqual([{ role: 'collaborator', workTeamId: null, projectIds: ['100'] }]);
  });

  it('shows the saved role in the list', async () => {
    const { http, recordBodies } = await openTeam();
    recordBodies('PUT /members/2');
    await pressButton(/이준호/);
    await pressElement('radio', 'Admin');
    http.on('GET /members', { body: [ADMIN, { ...OPERATOR, role: 'admin' }] });

    await pressButton('Save');

    expect(await screen.findByText('Admin · 2')).toBeOnTheScreen();
  });

  it('keeps the sheet open when the last admin is refused', async () => {
    const { http } = await openTeam();
    http.on('PUT /members/1', createErrorResponse(409, 'lastAdmin'));

    await pressButton(/김도현/);
    await pressElement('radio', 'Operator');
    await pressButton('Save');

    expect(await screen.findByText(/A team needs an admin/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Operator' })).toBeChecked();
  });

  it.each([
    ['1팀', { assignedTeam: '20' }],
    ['김도현', { assignee: '1' }],
    ['Unassigned', {}],
    ['Leave as they are', null],
  ])('states the open parcels and deactivates with the target %s', async (label, reassignment) => {
    const listBodies = (await openTeam()).recordBodies('POST /members/2/deactivate');
    await pressButton(/이준호/);
    await pressButton('Deactivate');
    expect(await screen.findByText('They hold 19 unfinished parcels.')).toBeOnTheScreen();

    await pressButton('Reassign to, 1팀');
    await pressElement('radio', label);
    await pressButton('Deactivate member');

    expect(listBodies()).toEqual([{ reassignment }]);
  });

  it('does not deactivate while the open parcels are unknown', async () => {
    const { http } = await openTeam();
    http.on('GET /members/2/open-parcels', createErrorResponse(404, 'notFound'));

    await pressButton(/이준호/);
    await pressButton('Deactivate');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Deactivate member' })).toBeDisabled();
  });

  it('reactivates a deactivated member', async () => {
    const { recordBodies } = await openTeam({ members: [ADMIN, { ...OPERATOR, active: false }] });
    recordBodies('POST /members/2/reactivate');

    await pressButton(/이준호/);
    await pressButton('Reactivate');

    expect(await screen.findByText('이준호 has access again.')).toBeOnTheScreen();
  });

  it('searches a large team by address', async () => {
    const others = Array.from({ length: 8 }, (_, index) => ({ ...ADMIN, uid: `4${index}` }));
    await openTeam({ members: [OPERATOR, ...others] });

    await fillField('Name or e-mail', 'JUNHO');

    expect(screen.getByText('이준호')).toBeOnTheScreen();
    expect(screen.queryByText('김도현')).toBeNull();
  });
});

describe('work teams', () => {
  it('creates one with its members', async () => {
    const listBodies = (await openTeam()).recordBodies('POST /work-teams');
    await pressButton('Work teams');

    await pressButton('New work team');
    await fillField('Work team name', '2팀');
    await pressElement('checkbox', '이준호');
    await pressButton('Save');

    expect(listBodies()).toEqual([{ name: '2팀', memberIds: ['2'] }]);
  });

  it('keeps a deactivated member when renaming', async () => {
    const { recordBodies } = await openTeam({ members: [ADMIN, { ...OPERATOR, active: false }] });
    const listBodies = recordBodies('PUT /work-teams/20');
    await pressButton('Work teams');

    await pressButton(/1팀/);
    await fillField('Work team name', '죽산팀');
    await pressButton('Save');

    expect(listBodies()).toEqual([{ name: '죽산팀', memberIds: ['2'] }]);
  });

  it('deletes one only after a confirmation', async () => {
    const listBodies = (await openTeam()).recordBodies('DELETE /work-teams/20');
    await pressButton('Work teams');
    await pressButton(/1팀/);

    await pressButton('Delete work team');
    expect(listBodies()).toHaveLength(0);
    await pressButton('Delete');

    expect(listBodies()).toHaveLength(1);
  });
});

describe('invitations', () => {
  it('invites an operator to a work team and shows the pending list', async () => {
    const listBodies = (await openTeam()).recordBodies('POST /invitations');

    await pressButton('Invite by e-mail');
    await fillField('E-mail', 'Seoyeon@example.com');
    await pressButton('1팀');
    await pressButton('Send invitation');

    expect(listBodies()).toEqual([
      { email: 'seoyeon@example.com', role: 'operator', workTeamId: '20', projectIds: [] },
    ]);
    expect(await screen.findByText('Operator · Until Aug 19')).toBeOnTheScreen();
  });

  it('asks before it discards a typed address', async () => {
    await openTeam();
    await pressButton('Invite by e-mail');
    await fillField('E-mail', 'seoyeon@');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('seoyeon@');
  });

  it.each<[Partial<Invitation>, string]>([
    [{}, 'Pending'],
    [{ mailState: 'queued' }, 'Sending'],
    [{ mailState: 'failed' }, 'Not sent'],
    [{ isUsable: false }, 'Expired'],
  ])('labels an invitation with %j as %s', async (overrides, expectedLabel) => {
    await openTeam({ invitations: [{ ...INVITATION, ...overrides }] });

    await pressButton('Invites');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['Send a new code', 'POST /invitations/30/resend'],
    ['Revoke invitation', 'DELETE /invitations/30'],
  ])('"%s" sends %s', async (label, route) => {
    const listBodies = (await openTeam()).recordBodies(route);
    await pressButton('Invites');
    await pressButton(/seoyeon@example.com/);

    await pressButton(label);

    expect(listBodies()).toHaveLength(1);
  });
});
