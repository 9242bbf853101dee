const {addFirstBoat, fillSetup, goToStep, saveBoat} = require('./steps/boats');
const {
  findComponentRow,
  openComponent,
  PORT_V1,
  scrollUntilVisible,
} = require('./steps/components');
const {
  fillField,
  getButton,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} = require('./steps/controls');
const {expectAccessible} = require('./support/accessibility');
const {openApp, pressHardwareBack, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(({page}) => openApp(page));

test('Rig, Inspect and History ask for a first boat', async ({page}) => {
  for (const name of ['Rig', 'Inspect', 'History']) {
    await tapTab(page, name);
    await expect(getButton(page, 'Add your first boat')).toBeVisible();
  }
});

test('a sloop takes at most 10 taps', async ({page, tapCounter}) => {
  await addFirstBoat(page, {installDate: '10 years ago'});
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(10);
  await expect(await findComponentRow(page, PORT_V1)).toContainText(
    '2.0 years left',
  );
});

test.describe('in the wizard', () => {
  test.beforeEach(({page}) => tapButton(page, 'Add your first boat'));

  test('a ketch has its own spreader count on each mast', async ({page}) => {
    await fillSetup(page, {rigType: 'Ketch', spreaderCounts: [3, 1]});
    await tapButton(page, 'Save boat');
    await tapButton(page, 'Save 100 components');
    await expect(getButton(page, 'Switch boat')).toBeVisible();

    const getStays = name =>
      page.getByRole('button', {
        name: new RegExp(`^${name} .* sides, Not rated$`),
      });
    await expect(getStays('(Main|Mizzen) V1')).toHaveCount(2);
    await expect(getStays('Main D[23]')).toHaveCount(2);
    await expect(getStays('Mizzen D[23]')).toHaveCount(0);
  });

  test('exactly 80 components need no confirmation', async ({
    page,
    topScreen,
  }) => {
    await fillSetup(page, {rigType: 'Ketch', spreaderCounts: [2, 1]});
    await tapCheckbox(
      page.getByRole('group', {name: 'Mizzen mast'}),
      'Single lowers',
    );
    await expect(topScreen.getByText('80 components')).toBeVisible();
    await tapButton(page, 'Save boat');
    await expect(getButton(page, 'Switch boat')).toBeVisible();
  });

  test('a cutter takes a bowsprit, twin backstays and two wire sizes', async ({
    page,
    topScreen,
  }) => {
    await fillSetup(page, {
      length: '40 ft',
      rigType: 'Cutter',
      spreaderCounts: [1],
      diameter: '5/16',
    });
    await tapCheckbox(page, 'Twin backstays');
    await tapCheckbox(page, 'Bobstay');
    await tapButton(page, 'Edit Port V1 (cap shroud)');
    await fillField(page, 'Diameter', '3/8 in');
    await tapButton(page, 'Done');
    await expect(topScreen.getByText('55 components')).toBeVisible();
    await expect(topScreen.getByText('3/8 in')).toHaveCount(2);
    await expect(topScreen.getByText('5/16 in').first()).toBeVisible();
    await saveBoat(page);

    await restartApp(page);
    await openComponent(page, 'Starboard V1 (cap shroud)');
    await expect(topScreen.getByText('3/8 in')).toBeVisible();
  });

  test('a freestanding cat tracks only its mast fittings', async ({
    page,
    topScreen,
  }) => {
    await fillSetup(page, {
      rigType: 'Cat',
      spreaderCounts: [],
      installDate: '2020',
    });
    await tapCheckbox(page, 'No chainplates');
    await tapCheckbox(page, 'Mast step and partners');
    await expect(topScreen.getByText('3 components')).toBeVisible();
    await saveBoat(page);
    await expect(getButton(page, 'Mast step, Not rated')).toBeVisible();
  });

  test('the review adds, renames and removes components', async ({
    page,
    topScreen,
  }) => {
    await fillSetup(page);
    await tapButton(page, 'Add component');
    await fillField(page, 'Label', 'Gooseneck');
    await expectAccessible(page);
    await tapButton(page, 'Done');
    await tapButton(page, 'Forestay, Not rated');
    await fillField(page, 'Label', 'Headstay');
    await tapButton(page, 'Done');
    await scrollUntilVisible(page, getButton(page, 'Remove Backstay'));
    await tapButton(page, 'Remove Backstay');
    await expect(topScreen.getByText('46 components')).toBeAttached();
    await saveBoat(page);

    await expect(getButton(page, 'Gooseneck, Not rated')).toBeVisible();
    await expect(
      getButton(page, 'Headstay (forestay), Not rated'),
    ).toBeVisible();
    await expect(page.getByRole('button', {name: 'Backstay'})).toHaveCount(0);
  });

  test('going back loses nothing', async ({page, topScreen}) => {
    await fillSetup(page, {
      rigType: 'Cutter',
      spreaderCounts: [3],
      material: 'Rod',
      installDate: 'Jun 2015',
    });
    await tapCheckbox(page, 'Single lowers');
    const innerSteps = ['Rig type', 'Masts and spreaders', 'Material and age'];
    for (const heading of ['Your boat', ...innerSteps].reverse()) {
      await goToStep(page, heading, 'Back');
    }
    await expect(page.getByRole('textbox', {name: 'Boat name'})).toHaveValue(
      'Petrel',
    );
    for (const heading of [...innerSteps, 'Review']) {
      await goToStep(page, heading);
      await expectAccessible(page);
    }
    await expect(topScreen.getByText('55 components')).toBeVisible();
    await expect(topScreen.getByText('Rod · Jun 2015').first()).toBeVisible();
  });

  test('leaving asks before discarding what was typed', async ({page}) => {
    await fillField(page, 'Boat name', 'Petrel');
    await pressHardwareBack(page);
    await tapButton(page, 'Keep editing');
    await expect(page.getByRole('textbox', {name: 'Boat name'})).toHaveValue(
      'Petrel',
    );
  });

  test('a boat needs a name', async ({page}) => {
    await fillField(page, 'Boat name', '  ');
    await tapButton(page, 'Next');
    await expect(page.getByRole('alert')).toContainText([
      'Please fill this in.',
      'Check the marked fields.',
    ]);
  });

  test('another material needs a lifespan', async ({page}) => {
    await fillSetup(page);
    await goToStep(page, 'Material and age', 'Back');
    await tapRadio(page, 'Other');
    await tapButton(page, 'Next');
    await expect(page.getByRole('alert').first()).toContainText('1 to 100');
  });
});
