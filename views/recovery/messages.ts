import {createMessages} from '../../i18n/createMessages';
import type {LoadProblem} from '../../store/types';

export const messages = createMessages('recovery', {
  title: 'Recovery',
  heading: 'Your records did not open',
  retryFailed: 'The records still do not open.',
  restoreSection: 'Get your records back',
  otherSection: 'Other options',
  saveReadable: 'Save what is readable',
  saveReadableDescription: 'A file of every record that can still be read',
  saved: 'File saved',
  startEmpty: 'Start with no records',
  startEmptyDescription: 'If there is no snapshot or backup to restore',
  startEmptyTitle: 'Start with no records?',
  startEmptyMessage:
    'Stayward will open empty. Your photos, the latest snapshot and whatever can still be read stay on this phone, under Settings. Records that cannot be read now are gone for good.',
});

export const loadProblemMessages = createMessages<LoadProblem>('loadProblem', {
  readFailed:
    'The phone could not read them. Nothing has been changed. Try again, and restart the phone if that does not help.',
  damagedRow:
    'Some of them are damaged. Nothing has been changed, and your photos are still here.',
  missingRow:
    'Some of them are missing. Nothing has been changed, and your photos are still here.',
  vanished:
    'The phone’s database is empty, although it held records before. Your photos are still here, and so is a copy of the records.',
  migrationFailed:
    'They could not be converted for this version of Stayward. Nothing has been changed. Check for an app update.',
  newerFormat:
    'A newer version of Stayward saved them. Nothing has been changed. Update the app to open them.',
});
