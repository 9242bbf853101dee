import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {PhotoSource, PickPhotoResult} from '../ports/photos';
import {convertUriToPath} from './fileUri';

// A quality below 1 forces re-encoding, which converts HEIC and drops location
// tags. The limit keeps a 12 MP photo at full size.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.9,
  maxWidth: 4096,
  maxHeight: 4096,
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'unreadable',
} as const;

const convertResponse = (response: ImagePickerResponse): PickPhotoResult => {
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode) {
    return {status: STATUS_BY_ERROR_CODE[response.errorCode]};
  }
  // A failed write or decode is reported as success, with sizes of 0 or -1.
  const {uri, fileSize = 0, width = 0, height = 0} = response.assets?.[0] ?? {};
  return uri && fileSize > 0 && width > 0 && height > 0
    ? {status: 'picked', image: {path: convertUriToPath(uri), width, height}}
    : {status: 'unreadable'};
};

const takePhoto = async (): Promise<PickPhotoResult> => {
  // The iOS picker shows a black view instead of reporting a refusal. Android's
  // camera intent needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return {
        status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
      };
    }
  }
  return convertResponse(
    await launchCamera({...PICKER_OPTIONS, presentationStyle: 'fullScreen'}),
  );
};

let isPickerOpen = false;

export const pickPhoto = async (
  source: PhotoSource,
): Promise<PickPhotoResult> => {
  // A second launch would replace the first one's native callback.
  if (isPickerOpen) {
    return {status: 'cancelled'};
  }
  isPickerOpen = true;
  try {
    return source === 'camera'
      ? await takePhoto()
      : convertResponse(await launchImageLibrary(PICKER_OPTIONS));
  } finally {
    isPickerOpen = false;
  }
};
