const LAUNCH_TIMEOUT_MS = 120_000;
const BAR_ICON_COUNT = 7;

const waitForLaunch = async page => {
  await page
    .locator('[data-top-screen=true]')
    .waitFor({timeout: LAUNCH_TIMEOUT_MS});
  // A phone has the bars' icons and the icon font from the start.
  await page
    .locator('img[src*="/icons/"]')
    .nth(BAR_ICON_COUNT - 1)
    .waitFor({state: 'attached'});
  await page.evaluate(() => document.fonts.load('1em antoutline'));
};

/** `query` holds the preview's URL parameters, such as `{sample: 'usual'}`. */
const openApp = async (page, query = {}) => {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await waitForLaunch(page);
};

/** Lets a write in progress finish, then kills and restarts the app. */
const restartApp = async page => {
  await page.waitForFunction(() => !window.preview.device.storage.isWriting());
  await page.reload();
  await waitForLaunch(page);
};

/** `name` is one of the faults in dev/faults.ts. A restart resets it. */
const setFault = (page, name, isEnabled = true) =>
  page.evaluate(args => window.preview.setFault(...args), [name, isEnabled]);

const pressHardwareBack = page => page.keyboard.press('Escape');

module.exports = {openApp, restartApp, setFault, pressHardwareBack};
