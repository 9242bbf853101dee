import type {ArchiveEntry} from '../../device/ports/archive';
import type {FilesPort} from '../../device/ports/files';
import {BackupError} from './backupError';
import {sumByteCounts, type FileSizes} from './photoDirectories';

export const RECORDS_FILE_NAME = 'records.json';

export const IMPORT_LIMITS = {
  archiveByteCount: 32 * 1000 ** 3,
  recordsByteCount: 128 * 1000 ** 2,
  entryCount: 200_000,
  directoryDepth: 8,
} as const;

export interface ArchiveContents {
  recordsEntry: ArchiveEntry;
  /** Every non-empty file, by its name without directories. */
  fileSizes: FileSizes;
  /** The size of everything once extracted. */
  byteCount: number;
}

// Some Windows tools write backslashes in entry paths.
const splitPath = (path: string): string[] => path.split(/[/\\]/);

export const getBaseName = (path: string): string =>
  splitPath(path).pop() ?? '';

const isUnsafePath = (path: string): boolean =>
  /^([/\\]|[A-Za-z]:)/.test(path) ||
  splitPath(path).includes('..') ||
  splitPath(path).length > IMPORT_LIMITS.directoryDepth;

const findRecordsEntry = (fileEntries: ArchiveEntry[]): ArchiveEntry => {
  const jsonEntries = fileEntries.filter(({path}) => /\.json$/i.test(path));
  const namedEntries = jsonEntries.filter(
    ({path}) => getBaseName(path) === RECORDS_FILE_NAME,
  );
  const [entry, otherEntry] =
    namedEntries.length > 0 ? namedEntries : jsonEntries;
  if (!entry) {
    throw new BackupError('foreignFile');
  }
  if (otherEntry) {
    throw new BackupError(
      namedEntries.length > 0 ? 'multipleBackups' : 'foreignFile',
    );
  }
  return entry;
};

/**
 * Files are identified by name alone, so an enclosing directory does not matter.
 * Names that start with a dot are metadata added by macOS.
 */
export const getArchiveContents = (
  entries: ArchiveEntry[],
): ArchiveContents => {
  const byteCount = sumByteCounts(entries.map(entry => entry.byteCount));
  if (
    entries.length > IMPORT_LIMITS.entryCount ||
    byteCount > IMPORT_LIMITS.archiveByteCount
  ) {
    throw new BackupError('tooLarge');
  }
  const fileEntries = entries.filter(entry => !entry.isDirectory);
  const unsafeEntry = fileEntries.find(({path}) => isUnsafePath(path));
  if (unsafeEntry) {
    throw new BackupError('unsafePath', unsafeEntry.path);
  }
  const contentEntries = fileEntries.filter(
    ({path}) => !getBaseName(path).startsWith('.'),
  );
  return {
    recordsEntry: findRecordsEntry(contentEntries),
    fileSizes: new Map(
      contentEntries
        .filter(entry => entry.byteCount > 0)
        .map(entry => [getBaseName(entry.path), entry.byteCount]),
    ),
    byteCount,
  };
};

const listFilePaths = async (
  files: FilesPort,
  directory: string,
  remainingDepth: number,
): Promise<string[]> => {
  const pathGroups: string[][] = [];
  for (const {name, isDirectory} of await files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!isDirectory) {
      pathGroups.push([path]);
    } else if (remainingDepth > 0) {
      pathGroups.push(await listFilePaths(files, path, remainingDepth - 1));
    }
  }
  return pathGroups.flat();
};

/** Maps the name of each file extracted under `directory` to its path. */
export const indexExtractedFiles = async (
  files: FilesPort,
  directory: string,
): Promise<Map<string, string>> => {
  const paths = await listFilePaths(
    files,
    directory,
    IMPORT_LIMITS.directoryDepth,
  );
  return new Map(paths.map(path => [getBaseName(path), path]));
};
