import type {SharePort} from '../../device/ports/share';
import type {Faults} from '../faults';
import {downloadBlob} from './fileDialogs';
import type {FileSystem} from './fileSystem';

export const createShare = (
  fileSystem: FileSystem,
  faults: Faults,
): SharePort => ({
  shareFile: async ({path, fileName, mimeType}) => {
    const node = fileSystem.getNode(path);
    if (faults.has('shareUnavailable') || !(node instanceof Blob)) {
      return 'unavailable';
    }
    downloadBlob(node, fileName, mimeType);
    return 'shared';
  },
});
