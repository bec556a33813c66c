import { AppState } from 'react-native';

import type { Unsubscribe } from '../types/subscription';

export type AppStateAdapter = {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export const nativeAppStateAdapter: AppStateAdapter = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a system dialog, while the app keeps running.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
