const {downloadFile, readPdfPages} = require('../support/files');
const {tapTab} = require('./controls');

/** Starts on a document's preview. Resolves to the shared file and its text. */
const exportPdf = async (page, buttonName = 'Export PDF') => {
  const file = await downloadFile(page.getByRole('button', {name: buttonName}));
  const pages = await readPdfPages(file.buffer);
  return {...file, pages, text: pages.join(' ')};
};

/** Opens the newest History entry that contains `text`. */
const openReport = async (page, text) => {
  await tapTab(page, 'History');
  await page.getByRole('button').filter({hasText: text}).first().tap();
  await page.getByRole('button', {name: 'Export PDF'}).waitFor();
};

module.exports = {exportPdf, openReport};
