const {addFirstBoat} = require('./steps/boats');
const {
  fillField,
  getButton,
  getCheckbox,
  tapButton,
  tapCheckbox,
  tapTab,
} = require('./steps/controls');
const {
  expectPosition,
  getRatingButton,
  jumpToItem,
  openSummary,
  PORT_D1F,
  rateItem,
  rateItems,
  recordDefect,
  startChecklist,
} = require('./steps/inspections');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const getNoteField = page => page.getByRole('textbox', {name: 'Note'});

const restartAndResume = async page => {
  await restartApp(page);
  await tapTab(page, 'Inspect');
  await tapButton(page, 'Resume');
};

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
});

test.describe('in a pre-sail', () => {
  test.beforeEach(({page}) => startChecklist(page));

  test('a double tap does not answer the next page', async ({page}) => {
    const goodButton = getRatingButton(page, 'Good');
    await goodButton.dblclick({delay: 20});
    await expect(goodButton).toBeEnabled();
    await expectPosition(page, '2 of 15');
    await expect(goodButton).not.toBeChecked();
  });

  test('Back shows the last answer', async ({page}) => {
    await rateItems(page, 2);
    await tapButton(page, 'Back');
    await expectPosition(page, '2 of 15');
    await expect(getRatingButton(page, 'Good')).toBeChecked();
  });

  test('a restart keeps the page, its note and a Poor with no component yet', async ({
    page,
  }) => {
    await rateItems(page, 2);
    await rateItem(page, 'Poor');
    await getNoteField(page).fill('Rust at the weld');
    await restartAndResume(page);
    await expectPosition(page, '3 of 15');
    await expect(getRatingButton(page, 'Poor')).toBeChecked();
    await expect(getNoteField(page)).toHaveValue('Rust at the weld');
  });

  test('a Poor left by Back is a finding on the boat in the summary', async ({
    page,
  }) => {
    await jumpToItem(page, 'Shrouds');
    await rateItem(page, 'Poor');
    await tapButton(page, 'Back');
    await openSummary(page);
    await expect(
      page.getByRole('button', {name: 'On the boat: Shrouds'}),
    ).toContainText('Poor');
    await expectAccessible(page);
  });

  test('a page names what Good covers', async ({page, topScreen}) => {
    await jumpToItem(page, 'Turnbuckles locked');
    await expect(
      topScreen.getByText('Good covers all 10 turnbuckles.'),
    ).toBeVisible();
    await expectAccessible(page);
  });

  test('a note that is too long keeps the page open', async ({
    page,
    topScreen,
  }) => {
    await getNoteField(page).fill('x'.repeat(4001));
    await rateItem(page, 'Good');
    await expect(topScreen.getByText('Not saved yet.')).toBeVisible();
    await expectPosition(page, '1 of 15');
  });

  test.describe('with a Poor shroud', () => {
    test.beforeEach(async ({page}) => {
      await jumpToItem(page, 'Shrouds');
      await recordDefect(page, {component: PORT_D1F});
    });

    test('a wrong tick moves without a question', async ({page}) => {
      await tapCheckbox(page, PORT_D1F);
      await tapCheckbox(page, 'Starboard D1F (forward lower)');
      await expect(
        page.getByRole('checkbox', {checked: true}),
      ).toHaveAccessibleName('Starboard D1F (forward lower)');
      await expectAccessible(page);
    });

    test('removing the tick on a later visit asks for a reason', async ({
      page,
    }) => {
      await tapButton(page, 'Next');
      await tapButton(page, 'Previous item');
      await tapCheckbox(page, PORT_D1F);
      await expect(page.getByRole('dialog')).toHaveAccessibleName(
        'Why is it no longer Poor?',
      );
    });

    test('Good replaces it only with a reason', async ({page}) => {
      await rateItem(page, 'Good');
      await tapButton(page, 'Entered by mistake');
      await expectPosition(page, '9 of 15');
      await tapButton(page, 'Back');
      await expect(getRatingButton(page, 'Good')).toBeChecked();
    });

    test('Good can mean only the others', async ({page}) => {
      await rateItem(page, 'Good');
      await page.getByRole('button', {name: 'Keep the defect'}).tap();
      await expectPosition(page, '9 of 15');
      await tapButton(page, 'Back');
      await expect(getCheckbox(page, PORT_D1F)).toBeChecked();
      await expect(getCheckbox(page, /^The others are good/)).toBeChecked();
    });
  });
});

test.describe('on a measuring page', () => {
  test.beforeEach(async ({page}) => {
    await startChecklist(page, 'Annual Deep Inspection');
    await jumpToItem(page, 'Tension readings');
  });

  test('Good does not move on', async ({page}) => {
    await rateItem(page, 'Good');
    await expect(getButton(page, 'Next')).toBeVisible();
    await expectPosition(page, '8 of 48');
  });

  test('a gauge name that is too long keeps the page open', async ({
    page,
    topScreen,
  }) => {
    await fillField(page, 'Gauge name', 'x'.repeat(61));
    await tapButton(page, 'Skip');
    await expect(topScreen.getByText('Not saved yet.')).toBeVisible();
    await expectPosition(page, '8 of 48');
  });

  test('an unreadable value prevents completion', async ({page}) => {
    await page.getByRole('textbox', {name: 'Port V1'}).fill('24-26');
    await openSummary(page);
    await expect(
      page.getByRole('button', {name: /and complete$/}),
    ).toBeDisabled();
    await tapButton(page, 'Go to the measurement');
    await expectPosition(page, '8 of 48');
  });
});
