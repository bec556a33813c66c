import { screen } from '@testing-library/react-native';

import { renderApp } from '../testing/renderApp';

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
