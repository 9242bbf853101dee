import {createAppStore} from '../store/store';
import {createMemoryDevice} from './memoryDevice';

/**
 * The app's real store, loaded from `device`. To simulate a restart, await
 * `saveChanges()` and create another store on the same device.
 */
export const createTestStore = async ({device = createMemoryDevice()} = {}) => {
  const {store, loadDatabase, saveChanges} = createAppStore(device);
  const result = await loadDatabase();
  if (!result.ok) {
    throw new Error(`loadDatabase failed: ${result.error}`);
  }
  const {dispatch, getState} = store;
  return {store, dispatch, getState, device, saveChanges};
};
