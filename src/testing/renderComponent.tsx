import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppProvider } from '../components/root/AppProvider';
import { MemberContext } from '../stores/useSession';
import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';

/** Renders one component inside the app's providers, in English. */
export async function renderComponent(
  element: ReactElement,
  { app, ...options }: TestAppOptions & { app?: TestApp } = {},
) {
  const testApp = app ?? (await createTestApp(options));

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProvider context={testApp.context}>
        <MemberContext value={testApp.context.session.store.getState().member}>
          <NavigationContainer>{children}</NavigationContainer>
        </MemberContext>
      </AppProvider>
    );
  }

  render(element, { wrapper: Providers });
  await act(async () => undefined);
  return testApp;
}
