import * as v from 'valibot';
import {listLatestRatingUpdates} from '../../domain/inspections/latestRatings';
import type {Id, Table} from '../../domain/records/common';
import type {Database, TableName} from '../../domain/records/database';
import type {LatestRating} from '../../domain/records/inspection';
import {
  createDatabase,
  listRecords,
  mapTables,
  TABLE_NAMES,
  type AnyRecord,
} from '../../domain/tables';
import {BackupError} from '../backup/backupError';
import type {RawTables} from '../persistence/migrations';
import {createSlicedForEach, type ForEachInSlices} from '../backup/timeSlices';
import {checklistSnapshotSchema, insurerFormSchema} from './checklistSchemas';
import type {Schema} from './commonSchemas';
import {createComponentChecks} from './componentChecks';
import {createInspectionChecks} from './inspectionChecks';
import {
  boatFindingSchema,
  correctionSchema,
  draftAnswerSchema,
  inspectionSchema,
  openInspectionSchema,
} from './inspectionSchemas';
import {photoSchema} from './photoSchema';
import {partSchema, quoteSchema} from './quoteSchemas';
import type {ReferenceChecks} from './references';
import {
  boatSchema,
  componentSchema,
  mastSchema,
  rigSnapshotSchema,
} from './rigSchemas';
import {counterSchema, settingsSchema} from './settingsSchemas';
import {
  gaugeCalibrationSchema,
  tensionDraftSchema,
  tensionReadingSchema,
} from './tensionSchemas';

/** `latestRatings` is derived from the inspections, never read from a file. */
type SourceTableName = Exclude<TableName, 'latestRatings'>;

const RECORD_SCHEMAS: Record<SourceTableName, Schema<AnyRecord>> = {
  boats: boatSchema,
  masts: mastSchema,
  components: componentSchema,
  openInspections: openInspectionSchema,
  draftAnswers: draftAnswerSchema,
  inspections: inspectionSchema,
  rigSnapshots: rigSnapshotSchema,
  checklistSnapshots: checklistSnapshotSchema,
  corrections: correctionSchema,
  boatFindings: boatFindingSchema,
  insurerForms: insurerFormSchema,
  tensionReadings: tensionReadingSchema,
  tensionDrafts: tensionDraftSchema,
  gaugeCalibrations: gaugeCalibrationSchema,
  photos: photoSchema,
  parts: partSchema,
  quotes: quoteSchema,
  settings: settingsSchema,
  counters: counterSchema,
};

const parseTable = async (
  tableName: SourceTableName,
  values: unknown[] | undefined,
  forEach: ForEachInSlices,
): Promise<AnyRecord[]> => {
  if (!values) {
    throw new BackupError('invalidRecord', tableName);
  }
  const records = new Map<Id, AnyRecord>();
  await forEach(values, (value, index) => {
    const location = `${tableName}[${index}]`;
    const result = v.safeParse(RECORD_SCHEMAS[tableName], value, {
      abortEarly: true,
    });
    if (!result.success) {
      const path = v.getDotPath(result.issues[0]);
      throw new BackupError(
        'invalidRecord',
        path ? `${location}.${path}` : location,
      );
    }
    if (records.has(result.output.id)) {
      throw new BackupError('invalidRecord', `${location}.id`);
    }
    records.set(result.output.id, result.output);
  });
  return [...records.values()];
};

const checkReferences = <TName extends TableName>(
  database: Database,
  tableName: TName,
  checks: ReferenceChecks,
  forEach: ForEachInSlices,
): Promise<void> =>
  forEach(listRecords(database, tableName), (record, index) => {
    const {boatId}: AnyRecord = record;
    const fieldChecks =
      boatId === undefined || database.boats[boatId]
        ? (checks[tableName]?.(record) ?? {})
        : {boatId: false};
    for (const [field, isValid] of Object.entries(fieldChecks)) {
      if (!isValid) {
        throw new BackupError(
          'brokenReference',
          `${tableName}[${index}].${field}`,
        );
      }
    }
  });

const replayInspections = async (
  database: Database,
  forEach: ForEachInSlices,
): Promise<Table<LatestRating>> => {
  const latestRatings: Table<LatestRating> = {};
  const inspections = Object.values(database.inspections).sort(
    (left, right) => left.sequence - right.sequence,
  );
  await forEach(inspections, inspection => {
    for (const update of listLatestRatingUpdates(
      inspection,
      latestRatings,
      database,
    )) {
      latestRatings[update.id] = update;
    }
  });
  return latestRatings;
};

/** Rejects with a `BackupError` that locates the first invalid record. */
export const validateTables = async (
  tables: RawTables,
  signal?: AbortSignal,
): Promise<Database> => {
  const forEach = createSlicedForEach(signal);
  const records = mapTables((): AnyRecord[] => []);
  for (const name of TABLE_NAMES) {
    if (name !== 'latestRatings') {
      records[name] = await parseTable(name, tables[name], forEach);
    }
  }
  const database = createDatabase(name => records[name]);
  const checks: ReferenceChecks = {
    ...createComponentChecks(database),
    ...createInspectionChecks(database),
    quotes: ({lines}) => ({
      lines: lines.every(({partId}) => !partId || partId in database.parts),
    }),
  };
  for (const name of TABLE_NAMES) {
    await checkReferences(database, name, checks, forEach);
  }
  return {
    ...database,
    latestRatings: await replayInspections(database, forEach),
  };
};
