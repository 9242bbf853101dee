import * as v from 'valibot';
import {
  DEFECT_LOCATIONS,
  INSPECTION_METHODS,
  ITEM_RATINGS,
  RATINGS,
  RERATE_REASONS,
  type Answer,
  type AnswerRatings,
  type BoatDefect,
  type BoatFinding,
  type ComponentRating,
  type Correction,
  type DiameterMeasurement,
  type DraftAnswer,
  type Inspection,
  type OpenInspection,
} from '../../domain/records/inspection';
import {MAX_WARNING_YEARS} from '../../domain/records/settings';
import {
  boatRecordFields,
  countSchema,
  createIntegerSchema,
  createObjectSchema,
  dimensionSchema,
  idSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
  type FieldSchemas,
} from './commonSchemas';
import {readingComparisonSchema} from './tensionSchemas';

const ratingSchema = v.picklist(RATINGS);
const reasonSchema = v.picklist(RERATE_REASONS);

const componentRatingSchema = createObjectSchema<ComponentRating>({
  componentId: idSchema,
  rating: ratingSchema,
  location: v.optional(v.picklist(DEFECT_LOCATIONS)),
  reason: v.optional(reasonSchema),
  sequence: countSchema,
  ratedAt: timestampSchema,
  rigSnapshotId: idSchema,
});

const answerRatingsFields: FieldSchemas<AnswerRatings> = {
  rating: v.picklist(ITEM_RATINGS),
  sequence: countSchema,
  answeredAt: timestampSchema,
  rigSnapshotId: idSchema,
  componentRatings: v.array(componentRatingSchema),
  coversRemaining: v.boolean(),
  excludedComponentIds: v.array(idSchema),
  boatDefect: v.optional(
    createObjectSchema<BoatDefect>({
      rating: ratingSchema,
      description: noteSchema,
    }),
  ),
  revision: v.optional(
    createObjectSchema<Required<Answer>['revision']>({
      previousRating: ratingSchema,
      reason: reasonSchema,
    }),
  ),
};

const pageFields = {
  itemId: idSchema,
  note: noteSchema,
  diameters: v.optional(
    v.array(
      createObjectSchema<DiameterMeasurement>({
        componentId: idSchema,
        diameter: dimensionSchema,
      }),
    ),
  ),
};

const inspectionFields = {
  ...boatRecordFields,
  templateId: idSchema,
  checklistSnapshotId: idSchema,
  startedAt: timestampSchema,
  notes: noteSchema,
  method: v.optional(v.picklist(INSPECTION_METHODS)),
  inspectorName: v.optional(titleSchema),
};

export const openInspectionSchema = createObjectSchema<OpenInspection>({
  ...inspectionFields,
  currentItemIndex: countSchema,
});

export const draftAnswerSchema = createObjectSchema<DraftAnswer>({
  ...boatRecordFields,
  ...pageFields,
  inspectionId: idSchema,
  answer: v.optional(createObjectSchema<AnswerRatings>(answerRatingsFields)),
});

export const inspectionSchema = createObjectSchema<Inspection>({
  ...inspectionFields,
  completedAt: timestampSchema,
  sequence: countSchema,
  rigSnapshotId: idSchema,
  warningYears: createIntegerSchema(0, MAX_WARNING_YEARS),
  readingComparisons: v.array(readingComparisonSchema),
  answers: v.array(
    createObjectSchema<Answer>({...pageFields, ...answerRatingsFields}),
  ),
});

export const correctionSchema = createObjectSchema<Correction>({
  ...boatRecordFields,
  inspectionId: idSchema,
  itemId: v.optional(idSchema),
  note: noteSchema,
  createdAt: timestampSchema,
  mistakenReadingIds: v.array(idSchema),
});

export const boatFindingSchema = createObjectSchema<BoatFinding>({
  ...boatRecordFields,
  rating: ratingSchema,
  description: noteSchema,
  inspectionId: idSchema,
  itemId: idSchema,
  sourceName: titleSchema,
  openedAt: timestampSchema,
  resolution: v.optional(
    createObjectSchema<Required<BoatFinding>['resolution']>({
      reason: reasonSchema,
      note: noteSchema,
      resolvedAt: timestampSchema,
      sequence: countSchema,
    }),
  ),
});
