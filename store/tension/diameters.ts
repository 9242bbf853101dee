import {createSelector} from '@reduxjs/toolkit';
import {localizeDimension, parseDiameter} from '../../domain/input/dimension';
import type {Dimension, Id, Timestamp} from '../../domain/records/common';
import type {UnitSystem} from '../../domain/records/settings';
import {saveItemDiameter} from '../inspections/editInspection';
import {selectCompletedInspections} from '../inspections/inspections';
import {selectOpenInspection} from '../inspections/openInspections';
import {measurementDraftChanged, selectMeasurementDraft} from './tensionDrafts';
import type {AppThunk} from '../types';

interface LastDiameter {
  diameter: Dimension;
  measuredAt: Timestamp;
}

/** Each component's measurement from a boat's latest inspection that has one. */
export const selectLastDiameters = createSelector(
  [selectCompletedInspections],
  (inspections): Record<Id, LastDiameter> => {
    const lastDiameters: Record<Id, LastDiameter> = {};
    for (const {answers} of inspections) {
      for (const {diameters, answeredAt} of answers) {
        diameters?.forEach(({componentId, diameter}) => {
          lastDiameters[componentId] ??= {diameter, measuredAt: answeredAt};
        });
      }
    }
    return lastDiameters;
  },
);

interface DiameterTextInput {
  inspectionId: Id;
  itemId: string;
  componentId: Id;
  text: string;
  unitSystem: UnitSystem;
}

/** Valid text is the stay's measurement. Invalid text clears it and is kept as a draft. */
export const saveDiameterText =
  ({
    inspectionId,
    itemId,
    componentId,
    text,
    unitSystem,
  }: DiameterTextInput): AppThunk =>
  (dispatch, getState, {device}) => {
    const parsed = localizeDimension(
      parseDiameter(text, unitSystem),
      device.region.decimalSeparator,
    );
    const diameter = parsed.ok ? parsed.value : undefined;
    const result = dispatch(
      saveItemDiameter({inspectionId, itemId, componentId, diameter}),
    );
    const boatId = selectOpenInspection(getState(), inspectionId)?.boatId;
    if (!result.ok || !boatId) {
      return;
    }
    const textByComponentId = {
      ...selectMeasurementDraft(getState(), inspectionId, itemId)
        ?.textByComponentId,
      [componentId]: text,
    };
    if (parsed.ok) {
      delete textByComponentId[componentId];
    }
    dispatch(
      measurementDraftChanged({
        boatId,
        inspectionId,
        itemId,
        textByComponentId,
      }),
    );
  };
