import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createI18n, resolveLanguage } from '../../i18n/createI18n';
import type { AppContext } from '../../stores/createAppContext';
import { AppReactContext } from '../../stores/useAppContext';
import { THEMES } from '../../theme/theme';
import { ThemeContext } from '../../theme/useTheme';
import { ToastHost } from './ToastHost';

type AppProviderProps = { context: AppContext; children: ReactNode };

export function AppProvider({ context, children }: AppProviderProps): ReactElement {
  const preferences = useStore(context.preferencesStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preferences.theme === 'system' ? systemScheme : preferences.theme];
  const language = resolveLanguage(preferences.language, context.adapters.locale.getLanguageCode());
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={context.queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider>
                {children}
                <ToastHost />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
