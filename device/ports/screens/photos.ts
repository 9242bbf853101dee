import type {Id} from '../../../domain/records/common';

interface PhotoImageParams {
  photoId: Id;
  /** One of the photo's images. The default is the original. */
  fileName?: string;
}

export interface PhotosScreenParams {
  PhotoViewer: PhotoImageParams;
  PhotoMarkup: PhotoImageParams;
  PhotoCaption: {photoId: Id};
  PhotoGallery: {photoIds: Id[]};
  ThenAndNow: {componentId: Id};
}
