import { screen } from '@testing-library/react-native';

import { createMember, createSession } from '../../testing/createTestApp';
import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { fillField, pressButton } from '../../testing/userActions';

const WITHOUT_TEAM = { teamId: null, teamName: null, role: null };

it('joins a team with a code', async () => {
  const { adapters, context } = await renderApp({ member: WITHOUT_TEAM });
  adapters.http.on('POST /invitations/accept', { body: createSession() });

  await fillField('Invitation code', 'ABCD-2345');
  await pressButton('Join team');

  expect(context.session.store.getState().member?.teamId).toBe('10');
  expect(screen.queryByText('You are not in a team yet')).toBeNull();
});

it('does not spend an attempt on an incomplete code', async () => {
  const { adapters } = await renderApp({ member: WITHOUT_TEAM });

  await fillField('Invitation code', 'ABCD-234');
  await pressButton('Join team');

  expect(screen.getByText('Enter the 8-character code from the e-mail.')).toBeOnTheScreen();
  expect(adapters.http.getRequests('POST /invitations/accept')).toEqual([]);
});

it('explains a refused code', async () => {
  const { adapters } = await renderApp({ member: WITHOUT_TEAM });
  adapters.http.on('POST /invitations/accept', createErrorResponse(422, 'invalidCode'));

  await fillField('Invitation code', 'ABCD-2345');
  await pressButton('Join team');

  expect(await screen.findByText(/The code is wrong or has expired/)).toBeOnTheScreen();
});

it('creates a team with the trimmed name', async () => {
  const { adapters } = await renderApp({ member: WITHOUT_TEAM });
  adapters.http.on('POST /teams', { body: createSession() });

  await pressButton(/Create a team/);
  await fillField('Team name', ' 죽산 방제단 ');
  await pressButton('Create team');

  expect(adapters.http.getRequests('POST /teams')[0]?.body).toEqual({ name: '죽산 방제단' });
});

it('tells a deactivated member why, and offers no code entry', async () => {
  await renderApp({ member: { active: false } });

  expect(screen.getByText(/An admin of 김제 드론방제단 deactivated you/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Invitation code')).toBeNull();
});

it('lets a reactivated member back in', async () => {
  const { adapters } = await renderApp({ member: { active: false } });
  adapters.http.on('GET /me', { body: createMember() });

  await pressButton('Check again');

  expect(screen.queryByText('Your access is turned off')).toBeNull();
});
