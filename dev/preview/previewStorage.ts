import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { SecureStoreAdapter } from '../../src/adapters/secureStore';
import type { StorageAdapter } from '../../src/adapters/storage';

/** IndexedDB, because localStorage holds 5 MB and a large project needs more. */
export class PreviewStorageAdapter implements StorageAdapter {
  multiGet: StorageAdapter['multiGet'] = async (requestedKeys) => {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  };
  multiSet: StorageAdapter['multiSet'] = (entries) => setMany([...entries]);
  multiRemove: StorageAdapter['multiRemove'] = (removedKeys) => delMany([...removedKeys]);
  getAllKeys: StorageAdapter['getAllKeys'] = () => keys<string>();
}

export class PreviewSecureStoreAdapter implements SecureStoreAdapter {
  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    localStorage.removeItem(key);
  }
}
