import {addBoat} from '../../testing/boats';
import {runInspection} from '../../testing/inspections';
import {getRecords} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {saveSnapshot} from '../backup/maintenance';
import {selectIsDatabaseLoaded, selectLoadProblem} from '../runtime';
import {settingsChanged} from '../settings';
import {createAppStore} from '../store';

const createSavedApp = async () => {
  const app = await createTestStore();
  runInspection(app, {boatId: addBoat(app).boat.id});
  await app.saveChanges();
  await app.dispatch(saveSnapshot());
  return app;
};

const failReads = storage =>
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('SQLITE_IOERR'));

describe.each([
  ['a read error', 'readFailed', failReads],
  [
    'a truncated row',
    'damagedRow',
    ({rows}) => rows.set('inspections/0', '[{"id":"a'),
  ],
  [
    'a row without records',
    'damagedRow',
    ({rows}) => rows.set('boats/0', '[null]'),
  ],
  ['a damaged head row', 'damagedRow', ({rows}) => rows.set('head', '{"vers')],
  ['a missing row', 'missingRow', ({rows}) => rows.delete('components/7')],
  ['a missing head row', 'missingRow', ({rows}) => rows.delete('head')],
  ['a vanished database', 'vanished', ({rows}) => rows.clear()],
  [
    'a newer format',
    'newerFormat',
    ({rows}) => rows.set('head', '{"version":99}'),
  ],
])('%s', (_name, expectedProblem, damageStorage) => {
  test(`is reported as ${expectedProblem}`, async () => {
    const {device} = await createSavedApp();
    damageStorage(device.storage);
    const {store, loadDatabase} = createAppStore(device);

    expect(await loadDatabase()).toEqual({ok: false, error: expectedProblem});
    expect(selectLoadProblem(store.getState())).toBe(expectedProblem);
    expect(selectIsDatabaseLoaded(store.getState())).toBe(false);
  });

  test('overwrites nothing', async () => {
    const {device} = await createSavedApp();
    damageStorage(device.storage);
    const rowsBefore = new Map(device.storage.rows);
    const {store, loadDatabase, saveChanges} = createAppStore(device);

    await loadDatabase();
    store.dispatch(settingsChanged({theme: 'dark'}));
    await saveChanges();

    expect(device.storage.rows).toEqual(rowsBefore);
  });
});

test('a read that takes a minute overwrites nothing', async () => {
  const app = await createSavedApp();
  const {storage} = app.device;
  const {getMany} = storage;
  const setMany = jest.spyOn(storage, 'setMany');
  jest.useFakeTimers();
  jest.spyOn(storage, 'getMany').mockImplementation(async keys => {
    await new Promise(resolve => setTimeout(resolve, 60_000));
    return getMany(keys);
  });
  const {store, loadDatabase} = createAppStore(app.device);

  const loading = loadDatabase();
  store.dispatch(settingsChanged({theme: 'dark'}));
  await jest.advanceTimersByTimeAsync(61_000);
  await loading;
  jest.useRealTimers();

  expect(setMany).not.toHaveBeenCalled();
  expect(getRecords(store)).toEqual(getRecords(app));
});

test('a retry after a read error loads the records and unlocks writes', async () => {
  const app = await createSavedApp();
  const getMany = failReads(app.device.storage);
  const {store, loadDatabase, saveChanges} = createAppStore(app.device);
  await loadDatabase();
  getMany.mockRestore();

  await loadDatabase();
  addBoat(store, {name: 'Kestrel'});
  await saveChanges();

  const {getState} = await createTestStore({device: app.device});
  expect(Object.keys(getState().boats)).toHaveLength(2);
});
