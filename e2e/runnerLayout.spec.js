const {addFirstBoat} = require('./steps/boats');
const {getCheckbox, getField, getRow, tapButton} = require('./steps/controls');
const {jumpToItem, rateItem, startChecklist} = require('./steps/inspections');
const {openApp} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
  await startChecklist(page, 'Annual Deep Inspection');
});

test('the item list opens at the current item', async ({page}) => {
  await jumpToItem(page, 'Turnbuckles locked');
  await getRow(page, 'all items').tap();

  await expect(getRow(page, 'You are here')).toBeInViewport();
});

test('a measuring page shows its first field without scrolling', async ({
  page,
}) => {
  await jumpToItem(page, 'Wire diameter');

  await expect(getField(page, /Port V1/)).toBeInViewport();
});

test('a defect on the boat stays in view above every component', async ({
  page,
}) => {
  await jumpToItem(page, 'Structure under the mast');
  await rateItem(page, 'Poor');
  await tapButton(page, 'Show every component');

  await expect(getCheckbox(page, /^On the boat/)).toBeInViewport();
});
