import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../adapters/adapters';
import { hasTeamAccess } from '../../domain/membership';
import type { Member } from '../../types/session';
import type { Unsubscribe } from '../../types/subscription';
import type { ApiClient } from '../api/client';
import type { LiveUpdates } from '../live/liveUpdates';
import type { SessionService, SessionState } from '../session/sessionService';
import { createCacheStorage, removeCaches } from '../storage/cacheStorage';
import { createMutex } from '../storage/mutex';
import { createQueue, type Queue } from './queue';
import { createSyncEngine, type SyncEngine } from './syncEngine';

export type SyncService = {
  /** After sign-out the stopped engine remains, for the screens that have yet to unmount. */
  store: StoreApi<{ engine: SyncEngine | null }>;
  start(): Unsubscribe;
};

type SyncServiceOptions = {
  adapters: Pick<
    Adapters,
    'appState' | 'clock' | 'crashReporter' | 'idGenerator' | 'network' | 'storage'
  >;
  api: ApiClient;
  session: SessionService;
  live: LiveUpdates;
};

const POLL_INTERVAL_MS = 60_000;

function getScopeKey(member: Member | null): string | null {
  return (
    member && [member.uid, member.teamId, member.role, member.workTeamId, member.active].join(':')
  );
}

/** Runs one sync engine for the signed-in member, and replaces it when their scope changes. */
export function createSyncService(options: SyncServiceOptions): SyncService {
  const { adapters, api, live, session } = options;
  const store: SyncService['store'] = createStore<{ engine: SyncEngine | null }>(() => ({
    engine: null,
  }));
  const cacheMutex = createMutex();
  // A queue outlives its engine, so that a write in progress is seen by the next one.
  const queuesByMemberUid = new Map<string, Queue>();
  let activeEngine: SyncEngine | null = null;
  let isForeground = true;

  function startEngine(member: Member): SyncEngine {
    const queue = queuesByMemberUid.get(member.uid) ?? createQueue(adapters, member.uid);
    queuesByMemberUid.set(member.uid, queue);
    const cacheStorage = createCacheStorage(adapters.storage, cacheMutex, member);
    const engine = createSyncEngine({ adapters, api, member, queue, cacheStorage });
    store.setState({ engine });
    void engine.syncAll();
    return engine;
  }

  function handleSessionChange(state: SessionState, previous: SessionState): void {
    const { member } = state;
    if (previous.isRestored && getScopeKey(member) === getScopeKey(previous.member)) return;
    activeEngine?.stop();
    if (!hasTeamAccess(member)) {
      cacheMutex
        .runExclusive(() => removeCaches(adapters.storage))
        .catch((error: unknown) => adapters.crashReporter.reportError(error));
    }
    activeEngine = member && startEngine(member);
  }

  function handleNetworkChange(isConnected: boolean): void {
    // The flag only prompts an attempt. Requests are made whatever it says.
    if (isConnected) void activeEngine?.syncAll();
    else activeEngine?.data.statusStore.setState({ isOnline: false });
  }

  function handleAppStateChange(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (isForeground) void activeEngine?.syncAll();
  }

  function pollWithoutLiveUpdates(): void {
    if (isForeground && !live.store.getState().isLive) void activeEngine?.syncAll();
  }

  return {
    store,
    start() {
      const pollTimer = setInterval(pollWithoutLiveUpdates, POLL_INTERVAL_MS);
      const unsubscribers = [
        session.store.subscribe(handleSessionChange),
        adapters.network.subscribe(handleNetworkChange),
        adapters.appState.subscribe(handleAppStateChange),
        live.subscribe((event) => activeEngine?.handleLiveEvent(event)),
      ];
      return () => {
        clearInterval(pollTimer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        activeEngine?.stop();
      };
    },
  };
}
