export type Id = string;

/** `YYYY-MM-DD`. The same day in every time zone. */
export type CalendarDate = string;

/**
 * ISO 8601 with the device's UTC offset at the time, so the recorded day stays
 * the same after the boat changes time zone.
 */
export type Timestamp = string;

export type Table<TRecord> = Record<Id, TRecord>;

/** Deleting a boat removes every record that has its `boatId`. */
export interface BoatRecord {
  id: Id;
  boatId: Id;
}

type DimensionUnit = 'mm' | 'in' | 'm' | 'ft';

/** A physical size, stored unrounded and displayed as entered. */
export interface Dimension {
  millimeters: number;
  unit: DimensionUnit;
  /** The normalized input with its unit: `5/16 in`, `36 ft 6 in`, `8 mm`. */
  text: string;
}

/** Maximum character counts. They keep every storage row far below 2 MB. */
export const TEXT_LIMITS = {name: 60, title: 200, note: 4000} as const;
