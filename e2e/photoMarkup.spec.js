const {addFirstBoat} = require('./steps/boats');
const {openComponent} = require('./steps/components');
const {fillField, tapButton, tapRadio} = require('./steps/controls');
const {
  addCircledPhoto,
  addPhoto,
  drawCircle,
  drawOnPhoto,
  getMarkupCanvas,
  getPhotoTiles,
  readMarkedCopy,
  saveMarkup,
} = require('./steps/photos');
const {expectAccessible} = require('./support/accessibility');
const {HAIRLINE_X, createTestPhoto, getColorName} = require('./support/images');
const {openApp, pressHardwareBack, setFault} = require('./support/preview');
const {test, expect} = require('./support/test');

// A common Android density, at which 2,000 px is not a whole number of dp.
test.use({deviceScaleFactor: 2.625});

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
  await openComponent(page, 'Forestay');
});

const PHOTO_CASES = [
  ['landscape', {width: 4000, height: 3000}, {width: 2000, height: 1500}],
  ['portrait', {width: 2250, height: 4000}, {width: 1125, height: 2000}],
  [
    'EXIF-rotated',
    {width: 3000, height: 4000, isRotated: true},
    {width: 1500, height: 2000},
  ],
  ['48-megapixel', {width: 8000, height: 6000}, {width: 2000, height: 1500}],
  ['small', {width: 640, height: 480}, {width: 640, height: 480}],
];

for (const [name, photo, expectedSize] of PHOTO_CASES) {
  test(`the marked copy is faithful to the photo and the circle: ${name}`, async ({
    page,
  }) => {
    await addCircledPhoto(page, {file: await createTestPhoto(page, photo)});
    const {size, readRow, readColorName} = await readMarkedCopy(page);

    expect(size).toEqual(expectedSize);

    await test.step('it is upright and has no margins', async () => {
      expect(await readColorName(0, 0)).toBe('blue');
      expect(await readColorName(1, 1)).toBe('green');
    });

    await test.step('the circle is where it was drawn', async () => {
      const radius = (0.2 * size.width) / size.height;
      expect(await readColorName(0.2, 0.4)).toBe('red');
      expect(await readColorName(0.6, 0.4)).toBe('red');
      expect(await readColorName(0.4, 0.4 - radius)).toBe('red');
      expect(await readColorName(0.4, 0.4 + radius)).toBe('red');
      expect(await readColorName(0.4, 0.4)).toBe('gray');
    });

    await test.step('the hairline is still dark', async () => {
      const index = Math.round(HAIRLINE_X * size.width);
      const pixels = (await readRow(0.8)).slice(index - 2, index + 3);
      expect(Math.min(...pixels.map(([red]) => red))).toBeLessThan(115);
    });
  });
}

test('a tap draws a circle around the spot', async ({page}) => {
  await addPhoto(page);
  await drawOnPhoto(page, [[0.5, 0.5]]);
  await saveMarkup(page);

  const {readColorName} = await readMarkedCopy(page);
  expect(await readColorName(0.42, 0.5)).toBe('red');
  expect(await readColorName(0.5, 0.5)).toBe('gray');
});

/** Drags along a bent line, and reads the copy at the bend and on the chord. */
const drawBentLine = async page => {
  await drawOnPhoto(page, [
    [0.2, 0.5],
    [0.4, 0.2],
    [0.6, 0.5],
  ]);
  await saveMarkup(page);
  const {readColorName} = await readMarkedCopy(page);
  return {
    bend: await readColorName(0.4, 0.2),
    chord: await readColorName(0.4, 0.5),
  };
};

test('an arrow is straight, in the chosen color', async ({page}) => {
  await addPhoto(page);
  await tapRadio(page, 'Arrow');
  await tapRadio(page, 'Yellow');

  expect(await drawBentLine(page)).toEqual({bend: 'gray', chord: 'yellow'});
});

test('a freehand line follows the finger', async ({page}) => {
  await addPhoto(page);
  await tapRadio(page, 'Freehand');

  expect(await drawBentLine(page)).toEqual({bend: 'red', chord: 'gray'});
});

test('text that is still being typed is saved where it was placed', async ({
  page,
}) => {
  await addPhoto(page);
  await tapRadio(page, 'Text');
  await fillField(page, 'Text on the photo', 'Crack <2 mm & rust');
  await drawOnPhoto(page, [[0.4, 0.3]]);
  await saveMarkup(page);

  const {readRow} = await readMarkedCopy(page);
  expect((await readRow(0.3)).map(getColorName)).toContain('red');
});

test('Undo removes only the last mark', async ({page}) => {
  await addPhoto(page);
  await drawCircle(page);
  await drawOnPhoto(page, [[0.5, 0.85]]);
  await tapButton(page, 'Undo');
  await saveMarkup(page);

  const {readColorName} = await readMarkedCopy(page);
  expect(await readColorName(0.2, 0.4)).toBe('red');
  expect(await readColorName(0.42, 0.85)).toBe('gray');
});

test('saving without marks keeps the caption and makes no copy', async ({
  page,
}) => {
  await addPhoto(page);
  await fillField(page, 'Caption', 'Lower swage');
  await saveMarkup(page);

  await expect(getPhotoTiles(page, 'Original')).toHaveAccessibleName(
    /Lower swage$/,
  );
  await expect(getPhotoTiles(page, 'Marked')).toHaveCount(0);
});

test('Back asks before losing marks', async ({page}) => {
  await addPhoto(page);
  await drawCircle(page);
  await expect(page.getByRole('button', {name: 'Undo'})).toBeEnabled();
  await pressHardwareBack(page);
  await tapButton(page, 'Keep editing');

  await expect(getMarkupCanvas(page)).toHaveAccessibleName('Photo with 1 mark');
});

test('marks survive a failed save and can be saved again', async ({page}) => {
  await addPhoto(page);
  await drawCircle(page);
  await setFault(page, 'lowStorage');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('low on storage');

  await setFault(page, 'lowStorage', false);
  await saveMarkup(page);
  await expect(getPhotoTiles(page, 'Marked')).toHaveCount(1);
});

test('the markup screen is accessible', async ({page}) => {
  await addPhoto(page);
  await drawCircle(page);
  await expectAccessible(page);
});
