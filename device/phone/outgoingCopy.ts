import {SHARE_CACHE_DIRECTORY_NAME, type OutgoingFile} from '../ports/share';
import {files} from './files';
import {createId} from './ids';

/** Copies `file` into the cache under `file.fileName` and returns the path. */
export const createOutgoingCopy = async (
  file: OutgoingFile,
): Promise<string> => {
  // A recipient may still be reading an earlier copy with the same name.
  const directory = `${files.cacheDirectory}/${SHARE_CACHE_DIRECTORY_NAME}/${createId()}`;
  const copyPath = `${directory}/${file.fileName}`;
  await files.createDirectory(directory);
  try {
    await files.copyFile(file.path, copyPath);
  } catch (error) {
    await files.removePath(directory);
    throw error;
  }
  return copyPath;
};
