import {
  changeCurrency,
  createPartLine,
  getPartPricing,
} from '../../domain/quotes/linePricing';
import type {Id} from '../../domain/records/common';
import type {
  LineDraft,
  LineReference,
  Quote,
  QuoteLine,
} from '../../domain/records/quote';
import {createFailure} from '../../domain/result';
import {selectPart} from './parts';
import {updateQuote, type QuoteResult} from './quoteEditing';
import {selectQuote} from './quotes';
import type {AppThunk} from '../types';

export const addLine =
  (quoteId: Id, draft: LineDraft): AppThunk<QuoteResult> =>
  (dispatch, _getState, {device}) =>
    dispatch(
      updateQuote(quoteId, ({lines}) => ({
        lines: [...lines, {...draft, id: device.ids.createId()}],
      })),
    );

export const addPartLine =
  (quoteId: Id, partId: Id): AppThunk<QuoteResult> =>
  (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    const part = selectPart(getState(), partId);
    return quote && part
      ? dispatch(addLine(quoteId, createPartLine(part, quote.currency)))
      : createFailure('notFound');
  };

/** `changes.invalidText` is merged, so each input sets only its own entry. */
const applyChanges = (
  line: QuoteLine,
  changes: Partial<LineDraft>,
): QuoteLine => {
  const invalidText = {...line.invalidText, ...changes.invalidText};
  const isValid = Object.values(invalidText).every(text => text === undefined);
  return {...line, ...changes, invalidText: isValid ? undefined : invalidText};
};

export const editLine = (
  {quoteId, lineId}: LineReference,
  changes: Partial<LineDraft>,
): AppThunk<QuoteResult> =>
  updateQuote(quoteId, ({lines}) => ({
    lines: lines.map(line =>
      line.id === lineId ? applyChanges(line, changes) : line,
    ),
  }));

/** Copies catalog prices into lines, which keep their descriptions. */
export const priceLinesFromParts =
  (quoteId: Id, partIdsByLineId: Record<Id, Id>): AppThunk<QuoteResult> =>
  (dispatch, getState) =>
    dispatch(
      updateQuote(quoteId, ({lines, currency}) => ({
        lines: lines.map(line => {
          const part = selectPart(getState(), partIdsByLineId[line.id]);
          return part
            ? applyChanges(line, {
                ...getPartPricing(part, currency),
                invalidText: {unitPrice: undefined},
              })
            : line;
        }),
      })),
    );

export const removeLine = ({
  quoteId,
  lineId,
}: LineReference): AppThunk<QuoteResult> =>
  updateQuote(quoteId, ({lines}) => ({
    lines: lines.filter(({id}) => id !== lineId),
  }));

/** Undoes `removeLine`. `previousQuote` is the quote before the removal. */
export const restoreLine = (
  previousQuote: Quote,
  lineId: Id,
): AppThunk<QuoteResult> =>
  updateQuote(previousQuote.id, quote => {
    // The currency may have changed since the removal.
    const previous = changeCurrency(previousQuote, quote.currency, 'reprice');
    const index = previous.lines.findIndex(({id}) => id === lineId);
    const lines = quote.lines.filter(({id}) => id !== lineId);
    lines.splice(index, 0, ...previous.lines.filter(({id}) => id === lineId));
    return {lines};
  });
