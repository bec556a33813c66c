import { act, render } from '@testing-library/react-native';

import { AppProvider } from '../components/root/AppProvider';
import { AppNavigator } from '../navigation/AppNavigator';
import type { RootStackParamList } from '../navigation/routes';
import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

type RenderAppOptions = TestAppOptions & {
  /** An app from `createTestApp`, for a test that prepares its stores first. */
  app?: TestApp;
  /** The navigation stack, bottom first. */
  routes?: Route[];
};

/** Renders the whole app, in English, with its real navigator. */
export async function renderApp({ app, routes, ...options }: RenderAppOptions = {}) {
  const testApp = app ?? (await createTestApp(options));
  render(
    <AppProvider context={testApp.context}>
      <AppNavigator initialState={routes && { routes }} />
    </AppProvider>,
  );
  await act(async () => undefined);
  return testApp;
}
