import Big from 'big.js';
import type {QuoteTotal} from '../domain/quotes/totals';
import {
  QUOTE_LIMITS,
  type Cut,
  type DecimalString,
  type LineDraft,
  type Quote,
} from '../domain/records/quote';
import type {QuoteError} from '../store/quotes/quotes';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';

export const quoteMessages = createMessages('quote', {
  addPart: 'Add part',
  quoteReplacements: 'Quote replacements',
  fromCatalog: 'From catalog',
  freeText: 'Free text',
  byLength: 'Wire by length',
  duplicate: 'Duplicate',
  currency: 'Currency',
  description: 'Description',
  note: 'Note',
  quantity: 'Quantity',
  length: 'Length',
  unitPrice: 'Unit price',
  rate: 'Price per {priceUnit, select, ft {foot} other {metre}}',
  noPrice: 'No price',
  estimate: 'Estimate',
});

const messages = createMessages('quoteText', {
  untitled: 'Untitled quote',
  noDescription: 'No description',
  noLength: 'length not set',
  total: 'Total',
  partialTotal: 'Total so far',
  unpricedCount:
    '{count, plural, one {# line has} other {# lines have}} no price',
});

const errorMessages = createMessages<QuoteError>('quoteError', {
  notFound: 'Not saved: its boat, quote or part has been deleted.',
  tooManyParts:
    'The catalog holds up to {partCount, number} parts. Delete one to add another.',
  tooManyQuotes:
    'You can keep up to {quoteCount, number} quotes. Delete one to add another.',
  tooManyLines:
    'A quote holds up to {lineCount, number} lines. Start another quote for the rest.',
});

export const formatQuoteError = (
  {formatText}: Formatter,
  error: QuoteError,
): string => formatText(errorMessages[error], QUOTE_LIMITS);

/** An undefined `amount` is `No price`, never zero. */
export const formatPrice = (
  {formatMoney, formatText}: Formatter,
  amount: DecimalString | undefined,
  currency: string,
): string => {
  if (amount === undefined) {
    return formatText(quoteMessages.noPrice);
  }
  // Intl takes a double, which would alter an amount of more than 15 digits.
  return new Big(amount).eq(Number(amount))
    ? formatMoney(Number(amount), currency)
    : `${currency} ${amount}`;
};

/** `£8.35/m`. */
export const formatRate = (
  formatter: Formatter,
  rate: DecimalString,
  currency: string,
  priceUnit: Cut['priceUnit'],
): string => `${formatPrice(formatter, rate, currency)}/${priceUnit}`;

export const formatQuoteTitle = (
  {formatText}: Formatter,
  {title}: Quote,
): string => title.trim() || formatText(messages.untitled);

export const formatLineTitle = (
  {formatText}: Formatter,
  {description, cut, invalidText}: LineDraft,
): string => {
  const title = description.trim() || formatText(messages.noDescription);
  const length =
    invalidText?.length === undefined
      ? cut?.length.text
      : formatText(messages.noLength);
  return length ? `${title}, ${length}` : title;
};

interface TotalText {
  label: string;
  text: string;
  /** The count of unpriced lines, when there are any. */
  detail?: string;
}

export const formatTotal = (
  formatter: Formatter,
  {amount, unpricedCount}: QuoteTotal,
  currency: string,
): TotalText => {
  const {formatText} = formatter;
  const text = formatPrice(formatter, amount, currency);
  return unpricedCount === 0
    ? {label: formatText(messages.total), text}
    : {
        label: formatText(messages.partialTotal),
        text,
        detail: formatText(messages.unpricedCount, {count: unpricedCount}),
      };
};
