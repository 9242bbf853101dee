import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {DocumentPickerPort} from '../ports/documentPicker';
import type {OutgoingFile} from '../ports/share';
import {files} from './files';
import {convertPathToUri, convertUriToPath} from './fileUri';
import {createOutgoingCopy} from './outgoingCopy';

const isCancellation = (error: unknown): boolean =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

const copyToCache = async (uri: string): Promise<string> => {
  // Each copy gets its own directory. A provider's name may contain a slash.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
};

const exportFile = async (file: OutgoingFile): Promise<void> => {
  const [{error}] = await saveDocuments({
    sourceUris: [convertPathToUri(file.path)],
    fileName: file.fileName,
    mimeType: file.mimeType,
    // iOS moves the source by default.
    copy: true,
  });
  if (error) {
    throw new Error(`saveDocuments failed: ${error}`);
  }
};

/** iOS ignores `fileName`. Its copies are clones, which take no space. */
const exportRenamedCopy = async (file: OutgoingFile): Promise<void> => {
  const path = await createOutgoingCopy(file);
  try {
    await exportFile({...file, path});
  } finally {
    await files.removePath(path);
  }
};

export const documentPicker: DocumentPickerPort = {
  pickDocument: async () => {
    try {
      // No type filter: a renamed backup must stay selectable.
      const [{uri, name, size}] = await pick();
      return {
        fileName: name ?? '',
        byteCount: size ?? undefined,
        copyToCache: () => copyToCache(uri),
      };
    } catch (error) {
      if (isCancellation(error)) {
        return undefined;
      }
      throw error;
    }
  },

  saveDocument: async file => {
    try {
      await (Platform.OS === 'ios'
        ? exportRenamedCopy(file)
        : exportFile(file));
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
