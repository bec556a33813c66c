import { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters/adapters';
import { type ApiClient, createAnonymousClient, createApiClient } from '../services/api/client';
import { createFileUploader, type FileUploader } from '../services/api/upload';
import { createLiveUpdates, type LiveUpdates } from '../services/live/liveUpdates';
import { createSessionService, type SessionService } from '../services/session/sessionService';
import { createSyncService, type SyncService } from '../services/sync/syncService';
import type { AppConfig } from '../types/config';
import { createImportStore, type ImportStore } from './importStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createToastStore, type ToastStore } from './toastStore';

/** All state and services of one running app. `startAppContext` sets them in motion. */
export type AppContext = {
  adapters: Adapters;
  config: AppConfig;
  api: ApiClient;
  uploadFile: FileUploader;
  session: SessionService;
  live: LiveUpdates;
  sync: SyncService;
  queryClient: QueryClient;
  importStore: ImportStore;
  networkStore: NetworkStore;
  preferencesStore: PreferencesStore;
  toastStore: ToastStore;
};

function createQueryClient(): QueryClient {
  // The API client retries by itself, and the connectivity flag is not trusted to pause requests.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });
}

export function createAppContext(adapters: Adapters, config: AppConfig): AppContext {
  const { crashReporter, files, http, secureStore, webSocket } = adapters;
  const { apiUrl } = config;
  const anonymousApi = createAnonymousClient({ apiUrl, http });
  const session = createSessionService({ secureStore, crashReporter, anonymousApi });
  const api = createApiClient({ apiUrl, http, tokens: session });
  const live = createLiveUpdates({ apiUrl, webSocket, tokens: session });

  return {
    adapters,
    config,
    api,
    uploadFile: createFileUploader({ apiUrl, files, tokens: session }),
    session,
    live,
    sync: createSyncService({ adapters, api, session, live }),
    queryClient: createQueryClient(),
    importStore: createImportStore(),
    networkStore: createNetworkStore(),
    preferencesStore: createPreferencesStore(adapters),
    toastStore: createToastStore(),
  };
}
