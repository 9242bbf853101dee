import {
  importContent,
  readZip,
  restoreLocalCopy,
  saveExport,
  stageContent,
} from '../../testing/backups';
import {unwrapResult} from '../../testing/inspections';
import {takePhoto} from '../../testing/photos';
import {createPopulatedStore} from '../../testing/populatedStore';
import {
  getPhotoContents,
  getRecords,
  restartStore,
} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {selectIsDatabaseLoaded} from '../runtime';
import {createAppStore} from '../store';
import {startWithNoRecords} from './commitImport';
import {exportBackup} from './exportBackup';
import {listLocalCopies} from './localCopies';
import {saveSnapshot} from './maintenance';
import {
  deleteOrphanPhotos,
  exportOrphanPhotos,
  listOrphanPhotos,
} from './orphanPhotos';
import {exportReadableRecords} from './salvage';

const clearRows = rows => rows.clear();
const truncateRow = rows => rows.set('tensionReadings/0', '[{"id":"cut');

const restartDamaged = async ({device, saveChanges}, damageRows) => {
  await saveChanges();
  damageRows(device.storage.rows);
  const appStore = createAppStore(device);
  expect((await appStore.loadDatabase()).ok).toBe(false);
  return {...appStore, ...appStore.store, device};
};

const createSnapshottedStore = async () => {
  const app = await createPopulatedStore();
  await app.dispatch(saveSnapshot());
  return app;
};

describe('snapshots', () => {
  test('the newest of each of the last three days is kept', async () => {
    const {device, dispatch} = await createPopulatedStore();
    for (const time of ['01T09', '02T09', '03T09', '03T18', '04T09', '04T18']) {
      device.clock.setNow(`2026-07-${time}:00`);
      await dispatch(saveSnapshot());
    }
    const copies = await listLocalCopies(device.files);
    expect(copies.map(({createdAt}) => createdAt.slice(8, 13))).toEqual([
      '04T18',
      '03T18',
      '02T09',
    ]);
  });

  test('a clock set back does not change which one is newest', async () => {
    const {device, dispatch} = await createSnapshottedStore();
    device.clock.setNow('2020-01-01T09:00');
    await dispatch(saveSnapshot());
    const [newest] = await listLocalCopies(device.files);
    expect(newest.createdAt).toMatch(/^2020/);
  });

  test('an empty app takes none, so its next launch is a first launch', async () => {
    const {device, dispatch} = await createTestStore();
    await dispatch(saveSnapshot());
    expect(await listLocalCopies(device.files)).toEqual([]);
  });

  test('one that fails leaves the previous one', async () => {
    const {device, dispatch} = await createSnapshottedStore();
    const filesBefore = new Map(device.files.contents);
    device.files.freeByteCount = 100;
    expect(await dispatch(saveSnapshot())).toBe(false);
    expect(device.files.contents).toEqual(filesBefore);
  });
});

test.each([
  ['vanished', clearRows],
  ['damaged', truncateRow],
])('a snapshot restores a %s database', async (_name, damageRows) => {
  const app = await createSnapshottedStore();
  const damaged = await restartDamaged(app, damageRows);

  await restoreLocalCopy(damaged, 'snapshot');

  expect(selectIsDatabaseLoaded(damaged.getState())).toBe(true);
  expect(getRecords(await restartStore(damaged))).toEqual(getRecords(app));
});

test('a backup restores a damaged database', async () => {
  const app = await createPopulatedStore();
  const backup = await saveExport(app, exportBackup);
  const damaged = await restartDamaged(app, truncateRow);

  unwrapResult(await importContent(damaged, backup));

  expect(getRecords(await restartStore(damaged))).toEqual(getRecords(app));
});

test('a database that did not load is never exported as an empty backup', async () => {
  const damaged = await restartDamaged(
    await createPopulatedStore(),
    truncateRow,
  );
  const result = await damaged.dispatch(exportBackup({destination: 'save'}));
  expect(result.error.code).toBe('nothingReadable');
});

describe('a photo newer than the restored snapshot', () => {
  const restoreOverNewPhoto = async () => {
    const app = await createSnapshottedStore();
    const {original} = await takePhoto(app, {
      boatId: app.rig.boat.id,
      componentId: app.stay.id,
    });
    const restored = await restartDamaged(app, clearRows);
    await restoreLocalCopy(restored, 'snapshot');
    return {restored, fileName: original.fileName};
  };

  test('is set aside for the owner to save', async () => {
    const {restored, fileName} = await restoreOverNewPhoto();
    const entries = readZip(await saveExport(restored, exportOrphanPhotos));
    expect(Object.keys(entries)).toEqual([fileName]);
  });

  test('can be deleted without touching recorded photos', async () => {
    const {restored} = await restoreOverNewPhoto();
    const photosBefore = getPhotoContents(restored);
    await restored.dispatch(deleteOrphanPhotos());
    expect(await listOrphanPhotos(restored.device.files)).toEqual([]);
    expect(getPhotoContents(restored)).toEqual(photosBefore);
  });
});

describe('saving what is readable', () => {
  test('keeps the readable records and the text of damaged rows', async () => {
    const damaged = await restartDamaged(
      await createPopulatedStore(),
      truncateRow,
    );
    const json = JSON.parse(await saveExport(damaged, exportReadableRecords));
    expect(json.tables.boats).toHaveLength(2);
    expect(json.damagedRows).toEqual({'tensionReadings/0': '[{"id":"cut'});
  });

  test('reads around a row that fails every read', async () => {
    const damaged = await restartDamaged(await createPopulatedStore(), rows =>
      rows.set('parts/0', 'x'.repeat(3e6)),
    );
    const json = JSON.parse(await saveExport(damaged, exportReadableRecords));
    expect(json.tables.boats).toHaveLength(2);
  });

  test('gives a file that cannot pass for a complete backup', async () => {
    const damaged = await restartDamaged(
      await createPopulatedStore(),
      truncateRow,
    );
    const content = await saveExport(damaged, exportReadableRecords);
    expect((await stageContent(damaged, content)).error.code).toBe(
      'missingRecords',
    );
  });
});

describe('starting with no records', () => {
  test('keeps what was readable', async () => {
    const damaged = await restartDamaged(
      await createPopulatedStore(),
      truncateRow,
    );
    unwrapResult(await damaged.dispatch(startWithNoRecords()));
    expect(await listLocalCopies(damaged.device.files)).toMatchObject([
      {kind: 'salvage'},
    ]);
  });

  test('keeps the latest snapshot restorable', async () => {
    const app = await createSnapshottedStore();
    const damaged = await restartDamaged(app, clearRows);
    unwrapResult(await damaged.dispatch(startWithNoRecords()));

    const restarted = await restartStore(damaged);
    await restoreLocalCopy(restarted, 'beforeRestore');

    expect(getRecords(restarted)).toEqual(getRecords(app));
  });
});
