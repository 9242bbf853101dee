const {chooseFile, downloadFile} = require('../support/files');
const {createTestPhoto, decodeImage} = require('../support/images');
const {tapButton} = require('./controls');

const FLING_TIMEOUT_MS = 150;

const getMarkupCanvas = page =>
  page.getByRole('img', {name: /^Photo with .* marks?$/});

/** `version` is `Original` or `Marked`. */
const getPhotoTiles = (page, version) =>
  page.getByRole('button', {name: new RegExp(`^${version} photo, `)});

/** Every JPEG on the device, including temporary ones. */
const listImagePaths = page =>
  page.evaluate(() =>
    window.preview.device.fileSystem
      .listDescendants('')
      .filter(path => path.endsWith('.jpg')),
  );

const getViewerImage = scope =>
  scope.getByRole('img', {name: /^(Original|Marked) photo, /});

/** Takes two taps. The default `file` is a small test photo. */
const addPhoto = async (page, {file, source = 'Take photo'} = {}) => {
  await tapButton(page, 'Add photo');
  await chooseFile(
    page.getByRole('button', {name: source}),
    file ?? (await createTestPhoto(page)),
  );
};

/** One touch through `points`, each `[x, y]` as fractions of the photo's size. */
const drawOnPhoto = async (page, points) => {
  const canvas = getMarkupCanvas(page);
  // Waits until the canvas has been laid out and is still.
  await canvas.hover();
  const box = await canvas.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: box.x + x * box.width, y: box.y + y * box.height}],
    });
  }
  // Chromium drops the tap that follows a fling, so the finger stops first.
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
};

/** The circle's diameter runs from 0.2 to 0.6 of the width, at 0.4 of the height. */
const drawCircle = page =>
  drawOnPhoto(
    page,
    [0.2, 0.4, 0.6].map(x => [x, 0.4]),
  );

const saveMarkup = async page => {
  await tapButton(page, 'Save');
  await page
    .getByRole('heading', {name: 'Mark up photo'})
    .waitFor({state: 'hidden'});
};

/** Takes four taps, on a screen where a new photo opens in markup. */
const addCircledPhoto = async (page, options) => {
  await addPhoto(page, options);
  await drawCircle(page);
  await saveMarkup(page);
};

/** Opens the newest marked tile and decodes the stored file that Share sends. */
const readMarkedCopy = async page => {
  await getPhotoTiles(page, 'Marked').last().tap();
  const {buffer} = await downloadFile(
    page.getByRole('button', {name: 'Share'}),
  );
  return decodeImage(page, buffer);
};

module.exports = {
  addCircledPhoto,
  addPhoto,
  drawCircle,
  drawOnPhoto,
  getMarkupCanvas,
  getPhotoTiles,
  getViewerImage,
  listImagePaths,
  readMarkedCopy,
  saveMarkup,
};
