import type {DirectoryEntry, FilesPort} from '../../device/ports/files';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  getBaseName,
  getParentPath,
  type FileSystem,
} from './fileSystem';

/** It fails to decode without the console error that a 404 would log. */
const MISSING_IMAGE_URI = 'data:image/jpeg;base64,';

const encodeBase64 = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const createFiles = (fileSystem: FileSystem): FilesPort => {
  const {getNode, readBlob, writeBlob, removePath} = fileSystem;
  const objectUrls = new WeakMap<Blob, string>();

  const describeEntry = (path: string): DirectoryEntry => {
    const node = getNode(path);
    return {
      name: getBaseName(path),
      isDirectory: node === 'directory',
      byteCount: node instanceof Blob ? node.size : 0,
    };
  };

  const copyFile: FilesPort['copyFile'] = async (sourcePath, targetPath) => {
    fileSystem.assertMissing(targetPath);
    await writeBlob(targetPath, readBlob(sourcePath));
  };

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getByteCount: async path => readBlob(path).size,
    getFreeByteCount: async () => fileSystem.getFreeByteCount(),
    listDirectory: async directory =>
      fileSystem
        .listDescendants(directory)
        .filter(path => getParentPath(path) === directory)
        .map(describeEntry),
    createDirectory: fileSystem.createDirectory,
    copyFile,
    moveFile: async (sourcePath, targetPath) => {
      await copyFile(sourcePath, targetPath);
      await removePath(sourcePath);
    },
    removePath,
    readText: async path => readBlob(path).text(),
    readLeadingBytes: async (path, byteCount) => [
      ...new Uint8Array(await readBlob(path).slice(0, byteCount).arrayBuffer()),
    ],
    readBase64: async path => encodeBase64(readBlob(path)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    appendText: async (path, text) =>
      writeBlob(path, new Blob([getNode(path) ? readBlob(path) : '', text])),
    getImageUri: path => {
      const node = getNode(path);
      if (!(node instanceof Blob)) {
        return MISSING_IMAGE_URI;
      }
      const objectUrl = objectUrls.get(node) ?? URL.createObjectURL(node);
      objectUrls.set(node, objectUrl);
      return objectUrl;
    },
  };
};
