import html2canvas from 'html2canvas-pro';
import type {PhotosPort, TemporaryImage} from '../../device/ports/photos';
import type {Size} from '../../domain/photos/imageSize';
import type {Faults} from '../faults';
import {chooseFile} from './fileDialogs';
import type {FileSystem} from './fileSystem';

const PICKER_OPTIONS = {maxLongSide: 4096, quality: 0.9};
const CAPTURE_QUALITY = 0.9;

/** As on Android, the result has only the pixels that the screen would show. */
const renderElement = (element: HTMLElement): Promise<HTMLCanvasElement> => {
  const scale = window.devicePixelRatio;
  const {width, height} = element.getBoundingClientRect();
  // html2canvas truncates the scaled size, where a phone rounds it.
  const halfPixel = 0.5 / scale;
  return html2canvas(element, {
    scale,
    width: width + halfPixel,
    height: height + halfPixel,
    logging: false,
    // Cloning the rest of the page is slow and requests its assets again.
    ignoreElements: candidate =>
      !candidate.matches('head, style') &&
      !candidate.contains(element) &&
      !element.contains(candidate),
    // `Image` draws a CSS background, which html2canvas rasterizes at 1x. Its
    // transparent `img` element is drawn at full resolution.
    onclone: (_document, clone) =>
      clone.querySelectorAll('img').forEach(image => {
        image.style.opacity = '1';
      }),
  });
};

export const createPhotos = (
  fileSystem: FileSystem,
  faults: Faults,
): PhotosPort => {
  const writeJpeg = async (
    source: CanvasImageSource,
    {width, height}: Size,
    quality: number,
  ): Promise<TemporaryImage> => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('The canvas has no 2D context.');
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, width, height);
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {
      path: await fileSystem.writeTemporaryBlob(blob, 'jpg'),
      width,
      height,
    };
  };

  const resizeBlob = async (
    blob: Blob,
    {maxLongSide, quality}: typeof PICKER_OPTIONS,
  ): Promise<TemporaryImage> => {
    const bitmap = await createImageBitmap(blob);
    const scale = Math.min(
      1,
      maxLongSide / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    return writeJpeg(bitmap, {width, height}, quality).finally(() =>
      bitmap.close(),
    );
  };

  return {
    pickPhoto: async source => {
      if (source === 'camera' && faults.has('cameraDenied')) {
        return {status: 'denied'};
      }
      const file = await chooseFile('image/*');
      if (!file) {
        return {status: 'cancelled'};
      }
      try {
        return {
          status: 'picked',
          image: await resizeBlob(file, PICKER_OPTIONS),
        };
      } catch {
        return {status: 'unreadable'};
      }
    },
    resizeImage: async (path, options) =>
      resizeBlob(fileSystem.readBlob(path), options),
    captureView: async (view, size) => {
      if (!(view instanceof HTMLElement)) {
        throw new Error('`view` is not a mounted element.');
      }
      return writeJpeg(await renderElement(view), size, CAPTURE_QUALITY);
    },
    openSystemSettings: async () => {
      console.info("A phone opens Stayward's system settings here.");
    },
  };
};
