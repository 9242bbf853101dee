import {
  listPhotoImages,
  type Photo,
  type StoredImage,
} from '../../domain/records/photo';
import type {Formatter} from '../../i18n/formatter';
import {photoMessages} from './messages';

/** A photo's original, or one of its marked copies. */
export interface PhotoImage {
  photo: Photo;
  image: StoredImage;
}

/** `photos` is oldest first. Each original stays ahead of its marked copies. */
export const listImagesNewestFirst = (photos: readonly Photo[]): PhotoImage[] =>
  [...photos]
    .reverse()
    .flatMap(photo => listPhotoImages(photo).map(image => ({photo, image})));

export const formatImageName = (
  {formatText, formatDate}: Formatter,
  {photo, image}: PhotoImage,
): string =>
  formatText(photoMessages.imageName, {
    isMarked: image !== photo.original,
    date: formatDate(photo.takenAt),
    hasCaption: photo.caption !== '',
    caption: photo.caption,
  });
