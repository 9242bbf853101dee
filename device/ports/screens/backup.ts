import type {NoParams} from './params';

export interface BackupScreenParams {
  Recovery: NoParams;
  BackupExport: NoParams;
}
