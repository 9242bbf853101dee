import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Mast} from '../../domain/records/boat';
import type {Id, Table} from '../../domain/records/common';

const initialState: Table<Mast> = {};

export const mastsSlice = createSlice({
  name: 'masts',
  initialState,
  reducers: {
    mastsSaved: (table, {payload}: PayloadAction<Mast[]>) => {
      for (const mast of payload) {
        table[mast.id] = mast;
      }
    },
    mastsDeleted: (table, {payload}: PayloadAction<Id[]>) => {
      for (const mastId of payload) {
        delete table[mastId];
      }
    },
  },
});

export const {mastsSaved, mastsDeleted} = mastsSlice.actions;
