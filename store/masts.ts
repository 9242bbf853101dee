import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Mast} from '../domain/records/boat';

const initialState: Table<Mast> = {};

export const mastsSlice = createSlice({
  name: 'masts',
  initialState,
  reducers: {},
});
