import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';
import { FakeServer } from '../../testing/server/fakeServer';
import type { Role } from '../../types/session';

// The tab navigator updates itself on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const ROW_TITLES = [
  'Import parcels',
  'Assignment',
  'Message templates',
  'Outbox',
  'Project details',
  'Team management',
  'Settings',
];

async function openMore(role: Role) {
  const server = new FakeServer();
  server.addProject();
  server.addParcel();
  server.addMember({ uid: '2' });
  server.addRoute('GET /outbox/counts', () => ({
    body: { queued: 31, sent: 0, delivered: 5, failed: 12, cancelled: 0 },
  }));
  await renderApp({
    app: await server.startApp({ member: { role } }),
    routes: [{ name: 'Project', params: { projectId: '100', screen: 'More' } }],
  });
  if (role !== 'collaborator') await screen.findByText('12 failed');
}

it.each<[Role, string[]]>([
  ['admin', ROW_TITLES],
  ['operator', ['Outbox', 'Settings']],
  ['collaborator', ['Settings']],
])('lists the screens that the %s role may open', async (role, expectedTitles) => {
  await openMore(role);

  expect(ROW_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

it('summarises each screen under its title', async () => {
  await openMore('admin');

  for (const subtitle of ['3 of 4 on', '12 failed', '2 members', 'Everything is synced']) {
    expect(screen.getByText(subtitle)).toBeOnTheScreen();
  }
});
