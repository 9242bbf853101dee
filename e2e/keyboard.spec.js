const {getButton, getCheckbox, getField, getRow} = require('./steps/controls');
const {getRatingButton, PORT_D1F} = require('./steps/inspections');
const {openApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const MAX_TAB_COUNT = 200;

/** Fails if `control` is not in the focus order. */
const focusWithTab = async control => {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${control}.`);
};

const activateControl = async control => {
  await focusWithTab(control);
  await control.page().keyboard.press('Enter');
};

const typeText = async (field, text) => {
  await focusWithTab(field);
  await field.page().keyboard.type(text);
};

test('a boat is set up, inspected and reported by keyboard and accessible names', async ({
  page,
  tapCounter,
}) => {
  const activateButton = name => activateControl(getButton(page, name));
  const activateRole = (role, name) =>
    activateControl(page.getByRole(role, {name, exact: true}));
  await openApp(page);

  await activateButton('Add your first boat');
  await typeText(getField(page, 'Boat name'), 'Petrel');
  await activateButton('Next');
  await activateRole('radio', 'Sloop');
  await activateButton('Next');
  await activateRole('radio', '2 spreaders');
  await activateButton('Next');
  await typeText(getField(page, 'Install date'), '5 years ago');
  await activateButton('Next');
  await activateButton('Save boat');

  await activateRole('tab', 'Inspect');
  await activateButton(/^Pre-Sail Quick Check/);
  await activateControl(getRatingButton(page, 'Good'));
  await activateButton('2 of 15, all items');
  await activateButton('8. Shrouds');
  await activateControl(getRatingButton(page, 'Poor'));
  await activateControl(getCheckbox(page, PORT_D1F));
  await typeText(getField(page, 'Note'), 'Broken strand');
  await activateButton('8 of 15, all items');
  await activateButton('Go to summary');
  await activateButton('Skip the remaining 13 and complete');

  const download = page.waitForEvent('download');
  await activateButton('Export PDF');
  expect((await download).suggestedFilename()).toMatch(/^Petrel.*\.pdf$/);

  await activateButton('Back');
  await activateRole('tab', 'Rig');
  await activateButton('1 open finding');
  await expect(getRow(page, 'Broken strand')).toContainText(PORT_D1F);
  expect(await tapCounter.getCount()).toBe(0);
});
