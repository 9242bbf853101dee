import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {LatestRating} from '../domain/records/inspection';

const initialState: Table<LatestRating> = {};

export const latestRatingsSlice = createSlice({
  name: 'latestRatings',
  initialState,
  reducers: {},
});
