import type { SecureStoreAdapter } from '../adapters/secureStore';
import type { StorageAdapter, StorageEntry } from '../adapters/storage';

export class FakeStorageAdapter implements StorageAdapter {
  readonly entries = new Map<string, string>();
  /** While true, every write rejects. */
  isFull = false;

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  }

  async multiSet(entries: readonly StorageEntry[]) {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.entries.delete(key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }
}

export class FakeSecureStoreAdapter implements SecureStoreAdapter {
  readonly entries = new Map<string, string>();
  /** While true, every write rejects. */
  isFull = false;

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('keychain write failed');
    this.entries.set(key, value);
  }

  async removeItem(key: string) {
    this.entries.delete(key);
  }
}
