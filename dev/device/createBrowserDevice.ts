import type {Device} from '../../device/ports/device';
import type {NavigationPort} from '../../device/ports/navigation';
import type {Faults} from '../faults';
import {createArchive} from './archive';
import {createDocumentPicker} from './documentPicker';
import {createFiles} from './files';
import {openFileSystem, type FileSystem} from './fileSystem';
import {createPdf} from './pdf';
import {createPhotos} from './photos';
import {readRegion} from './region';
import {createShare} from './share';
import {createStorage} from './storage';

export interface BrowserDevice extends Device {
  /** Lets sample data write binary files, which the files port cannot. */
  fileSystem: FileSystem;
}

/** Devices with different `namespace` values share no records or files. */
export const createBrowserDevice = async (
  namespace: string,
  navigation: NavigationPort,
  faults: Faults,
): Promise<BrowserDevice> => {
  const fileSystem = await openFileSystem(namespace, faults);
  return {
    fileSystem,
    navigation,
    storage: createStorage(namespace, faults),
    files: createFiles(fileSystem),
    photos: createPhotos(fileSystem, faults),
    pdf: createPdf(fileSystem, faults),
    share: createShare(fileSystem, faults),
    documentPicker: createDocumentPicker(fileSystem),
    archive: createArchive(fileSystem),
    region: readRegion(),
    clock: {getNow: () => new Date()},
    ids: {createId: () => crypto.randomUUID()},
  };
};
