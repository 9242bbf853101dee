import {posix} from 'node:path';
import {unzipSync, zipSync} from 'fflate';

const assertNotAborted = signal => {
  if (signal?.aborted) {
    throw new Error('The archive operation was aborted.');
  }
};

/** An `ArchivePort` that reads and writes real zip bytes in `files`. */
export const createMemoryArchive = files => {
  const listSourceEntries = sourcePath => {
    if (!files.directories.has(sourcePath)) {
      return [[posix.basename(sourcePath), files.readFile(sourcePath)]];
    }
    return [...files.contents]
      .filter(([path]) => path.startsWith(`${sourcePath}/`))
      .map(([path, bytes]) => [posix.relative(sourcePath, path), bytes]);
  };

  const readEntries = archivePath =>
    Object.entries(unzipSync(new Uint8Array(files.readFile(archivePath))));

  return {
    createArchive: async (sourcePaths, archivePath, options = {}) => {
      if (files.contents.has(archivePath)) {
        throw new Error(`EEXIST: target exists: ${archivePath}`);
      }
      const entries = sourcePaths
        .flatMap(listSourceEntries)
        .map(([path, bytes]) => [path, new Uint8Array(bytes)]);
      options.onProgress?.(0);
      assertNotAborted(options.signal);
      files.putFile(
        archivePath,
        zipSync(Object.fromEntries(entries), {level: 0}),
      );
      options.onProgress?.(1);
    },
    listEntries: async archivePath =>
      readEntries(archivePath).map(([path, bytes]) => ({
        path,
        isDirectory: path.endsWith('/'),
        byteCount: bytes.length,
      })),
    extractArchive: async (archivePath, targetDirectory, options = {}) => {
      options.onProgress?.(0);
      assertNotAborted(options.signal);
      for (const [path, bytes] of readEntries(archivePath)) {
        const isSelected = options.entryPaths?.includes(path) ?? true;
        if (isSelected && !path.endsWith('/')) {
          files.putFile(posix.join(targetDirectory, path), bytes);
        }
      }
      options.onProgress?.(1);
    },
  };
};
