import type {PersistConfig} from 'redux-persist';
import type {Database} from '../../domain/records/database';
import {TABLE_NAMES} from '../../domain/tables';
import type {RootState} from '../types';
import {FORMAT_VERSION} from './formatVersion';

interface DatabaseStorage {
  getDatabase: () => Database;
  setDatabase: (database: Database) => Promise<void>;
}

/** redux-persist supports `deserialize` but omits it from its types. */
type DatabasePersistConfig = PersistConfig<RootState> & {deserialize: false};

/** Makes redux-persist pass tables by reference instead of as one string. */
export const createPersistConfig = ({
  getDatabase,
  setDatabase,
}: DatabaseStorage): DatabasePersistConfig => ({
  key: 'database',
  version: FORMAT_VERSION,
  whitelist: TABLE_NAMES,
  serialize: false,
  deserialize: false,
  // After its default timeout, redux-persist would store the initial state.
  timeout: 0,
  storage: {
    getItem: async () => getDatabase(),
    // redux-persist mutates `tables` on the next change, so it is copied.
    setItem: (_key: string, tables: Database) => setDatabase({...tables}),
    removeItem: () => Promise.reject(new Error('Purging is not supported.')),
  },
});
