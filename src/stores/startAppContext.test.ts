import { createMember, createSession, createTestApp } from '../testing/createTestApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['member', { uid: '2' }],
  ['team', { teamId: '11' }],
  ['role', { role: 'collaborator' as const }],
  ['active flag', { active: false }],
])('forgets cached queries when the %s changes', async (_name, changes) => {
  const { context } = await createTestApp();
  context.queryClient.setQueryData(['outbox'], ['message']);

  await context.session.signIn(createSession({ member: createMember(changes) }));

  expect(context.queryClient.getQueryData(['outbox'])).toBeUndefined();
});

it('picks up a role change on returning to the foreground', async () => {
  const { context, adapters } = await createTestApp();
  adapters.http.on('GET /me', { body: createMember({ role: 'operator' }) });

  adapters.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.session.store.getState().member?.role).toBe('operator');
});

it('ignores a profile that was requested before the member joined a team', async () => {
  const { context, adapters } = await createTestApp({ member: { teamId: null } });
  adapters.http.on('GET /me', async () => {
    await context.session.signIn(createSession());
    return { body: createMember({ teamId: null }) };
  });

  adapters.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.session.store.getState().member?.teamId).toBe('10');
});

it('restores the language and the theme after a restart', async () => {
  const { context, adapters, stop } = await createTestApp();
  context.preferencesStore.getState().updatePreferences({ language: 'ko', theme: 'dark' });
  stop();

  const restartedApp = await createTestApp({ adapters });

  expect(restartedApp.context.preferencesStore.getState()).toMatchObject({
    language: 'ko',
    theme: 'dark',
  });
});
