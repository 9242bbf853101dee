const {fillField, getRow, tapButton} = require('./steps/controls');
const {addPart, openParts} = require('./steps/quotes');
const {expectAccessible} = require('./support/accessibility');
const {openApp} = require('./support/preview');
const {test, expect} = require('./support/test');

// The catalog needs no boat.
test.beforeEach(async ({page}) => {
  await openApp(page);
  await openParts(page, 'Catalog');
  await addPart(page, {Size: '8 mm'});
});

test('edits a part', async ({page}) => {
  await getRow(page, 'Rigging screw').tap();
  await fillField(page, 'Unit price', '1.234,50');
  await expectAccessible(page);
  await tapButton(page, 'Save');
  await expect(getRow(page, 'Rigging screw')).toContainText('£1,234.50');
});

test('duplicates a part in another size', async ({page}) => {
  await getRow(page, 'Rigging screw').tap();
  await tapButton(page, 'Duplicate');
  await page.getByRole('heading', {name: 'Add part'}).waitFor();
  await fillField(page, 'Size', '10 mm');
  await tapButton(page, 'Save');
  await expect(getRow(page, 'Rigging screw')).toContainText(['8 mm', '10 mm']);
});

test('searches by supplier', async ({page}) => {
  await addPart(page, {'Part name': 'Clevis pin', Supplier: 'Boatyard'});
  await fillField(page, 'Search parts', 'boatyard');
  await expect(getRow(page, '£120.00')).toHaveText([/Clevis pin/]);
  await expectAccessible(page);
});
