import {createMessages} from '../../i18n/createMessages';

export const photoMessages = createMessages('photos', {
  title: 'Photos',
  addPhoto: 'Add photo',
  camera: 'Take photo',
  library: 'Choose from library',
  added: 'Photo added.',
  markUp: 'Mark up',
  caption: 'Caption',
  original: 'Original',
  marked: 'Marked',
  imageName:
    '{isMarked, select, true {Marked} other {Original}} photo, {date}{hasCaption, select, true {, {caption}} other {}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fileMissing: 'Photo missing',
  showAll: 'Show all {count, number} photos',
  thenAndNow: 'Then and now',
  noPhotos:
    'No photos yet. One taken today gives you something to compare with next season.',
  cameraDeniedTitle: 'Stayward cannot use the camera',
  libraryDeniedTitle: 'Stayward cannot open your photos',
  deniedText:
    'To add a photo, allow access in your phone’s Settings. Photos stay on this phone. Ratings, notes and readings work without them.',
  openSettings: 'Open Settings',
  notNow: 'Not now',
  settingsUnavailable: 'Open your phone’s Settings and choose Stayward.',
});

export const photoErrorMessages = createMessages('photoError', {
  lowStorage:
    'Your phone is low on storage, so the photo was not saved. Free some space and try again.',
  unreadable: 'That image could not be read, so it was not saved.',
  copyFailed:
    'The photo was not saved. Check that your phone has free storage and try again.',
  unavailable:
    'The camera is not available. Choose a photo from your library instead.',
  targetMissing:
    'The photo was not saved, because its record was completed or deleted.',
});
