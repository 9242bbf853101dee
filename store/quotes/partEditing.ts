import type {UnknownAction} from '@reduxjs/toolkit';
import {getPartPricing} from '../../domain/quotes/linePricing';
import type {Id} from '../../domain/records/common';
import {
  QUOTE_LIMITS,
  type LineReference,
  type Part,
  type Quote,
  type QuoteLine,
} from '../../domain/records/quote';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {transactionCommitted} from '../databaseActions';
import {partDeleted, partSaved, selectPart} from './parts';
import {
  quoteSaved,
  selectQuote,
  selectQuoteLine,
  type QuoteError,
} from './quotes';
import {selectSetting, settingsChanged} from '../settings';
import type {AppThunk, RootState} from '../types';

export type PartDraft = Omit<Part, 'id'>;

/** What a new part starts with: the values of `sourceLine`, if there is one. */
export const selectPartDefaults = (
  state: RootState,
  sourceLine: LineReference | undefined,
): Partial<PartDraft> => {
  const line = sourceLine && selectQuoteLine(state, sourceLine);
  return line
    ? {
        name: line.description,
        size: line.spec?.size?.text,
        unitPrice: line.unitPrice,
        currency: selectQuote(state, sourceLine.quoteId)?.currency,
        kind: line.spec?.kind,
        material: line.spec?.material,
        supplier: line.supplier,
      }
    : {currency: selectSetting(state, 'lastCurrency')};
};

/** A line with an empty price field takes the part's price. */
const linkLine = (quote: Quote, lineId: Id, part: Part): Quote => {
  const linkToPart = (line: QuoteLine): QuoteLine =>
    (line.unitPrice ?? line.invalidText?.unitPrice) === undefined
      ? {...line, ...getPartPricing(part, quote.currency)}
      : {...line, partId: part.id};
  return {
    ...quote,
    lines: quote.lines.map(line =>
      line.id === lineId ? linkToPart(line) : line,
    ),
  };
};

/** `sourceLine` is the free-text line that is being saved to the catalog. */
export const addPart =
  (
    draft: PartDraft,
    sourceLine?: LineReference,
  ): AppThunk<Result<Id, QuoteError>> =>
  (dispatch, getState, {device}) => {
    if (Object.keys(getState().parts).length >= QUOTE_LIMITS.partCount) {
      return createFailure('tooManyParts');
    }
    const part = {...draft, id: device.ids.createId()};
    const actions: UnknownAction[] = [
      partSaved(part),
      settingsChanged({lastCurrency: part.currency}),
    ];
    const quote = sourceLine && selectQuote(getState(), sourceLine.quoteId);
    if (quote) {
      actions.push(quoteSaved(linkLine(quote, sourceLine.lineId, part)));
    }
    dispatch(transactionCommitted(actions));
    return createSuccess(part.id);
  };

/** Quote lines hold their own copy of the description and price. */
export const editPart =
  (partId: Id, draft: PartDraft): AppThunk<Result<Id, QuoteError>> =>
  (dispatch, getState) => {
    if (!selectPart(getState(), partId)) {
      return createFailure('notFound');
    }
    dispatch(partSaved({...draft, id: partId}));
    return createSuccess(partId);
  };

/** The part's quote lines remain, as free text. */
export const deletePart =
  (partId: Id): AppThunk =>
  (dispatch, getState) => {
    const quoteUpdates = Object.values(getState().quotes)
      .filter(({lines}) => lines.some(line => line.partId === partId))
      .map(quote =>
        quoteSaved({
          ...quote,
          lines: quote.lines.map(line =>
            line.partId === partId ? {...line, partId: undefined} : line,
          ),
        }),
      );
    dispatch(transactionCommitted([partDeleted(partId), ...quoteUpdates]));
  };
