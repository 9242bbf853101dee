const {addFirstBoat} = require('./steps/boats');
const {fillFields, getField, tapButton} = require('./steps/controls');
const {saveTensionSheet} = require('./steps/tension');
const {expectAccessible} = require('./support/accessibility');
const {openApp, pressHardwareBack, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
});

test('the sheet takes ten tensions in at most 12 taps', async ({
  page,
  topScreen,
  tapCounter,
}) => {
  await tapCounter.resetCount();
  await tapButton(page, 'Tension sheet');
  await expect(getField(page, 'Port V1')).toBeFocused();
  for (let value = 21; value <= 30; value += 1) {
    await page.keyboard.type(`${value}\n`);
  }
  await tapButton(page, 'Save');

  await expect(topScreen.getByText('10 readings saved.')).toBeVisible();
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(12);
});

test('the sheet shows the last reading and the change while typing', async ({
  page,
  topScreen,
}) => {
  await saveTensionSheet(page, {Date: '1 May 2024', 'Port V1': '30'});
  await tapButton(page, 'Tension sheet');
  await expect(getField(page, 'Port V1')).toHaveValue('');
  await expect(
    topScreen.getByText('Last: 30 gauge units, 1 May 2024'),
  ).toBeVisible();

  await fillFields(page, {'Port V1': '25'});
  await expect(topScreen.getByText('Reading down 17%')).toBeVisible();
  await expectAccessible(page);
});

test('the sheet keeps a half-filled sheet across a restart', async ({page}) => {
  const textByLabel = {
    Date: '1 May 2024',
    'Gauge name': 'Loos PT-2',
    'Port V1': '30',
    'Starboard V1': '24-26',
  };
  await tapButton(page, 'Tension sheet');
  await fillFields(page, textByLabel);
  await restartApp(page);
  await tapButton(page, 'Tension sheet');
  for (const [label, text] of Object.entries(textByLabel)) {
    await expect(getField(page, label)).toHaveValue(text);
  }
});

test('the sheet keeps its text after Back, until it is discarded', async ({
  page,
}) => {
  await tapButton(page, 'Tension sheet');
  await fillFields(page, {Forestay: '35'});
  await getField(page, 'Forestay').blur();
  await pressHardwareBack(page);
  await tapButton(page, 'Tension sheet');
  await expect(getField(page, 'Forestay')).toHaveValue('35');

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Tension sheet');
  await expect(getField(page, 'Forestay')).toHaveValue('');
});

test('the sheet names the stay whose text keeps it from saving', async ({
  page,
  topScreen,
}) => {
  await tapButton(page, 'Tension sheet');
  await fillFields(page, {'Port V1': '30', Backstay: '450'});
  await tapButton(page, 'Save');
  await expect(
    topScreen.getByText('Not saved yet. Check Backstay.'),
  ).toBeVisible();
});
