import {Buffer} from 'node:buffer';

const MAX_KEY_COUNT = 999;
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

const assertKeyCount = keyCount => {
  if (keyCount > MAX_KEY_COUNT) {
    throw new Error(`Too many SQL variables: ${keyCount}`);
  }
};

/** A `StoragePort` with Android's limits. `rows` is its backing map. */
export const createMemoryStorage = () => {
  const rows = new Map();

  const readRow = key => {
    const value = rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  };

  return {
    rows,
    getMany: async keys => {
      assertKeyCount(keys.length);
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    },
    setMany: async entries => {
      assertKeyCount(Object.keys(entries).length);
      for (const [key, value] of Object.entries(entries)) {
        rows.set(key, value);
      }
    },
  };
};
