import fc from 'fast-check';
import {importContent, saveExport} from '../../testing/backups';
import {runSteps, stepsArbitrary} from '../../testing/randomUse';
import {
  getPhotoContents,
  getRecords,
  restartStore,
} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {exportBackup} from './exportBackup';

const assertAfterAnyUse = (check, numRuns) =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const app = await createTestStore();
      await runSteps(app, steps);
      await check(app);
    }),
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
