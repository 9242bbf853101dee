import {unzipSync, zipSync} from 'fflate';
import type {ArchiveEntry, ArchivePort} from '../../device/ports/archive';
import {getBaseName, getParentPath, type FileSystem} from './fileSystem';

const containsPath = (parentPath: string, path: string): boolean =>
  `${path}/`.startsWith(parentPath.replace(/\/?$/, '/'));

export const createArchive = (fileSystem: FileSystem): ArchivePort => {
  const readBytes = async (path: string): Promise<Uint8Array> =>
    new Uint8Array(await fileSystem.readBlob(path).arrayBuffer());

  const writeBytes = (path: string, bytes: Uint8Array): Promise<void> =>
    fileSystem.writeBlob(path, new Blob([new Uint8Array(bytes)]));

  const listSourceFiles = (
    sourcePath: string,
  ): {path: string; entryPath: string}[] =>
    fileSystem.getNode(sourcePath) === 'directory'
      ? fileSystem
          .listDescendants(sourcePath)
          .filter(path => fileSystem.getNode(path) !== 'directory')
          .map(path => ({path, entryPath: path.slice(sourcePath.length + 1)}))
      : [{path: sourcePath, entryPath: getBaseName(sourcePath)}];

  return {
    createArchive: async (
      sourcePaths,
      archivePath,
      {onProgress, signal} = {},
    ) => {
      fileSystem.assertMissing(archivePath);
      const sourceFiles = sourcePaths.flatMap(listSourceFiles);
      const contents: Record<string, Uint8Array> = {};
      for (const [index, {path, entryPath}] of sourceFiles.entries()) {
        contents[entryPath] = await readBytes(path);
        signal?.throwIfAborted();
        onProgress?.((index + 1) / sourceFiles.length);
      }
      await writeBytes(archivePath, zipSync(contents, {level: 0}));
    },
    listEntries: async archivePath => {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readBytes(archivePath), {
        // Rejecting every entry lists the archive without inflating it.
        filter: ({name, originalSize}) => {
          entries.push({
            path: name,
            isDirectory: name.endsWith('/'),
            byteCount: originalSize,
          });
          return false;
        },
      });
      return entries;
    },
    extractArchive: async (
      archivePath,
      targetDirectory,
      {onProgress, signal, entryPaths} = {},
    ) => {
      const entries = Object.entries(
        unzipSync(await readBytes(archivePath), {
          filter: ({name}) =>
            !name.endsWith('/') &&
            (entryPaths?.some(path => containsPath(path, name)) ?? true),
        }),
      );
      for (const [entryPath] of entries) {
        if (entryPath.split('/').includes('..')) {
          throw new Error(`Entry escapes the target directory: ${entryPath}`);
        }
        await fileSystem.createDirectory(
          getParentPath(`${targetDirectory}/${entryPath}`),
        );
      }
      signal?.throwIfAborted();
      // Writes made together share one IndexedDB transaction.
      await Promise.all(
        entries.map(([entryPath, bytes]) =>
          writeBytes(`${targetDirectory}/${entryPath}`, bytes),
        ),
      );
      onProgress?.(1);
    },
  };
};
