import type {
  BoatRecord,
  CalendarDate,
  Dimension,
  Id,
  Timestamp,
} from './common';

export const STAY_KINDS = [
  'capShroud',
  'intermediate',
  'lower',
  'forestay',
  'backstay',
  'innerForestay',
  'runner',
] as const;

export const FITTING_KINDS = [
  'swage',
  'turnbuckle',
  'toggle',
  'chainplate',
] as const;
export type FittingKind = (typeof FITTING_KINDS)[number];

export const COMPONENT_KINDS = [
  ...STAY_KINDS,
  ...FITTING_KINDS,
  'other',
] as const;
export type ComponentKind = (typeof COMPONENT_KINDS)[number];

export const STAY_ROLES = [
  'capShroud',
  'forwardLower',
  'aftLower',
  'singleLower',
  'intermediate',
  'upperIntermediate',
  'forestay',
  'innerForestay',
  'babyStay',
  'backstay',
  'runner',
  'triatic',
  'bobstay',
  'customStay',
] as const;

export const COMPONENT_ROLES = [
  ...STAY_ROLES,
  'stayFitting',
  'mastChainplate',
  'mastheadFitting',
  'mastStep',
  'mastPartners',
  'customPart',
] as const;
export type ComponentRole = (typeof COMPONENT_ROLES)[number];

export const SIDES = ['port', 'starboard', 'center'] as const;
export type Side = (typeof SIDES)[number];

export const MATERIALS = [
  'wire1x19',
  'rod',
  'dyneema',
  'pbo',
  'stainlessHardware',
  'other',
] as const;
export type Material = (typeof MATERIALS)[number];

export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;

export interface InstallDate {
  /** The earliest day that the precision allows. */
  date: CalendarDate;
  precision: (typeof DATE_PRECISIONS)[number];
}

/** The install date and lifespan that an edit superseded at `revisedAt`. */
export interface LifeRevision {
  revisedAt: Timestamp;
  installDate: InstallDate;
  lifespanYears: number;
}

export const COMPONENT_STATUSES = ['active', 'replaced', 'retired'] as const;

export interface Component extends BoatRecord {
  mastId?: Id;
  /** Set when `role` is `stayFitting`. */
  stayId?: Id;
  /** `D1F`, `Forestay` or `Swage`, unless the owner renamed it. */
  label: string;
  kind: ComponentKind;
  /** With `mastId` and `side`, fixes the diagram position whatever the label. */
  role: ComponentRole;
  side: Side;
  material: Material;
  installDate?: InstallDate;
  lifespanYears: number;
  /** True when the owner set `lifespanYears`: a new material then keeps it. */
  hasCustomLifespan: boolean;
  /** Oldest first. */
  lifeRevisions?: LifeRevision[];
  diameter?: Dimension;
  pinToPinLength?: Dimension;
  pinSize?: Dimension;
  createdAt: Timestamp;
  status: (typeof COMPONENT_STATUSES)[number];
  replacesId?: Id;
  replacedById?: Id;
  /** When and why the component was replaced or retired. */
  removal?: {recordedAt: Timestamp; note: string};
}
