import type { StorageAdapter } from '../../adapters/storage';

/**
 * Returns the value of each key, or null where it is absent or unreadable. One unreadable row
 * fails a whole `multiGet`, so the keys are then read one by one.
 */
export async function readValues(
  storage: StorageAdapter,
  keys: readonly string[],
): Promise<(string | null)[]> {
  try {
    return (await storage.multiGet(keys)).map(([, value]) => value);
  } catch {
    if (keys.length <= 1) return keys.map(() => null);
    return (await Promise.all(keys.map((key) => readValues(storage, [key])))).flat();
  }
}

export async function findKeys(storage: StorageAdapter, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
