import type {DecimalString} from '../records/quote';
import {createFailure, createSuccess, type Result} from '../result';
import {
  applyDecimalSeparator,
  parseDecimal,
  type DecimalError,
} from './decimal';
import {MAX_INPUT_LENGTH, normalizeInput} from './text';

export type PriceError =
  DecimalError | 'blank' | 'otherCurrency' | 'tooLarge' | 'tooManyDecimals';

interface PriceFormat {
  /** ISO 4217 code. A typed sign or code must agree with it. */
  currency: string;
  /** The phone's separator, which decides `1,200` and `1.200`. */
  decimalSeparator: string;
}

export const MAX_PRICE = 999_999_999;
export const MAX_PRICE_DECIMALS = 4;
const MIN_PRICE_DECIMALS = 2;

/** Each sign's pattern matches the ISO 4217 codes that the sign can mean. */
const CURRENCY_SIGNS = new Map<string, RegExp>([
  ['$', /D$|ARS|BRL|CLP|COP|MXN|UYU/],
  ['us$', /USD/],
  ['a$', /AUD/],
  ['au$', /AUD/],
  ['c$', /CAD/],
  ['ca$', /CAD/],
  ['ec$', /XCD/],
  ['hk$', /HKD/],
  ['nz$', /NZD/],
  ['r$', /BRL/],
  ['dollar', /D$/],
  ['dollars', /D$/],
  ['€', /EUR/],
  ['euro', /EUR/],
  ['euros', /EUR/],
  ['£', /GBP|GIP|FKP/],
  ['pounds', /GBP|GIP|FKP/],
  ['¥', /JPY|CNY/],
  ['₹', /INR/],
  ['₺', /TRY/],
  ['kr', /DKK|ISK|NOK|SEK/],
  ['fr', /CHF|XPF/],
  ['zł', /PLN/],
  ['r', /ZAR/],
]);

const PRICE_PARTS =
  /^(?:([a-zł$€£¥₹₺]+)(?:\. | )?)?(.*?) ?(?:([a-zł$€£¥₹₺]{1,7})\.?)?$/;
const PER_UNIT_SUFFIX = / ?(?:each|ea\.?)$/;
// `120,-` and `120:-` mean a whole amount in much of Europe.
const WHOLE_AMOUNT_SUFFIX = /[.,:]--?$/;

const findSignError = (
  sign: string,
  currency: string,
): PriceError | undefined => {
  const currencyPattern = CURRENCY_SIGNS.get(sign);
  if (sign === currency.toLowerCase() || currencyPattern?.test(currency)) {
    return undefined;
  }
  return currencyPattern || /^[a-z]{3}$/.test(sign)
    ? 'otherCurrency'
    : 'notANumber';
};

/** The result has at least two decimals and is never rounded. */
export const parsePrice = (
  text: string,
  {currency, decimalSeparator}: PriceFormat,
): Result<DecimalString, PriceError> => {
  const input = normalizeInput(text);
  if (input === '') {
    return createFailure('blank');
  }
  if (input.length > MAX_INPUT_LENGTH) {
    return createFailure('notANumber');
  }
  const [, prefix, amountText = '', suffix] =
    PRICE_PARTS.exec(input.replace(PER_UNIT_SUFFIX, '')) ?? [];
  const amount = parseDecimal(amountText.replace(WHOLE_AMOUNT_SUFFIX, ''), [
    decimalSeparator,
  ]);
  if (!amount.ok) {
    return input.startsWith('-') ? createFailure('negative') : amount;
  }
  const signError = [prefix, suffix]
    .map(sign => sign && findSignError(sign, currency))
    .find(Boolean);
  if (signError) {
    return createFailure(signError);
  }
  const price = amount.value;
  if (price.gt(MAX_PRICE)) {
    return createFailure('tooLarge');
  }
  if (!price.round(MAX_PRICE_DECIMALS).eq(price)) {
    return createFailure('tooManyDecimals');
  }
  return createSuccess(
    price.round(MIN_PRICE_DECIMALS).eq(price)
      ? price.toFixed(MIN_PRICE_DECIMALS)
      : price.toFixed(),
  );
};

/** Text that `parsePrice` reads back as `price` on the same phone. */
export const toPriceText = (
  price: DecimalString | undefined,
  decimalSeparator: string,
): string => applyDecimalSeparator(price ?? '', decimalSeparator);
