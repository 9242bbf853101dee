import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {indexById} from '../../domain/collections';
import type {Id, Table} from '../../domain/records/common';
import type {LatestRating} from '../../domain/records/inspection';
import type {RootState} from '../types';

const initialState: Table<LatestRating> = {};

export const latestRatingsSlice = createSlice({
  name: 'latestRatings',
  initialState,
  reducers: {
    latestRatingsUpdated: (table, {payload}: PayloadAction<LatestRating[]>) => {
      Object.assign(table, indexById(payload));
    },
  },
});

export const {latestRatingsUpdated} = latestRatingsSlice.actions;

export const selectLatestRating = (
  state: RootState,
  componentId: Id,
): LatestRating | undefined => state.latestRatings[componentId];
