import * as v from 'valibot';
import {findTensionError} from '../../domain/input/tension';
import {
  FORCE_UNITS,
  TENSION_UNITS,
  type GaugeCalibration,
  type GaugePoint,
  type MeasurementDraft,
  type ReadingChange,
  type ReadingComparison,
  type SheetDraft,
  type Tension,
  type TensionReading,
} from '../../domain/records/tension';
import {findGaugePointsError} from '../../domain/tension/calibration';
import {
  boatRecordFields,
  createObjectSchema,
  dimensionSchema,
  idSchema,
  nonNegativeSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
} from './commonSchemas';

const unitSchema = v.picklist(TENSION_UNITS);
const tensionFields = {value: nonNegativeSchema, unit: unitSchema};

export const tensionReadingSchema = v.pipe(
  createObjectSchema<TensionReading>({
    ...boatRecordFields,
    ...tensionFields,
    componentId: idSchema,
    takenAt: timestampSchema,
    gaugeName: v.optional(titleSchema),
    retuned: v.boolean(),
    inspectionId: v.optional(idSchema),
    itemId: v.optional(idSchema),
  }),
  v.check(reading => !findTensionError(reading)),
);

const percentSchema = v.optional(v.pipe(v.number(), v.finite()));

const readingChangeSchema = createObjectSchema<ReadingChange>({
  from: createObjectSchema<ReadingChange['from']>({
    ...tensionFields,
    takenAt: timestampSchema,
    retuned: v.boolean(),
  }),
  percent: percentSchema,
  loadPercent: percentSchema,
  isFlagged: v.boolean(),
});

export const readingComparisonSchema = createObjectSchema<ReadingComparison>({
  readingId: idSchema,
  gaugeName: v.optional(titleSchema),
  load: v.optional(createObjectSchema<Tension>(tensionFields)),
  sincePrevious: v.optional(readingChangeSchema),
  sinceBaseline: v.optional(readingChangeSchema),
});

const draftFields = {
  ...boatRecordFields,
  textByComponentId: v.record(idSchema, noteSchema),
};

export const tensionDraftSchema = v.union([
  createObjectSchema<SheetDraft>({
    ...draftFields,
    unit: unitSchema,
    dateText: noteSchema,
    gaugeName: noteSchema,
    retuned: v.boolean(),
  }),
  createObjectSchema<MeasurementDraft>({
    ...draftFields,
    inspectionId: idSchema,
    itemId: idSchema,
    unit: v.optional(unitSchema),
  }),
]);

export const gaugeCalibrationSchema = createObjectSchema<GaugeCalibration>({
  id: idSchema,
  gaugeName: titleSchema,
  wireDiameter: dimensionSchema,
  loadUnit: v.picklist(FORCE_UNITS),
  points: v.pipe(
    v.array(
      createObjectSchema<GaugePoint>({
        reading: nonNegativeSchema,
        load: nonNegativeSchema,
      }),
    ),
    v.check(points => !findGaugePointsError(points)),
  ),
});
