import type {Id, Table} from './records/common';

export const indexById = <TRecord extends {id: Id}>(
  records: readonly TRecord[],
): Table<TRecord> => {
  const table: Table<TRecord> = {};
  for (const record of records) {
    table[record.id] = record;
  }
  return table;
};

// Enumerating a table of thousands of records takes milliseconds without a JIT.
const recordsByTable = new WeakMap<Table<unknown>, readonly unknown[]>();

/** A cached `Object.values`. `table` must never be mutated. */
export const getTableRecords = <TRecord>(
  table: Table<TRecord>,
): readonly TRecord[] => {
  const records = recordsByTable.get(table) ?? Object.values(table);
  recordsByTable.set(table, records);
  return records as readonly TRecord[];
};

/**
 * `records` must have unique ids. The table is frozen shallowly, or Immer would
 * deep-freeze every record on the first write.
 */
export const createTable = <TRecord extends {id: Id}>(
  records: readonly TRecord[],
): Table<TRecord> => {
  const table = Object.freeze(indexById(records));
  recordsByTable.set(table, records);
  return table;
};

/** Keeps input order. Hermes has no `Map.groupBy`. */
export const groupByKey = <TItem, TKey>(
  items: readonly TItem[],
  getKey: (item: TItem) => TKey,
): Map<TKey, TItem[]> => {
  const groups = new Map<TKey, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};
