import AsyncStorage from '@react-native-async-storage/async-storage';

export type StorageEntry = [key: string, value: string];

export type StorageAdapter = {
  /** Returns one pair per key, in the order of `keys`; the value of an absent key is null. */
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Rejects when the device's storage is full. */
  multiSet(entries: readonly StorageEntry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

// AsyncStorage rejects an empty argument list, which callers should not have to check for.
export const nativeStorageAdapter: StorageAdapter = {
  async multiGet(keys) {
    if (keys.length > 1) return AsyncStorage.multiGet(keys);
    // Concurrent `multiGet` calls are merged and fail together; `getItem` fails only for its key.
    return Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key)] as const));
  },
  async multiSet(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
