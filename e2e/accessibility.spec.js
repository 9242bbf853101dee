const fs = require('node:fs');
const {readSampleIds, showScreen} = require('./steps/screens');
const {expectAccessible} = require('./support/accessibility');
const {openApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const LIGHT_BACKGROUND = 'rgb(255, 255, 255)';

// Node cannot import the screens, so their names are read from the source.
const [, screenEntries] = fs
  .readFileSync(require.resolve('../app/screens.ts'), 'utf8')
  .match(/const screens: Screens = \{([^}]+)\}/);
const screenNames = screenEntries.match(/(?<=^ +)\w+/gm);

for (const screenName of screenNames) {
  test(`${screenName} has no serious axe violation in either theme`, async ({
    page,
    topScreen,
  }) => {
    await openApp(page, {sample: 'usual'});
    await showScreen(page, screenName, await readSampleIds(page));
    await expect(topScreen).toHaveAttribute('data-screen', screenName);
    await expectAccessible(page);

    await page.emulateMedia({colorScheme: 'dark'});
    await expect(page.locator('main')).not.toHaveCSS(
      'background-color',
      LIGHT_BACKGROUND,
    );
    await expectAccessible(page);
  });
}
