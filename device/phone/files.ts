import BlobUtil from 'react-native-blob-util';
import type {DirectoryEntry, FilesPort} from '../ports/files';
import {convertPathToUri} from './fileUri';
import {createId} from './ids';

const {fs} = BlobUtil;

const getFreeByteCount = async (): Promise<number> => {
  const {free: iosByteCount, internal_free: androidByteCount} = await fs.df();
  return Number(iosByteCount ?? androidByteCount);
};

const listDirectory = async (path: string): Promise<DirectoryEntry[]> => {
  const entries = (await fs.exists(path)) ? await fs.lstat(path) : [];
  return entries.map(({filename, type, size}) => ({
    name: filename,
    isDirectory: type === 'directory',
    // `lstat` gives a string, despite its declared type.
    byteCount: Number(size),
  }));
};

const createDirectory = async (path: string): Promise<void> => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // Both platforms reject an existing directory.
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
};

const removePath = async (path: string): Promise<void> => {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects a missing path.
    if (await fs.exists(path)) {
      throw error;
    }
  }
};

/** Android's `cp` and `mv` would overwrite the target. */
const assertTargetMissing = async (targetPath: string): Promise<void> => {
  if (await fs.exists(targetPath)) {
    throw new Error(`targetPath already exists: ${targetPath}`);
  }
};

const readText = async (path: string): Promise<string> => {
  const text: unknown = await fs.readFile(path, 'utf8');
  // iOS resolves with no value when decoding fails.
  if (typeof text !== 'string') {
    throw new Error(`File is not valid UTF-8: ${path}`);
  }
  return text;
};

const readLeadingBytes = async (
  path: string,
  byteCount: number,
): Promise<number[]> => {
  const slicePath = `${fs.dirs.CacheDir}/${createId()}`;
  try {
    await fs.slice(path, slicePath, 0, byteCount);
    const signedBytes: number[] = await fs.readFile(slicePath, 'ascii');
    return Array.from(Uint8Array.from(signedBytes));
  } finally {
    await removePath(slicePath);
  }
};

export const files: FilesPort = {
  documentDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  getByteCount: async path => (await fs.stat(path)).size,
  getFreeByteCount,
  listDirectory,
  createDirectory,
  copyFile: async (sourcePath, targetPath) => {
    await assertTargetMissing(targetPath);
    await fs.cp(sourcePath, targetPath);
  },
  moveFile: async (sourcePath, targetPath) => {
    await assertTargetMissing(targetPath);
    await fs.mv(sourcePath, targetPath);
  },
  removePath,
  readText,
  readBase64: path => fs.readFile(path, 'base64'),
  readLeadingBytes,
  writeText: async (path, text) => {
    await fs.writeFile(path, text, 'utf8');
  },
  appendText: async (path, text) => {
    await fs.appendFile(path, text, 'utf8');
  },
  getImageUri: convertPathToUri,
};
