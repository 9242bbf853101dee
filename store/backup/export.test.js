import {listPhotoFileNames} from '../../domain/records/photo';
import {readZip, saveExport} from '../../testing/backups';
import {rateComponent} from '../../testing/inspections';
import {createPopulatedStore} from '../../testing/populatedStore';
import {deleteBoat} from '../rig/boatDeletion';
import {getPhotoPath} from '../directories';
import {selectSetting} from '../settings';
import {exportBackup, exportRecords} from './exportBackup';
import {selectIsBackupDue} from './lastBackup';

const getLastBackup = app => selectSetting(app.getState(), 'lastBackup');

const addRatings = (app, component, count) => {
  for (let index = 0; index < count; index += 1) {
    rateComponent(app, component.id, 'poor');
  }
};

test('a backup holds the records file and exactly the recorded photos', async () => {
  const app = await createPopulatedStore();
  app.device.files.putFile(getPhotoPath(app.device.files, 'stray.jpg'), 'x');

  const entries = readZip(await saveExport(app, exportBackup));

  const photoPaths = Object.values(app.getState().photos).flatMap(
    listPhotoFileNames,
  );
  expect(new Set(Object.keys(entries))).toEqual(
    new Set(['records.json', ...photoPaths]),
  );
});

test('a backup is named for its date', async () => {
  const app = await createPopulatedStore();
  await saveExport(app, exportBackup);
  expect(app.device.documentPicker.savedFiles[0].fileName).toBe(
    'stayward-backup-2026-06-15.zip',
  );
});

test('an export leaves no file behind', async () => {
  const app = await createPopulatedStore();
  const filesBefore = new Map(app.device.files.contents);
  await saveExport(app, exportBackup);
  expect(app.device.files.contents).toEqual(filesBefore);
});

test('a saved backup becomes the last backup', async () => {
  const app = await createPopulatedStore();
  await saveExport(app, exportBackup);
  expect(getLastBackup(app).savedAt).toMatch(/^2026-06-15T12:00/);
});

test('a records-only export does not count as a backup', async () => {
  const app = await createPopulatedStore();
  await saveExport(app, exportRecords);
  expect(getLastBackup(app)).toBeUndefined();
});

test('a backup cancelled in the save dialog does not count', async () => {
  const app = await createPopulatedStore();
  jest
    .spyOn(app.device.documentPicker, 'saveDocument')
    .mockResolvedValue('cancelled');

  const result = await app.dispatch(exportBackup({destination: 'save'}));

  expect(result.error.code).toBe('cancelled');
  expect(getLastBackup(app)).toBeUndefined();
});

test('a backup cancelled during zipping is not offered', async () => {
  const app = await createPopulatedStore();
  const controller = new AbortController();

  const result = await app.dispatch(
    exportBackup({
      destination: 'save',
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );

  expect(result.error.code).toBe('cancelled');
  expect(app.device.documentPicker.savedFiles).toEqual([]);
});

test('a backup is refused on a full phone', async () => {
  const app = await createPopulatedStore();
  app.device.files.freeByteCount = 1000;
  const result = await app.dispatch(exportBackup({destination: 'share'}));
  expect(result.error.code).toBe('noSpace');
});

test('a backup includes changes that could not be saved', async () => {
  const app = await createPopulatedStore();
  jest
    .spyOn(app.device.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_IOERR'));
  rateComponent(app, app.stay.id, 'poor', {note: 'Only in memory'});

  const entries = readZip(await saveExport(app, exportBackup));

  expect(Buffer.from(entries['records.json']).toString()).toContain(
    'Only in memory',
  );
});

describe('the reminder', () => {
  test('appears only after much new work', async () => {
    const app = await createPopulatedStore();
    await saveExport(app, exportBackup);
    addRatings(app, app.stay, 24);
    expect(selectIsBackupDue(app.getState())).toBe(false);
    addRatings(app, app.stay, 1);
    expect(selectIsBackupDue(app.getState())).toBe(true);
  });

  test('survives the deletion of another boat', async () => {
    const app = await createPopulatedStore();
    await saveExport(app, exportBackup);
    addRatings(app, app.stay, 25);
    await app.dispatch(deleteBoat(app.otherRig.boat.id));
    expect(selectIsBackupDue(app.getState())).toBe(true);
  });
});
