/** Runs the app's session and sync services under Node, without React Native. */
import type { HttpAdapter } from '../../src/adapters/http';
import { createAnonymousClient, createApiClient } from '../../src/services/api/client';
import { createLiveUpdates } from '../../src/services/live/liveUpdates';
import { createSessionService } from '../../src/services/session/sessionService';
import type { SyncEngine } from '../../src/services/sync/syncEngine';
import { createSyncService } from '../../src/services/sync/syncService';
import * as fakes from '../../src/testing/fakeDevice';
import { FakeSecureStoreAdapter, FakeStorageAdapter } from '../../src/testing/fakeStorage';
import { FakeWebSocketAdapter } from '../../src/testing/fakeWebSocket';
import type { Session } from '../../src/types/session';

export type Device = ReturnType<typeof createDevice>;
export type HeadlessPhone = { engine: SyncEngine; stop(): void };

type PhoneOptions = { device: Device; apiUrl: string; http: HttpAdapter; newSession?: Session };

/** What persists across restarts of the app. */
export function createDevice(storage = new FakeStorageAdapter()) {
  return {
    storage,
    appState: new fakes.FakeAppStateAdapter(),
    clock: new fakes.FakeClockAdapter(),
    crashReporter: new fakes.FakeCrashReporterAdapter(),
    idGenerator: new fakes.FakeIdGeneratorAdapter(),
    network: new fakes.FakeNetworkAdapter(),
    secureStore: new FakeSecureStoreAdapter(),
  };
}

/** Signs in with `newSession`, or else restores the session that the device has stored. */
export async function startPhone(options: PhoneOptions): Promise<HeadlessPhone> {
  const { device, apiUrl, http, newSession } = options;
  const anonymousApi = createAnonymousClient({ apiUrl, http });
  const session = createSessionService({ ...device, anonymousApi });
  const api = createApiClient({ apiUrl, http, tokens: session });
  const live = createLiveUpdates({
    apiUrl,
    webSocket: new FakeWebSocketAdapter(),
    tokens: session,
  });
  const sync = createSyncService({ adapters: device, api, session, live });
  const stop = sync.start();
  await (newSession ? session.signIn(newSession) : session.restore());
  const { engine } = sync.store.getState();
  if (!engine) throw new Error('The device has no stored session');
  return { engine, stop };
}
