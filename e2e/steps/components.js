const {expect} = require('@playwright/test');
const {getButton, tapTab} = require('./controls');

const PORT_V1 = 'Port V1 (cap shroud)';

const escapeRegExp = text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** Scrolls a virtualized list down until it has rendered `locator`. */
const scrollUntilVisible = async (page, locator) => {
  const {width, height} = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    if ((await locator.count()) === 0) {
      await page.mouse.wheel(0, height / 2);
    }
    await locator.first().scrollIntoViewIfNeeded({timeout: 500});
  }).toPass({intervals: [50], timeout: 40000});
};

/** `name` is the full name: `Port D1F (forward lower), swage`. */
const findComponentRow = async (page, name) => {
  await tapTab(page, 'List');
  const statusWords = 'Good|Fair|Poor|Pass|Attention|Fail|Overdue|Not rated';
  const row = page.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(name)}, (${statusWords}),`),
  });
  await scrollUntilVisible(page, row);
  return row;
};

/** Starts on the Rig tab, and takes two taps. */
const openComponent = async (page, name) => {
  await (await findComponentRow(page, name)).tap();
  await expect(getButton(page, 'Quick rate')).toBeVisible();
};

module.exports = {findComponentRow, openComponent, PORT_V1, scrollUntilVisible};
