import { applyQueueItem } from '../../domain/overlay';
import type { Parcel, ParcelPage } from '../../types/parcel';
import type { Member } from '../../types/session';
import type { SyncResult } from '../../types/sync';
import type { CacheStorage } from '../storage/cacheStorage';
import { ParcelCache } from '../storage/parcelCache';
import { ParcelView } from './parcelView';
import type { Queue } from './queue';

export type ReplicaOptions = {
  projectId: string;
  member: Member;
  queue: Queue;
  cacheStorage: CacheStorage;
};

/** One project in memory: the server's parcels (`cache`), and the queue over them (`view`). */
export class ParcelReplica {
  readonly cache: ParcelCache;
  readonly view: ParcelView;

  constructor(private readonly options: ReplicaOptions) {
    this.cache = new ParcelCache(options.cacheStorage, options.projectId);
    this.view = new ParcelView(options.member);
  }

  load(): Promise<void> {
    return this.cache.load((parcelId) => this.updateDisplayedParcel(parcelId));
  }

  save(): Promise<void> {
    for (const parcelId of this.cache.removedIds) this.removeParcel(parcelId);
    return this.cache.save();
  }

  updateDisplayedParcel(parcelId: string): void {
    const parcel = this.cache.getParcel(parcelId);
    const items = this.options.queue.getPendingItems(parcelId);
    if (parcel && items.length > 0) {
      const { uid } = this.options.member;
      const predicted = items.reduce((current, item) => applyQueueItem(current, item, uid), parcel);
      this.view.setParcel(parcelId, { ...predicted, isPending: true });
    } else {
      this.view.setParcel(parcelId, this.cache.removedIds.has(parcelId) ? undefined : parcel);
    }
  }

  applyPage(page: ParcelPage): void {
    // An import into a stored project arrives as a delta, and is incomplete until its last page.
    const hasNewParcels = page.parcels.some(({ id }) => !this.cache.getParcel(id));
    page.removedIds.forEach((parcelId) => this.removeParcel(parcelId));
    page.parcels.forEach((parcel) => this.putParcel(parcel));
    this.cache.cursor = page.cursor;
    this.cache.isComplete = !page.hasMore || (this.cache.isComplete && !hasNewParcels);
  }

  /** A result only updates a known parcel; pulls decide which parcels there are. */
  applyResult(parcelId: string, { result, parcel }: SyncResult): void {
    if (!this.cache.getParcel(parcelId)) return;
    if (parcel) this.putParcel(parcel);
    // A rejected item can lack its parcel because it was malformed, which says nothing of scope.
    else if (result !== 'rejected') this.removeParcel(parcelId);
  }

  /** Returns the replica for a restarted download. It keeps only parcels with pending changes. */
  createRestartedReplica(): ParcelReplica {
    const replica = new ParcelReplica(this.options);
    for (const { item } of this.options.queue.store.getState().pendingEntries) {
      const parcel = this.cache.getParcel(item.payload.parcelId);
      if (!parcel) continue;
      // A restored server database can have lower versions, which must still replace this copy.
      replica.putParcel({ ...parcel, version: 0 });
      replica.removeParcel(parcel.id);
    }
    return replica;
  }

  private putParcel(parcel: Parcel): void {
    if (parcel.version < (this.cache.getParcel(parcel.id)?.version ?? 0)) return;
    this.cache.putParcel(parcel);
    this.updateDisplayedParcel(parcel.id);
  }

  /** A parcel with pending changes stays visible until they have their results. */
  private removeParcel(parcelId: string): void {
    if (this.options.queue.getPendingItems(parcelId).length > 0)
      this.cache.removedIds.add(parcelId);
    else this.cache.deleteParcel(parcelId);
    this.updateDisplayedParcel(parcelId);
  }
}
