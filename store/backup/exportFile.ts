import type {Device} from '../../device/ports/device';
import type {OutgoingFile} from '../../device/ports/share';
import {toCalendarDate} from '../../domain/dates';
import {BackupError, toBackupResult, type BackupResult} from './backupError';
import {throwIfAborted, type TaskOptions} from './timeSlices';
import type {AppThunk} from '../types';
import {requireFreeSpace, withStagingDirectory} from './staging';

const MIME_TYPES = {
  zip: 'application/zip',
  json: 'application/json',
  csv: 'text/csv',
};

export type ExportDestination = 'save' | 'share';

export interface ExportOptions extends TaskOptions {
  destination: ExportDestination;
}

export type ExportThunk = AppThunk<Promise<BackupResult<void>>>;

interface ExportContent {
  /** The file is named `stayward-<baseName>-<date>.<extension>`. */
  baseName: string;
  extension: keyof typeof MIME_TYPES;
  /** Creates `path`. It can put intermediate files in `directory`. */
  writeFile: (path: string, directory: string) => Promise<void>;
}

const deliverFile = async (
  {files, documentPicker, share}: Device,
  file: OutgoingFile,
  destination: ExportDestination,
): Promise<void> => {
  if (destination === 'share') {
    // Sharing copies the file to the cache directory.
    await requireFreeSpace(files, await files.getByteCount(file.path));
  }
  const result = await (destination === 'share'
    ? share.shareFile(file)
    : documentPicker.saveDocument(file));
  if (result === 'cancelled') {
    throw new BackupError('cancelled');
  }
  if (result === 'unavailable') {
    throw new BackupError('sharingUnavailable');
  }
};

/** Creates a file, hands it to the owner, and removes the app's copy. */
export const exportFile =
  (
    {baseName, extension, writeFile}: ExportContent,
    {destination, signal}: ExportOptions,
  ): ExportThunk =>
  (_dispatch, _getState, {device}) => {
    const today = toCalendarDate(device.clock.getNow());
    const fileName = `stayward-${baseName}-${today}.${extension}`;
    const task = withStagingDirectory(device, async directory => {
      const path = `${directory}/${fileName}`;
      await writeFile(path, directory);
      throwIfAborted(signal);
      const file = {path, fileName, mimeType: MIME_TYPES[extension]};
      await deliverFile(device, file, destination);
    });
    return toBackupResult(task, signal);
  };
