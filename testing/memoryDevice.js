import {createHash} from 'node:crypto';
import {createMemoryArchive} from './memoryArchive';
import {createMemoryFiles} from './memoryFiles';
import {createMemoryStorage} from './memoryStorage';

export const DEFAULT_REGION = {
  localeTag: 'en-GB',
  countryCode: 'GB',
  currency: 'GBP',
  decimalSeparator: '.',
  usesMetricSystem: true,
};

const CAMERA_SIZE = {width: 4032, height: 3024};

const createClock = initialTime => {
  let time = new Date(initialTime).getTime();
  return {
    getNow: () => new Date(time),
    setNow: value => {
      time = new Date(value).getTime();
    },
  };
};

/** Repeatable UUIDs that, like real ones, do not sort in creation order. */
const createIds = seed => {
  let idCount = 0;
  return {
    createId: () => {
      idCount += 1;
      return createHash('md5')
        .update(`${seed}:${idCount}`)
        .digest('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
    },
  };
};

const createPhotos = (files, createTemporaryFile) => {
  // An "image" is JSON that holds its pixel size.
  let imageCount = 0;
  const createImage = ({width, height}) => {
    imageCount += 1;
    const content = JSON.stringify({width, height, imageCount});
    return {path: createTemporaryFile('jpg', content), width, height};
  };
  return {
    pickPhoto: async () => ({
      status: 'picked',
      image: createImage(CAMERA_SIZE),
    }),
    resizeImage: async (path, {maxLongSide}) => {
      const {width, height} = JSON.parse(files.readFile(path));
      const scale = Math.min(1, maxLongSide / Math.max(width, height));
      return createImage({
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
    },
    captureView: async (_view, size) => createImage(size),
    openSystemSettings: async () => {},
  };
};

const createDocumentPicker = (files, createTemporaryFile) => {
  const queuedDocuments = [];
  const savedFiles = [];
  return {
    savedFiles,
    /** Sets what the next `pickDocument` picks. With none queued, it cancels. */
    queueDocument: ({fileName, content}) => {
      queuedDocuments.push({
        fileName,
        byteCount: content.length,
        copyToCache: async () => createTemporaryFile('picked', content),
      });
    },
    pickDocument: async () => queuedDocuments.shift(),
    saveDocument: async file => {
      savedFiles.push({...file, content: files.readFile(file.path)});
      return 'saved';
    },
  };
};

const createShare = files => {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareFile: async file => {
      sharedFiles.push({...file, content: files.readFile(file.path)});
      return 'shared';
    },
  };
};

/** An in-memory `Device` without navigation. Only `setNow` moves its clock. */
export const createMemoryDevice = ({
  now = '2026-06-15T12:00:00',
  region = {},
  idSeed = 0,
} = {}) => {
  const files = createMemoryFiles();
  let temporaryFileCount = 0;
  const createTemporaryFile = (extension, content) => {
    temporaryFileCount += 1;
    const path = `${files.cacheDirectory}/temporary-${temporaryFileCount}.${extension}`;
    files.putFile(path, content);
    return path;
  };
  return {
    storage: createMemoryStorage(),
    files,
    photos: createPhotos(files, createTemporaryFile),
    pdf: {renderPdf: async html => createTemporaryFile('pdf', html)},
    share: createShare(files),
    documentPicker: createDocumentPicker(files, createTemporaryFile),
    archive: createMemoryArchive(files),
    region: {...DEFAULT_REGION, ...region},
    clock: createClock(now),
    ids: createIds(idSeed),
  };
};
