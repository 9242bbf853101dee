import Big from 'big.js';
import {createFailure, createSuccess, type Result} from '../result';
import {MAX_INPUT_LENGTH} from './text';

export type DecimalError = 'notANumber' | 'negative' | 'range';

const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED = /^(?:\d+[.,]?|\d*[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const NEGATIVE = /^- ?[\d.,]|^\([\d.,]+\)$/;
const RANGE = /^[\d.,]+ ?(?:-|\/|to|or) ?[\d.,]+$/;

/**
 * Parses normalized input with either decimal separator. `1,200` and `1.200`
 * are thousands unless their separator is one of `decimalSeparators`.
 */
export const parseDecimal = (
  input: string,
  decimalSeparators: readonly string[] = [],
): Result<Big, DecimalError> => {
  if (input.length > MAX_INPUT_LENGTH) {
    return createFailure('notANumber');
  }
  const ambiguousSeparator = AMBIGUOUS.exec(input)?.[1];
  const isDecimal = decimalSeparators.some(item => item === ambiguousSeparator);
  const [, groupedDigits, , fractionDigits = '0'] = GROUPED.exec(input) ?? [];
  if (groupedDigits && !isDecimal) {
    const integerDigits = groupedDigits.replace(/\D/g, '');
    return createSuccess(new Big(`${integerDigits}.${fractionDigits}`));
  }
  if (UNGROUPED.test(input)) {
    return createSuccess(new Big(input.replace(',', '.')));
  }
  if (NEGATIVE.test(input)) {
    return createFailure('negative');
  }
  return createFailure(RANGE.test(input) ? 'range' : 'notANumber');
};

/** `text` has at most one decimal point, and no thousands separator. */
export const applyDecimalSeparator = (
  text: string,
  decimalSeparator: string,
): string => (decimalSeparator === ',' ? text.replace('.', ',') : text);

/** Text that `parseDecimal` reads back as `value`: 1.125 becomes `1.1250`. */
export const toDecimalText = (value: number): string => {
  const text = new Big(value).toFixed();
  return AMBIGUOUS.test(text) ? `${text}0` : text;
};
