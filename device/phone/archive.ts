import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import {createTaskQueue} from '../../domain/taskQueue';
import type {ArchiveEntry, ArchiveOptions, ArchivePort} from '../ports/archive';

// All operations share one progress event and one cancellation flag.
const enqueueTask = createTaskQueue();

const assertNotAborted = (signal?: AbortSignal): void => {
  if (signal?.aborted) {
    throw new Error('The archive operation was aborted.');
  }
};

/**
 * The library's own `signal` option rejects while native code is still writing.
 * This waits for it to stop, so that the caller can remove the partial output.
 */
const runOperation = (
  startOperation: () => Promise<unknown>,
  {onProgress, signal}: ArchiveOptions = {},
): Promise<void> =>
  enqueueTask(async () => {
    assertNotAborted(signal);
    const subscription = subscribe(({progress}) => onProgress?.(progress));
    signal?.addEventListener('abort', cancel);
    try {
      await startOperation();
    } finally {
      signal?.removeEventListener('abort', cancel);
      subscription.remove();
    }
    assertNotAborted(signal);
  });

const listEntries = async (archivePath: string): Promise<ArchiveEntry[]> => {
  const entries = await enqueueTask(() => listContents(archivePath));
  // Android lists an empty file as an archive with no entries.
  if (entries.length === 0) {
    throw new Error(`Archive has no entries: ${archivePath}`);
  }
  return entries.map(({path, isDirectory, size}) => ({
    path,
    isDirectory,
    byteCount: size,
  }));
};

export const archive: ArchivePort = {
  createArchive: (sourcePaths, archivePath, options) =>
    runOperation(
      () => zip(sourcePaths, archivePath, {compressionLevel: NO_COMPRESSION}),
      options,
    ),
  listEntries,
  extractArchive: (archivePath, targetDirectory, options) =>
    runOperation(
      () => unzip(archivePath, targetDirectory, {entries: options?.entryPaths}),
      options,
    ),
};
