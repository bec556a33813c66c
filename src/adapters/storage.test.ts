import { readValues } from '../services/storage/readStorage';
import { nativeStorageAdapter } from './storage';

// Only the native module is replaced, so that the library's own batching of reads runs.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNCAsyncStorage = {
    multiGet(keys: string[], callback: (error: object | null, pairs?: string[][]) => void) {
      const pairs = keys.map((key) => [key, `${key} value`]);
      if (keys.includes('oversized')) callback({ message: 'Row too big to fit into CursorWindow' });
      else callback(null, pairs);
    },
  };
  return reactNative;
});

it('loses no other value to an unreadable row, in the same read or a concurrent one', async () => {
  const values = await Promise.all([
    readValues(nativeStorageAdapter, ['chunk', 'oversized']),
    readValues(nativeStorageAdapter, ['queueItem']),
  ]);

  expect(values).toEqual([['chunk value', null], ['queueItem value']]);
});
