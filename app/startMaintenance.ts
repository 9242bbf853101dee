import {AppState} from 'react-native';
import type {Database} from '../domain/records/database';
import {isSameDatabase} from '../domain/tables';
import {repairFiles, saveSnapshot} from '../store/backup/maintenance';
import type {AppStore} from '../store/store';

/** Keeps a snapshot away from the tap that caused it and from the next screen. */
const SNAPSHOT_DELAY_MILLISECONDS = 3000;

/**
 * Repairs the app's files, then takes a snapshot when the app leaves the
 * foreground and soon after a boat or an inspection is saved. Call it once the
 * database has loaded.
 */
export const startMaintenance = (store: AppStore['store']): void => {
  // The last run may have been killed before its snapshot, so none is assumed.
  let snapshotDatabase: Database | undefined;

  const refreshSnapshot = async (): Promise<void> => {
    const database = store.getState();
    if (snapshotDatabase && isSameDatabase(snapshotDatabase, database)) {
      return;
    }
    snapshotDatabase = database;
    if (!(await store.dispatch(saveSnapshot()))) {
      snapshotDatabase = undefined;
    }
  };

  store.dispatch(repairFiles());

  AppState.addEventListener('change', appState => {
    if (appState !== 'active') {
      refreshSnapshot();
    }
  });

  let previousState = store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;
  store.subscribe(() => {
    const state = store.getState();
    if (
      state.boats !== previousState.boats ||
      state.inspections !== previousState.inspections
    ) {
      clearTimeout(timer);
      timer = setTimeout(refreshSnapshot, SNAPSHOT_DELAY_MILLISECONDS);
    }
    previousState = state;
  });
};
