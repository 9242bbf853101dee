const {version} = require('../package.json');
const {tapButton, tapRadio} = require('./steps/controls');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp} = require('./support/preview');
const {test, expect} = require('./support/test');

const TEXT_COLORS = {light: 'rgb(22, 25, 29)', dark: 'rgb(244, 245, 247)'};

const expectTheme = (page, theme) =>
  expect(page.getByRole('heading', {name: 'Know your rig'})).toHaveCSS(
    'color',
    TEXT_COLORS[theme],
  );

test.beforeEach(({page}) => openApp(page));

test('the theme follows the system by default', async ({page}) => {
  await expectTheme(page, 'light');
  await page.emulateMedia({colorScheme: 'dark'});
  await expectTheme(page, 'dark');
});

test('a chosen theme survives a restart', async ({page}) => {
  await tapButton(page, 'Settings');
  await tapRadio(page, 'Dark');
  await expectAccessible(page);
  await restartApp(page);
  await expectTheme(page, 'dark');
});

test('About gives the version and the limits of the guidance', async ({
  page,
  topScreen,
}) => {
  await tapButton(page, 'Settings');
  await page.getByRole('button', {name: 'About Stayward'}).tap();
  await expect(topScreen.getByText(`Version ${version}`)).toBeVisible();
  await expect(
    topScreen.getByText('not been reviewed by a rigger'),
  ).toBeVisible();
  await expectAccessible(page);
});
