const {
  addAnotherBoat,
  addFirstBoat,
  chooseSpreaders,
  goToStep,
  saveBoat,
  switchBoat,
  tapInSwitcher,
} = require('./steps/boats');
const {
  findComponentRow,
  PORT_V1,
  scrollUntilVisible,
} = require('./steps/components');
const {
  fillField,
  getButton,
  tapButton,
  tapCheckbox,
} = require('./steps/controls');
const {PORT_D1F, runPreSailWithDefect} = require('./steps/inspections');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const BOAT_NAME = "Sailor's Rest";

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page, {name: BOAT_NAME, installDate: '10 years ago'});
});

test('the switcher shows each boat in its worst condition', async ({page}) => {
  await addAnotherBoat(page, {name: 'Fulmar', installDate: '1999'});
  await switchBoat(page, BOAT_NAME);
  await tapButton(page, 'Switch boat');
  await expect(
    getButton(page, `${BOAT_NAME}, Not rated, current boat`),
  ).toBeVisible();
  await expect(getButton(page, 'Fulmar, Poor or overdue')).toBeVisible();
  await expectAccessible(page);
});

test('a third spreader adds ten components and changes no other', async ({
  page,
  topScreen,
}) => {
  await tapInSwitcher(page, `Edit ${BOAT_NAME}`);
  await goToStep(page, 'Rig type');
  await goToStep(page, 'Masts and spreaders');
  await chooseSpreaders(page, [3]);
  await goToStep(page, 'Review', 'Skip to review');
  await expect(topScreen.getByText('10 added, not rated yet')).toBeVisible();
  await saveBoat(page);

  await expect(await findComponentRow(page, PORT_V1)).toContainText(
    '2.0 years left',
  );
  await expect(
    await findComponentRow(page, 'Port D3 (upper intermediate)'),
  ).toContainText('Age unknown');
});

test('removing a stay with an open finding records a reason', async ({
  page,
  topScreen,
}) => {
  await runPreSailWithDefect(page);
  await restartApp(page);
  await tapInSwitcher(page, `Edit ${BOAT_NAME}`);
  await goToStep(page, 'Review', 'Skip to review');
  await tapCheckbox(page, 'Single lowers');
  await expect(topScreen.getByText('20 retired, history kept')).toBeVisible();

  await tapButton(page, 'Save boat');
  await expect(topScreen.getByText('Not saved yet')).toBeInViewport();
  await fillField(page, 'Reason for removing', 'New mast with single lowers');
  await saveBoat(page);
  await expect(page.getByRole('button', {name: 'D1F'})).toHaveCount(0);

  await page.getByRole('tab', {name: 'List'}).tap();
  const retiredLink = page.getByRole('button', {name: '20 retired components'});
  await scrollUntilVisible(page, retiredLink);
  await retiredLink.tap();
  await page.getByRole('button', {name: PORT_D1F}).first().tap();
  await expect(
    topScreen.getByText('New mast with single lowers'),
  ).toBeVisible();
});

test('an archived boat can be restored', async ({page}) => {
  await tapInSwitcher(page, `Archive ${BOAT_NAME}`);
  await tapButton(page, 'Close');
  await tapButton(page, 'Show boats');
  await tapButton(page, `Restore ${BOAT_NAME}`);
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Forestay, Not rated')).toBeVisible();
});

test.describe('deleting a boat', () => {
  test.beforeEach(({page}) => tapInSwitcher(page, `Delete ${BOAT_NAME}`));

  test('is refused for part of its name', async ({page}) => {
    await fillField(page, 'Boat name', 'Sailor');
    await tapButton(page, 'Delete boat');
    await expect(page.getByRole('alert').last()).toContainText('to confirm');
    await expectAccessible(page);
  });

  test('ignores case and apostrophe style in the name', async ({page}) => {
    await fillField(page, 'Boat name', 'sailor’s rest ');
    await tapButton(page, 'Delete boat');
    await expect(getButton(page, 'Add your first boat')).toBeVisible();
  });
});
