import {useState} from 'react';
import type {View} from 'react-native';
import type {TemporaryImage} from '../../device/ports/photos';
import {getFlattenedSize} from '../../domain/photos/imageSize';
import type {Mark} from '../../domain/photos/marks';
import type {StoredImage} from '../../domain/records/photo';
import {useDevice} from '../../helpers/services';
import type {CaptureRequest} from './CaptureSurface';

interface Flattening {
  /** While it is set, the caller must render a `CaptureSurface` with it. */
  captureRequest?: CaptureRequest;
  flattenMarks: (marks: readonly Mark[]) => Promise<TemporaryImage>;
}

const waitForFrame = (): Promise<number> =>
  new Promise(resolve => requestAnimationFrame(resolve));

export const useFlattenMarks = (image: StoredImage): Flattening => {
  const {photos} = useDevice();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest>();

  const flattenMarks: Flattening['flattenMarks'] = async marks => {
    try {
      const view = await new Promise<View>((resolve, reject) =>
        setCaptureRequest({
          image,
          marks,
          onLoad: resolve,
          onError: () => reject(new Error(`Cannot load ${image.fileName}.`)),
        }),
      );
      // The load event precedes the frame that draws the image.
      await waitForFrame();
      await waitForFrame();
      return await photos.captureView(view, getFlattenedSize(image));
    } finally {
      setCaptureRequest(undefined);
    }
  };

  return {captureRequest, flattenMarks};
};
