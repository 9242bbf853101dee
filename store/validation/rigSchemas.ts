import * as v from 'valibot';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import {
  BOAT_DETAIL_FIELDS,
  MAST_POSITIONS,
  RIG_TYPES,
  type Boat,
  type BoatDetail,
  type Mast,
} from '../../domain/records/boat';
import {
  COMPONENT_KINDS,
  COMPONENT_ROLES,
  COMPONENT_STATUSES,
  DATE_PRECISIONS,
  MATERIALS,
  SIDES,
  type Component,
  type InstallDate,
  type LifeRevision,
} from '../../domain/records/component';
import type {RigSnapshot} from '../../domain/records/inspection';
import {MAX_MAST_COUNT, SPREADER_COUNTS} from '../../domain/rig/layout';
import {
  boatRecordFields,
  calendarDateSchema,
  countSchema,
  createIntegerSchema,
  createObjectSchema,
  dimensionSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
} from './commonSchemas';

const yearCountSchema = createIntegerSchema(
  LIFESPAN_RANGE_YEARS.min,
  LIFESPAN_RANGE_YEARS.max,
);

export const boatSchema = createObjectSchema<Boat>({
  id: idSchema,
  name: v.pipe(nameSchema, v.nonEmpty()),
  length: v.optional(dimensionSchema),
  rigType: v.picklist(RIG_TYPES),
  createdAt: timestampSchema,
  archived: v.boolean(),
  details: v.record(
    v.picklist(BOAT_DETAIL_FIELDS),
    createObjectSchema<BoatDetail>({
      value: titleSchema,
      updatedAt: timestampSchema,
    }),
  ),
  insurerAgeLimitYears: v.optional(yearCountSchema),
});

export const mastSchema = createObjectSchema<Mast>({
  ...boatRecordFields,
  position: v.picklist(MAST_POSITIONS),
  sortIndex: createIntegerSchema(0, MAX_MAST_COUNT - 1),
  spreaderCount: v.picklist([0, ...SPREADER_COUNTS]),
  status: v.picklist(['active', 'retired']),
});

const installDateSchema = createObjectSchema<InstallDate>({
  date: calendarDateSchema,
  precision: v.picklist(DATE_PRECISIONS),
});

const lifeRevisionSchema = createObjectSchema<LifeRevision>({
  revisedAt: timestampSchema,
  installDate: installDateSchema,
  lifespanYears: yearCountSchema,
});

export const componentSchema = createObjectSchema<Component>({
  ...boatRecordFields,
  mastId: v.optional(idSchema),
  stayId: v.optional(idSchema),
  label: titleSchema,
  kind: v.picklist(COMPONENT_KINDS),
  role: v.picklist(COMPONENT_ROLES),
  side: v.picklist(SIDES),
  material: v.picklist(MATERIALS),
  installDate: v.optional(installDateSchema),
  lifespanYears: yearCountSchema,
  hasCustomLifespan: v.boolean(),
  lifeRevisions: v.optional(v.array(lifeRevisionSchema)),
  diameter: v.optional(dimensionSchema),
  pinToPinLength: v.optional(dimensionSchema),
  pinSize: v.optional(dimensionSchema),
  createdAt: timestampSchema,
  status: v.picklist(COMPONENT_STATUSES),
  replacesId: v.optional(idSchema),
  replacedById: v.optional(idSchema),
  removal: v.optional(
    createObjectSchema<Required<Component>['removal']>({
      recordedAt: timestampSchema,
      note: noteSchema,
    }),
  ),
});

export const rigSnapshotSchema = createObjectSchema<RigSnapshot>({
  ...boatRecordFields,
  sequence: countSchema,
  boat: boatSchema,
  masts: v.array(mastSchema),
  components: v.array(componentSchema),
});
