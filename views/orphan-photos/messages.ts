import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('orphanPhotos', {
  introduction:
    'These photos are on this phone but belong to no record, usually after an import or a restore. They are not in your backups. If their records come back, so do they.',
  photo: 'Photo {number}',
  saveAll: 'Save all',
  saved: 'Photos saved',
  deleteAll: 'Delete all',
  deleteTitle: 'Delete {count, plural, one {# photo} other {# photos}}?',
  deleteMessage:
    'This cannot be undone. Records that you restore later will show placeholders for them.',
  deleted: 'Photos deleted',
});
