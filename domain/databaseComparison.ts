import type {Timestamp} from './records/common';
import type {Database} from './records/database';

/** The tables that owners recognize their records by. */
export const SUMMARY_TABLE_NAMES = [
  'boats',
  'components',
  'inspections',
  'tensionReadings',
  'photos',
  'parts',
  'quotes',
] as const;
export type SummaryTableName = (typeof SUMMARY_TABLE_NAMES)[number];

export interface TableComparison {
  tableName: SummaryTableName;
  currentCount: number;
  incomingCount: number;
  /** Current records that the incoming database lacks. */
  droppedCount: number;
}

export const compareDatabases = (
  current: Database,
  incoming: Database,
): TableComparison[] =>
  SUMMARY_TABLE_NAMES.map(tableName => {
    const currentIds = Object.keys(current[tableName]);
    return {
      tableName,
      currentCount: currentIds.length,
      incomingCount: Object.keys(incoming[tableName]).length,
      droppedCount: currentIds.filter(id => !incoming[tableName][id]).length,
    };
  });

export const hasRecordsAfter = (
  database: Database,
  timestamp: Timestamp,
): boolean => {
  const time = Date.parse(timestamp);
  return [
    ...Object.values(database.components).map(({createdAt}) => createdAt),
    ...Object.values(database.draftAnswers).flatMap(
      ({answer}) => answer?.answeredAt ?? [],
    ),
    ...Object.values(database.inspections).map(({completedAt}) => completedAt),
    ...Object.values(database.corrections).map(({createdAt}) => createdAt),
    ...Object.values(database.tensionReadings).map(({takenAt}) => takenAt),
    ...Object.values(database.photos).map(({takenAt}) => takenAt),
    ...Object.values(database.quotes).map(({createdAt}) => createdAt),
  ].some(recordedAt => Date.parse(recordedAt) > time);
};
