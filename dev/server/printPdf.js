const {chromium} = require('playwright-core');
const {findChromium} = require('./findChromium');

const POINTS_PER_INCH = 72;

/** `paper` is in points. As on Android, margins come from the `@page` rule. */
const printPdf = async (html, paper) => {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({
      offline: true,
      javaScriptEnabled: false,
    });
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
      // iOS prints no CSS backgrounds before version 16.4.
      printBackground: false,
    });
  } finally {
    await browser.close();
  }
};

module.exports = {printPdf};
