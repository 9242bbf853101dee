import {createStore, getMany, setMany} from 'idb-keyval';
import type {StoragePort} from '../../device/ports/storage';
import type {Faults} from '../faults';

// Android's SQLite limits: variables per statement, and the cursor window.
const MAX_KEY_COUNT = 999;
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

const assertKeyCount = (keyCount: number): void => {
  if (keyCount > MAX_KEY_COUNT) {
    throw new Error(`${keyCount} keys exceed the limit of ${MAX_KEY_COUNT}.`);
  }
};

interface BrowserStorage extends StoragePort {
  isWriting: () => boolean;
}

export const createStorage = (
  namespace: string,
  faults: Faults,
): BrowserStorage => {
  const store = createStore(`${namespace}-records`, 'records');
  let pendingWriteCount = 0;
  return {
    isWriting: () => pendingWriteCount > 0,
    getMany: async keys => {
      assertKeyCount(keys.length);
      if (faults.has('readError')) {
        throw new Error('Simulated storage read error.');
      }
      const values = await getMany<string | undefined>(keys, store);
      if (values.some(value => value && value.length > MAX_VALUE_LENGTH)) {
        throw new Error('A value exceeds the 2 MB read limit.');
      }
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: async entries => {
      assertKeyCount(Object.keys(entries).length);
      if (faults.has('writeError')) {
        throw new Error('Simulated storage write error.');
      }
      pendingWriteCount += 1;
      await setMany(Object.entries(entries), store).finally(() => {
        pendingWriteCount -= 1;
      });
    },
  };
};
