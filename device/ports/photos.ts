import type {View} from 'react-native';
import type {Size} from '../../domain/photos/imageSize';

export type PhotoSource = 'camera' | 'library';

/** A temporary image that the caller must copy or remove. The size is upright. */
export interface TemporaryImage extends Size {
  path: string;
}

export type PickPhotoResult =
  | {status: 'picked'; image: TemporaryImage}
  | {status: 'cancelled' | 'denied' | 'unavailable' | 'unreadable'};

export interface PhotosPort {
  pickPhoto: (source: PhotoSource) => Promise<PickPhotoResult>;
  /** An upright JPEG without metadata, never enlarged. `quality` is 0 to 1. */
  resizeImage: (
    path: string,
    options: {maxLongSide: number; quality: number},
  ) => Promise<TemporaryImage>;
  /**
   * A JPEG of `view`. Android only stretches the on-screen bitmap, so `view`
   * must be laid out at `size` divided by the pixel ratio.
   */
  captureView: (view: View, size: Size) => Promise<TemporaryImage>;
  openSystemSettings: () => Promise<void>;
}
