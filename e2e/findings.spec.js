const {addFirstBoat} = require('./steps/boats');
const {findComponentRow} = require('./steps/components');
const {
  getButton,
  tapButton,
  tapCheckbox,
  tapRadio,
} = require('./steps/controls');
const {
  finishInspection,
  getRatingButton,
  jumpToItem,
  PORT_D1F,
  rateItem,
  recordDefect,
  runPreSailWithDefect,
  startChecklist,
} = require('./steps/inspections');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp} = require('./support/preview');
const {test, expect} = require('./support/test');

const startNextPreSailAt = async (page, itemTitle) => {
  await tapButton(page, 'Back');
  await startChecklist(page);
  await jumpToItem(page, itemTitle);
};

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2027-03-12T10:00:00Z');
  await openApp(page);
  await addFirstBoat(page);
});

test.describe('a Poor shroud in the next pre-sail', () => {
  const getFinding = page =>
    page.getByRole('group', {name: 'Port D1F is still Poor, 12 Mar 2027'});

  test.beforeEach(async ({page}) => {
    await runPreSailWithDefect(page, {note: 'Broken strand'});
    await startNextPreSailAt(page, 'Shrouds');
  });

  test('is shown on its page and stays open after Good', async ({page}) => {
    await expect(getFinding(page)).toContainText('Broken strand');
    await rateItem(page, 'Good');
    await finishInspection(page);
    await restartApp(page);
    await expect(await findComponentRow(page, PORT_D1F)).toContainText('Poor');
    await expect(
      await findComponentRow(page, 'Starboard D1F (forward lower)'),
    ).toContainText('Good');
  });

  test('is re-rated Good only with a reason', async ({page, topScreen}) => {
    await tapButton(page, 'Re-rate Port D1F');
    await expect(getButton(page, 'Save')).toBeVisible();
    await rateItem(page, 'Good');
    await tapButton(page, 'Save');
    await expect(topScreen.getByText('Please choose one.')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('radio', {name: 'Repaired'}).tap();
    await tapButton(page, 'Save');
    await expect(getButton(page, 'Skip')).toBeVisible();
    await expect(getFinding(page)).toHaveCount(0);
  });

  test('picked as Fair asks whether it is still Poor', async ({page}) => {
    await recordDefect(page, {rating: 'Fair', component: PORT_D1F});
    await tapButton(page, 'It is still Poor');
    await expect(getRatingButton(page, 'Poor')).toBeChecked();
  });
});

test('a finding on the boat is carried forward until it is closed', async ({
  page,
}) => {
  const finding = page.getByRole('group', {name: 'Worn pin is still Fair'});
  await startChecklist(page);
  await jumpToItem(page, 'Gooseneck');
  await rateItem(page, 'Fair');
  await page.getByRole('textbox', {name: 'What and where'}).fill('Worn pin');
  await finishInspection(page);
  await startNextPreSailAt(page, 'Gooseneck');
  await tapButton(finding, 'Re-rate Worn pin');
  await page.getByRole('radio', {name: 'Repaired'}).tap();
  await expectAccessible(page);
  await tapButton(page, 'Close finding');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await expect(finding).toHaveCount(0);
});

test('a Poor finding on the boat can stay open as Fair', async ({page}) => {
  await startChecklist(page);
  await jumpToItem(page, 'Gooseneck');
  await rateItem(page, 'Poor');
  await page.getByRole('textbox', {name: 'What and where'}).fill('Worn pin');
  await finishInspection(page);
  await startNextPreSailAt(page, 'Gooseneck');
  await tapButton(page, 'Re-rate Worn pin');
  await tapRadio(page, 'Repaired');
  await tapCheckbox(page, 'Better, but keep it open as Fair');
  await tapButton(page, 'Save as Fair');
  await expect(
    page.getByRole('group', {name: 'Worn pin is still Fair'}),
  ).toBeVisible();
});
