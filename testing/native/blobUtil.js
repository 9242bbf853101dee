import {Buffer, isUtf8} from 'node:buffer';
import {posix} from 'node:path';

/** Adapts a function to the module's `callback(errorMessage, result)` form. */
const addCallback =
  operation =>
  async (...callArguments) => {
    const callback = callArguments.pop();
    try {
      callback(null, await operation(...callArguments));
    } catch (error) {
      callback(error.message);
    }
  };

/** It takes bare paths only: neither platform decodes a `file://` URI. */
export const createBlobUtilModule = phone => {
  const {fileSystem, isIos} = phone;
  const isDirectory = path => fileSystem.directories.has(path);
  const checkExists = path =>
    isDirectory(path) || fileSystem.contents.has(path);

  const assertExists = path => {
    if (!checkExists(path)) {
      throw new Error(`No such file or directory: ${path}`);
    }
  };

  const getStats = path => {
    assertExists(path);
    return {
      filename: posix.basename(path),
      type: isDirectory(path) ? 'directory' : 'file',
      size: String(fileSystem.contents.get(path)?.length ?? 4096),
    };
  };

  const copyFile = async (sourcePath, targetPath) => {
    assertExists(posix.dirname(targetPath));
    if (isIos) {
      await fileSystem.copyFile(sourcePath, targetPath);
      return;
    }
    // Android truncates the target first, and leaves it if the copy fails.
    const bytes = fileSystem.readFile(sourcePath);
    fileSystem.putFile(targetPath, '');
    fileSystem.putFile(targetPath, bytes);
  };

  return {
    getConstants: () => ({
      DocumentDir: phone.directories.documents,
      CacheDir: phone.directories.cache,
    }),
    addListener: () => {},
    removeListeners: () => {},
    // The library warns at import unless these two exist.
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),

    exists: (path, callback) => callback(checkExists(path), isDirectory(path)),
    stat: addCallback(getStats),
    lstat: addCallback(async path => {
      assertExists(path);
      const entries = await fileSystem.listDirectory(path);
      return entries.map(({name}) => getStats(`${path}/${name}`));
    }),
    df: addCallback(() =>
      isIos
        ? {free: fileSystem.freeByteCount}
        : {internal_free: String(fileSystem.freeByteCount), external_free: '1'},
    ),
    mkdir: async path => {
      if (checkExists(path)) {
        throw new Error(`EEXIST: ${path}`);
      }
      await fileSystem.createDirectory(path);
    },
    cp: addCallback(copyFile),
    mv: addCallback((sourcePath, targetPath) => {
      if (!isIos) {
        fileSystem.contents.delete(targetPath);
      }
      return fileSystem.moveFile(sourcePath, targetPath);
    }),
    unlink: addCallback(path => {
      if (!isIos) {
        assertExists(path);
      }
      return fileSystem.removePath(path);
    }),
    slice: async (sourcePath, targetPath, start, end) =>
      fileSystem.putFile(
        targetPath,
        fileSystem.readFile(sourcePath).subarray(start, end),
      ),
    readFile: async (path, encoding) => {
      const bytes = fileSystem.readFile(path);
      if (encoding === 'ascii') {
        return Array.from(new Int8Array(bytes));
      }
      const isUndecodable = encoding === 'utf8' && !isUtf8(bytes);
      return isIos && isUndecodable ? null : bytes.toString(encoding);
    },
    writeFile: async (path, encoding, text, _transformsFile, appends) => {
      const existingBytes =
        (appends && fileSystem.contents.get(path)) || Buffer.alloc(0);
      fileSystem.putFile(
        path,
        Buffer.concat([existingBytes, Buffer.from(text, encoding)]),
      );
    },
  };
};
