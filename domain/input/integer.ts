import {createFailure, createSuccess, type Result} from '../result';
import {parseDecimal} from './decimal';
import {normalizeInput} from './text';

type IntegerError = 'blank' | 'notAnInteger' | 'outOfRange';

/** Both limits are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

const COUNT_AFFIXES = /^[x×] ?| ?(?:[x×]|pcs?|pieces?|y|yrs?|years?)\.?$/g;

/** Parses a count or a number of years. */
export const parseInteger = (
  text: string,
  {min, max}: IntegerRange,
): Result<number, IntegerError> => {
  const input = normalizeInput(text);
  if (input === '') {
    return createFailure('blank');
  }
  const decimal = parseDecimal(input.replace(COUNT_AFFIXES, ''));
  if (!decimal.ok) {
    return createFailure(
      decimal.error === 'negative' ? 'outOfRange' : 'notAnInteger',
    );
  }
  if (!decimal.value.round().eq(decimal.value)) {
    return createFailure('notAnInteger');
  }
  return decimal.value.lt(min) || decimal.value.gt(max)
    ? createFailure('outOfRange')
    : createSuccess(decimal.value.toNumber());
};
