import Big from 'big.js';
import {MILLIMETERS_PER_UNIT} from '../input/dimension';
import type {Cut, DecimalString, LineDraft} from '../records/quote';

const roundAmount = (amount: Big): DecimalString =>
  amount.toFixed(2, Big.roundHalfUp);

/** The price of one piece, at `rate` per `priceUnit`. */
export const getCutPrice = (
  {length, priceUnit}: Cut,
  rate: DecimalString,
): DecimalString =>
  roundAmount(
    new Big(rate)
      .times(length.millimeters)
      .div(MILLIMETERS_PER_UNIT[priceUnit]),
  );

/** The price that the quantity multiplies. Undefined when it is unknown. */
export const getPiecePrice = ({
  unitPrice,
  cut,
  invalidText,
}: LineDraft): DecimalString | undefined => {
  if (
    unitPrice === undefined ||
    invalidText?.unitPrice !== undefined ||
    invalidText?.length !== undefined
  ) {
    return undefined;
  }
  return cut ? getCutPrice(cut, unitPrice) : unitPrice;
};

/** Not rounded. Undefined for an unpriced line. */
export const getLineAmount = (line: LineDraft): DecimalString | undefined => {
  const piecePrice = getPiecePrice(line);
  return piecePrice === undefined || line.invalidText?.quantity !== undefined
    ? undefined
    : new Big(piecePrice).times(line.quantity).toFixed();
};

export interface QuoteTotal {
  /** The sum of the priced lines, rounded once. Undefined when none is priced. */
  amount?: DecimalString;
  unpricedCount: number;
}

export const getQuoteTotal = (lines: readonly LineDraft[]): QuoteTotal => {
  const amounts = lines.flatMap(line => getLineAmount(line) ?? []);
  const sum = amounts.reduce((total, amount) => total.plus(amount), new Big(0));
  return {
    amount: amounts.length > 0 ? roundAmount(sum) : undefined,
    unpricedCount: lines.length - amounts.length,
  };
};
