import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('documentPreview', {
  addBoatDetails: 'Add boat details',
  editBoatDetails: 'Edit boat details',
  boatDetailsHint: 'An insurer will ask for make, year, hull number and owner.',
  openPhoto: 'Open photo: {caption}',
  exportPdf: 'Export PDF',
  preparingPhotos: 'Preparing photo {number} of {count}',
  rendering: 'Making the PDF',
  savedTitle: 'The PDF is saved on this phone',
  shareCancelled: '{fileName} was not shared.',
  shareUnavailable: '{fileName} could not be shared.',
  shareAgain: 'Share again',
  failedTitle: 'The PDF could not be made',
  failedText:
    'Your records are unchanged. Check that the phone has free space, then export again.',
});
