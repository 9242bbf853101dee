import {listPhotoImages, type Photo} from '../../domain/records/photo';
import {getPhotoDirectory, getPhotoPath} from '../../store/directories';
import {createEngine} from '../../store/persistence/engine';
import {HEAD_KEY} from '../../store/persistence/rowLayout';
import type {BrowserDevice} from '../device/createBrowserDevice';
import {createSampleDatabase} from './createSampleDatabase';
import {drawSampleImage} from './drawSampleImage';
import {SAMPLE_PHOTO_SIZE} from './samplePhotos';

const SCALES = new Map([
  ['usual', 1],
  ['large', 10],
]);
const THUMBNAIL_WIDTH = 480;

const drawImageWithThumbnail = (isMarked: boolean): Promise<[Blob, Blob]> =>
  Promise.all([
    drawSampleImage(isMarked, SAMPLE_PHOTO_SIZE.width),
    drawSampleImage(isMarked, THUMBNAIL_WIDTH),
  ]);

const writePhotoFiles = async (
  {files, fileSystem}: BrowserDevice,
  photos: Photo[],
): Promise<void> => {
  const originalBlobs = await drawImageWithThumbnail(false);
  const markedBlobs = await drawImageWithThumbnail(true);
  await files.createDirectory(getPhotoDirectory(files));
  const writes = photos.flatMap(photo =>
    listPhotoImages(photo).flatMap(image => {
      const [fullSize, thumbnail] =
        image === photo.original ? originalBlobs : markedBlobs;
      return [
        fileSystem.writeBlob(getPhotoPath(files, image.fileName), fullSize),
        fileSystem.writeBlob(
          getPhotoPath(files, image.thumbnailFileName),
          thumbnail,
        ),
      ];
    }),
  );
  await Promise.all(writes);
};

/** Fills an empty device. Later visits keep whatever was changed in the sample. */
export const installSample = async (
  device: BrowserDevice,
  sampleName: string,
): Promise<void> => {
  const scale = SCALES.get(sampleName);
  if (!scale) {
    throw new RangeError(
      `Unknown sample "${sampleName}". Use one of: ${[...SCALES.keys()].join(', ')}.`,
    );
  }
  const rows = await device.storage.getMany([HEAD_KEY]);
  if (rows[HEAD_KEY]) {
    return;
  }
  const database = createSampleDatabase({
    seed: 1,
    scale,
    today: device.clock.getNow(),
  });
  await writePhotoFiles(device, Object.values(database.photos));
  await createEngine(device.storage).replace(database, () => undefined);
};
