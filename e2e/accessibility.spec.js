const fs = require('node:fs');
const {readSampleIds, showScreen} = require('./steps/screens');
const {expectAccessible} = require('./support/accessibility');
const {openApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const LIGHT_BACKGROUND = 'rgb(255, 255, 255)';
// Installing the sample takes longer than checking a screen.
const SCREENS_PER_TEST = 8;

// Node cannot import the screens, so their names are read from the source.
const [, screenEntries] = fs
  .readFileSync(require.resolve('../app/screens.ts'), 'utf8')
  .match(/const screens: Screens = \{([^}]+)\}/);
const screenNames = screenEntries
  .match(/(?<=^ +)\w+/gm)
  .filter(name => name !== 'Recovery');

const expectAccessibleInBothThemes = async page => {
  const background = page.locator('main');
  await page.emulateMedia({colorScheme: 'light'});
  await expect(background).toHaveCSS('background-color', LIGHT_BACKGROUND);
  await expectAccessible(page);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(background).not.toHaveCSS('background-color', LIGHT_BACKGROUND);
  await expectAccessible(page);
};

test('no serious axe violation on Recovery', async ({page}) => {
  await openApp(page, {fault: 'readError'});
  await expectAccessibleInBothThemes(page);
});

for (let index = 0; index < screenNames.length; index += SCREENS_PER_TEST) {
  const batch = screenNames.slice(index, index + SCREENS_PER_TEST);
  test(`no serious axe violation on ${batch.join(', ')}`, async ({
    page,
    topScreen,
  }) => {
    await openApp(page, {sample: 'usual'});
    const sampleIds = await readSampleIds(page);
    for (const screenName of batch) {
      await test.step(screenName, async () => {
        await showScreen(page, screenName, sampleIds);
        await expect(topScreen).toHaveAttribute('data-screen', screenName);
        await expectAccessibleInBothThemes(page);
      });
    }
  });
}
