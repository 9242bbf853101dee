import {toTimestamp} from '../../domain/dates';
import {
  changeCurrency,
  type CurrencyChangeMode,
} from '../../domain/quotes/linePricing';
import type {Id} from '../../domain/records/common';
import {
  QUOTE_LIMITS,
  type LineDraft,
  type Quote,
} from '../../domain/records/quote';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {selectBoat} from '../rig/boats';
import {transactionCommitted} from '../databaseActions';
import {getPdfDirectory} from '../directories';
import {ignoreFailure} from '../ignoreFailure';
import {selectPart} from './parts';
import {quoteDeleted, quoteSaved, selectQuote, type QuoteError} from './quotes';
import {selectSetting, settingsChanged} from '../settings';
import type {AppThunk} from '../types';

/** On success, the id of the quote. */
export type QuoteResult = Result<Id, QuoteError>;

/** Checks limits and references, so it also restores a deleted quote. */
export const saveQuote =
  (quote: Quote): AppThunk<QuoteResult> =>
  (dispatch, getState) => {
    const state = getState();
    if (!selectBoat(state, quote.boatId)) {
      return createFailure('notFound');
    }
    if (quote.lines.length > QUOTE_LIMITS.lineCount) {
      return createFailure('tooManyLines');
    }
    if (
      !selectQuote(state, quote.id) &&
      Object.keys(state.quotes).length >= QUOTE_LIMITS.quoteCount
    ) {
      return createFailure('tooManyQuotes');
    }
    const lines = quote.lines.map(line =>
      line.partId && !selectPart(state, line.partId)
        ? {...line, partId: undefined}
        : line,
    );
    dispatch(quoteSaved({...quote, lines}));
    return createSuccess(quote.id);
  };

export const updateQuote =
  (
    quoteId: Id,
    getChanges: (
      quote: Quote,
    ) => Partial<Pick<Quote, 'title' | 'boatId' | 'lines'>>,
  ): AppThunk<QuoteResult> =>
  (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    return quote
      ? dispatch(saveQuote({...quote, ...getChanges(quote)}))
      : createFailure('notFound');
  };

interface QuoteDraft {
  boatId: Id;
  title: string;
  /** Defaults to the last currency used, or else the region's. */
  currency?: string;
  lines?: readonly LineDraft[];
}

/** Assigns new ids, so passing an existing quote duplicates it. */
export const createQuote =
  ({boatId, title, currency, lines = []}: QuoteDraft): AppThunk<QuoteResult> =>
  (dispatch, getState, {device: {clock, ids, region}}) =>
    dispatch(
      saveQuote({
        id: ids.createId(),
        boatId,
        title,
        currency:
          currency ??
          selectSetting(getState(), 'lastCurrency') ??
          region.currency,
        createdAt: toTimestamp(clock.getNow()),
        lines: lines.map(line => ({...line, id: ids.createId()})),
      }),
    );

export const setQuoteCurrency =
  (quoteId: Id, currency: string, mode: CurrencyChangeMode): AppThunk =>
  (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    if (quote) {
      dispatch(
        transactionCommitted([
          quoteSaved(changeCurrency(quote, currency, mode)),
          settingsChanged({lastCurrency: currency}),
        ]),
      );
    }
  };

const removeSavedPdf =
  ({id, boatId}: Quote): AppThunk =>
  (_dispatch, _getState, {device: {files}}) => {
    ignoreFailure(files.removePath(`${getPdfDirectory(files, boatId)}/${id}`));
  };

export const moveQuote =
  (quoteId: Id, boatId: Id): AppThunk =>
  (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    if (quote && quote.boatId !== boatId) {
      dispatch(updateQuote(quoteId, () => ({boatId})));
      dispatch(removeSavedPdf(quote));
    }
  };

export const deleteQuote =
  (quoteId: Id): AppThunk =>
  (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    if (quote) {
      dispatch(quoteDeleted(quoteId));
      dispatch(removeSavedPdf(quote));
    }
  };
