import Big from 'big.js';
import type {Dimension} from './records/common';

/** Signed and unrounded. `reference` is the nominal size or an earlier measurement. */
export const getDiameterPercentChange = (
  reference: Dimension,
  measured: Dimension,
): number =>
  new Big(measured.millimeters)
    .minus(reference.millimeters)
    .times(100)
    .div(reference.millimeters)
    .toNumber();
