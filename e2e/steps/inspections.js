const {expect} = require('@playwright/test');
const {getButton, tapButton, tapCheckbox, tapTab} = require('./controls');

const PORT_D1F = 'Port D1F (forward lower)';

/** Shows `3 of 15` and opens the jump list. */
const getPositionButton = page =>
  page.getByRole('button', {name: /^(\d+ of \d+, all|All) items$/});

const getRatingButton = (page, rating) =>
  page
    .getByRole('radiogroup', {name: 'Rating', exact: true})
    .getByRole('radio', {name: rating, exact: true});

const expectPosition = (page, position) =>
  expect(getPositionButton(page)).toHaveAccessibleName(
    `${position}, all items`,
  );

const chooseChecklist = async (page, name) => {
  await tapTab(page, 'Inspect');
  await page.getByRole('button').filter({hasText: name}).tap();
};

const startChecklist = async (page, name = 'Pre-Sail Quick Check') => {
  await chooseChecklist(page, name);
  await expect(getPositionButton(page)).toBeVisible();
};

/** For the first insurance inspection, which shows a notice before it starts. */
const startInsuranceChecklist = async (
  page,
  name = 'Insurance Rig Inspection',
) => {
  await chooseChecklist(page, name);
  await tapButton(page, 'Start inspection');
  await expect(getPositionButton(page)).toBeVisible();
};

const rateItem = (page, rating) => getRatingButton(page, rating).tap();

/** `rating` must be one that moves on by itself: Good or Pass. */
const rateItems = async (page, itemCount, rating = 'Good') => {
  for (let index = 0; index < itemCount; index += 1) {
    await rateItem(page, rating);
  }
};

/** `title` is the item's whole title, without its number. */
const jumpToItem = async (page, title) => {
  await getPositionButton(page).tap();
  await page
    .getByRole('button')
    .getByText(new RegExp(`^\\S+ ${title}$`))
    .tap();
};

/** Rates the current item and names one component. It stays on the page. */
const recordDefect = async (page, {rating = 'Poor', component, note}) => {
  await rateItem(page, rating);
  await tapCheckbox(page, component);
  if (note) {
    await page.getByRole('textbox', {name: 'Note'}).fill(note);
  }
};

const openSummary = async page => {
  await getPositionButton(page).tap();
  await tapButton(page, 'Go to summary');
  await expect(getButton(page, 'Previous item')).toBeEnabled();
};

/** Skips every unanswered item and ends on the report. */
const finishInspection = async page => {
  await openSummary(page);
  await page
    .getByRole('button', {name: /^Complete inspection$|and complete$/})
    .tap();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
};

/** Rates all 15 items Good and ends on the report. */
const runGoodPreSail = async page => {
  await startChecklist(page);
  await rateItems(page, 15);
  await tapButton(page, 'Complete inspection');
  await expect(getButton(page, 'Export PDF')).toBeVisible();
};

/** Records one shroud's defect, skips the other items and ends on the report. */
const runPreSailWithDefect = async (page, defect = {}) => {
  await startChecklist(page);
  await jumpToItem(page, 'Shrouds');
  await recordDefect(page, {component: PORT_D1F, ...defect});
  await finishInspection(page);
};

module.exports = {
  chooseChecklist,
  expectPosition,
  finishInspection,
  getRatingButton,
  jumpToItem,
  openSummary,
  PORT_D1F,
  rateItem,
  rateItems,
  recordDefect,
  runGoodPreSail,
  runPreSailWithDefect,
  startChecklist,
  startInsuranceChecklist,
};
