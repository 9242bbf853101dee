import {configureStore, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Device} from '../device/ports/device';
import type {Database} from '../domain/records/database';
import {createFailure, createSuccess, type Result} from '../domain/result';
import {EMPTY_DATABASE, isSameDatabase} from '../domain/tables';
import {createTaskQueue} from '../domain/taskQueue';
import {listLocalCopies} from './backup/localCopies';
import {databaseReplaced} from './databaseActions';
import {ignoreFailure} from './ignoreFailure';
import {createEngine} from './persistence/engine';
import {createPersistConfig} from './persistence/persistConfig';
import {readLayout, type StoredLayout} from './persistence/readRows';
import {rootReducer} from './rootReducer';
import {
  loadFailed,
  loadSucceeded,
  refreshToday,
  selectHasUnsavedChanges,
  writeFailed,
  writeSucceeded,
} from './runtime';
import type {AppDispatch, LoadProblem, RootState, ThunkExtra} from './types';

export interface AppStore extends Pick<
  ThunkExtra,
  'loadDatabase' | 'saveChanges'
> {
  store: Store<RootState> & {dispatch: AppDispatch};
}

/** Android deletes a corrupt database silently, which a local copy reveals. */
const readStoredLayout = async ({
  storage,
  files,
}: Device): Promise<Result<StoredLayout, LoadProblem>> => {
  const result = await readLayout(storage);
  if (!result.ok || result.value.status !== 'empty') {
    return result;
  }
  return listLocalCopies(files).then(
    copies => (copies.length > 0 ? createFailure('vanished') : result),
    () => createFailure('readFailed'),
  );
};

export const createAppStore = (device: Device): AppStore => {
  const engine = createEngine(device.storage);
  const enqueueLoad = createTaskQueue();
  // Undefined until a load succeeds, so nothing is written before then.
  let persistor: Persistor | undefined;
  let flushedDatabase = EMPTY_DATABASE;

  const saveChanges = async (): Promise<void> => {
    try {
      await engine.commit();
    } catch (error) {
      store.dispatch(writeFailed());
      throw error;
    }
    if (selectHasUnsavedChanges(store.getState())) {
      store.dispatch(writeSucceeded());
    }
  };

  const rehydrateStore = async (database: Database): Promise<void> => {
    flushedDatabase = database;
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    // redux-persist writes on a timer, which Android pauses in the background.
    store.subscribe(() => {
      if (!isSameDatabase(flushedDatabase, store.getState())) {
        flushedDatabase = store.getState();
        persistor?.flush();
      }
    });
    store.dispatch(loadSucceeded());
  };

  const loadDatabase: AppStore['loadDatabase'] = () =>
    enqueueLoad(async () => {
      if (!persistor) {
        const result = await readStoredLayout(device);
        if (!result.ok) {
          store.dispatch(loadFailed(result.error));
          return result;
        }
        engine.open(result.value);
        await rehydrateStore(result.value.layout.database);
      }
      return createSuccess(undefined);
    });

  const replaceDatabase = (database: Database): Promise<void> =>
    enqueueLoad(async () => {
      await engine.replace(database, () => {
        store.dispatch(databaseReplaced(database));
      });
      if (!persistor) {
        await rehydrateStore(database);
      }
    });

  const extraArgument: ThunkExtra = {
    device,
    saveChanges,
    loadDatabase,
    replaceDatabase,
    enqueueFileTask: createTaskQueue(),
  };

  const persistConfig = createPersistConfig({
    getDatabase: () => flushedDatabase,
    setDatabase: database => {
      engine.stage(database);
      return ignoreFailure(saveChanges());
    },
  });

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshToday());
  return {store, loadDatabase, saveChanges};
};
