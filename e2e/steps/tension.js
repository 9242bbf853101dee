const {expect} = require('@playwright/test');
const {fillFields, getField, tapButton, tapTab} = require('./controls');

const submitForm = async (page, openButtonName, textByLabel) => {
  await tapButton(page, openButtonName);
  await fillFields(page, textByLabel);
  await tapButton(page, 'Save');
  await expect(getField(page, 'Date')).toBeHidden();
};

/** Starts and ends on a component's page: `{Reading: '30', Date: '1 May 2025'}`. */
const addTension = (page, textByLabel) =>
  submitForm(page, 'Add tension', textByLabel);

/** Starts and ends on the Rig tab or the trends: `{'Port V1': '30'}`. */
const saveTensionSheet = (page, textByLabel) =>
  submitForm(page, 'Tension sheet', textByLabel);

const openTensionTrends = async page => {
  await tapTab(page, 'History');
  await tapTab(page, 'Tension');
};

module.exports = {addTension, openTensionTrends, saveTensionSheet};
