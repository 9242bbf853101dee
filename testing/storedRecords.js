import {collectPhotoFileNames, mapTables} from '../domain/tables';
import {getPhotoPath} from '../store/directories';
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
