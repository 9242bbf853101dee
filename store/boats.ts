import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Boat} from '../domain/records/boat';

const initialState: Table<Boat> = {};

export const boatsSlice = createSlice({
  name: 'boats',
  initialState,
  reducers: {},
});
