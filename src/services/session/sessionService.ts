import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../adapters/adapters';
import type { Member, Session } from '../../types/session';
import { ApiError, hasApiStatus } from '../api/apiError';
import type { ApiClient, TokenProvider } from '../api/client';
import { refreshSession, revokeSession } from '../api/session';
import { createSessionStorage } from './sessionStorage';

export type SessionState = {
  /** False until the stored session has been read. */
  isRestored: boolean;
  member: Member | null;
  /** The server's error code when it ended the session; null after a voluntary sign-out. */
  signOutCode: string | null;
};

export type SessionService = TokenProvider & {
  store: StoreApi<SessionState>;
  restore(): Promise<void>;
  /** Adopts a session from sign-in, sign-up, or a team being created, joined or left. */
  signIn(session: Session): Promise<void>;
  signOut(): Promise<void>;
  /** Replaces the signed-in member's profile. */
  updateMember(member: Member): Promise<void>;
};

/** Replaced on each sign-in, so a refresh that outlives its session can tell. */
type SessionTokens = {
  accessToken: string | null;
  refreshToken: string;
  pendingRefresh: Promise<string> | null;
};

type SessionOptions = Pick<Adapters, 'secureStore' | 'crashReporter'> & { anonymousApi: ApiClient };

export function createSessionService(options: SessionOptions): SessionService {
  const { secureStore, crashReporter, anonymousApi } = options;
  const storage = createSessionStorage(secureStore);
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    member: null,
    signOutCode: null,
  }));
  let tokens: SessionTokens | null = null;

  function getMemberUid(): string | null {
    return store.getState().member?.uid ?? null;
  }

  function publishMember(member: Member): void {
    const isUnchanged = JSON.stringify(member) === JSON.stringify(store.getState().member);
    if (!isUnchanged) store.setState({ isRestored: true, member, signOutCode: null });
  }

  async function saveSession(session: Omit<Session, 'accessToken'> | null): Promise<boolean> {
    try {
      await storage.save(session && { refreshToken: session.refreshToken, member: session.member });
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  }

  async function endSession(signOutCode: string | null): Promise<void> {
    tokens = null;
    store.setState({ member: null, signOutCode });
    await saveSession(null);
  }

  async function refreshAccessToken(current: SessionTokens): Promise<string> {
    try {
      const session = await refreshSession(anonymousApi, current.refreshToken);
      // Using the successor invalidates the stored token, so it is adopted only once it is stored.
      if (current === tokens && (await saveSession(session))) {
        current.refreshToken = session.refreshToken;
      }
      if (current !== tokens) throw new ApiError('sessionChanged');
      current.accessToken = session.accessToken;
      publishMember(session.member);
      return session.accessToken;
    } catch (error) {
      if (current === tokens && hasApiStatus(error, 401)) await endSession(error.code);
      throw error;
    } finally {
      current.pendingRefresh = null;
    }
  }

  return {
    store,
    getMemberUid,

    async getAccessToken(memberUid) {
      if (!tokens || memberUid !== getMemberUid()) throw new ApiError('sessionChanged');
      return tokens.accessToken ?? (tokens.pendingRefresh ??= refreshAccessToken(tokens));
    },

    discardAccessToken(accessToken) {
      if (tokens?.accessToken === accessToken) tokens.accessToken = null;
    },

    async restore() {
      const session = await storage.load().catch((error) => crashReporter.reportError(error));
      if (store.getState().isRestored) return;
      if (session) {
        tokens = {
          accessToken: null,
          refreshToken: session.refreshToken,
          pendingRefresh: null,
        };
      }
      store.setState({ isRestored: true, member: session?.member ?? null });
    },

    async signIn(session) {
      const { accessToken, refreshToken, member } = session;
      tokens = { accessToken, refreshToken, pendingRefresh: null };
      const pendingSave = saveSession(session);
      publishMember(member);
      await pendingSave;
    },

    async signOut() {
      // Sign-out must work offline; an unrevoked token is forgotten here and expires on the server.
      if (tokens) revokeSession(anonymousApi, tokens.refreshToken).catch(() => undefined);
      await endSession(null);
    },

    async updateMember(member) {
      // A refresh in progress brings the profile too, along with the token to store beside it.
      if (!tokens || tokens.pendingRefresh) return;
      const pendingSave = saveSession({ refreshToken: tokens.refreshToken, member });
      publishMember(member);
      await pendingSave;
    },
  };
}
