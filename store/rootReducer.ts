import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {omitBoat} from '../domain/tables';
import {
  boatDeleted,
  databaseReplaced,
  transactionCommitted,
} from './databaseActions';
import {boatFindingsSlice} from './boatFindings';
import {boatsSlice} from './boats';
import {checklistSnapshotsSlice} from './checklistSnapshots';
import {componentsSlice} from './components';
import {correctionsSlice} from './corrections';
import {countersSlice} from './counters';
import {draftAnswersSlice} from './draftAnswers';
import {gaugeCalibrationsSlice} from './gaugeCalibrations';
import {inspectionsSlice} from './inspections';
import {insurerFormsSlice} from './insurerForms';
import {latestRatingsSlice} from './latestRatings';
import {mastsSlice} from './masts';
import {openInspectionsSlice} from './openInspections';
import {partsSlice} from './parts';
import {photosSlice} from './photos';
import {quotesSlice} from './quotes';
import {isReadOnlyViolation} from './readOnlyRecords';
import {rigSnapshotsSlice} from './rigSnapshots';
import {tensionDraftsSlice} from './tensionDrafts';
import {tensionReadingsSlice} from './tensionReadings';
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
