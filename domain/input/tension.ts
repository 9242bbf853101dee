import type {Tension, TensionUnit} from '../records/tension';
import {createFailure, createSuccess, type Result} from '../result';
import {
  applyDecimalSeparator,
  parseDecimal,
  toDecimalText,
  type DecimalError,
} from './decimal';
import {normalizeInput} from './text';

export type TensionError =
  | DecimalError
  | 'unsupportedUnit'
  | 'gaugeOutOfRange'
  | 'zeroForce'
  | 'forceTooLarge';

export const MAX_GAUGE_READING = 100;
export const MAX_FORCE = 100_000;

const UNIT_SUFFIXES: [TensionUnit, RegExp][] = [
  ['kg', / ?(?:kg[sf]?|kp|kilo(?:gram(?:me)?)?s?)\.?$/],
  ['lbf', / ?(?:lb[sf]?|pounds?(?:[ -]force)?|#)\.?$/],
  ['gauge', / ?(?:gauge(?: units?)?|units?)$/],
];
const UNSUPPORTED_UNIT_SUFFIX = /\d ?(?:%|[dk]a?n|n|newtons?|t|ton(?:ne)?s?)$/;

export const findTensionError = ({
  value,
  unit,
}: Tension): TensionError | undefined => {
  if (value < 0) {
    return 'negative';
  }
  if (unit === 'gauge') {
    return value <= MAX_GAUGE_READING ? undefined : 'gaugeOutOfRange';
  }
  if (value === 0) {
    return 'zeroForce';
  }
  return value <= MAX_FORCE ? undefined : 'forceTooLarge';
};

/** A typed unit overrides `defaultUnit`. Blank is undefined: not measured. */
export const parseTension = (
  text: string,
  defaultUnit: TensionUnit,
): Result<Tension | undefined, TensionError> => {
  const input = normalizeInput(text);
  if (input === '') {
    return createSuccess(undefined);
  }
  if (UNSUPPORTED_UNIT_SUFFIX.test(input)) {
    return createFailure('unsupportedUnit');
  }
  const [unit = defaultUnit, suffix = ''] =
    UNIT_SUFFIXES.find(([, pattern]) => pattern.test(input)) ?? [];
  const decimal = parseDecimal(input.replace(suffix, ''));
  if (!decimal.ok) {
    return decimal;
  }
  const tension = {value: decimal.value.toNumber(), unit};
  const error = findTensionError(tension);
  return error ? createFailure(error) : createSuccess(tension);
};

/** Text that `parseTension` reads back as `tension` under `defaultUnit`. */
export const toTensionText = (
  tension: Tension | undefined,
  defaultUnit: TensionUnit,
  decimalSeparator: string,
): string => {
  if (!tension) {
    return '';
  }
  const valueText = applyDecimalSeparator(
    toDecimalText(tension.value),
    decimalSeparator,
  );
  return tension.unit === defaultUnit
    ? valueText
    : `${valueText} ${tension.unit}`;
};
