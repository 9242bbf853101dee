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
