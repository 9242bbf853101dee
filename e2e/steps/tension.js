const {expect} = require('@playwright/test');

const getTextbox = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

const tapButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).tap();

/** `textByLabel` maps a text box's whole name to the text to put in it. */
const fillTextboxes = async (page, textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getTextbox(page, label).fill(text);
  }
};

const submitForm = async (page, openButtonName, textByLabel) => {
  await tapButton(page, openButtonName);
  await fillTextboxes(page, textByLabel);
  await tapButton(page, 'Save');
  await expect(getTextbox(page, 'Date')).toBeHidden();
};

/** Starts and ends on a component's page: `{Reading: '30', Date: '1 May 2025'}`. */
const addTension = (page, textByLabel) =>
  submitForm(page, 'Add tension', textByLabel);

/** Starts and ends on the Rig tab or the trends: `{'Port V1': '30'}`. */
const saveTensionSheet = (page, textByLabel) =>
  submitForm(page, 'Tension sheet', textByLabel);

const openTensionTrends = async page => {
  await page.getByRole('tab', {name: 'History'}).tap();
  await page.getByRole('tab', {name: 'Tension'}).tap();
};

module.exports = {
  addTension,
  fillTextboxes,
  getTextbox,
  openTensionTrends,
  saveTensionSheet,
  tapButton,
};
