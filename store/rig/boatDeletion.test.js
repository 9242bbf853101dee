import {listPhotoFileNames} from '../../domain/records/photo';
import {
  importContent,
  restoreLocalCopy,
  saveExport,
} from '../../testing/backups';
import {takePhoto} from '../../testing/photos';
import {createPopulatedStore} from '../../testing/populatedStore';
import {
  findTraces,
  getPhotoContents,
  getRecords,
} from '../../testing/storedRecords';
import {exportBackup} from '../backup/exportBackup';
import {saveSnapshot} from '../backup/maintenance';
import {deleteBoat, selectBoatRecordCounts} from './boatDeletion';
import {getPdfDirectory} from '../directories';

test('counts what a deletion would remove', async () => {
  const {getState, otherRig} = await createPopulatedStore();
  expect(selectBoatRecordCounts(getState(), otherRig.boat.id)).toEqual({
    componentCount: 3,
    inspectionCount: 1,
    readingCount: 0,
    photoCount: 1,
    quoteCount: 0,
  });
});

test('leaves no trace in rows, photos, PDFs, snapshots or undo copies', async () => {
  const app = await createPopulatedStore();
  const {files} = app.device;
  const boatId = app.rig.boat.id;
  const backup = await saveExport(app, exportBackup);
  const orphanedPhoto = await takePhoto(app, {
    boatId,
    componentId: app.stay.id,
  });
  await importContent(app, backup);
  await app.dispatch(saveSnapshot());
  files.putFile(`${getPdfDirectory(files, boatId)}/report.pdf`, 'pdf');
  files.putFile(`${files.cacheDirectory}/shared/Måke report.pdf`, 'pdf');

  await app.dispatch(deleteBoat(boatId));

  const photoNames = [app.photo, orphanedPhoto].flatMap(listPhotoFileNames);
  expect(findTraces(app.device, [boatId, 'Måke', ...photoNames])).toEqual([]);
});

test('keeps the records that belong to no boat', async () => {
  const app = await createPopulatedStore();
  const {parts, insurerForms, gaugeCalibrations} = getRecords(app);
  await app.dispatch(deleteBoat(app.rig.boat.id));
  expect(getRecords(app)).toMatchObject({
    parts,
    insurerForms,
    gaugeCalibrations,
  });
});

test('keeps the other boat restorable from a snapshot, with its photo', async () => {
  const app = await createPopulatedStore();
  await app.dispatch(saveSnapshot());
  await app.dispatch(deleteBoat(app.rig.boat.id));

  await restoreLocalCopy(app, 'snapshot');

  expect(Object.keys(app.getState().boats)).toEqual([app.otherRig.boat.id]);
  expect(Object.values(getPhotoContents(app))).toEqual([
    expect.any(String),
    expect.any(String),
  ]);
});

test('keeps the photos while the deletion is not stored', async () => {
  const app = await createPopulatedStore();
  const pathsBefore = [...app.device.files.contents.keys()];
  jest
    .spyOn(app.device.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await app.dispatch(deleteBoat(app.rig.boat.id));

  expect([...app.device.files.contents.keys()]).toEqual(
    expect.arrayContaining(pathsBefore),
  );
});
