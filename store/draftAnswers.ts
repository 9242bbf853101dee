import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {DraftAnswer} from '../domain/records/inspection';

const initialState: Table<DraftAnswer> = {};

export const draftAnswersSlice = createSlice({
  name: 'draftAnswers',
  initialState,
  reducers: {},
});
