import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../adapters/adapters';
import type { ItemOutcome, QueueEntry, QueueItem } from '../../types/sync';
import { createMutex, type Mutex } from '../storage/mutex';
import { createQueueStorage } from '../storage/queueStorage';

export type QueueState = {
  /** Entries that have no result yet, in enqueue order. */
  pendingEntries: readonly QueueEntry[];
  /** Entries whose outcome the member has to see. They stay until dismissed. */
  issueEntries: readonly QueueEntry[];
  unreadableIds: readonly string[];
};

export type Queue = {
  store: StoreApi<QueueState>;
  /** Held from reading a parcel until its change is enqueued, so the next change sees this one. */
  mutex: Mutex;
  load(): Promise<void>;
  getPendingItems(parcelId: string): readonly QueueItem[];
  /** Publishes the entry only once it is stored, and rejects if it cannot be stored. */
  enqueue(entry: Omit<QueueEntry, 'sequence' | 'outcome'>): Promise<void>;
  /** Takes entries out of `pendingEntries` at once, and resolves when storage has followed. */
  settle(outcomesByItemId: ReadonlyMap<string, ItemOutcome>): Promise<void>;
  dismiss(itemId: string): Promise<void>;
  /** Only for a member whose role cannot send changes. */
  discardPending(): Promise<void>;
  /** Discards every entry, sent or not. Only for a member who has left the team or deleted the account. */
  clear(): Promise<void>;
};

function isIssue({ outcome }: QueueEntry): boolean {
  return outcome !== null && (outcome.result !== 'applied' || outcome.reason !== null);
}

function groupItemsByParcel(entries: readonly QueueEntry[]): Map<string, QueueItem[]> {
  const itemsByParcelId = new Map<string, QueueItem[]>();
  for (const { item } of entries) {
    const items = itemsByParcelId.get(item.payload.parcelId);
    if (items) items.push(item);
    else itemsByParcelId.set(item.payload.parcelId, [item]);
  }
  return itemsByParcelId;
}

export function createQueue(
  { storage, crashReporter }: Pick<Adapters, 'storage' | 'crashReporter'>,
  memberUid: string,
): Queue {
  const queueStorage = createQueueStorage(storage, memberUid);
  const store = createStore<QueueState>(() => ({
    pendingEntries: [],
    issueEntries: [],
    unreadableIds: [],
  }));
  let itemsByParcelId = new Map<string, QueueItem[]>();
  let lastSequence = 0;
  let loadPromise: Promise<void> | null = null;

  function reportError(error: unknown): void {
    crashReporter.reportError(error);
  }

  function publishEntries(pendingEntries: QueueEntry[], newIssueEntries: QueueEntry[] = []): void {
    itemsByParcelId = groupItemsByParcel(pendingEntries);
    const issueEntries = [...store.getState().issueEntries, ...newIssueEntries];
    store.setState({ pendingEntries, issueEntries });
  }

  async function readEntries(): Promise<void> {
    const { entries, unreadableIds } = await queueStorage.readEntries();
    lastSequence = entries.at(-1)?.sequence ?? 0;
    store.setState({ unreadableIds });
    const pendingEntries = entries.filter(({ outcome }) => outcome === null);
    publishEntries(pendingEntries, entries.filter(isIssue));
  }

  function load(): Promise<void> {
    loadPromise ??= readEntries().catch((error: unknown) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  return {
    store,
    mutex: createMutex(),
    load,
    getPendingItems: (parcelId) => itemsByParcelId.get(parcelId) ?? [],

    async enqueue(newEntry) {
      await load();
      lastSequence += 1;
      const entry = { ...newEntry, sequence: lastSequence, outcome: null };
      await queueStorage.writeEntry(entry);
      publishEntries([...store.getState().pendingEntries, entry]);
    },

    async settle(outcomesByItemId) {
      const entries = store.getState().pendingEntries.map((entry) => {
        const outcome = outcomesByItemId.get(entry.item.id);
        return outcome ? { ...entry, outcome } : entry;
      });
      const issueEntries = entries.filter(isIssue);
      const finishedEntries = entries.filter((entry) => entry.outcome && !isIssue(entry));
      const pendingEntries = entries.filter(({ outcome }) => outcome === null);
      publishEntries(pendingEntries, issueEntries);
      // After a failure here, the next start replays the items and gets the same results.
      await Promise.all([
        queueStorage.removeEntries(finishedEntries.map(({ item }) => item.id)),
        ...issueEntries.map(queueStorage.writeEntry),
      ]).catch(reportError);
    },

    async dismiss(itemId) {
      const { issueEntries, unreadableIds } = store.getState();
      const isDismissible =
        unreadableIds.includes(itemId) || issueEntries.some(({ item }) => item.id === itemId);
      if (!isDismissible) return;
      store.setState({
        issueEntries: issueEntries.filter(({ item }) => item.id !== itemId),
        unreadableIds: unreadableIds.filter((id) => id !== itemId),
      });
      await queueStorage.removeEntries([itemId]).catch(reportError);
    },

    async discardPending() {
      const itemIds = store.getState().pendingEntries.map(({ item }) => item.id);
      publishEntries([]);
      await queueStorage.removeEntries(itemIds).catch(reportError);
    },

    async clear() {
      itemsByParcelId = new Map();
      store.setState(store.getInitialState());
      await queueStorage.removeAllEntries().catch(reportError);
    },
  };
}
