import Share from 'react-native-share';
import type {SharePort} from '../ports/share';
import {convertPathToUri} from './fileUri';
import {createOutgoingCopy} from './outgoingCopy';

export const share: SharePort = {
  shareFile: async file => {
    try {
      // Android shares only from the cache directory, and reports success
      // before the recipient reads the file, so the copy stays.
      const copyPath = await createOutgoingCopy(file);
      const {success} = await Share.open({
        url: convertPathToUri(copyPath),
        type: file.mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    } catch {
      return 'unavailable';
    }
  },
};
