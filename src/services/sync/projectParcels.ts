import { createStore, type StoreApi } from 'zustand/vanilla';

import { ParcelReplica, type ReplicaOptions } from './parcelReplica';
import { type ParcelSnapshot, ParcelView } from './parcelView';

/**
 * loading: reading storage. downloading: missing parcels are arriving. failed: it stopped and
 * is retried automatically. notFound: the project was deleted or is no longer visible.
 */
export type ParcelLoadState = 'loading' | 'downloading' | 'ready' | 'failed' | 'notFound';

export type ProjectParcelsState = ParcelSnapshot & {
  loadState: ParcelLoadState;
  /** The number of parcels that the download has delivered so far. */
  downloadedCount: number;
  /** The size of the download; null before its first page, and when it resumes after a restart. */
  downloadTotalCount: number | null;
  /** Why the latest pull failed; null once one succeeds. */
  error: unknown;
};

type ProjectParcelsOptions = ReplicaOptions & { openStorage(): Promise<void> };

/** The observable state of one project's parcels, which are loaded on demand. */
export class ProjectParcels {
  readonly store: StoreApi<ProjectParcelsState>;
  /** The number of mounted screens that show the project. */
  observerCount = 0;
  private replica: ParcelReplica | null = null;
  private loadPromise: Promise<void> | null = null;

  constructor(private readonly options: ProjectParcelsOptions) {
    this.store = createStore<ProjectParcelsState>(() => ({
      ...new ParcelView(options.member).getSnapshot(),
      loadState: 'loading',
      downloadedCount: 0,
      downloadTotalCount: null,
      error: null,
    }));
  }

  getCursor(): string | null {
    const { cacheStorage, projectId } = this.options;
    if (this.replica) return this.replica.cache.cursor;
    return cacheStorage.store.getState().manifests[projectId]?.cursor ?? null;
  }

  async load(): Promise<ParcelReplica> {
    this.loadPromise ??= this.readReplica().catch((error: unknown) => {
      this.loadPromise = null;
      throw error;
    });
    await this.loadPromise;
    return this.replica ?? this.load();
  }

  /** Frees the memory; the stored copy remains. */
  unload(loadState: ParcelLoadState = 'loading'): void {
    this.replica = null;
    this.loadPromise = null;
    this.store.setState({ ...this.store.getInitialState(), loadState });
  }

  isLoaded(): boolean {
    return this.replica !== null;
  }

  replaceReplica(replica: ParcelReplica): void {
    this.replica = replica;
  }

  updateDisplayedParcels(parcelIds: readonly string[]): void {
    parcelIds.forEach((parcelId) => this.replica?.updateDisplayedParcel(parcelId));
    this.publishParcels();
  }

  publishParcels(): void {
    if (this.replica) this.store.setState(this.replica.view.getSnapshot());
  }

  /** Reports the load state without new `shapes`, which would rebuild the screens' indexes. */
  publishLoadState(error: unknown = null): void {
    const incompleteState = error === null ? 'downloading' : 'failed';
    this.store.setState({
      loadState: this.replica?.cache.isComplete ? 'ready' : incompleteState,
      downloadedCount: this.replica?.view.getParcelCount() ?? 0,
      error,
    });
  }

  /** Shows what an interrupted download has delivered. A stored copy that is loading is awaited. */
  publishError(error: unknown): void {
    this.publishParcels();
    if (this.replica || (this.observerCount > 0 && !this.loadPromise)) this.publishLoadState(error);
    else this.store.setState({ error });
  }

  private async readReplica(): Promise<void> {
    const { openStorage, queue } = this.options;
    await openStorage();
    const replica = new ParcelReplica(this.options);
    const { pendingEntries } = queue.store.getState();
    await replica.load();
    this.replica = replica;
    // The queue may have changed while the chunks were being read.
    const entries = [...pendingEntries, ...queue.store.getState().pendingEntries];
    this.updateDisplayedParcels(entries.map(({ item }) => item.payload.parcelId));
    this.publishLoadState(this.store.getState().error);
  }
}
