import {readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {listPhotoFileNames} from '../domain/records/photo';
import {importContent, restoreLocalCopy, saveExport} from '../testing/backups';
import {addBoat} from '../testing/boats';
import {createFaultInjector} from '../testing/faultInjection';
import {
  answerItems,
  createDefectAnswer,
  skipRemainingAndComplete,
} from '../testing/inspections';
import {createMemoryDevice} from '../testing/memoryDevice';
import {markPhoto, takePhoto} from '../testing/photos';
import {createPopulatedStore} from '../testing/populatedStore';
import {
  cloneDevice,
  findTraces,
  getPhotoContents,
  getRecords,
} from '../testing/storedRecords';
import {createTestStore} from '../testing/testStore';
import {exportBackup} from './backup/exportBackup';
import {repairFiles, saveSnapshot} from './backup/maintenance';
import {deleteBoat} from './rig/boatDeletion';
import {replaceComponents} from './rig/componentEditing';
import {deletePhotoImage} from './photos/photoDeletion';

const FAULT_MODES = ['error', 'kill'];

let fixture;
let otherBackup;

beforeAll(async () => {
  const otherPhone = await createPopulatedStore({
    device: createMemoryDevice({idSeed: 2}),
  });
  otherBackup = await saveExport(otherPhone, exportBackup);
  fixture = await createPopulatedStore();
  // Leaves an undo copy of the other phone's records, with its photos set aside.
  await importContent(fixture, otherBackup);
  await restoreLocalCopy(fixture, 'beforeImport');
  await fixture.dispatch(saveSnapshot());
});

const OPERATIONS = {
  'saving a boat': app => addBoat(app),
  'answering an item': app =>
    answerItems(app, fixture.openInspectionId, {
      shrouds: createDefectAnswer(fixture.stay.id, 'poor'),
    }),
  'completing an inspection': app =>
    skipRemainingAndComplete(app, fixture.openInspectionId),
  'adding a photo': app =>
    takePhoto(app, {boatId: fixture.rig.boat.id, componentId: fixture.stay.id}),
  'marking a photo': app => markPhoto(app, fixture.photo.id),
  'deleting a photo': app =>
    app.dispatch(
      deletePhotoImage(fixture.photo.id, fixture.photo.original.fileName),
    ),
  'a re-rig': app =>
    app.dispatch(
      replaceComponents(fixture.rig.boat.id, {
        componentIds: fixture.rig.components.map(({id}) => id),
        note: '',
      }),
    ),
  'deleting a boat': app => app.dispatch(deleteBoat(fixture.rig.boat.id)),
  'importing a backup': app => importContent(app, otherBackup),
  'undoing an import': app => restoreLocalCopy(app, 'beforeRestore'),
};

/** Runs `operation` on a copy of the fixture, until it ends or is killed. */
const runWithFault = async (
  operation,
  {callIndex, mode, wrapStorage = storage => storage},
) => {
  const device = cloneDevice(fixture.device);
  const injector = createFaultInjector(device);
  const storage = wrapStorage(injector.device.storage);
  const app = await createTestStore({device: {...injector.device, storage}});
  injector.armFault(callIndex, mode);
  await Promise.race([Promise.allSettled([operation(app)]), injector.killed]);
  // Lets the automatic save end. Calling `saveChanges` would add a retry.
  await new Promise(setImmediate);
  return {device, callCount: injector.getCallCount()};
};

/** What a restart finds, before any repair. Undefined when the load fails. */
const readOutcome = device =>
  createTestStore({device}).then(
    app => ({records: getRecords(app), photos: getPhotoContents(app)}),
    () => undefined,
  );

/** Resolves to the device as each fault left it, for every call and mode. */
const sweepFaults = async (operation, wrapStorage) => {
  const {callCount} = await runWithFault(operation, {wrapStorage});
  const runs = [];
  for (const mode of FAULT_MODES) {
    for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
      const {device} = await runWithFault(operation, {
        callIndex,
        mode,
        wrapStorage,
      });
      runs.push({name: `${mode} at call ${callIndex}`, device});
    }
  }
  return runs;
};

/** The faults that leave records or photos unlike both before and after. */
const findInconsistentRuns = async (operation, wrapStorage) => {
  const before = await readOutcome(fixture.device);
  const after = await readOutcome((await runWithFault(operation, {})).device);
  expect(after.records).not.toEqual(before.records);
  expect(Object.values(after.photos)).not.toContain(undefined);

  const inconsistentNames = [];
  for (const {name, device} of await sweepFaults(operation, wrapStorage)) {
    const outcome = await readOutcome(device);
    if (
      ![before, after].some(expected => isDeepStrictEqual(outcome, expected))
    ) {
      inconsistentNames.push(name);
    }
  }
  return inconsistentNames;
};

test.each(Object.keys(OPERATIONS))(
  '%s is atomic under every fault',
  async name => {
    expect(await findInconsistentRuns(OPERATIONS[name])).toEqual([]);
  },
);

test('the documentation gives the number of fault points', async () => {
  let callCount = 0;
  for (const operation of Object.values(OPERATIONS)) {
    callCount += (await runWithFault(operation, {})).callCount;
  }
  const page = readFileSync(require.resolve('../docs/data-formats.md'), 'utf8');
  expect(page.match(/\d+ calls and \d+ fault points/)[0]).toBe(
    `${callCount} calls and ${callCount * FAULT_MODES.length} fault points`,
  );
});

test('the next launch finishes an interrupted boat deletion', async () => {
  const boatId = fixture.rig.boat.id;
  const texts = [boatId, ...listPhotoFileNames(fixture.photo)];
  for (const {device} of await sweepFaults(OPERATIONS['deleting a boat'])) {
    const {dispatch, getState} = await createTestStore({device});
    await dispatch(repairFiles());
    const isDeleted = !getState().boats[boatId];
    expect(findTraces(device, texts).length === 0).toBe(isDeleted);
  }
});

describe('the sweep detects a broken engine', () => {
  test('that writes its rows one at a time', async () => {
    const wrapStorage = storage => ({
      ...storage,
      setMany: async entries => {
        for (const [key, value] of Object.entries(entries)) {
          await storage.setMany({[key]: value});
        }
      },
    });
    const operation = OPERATIONS['answering an item'];
    expect(await findInconsistentRuns(operation, wrapStorage)).not.toEqual([]);
  });

  test('that reports a failed write as stored', async () => {
    const wrapStorage = storage => ({
      ...storage,
      setMany: entries => storage.setMany(entries).catch(() => {}),
    });
    const operation = OPERATIONS['deleting a photo'];
    expect(await findInconsistentRuns(operation, wrapStorage)).not.toEqual([]);
  });
});
