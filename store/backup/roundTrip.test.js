import fc from 'fast-check';
import {importContent, saveExport} from '../../testing/backups';
import {addBoat} from '../../testing/boats';
import {rateComponent} from '../../testing/inspections';
import {markPhoto, takePhoto} from '../../testing/photos';
import {
  applyOperation,
  operationArbitrary,
} from '../../testing/randomOperations';
import {
  getPhotoContents,
  getRecords,
  restartStore,
} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {exportBackup} from './exportBackup';

const usageArbitrary = fc.record({
  rigType: fc.constantFrom('sloop', 'cutter', 'ketch'),
  note: fc.string({unit: 'binary'}),
  operations: fc.array(operationArbitrary, {maxLength: 80, size: 'max'}),
});

const createUsedStore = async ({rigType, note, operations}) => {
  const app = await createTestStore();
  const rigs = [addBoat(app, {rigType}), addBoat(app, {name: 'Wren'})];
  const [{id: componentId, boatId}] = rigs[0].components;
  rateComponent(app, componentId, 'fair', {note});
  await markPhoto(app, (await takePhoto(app, {boatId, componentId})).id);
  for (const operation of operations) {
    const {boat} = rigs[operation.boatIndex];
    if (app.getState().boats[boat.id]) {
      await applyOperation(app, boat.id, operation);
    }
  }
  return app;
};

const assertAfterAnyUse = (checkStore, numRuns) =>
  fc.assert(
    fc.asyncProperty(usageArbitrary, async usage =>
      checkStore(await createUsedStore(usage)),
    ),
    {seed: 1, numRuns},
  );

test('after any use, a restart gives identical records', () =>
  assertAfterAnyUse(async app => {
    expect(getRecords(await restartStore(app))).toEqual(getRecords(app));
  }, 20));

test('after any use, export, wipe and import give identical records and photo bytes', () =>
  assertAfterAnyUse(async app => {
    const backup = await saveExport(app, exportBackup);
    const wiped = await createTestStore();

    expect(await importContent(wiped, backup)).toEqual({ok: true});

    const restarted = await restartStore(wiped);
    expect(getRecords(restarted)).toEqual(getRecords(app));
    expect(getPhotoContents(restarted)).toEqual(getPhotoContents(app));
  }, 40));
