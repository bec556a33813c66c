import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from './src/adapters/adapters';
import { AppProvider } from './src/components/root/AppProvider';
import { ErrorBoundary } from './src/components/root/ErrorBoundary';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createAppContext } from './src/stores/createAppContext';
import { startAppContext } from './src/stores/startAppContext';
import { FONT_SOURCES } from './src/theme/fontSources';
import type { AppConfig } from './src/types/config';

type AppProps = { adapters: Adapters; config: AppConfig };

void SplashScreen.preventAutoHideAsync();

export function App({ adapters, config }: AppProps): ReactElement | null {
  const [context] = useState(() => createAppContext(adapters, config));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useStore(context.session.store, (state) => state.isRestored);
  const arePreferencesRestored = useStore(context.preferencesStore, (state) => state.isRestored);
  // After a font error the system font is used, which is better than an endless splash screen.
  const isReady =
    (areFontsLoaded || fontError !== null) && isSessionRestored && arePreferencesRestored;

  useEffect(() => startAppContext(context), [context]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProvider context={context}>
      <StatusBar style="light" />
      <ErrorBoundary crashReporter={adapters.crashReporter}>
        <AppNavigator />
      </ErrorBoundary>
    </AppProvider>
  );
}
