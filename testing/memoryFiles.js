import {Buffer} from 'node:buffer';
import {posix} from 'node:path';

const DOCUMENT_DIRECTORY = '/app/documents';
const CACHE_DIRECTORY = '/app/cache';

const isWithin = (path, rootPath) =>
  path === rootPath || path.startsWith(`${rootPath}/`);

/**
 * A `FilesPort` that rejects whatever either platform rejects. `contents` maps
 * each file's path to a Buffer, and `putFile` adds a file with its parents.
 */
export const createMemoryFiles = () => {
  const contents = new Map();
  const directories = new Set(['/']);

  const addDirectory = path => {
    if (!directories.has(path)) {
      directories.add(path);
      addDirectory(posix.dirname(path));
    }
  };

  const readFile = path => {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return contents.get(path);
  };

  const writeFile = (path, bytes) => {
    if (!directories.has(posix.dirname(path))) {
      throw new Error(`ENOENT: no parent directory: ${path}`);
    }
    if (bytes.length > files.freeByteCount) {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
    contents.set(path, bytes);
  };

  const copyFile = (sourcePath, targetPath) => {
    if (contents.has(targetPath) || directories.has(targetPath)) {
      throw new Error(`EEXIST: target exists: ${targetPath}`);
    }
    writeFile(targetPath, readFile(sourcePath));
  };

  const files = {
    contents,
    directories,
    freeByteCount: 8 * 1024 ** 3,
    readFile,
    putFile: (path, content) => {
      addDirectory(posix.dirname(path));
      writeFile(path, Buffer.from(content));
    },

    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    checkExists: async path => contents.has(path) || directories.has(path),
    getByteCount: async path => readFile(path).length,
    getFreeByteCount: async () => files.freeByteCount,
    listDirectory: async directory =>
      [...directories, ...contents.keys()]
        .filter(path => path !== '/' && posix.dirname(path) === directory)
        .map(path => ({
          name: posix.basename(path),
          isDirectory: directories.has(path),
          byteCount: contents.get(path)?.length ?? 0,
        })),
    createDirectory: async path => addDirectory(path),
    copyFile: async (sourcePath, targetPath) =>
      copyFile(sourcePath, targetPath),
    moveFile: async (sourcePath, targetPath) => {
      copyFile(sourcePath, targetPath);
      contents.delete(sourcePath);
    },
    removePath: async rootPath => {
      for (const path of [...directories, ...contents.keys()]) {
        if (isWithin(path, rootPath)) {
          directories.delete(path);
          contents.delete(path);
        }
      }
    },
    readText: async path => readFile(path).toString('utf8'),
    readLeadingBytes: async (path, byteCount) => [
      ...readFile(path).subarray(0, byteCount),
    ],
    readBase64: async path => readFile(path).toString('base64'),
    writeText: async (path, text) => writeFile(path, Buffer.from(text)),
    appendText: async (path, text) => {
      const existing = contents.get(path) ?? Buffer.alloc(0);
      writeFile(path, Buffer.concat([existing, Buffer.from(text)]));
    },
    getImageUri: path => `file://${path}`,
  };

  addDirectory(DOCUMENT_DIRECTORY);
  addDirectory(CACHE_DIRECTORY);
  return files;
};
