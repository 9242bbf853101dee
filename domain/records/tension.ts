import type {BoatRecord, Dimension, Id, Timestamp} from './common';

export const TENSION_UNITS = ['gauge', 'kg', 'lbf'] as const;
export type TensionUnit = (typeof TENSION_UNITS)[number];
export type ForceUnit = Exclude<TensionUnit, 'gauge'>;

export interface Tension {
  /** As entered, in `unit`. */
  value: number;
  unit: TensionUnit;
}

export interface TensionReading extends BoatRecord, Tension {
  componentId: Id;
  takenAt: Timestamp;
  gaugeName?: string;
  /** Starts a new baseline for drift. */
  retuned: boolean;
  /** An open or completed inspection. Completion makes the reading immutable. */
  inspectionId?: Id;
  itemId?: string;
}

/** A partly filled tension sheet, as typed. `id` is the boat's id. */
export interface TensionDraft extends BoatRecord {
  unit: TensionUnit;
  dateText: string;
  gaugeName: string;
  retuned: boolean;
  textByComponentId: Record<Id, string>;
}

/** Points that the owner copied from a gauge's label, for one wire size. */
export interface GaugeCalibration {
  id: Id;
  gaugeName: string;
  wireDiameter: Dimension;
  loadUnit: ForceUnit;
  points: {reading: number; load: number}[];
}
