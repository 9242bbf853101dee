import {addBoat} from '../../testing/boats';
import {
  answerItems,
  openInspection,
  runInspection,
} from '../../testing/inspections';
import {getRecords, restartStore} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {databaseReplaced} from '../databaseActions';
import {refreshToday, selectHasUnsavedChanges} from '../runtime';
import {selectSetting, settingsChanged} from '../settings';

const waitForPendingCalls = () =>
  new Promise(resolve => process.nextTick(resolve));

const failWrites = ({device}) =>
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

afterEach(() => jest.useRealTimers());

test('a restart gives the same records', async () => {
  const app = await createTestStore();
  runInspection(app, {boatId: addBoat(app).boat.id});

  expect(getRecords(await restartStore(app))).toEqual(getRecords(app));
});

test('a launch writes nothing', async () => {
  const app = await createTestStore();
  addBoat(app);
  await app.saveChanges();
  const setMany = jest.spyOn(app.device.storage, 'setMany');

  const restarted = await createTestStore({device: app.device});
  restarted.dispatch(refreshToday());
  await restarted.saveChanges();

  expect(setMany).not.toHaveBeenCalled();
});

test('a change is written while timers are paused', async () => {
  const app = await createTestStore();
  jest.useFakeTimers({doNotFake: ['nextTick']});

  addBoat(app, {name: 'Kestrel'});
  await waitForPendingCalls();

  expect(app.device.storage.rows.get('boats/0')).toContain('Kestrel');
});

test('an answer is one write of at most 2 KB', async () => {
  const app = await createTestStore();
  const boatId = addBoat(app).boat.id;
  runInspection(app, {boatId, templateId: 'annual'});
  const inspectionId = openInspection(app, {boatId});
  await app.saveChanges();
  const setMany = jest.spyOn(app.device.storage, 'setMany');

  answerItems(app, inspectionId, {
    shrouds: {rating: 'good', shouldAdvance: true},
  });
  await app.saveChanges();

  expect(setMany).toHaveBeenCalledTimes(1);
  const writtenText = Object.entries(setMany.mock.calls[0][0]).join('');
  expect(writtenText.length).toBeLessThanOrEqual(2000);
});

test('records spread evenly over the rows of a table', async () => {
  const app = await createTestStore();
  addBoat(app, {rigType: 'ketch', spreaderCounts: [3, 1]});
  await app.saveChanges();

  const rowLengths = [...app.device.storage.rows]
    .filter(([key]) => key.startsWith('components/'))
    .map(([, text]) => JSON.parse(text).length);

  expect(new Set(rowLengths)).toEqual(new Set([3, 4]));
});

test('a slow write is not overtaken by the next one', async () => {
  const app = await createTestStore();
  const {setMany} = app.device.storage;
  jest
    .spyOn(app.device.storage, 'setMany')
    .mockImplementationOnce(async entries => {
      await new Promise(resolve => setTimeout(resolve, 10));
      await setMany(entries);
    });

  app.dispatch(settingsChanged({warningYears: 2}));
  await waitForPendingCalls();
  app.dispatch(settingsChanged({warningYears: 3}));
  await new Promise(resolve => setTimeout(resolve, 20));

  const {getState} = await restartStore(app);
  expect(selectSetting(getState(), 'warningYears')).toBe(3);
});

describe('when a write fails', () => {
  test('saveChanges rejects and the change stays in memory, marked unsaved', async () => {
    const app = await createTestStore();
    failWrites(app);

    const {boat} = addBoat(app);

    await expect(app.saveChanges()).rejects.toThrow('SQLITE_FULL');
    expect(app.getState().boats[boat.id]).toBeDefined();
    expect(selectHasUnsavedChanges(app.getState())).toBe(true);
  });

  test('the next change stores both changes', async () => {
    const app = await createTestStore();
    const setMany = failWrites(app);
    addBoat(app);
    await waitForPendingCalls();
    setMany.mockRestore();

    app.dispatch(settingsChanged({warningYears: 2}));
    await waitForPendingCalls();

    expect(selectHasUnsavedChanges(app.getState())).toBe(false);
    const restarted = await createTestStore({device: app.device});
    expect(getRecords(restarted)).toEqual(getRecords(app));
  });
});

test('a row that Android could not read back is never written', async () => {
  const app = await createTestStore();
  const part = {id: 'part', name: '€'.repeat(800_000)};

  app.dispatch(databaseReplaced({...getRecords(app), parts: {part}}));

  await expect(app.saveChanges()).rejects.toThrow('parts/0 exceeds');
  expect(app.device.storage.rows.size).toBe(0);
});
