import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import {SETTINGS_ID, type Settings} from '../domain/records/settings';
import type {RootState} from './types';

const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  tensionUnit: 'gauge',
  warningYears: 1,
  theme: 'system',
};

const initialState: Table<Settings> = {};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      table,
      {payload}: PayloadAction<Partial<Omit<Settings, 'id'>>>,
    ) => {
      table[SETTINGS_ID] = {
        ...DEFAULT_SETTINGS,
        ...table[SETTINGS_ID],
        ...payload,
      };
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;

export const selectSetting = <TKey extends keyof Settings>(
  state: RootState,
  key: TKey,
): Settings[TKey] => (state.settings[SETTINGS_ID] ?? DEFAULT_SETTINGS)[key];
