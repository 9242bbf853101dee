/** Each table's records, in the shape of any format version. */
export type RawTables = Record<string, unknown[]>;

type Migration = (tables: RawTables) => RawTables;

/**
 * The migration at index `n` converts format version `n + 1` to `n + 2`. Append
 * one for every change to `domain/records`.
 */
export const MIGRATIONS: Migration[] = [];
