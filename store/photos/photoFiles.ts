import type {Device} from '../../device/ports/device';
import type {FilesPort} from '../../device/ports/files';
import type {TemporaryImage} from '../../device/ports/photos';
import {
  getThumbnailFileName,
  type StoredImage,
} from '../../domain/records/photo';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {
  getPhotoDirectory,
  getPhotoPath,
  getStagingDirectory,
} from '../directories';

const THUMBNAIL_OPTIONS = {maxLongSide: 480, quality: 0.75};

/** A photo must leave this much free, so that records can still be saved. */
const RESERVED_BYTE_COUNT = 20 * 1024 * 1024;

export type ImageError = 'lowStorage' | 'unreadable' | 'copyFailed';

/** Never rejects. Launch deals with any file that could not be removed. */
export const removePaths = async (
  files: FilesPort,
  paths: readonly string[],
): Promise<void> => {
  await Promise.allSettled(paths.map(path => files.removePath(path)));
};

export const listImagePaths = (
  files: FilesPort,
  image: StoredImage,
): string[] => [
  getPhotoPath(files, image.fileName),
  getPhotoPath(files, image.thumbnailFileName),
];

/** The photo directory never holds a partial file, even if the app is killed. */
const copyToPhotoDirectory = async (
  files: FilesPort,
  sourcePath: string,
  fileName: string,
): Promise<void> => {
  const stagingPath = `${getStagingDirectory(files)}/${fileName}`;
  try {
    await files.copyFile(sourcePath, stagingPath);
    const expectedByteCount = await files.getByteCount(sourcePath);
    const byteCount = await files.getByteCount(stagingPath);
    if (byteCount !== expectedByteCount) {
      throw new Error(`Copied ${byteCount} of ${expectedByteCount} bytes.`);
    }
    await files.moveFile(stagingPath, getPhotoPath(files, fileName));
  } catch (error) {
    await removePaths(files, [stagingPath]);
    throw error;
  }
};

/**
 * Stores `source` and a thumbnail under new names. It always removes `source`,
 * and a failure leaves no file.
 */
export const storeImage = async (
  {files, photos, ids}: Device,
  source: TemporaryImage,
): Promise<Result<StoredImage, ImageError>> => {
  const fileName = `${ids.createId()}.jpg`;
  const image: StoredImage = {
    fileName,
    thumbnailFileName: getThumbnailFileName(fileName),
    width: source.width,
    height: source.height,
  };
  const temporaryPaths = [source.path];
  try {
    const requiredByteCount =
      (await files.getByteCount(source.path)) + RESERVED_BYTE_COUNT;
    if ((await files.getFreeByteCount()) < requiredByteCount) {
      return createFailure('lowStorage');
    }
    const thumbnail = await photos
      .resizeImage(source.path, THUMBNAIL_OPTIONS)
      .catch(() => undefined);
    if (!thumbnail) {
      return createFailure('unreadable');
    }
    temporaryPaths.push(thumbnail.path);
    await files.createDirectory(getStagingDirectory(files));
    await files.createDirectory(getPhotoDirectory(files));
    await copyToPhotoDirectory(files, source.path, image.fileName);
    await copyToPhotoDirectory(files, thumbnail.path, image.thumbnailFileName);
    return createSuccess(image);
  } catch {
    await removePaths(files, listImagePaths(files, image));
    return createFailure('copyFailed');
  } finally {
    await removePaths(files, temporaryPaths);
  }
};

/** A reduced base64 JPEG, or undefined when the file is missing or unreadable. */
export const readReducedImage = async (
  {files, photos}: Device,
  fileName: string,
  options: {maxLongSide: number; quality: number},
): Promise<string | undefined> => {
  try {
    const {path} = await photos.resizeImage(
      getPhotoPath(files, fileName),
      options,
    );
    return await files
      .readBase64(path)
      .finally(() => removePaths(files, [path]));
  } catch {
    return undefined;
  }
};
