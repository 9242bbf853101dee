import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Correction} from '../domain/records/inspection';

const initialState: Table<Correction> = {};

export const correctionsSlice = createSlice({
  name: 'corrections',
  initialState,
  reducers: {},
});
