import type {Id} from '../../../domain/records/common';

export interface PhotosScreenParams {
  PhotoViewer: {photoId: Id};
}
