import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {normalizeSearchText} from '../../domain/input/text';
import {createSuggestionLookup} from '../../domain/quotes/partMatching';
import type {Id, Table} from '../../domain/records/common';
import type {Part} from '../../domain/records/quote';
import type {RootState} from '../types';

const initialState: Table<Part> = {};

export const partsSlice = createSlice({
  name: 'parts',
  initialState,
  reducers: {
    partSaved: (table, {payload}: PayloadAction<Part>) => {
      table[payload.id] = payload;
    },
    partDeleted: (table, {payload}: PayloadAction<Id>) => {
      delete table[payload];
    },
  },
});

export const {partSaved, partDeleted} = partsSlice.actions;

export const selectPart = (
  state: RootState,
  partId: Id | undefined,
): Part | undefined => (partId === undefined ? undefined : state.parts[partId]);

// Zero-padding sorts 8 mm before 10 mm.
const getSortKey = ({name, size, id}: Part): string =>
  normalizeSearchText(`${name} ${size}`).replace(/\d+/g, digits =>
    digits.padStart(6, '0'),
  ) + ` ${id}`;

/** By name, then size. */
export const selectParts = createSelector(
  [(state: RootState) => state.parts],
  (parts): Part[] =>
    Object.values(parts)
      .map(part => ({part, sortKey: getSortKey(part)}))
      .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
      .map(({part}) => part),
);

export const selectSuggestionLookup = createSelector(
  [selectParts, (_state: RootState, currency: string) => currency],
  createSuggestionLookup,
);
