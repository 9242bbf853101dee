import type {ArchivePort} from './archive';
import type {DocumentPickerPort} from './documentPicker';
import type {FilesPort} from './files';
import type {NavigationPort} from './navigation';
import type {PdfPort} from './pdf';
import type {PhotosPort} from './photos';
import type {Region} from './region';
import type {SharePort} from './share';
import type {StoragePort} from './storage';

/** Everything that an entry point passes to the app. */
export interface Device {
  navigation: NavigationPort;
  storage: StoragePort;
  files: FilesPort;
  photos: PhotosPort;
  pdf: PdfPort;
  share: SharePort;
  documentPicker: DocumentPickerPort;
  archive: ArchivePort;
  region: Region;
  clock: {getNow: () => Date};
  ids: {createId: () => string};
}
