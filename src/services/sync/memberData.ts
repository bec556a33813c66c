import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../adapters/adapters';
import type { Project } from '../../types/project';
import type { Member } from '../../types/session';
import type { Directory, QueueEntry } from '../../types/sync';
import type { Unsubscribe } from '../../types/subscription';
import type { ApiClient } from '../api/client';
import type { CacheStorage } from '../storage/cacheStorage';
import { createProjectList, type ProjectList } from './projectList';
import { ProjectParcels } from './projectParcels';
import type { Queue, QueueState } from './queue';

export type SyncStatus = {
  /** False after a request failed to connect or the system reported no network, until one succeeds. */
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncAtMs: number | null;
  /** Why the pending changes could not be sent; null once a request succeeds. */
  flushError: unknown;
  /** True when the latest change could not be stored. */
  isStorageFull: boolean;
};

export type MemberDataOptions = {
  adapters: Pick<Adapters, 'clock' | 'crashReporter' | 'idGenerator'>;
  api: ApiClient;
  member: Member;
  queue: Queue;
  cacheStorage: CacheStorage;
};

type Records = { projects: readonly Project[]; directory: Directory; lastSyncAtMs: number };

/** Everything that the device holds for one member in one team and role. */
export class MemberData {
  readonly adapters: MemberDataOptions['adapters'];
  readonly api: ApiClient;
  readonly member: Member;
  readonly queue: Queue;
  readonly cacheStorage: CacheStorage;
  readonly projectList: ProjectList;
  readonly parcelsByProjectId = new Map<string, ProjectParcels>();
  readonly directoryStore: StoreApi<Directory>;
  readonly statusStore: StoreApi<SyncStatus>;
  isClosed = false;
  private readonly unsubscribers: Unsubscribe[];
  private openPromise: Promise<void> | null = null;

  constructor(options: MemberDataOptions) {
    this.adapters = options.adapters;
    this.api = options.api;
    this.member = options.member;
    this.queue = options.queue;
    this.cacheStorage = options.cacheStorage;
    this.projectList = createProjectList(this.queue, this.cacheStorage);
    this.directoryStore = createStore<Directory>(() => ({ members: [], workTeams: [] }));
    this.statusStore = createStore<SyncStatus>(() => ({
      isOnline: true,
      isSyncing: false,
      lastSyncAtMs: null,
      flushError: null,
      isStorageFull: false,
    }));
    this.unsubscribers = [
      this.queue.store.subscribe((state, previous) => this.handleQueueChange(state, previous)),
      this.cacheStorage.store.subscribe(this.projectList.publishProjects),
    ];
  }

  /** Reads the queue and the stored records. After a failure, the next call tries again. */
  open(): Promise<void> {
    this.openPromise ??= this.readStorage().catch((error: unknown) => {
      this.openPromise = null;
      throw error;
    });
    return this.openPromise;
  }

  close(): void {
    this.isClosed = true;
    this.cacheStorage.close();
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  getProjectParcels(projectId: string): ProjectParcels {
    let parcels = this.parcelsByProjectId.get(projectId);
    if (!parcels) {
      const { member, queue, cacheStorage } = this;
      const openStorage = (): Promise<void> => this.open();
      parcels = new ProjectParcels({ projectId, member, queue, cacheStorage, openStorage });
      this.parcelsByProjectId.set(projectId, parcels);
    }
    return parcels;
  }

  /** Marks the device online as the response arrives, before any slower storage work. */
  async awaitResponse<T>(request: Promise<T>): Promise<T> {
    const response = await request;
    this.statusStore.setState({ isOnline: true });
    return response;
  }

  /** A record that cannot be stored stays usable in memory, and the next sync writes it again. */
  async saveRecord<Name extends keyof Records>(name: Name, value: Records[Name]): Promise<void> {
    await this.cacheStorage.writeRecord(name, value).catch(() => undefined);
  }

  private async readStorage(): Promise<void> {
    const { cacheStorage } = this;
    await Promise.all([this.queue.load(), cacheStorage.open()]);
    const [projects, directory, lastSyncAtMs] = await Promise.all([
      cacheStorage.readRecord<Records['projects']>('projects'),
      cacheStorage.readRecord<Records['directory']>('directory'),
      cacheStorage.readRecord<Records['lastSyncAtMs']>('lastSyncAtMs'),
    ]);
    if (projects) this.projectList.setServerProjects(projects);
    if (directory) this.directoryStore.setState(directory);
    this.statusStore.setState({ lastSyncAtMs });
  }

  private handleQueueChange(state: QueueState, previous: QueueState): void {
    const changedEntries = new Set<QueueEntry>(state.pendingEntries);
    for (const entry of previous.pendingEntries) {
      if (!changedEntries.delete(entry)) changedEntries.add(entry);
    }
    for (const [projectId, parcels] of this.parcelsByProjectId) {
      const parcelIds = [...changedEntries]
        .filter((entry) => entry.projectId === projectId)
        .map(({ item }) => item.payload.parcelId);
      if (parcelIds.length > 0) parcels.updateDisplayedParcels(parcelIds);
    }
    this.projectList.publishProjects();
  }
}
