import type { Parcel } from '../../types/parcel';
import type { CacheStorage, ProjectManifest, ProjectWriter } from './cacheStorage';
import {
  createChunk,
  getChunkKeys,
  hasCapacity,
  type ParcelChunk,
  parseChunk,
  serializeUnsavedParts,
} from './parcelChunks';

// Each read returns to the event loop, so this bounds the length of one JavaScript task.
const CHUNKS_PER_READ = 5;

/** One project's parcels as the server last reported them, in memory and in storage. */
export class ParcelCache {
  cursor: string | null = null;
  isComplete = false;
  readonly removedIds = new Set<string>();
  private readonly chunks: ParcelChunk[] = [];
  private readonly chunksByParcelId = new Map<string, ParcelChunk>();

  constructor(
    private readonly storage: CacheStorage,
    private readonly projectId: string,
  ) {}

  getParcel(parcelId: string): Parcel | undefined {
    return this.chunksByParcelId.get(parcelId)?.parcels.get(parcelId);
  }

  /** An unchanged geometry keeps its object identity. */
  putParcel(parcel: Parcel): void {
    const previousChunk = this.chunksByParcelId.get(parcel.id);
    const previousParcel = this.getParcel(parcel.id);
    const geometryJson = JSON.stringify(parcel.geometry);
    this.removedIds.delete(parcel.id);
    if (
      previousChunk &&
      previousParcel &&
      JSON.stringify(previousParcel.geometry) === geometryJson
    ) {
      previousChunk.parcels.set(parcel.id, { ...parcel, geometry: previousParcel.geometry });
      previousChunk.hasUnsavedAttributes = true;
      return;
    }

    this.deleteParcel(parcel.id);
    let chunk = previousChunk ?? this.chunks.at(-1);
    if (!chunk || !hasCapacity(chunk, geometryJson.length)) {
      chunk = createChunk();
      this.chunks.push(chunk);
    }
    chunk.parcels.set(parcel.id, parcel);
    chunk.geometryLength += geometryJson.length;
    chunk.hasUnsavedGeometry = chunk.hasUnsavedAttributes = true;
    this.chunksByParcelId.set(parcel.id, chunk);
  }

  deleteParcel(parcelId: string): void {
    const chunk = this.chunksByParcelId.get(parcelId);
    this.removedIds.delete(parcelId);
    if (!chunk) return;
    chunk.geometryLength -= JSON.stringify(this.getParcel(parcelId)?.geometry).length;
    chunk.parcels.delete(parcelId);
    chunk.hasUnsavedGeometry = chunk.hasUnsavedAttributes = true;
    this.chunksByParcelId.delete(parcelId);
  }

  /** Reads the stored copy, if there is one, and passes each parcel's id to `onParcel`. */
  async load(onParcel: (parcelId: string) => void): Promise<void> {
    const manifest = this.storage.store.getState().manifests[this.projectId];
    if (!manifest) return;
    manifest.removedIds.forEach((parcelId) => this.removedIds.add(parcelId));

    let isIntact = true;
    for (let firstIndex = 0; firstIndex < manifest.chunkCount; firstIndex += CHUNKS_PER_READ) {
      const length = Math.min(CHUNKS_PER_READ, manifest.chunkCount - firstIndex);
      const keys = Array.from({ length }, (_, offset) => getChunkKeys(firstIndex + offset)).flat();
      const values = await this.storage.readProjectValues(this.projectId, keys);
      for (let offset = 0; offset < length; offset += 1) {
        const chunk = parseChunk(values[offset * 2], values[offset * 2 + 1]);
        if (!chunk) isIntact = false;
        this.addLoadedChunk(chunk ?? createChunk(), onParcel);
      }
    }
    // A damaged copy stays usable offline. Without a cursor, the next pull replaces it.
    this.cursor = isIntact ? manifest.cursor : null;
    this.isComplete = isIntact && manifest.isComplete;
  }

  /** The parcels must not be modified while this runs. */
  save(): Promise<void> {
    return this.storage.writeProject(this.projectId, (writer) => this.writeChunks(writer));
  }

  private addLoadedChunk(chunk: ParcelChunk, onParcel: (parcelId: string) => void): void {
    this.chunks.push(chunk);
    for (const parcelId of chunk.parcels.keys()) {
      // An interrupted save can leave a parcel in both its previous chunk and a later one.
      if (this.chunksByParcelId.has(parcelId)) this.deleteParcel(parcelId);
      this.chunksByParcelId.set(parcelId, chunk);
      onParcel(parcelId);
    }
  }

  private async writeChunks(writer: ProjectWriter): Promise<ProjectManifest> {
    for (const [chunkIndex, chunk] of this.chunks.entries()) {
      if (!writer.hasStoredCopy) chunk.hasUnsavedGeometry = chunk.hasUnsavedAttributes = true;
      if (!chunk.hasUnsavedAttributes) continue;
      await writer.writeEntries(serializeUnsavedParts(chunk, chunkIndex));
      chunk.hasUnsavedGeometry = chunk.hasUnsavedAttributes = false;
    }
    const { cursor, isComplete } = this;
    return { cursor, isComplete, chunkCount: this.chunks.length, removedIds: [...this.removedIds] };
  }
}
