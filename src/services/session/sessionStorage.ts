import type { SecureStoreAdapter } from '../../adapters/secureStore';
import type { Session } from '../../types/session';
import { createMutex } from '../storage/mutex';

/** One record, so that a token is never paired with another member's profile. */
type StoredSession = Pick<Session, 'refreshToken' | 'member'>;

type SessionStorage = {
  load(): Promise<StoredSession | null>;
  /** Passing null removes the stored session. */
  save(session: StoredSession | null): Promise<void>;
};

export const SESSION_KEY = 'skydure.session';

export function createSessionStorage(secureStore: SecureStoreAdapter): SessionStorage {
  // Writes run in call order, so a slow write cannot bring back a session after sign-out.
  const mutex = createMutex();

  return {
    async load() {
      const value = await secureStore.getItem(SESSION_KEY);
      return value === null ? null : (JSON.parse(value) as StoredSession);
    },
    save: (session) =>
      mutex.runExclusive(() =>
        session
          ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
          : secureStore.removeItem(SESSION_KEY),
      ),
  };
}
