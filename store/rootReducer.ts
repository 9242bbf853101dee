import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {omitBoat} from '../domain/tables';
import {
  boatDeleted,
  databaseReplaced,
  transactionCommitted,
} from './databaseActions';
import {boatFindingsSlice} from './inspections/boatFindings';
import {boatsSlice} from './rig/boats';
import {checklistSnapshotsSlice} from './inspections/checklistSnapshots';
import {componentsSlice} from './rig/components';
import {correctionsSlice} from './inspections/corrections';
import {countersSlice} from './inspections/counters';
import {draftAnswersSlice} from './inspections/draftAnswers';
import {gaugeCalibrationsSlice} from './tension/gaugeCalibrations';
import {inspectionsSlice} from './inspections/inspections';
import {insurerFormsSlice} from './inspections/insurerForms';
import {latestRatingsSlice} from './inspections/latestRatings';
import {mastsSlice} from './rig/masts';
import {openInspectionsSlice} from './inspections/openInspections';
import {partsSlice} from './quotes/parts';
import {photosSlice} from './photos/photos';
import {quotesSlice} from './quotes/quotes';
import {isReadOnlyViolation} from './readOnlyRecords';
import {rigSnapshotsSlice} from './inspections/rigSnapshots';
import {tensionDraftsSlice} from './tension/tensionDrafts';
import {tensionReadingsSlice} from './tension/tensionReadings';
import {runtimeSlice} from './runtime';
import {settingsSlice} from './settings';
import type {RootState} from './types';

const reduceSlices = combineReducers({
  boatFindings: boatFindingsSlice.reducer,
  boats: boatsSlice.reducer,
  checklistSnapshots: checklistSnapshotsSlice.reducer,
  components: componentsSlice.reducer,
  corrections: correctionsSlice.reducer,
  counters: countersSlice.reducer,
  draftAnswers: draftAnswersSlice.reducer,
  gaugeCalibrations: gaugeCalibrationsSlice.reducer,
  inspections: inspectionsSlice.reducer,
  insurerForms: insurerFormsSlice.reducer,
  latestRatings: latestRatingsSlice.reducer,
  masts: mastsSlice.reducer,
  openInspections: openInspectionsSlice.reducer,
  parts: partsSlice.reducer,
  photos: photosSlice.reducer,
  quotes: quotesSlice.reducer,
  rigSnapshots: rigSnapshotsSlice.reducer,
  tensionDrafts: tensionDraftsSlice.reducer,
  tensionReadings: tensionReadingsSlice.reducer,
  settings: settingsSlice.reducer,
  runtime: runtimeSlice.reducer,
});

export const rootReducer: Reducer<RootState> = (state, action) => {
  if (state && isReadOnlyViolation(state, action)) {
    return state;
  }
  const nextState: RootState = reduceSlices(state, action);
  if (transactionCommitted.match(action)) {
    return action.payload.reduce<RootState>(rootReducer, nextState);
  }
  if (boatDeleted.match(action)) {
    return {...nextState, ...omitBoat(nextState, action.payload)};
  }
  if (databaseReplaced.match(action)) {
    return {...nextState, ...action.payload};
  }
  return nextState;
};
