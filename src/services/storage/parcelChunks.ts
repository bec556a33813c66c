import type { StorageEntry } from '../../adapters/storage';
import type { Parcel } from '../../types/parcel';
import { parseJson } from '../parseJson';

/** Stored under two keys, so that a status change does not rewrite any geometry. */
export type ParcelChunk = {
  parcels: Map<string, Parcel>;
  /** The length of the geometry as JSON, which is ASCII. */
  geometryLength: number;
  hasUnsavedGeometry: boolean;
  hasUnsavedAttributes: boolean;
};

// Android fails to read a row of about 2 MB. These bounds hold even if every note is full.
const MAX_PARCEL_COUNT = 200;
const MAX_GEOMETRY_LENGTH = 480_000;

export function createChunk(): ParcelChunk {
  return {
    parcels: new Map(),
    geometryLength: 0,
    hasUnsavedGeometry: true,
    hasUnsavedAttributes: true,
  };
}

export function hasCapacity(chunk: ParcelChunk, geometryLength: number): boolean {
  const isWithinLength = chunk.geometryLength + geometryLength <= MAX_GEOMETRY_LENGTH;
  return chunk.parcels.size < MAX_PARCEL_COUNT && isWithinLength;
}

export function getChunkKeys(chunkIndex: number): [geometryKey: string, attributesKey: string] {
  return [`geometry:${chunkIndex}`, `attributes:${chunkIndex}`];
}

export function serializeUnsavedParts(chunk: ParcelChunk, chunkIndex: number): StorageEntry[] {
  const [geometryKey, attributesKey] = getChunkKeys(chunkIndex);
  const entries: StorageEntry[] = [];
  if (chunk.hasUnsavedGeometry) {
    const geometries = Array.from(chunk.parcels, ([id, { geometry }]) => [id, geometry]);
    entries.push([geometryKey, JSON.stringify(geometries)]);
  }
  if (chunk.hasUnsavedAttributes) {
    const parcels = Array.from(chunk.parcels.values(), (parcel) => ({ ...parcel, geometry: null }));
    entries.push([attributesKey, JSON.stringify(parcels)]);
  }
  return entries;
}

/** Returns null if either value is absent or corrupt. */
export function parseChunk(
  geometryValue: string | null | undefined,
  attributesValue: string | null | undefined,
): ParcelChunk | null {
  const geometryPairs = parseJson<[string, Parcel['geometry']][]>(geometryValue);
  const storedParcels = parseJson<Parcel[]>(attributesValue);
  if (!geometryValue || !Array.isArray(geometryPairs) || !Array.isArray(storedParcels)) return null;

  const geometries = new Map(geometryPairs);
  const parcels = new Map<string, Parcel>();
  for (const parcel of storedParcels) {
    // A write that was interrupted between the two keys is repeated by the next pull.
    const geometry = geometries.get(parcel.id);
    if (!geometry) continue;
    parcel.geometry = geometry;
    parcels.set(parcel.id, parcel);
  }
  return {
    parcels,
    geometryLength: geometryValue.length,
    hasUnsavedGeometry: false,
    hasUnsavedAttributes: false,
  };
}
