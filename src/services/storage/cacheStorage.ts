import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageAdapter, StorageEntry } from '../../adapters/storage';
import type { Member } from '../../types/session';
import { parseJson } from '../parseJson';
import type { Mutex } from './mutex';
import { findKeys, readValues } from './readStorage';

/** Describes a project's stored chunks. It is written after them, so the cursor is never ahead. */
export type ProjectManifest = {
  cursor: string | null;
  chunkCount: number;
  /** False while a download of parcels that the device lacks has pages left. */
  isComplete: boolean;
  /** Parcels that have left the member's scope and are kept for their pending changes. */
  removedIds: string[];
};

export type ProjectWriter = {
  /** False when the project has no stored copy, so that every chunk must be written. */
  hasStoredCopy: boolean;
  writeEntries(entries: StorageEntry[]): Promise<void>;
};

export type CacheStorage = {
  store: StoreApi<{ manifests: Record<string, ProjectManifest> }>;
  /** Deletes the caches of other members, teams, roles and formats, then reads the manifests. */
  open(): Promise<void>;
  /** Makes every later write fail, so that none can follow the deletion at sign-out. */
  close(): void;
  readRecord<T>(name: string): Promise<T | null>;
  writeRecord(name: string, value: unknown): Promise<void>;
  readProjectValues(projectId: string, names: readonly string[]): Promise<(string | null)[]>;
  /** `writeChunks` returns the manifest, which is stored once it has succeeded. */
  writeProject(
    projectId: string,
    writeChunks: (writer: ProjectWriter) => Promise<ProjectManifest>,
  ): Promise<void>;
  removeProject(projectId: string): Promise<void>;
};

const ROOT_PREFIX = 'cache:';
const FORMAT_VERSION = 1;

export async function removeCaches(storage: StorageAdapter, keptPrefix?: string): Promise<void> {
  const keys = await findKeys(storage, ROOT_PREFIX);
  await storage.multiRemove(keys.filter((key) => !keptPrefix || !key.startsWith(keptPrefix)));
}

/** `mutex` is shared with the caches that precede and follow this one. */
export function createCacheStorage(
  storage: StorageAdapter,
  mutex: Mutex,
  member: Member,
): CacheStorage {
  const prefix = `${ROOT_PREFIX}v${FORMAT_VERSION}:${member.uid}:${member.teamId}:${member.role}:`;
  const manifestPrefix = `${prefix}manifest:`;
  const getProjectPrefix = (projectId: string): string => `${prefix}project:${projectId}:`;
  const store: CacheStorage['store'] = createStore(() => ({ manifests: {} }));
  let isClosed = false;

  async function writeEntries(entries: StorageEntry[]): Promise<void> {
    if (isClosed) throw new Error(`Write to a closed cache: prefix=${prefix}`);
    await storage.multiSet(entries);
  }

  async function readManifests(): Promise<void> {
    const keys = await findKeys(storage, manifestPrefix);
    const values = await readValues(storage, keys);
    const manifests: Record<string, ProjectManifest> = {};
    keys.forEach((key, index) => {
      const manifest = parseJson<ProjectManifest>(values[index]);
      if (manifest) manifests[key.slice(manifestPrefix.length)] = manifest;
    });
    store.setState({ manifests });
  }

  return {
    store,

    open: () =>
      mutex.runExclusive(async () => {
        await readManifests();
        // The other caches are never read, so a failure to delete them must not block this one.
        await removeCaches(storage, prefix).catch(() => undefined);
      }),

    close() {
      isClosed = true;
    },

    async readRecord<T>(name: string) {
      const [value] = await readValues(storage, [prefix + name]);
      return parseJson<T>(value);
    },

    writeRecord: (name, value) =>
      mutex.runExclusive(() => writeEntries([[prefix + name, JSON.stringify(value)]])),

    readProjectValues(projectId, names) {
      const keys = names.map((name) => getProjectPrefix(projectId) + name);
      return readValues(storage, keys);
    },

    writeProject: (projectId, writeChunks) =>
      mutex.runExclusive(async () => {
        const projectPrefix = getProjectPrefix(projectId);
        const manifest = await writeChunks({
          hasStoredCopy: projectId in store.getState().manifests,
          writeEntries: (entries) =>
            writeEntries(entries.map(([name, value]) => [projectPrefix + name, value])),
        });
        await writeEntries([[manifestPrefix + projectId, JSON.stringify(manifest)]]);
        store.setState(({ manifests }) => ({ manifests: { ...manifests, [projectId]: manifest } }));
      }),

    removeProject: (projectId) =>
      mutex.runExclusive(async () => {
        if (!(projectId in store.getState().manifests)) return;
        await storage.multiRemove([manifestPrefix + projectId]);
        store.setState(({ manifests: { [projectId]: _removed, ...manifests } }) => ({ manifests }));
        await storage.multiRemove(await findKeys(storage, getProjectPrefix(projectId)));
      }),
  };
}
