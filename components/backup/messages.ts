import type {SummaryTableName} from '../../domain/databaseComparison';
import {createMessages} from '../../i18n/createMessages';
import type {LocalCopyKind} from '../../store/backup/localCopies';
import type {BackupProblemCode} from '../../store/backup/backupError';

export const backupMessages = createMessages('backup', {
  sectionTitle: 'Backup and data',
  lastBackup: 'Last backup: {date}',
  noBackup: 'No backup yet',
  importBackup: 'Import backup',
  importDescription: 'Replace the records on this phone with a backup file',
  pickerFailed: 'The file could not be opened. Try again.',
  exportData: 'Export CSV or JSON',
  exportDataDescription: 'Your records for a spreadsheet or another program',
  orphanPhotos: 'Photos set aside',
  orphanDescription:
    '{count, plural, one {# photo belongs} other {# photos belong}} to no record',
  reminder: 'Your recent work is only on this phone.',
  preparing: 'Preparing the file',
  location: 'Found at {location}',
  kilobytes: '{size} KB',
  megabytes: '{size} MB',
  gigabytes: '{size} GB',
  dateAndTime: '{date} at {time}',
});

export const tableMessages = createMessages<SummaryTableName>('backupTable', {
  boats: 'Boats',
  components: 'Components',
  inspections: 'Inspections',
  tensionReadings: 'Tension readings',
  photos: 'Photos',
  parts: 'Catalog parts',
  quotes: 'Quotes',
});

export const copyTitleMessages = createMessages<LocalCopyKind>('copyTitle', {
  snapshot: 'Restore snapshot',
  beforeImport: 'Undo import',
  beforeRestore: 'Restore earlier records',
  salvage: 'Save the damaged records',
});

export const copyTextMessages = createMessages<LocalCopyKind>('copyText', {
  snapshot: 'Taken automatically on {date}',
  beforeImport: 'Go back to the records from before the import on {date}',
  beforeRestore: 'Go back to the records as they were on {date}',
  salvage: 'A file of what was still readable on {date}',
});

export const problemMessages = createMessages<BackupProblemCode>(
  'backupProblem',
  {
    cancelled: 'Cancelled.',
    emptyFile: 'This file is empty. It may not have finished downloading.',
    foreignFile:
      'This is not a Stayward backup. Choose a zip or JSON file that Stayward exported.',
    damagedFile:
      'This file is damaged or cut short. Copy or download it again, or use another backup.',
    newerFormat:
      'A newer version of Stayward made this file. Update the app, then try again.',
    tooLarge:
      'This file is too large. A backup can hold up to {archiveSize} in {entryCount} files, with {recordsSize} of records and no record over 2 MB.',
    unsafePath:
      'This zip names a file outside its own folder, so Stayward did not open it.',
    multipleBackups:
      'This zip holds more than one backup. Zip the one you want by itself.',
    invalidRecord:
      'A record in this file has a missing or impossible value. Use another backup.',
    brokenReference:
      'The records in this file do not agree with each other. Use another backup.',
    missingRecords:
      'This file does not hold all the records that it lists. Use another backup.',
    noSpace:
      'There is not enough free space on this phone. Free some space, then try again.',
    nothingReadable: 'None of the stored records can be read at the moment.',
    sharingUnavailable: 'Sharing is not available. Save the file instead.',
    deviceFailed:
      'The phone could not read or write a file. Check its free space, then try again.',
  },
);
