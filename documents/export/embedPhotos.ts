import type {Device} from '../../device/ports/device';
import {readReducedImage} from '../../store/photos/photoFiles';
import type {PrintableDocument} from '../model';

/** For all photos together. It keeps a PDF under a 10 MB attachment limit. */
const TOTAL_BYTE_BUDGET = 8_000_000;
const JPEG_QUALITY = 0.7;
const MAX_LONG_SIDE = 1600;
const MIN_LONG_SIDE = 320;
const SHRINK_FACTOR = 0.8;
/** The byte count of a typical photo, divided by its long side squared. */
const TYPICAL_DENSITY = 0.14;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export interface PhotoProgress {
  preparedPhotoCount: number;
  photoCount: number;
}

export interface EmbedOptions {
  onProgress?: (progress: PhotoProgress) => void;
  signal?: AbortSignal;
}

const readWithinBudget = async (
  device: Device,
  fileName: string,
  byteBudget: number,
  longSide = Math.min(MAX_LONG_SIDE, Math.sqrt(byteBudget / TYPICAL_DENSITY)),
): Promise<string | undefined> => {
  const base64 = await readReducedImage(device, fileName, {
    maxLongSide: Math.max(MIN_LONG_SIDE, Math.round(longSide)),
    quality: JPEG_QUALITY,
  });
  const byteCount = (base64?.length ?? 0) * BYTES_PER_BASE64_CHARACTER;
  return byteCount > byteBudget && longSide > MIN_LONG_SIDE
    ? readWithinBudget(device, fileName, byteBudget, longSide * SHRINK_FACTOR)
    : base64;
};

/**
 * Reduces one photo at a time, so that only one is decoded in memory. A missing
 * or unreadable file has no entry. Rejects when `signal` is aborted.
 */
export const embedPhotos = async (
  device: Device,
  {blocks}: PrintableDocument,
  {onProgress, signal}: EmbedOptions,
): Promise<Map<string, string>> => {
  const photos = blocks.flatMap(block =>
    'photos' in block ? block.photos : [],
  );
  const fileNames = [...new Set(photos.map(({image}) => image.fileName))];
  const photoCount = fileNames.length;
  const base64ByFileName = new Map<string, string>();
  onProgress?.({preparedPhotoCount: 0, photoCount});
  for (const [index, fileName] of fileNames.entries()) {
    const byteBudget = TOTAL_BYTE_BUDGET / photoCount;
    const base64 = await readWithinBudget(device, fileName, byteBudget);
    if (signal?.aborted) {
      throw new Error('The PDF export was aborted.');
    }
    if (base64) {
      base64ByFileName.set(fileName, base64);
    }
    onProgress?.({preparedPhotoCount: index + 1, photoCount});
  }
  return base64ByFileName;
};
