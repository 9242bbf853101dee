const {addFirstBoat} = require('./steps/boats');
const {
  openComponent,
  PORT_V1,
  scrollUntilVisible,
} = require('./steps/components');
const {
  fillField,
  getCheckbox,
  tapButton,
  tapCheckbox,
  tapRadio,
} = require('./steps/controls');
const {expectAccessible} = require('./support/accessibility');
const {openApp, pressHardwareBack} = require('./support/preview');
const {expect, test} = require('./support/test');

const confirmReplacement = async page => {
  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Replace');
};

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page, {spreaderCounts: [3], installDate: '10 years ago'});
});

test('twelve wires and their swages are replaced in at most 8 taps', async ({
  page,
  topScreen,
  tapCounter,
}) => {
  await tapCounter.resetCount();
  await tapButton(page, 'Re-rig');
  await tapRadio(page, 'Rod');
  await tapCheckbox(page, 'All stays');
  await expectAccessible(page);
  await confirmReplacement(page);

  await expect(
    topScreen.getByText('Replaced 12 stays, 12 swages.'),
  ).toBeVisible();
  await expect(topScreen.getByText('Rig age: 0.0 years')).toBeVisible();
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(8);
});

test('replacing a wire ticks its swage and no other fitting', async ({
  page,
}) => {
  await openComponent(page, PORT_V1);
  await tapButton(page, 'Replace');
  await expect(getCheckbox(page, `${PORT_V1}, swage`)).toBeChecked();
  await expect(page.getByRole('checkbox', {checked: false})).toHaveText([
    'Turnbuckle',
    'Toggle',
    'Chainplate',
  ]);
});

test('the timeline of a new wire leads to the old wire’s', async ({
  page,
  topScreen,
}) => {
  await openComponent(page, PORT_V1);
  await tapButton(page, 'Replace');
  await fillField(page, 'Note', 'Invoice 1042');
  await confirmReplacement(page);
  await expect(topScreen.getByText('12.0 years left')).toBeVisible();
  await tapButton(page, 'Dismiss');

  const link = page.getByRole('button', {name: 'See the part it replaced'});
  await scrollUntilVisible(page, link);
  await expect(link).toContainText('Invoice 1042');
  await link.tap();
  await expect(
    topScreen.getByText('This part has been replaced'),
  ).toBeVisible();
});

test('editing records the sizes that a rigger asks for', async ({
  page,
  topScreen,
}) => {
  await openComponent(page, PORT_V1);
  await tapButton(page, 'Edit');
  await fillField(page, 'Diameter', '5/16"');
  await fillField(page, 'Pin-to-pin length', '14,25 m');
  await fillField(page, 'Pin size', '12');
  await expectAccessible(page);
  await tapButton(page, 'Save');
  await expect(topScreen).toContainText(
    /Diameter5\/16 inPin-to-pin length14.25 mPin size12 mm/,
  );
});

test('an edited install date leaves the old one on the timeline', async ({
  page,
  topScreen,
}) => {
  await openComponent(page, PORT_V1);
  await tapButton(page, 'Edit');
  await fillField(page, 'Install date', 'last year');
  await tapButton(page, 'Save');
  await expect(topScreen).toContainText(/Before: installed .+, 12-year life/);
});

test('material Other needs a lifespan', async ({page}) => {
  await openComponent(page, PORT_V1);
  await tapButton(page, 'Edit');
  await tapRadio(page, 'Other');
  await tapButton(page, 'Save');
  await expect(page.getByRole('textbox', {name: 'Lifespan'})).toBeFocused();
});

test('Back asks before discarding an edit', async ({page}) => {
  await openComponent(page, PORT_V1);
  await tapButton(page, 'Edit');
  await fillField(page, 'Label', 'Upper');
  await pressHardwareBack(page);
  await tapButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', {name: 'Label'})).toHaveValue('Upper');
});
