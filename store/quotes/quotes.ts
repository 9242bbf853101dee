import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {compareTimestamps} from '../../domain/dates';
import type {Id, Table} from '../../domain/records/common';
import type {LineReference, Quote, QuoteLine} from '../../domain/records/quote';
import {selectBoats} from '../rig/boats';
import {selectCurrentBoat} from '../rig/rig';
import type {RootState} from '../types';

export type QuoteError =
  'notFound' | 'tooManyParts' | 'tooManyQuotes' | 'tooManyLines';

const initialState: Table<Quote> = {};

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    quoteSaved: (table, {payload}: PayloadAction<Quote>) => {
      table[payload.id] = payload;
    },
    quoteDeleted: (table, {payload}: PayloadAction<Id>) => {
      delete table[payload];
    },
  },
});

export const {quoteSaved, quoteDeleted} = quotesSlice.actions;

export const selectQuote = (state: RootState, quoteId: Id): Quote | undefined =>
  state.quotes[quoteId];

export const selectQuoteLine = (
  state: RootState,
  {quoteId, lineId}: LineReference,
): QuoteLine | undefined =>
  selectQuote(state, quoteId)?.lines.find(({id}) => id === lineId);

/** The quotes of unarchived boats: the current boat's first, newest first. */
export const selectListedQuotes = createSelector(
  [(state: RootState) => state.quotes, selectBoats, selectCurrentBoat],
  (quoteTable, boats, currentBoat): Quote[] => {
    const quotes = Object.values(quoteTable).sort(
      (left, right) =>
        compareTimestamps(right.createdAt, left.createdAt) ||
        left.id.localeCompare(right.id),
    );
    const otherBoats = boats.filter(
      boat => !boat.archived && boat !== currentBoat,
    );
    return [currentBoat, ...otherBoats].flatMap(boat =>
      quotes.filter(({boatId}) => boatId === boat?.id),
    );
  },
);
