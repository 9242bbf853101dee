const {addFirstBoat} = require('./steps/boats');
const {openComponent} = require('./steps/components');
const {fillField, tapButton} = require('./steps/controls');
const {
  addCircledPhoto,
  getPhotoTiles,
  getViewerImage,
  listImagePaths,
} = require('./steps/photos');
const {expectAccessible} = require('./support/accessibility');
const {openApp} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
  await openComponent(page, 'Forestay');
  await addCircledPhoto(page);
  await getPhotoTiles(page, 'Original').tap();
  await getViewerImage(page).waitFor();
});

test('the viewer is accessible', ({page}) => expectAccessible(page));

test('the viewer zooms with buttons', async ({page}) => {
  const getImageWidth = async () =>
    (await getViewerImage(page).boundingBox()).width;
  await tapButton(page, 'Zoom in');
  await expect.poll(getImageWidth).toBe(780);
  await tapButton(page, 'Zoom out');
  await expect.poll(getImageWidth).toBe(390);
});

test('the viewer centers a tapped detail', async ({page}) => {
  const getImageLeft = async () => (await getViewerImage(page).boundingBox()).x;
  await tapButton(page, 'Zoom in');
  await expect.poll(getImageLeft).toBe(-195);
  await page.touchscreen.tap(95, 400);
  await expect.poll(getImageLeft).toBe(-95);
});

test('the viewer edits the caption', async ({page, topScreen}) => {
  await tapButton(page, 'Caption');
  await fillField(page, 'Caption', 'Crack <2 mm');
  await tapButton(page, 'Save');
  await expect(getViewerImage(page)).toBeVisible();
  await expect(topScreen.getByText('Crack <2 mm')).toBeVisible();
});

test('the viewer deletes the photo with its copy and its files', async ({
  page,
  topScreen,
}) => {
  await tapButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).tap();
  await expect(topScreen.getByText('No photos yet')).toBeVisible();
  await expect.poll(() => listImagePaths(page)).toEqual([]);
});
