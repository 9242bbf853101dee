import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('photoViewer', {
  title: 'Photo',
  added: 'Added {date}',
  addedAndMarked: 'Added {date}, marked {markedDate}',
  numberedCopy: 'Marked {number}',
  permanent:
    'Part of a completed record, so it cannot be changed or deleted. Marking it up makes a new copy.',
  shareFileName:
    'Rigging photo {date}{isMarked, select, true { marked} other {}}.jpg',
  shareUnavailable: 'The photo could not be shared.',
  deletePhotoTitle: 'Delete this photo?',
  deletePhotoText:
    '{count, plural, =0 {} one {Its marked copy goes too. } other {Its # marked copies go too. }}This cannot be undone.',
  deleteCopyTitle: 'Delete this marked copy?',
  deleteCopyText: 'The original photo is kept.',
});
