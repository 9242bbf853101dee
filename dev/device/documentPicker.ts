import type {DocumentPickerPort} from '../../device/ports/documentPicker';
import {chooseFile, downloadBlob} from './fileDialogs';
import type {FileSystem} from './fileSystem';

export const createDocumentPicker = (
  fileSystem: FileSystem,
): DocumentPickerPort => ({
  pickDocument: async () => {
    const file = await chooseFile();
    return (
      file && {
        fileName: file.name,
        byteCount: file.size,
        copyToCache: async () =>
          fileSystem.writeTemporaryBlob(
            new Blob([await file.arrayBuffer()]),
            'tmp',
          ),
      }
    );
  },
  saveDocument: async ({path, fileName, mimeType}) => {
    downloadBlob(fileSystem.readBlob(path), fileName, mimeType);
    return 'saved';
  },
});
