import {posix} from 'node:path';
import {fileURLToPath} from 'node:url';

export const createShareModule = phone => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: async ({url, urls, type}) => {
    const path = fileURLToPath(phone.isIos ? urls[0] : url);
    if (!phone.isIos && !path.startsWith(`${phone.directories.cache}/`)) {
      throw new Error(`Failed to find configured root that contains ${path}`);
    }
    if (phone.user.cancels) {
      return {success: false};
    }
    phone.sharedFiles.push({
      path,
      fileName: posix.basename(path),
      mimeType: type,
      text: phone.fileSystem.readFile(path).toString(),
    });
    return {success: true};
  },
});
