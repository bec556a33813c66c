import { z } from 'zod';

import type { StorageAdapter } from '../../adapters/storage';
import { PARCEL_STATUSES } from '../../domain/status';
import type { QueueEntry } from '../../types/sync';
import { parseJson } from '../parseJson';
import { findKeys, readValues } from './readStorage';

type QueueStorage = {
  /** `entries` are in enqueue order. Unreadable entries stay in storage until they are removed. */
  readEntries(): Promise<{ entries: QueueEntry[]; unreadableIds: string[] }>;
  writeEntry(entry: QueueEntry): Promise<void>;
  removeEntries(itemIds: readonly string[]): Promise<void>;
  removeAllEntries(): Promise<void>;
};

const FORMAT_VERSION = 1;

const statusSchema = z.enum(PARCEL_STATUSES);
const itemSchema = z.object({ id: z.string(), createdAt: z.string() });
const payloadSchema = z.object({ parcelId: z.string() });

const storedEntrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entry: z.object({
    sequence: z.number(),
    projectId: z.string(),
    parcelLabel: z.string(),
    statusMove: z.object({ from: statusSchema, to: statusSchema, areaM2: z.string() }).nullable(),
    outcome: z
      .object({
        result: z.enum(['applied', 'superseded', 'rejected']),
        reason: z.string().nullable(),
      })
      .nullable(),
    item: z.discriminatedUnion('kind', [
      itemSchema.extend({
        kind: z.literal('statusChange'),
        payload: payloadSchema.extend({ from: statusSchema, to: statusSchema }),
      }),
      itemSchema.extend({
        kind: z.literal('undo'),
        payload: payloadSchema.extend({ eventId: z.string() }),
      }),
      itemSchema.extend({
        kind: z.literal('note'),
        payload: payloadSchema.extend({ note: z.string() }),
      }),
    ]),
  }),
});

/** Each entry has its own key, so that concurrent writes cannot overwrite each other. */
export function createQueueStorage(storage: StorageAdapter, memberUid: string): QueueStorage {
  const prefix = `queue:${memberUid}:`;

  return {
    async readEntries() {
      const keys = await findKeys(storage, prefix);
      const values = await readValues(storage, keys);
      const entries: QueueEntry[] = [];
      const unreadableIds: string[] = [];
      keys.forEach((key, index) => {
        const stored = storedEntrySchema.safeParse(parseJson(values[index]));
        if (stored.success) entries.push(stored.data.entry);
        else unreadableIds.push(key.slice(prefix.length));
      });
      entries.sort((first, second) => first.sequence - second.sequence);
      return { entries, unreadableIds };
    },

    writeEntry(entry) {
      const value = JSON.stringify({ formatVersion: FORMAT_VERSION, entry });
      return storage.multiSet([[prefix + entry.item.id, value]]);
    },

    removeEntries: (itemIds) => storage.multiRemove(itemIds.map((id) => prefix + id)),
    removeAllEntries: async () => storage.multiRemove(await findKeys(storage, prefix)),
  };
}
