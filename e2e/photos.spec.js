const {addFirstBoat} = require('./steps/boats');
const {openComponent} = require('./steps/components');
const {getButton, tapButton, tapRadio, tapTab} = require('./steps/controls');
const {
  expectPosition,
  jumpToItem,
  PORT_D1F,
  rateItem,
  recordDefect,
  startChecklist,
} = require('./steps/inspections');
const {
  addCircledPhoto,
  addPhoto,
  drawCircle,
  getPhotoTiles,
  getViewerImage,
  listImagePaths,
  saveMarkup,
} = require('./steps/photos');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp, setFault} = require('./support/preview');
const {expect, test} = require('./support/test');

const ratePoorWithPhoto = async (page, componentName) => {
  await openComponent(page, componentName);
  await tapButton(page, 'Quick rate');
  await tapRadio(page, 'Poor');
  await addCircledPhoto(page);
  await tapButton(page, 'Save');
  await getButton(page, 'Quick rate').waitFor();
};

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2027-05-03T10:00:00');
  await openApp(page);
  await addFirstBoat(page);
});

test('the original and the marked copy show under the component after a restart', async ({
  page,
}) => {
  await openComponent(page, 'Forestay');
  await addCircledPhoto(page, {source: 'Choose from library'});
  await restartApp(page);
  await openComponent(page, 'Forestay');

  for (const version of ['Original', 'Marked']) {
    await expect(getPhotoTiles(page, version).locator('img')).toHaveJSProperty(
      'naturalWidth',
      480,
    );
  }
});

test('a defect on a fitting with a circled photo takes at most 10 taps', async ({
  page,
  tapCounter,
}) => {
  await tapCounter.resetCount();
  await ratePoorWithPhoto(page, `${PORT_D1F}, swage`);

  await expect(getPhotoTiles(page, 'Marked').first()).toBeVisible();
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(10);
});

test("the runner shows an open finding's last photo", async ({page}) => {
  await ratePoorWithPhoto(page, PORT_D1F);
  await tapButton(page, 'Back');
  await startChecklist(page);
  await jumpToItem(page, 'Shrouds');

  await expect(getPhotoTiles(page, 'Marked')).toBeVisible();
});

test("an item's photo shows under the component that its answer names", async ({
  page,
}) => {
  await startChecklist(page);
  await jumpToItem(page, 'Shrouds');
  await recordDefect(page, {component: PORT_D1F});
  await addCircledPhoto(page);
  await tapButton(page, 'Finish later');
  await tapTab(page, 'Rig');
  await openComponent(page, PORT_D1F);

  await expect(getPhotoTiles(page, 'Marked')).toBeVisible();
});

test('a photo of a sound item does not interrupt the checklist', async ({
  page,
}) => {
  await startChecklist(page);
  await addPhoto(page);

  await expect(getPhotoTiles(page, 'Original')).toBeInViewport();
  await expectPosition(page, '1 of 15');
});

test('a refused camera offers Settings, and the inspection goes on', async ({
  page,
}) => {
  await startChecklist(page);
  await setFault(page, 'cameraDenied');
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Take photo');
  await expect(page.getByRole('dialog')).toContainText(
    'Stayward cannot use the camera',
  );
  await Promise.all([
    page.waitForEvent('console', message =>
      message.text().includes('system settings'),
    ),
    tapButton(page, 'Open Settings'),
  ]);

  await rateItem(page, 'Good');
  await expectPosition(page, '2 of 15');
});

const BROKEN_IMAGE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('ffd8ffe000104a464946', 'hex'),
};

for (const {name, fault, file, expectedText} of [
  {name: 'low storage', fault: 'lowStorage', expectedText: 'low on storage'},
  {name: 'a failed copy', fault: 'fileWriteError', expectedText: 'not saved'},
  {name: 'a broken image', file: BROKEN_IMAGE, expectedText: 'not be read'},
]) {
  test(`${name} gives a toast and leaves no record or file`, async ({page}) => {
    await openComponent(page, 'Forestay');
    if (fault) {
      await setFault(page, fault);
    }
    await addPhoto(page, {file});

    await expect(page.getByRole('alert')).toContainText(expectedText);
    await expect(getPhotoTiles(page, 'Original')).toHaveCount(0);
    expect(await listImagePaths(page)).toEqual([]);
  });
}

test("a completed record's photo can be marked up but not deleted", async ({
  page,
}) => {
  await ratePoorWithPhoto(page, 'Forestay');
  await getPhotoTiles(page, 'Original').tap();
  await expect(getViewerImage(page)).toBeVisible();
  await expect(page.getByRole('button', {name: /Delete|Caption/})).toHaveCount(
    0,
  );

  await tapButton(page, 'Mark up');
  await drawCircle(page);
  await saveMarkup(page);
  await expect(
    page.getByRole('tab', {name: 'Marked 2', selected: true}),
  ).toBeVisible();
});

test('Then and now puts the oldest photo beside the newest', async ({page}) => {
  await openComponent(page, 'Forestay');
  for (const year of [2027, 2028, 2029]) {
    await page.clock.setSystemTime(`${year}-06-01T10:00:00`);
    await addPhoto(page);
    await saveMarkup(page);
  }
  await tapButton(page, 'Then and now');

  await expect(
    getViewerImage(page.getByRole('group', {name: 'Then'})),
  ).toHaveAccessibleName(/2027/);
  await expect(
    getViewerImage(page.getByRole('group', {name: 'Now'})),
  ).toHaveAccessibleName(/2029/);
  await expectAccessible(page);
});

test('a missing file shows a placeholder', async ({page}) => {
  await openComponent(page, 'Forestay');
  await addPhoto(page);
  await saveMarkup(page);
  await page.evaluate(
    paths => Promise.all(paths.map(window.preview.device.files.removePath)),
    await listImagePaths(page),
  );
  await restartApp(page);
  await openComponent(page, 'Forestay');

  await expect(getPhotoTiles(page, 'Original')).toContainText('Photo missing');
});
