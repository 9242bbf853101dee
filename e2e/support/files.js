const fs = require('node:fs/promises');
const {extractText} = require('unpdf');

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Taps `button`, and resolves to the file that the app then shares or saves. */
const downloadFile = async button => {
  const [download] = await Promise.all([
    button.page().waitForEvent('download', {timeout: DOWNLOAD_TIMEOUT_MS}),
    button.tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await fs.readFile(await download.path()),
  };
};

/** Taps `button`, and gives a file to the camera or picker that it opens. */
const chooseFile = async (
  button,
  {name, buffer, mimeType = 'application/octet-stream'},
) => {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.tap(),
  ]);
  await fileChooser.setFiles({name, buffer, mimeType});
};

/** Resolves to each page's text, with runs of whitespace as one space. */
const readPdfPages = async buffer => {
  const {text: pageTexts} = await extractText(new Uint8Array(buffer));
  return pageTexts.map(pageText => pageText.replace(/\s+/g, ' '));
};

const readPdfText = async buffer => (await readPdfPages(buffer)).join(' ');

module.exports = {downloadFile, chooseFile, readPdfPages, readPdfText};
