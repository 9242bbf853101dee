import type {BoatRecord, Dimension, Id, Timestamp} from './common';

export const RIG_TYPES = [
  'sloop',
  'cutter',
  'fractional',
  'ketch',
  'yawl',
  'schooner',
  'gaff',
  'junk',
  'cat',
  'other',
] as const;
export type RigType = (typeof RIG_TYPES)[number];

export const BOAT_DETAIL_FIELDS = [
  'make',
  'year',
  'hullNumber',
  'ownerName',
  'insurerName',
  'policyNumber',
] as const;
export type BoatDetailField = (typeof BOAT_DETAIL_FIELDS)[number];

/** `updatedAt` lets an older report append a detail entered after it. */
export interface BoatDetail {
  value: string;
  updatedAt: Timestamp;
}

export interface Boat {
  id: Id;
  name: string;
  length?: Dimension;
  rigType: RigType;
  createdAt: Timestamp;
  archived: boolean;
  details: Partial<Record<BoatDetailField, BoatDetail>>;
  /** Shown in planning and the rig summary. It never changes a color. */
  insurerAgeLimitYears?: number;
}

export const MAST_POSITIONS = ['fore', 'main', 'mizzen', 'other'] as const;
export type MastPosition = (typeof MAST_POSITIONS)[number];

export interface Mast extends BoatRecord {
  position: MastPosition;
  /** Zero-based, from bow to stern. */
  sortIndex: number;
  /** 1 to 3 on a stayed mast, 0 on an unstayed mast. */
  spreaderCount: number;
  /** A removed mast is retired while components with history refer to it. */
  status: 'active' | 'retired';
}
