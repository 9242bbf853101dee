import type {FilesPort} from '../../device/ports/files';
import {toTimestamp} from '../../domain/dates';
import type {Timestamp} from '../../domain/records/common';
import {getLocalCopyDirectory} from '../directories';
import {writeRecordsFile, type RecordsFile} from './recordsFile';

/**
 * A `snapshot` is automatic. `beforeImport` and `beforeRestore` hold records that
 * were replaced, and `salvage` the readable part of a damaged database.
 */
const LOCAL_COPY_KINDS = [
  'snapshot',
  'beforeImport',
  'beforeRestore',
  'salvage',
] as const;
export type LocalCopyKind = (typeof LOCAL_COPY_KINDS)[number];

/** A records file that the app keeps on the phone. */
export interface LocalCopy {
  fileName: string;
  kind: LocalCopyKind;
  /** Creation order. Independent of the device clock. */
  sequence: number;
  /** How many times the copy was rewritten to remove a deleted boat. */
  revision: number;
  createdAt: Timestamp;
}

export const isSnapshot = ({kind}: LocalCopy): boolean => kind === 'snapshot';

const FILE_NAME_PATTERN = /^(\d+)_(\d+)_([a-zA-Z]+)_(\d+)\.json$/;
const PARTIAL_FILE_NAME = 'partial';

export const getLocalCopyPath = (files: FilesPort, fileName: string): string =>
  `${getLocalCopyDirectory(files)}/${fileName}`;

const formatFileName = (copy: Omit<LocalCopy, 'fileName'>): string =>
  `${copy.sequence}_${copy.revision}_${copy.kind}_${Date.parse(copy.createdAt)}.json`;

export const parseLocalCopyName = (fileName: string): LocalCopy | undefined => {
  const [, sequence, revision, kindText, time] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  const kind = LOCAL_COPY_KINDS.find(candidate => candidate === kindText);
  return (
    kind && {
      fileName,
      kind,
      sequence: Number(sequence),
      revision: Number(revision),
      createdAt: toTimestamp(new Date(Number(time))),
    }
  );
};

/** Newest first. */
export const listLocalCopies = async (files: FilesPort): Promise<LocalCopy[]> =>
  (await files.listDirectory(getLocalCopyDirectory(files)))
    .flatMap(entry => parseLocalCopyName(entry.name) ?? [])
    .sort(
      (left, right) =>
        right.sequence - left.sequence || right.revision - left.revision,
    );

export const removeLocalCopies = async (
  files: FilesPort,
  copies: Pick<LocalCopy, 'fileName'>[],
): Promise<void> => {
  for (const {fileName} of copies) {
    await files.removePath(getLocalCopyPath(files, fileName));
  }
};

/** Removes what an interrupted write left. */
export const removePartialCopy = (files: FilesPort): Promise<void> =>
  files.removePath(getLocalCopyPath(files, PARTIAL_FILE_NAME));

/** The copy gets its name only once it is complete. */
const writeLocalCopy = async (
  files: FilesPort,
  {sequence, revision, kind}: Pick<LocalCopy, 'sequence' | 'revision' | 'kind'>,
  recordsFile: RecordsFile,
): Promise<LocalCopy> => {
  const {createdAt} = recordsFile;
  const fileName = formatFileName({sequence, revision, kind, createdAt});
  const path = getLocalCopyPath(files, fileName);
  const partialPath = getLocalCopyPath(files, PARTIAL_FILE_NAME);
  await files.createDirectory(getLocalCopyDirectory(files));
  try {
    await writeRecordsFile(files, partialPath, recordsFile);
    await files.removePath(path);
    await files.moveFile(partialPath, path);
  } catch (error) {
    await removePartialCopy(files);
    throw error;
  }
  return {fileName, kind, sequence, revision, createdAt};
};

export const addLocalCopy = async (
  files: FilesPort,
  kind: LocalCopyKind,
  recordsFile: RecordsFile,
): Promise<LocalCopy> => {
  const [newestCopy] = await listLocalCopies(files);
  const sequence = (newestCopy?.sequence ?? 0) + 1;
  return writeLocalCopy(files, {sequence, revision: 0, kind}, recordsFile);
};

export const rewriteLocalCopy = async (
  files: FilesPort,
  copy: LocalCopy,
  recordsFile: RecordsFile,
): Promise<void> => {
  const revision = copy.revision + 1;
  await writeLocalCopy(files, {...copy, revision}, recordsFile);
  await removeLocalCopies(files, [copy]);
};

/** Turns a snapshot into an undo copy, which newer snapshots do not displace. */
export const convertToUndoCopy = (
  files: FilesPort,
  snapshot: LocalCopy,
): Promise<void> =>
  files.moveFile(
    getLocalCopyPath(files, snapshot.fileName),
    getLocalCopyPath(
      files,
      formatFileName({...snapshot, kind: 'beforeRestore'}),
    ),
  );
