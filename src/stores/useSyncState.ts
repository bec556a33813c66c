import { useStore } from 'zustand';

import type { SyncStatus } from '../services/sync/memberData';
import type { QueueState } from '../services/sync/queue';
import { useSyncEngine } from './useSyncEngine';

export type SyncState = SyncStatus &
  QueueState & {
    pendingCount: number;
    issueCount: number;
    syncNow(): Promise<void>;
    discardPending(): Promise<void>;
    dismissIssue(itemId: string): Promise<void>;
    dismissStorageFull(): void;
  };

export function useSyncState(): SyncState {
  const { data, syncAll } = useSyncEngine();
  const queueState = useStore(data.queue.store);
  return {
    ...useStore(data.statusStore),
    ...queueState,
    pendingCount: queueState.pendingEntries.length,
    issueCount: queueState.issueEntries.length + queueState.unreadableIds.length,
    syncNow: syncAll,
    discardPending() {
      data.statusStore.setState({ flushError: null });
      return data.queue.discardPending();
    },
    dismissIssue: data.queue.dismiss,
    dismissStorageFull: () => data.statusStore.setState({ isStorageFull: false }),
  };
}
