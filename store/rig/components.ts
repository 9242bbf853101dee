import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Id, Table} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {RootState} from '../types';

const initialState: Table<Component> = {};

export const componentsSlice = createSlice({
  name: 'components',
  initialState,
  reducers: {
    componentsSaved: (table, {payload}: PayloadAction<Component[]>) => {
      for (const component of payload) {
        table[component.id] = component;
      }
    },
    componentsDeleted: (table, {payload}: PayloadAction<Id[]>) => {
      for (const componentId of payload) {
        delete table[componentId];
      }
    },
  },
});

export const {componentsSaved, componentsDeleted} = componentsSlice.actions;

export const selectComponent = (
  state: RootState,
  componentId: Id,
): Component | undefined => state.components[componentId];

/** Follows replacements to the component that is in the same position now. */
export const selectLatestSuccessor = (
  state: RootState,
  componentId: Id,
): Component | undefined => {
  const component = selectComponent(state, componentId);
  return component?.replacedById
    ? selectLatestSuccessor(state, component.replacedById)
    : component;
};
