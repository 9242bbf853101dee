import type {BoatRecord, Dimension, Id, Timestamp} from './common';
import type {ComponentKind, Material} from './component';

/** A non-negative decimal with a `.` separator, kept as text to stay exact. */
export type DecimalString = string;

/** An ISO 4217 code. */
export const CURRENCY_PATTERN = /^[A-Z]{3}$/;

/** Maximums that keep every storage row of parts and quotes below 2 MB. */
export const QUOTE_LIMITS = {
  partCount: 2000,
  quoteCount: 250,
  lineCount: 250,
  lineTextLength: 300,
  invalidTextLength: 80,
} as const;

export const QUANTITY_RANGE = {min: 1, max: 9999};

export interface Money {
  amount: DecimalString;
  currency: string;
}

export interface Part {
  id: Id;
  name: string;
  kind: ComponentKind;
  material: Material;
  size: string;
  unitPrice: DecimalString;
  currency: string;
  supplier?: string;
}

export const CUT_UNITS = ['m', 'ft'] as const;

/** A piece of wire that is priced by its length. */
export interface Cut {
  length: Dimension;
  priceUnit: (typeof CUT_UNITS)[number];
}

/** What a catalog part must match to be suggested for a line. */
export interface PartSpec extends Pick<Part, 'kind' | 'material'> {
  size?: Dimension;
}

type LineInputName = 'quantity' | 'unitPrice' | 'length';

export interface QuoteLine {
  id: Id;
  partId?: Id;
  description: string;
  note?: string;
  quantity: number;
  /**
   * In the quote's currency, and per `cut.priceUnit` when the line has a `cut`.
   * Absent on an unpriced line, which is not the same as a price of 0.
   */
  unitPrice?: DecimalString;
  /** The source of a catalog price. Typing another price removes it. */
  supplier?: string;
  /** A unit price in another currency. It is displayed but never summed. */
  foreignPrice?: Money;
  cut?: Cut;
  spec?: PartSpec;
  /** Typed text that does not parse. While there is any, the line is unpriced. */
  invalidText?: Partial<Record<LineInputName, string>>;
}

export type LineDraft = Omit<QuoteLine, 'id'>;

export interface Quote extends BoatRecord {
  title: string;
  currency: string;
  createdAt: Timestamp;
  lines: QuoteLine[];
}

export interface LineReference {
  quoteId: Id;
  lineId: Id;
}
