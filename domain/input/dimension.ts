import Big from 'big.js';
import type {Dimension} from '../records/common';
import type {UnitSystem} from '../records/settings';
import {createFailure, createSuccess, type Result} from '../result';
import {applyDecimalSeparator, parseDecimal} from './decimal';
import {MAX_INPUT_LENGTH, normalizeInput} from './text';

export type DimensionError = 'notADimension' | 'outOfRange';

/** Blank input is undefined. */
type DimensionResult = Result<Dimension | undefined, DimensionError>;

export const DIAMETER_RANGE_MILLIMETERS = {min: 1, max: 60};
export const LENGTH_RANGE_MILLIMETERS = {min: 10, max: 150_000};

const LENGTH_UNITS = {metric: 'm', imperial: 'ft'} as const;

export const MILLIMETERS_PER_UNIT = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  ft: 304.8,
};
type InputUnit = keyof typeof MILLIMETERS_PER_UNIT;

const UNIT_SUFFIXES: [InputUnit, RegExp][] = [
  ['mm', /[ -]?(?:mm|millimet(?:er|re)s?)\.?$/],
  ['cm', /[ -]?(?:cm|centimet(?:er|re)s?)\.?$/],
  ['m', /[ -]?(?:m|mtrs?|met(?:er|re)s?)\.?$/],
  ['in', /[ -]?(?:"|ins?|inch(?:es)?)\.?$/],
  ['ft', /[ -]?(?:'|ft|feet|foot)\.?$/],
];
const FEET_AND_INCHES =
  /^(\d+) ?(?:'|ft\.?|feet|foot)(?:,| and| ?-)? ?(\d.*?) ?(?:"|ins?\.?|inch(?:es)?)?$/;
const FRACTION =
  /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(2|4|8|16|32|64)(?:ths?|nds?)?$/;
const DIAMETER_AFFIXES =
  /^(?:[ø⌀∅]|dia(?:meter|\.)?) ?| ?(?:[ø⌀∅]|dia(?:meter|\.)?)$/g;
const BOTH_SEPARATORS = ['.', ','];

interface Quantity {
  value: Big;
  text: string;
}

const parseFraction = (input: string): Quantity | undefined => {
  const [, whole, numerator, denominator] = FRACTION.exec(input) ?? [];
  // `11/4` is more often a mistyped `1 1/4` than eleven quarters.
  if (!numerator || !denominator || Number(numerator) >= Number(denominator)) {
    return undefined;
  }
  const fractionText = `${numerator}/${denominator}`;
  return {
    value: new Big(numerator).div(denominator).plus(whole ?? 0),
    text: whole ? `${whole} ${fractionText}` : fractionText,
  };
};

const parseQuantity = (
  input: string,
  decimalSeparators: readonly string[],
): Quantity | undefined => {
  const decimal = parseDecimal(input, decimalSeparators);
  return decimal.ok
    ? {value: decimal.value, text: decimal.value.toFixed()}
    : parseFraction(input);
};

const splitUnit = (input: string): {quantityText: string; unit?: InputUnit} => {
  const [unit, suffix = ''] =
    UNIT_SUFFIXES.find(([, pattern]) => pattern.test(input)) ?? [];
  return {quantityText: input.replace(suffix, ''), unit};
};

const createDimension = (quantity: Quantity, unit: InputUnit): Dimension => ({
  millimeters: quantity.value.times(MILLIMETERS_PER_UNIT[unit]).toNumber(),
  unit: unit === 'cm' ? 'm' : unit,
  text: `${quantity.text} ${unit}`,
});

const parseFeetAndInches = (input: string): Dimension | undefined => {
  const [, feet, inchesText = ''] = FEET_AND_INCHES.exec(input) ?? [];
  const inches = parseQuantity(inchesText, BOTH_SEPARATORS);
  if (!feet || !inches || inches.value.gte(12)) {
    return undefined;
  }
  const totalInches = new Big(feet).times(12).plus(inches.value);
  return {
    millimeters: totalInches.times(MILLIMETERS_PER_UNIT.in).toNumber(),
    unit: 'ft',
    text: `${feet} ft ${inches.text} in`,
  };
};

const parseSingleUnitLength = (
  input: string,
  defaultUnit: InputUnit,
): Dimension | undefined => {
  const {quantityText, unit = defaultUnit} = splitUnit(input);
  // `12,500 mm` is thousands, but `12,500 m` is a decimal.
  const hasThousands = unit === 'mm' || unit === 'cm';
  const quantity = parseQuantity(
    quantityText,
    hasThousands ? [] : BOTH_SEPARATORS,
  );
  if (
    !quantity ||
    (hasThousands && !quantity.value.round(2).eq(quantity.value))
  ) {
    return undefined;
  }
  return createDimension(quantity, unit);
};

const listDiameters = (input: string, unitSystem: UnitSystem): Dimension[] => {
  const {quantityText, unit} = splitUnit(input.replace(DIAMETER_AFFIXES, ''));
  const quantity = parseQuantity(quantityText, BOTH_SEPARATORS);
  if (!quantity) {
    return [];
  }
  const prefersInches =
    unitSystem === 'imperial' || FRACTION.test(quantityText);
  const impliedUnits: InputUnit[] = prefersInches ? ['in', 'mm'] : ['mm', 'in'];
  return (unit ? [unit] : impliedUnits).map(item =>
    createDimension(quantity, item),
  );
};

const listLengths = (input: string, unitSystem: UnitSystem): Dimension[] => {
  const length =
    parseFeetAndInches(input) ??
    parseSingleUnitLength(input, LENGTH_UNITS[unitSystem]);
  return length ? [length] : [];
};

/** Returns the first interpretation of `text` that is within the range. */
const parseDimension = (
  text: string,
  {min, max}: {min: number; max: number},
  listCandidates: (input: string) => Dimension[],
): DimensionResult => {
  const input = normalizeInput(text);
  if (input === '') {
    return createSuccess(undefined);
  }
  const candidates =
    input.length > MAX_INPUT_LENGTH ? [] : listCandidates(input);
  if (candidates.length === 0) {
    return createFailure('notADimension');
  }
  const dimension = candidates.find(
    ({millimeters}) => millimeters >= min && millimeters <= max,
  );
  return dimension ? createSuccess(dimension) : createFailure('outOfRange');
};

/**
 * Parses a wire diameter or a pin size. A bare fraction is in inches. A bare
 * decimal is in `unitSystem`'s unit, unless only the other unit is in range.
 */
export const parseDiameter = (
  text: string,
  unitSystem: UnitSystem,
): DimensionResult =>
  parseDimension(text, DIAMETER_RANGE_MILLIMETERS, input =>
    listDiameters(input, unitSystem),
  );

/** A bare number is in `unitSystem`'s unit: meters or feet. */
export const parseLength = (
  text: string,
  unitSystem: UnitSystem,
): DimensionResult =>
  parseDimension(text, LENGTH_RANGE_MILLIMETERS, input =>
    listLengths(input, unitSystem),
  );

/** A dimension is displayed by its text, so that takes the region's separator. */
export const localizeDimension = (
  result: DimensionResult,
  decimalSeparator: string,
): DimensionResult =>
  result.ok && result.value
    ? createSuccess({
        ...result.value,
        text: applyDecimalSeparator(result.value.text, decimalSeparator),
      })
    : result;

/** Text that parses back to `dimension` in either unit system. */
export const toDimensionText = (dimension: Dimension | undefined): string =>
  dimension?.text ?? '';
