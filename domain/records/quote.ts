import type {BoatRecord, Id, Timestamp} from './common';
import type {ComponentKind, Material} from './component';

/** A non-negative decimal with a `.` separator, kept as text to stay exact. */
export type DecimalString = string;

export interface Part {
  id: Id;
  name: string;
  kind: ComponentKind;
  material: Material;
  size: string;
  unitPrice: DecimalString;
  /** ISO 4217 code. */
  currency: string;
  supplier?: string;
}

export interface QuoteLine {
  id: Id;
  partId?: Id;
  description: string;
  quantity: number;
  /** Absent on an unpriced line, which is not the same as a price of 0. */
  unitPrice?: DecimalString;
}

export interface Quote extends BoatRecord {
  title: string;
  currency: string;
  createdAt: Timestamp;
  lines: QuoteLine[];
}
