import {listPhotoFileNames} from '../../domain/records/photo';
import {addBoat} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  openInspection,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {markPhoto, takePhoto} from '../../testing/photos';
import {boatDeleted} from '../databaseActions';
import {getPhotoPath} from '../directories';
import {deletePhotoImage} from './photoDeletion';
import {addPhoto, savePhotoCaption} from './photoEditing';
import {readReducedImage} from './photoFiles';

let store;
let files;
let target;

beforeEach(async () => {
  const fixture = await createInspectionFixture();
  store = fixture.store;
  files = store.device.files;
  target = {boatId: fixture.boatId, componentId: fixture.portId};
});

const listPhotos = () => Object.values(store.getState().photos);
const listImagePaths = () =>
  [...files.contents.keys()].filter(path => path.endsWith('.jpg')).sort();
const listExpectedPaths = photo =>
  listPhotoFileNames(photo)
    .map(name => getPhotoPath(files, name))
    .sort();
const deleteImage = (photo, image) =>
  store.dispatch(deletePhotoImage(photo.id, image.fileName));

const expectRefusal = async (error, photoTarget = target) => {
  expect(await store.dispatch(addPhoto(photoTarget, 'camera'))).toEqual({
    ok: false,
    error,
  });
  expect(listPhotos()).toEqual([]);
  expect(listImagePaths()).toEqual([]);
};

describe('adding a photo', () => {
  test('stores the original and a thumbnail, and no temporary file', async () => {
    const photo = await takePhoto(store, target);
    expect(listImagePaths()).toEqual(listExpectedPaths(photo));
  });

  test('is refused when it would leave no room for records', async () => {
    files.freeByteCount = 5 * 1024 * 1024;
    await expectRefusal('lowStorage');
  });

  test('is refused when the image cannot be decoded', async () => {
    jest
      .spyOn(store.device.photos, 'resizeImage')
      .mockRejectedValue(new Error('Decode failed'));
    await expectRefusal('unreadable');
  });

  test('is refused when the copy is silently truncated', async () => {
    jest
      .spyOn(files, 'copyFile')
      .mockImplementation(async (_sourcePath, path) =>
        files.putFile(path, 'x'),
      );
    await expectRefusal('copyFailed');
  });

  test("removes the original when the thumbnail's rename fails", async () => {
    const {moveFile} = files;
    jest
      .spyOn(files, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValue(new Error('EIO'));
    await expectRefusal('copyFailed');
  });

  test("is refused for another boat's component", async () => {
    const {boat} = addBoat(store, {name: 'Tern'});
    await expectRefusal('targetMissing', {...target, boatId: boat.id});
  });

  test('is refused when the boat is deleted while the camera is open', async () => {
    const {pickPhoto} = store.device.photos;
    jest.spyOn(store.device.photos, 'pickPhoto').mockImplementation(() => {
      store.dispatch(boatDeleted(target.boatId));
      return pickPhoto();
    });
    await expectRefusal('targetMissing');
  });
});

test('each markup adds a copy and keeps the earlier files', async () => {
  const {id} = await takePhoto(store, target);
  await markPhoto(store, id);
  const photo = await markPhoto(store, id);
  expect(photo.markedCopies).toHaveLength(2);
  expect(listImagePaths()).toEqual(listExpectedPaths(photo));
});

test('a caption over 200 characters is refused, not truncated', async () => {
  const photo = await takePhoto(store, target);
  expect(
    store.dispatch(savePhotoCaption(photo.id, 'x'.repeat(201))).error,
  ).toBe('textTooLong');
  expect(listPhotos()).toEqual([photo]);
});

describe('deleting', () => {
  test('the original removes the record and every file', async () => {
    const photo = await markPhoto(store, (await takePhoto(store, target)).id);
    await deleteImage(photo, photo.original);
    expect(listPhotos()).toEqual([]);
    expect(listImagePaths()).toEqual([]);
  });

  test('a marked copy keeps the original', async () => {
    const photo = await takePhoto(store, target);
    const {markedCopies} = await markPhoto(store, photo.id);
    await deleteImage(photo, markedCopies[0]);
    expect(listPhotos()).toEqual([photo]);
    expect(listImagePaths()).toEqual(listExpectedPaths(photo));
  });

  test('keeps the files while the deletion is not saved', async () => {
    const photo = await takePhoto(store, target);
    await store.saveChanges();
    jest
      .spyOn(store.device.storage, 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await deleteImage(photo, photo.original);
    expect(listImagePaths()).toEqual(listExpectedPaths(photo));
  });
});

describe('a completed inspection', () => {
  let itemTarget;
  let photo;

  beforeEach(async () => {
    const {boatId} = target;
    const inspectionId = openInspection(store, {
      boatId,
      answers: {shrouds: {rating: 'good'}},
    });
    itemTarget = {boatId, inspectionId, itemId: 'shrouds'};
    photo = await markPhoto(store, (await takePhoto(store, itemTarget)).id);
    skipRemainingAndComplete(store, inspectionId);
  });

  test.each([
    ['a new photo', () => store.dispatch(addPhoto(itemTarget, 'camera'))],
    ['a new caption', () => store.dispatch(savePhotoCaption(photo.id, 'Fine'))],
    ['deleting a photo', () => deleteImage(photo, photo.original)],
    [
      'deleting its marked copy',
      () => deleteImage(photo, photo.markedCopies[0]),
    ],
  ])('refuses %s', async (_name, attemptChange) => {
    expect((await attemptChange()).ok).toBe(false);
    expect(listPhotos()).toEqual([photo]);
  });

  test('flags later markup as made after completion', async () => {
    const {markedCopies} = await markPhoto(store, photo.id);
    expect(markedCopies.map(copy => copy.isAfterCompletion)).toEqual([
      false,
      true,
    ]);
  });

  test('allows deleting later markup', async () => {
    const {markedCopies} = await markPhoto(store, photo.id);
    await deleteImage(photo, markedCopies[1]);
    expect(listPhotos()).toEqual([photo]);
  });
});

describe('readReducedImage', () => {
  const OPTIONS = {maxLongSide: 800, quality: 0.7};

  test('returns the reduced image and leaves no temporary file', async () => {
    const photo = await takePhoto(store, target);
    const base64 = await readReducedImage(
      store.device,
      photo.original.fileName,
      OPTIONS,
    );
    expect(JSON.parse(atob(base64))).toMatchObject({width: 800, height: 600});
    expect(listImagePaths()).toEqual(listExpectedPaths(photo));
  });

  test('returns undefined for a missing file', async () => {
    expect(
      await readReducedImage(store.device, 'missing.jpg', OPTIONS),
    ).toBeUndefined();
  });
});
