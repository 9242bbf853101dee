import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('backupImport', {
  restoreTitle: 'Restore records',
  checking: 'Checking the file',
  replacing: 'Replacing the records',
  nothingChanged: 'Nothing was changed',
  chooseAnother: 'Choose another file',
  heading: 'Records from {date}',
  noBoats: 'No boats',
  incomingColumn: 'In the file',
  currentColumn: 'On this phone',
  comparisonRow:
    '{name}: {incomingCount} in the file, {currentCount} on this phone',
  dropped: '{count} not in the file',
  olderTitle: 'This file is older than your latest work',
  olderText: 'What you recorded after it was made is not in it.',
  missingPhotos:
    '{count, plural, one {# photo is} other {# photos are}} missing and will show as {count, plural, one {a placeholder} other {placeholders}}.',
  undoHint:
    'The file replaces every record on this phone; the two are not merged. Your present records and photos are kept, so you can undo this in Settings.',
  recoveryHint:
    'Anything that you recorded after this date is not in the file. What can still be read on this phone is kept, under Settings.',
  replace: 'Replace records',
  restore: 'Restore records',
  imported: 'Backup imported',
  restored: 'Records restored',
});
