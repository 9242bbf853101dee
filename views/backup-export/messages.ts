import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('backupExport', {
  introduction:
    'Your records are only on this phone. A backup is the one copy that survives losing it, so keep the file somewhere else: a computer, a memory stick or a cloud drive.',
  contents: 'One zip file holds',
  photoSize: 'Size of photos',
  missingPhotos:
    '{count, plural, one {# photo is} other {# photos are}} missing from this phone, so the backup will not have {count, plural, one {it} other {them}}. Keep any older backup that does.',
  save: 'Save backup',
  saved: 'Backup saved',
});
