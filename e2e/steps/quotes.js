const {downloadFile} = require('../support/files');
const {restartApp} = require('../support/preview');
const {getRow, submitForm, tapButton, tapTab} = require('./controls');

/** `section` is `Catalog` or `Quotes`. */
const openParts = async (page, section) => {
  await tapTab(page, 'Parts');
  await tapTab(page, section);
};

const addPart = (page, textByLabel, radioNames) =>
  submitForm(
    page,
    'Add part',
    {'Part name': 'Rigging screw', 'Unit price': '120.00', ...textByLabel},
    radioNames,
  );

const startQuote = async page => {
  await openParts(page, 'Quotes');
  await tapButton(page, 'New quote');
};

const getLineInput = (page, label, description) =>
  page.getByRole('textbox', {name: `${label}, ${description}`});

const getTotal = page => page.getByRole('status').filter({hasText: 'Total'});

const exportEstimate = async page => {
  await tapButton(page, 'Estimate');
  return downloadFile(page.getByRole('button', {name: 'Export PDF'}));
};

/** Creates the first quote, writes `lines` into its storage row and reopens it. */
const openQuoteWithLines = async (page, lines) => {
  await startQuote(page);
  await restartApp(page);
  await page.evaluate(async storedLines => {
    const {storage} = window.preview.device;
    const key = 'quotes/0';
    const [quote] = JSON.parse((await storage.getMany([key]))[key]);
    await storage.setMany({
      [key]: JSON.stringify([{...quote, lines: storedLines}]),
    });
  }, lines);
  await restartApp(page);
  await openParts(page, 'Quotes');
  await getRow(page, 'Untitled quote').tap();
};

module.exports = {
  addPart,
  exportEstimate,
  getLineInput,
  getTotal,
  openParts,
  openQuoteWithLines,
  startQuote,
};
