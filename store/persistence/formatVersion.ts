import {MIGRATIONS, type RawTables} from './migrations';

/** The version of stored rows and of records files. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export const migrateTables = (tables: RawTables, version: number): RawTables =>
  MIGRATIONS.slice(version - 1).reduce(
    (migratedTables, migrate) => migrate(migratedTables),
    tables,
  );
