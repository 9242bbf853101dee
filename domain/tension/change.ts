import Big from 'big.js';
import type {
  ReadingChange,
  Tension,
  TensionReading,
  TensionUnit,
} from '../records/tension';

export const FLAG_THRESHOLD_PERCENT = 10;

/** Far above floating-point error, and far below any real change. */
const EXACT_MARGIN_PERCENT = 1e-6;

/** Forces are compared in kg. Gauge units never convert to a force. */
const UNIT_FACTORS: Record<TensionUnit, number> = {
  gauge: 1,
  kg: 1,
  lbf: 0.45359237,
};

export interface ReadingWithLoad {
  reading: TensionReading;
  load?: Tension;
}

/** `tension.unit` and `unit` must both be forces, or both be `gauge`. */
export const convertTension = (tension: Tension, unit: TensionUnit): number =>
  tension.value * (UNIT_FACTORS[tension.unit] / UNIT_FACTORS[unit]);

const getExactPercentChange = (from: Tension, to: Tension): number => {
  const start = new Big(from.value).times(UNIT_FACTORS[from.unit]);
  const end = new Big(to.value).times(UNIT_FACTORS[to.unit]);
  return end.minus(start).times(100).div(start).toNumber();
};

const getPercentChange = (from: Tension, to: Tension): number | undefined => {
  if (from.value === 0) {
    return to.value === 0 ? 0 : undefined;
  }
  const percent =
    ((convertTension(to, from.unit) - from.value) * 100) / from.value;
  // Floats put 21 to 23.1 above 10%. Decimal arithmetic is too slow for a whole
  // series without a JIT, so it decides the cases that floats could get wrong.
  const distance = Math.abs(Math.abs(percent) - FLAG_THRESHOLD_PERCENT);
  return distance < EXACT_MARGIN_PERCENT
    ? getExactPercentChange(from, to)
    : percent;
};

/** Both readings must be forces, or gauge units from the same gauge. */
export const getReadingChange = (
  earlier: ReadingWithLoad,
  later: ReadingWithLoad,
): ReadingChange => {
  const {value, unit, takenAt, retuned} = earlier.reading;
  const percent = getPercentChange(earlier.reading, later.reading);
  const loadPercent =
    earlier.load && later.load && getPercentChange(earlier.load, later.load);
  return {
    from: {value, unit, takenAt, retuned},
    percent,
    loadPercent,
    isFlagged:
      percent === undefined ||
      Math.abs(percent) > FLAG_THRESHOLD_PERCENT ||
      Math.abs(loadPercent ?? 0) > FLAG_THRESHOLD_PERCENT,
  };
};

/**
 * The magnitude of `percent` for display. It keeps extra decimals where
 * rounding would show a change as 0%, or put it exactly on the threshold.
 */
export const roundPercent = (percent: number): number => {
  const magnitude = new Big(percent).abs();
  const decimalCount = magnitude.gte(FLAG_THRESHOLD_PERCENT + 1) ? 0 : 1;
  const rounded = magnitude.round(decimalCount).toNumber();
  return rounded === 0 || rounded === FLAG_THRESHOLD_PERCENT
    ? magnitude.round(3).toNumber()
    : rounded;
};
