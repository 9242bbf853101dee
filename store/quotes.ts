import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Quote} from '../domain/records/quote';

const initialState: Table<Quote> = {};

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {},
});
