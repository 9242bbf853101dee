import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Table} from '../../domain/records/common';
import type {Counter} from '../../domain/records/settings';
import type {RootState} from '../types';

const RATINGS_COUNTER_ID = 'ratings';

const initialState: Table<Counter> = {};

export const countersSlice = createSlice({
  name: 'counters',
  initialState,
  reducers: {
    sequenceAllocated: (table, {payload}: PayloadAction<number>) => {
      table[RATINGS_COUNTER_ID] = {id: RATINGS_COUNTER_ID, value: payload};
    },
  },
});

export const {sequenceAllocated} = countersSlice.actions;

export const selectNextSequence = (state: RootState): number =>
  (state.counters[RATINGS_COUNTER_ID]?.value ?? 0) + 1;
