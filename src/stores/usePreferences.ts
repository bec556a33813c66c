import { useStore } from 'zustand';

import type { PreferencesState } from './preferencesStore';
import { useAppContext } from './useAppContext';

export function usePreferences(): PreferencesState {
  return useStore(useAppContext().preferencesStore);
}
