import type {LineDraft, Part, Quote, QuoteLine} from '../records/quote';

/** The fields that price a line from `part`. Another currency leaves it unpriced. */
export const getPartPricing = (
  part: Part,
  currency: string,
): Pick<QuoteLine, 'partId' | 'unitPrice' | 'supplier' | 'foreignPrice'> => {
  const isSameCurrency = part.currency === currency;
  return {
    partId: part.id,
    unitPrice: isSameCurrency ? part.unitPrice : undefined,
    supplier: isSameCurrency ? part.supplier : undefined,
    foreignPrice: isSameCurrency
      ? undefined
      : {amount: part.unitPrice, currency: part.currency},
  };
};

/** A part saved from a quote line already has its size in its name. */
export const getPartDescription = ({name, size}: Part): string =>
  size === '' || name.includes(` ${size}`) ? name : `${name}, ${size}`;

export const createPartLine = (part: Part, currency: string): LineDraft => ({
  description: getPartDescription(part),
  quantity: 1,
  ...getPartPricing(part, currency),
});

/**
 * `reprice` sets each price aside in its own currency. `relabel` keeps the
 * figures, for an owner who entered them under the wrong currency.
 */
export const CURRENCY_CHANGE_MODES = ['reprice', 'relabel'] as const;
export type CurrencyChangeMode = (typeof CURRENCY_CHANGE_MODES)[number];

/** A price that was set aside in `currency` becomes the line's price again. */
export const changeCurrency = (
  quote: Quote,
  currency: string,
  mode: CurrencyChangeMode,
): Quote => {
  if (currency === quote.currency) {
    return quote;
  }
  const changeLine = (line: QuoteLine): QuoteLine => {
    const {unitPrice, foreignPrice, invalidText} = line;
    const isRestorable = foreignPrice?.currency === currency;
    const remainingForeignPrice = isRestorable ? undefined : foreignPrice;
    if (mode === 'relabel' && unitPrice !== undefined) {
      return {...line, foreignPrice: remainingForeignPrice};
    }
    return {
      ...line,
      unitPrice: isRestorable ? foreignPrice.amount : undefined,
      supplier: undefined,
      foreignPrice:
        unitPrice === undefined
          ? remainingForeignPrice
          : {amount: unitPrice, currency: quote.currency},
      invalidText: invalidText && {...invalidText, unitPrice: undefined},
    };
  };
  return {...quote, currency, lines: quote.lines.map(changeLine)};
};
