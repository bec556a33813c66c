import { act, screen } from '@testing-library/react-native';

import { createMember } from '../testing/createTestApp';
import { renderApp } from '../testing/renderApp';

// The tab navigator updates itself on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

function getTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

const PROJECT_ROUTE = { name: 'Project', params: { projectId: '7', screen: 'More' } } as const;

it('gives an operator four project tabs', async () => {
  await renderApp({ member: { role: 'operator' }, routes: [PROJECT_ROUTE] });

  expect(getTabLabels()).toEqual(['Map', 'List', 'Dashboard', 'More']);
});

it('gives a collaborator no parcel list', async () => {
  await renderApp({ member: { role: 'collaborator' }, routes: [PROJECT_ROUTE] });

  expect(getTabLabels()).toEqual(['Map', 'Dashboard', 'More']);
});

it('closes an admin screen when the member is demoted', async () => {
  const { context } = await renderApp({
    routes: [{ name: 'ProjectList' }, { name: 'ProjectSetup' }],
  });
  expect(screen.getByLabelText('Project name')).toBeOnTheScreen();

  await act(() => context.session.updateMember(createMember({ role: 'operator' })));

  expect(screen.queryByLabelText('Project name')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});

it('returns to sign-in from an open project after sign-out', async () => {
  const { context } = await renderApp({ routes: [PROJECT_ROUTE] });

  await act(() => context.session.signOut());

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
