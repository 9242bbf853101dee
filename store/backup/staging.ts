import type {Device} from '../../device/ports/device';
import type {FilesPort} from '../../device/ports/files';
import {BackupError} from './backupError';
import {getStagingDirectory} from '../directories';
import {ignoreFailure} from '../ignoreFailure';

/** Left free so that the database can still be written. */
const RESERVED_BYTE_COUNT = 5 * 1024 ** 2;

export const requireFreeSpace = async (
  files: FilesPort,
  byteCount: number,
): Promise<void> => {
  if ((await files.getFreeByteCount()) < byteCount + RESERVED_BYTE_COUNT) {
    throw new BackupError('noSpace');
  }
};

/** Runs `task` with an empty directory that is removed afterwards. */
export const withStagingDirectory = async <TResult>(
  {files, ids}: Device,
  task: (directory: string) => Promise<TResult>,
): Promise<TResult> => {
  const directory = `${getStagingDirectory(files)}/${ids.createId()}`;
  await files.createDirectory(directory);
  try {
    return await task(directory);
  } finally {
    await ignoreFailure(files.removePath(directory));
  }
};
