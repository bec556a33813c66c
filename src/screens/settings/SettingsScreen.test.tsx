import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { createFieldServer, TestPhone } from '../../testing/server/testPhone';
import { pressButton, pressElement } from '../../testing/userActions';

async function startWithPendingChanges(changeCount: number) {
  const server = createFieldServer(changeCount + 1);
  const phone = await TestPhone.start(server);
  await phone.setConnected(false);
  for (let id = 1; id <= changeCount; id += 1) await phone.advanceStatus(String(id));
  return { server, phone };
}

function openSettings({ app }: TestPhone) {
  return renderApp({ app, routes: [{ name: 'Settings' }] });
}

test('shows the last sync and the version when nothing is pending', async () => {
  await openSettings(await TestPhone.start(createFieldServer()));

  expect(screen.getByText('Nothing pending sync')).toBeOnTheScreen();
  expect(screen.getByText('Last sync: Today 09:00')).toBeOnTheScreen();
  expect(screen.getByText('SkyDure 1.0.0')).toBeOnTheScreen();
});

test('lists the pending changes by parcel, the first five at once', async () => {
  const { phone } = await startWithPendingChanges(7);
  await openSettings(phone);
  expect(screen.getByText('7 changes pending sync')).toBeOnTheScreen();
  expect(screen.getAllByText('Received → Scheduled · Today 09:00')).toHaveLength(5);

  await pressButton('Show more (2 left)');

  expect(screen.getByText('죽산리 412-7')).toBeOnTheScreen();
});

test('Sync now sends the pending changes', async () => {
  const { server, phone } = await startWithPendingChanges(1);
  await openSettings(phone);
  phone.adapters.http.fallbackHandler = server.handleRequest;

  await pressButton('Sync now');

  expect(await screen.findByText('Nothing pending sync')).toBeOnTheScreen();
  expect(server.getRecord('1').parcel.status).toBe('scheduled');
});

test('says why the server refused the sync', async () => {
  const { phone } = await startWithPendingChanges(1);
  phone.adapters.http.on('POST /sync', createErrorResponse(403, 'forbidden'));
  await phone.setConnected(true);

  await openSettings(phone);

  expect(screen.getByText(/You are not allowed to do this/)).toBeOnTheScreen();
});

test('an operator cannot discard pending changes', async () => {
  const { phone } = await startWithPendingChanges(1);

  await openSettings(phone);

  expect(screen.queryByText('Discard')).toBeNull();
});

test('a member who became a collaborator can discard the unsendable changes', async () => {
  const { server, phone } = await startWithPendingChanges(2);
  server.addMember({ uid: '2', role: 'collaborator', workTeamId: null });
  await phone.setConnected(true);
  await openSettings(phone);

  await pressButton('Discard');
  await pressButton('Discard 2 changes');

  expect(await screen.findByText('Nothing pending sync')).toBeOnTheScreen();
  expect(screen.queryByText(/You are not allowed to do this/)).toBeNull();
  expect(phone.listStorageKeys('queue:')).toEqual([]);
});

test('shows a rejected note with its text and reason until it is dismissed', async () => {
  const { server, phone } = await startWithPendingChanges(0);
  await phone.actions.saveNote('1', '북쪽에 전깃줄 {{count}} $t(title)');
  server.records.clear();
  await phone.setConnected(true);
  await openSettings(phone);
  expect(screen.getByText(/^Note: 북쪽에 전깃줄 {{count}} \$t\(title\)/)).toBeOnTheScreen();
  expect(screen.getByText(/the parcel or project was deleted/)).toBeOnTheScreen();

  await pressButton('Dismiss 죽산리 412-1');

  expect(screen.queryByText('죽산리 412-1')).toBeNull();
});

test('sign-out names what is unsent and keeps it', async () => {
  const { phone } = await startWithPendingChanges(4);
  await openSettings(phone);

  await pressButton('Sign out');
  expect(screen.getByText('4 changes have not been sent')).toBeOnTheScreen();
  expect(screen.getByText('죽산리 412-1, 죽산리 412-2, 죽산리 412-3 and 1 more')).toBeOnTheScreen();
  await pressButton('Sign out');

  expect(phone.app.context.session.getMemberUid()).toBeNull();
  expect(phone.listStorageKeys('queue:')).toHaveLength(4);
});

test('switches the language', async () => {
  await openSettings(await TestPhone.start(createFieldServer()));

  await pressButton(/Language/);
  await pressElement('radio', '한국어');

  expect(await screen.findByText('지금 동기화')).toBeOnTheScreen();
});

test('switches the theme', async () => {
  const { context } = await openSettings(await TestPhone.start(createFieldServer()));

  await pressButton(/Theme/);
  await pressElement('radio', 'Dark');

  expect(context.preferencesStore.getState().theme).toBe('dark');
});
