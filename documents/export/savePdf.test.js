import {createFormatter} from '../../i18n/formatter';
import {boatDeleted} from '../../store/databaseActions';
import {getPdfDirectory, getPhotoPath} from '../../store/directories';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  openInspection,
  runInspection,
  skipRemainingAndComplete,
  unwrapResult,
} from '../../testing/inspections';
import {takePhoto} from '../../testing/photos';
import {getInspectionDocument} from '../../testing/reports';
import {savePdf} from './savePdf';

const createExportFixture = async (photoCount = 0) => {
  const {store, boatId} = await createInspectionFixture();
  const {device} = store;
  const inspectionId = openInspection(store, {boatId});
  const photos = [];
  while (photos.length < photoCount) {
    photos.push(
      await takePhoto(store, {boatId, inspectionId, itemId: 'shrouds'}),
    );
  }
  skipRemainingAndComplete(store, inspectionId);
  const listPaths = directory =>
    [...device.files.contents.keys()].filter(path =>
      path.startsWith(directory),
    );
  return {
    store,
    device,
    boatId,
    photos,
    listPaths,
    listSavedPaths: () => listPaths(getPdfDirectory(device.files, boatId)),
    exportPdf: (options, id = inspectionId) =>
      store.dispatch(
        savePdf(
          getInspectionDocument(store, id),
          createFormatter(device.region),
          options,
        ),
      ),
  };
};

/** The memory device's PDF contains the HTML that it was given. */
const listEmbeddedImages = (device, {path}) =>
  String(device.files.readFile(path)).match(/(?<=base64,)[^"]+/g);

test("saves the PDF in the boat's directory", async () => {
  const {exportPdf, listSavedPaths} = await createExportFixture();

  const file = unwrapResult(await exportPdf());

  expect(file.fileName).toBe('Petrel - Pre-Sail Quick Check - 2026-06-15.pdf');
  expect(listSavedPaths()).toEqual([file.path]);
});

test('a second export replaces the first', async () => {
  const {exportPdf, listSavedPaths} = await createExportFixture();
  await exportPdf();

  const file = unwrapResult(await exportPdf());

  expect(listSavedPaths()).toEqual([file.path]);
});

test('two inspections of one day keep separate files', async () => {
  const {store, boatId, exportPdf, listSavedPaths} =
    await createExportFixture();

  await exportPdf();
  await exportPdf({}, runInspection(store, {boatId}));

  expect(listSavedPaths()).toHaveLength(2);
});

test('leaves no temporary file', async () => {
  const {device, exportPdf, listPaths} = await createExportFixture(2);

  unwrapResult(await exportPdf());

  expect(listPaths(device.files.cacheDirectory)).toEqual([]);
});

test.each([
  ['GB', 'a4'],
  ['AU', 'a4'],
  ['US', 'letter'],
  ['CA', 'letter'],
])('prints for region %s on %s', async (countryCode, expectedSize) => {
  const {device, exportPdf} = await createExportFixture();
  device.region.countryCode = countryCode;
  const renderPdf = jest.spyOn(device.pdf, 'renderPdf');

  await exportPdf();

  expect(renderPdf).toHaveBeenCalledWith(expect.any(String), expectedSize);
});

test('reduces one photo per progress step', async () => {
  const {device, exportPdf} = await createExportFixture(2);
  const resizeImage = jest.spyOn(device.photos, 'resizeImage');
  const steps = [];

  await exportPdf({
    onProgress: ({preparedPhotoCount}) =>
      steps.push([preparedPhotoCount, resizeImage.mock.calls.length]),
  });

  expect(steps).toEqual([
    [0, 0],
    [1, 1],
    [2, 2],
  ]);
});

test('a missing photo file becomes a placeholder', async () => {
  const {device, photos, exportPdf} = await createExportFixture(2);
  await device.files.removePath(
    getPhotoPath(device.files, photos[0].original.fileName),
  );

  const file = unwrapResult(await exportPdf());

  expect(listEmbeddedImages(device, file)).toHaveLength(1);
  expect(String(device.files.readFile(file.path))).toContain('Photo missing');
});

test('40 photos that compress badly are reduced to 8 MB in total', async () => {
  const {device, exportPdf} = await createExportFixture(40);
  jest
    .spyOn(device.photos, 'resizeImage')
    .mockImplementation(async (_path, {maxLongSide}) => {
      const path = `${device.files.cacheDirectory}/noise.jpg`;
      device.files.putFile(path, Buffer.alloc(maxLongSide ** 2));
      return {path};
    });

  const images = listEmbeddedImages(device, unwrapResult(await exportPdf()));

  expect(images).toHaveLength(40);
  expect(images.join('').length * 0.75).toBeLessThanOrEqual(8_000_000);
});

test('an aborted export renders nothing', async () => {
  const {device, exportPdf} = await createExportFixture(2);
  const renderPdf = jest.spyOn(device.pdf, 'renderPdf');

  const result = await exportPdf({signal: AbortSignal.abort()});

  expect(result.ok).toBe(false);
  expect(renderPdf).not.toHaveBeenCalled();
});

test('a failed render keeps the earlier PDF', async () => {
  const {device, exportPdf, listSavedPaths} = await createExportFixture();
  await exportPdf();
  jest.spyOn(device.pdf, 'renderPdf').mockRejectedValue(new Error('Timeout'));

  expect(await exportPdf()).toEqual({ok: false, error: 'notSaved'});
  expect(listSavedPaths()).toHaveLength(1);
});

test('a failed copy leaves no partial PDF', async () => {
  const {device, exportPdf, listSavedPaths} = await createExportFixture();
  jest
    .spyOn(device.files, 'copyFile')
    .mockImplementation(async (_sourcePath, targetPath) => {
      device.files.putFile(targetPath, 'partial');
      throw new Error('ENOSPC');
    });

  expect(await exportPdf()).toEqual({ok: false, error: 'notSaved'});
  expect(listSavedPaths()).toEqual([]);
});

test('a boat deleted during the export leaves no PDF', async () => {
  const {store, boatId, exportPdf, listSavedPaths} =
    await createExportFixture();

  await exportPdf({onProgress: () => store.dispatch(boatDeleted(boatId))});

  expect(listSavedPaths()).toEqual([]);
});
