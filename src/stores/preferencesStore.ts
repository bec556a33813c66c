import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../adapters/adapters';

export const LANGUAGE_PREFERENCES = ['system', 'ko', 'en'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferencesState = Preferences & {
  isRestored: boolean;
  restore(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): void;
};

export type PreferencesStore = StoreApi<PreferencesState>;

const PREFERENCES_KEY = 'preferences';

export function createPreferencesStore({ storage, crashReporter }: Adapters): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    language: 'system',
    theme: 'system',
    isRestored: false,

    async restore() {
      try {
        const [entry] = await storage.multiGet([PREFERENCES_KEY]);
        set(preferencesSchema.parse(JSON.parse(entry?.[1] ?? '{}')));
      } catch (error) {
        crashReporter.reportError(error);
      }
      set({ isRestored: true });
    },

    updatePreferences(changes) {
      set(changes);
      const { language, theme } = get();
      storage
        .multiSet([[PREFERENCES_KEY, JSON.stringify({ language, theme })]])
        .catch((error) => crashReporter.reportError(error));
    },
  }));
}
