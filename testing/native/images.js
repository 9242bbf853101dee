import {randomUUID} from 'node:crypto';
import {fileURLToPath, pathToFileURL} from 'node:url';

// An "image" file is this JSON.
const CAMERA_IMAGE = {width: 8064, height: 6048, hasLocationTag: true};

const createImagePath = directory => `${directory}/${randomUUID()}.jpg`;

const fitImage = ({width, height}, {maxWidth, maxHeight, maxScale = 1}) => {
  const scale = Math.min(maxScale, maxWidth / width, maxHeight / height);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
};

export const createImagePickerModule = phone => {
  const pickImage = options => {
    if (phone.user.cancels) {
      return {didCancel: true};
    }
    const isReencoded = options.quality < 1 && options.maxWidth > 0;
    const image = isReencoded ? fitImage(CAMERA_IMAGE, options) : CAMERA_IMAGE;
    const content = JSON.stringify(image);
    const path = createImagePath(phone.directories.temporary);
    const asset = {
      uri: pathToFileURL(path).href,
      width: image.width,
      height: image.height,
    };
    try {
      phone.fileSystem.putFile(path, content);
      return {assets: [{...asset, fileSize: content.length}]};
    } catch {
      // Neither platform reports the failed write.
      const androidSizes = {fileSize: 0, width: -1, height: -1};
      return {assets: [phone.isIos ? asset : {...asset, ...androidSizes}]};
    }
  };

  return {
    launchImageLibrary: (options, callback) => callback(pickImage(options)),
    launchCamera: (options, callback) => {
      // Without permission iOS shows a black view, which the user cancels.
      const isViewBlack =
        phone.isIos && phone.user.cameraPermission !== 'granted';
      callback(isViewBlack ? {didCancel: true} : pickImage(options));
    },
  };
};

export const createImageResizerModule = phone => ({
  createResizedImage: async (
    uri,
    maxWidth,
    maxHeight,
    _format,
    quality,
    _mode,
    onlyScaleDown,
    _rotation,
    _outputPath,
    keepMeta,
  ) => {
    const source = JSON.parse(phone.fileSystem.readFile(fileURLToPath(uri)));
    const size = fitImage(source, {
      maxWidth,
      maxHeight,
      maxScale: onlyScaleDown ? 1 : Infinity,
    });
    const path = createImagePath(phone.directories.cache);
    phone.fileSystem.putFile(
      path,
      JSON.stringify({...(keepMeta && source), ...size, quality}),
    );
    return {path, ...size};
  },
});

export const createViewShotModule = phone => ({
  captureRef: async (_viewTag, {width, height}) => {
    const path = createImagePath(phone.directories.temporary);
    phone.fileSystem.putFile(path, JSON.stringify({width, height}));
    return phone.isIos ? path : pathToFileURL(path).href;
  },
});
