const {addAnotherBoat, addFirstBoat, switchBoat} = require('./steps/boats');
const {findComponentRow} = require('./steps/components');
const {getButton, tapButton, tapTab} = require('./steps/controls');
const {
  chooseChecklist,
  expectPosition,
  jumpToItem,
  PORT_D1F,
  rateItems,
  recordDefect,
  runGoodPreSail,
  runPreSailWithDefect,
  startChecklist,
  startInsuranceChecklist,
} = require('./steps/inspections');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp} = require('./support/preview');
const {test, expect} = require('./support/test');

const getHistoryEntries = page =>
  page.getByRole('button', {name: /\d+ of 15 checked/});

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
});

test('an all-good pre-sail takes at most 18 taps', async ({
  page,
  tapCounter,
}) => {
  await tapCounter.resetCount();
  await runGoodPreSail(page);
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(18);
});

test('a completed pre-sail is a read-only history entry', async ({
  page,
  topScreen,
}) => {
  await runPreSailWithDefect(page, {note: 'Broken strand'});
  await tapButton(page, 'Back');
  await tapTab(page, 'History');
  await getHistoryEntries(page).tap();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expect(topScreen.getByText('Poor: Port D1F').first()).toBeVisible();
  await expect(topScreen.getByRole('radio', {name: 'Good'})).toHaveCount(0);
  await expect(topScreen.getByRole('textbox')).toHaveCount(0);
});

test('each checklist has its number of items', async ({page}) => {
  const itemCounts = {
    'Pre-Sail Quick Check': 15,
    'Seasonal Inspection': 40,
    'Annual Deep Inspection': 48,
    'Post-Storm Damage Check': 10,
  };
  for (const [name, itemCount] of Object.entries(itemCounts)) {
    await startChecklist(page, name);
    await expectPosition(page, `1 of ${itemCount}`);
    await tapButton(page, 'Back');
    await tapButton(page, 'Discard');
    await tapButton(page.getByRole('dialog'), 'Discard');
  }
});

test('a Poor turns only that shroud red, also after a restart', async ({
  page,
}) => {
  const redLines = page.getByRole('img').locator('[stroke="#d01f1f"]');
  await expect(page.getByRole('img').first()).toBeVisible();
  await expect(redLines).toHaveCount(0);
  await runPreSailWithDefect(page);
  await restartApp(page);
  await expect(redLines).not.toHaveCount(0);
  await expect(await findComponentRow(page, PORT_D1F)).toContainText('Poor');
  await expect(
    await findComponentRow(page, 'Starboard D1F (forward lower)'),
  ).toContainText('Not rated');
});

test('each boat shows only its own history', async ({page}) => {
  await runPreSailWithDefect(page);
  await tapButton(page, 'Back');
  await addAnotherBoat(page, {name: 'Fulmar'});
  await runGoodPreSail(page);
  await tapButton(page, 'Back');
  await tapTab(page, 'History');
  await expect(getHistoryEntries(page)).toContainText('15 of 15 checked');
  await switchBoat(page, 'Petrel');
  await expect(getHistoryEntries(page)).toContainText('1 of 15 checked');
});

test('the insurance notice is shown only once', async ({page}) => {
  await startInsuranceChecklist(page);
  await tapButton(page, 'Back');
  await chooseChecklist(page, 'Insurance Rig Inspection');
  await expect(page.getByRole('dialog')).toHaveAccessibleName(
    'Insurance Rig Inspection is not finished',
  );
});

test.describe('starting a checklist while another is open', () => {
  test.beforeEach(async ({page}) => {
    await startChecklist(page);
    await rateItems(page, 2);
    await jumpToItem(page, 'Shrouds');
    await recordDefect(page, {component: PORT_D1F});
    await tapButton(page, 'Finish later');
    await chooseChecklist(page, 'Post-Storm Damage Check');
  });

  test('can be cancelled', async ({page, topScreen}) => {
    await tapButton(page, 'Cancel');
    await expect(topScreen.getByText('3 of 15 answered')).toBeVisible();
    await expectAccessible(page);
  });

  test('can resume the open one', async ({page}) => {
    await tapButton(page.getByRole('dialog'), 'Resume');
    await expectPosition(page, '8 of 15');
  });

  test('can skip the rest and complete it', async ({page}) => {
    await tapButton(page, 'Skip the remaining 12 and complete');
    await expectPosition(page, '1 of 10');
    await tapButton(page, 'Back');
    await tapTab(page, 'History');
    await expect(getHistoryEntries(page)).toContainText('3 of 15 checked');
  });

  test('can discard it and keep its defect', async ({page}) => {
    const dialog = page.getByRole('dialog');
    await tapButton(dialog, 'Discard');
    await expect(dialog).toContainText('This deletes 3 answers, 1 defect.');
    await tapButton(dialog, 'Discard, but keep the defects');
    await expectPosition(page, '1 of 10');
    await restartApp(page);
    await expect(await findComponentRow(page, PORT_D1F)).toContainText('Poor');
  });
});
