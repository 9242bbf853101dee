const {addFirstBoat} = require('./steps/boats');
const {getButton, tapButton, tapRadio} = require('./steps/controls');
const {PORT_D1F, runPreSailWithDefect} = require('./steps/inspections');
const {openApp, restartApp} = require('./support/preview');
const {test, expect} = require('./support/test');

const expectComponentDetail = (page, name) =>
  expect(page.getByRole('heading', {name, exact: true}).last()).toBeVisible();

test.beforeEach(({page}) => openApp(page));

test('a tap beside a stay opens it', async ({page}) => {
  await addFirstBoat(page);
  const label = getButton(page, 'Forestay, Not rated');
  await label.scrollIntoViewIfNeeded();
  const {x, y} = await label.boundingBox();
  await page.touchscreen.tap(x + 35, y);
  await expectComponentDetail(page, 'Forestay');
});

test('a tap on overlapping stays asks which side', async ({page}) => {
  await addFirstBoat(page);
  await tapButton(page, 'V1 (cap shroud), both sides, Not rated');
  await tapButton(page, 'Starboard V1, Not rated');
  await expectComponentDetail(page, 'Starboard V1 (cap shroud)');
});

test('the side view shows and opens the worse of a pair', async ({page}) => {
  await addFirstBoat(page);
  await runPreSailWithDefect(page);
  await restartApp(page);
  await tapButton(page, 'D1F (forward lower), both sides, Poor or overdue');
  await expectComponentDetail(page, PORT_D1F);
});

test('the view from astern lists a red stay that it cannot show', async ({
  page,
}) => {
  await addFirstBoat(page, {installDate: '13 years ago'});
  await tapRadio(page, 'From astern');
  await expect(
    page.getByRole('heading', {name: 'Not in this view'}),
  ).toBeVisible();
  await tapButton(page, 'Forestay, Poor or overdue');
  await expectComponentDetail(page, 'Forestay');
});

test('a tap on one of seven masts opens its close-up', async ({page}) => {
  await addFirstBoat(page, {rigType: 'Schooner', mastCount: 7});
  await page
    .getByRole('img', {name: 'From the side'})
    .getByText('Mast 5')
    .tap();
  await tapButton(page, 'Mast 5 forestay, Not rated');
  await expectComponentDetail(page, 'Mast 5 forestay');
});
