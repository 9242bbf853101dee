import {AppState} from 'react-native';
import {listLocalCopies} from '../store/backup/localCopies';
import {listOrphanPhotos} from '../store/backup/orphanPhotos';
import {getPhotoPath} from '../store/directories';
import {answerItems, skipRemainingAndComplete} from '../testing/inspections';
import {createPopulatedStore} from '../testing/populatedStore';
import {startMaintenance} from './startMaintenance';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createPopulatedStore();
});

afterEach(() => jest.useRealTimers());

const listSettledCopies = async () => {
  await jest.advanceTimersByTimeAsync(60_000);
  return listLocalCopies(app.device.files);
};

const leaveForeground = () => {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('background');
};

test('a photo file with no record is set aside at launch', async () => {
  const {files} = app.device;
  files.putFile(getPhotoPath(files, 'stray.jpg'), 'pixels');
  startMaintenance(app.store);
  await jest.advanceTimersByTimeAsync(0);
  expect(await listOrphanPhotos(files)).toHaveLength(1);
});

test('answering an item takes no snapshot', async () => {
  startMaintenance(app.store);
  answerItems(app, app.openInspectionId, {shrouds: {rating: 'na'}});
  expect(await listSettledCopies()).toEqual([]);
});

test('completing an inspection takes a snapshot', async () => {
  startMaintenance(app.store);
  skipRemainingAndComplete(app, app.openInspectionId);
  expect(await listSettledCopies()).toMatchObject([{kind: 'snapshot'}]);
});

test('leaving the foreground twice without a change takes one snapshot', async () => {
  startMaintenance(app.store);
  leaveForeground();
  leaveForeground();
  expect(await listSettledCopies()).toMatchObject([{sequence: 1}]);
});
