const {expect} = require('@playwright/test');
const {getField, submitForm, tapTab} = require('./controls');

const submitReadings = async (page, openButtonName, textByLabel) => {
  await submitForm(page, openButtonName, textByLabel);
  await expect(getField(page, 'Date')).toBeHidden();
};

/** Starts and ends on a component's page: `{Reading: '30', Date: '1 May 2025'}`. */
const addTension = (page, textByLabel) =>
  submitReadings(page, 'Add tension', textByLabel);

/** Starts and ends on the Rig tab or the trends: `{'Port V1': '30'}`. */
const saveTensionSheet = (page, textByLabel) =>
  submitReadings(page, 'Tension sheet', textByLabel);

const openTensionTrends = async page => {
  await tapTab(page, 'History');
  await tapTab(page, 'Tension trends');
};

module.exports = {addTension, openTensionTrends, saveTensionSheet};
