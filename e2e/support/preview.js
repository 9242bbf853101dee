const LAUNCH_TIMEOUT_MS = 120_000;

const waitForLaunch = page =>
  page.locator('[data-top-screen=true]').waitFor({timeout: LAUNCH_TIMEOUT_MS});

/** `query` holds the preview's URL parameters, such as `{sample: 'usual'}`. */
const openApp = async (page, query = {}) => {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await waitForLaunch(page);
};

/** Kills and restarts the app. Stored records and files remain. */
const restartApp = async page => {
  await page.reload();
  await waitForLaunch(page);
};

/** `name` is one of the faults in dev/faults.ts. A restart resets it. */
const setFault = (page, name, isEnabled = true) =>
  page.evaluate(args => window.preview.setFault(...args), [name, isEnabled]);

const pressHardwareBack = page => page.keyboard.press('Escape');

module.exports = {openApp, restartApp, setFault, pressHardwareBack};
