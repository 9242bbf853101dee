import type {Faults} from '../faults';
import {openFileTable, type FileNode} from './fileTable';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

const FREE_BYTE_COUNT = 8 * 1024 ** 3;
const LOW_FREE_BYTE_COUNT = 1024;

/** A file tree in IndexedDB, which all stand-ins share. */
export interface FileSystem {
  getNode: (path: string) => FileNode | undefined;
  getFreeByteCount: () => number;
  /** The paths of all files and directories under `directory`, at any depth. */
  listDescendants: (directory: string) => string[];
  createDirectory: (path: string) => Promise<void>;
  readBlob: (path: string) => Blob;
  /** The parent directory must exist. A failure leaves a partial file. */
  writeBlob: (path: string, blob: Blob) => Promise<void>;
  /** Resolves to the path of a new file in the cache directory. */
  writeTemporaryBlob: (blob: Blob, extension: string) => Promise<string>;
  removePath: (path: string) => Promise<void>;
  assertMissing: (path: string) => void;
}

export const getParentPath = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export const getBaseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const openFileSystem = async (
  namespace: string,
  faults: Faults,
): Promise<FileSystem> => {
  const {nodes, setNode, deleteNodes} = await openFileTable(namespace);

  const fileSystem: FileSystem = {
    getNode: path => nodes.get(path),
    getFreeByteCount: () =>
      faults.has('lowStorage') ? LOW_FREE_BYTE_COUNT : FREE_BYTE_COUNT,
    listDescendants: directory =>
      [...nodes.keys()].filter(path => path.startsWith(`${directory}/`)),
    createDirectory: async path => {
      if (path !== '' && !nodes.has(path)) {
        await fileSystem.createDirectory(getParentPath(path));
        await setNode(path, 'directory');
      }
    },
    readBlob: path => {
      const node = nodes.get(path);
      if (!(node instanceof Blob)) {
        throw new Error(`No such file: ${path}`);
      }
      return node;
    },
    writeBlob: async (path, blob) => {
      if (nodes.get(getParentPath(path)) !== 'directory') {
        throw new Error(`No such directory: ${getParentPath(path)}`);
      }
      if (
        faults.has('fileWriteError') ||
        blob.size > fileSystem.getFreeByteCount()
      ) {
        await setNode(path, blob.slice(0, Math.floor(blob.size / 2)));
        throw new Error(`Simulated write error: ${path}`);
      }
      await setNode(path, blob);
    },
    writeTemporaryBlob: async (blob, extension) => {
      const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
      await setNode(path, blob);
      return path;
    },
    removePath: async path => {
      const paths =
        nodes.get(path) === 'directory'
          ? [path, ...fileSystem.listDescendants(path)]
          : [path];
      await deleteNodes(paths);
    },
    assertMissing: path => {
      if (nodes.has(path)) {
        throw new Error(`Path already exists: ${path}`);
      }
    },
  };
  await fileSystem.createDirectory(DOCUMENT_DIRECTORY);
  await fileSystem.createDirectory(CACHE_DIRECTORY);
  return fileSystem;
};
