import type {PickedDocument} from '../documentPicker';
import type {NoParams} from './params';

export type ImportSource =
  {document: PickedDocument} | {localCopyFileName: string};

export interface BackupScreenParams {
  Recovery: NoParams;
  BackupExport: NoParams;
  BackupImport: {source: ImportSource};
  DataExport: NoParams;
  OrphanPhotos: NoParams;
}
