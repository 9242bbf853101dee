import {BackupExport} from '../../views/backup-export/BackupExport';
import {BackupImport} from '../../views/backup-import/BackupImport';
import {DataExport} from '../../views/data-export/DataExport';
import {OrphanPhotos} from '../../views/orphan-photos/OrphanPhotos';
import {Recovery} from '../../views/recovery/Recovery';
import type {ScreenDefinitions} from '../screenDefinition';

export const backupScreens: Partial<ScreenDefinitions> = {
  Recovery: {component: Recovery, presentation: 'page'},
  BackupExport: {component: BackupExport, presentation: 'page'},
  BackupImport: {component: BackupImport, presentation: 'page'},
  DataExport: {component: DataExport, presentation: 'page'},
  OrphanPhotos: {component: OrphanPhotos, presentation: 'page'},
};
