import {randomUUID} from 'node:crypto';
import {posix} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

/** Picks `phone.user.document`, which is `{fileName, content}`. */
export const createDocumentPickerModule = phone => {
  const {fileSystem, isIos, user} = phone;
  let androidSaveOptions;

  const presentDialog = () => {
    if (user.cancels) {
      throw Object.assign(new Error('user canceled'), {
        code: 'OPERATION_CANCELED',
      });
    }
  };

  const writeDocument = ({sourceUris, fileName, copy}) => {
    const sourcePath = fileURLToPath(sourceUris[0]);
    const content = fileSystem.readFile(sourcePath);
    if (!isIos && content.length === 0) {
      return {error: 'No data was copied to the destination file'};
    }
    phone.savedFiles.push({
      fileName: isIos ? posix.basename(sourcePath) : fileName,
      content,
    });
    if (isIos && !copy) {
      fileSystem.contents.delete(sourcePath);
    }
    return {error: null};
  };

  return {
    pick: async () => {
      presentDialog();
      const {fileName, content} = user.document;
      const uri = isIos
        ? pathToFileURL(`${phone.directories.temporary}/${fileName}`).href
        : 'content://com.android.providers.downloads.documents/document/1';
      return [{uri, name: fileName, size: content.length}];
    },
    keepLocalCopy: async ({files: [{fileName}]}) => {
      const path = `${phone.directories.cache}/${randomUUID()}/${fileName}`;
      try {
        fileSystem.putFile(path, user.document.content);
        return [{status: 'success', localUri: pathToFileURL(path).href}];
      } catch (error) {
        return [{status: 'error', copyError: error.message}];
      }
    },
    // Android picks the target and writes it in two calls, iOS in one.
    saveDocument: async options => {
      presentDialog();
      androidSaveOptions = options;
    },
    writeDocuments: async options => {
      presentDialog();
      return [writeDocument(isIos ? options : androidSaveOptions)];
    },
  };
};
