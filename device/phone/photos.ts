import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Linking, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {PhotosPort} from '../ports/photos';
import {files} from './files';
import {convertPathToUri, convertUriToPath} from './fileUri';
import {pickPhoto} from './pickPhoto';

const CAPTURE_QUALITY = 0.9;
const MAX_JPEG_BYTES_PER_PIXEL = 2;

const resizeImage: PhotosPort['resizeImage'] = async (
  sourcePath,
  {maxLongSide, quality},
) => {
  // On iOS a failed write raises an uncaught exception and ends the app.
  const requiredByteCount = maxLongSide ** 2 * MAX_JPEG_BYTES_PER_PIXEL;
  if ((await files.getFreeByteCount()) < requiredByteCount) {
    throw new Error(`Resizing needs ${requiredByteCount} free bytes.`);
  }
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepsMetadata = false;
  const {path, width, height} = await ImageResizer.createResizedImage(
    convertPathToUri(sourcePath),
    maxLongSide,
    maxLongSide,
    'JPEG',
    Math.round(quality * 100),
    rotationDegrees,
    outputDirectory,
    keepsMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {path, width, height};
};

const captureView: PhotosPort['captureView'] = async (
  view,
  {width, height},
) => {
  const uri = await captureRef(view, {
    format: 'jpg',
    quality: CAPTURE_QUALITY,
    // The default method of iOS leaves a covered or off-screen view blank. This
    // one does not scale, and renders the view's points at the pixel ratio.
    ...(Platform.OS === 'ios' ? {useRenderInContext: true} : {width, height}),
  });
  return {path: convertUriToPath(uri), width, height};
};

export const photos: PhotosPort = {
  pickPhoto,
  resizeImage,
  captureView,
  openSystemSettings: () => Linking.openSettings(),
};
