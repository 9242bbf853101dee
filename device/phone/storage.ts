import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StoragePort} from '../ports/storage';

// The library's default export has no atomic batches on iOS.
const database = createAsyncStorage('stayward');

export const storage: StoragePort = {
  getMany: keys => database.getMany(keys),
  setMany: entries => database.setMany(entries),
};
