import { screen } from '@testing-library/react-native';

import { createMember, createSession } from '../../testing/createTestApp';
import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { createFieldServer, TestPhone } from '../../testing/server/testPhone';
import { fillField, pressButton } from '../../testing/userActions';

const routes = [{ name: 'Account' as const }];

async function submitDeletion() {
  await pressButton(/^Delete account/);
  await fillField('Password', 'paddyrice2027');
  await pressButton('Delete permanently');
}

it.each([true, false])('leaves the team with active=%s', async (active) => {
  const { adapters } = await renderApp({ routes, member: { active } });
  const member = createMember({ teamId: null, teamName: null, role: null });
  adapters.http.on('POST /me/leave', { body: createSession({ member }) });

  await pressButton(/^Leave team/);
  await pressButton('Leave');

  expect(await screen.findByText('You are not in a team yet')).toBeOnTheScreen();
});

it('tells the last admin how to leave', async () => {
  const { adapters } = await renderApp({ routes });
  adapters.http.on('POST /me/leave', createErrorResponse(409, 'lastAdmin'));

  await pressButton(/^Leave team/);
  await pressButton('Leave');

  expect(await screen.findByText(/You are the only admin/)).toBeOnTheScreen();
});

it.each([/^Leave team/, /^Delete account/])('warns of unsent changes under %s', async (name) => {
  const phone = await TestPhone.start(createFieldServer());
  await phone.setConnected(false);
  await phone.advanceStatus('1');
  await phone.advanceStatus('2');
  await renderApp({ app: phone.app, routes });

  await pressButton(name);

  expect(screen.getByText('2 changes have not been sent')).toBeOnTheScreen();
});

it('discards the unsent changes on leaving, so that rejoining sends no outdated message', async () => {
  const phone = await TestPhone.start(createFieldServer());
  phone.adapters.http.on('POST /sync', createErrorResponse(500, 'serverError'));
  await phone.advanceStatus('1');
  const member = createMember({ uid: '2', teamId: null, teamName: null, role: null });
  phone.adapters.http.on('POST /me/leave', { body: createSession({ member }) });
  await renderApp({ app: phone.app, routes });

  await pressButton(/^Leave team/);
  await pressButton('Leave');

  expect(await screen.findByText('You are not in a team yet')).toBeOnTheScreen();
  expect(phone.listStorageKeys('queue:')).toEqual([]);
});

it('signs out after the account is deleted', async () => {
  const { adapters } = await renderApp({ routes });
  adapters.http.on('POST /me/delete', { status: 204 });

  await submitDeletion();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('stays signed in after a wrong password', async () => {
  const { adapters, context } = await renderApp({ routes });
  adapters.http.on('POST /me/delete', createErrorResponse(422, 'wrongPassword'));

  await submitDeletion();

  expect(await screen.findByText('The password is incorrect.')).toBeOnTheScreen();
  expect(context.session.getMemberUid()).toBe('1');
});
