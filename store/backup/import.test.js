import {
  createZip,
  importContent,
  readZip,
  restoreLocalCopy,
  saveExport,
  stageContent,
} from '../../testing/backups';
import {addBoat} from '../../testing/boats';
import {rateComponent, unwrapResult} from '../../testing/inspections';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {takePhoto} from '../../testing/photos';
import {createPopulatedStore} from '../../testing/populatedStore';
import {
  cloneDevice,
  getPhotoContents,
  getRecords,
  restartStore,
} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {getPhotoPath} from '../directories';
import {exportBackup} from './exportBackup';

let source;
let backup;
let entries;

beforeAll(async () => {
  source = await createPopulatedStore();
  backup = await saveExport(source, exportBackup);
  entries = readZip(backup);
});

const getRecordsText = () => Buffer.from(entries['records.json']).toString();

const renameEntries = getPath =>
  Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [getPath(path), bytes]),
  );

/** A phone with a boat and a photo that the backup does not have. */
const createOtherPhone = async () => {
  const app = await createTestStore({device: createMemoryDevice({idSeed: 2})});
  const {boat, components} = addBoat(app, {name: 'Kestrel'});
  await takePhoto(app, {boatId: boat.id, componentId: components[0].id});
  await app.saveChanges();
  return app;
};

const capturePhone = app => ({
  records: getRecords(app),
  rows: new Map(app.device.storage.rows),
  files: new Map(app.device.files.contents),
});

test.each([
  ['as exported', () => backup],
  [
    'zipped again on a Mac',
    () =>
      createZip({
        ...renameEntries(path => `My backup/${path}`),
        'My backup/.DS_Store': 'metadata',
        '__MACOSX/My backup/._records.json': 'metadata',
      }),
  ],
  [
    'zipped again with Windows path separators',
    () =>
      createZip(renameEntries(path => `backup/${path}`.replaceAll('/', '\\'))),
  ],
  [
    'with its records saved again by Notepad',
    () =>
      createZip({
        ...entries,
        'records.json': `\uFEFF${getRecordsText().replaceAll('\n', '\r\n')}`,
      }),
  ],
])(
  'a backup %s gives the same records and photos',
  async (_name, getContent) => {
    const app = await createOtherPhone();

    unwrapResult(await importContent(app, getContent()));

    const restarted = await restartStore(app);
    expect(getRecords(restarted)).toEqual(getRecords(source));
    expect(getPhotoContents(restarted)).toEqual(getPhotoContents(source));
  },
);

test.each([
  ['an empty file', 'emptyFile', () => ''],
  ['a PDF', 'foreignFile', () => '%PDF-1.7'],
  ['another app’s JSON', 'foreignFile', () => '{"waypoints":[]}'],
  ['another zip', 'foreignFile', () => createZip({'notes.txt': 'text'})],
  ['a truncated zip', 'damagedFile', () => backup.subarray(0, 5000)],
  ['truncated JSON', 'damagedFile', () => getRecordsText().slice(0, 5000)],
  [
    'a newer format',
    'newerFormat',
    () => '{"format":"stayward-records","version":99}',
  ],
  [
    'a parent path',
    'unsafePath',
    () => createZip({...entries, '../outside.jpg': 'x'}),
  ],
  [
    'an absolute path',
    'unsafePath',
    () => createZip({...entries, '/outside.jpg': 'x'}),
  ],
  [
    'two backups in one zip',
    'multipleBackups',
    () => createZip({...entries, ...renameEntries(path => `older/${path}`)}),
  ],
  [
    'a file that lost a record',
    'missingRecords',
    () => {
      const json = JSON.parse(getRecordsText());
      json.tables.tensionReadings.pop();
      return JSON.stringify(json);
    },
  ],
])(
  '%s is refused as %s and changes nothing',
  async (_name, expectedCode, getContent) => {
    const app = await createOtherPhone();
    const phoneBefore = capturePhone(app);

    const result = await importContent(app, getContent());

    expect(result.error.code).toBe(expectedCode);
    expect(capturePhone(app)).toEqual(phoneBefore);
  },
);

test.each([
  ['tooLarge', 'records.json', 200e6],
  ['tooLarge', 'photo.jpg', 40e9],
  ['noSpace', 'photo.jpg', 20e9],
])(
  '%s is found without extracting a %s of %d bytes',
  async (expectedCode, path, byteCount) => {
    const app = await createOtherPhone();
    const byteCounts = {'records.json': 1000, [path]: byteCount};
    jest.spyOn(app.device.archive, 'listEntries').mockResolvedValue(
      Object.keys(byteCounts).map(key => ({
        path: key,
        byteCount: byteCounts[key],
      })),
    );
    const extractArchive = jest.spyOn(app.device.archive, 'extractArchive');

    expect((await importContent(app, backup)).error.code).toBe(expectedCode);
    expect(extractArchive).not.toHaveBeenCalled();
  },
);

test('an import cancelled during extraction changes nothing', async () => {
  const app = await createOtherPhone();
  const phoneBefore = capturePhone(app);
  const controller = new AbortController();

  const result = await importContent(app, backup, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result.error.code).toBe('cancelled');
  expect(capturePhone(app)).toEqual(phoneBefore);
});

test('a photo that the backup lacks is counted and keeps its record', async () => {
  const remainingEntries = {...entries};
  delete remainingEntries[source.photo.original.fileName];

  const staged = unwrapResult(
    await stageContent(await createOtherPhone(), createZip(remainingEntries)),
  );

  expect(staged.missingPhotoCount).toBe(1);
  expect(staged.database.photos[source.photo.id]).toEqual(source.photo);
});

test('a records-only file keeps the photos that are on the phone', async () => {
  const app = await createTestStore({device: cloneDevice(source.device)});
  unwrapResult(await importContent(app, getRecordsText()));
  expect(getPhotoContents(app)).toEqual(getPhotoContents(source));
});

test('a backup repairs a photo that is truncated on the phone', async () => {
  const app = await createTestStore({device: cloneDevice(source.device)});
  const {fileName} = source.photo.original;
  app.device.files.putFile(getPhotoPath(app.device.files, fileName), '{');

  unwrapResult(await importContent(app, backup));

  const importedName = app.getState().photos[source.photo.id].original.fileName;
  expect(getPhotoContents(app)[importedName]).toBe(
    getPhotoContents(source)[fileName],
  );
});

test('undoing an import brings back the records and photos', async () => {
  const app = await createOtherPhone();
  const [recordsBefore, photosBefore] = [
    getRecords(app),
    getPhotoContents(app),
  ];
  unwrapResult(await importContent(app, backup));

  const restarted = await restartStore(app);
  await restoreLocalCopy(restarted, 'beforeImport');

  expect(getRecords(restarted)).toEqual(recordsBefore);
  expect(getPhotoContents(restarted)).toEqual(photosBefore);
});

test('work done after an import can be restored after an undo', async () => {
  const app = await createOtherPhone();
  unwrapResult(await importContent(app, backup));
  rateComponent(app, source.stay.id, 'poor');
  const recordsBeforeUndo = getRecords(app);

  await restoreLocalCopy(app, 'beforeImport');
  await restoreLocalCopy(app, 'beforeRestore');

  expect(getRecords(app)).toEqual(recordsBeforeUndo);
});
