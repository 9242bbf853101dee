const {fillField, getButton, tapButton, tapRadio} = require('./controls');

const goToStep = async (page, heading, buttonName = 'Next') => {
  await getButton(page, buttonName).last().tap();
  await page.getByRole('heading', {name: heading, exact: true}).waitFor();
};

/** `spreaderCounts` runs from bow to stern. */
const chooseSpreaders = async (page, spreaderCounts) => {
  const groups = page.getByRole('radiogroup', {name: 'Spreaders'});
  for (const [index, count] of spreaderCounts.entries()) {
    await groups
      .nth(index)
      .getByRole('radio', {name: `${count} spreader`})
      .tap();
  }
};

/** From the wizard's first step to its Review. */
const fillSetup = async (
  page,
  {
    name = 'Petrel',
    length,
    rigType = 'Sloop',
    mastCount,
    spreaderCounts = [2],
    material,
    installDate,
    diameter,
  } = {},
) => {
  await fillField(page, 'Boat name', name);
  if (length) {
    await fillField(page, 'Length', length);
  }
  await goToStep(page, 'Rig type');
  await tapRadio(page, rigType);
  await goToStep(page, 'Masts and spreaders');
  if (mastCount) {
    await tapRadio(page, `${mastCount} masts`);
  }
  await chooseSpreaders(page, spreaderCounts);
  await goToStep(page, 'Material and age');
  if (material) {
    await tapRadio(page, material);
  }
  if (installDate) {
    await page.getByRole('textbox', {name: 'Install date'}).tap();
    await fillField(page, 'Install date', installDate);
  }
  if (diameter) {
    await fillField(page, 'Diameter', diameter);
  }
  await goToStep(page, 'Review');
};

/** Confirms a large rig if asked, and waits for the wizard to close. */
const saveBoat = async page => {
  await tapButton(page, 'Save boat');
  const confirmation = page.getByRole('button', {
    name: /^Save \d+ components$/,
  });
  const switcherButton = page.getByRole('button', {name: 'Switch boat'});
  await confirmation.or(switcherButton).waitFor();
  if (await confirmation.isVisible()) {
    await confirmation.tap();
  }
  await switcherButton.waitFor();
};

const addFirstBoat = async (page, options) => {
  await tapButton(page, 'Add your first boat');
  await fillSetup(page, options);
  await saveBoat(page);
};

/** `buttonName` is `Add a boat`, or an action such as `Edit Petrel`. */
const tapInSwitcher = async (page, buttonName) => {
  await tapButton(page, 'Switch boat');
  await tapButton(page, buttonName);
};

const addAnotherBoat = async (page, options) => {
  await tapInSwitcher(page, 'Add a boat');
  await fillSetup(page, options);
  await saveBoat(page);
};

const switchBoat = async (page, name) => {
  await tapButton(page, 'Switch boat');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: `${name}, `})
    .tap();
  await page.getByRole('dialog').waitFor({state: 'detached'});
};

module.exports = {
  addAnotherBoat,
  addFirstBoat,
  chooseSpreaders,
  fillSetup,
  goToStep,
  saveBoat,
  switchBoat,
  tapInSwitcher,
};
