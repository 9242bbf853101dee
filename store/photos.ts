import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Photo} from '../domain/records/photo';

const initialState: Table<Photo> = {};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {},
});
