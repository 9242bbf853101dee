import {setImmediate as waitForNextTick} from 'node:timers/promises';
import {createMemoryArchive} from '../memoryArchive';

/** Reads and writes real zip bytes. */
export const createZipArchiveModule = ({fileSystem, isIos}) => {
  const archive = createMemoryArchive(fileSystem);
  let isCancelled = false;

  const emitProgress = progress =>
    require('react-native').DeviceEventEmitter.emit('zipArchiveProgressEvent', {
      progress,
    });

  /** The native worker notices a cancellation only between entries. */
  const runOnWorker = async ({onCancel, onComplete}) => {
    isCancelled = false;
    emitProgress(0);
    await waitForNextTick();
    if (isCancelled) {
      onCancel?.();
      throw new Error('Operation cancelled');
    }
    await onComplete();
    emitProgress(1);
  };

  return {
    addListener: () => {},
    removeListeners: () => {},
    cancel: async () => {
      isCancelled = true;
    },
    zipFiles: (sourcePaths, archivePath) =>
      runOnWorker({
        onCancel: () => fileSystem.putFile(archivePath, 'PK'),
        onComplete: () => archive.createArchive(sourcePaths, archivePath),
      }),
    unzip: (archivePath, targetDirectory, _charset, entryPaths) =>
      runOnWorker({
        onComplete: () =>
          archive.extractArchive(archivePath, targetDirectory, {entryPaths}),
      }),
    listContents: async archivePath => {
      if (!isIos && fileSystem.readFile(archivePath).length === 0) {
        return [];
      }
      const entries = await archive.listEntries(archivePath);
      return entries.map(({byteCount, ...entry}) => ({
        ...entry,
        size: byteCount,
      }));
    },
  };
};
