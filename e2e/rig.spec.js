const {addFirstBoat} = require('./steps/boats');
const {
  findComponentRow,
  openComponent,
  PORT_V1,
} = require('./steps/components');
const {
  fillField,
  getRow,
  tapButton,
  tapRadio,
  tapTab,
} = require('./steps/controls');
const {
  jumpToItem,
  recordDefect,
  startChecklist,
} = require('./steps/inspections');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp, setFault} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(({page}) => openApp(page));

test('ten-year-old wire is due soon only once the threshold is 2 years', async ({
  page,
  topScreen,
}) => {
  await addFirstBoat(page, {installDate: '10 years ago'});
  await expect(topScreen.getByText('Sloop, 50 components')).toBeVisible();
  const row = await findComponentRow(page, PORT_V1);
  await expect(row).toContainText('2.0 years left');
  await expect(topScreen.getByText('Due soon')).toHaveCount(0);

  await tapButton(page, 'Settings');
  await tapRadio(page, '2 years');
  await tapButton(page, 'Back');

  await expect(row).toContainText('Due soon');
  await expect(topScreen.getByText('Due soon: 10 stays')).toBeVisible();
  await expectAccessible(page);
});

test('an overdue wire says why it is red', async ({page, topScreen}) => {
  await addFirstBoat(page, {installDate: '13 years ago'});
  await expect(topScreen.getByText('Overdue: 10 stays')).toBeVisible();
  await openComponent(page, PORT_V1);
  await expect(topScreen.getByText('past its 12-year life')).toBeVisible();
  await expectAccessible(page);
});

test('chainplates of unknown age are dated together', async ({
  page,
  topScreen,
}) => {
  await addFirstBoat(page, {installDate: '2 years ago'});
  await page.getByRole('button', {name: 'Age unknown: 10 chainplates'}).tap();
  await fillField(page, 'Install date', 'c. 1988');
  await expectAccessible(page);
  await tapButton(page, 'Save');
  await expect(topScreen.getByText('Overdue: 10 chainplates')).toBeVisible();
});

test('a change that failed to save is kept and saved by Retry', async ({
  page,
  topScreen,
}) => {
  await setFault(page, 'writeError');
  await addFirstBoat(page);
  await expect(topScreen.getByText('Could not save')).toBeVisible();
  await expect(topScreen.getByText('Not saved.')).toBeVisible();

  await setFault(page, 'writeError', false);
  await tapButton(page, 'Retry');
  await expect(topScreen.getByText('Not saved.')).toBeHidden();
  await restartApp(page);
  await expect(topScreen.getByText('Sloop, 50 components')).toBeVisible();
});

test('an overdue rig that nobody has rated is not called Poor', async ({
  page,
  topScreen,
}) => {
  await addFirstBoat(page, {installDate: '13 years ago'});

  await expect(topScreen.getByText('Worst: Overdue')).toBeVisible();
});

test('the list marks a defect in an unfinished inspection', async ({page}) => {
  await addFirstBoat(page);
  await startChecklist(page);
  await jumpToItem(page, 'Shrouds');
  await recordDefect(page, {component: PORT_V1});
  await tapButton(page, 'Finish later');
  await tapTab(page, 'Rig');

  await expect(await findComponentRow(page, PORT_V1)).toContainText(
    'Defect in an unfinished inspection',
  );
});

test('a short phone shows the foot of each stay without scrolling', async ({
  page,
}) => {
  await page.setViewportSize({width: 375, height: 667});
  await addFirstBoat(page, {installDate: '13 years ago'});

  await expect(getRow(page, 'Backstay, fittings')).toBeInViewport({ratio: 1});
});
