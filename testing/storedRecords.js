import {collectPhotoFileNames, mapTables} from '../domain/tables';
import {getPhotoPath} from '../store/directories';
import {createMemoryDevice} from './memoryDevice';
import {createTestStore} from './testStore';

/** The store's tables as plain JSON, for comparing across restarts. */
export const getRecords = ({getState}) =>
  JSON.parse(JSON.stringify(mapTables(tableName => getState()[tableName])));

export const restartStore = async ({device, saveChanges}) => {
  await saveChanges();
  return createTestStore({device});
};

/** Maps each file that a photo record names to its content, if it exists. */
export const getPhotoContents = ({getState, device: {files}}) =>
  Object.fromEntries(
    [...collectPhotoFileNames(getState())].map(fileName => [
      fileName,
      files.contents.get(getPhotoPath(files, fileName))?.toString('hex'),
    ]),
  );

/** A new device with the rows and files of `source`, and its own series of ids. */
export const cloneDevice = source => {
  const device = createMemoryDevice({idSeed: 'clone'});
  source.storage.rows.forEach((text, key) =>
    device.storage.rows.set(key, text),
  );
  source.files.contents.forEach((bytes, path) =>
    device.files.putFile(path, bytes),
  );
  return device;
};

/** The storage keys and file paths whose name or content has one of `texts`. */
export const findTraces = ({storage, files}, texts) =>
  [...storage.rows, ...files.contents]
    .filter(entry => texts.some(text => entry.join().includes(text)))
    .map(([name]) => name);
