import type {BoatRecord, Id, Table} from '../../domain/records/common';
import type {TableName} from '../../domain/records/database';
import type {RecordOf} from '../../domain/tables';

/** Maps the name of a field to whether it agrees with the other records. */
export type FieldChecks = Record<string, boolean>;

export type ReferenceChecks = {
  [TName in TableName]?: (record: RecordOf<TName>) => FieldChecks;
};

/** True when `id` is absent or names a record of the same boat as `owner`. */
export const isOwned = (
  owner: BoatRecord,
  table: Table<BoatRecord>,
  id: Id | undefined,
): boolean => id === undefined || table[id]?.boatId === owner.boatId;
