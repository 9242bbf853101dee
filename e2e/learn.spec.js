const {tapTab} = require('./steps/controls');
const {
  expectPosition,
  jumpToItem,
  runGoodPreSail,
  startChecklist,
} = require('./steps/inspections');
const {addFirstBoat} = require('./steps/boats');
const {expectAccessible} = require('./support/accessibility');
const {openApp, pressHardwareBack} = require('./support/preview');
const {test, expect} = require('./support/test');

const openArticle = async (page, title) => {
  await tapTab(page, 'Learn');
  await page.getByRole('button', {name: title}).tap();
};

const searchTitles = async (page, query) => {
  await tapTab(page, 'Learn');
  await page.getByRole('textbox', {name: 'Search titles'}).fill(query);
};

const expectHeading = (page, name) =>
  expect(page.getByRole('heading', {name})).toBeVisible();

test.beforeEach(({page}) => openApp(page));

test('reads an article, with its drawing and sources, with no boat', async ({
  page,
  topScreen,
}) => {
  await openArticle(page, 'Swage inspection');
  await expect(page.getByRole('img', {name: 'Four swages'})).toBeVisible();
  await expect(topScreen).toContainText('Good Old Boat');
  await expect(topScreen).toContainText('No rigger has reviewed this article');
  await expectAccessible(page);
});

test('searches titles whatever the case and accents', async ({
  page,
  topScreen,
}) => {
  await searchTitles(page, 'BÓTTLESCREW');
  await expect(topScreen.getByRole('button', {name: ':'})).toHaveText([
    /^Rig anatomy/,
  ]);
  await expectAccessible(page);
});

test('offers every article when no title matches', async ({page}) => {
  await searchTitles(page, 'diesel');
  await page.getByRole('button', {name: 'Show all articles'}).tap();
  await expect(page.getByRole('button', {name: 'Winter care'})).toBeVisible();
});

test('follows a link to another article and comes back', async ({page}) => {
  await openArticle(page, 'Swage inspection');
  await page.getByRole('link', {name: 'dye penetrant'}).tap();
  await expectHeading(page, 'Dye penetrant testing');
  await pressHardwareBack(page);
  await expectHeading(page, 'Swage inspection');
});

test('goes from a checklist item to its article and back to an item', async ({
  page,
}) => {
  await addFirstBoat(page);
  await startChecklist(page, 'Seasonal Inspection');
  await jumpToItem(page, 'Lower swages under magnification');
  await page.getByRole('button', {name: 'Swage inspection'}).tap();
  await page.getByRole('button', {name: 'Swage straightness and grip'}).tap();
  await expectPosition(page, '16 of 40');
});

test('runs an inspection and reads an article with the network cut', async ({
  page,
  context,
}) => {
  const failedUrls = [];
  page.on('requestfailed', request => failedUrls.push(request.url()));
  await context.setOffline(true);

  await addFirstBoat(page);
  await runGoodPreSail(page);
  await pressHardwareBack(page);
  await openArticle(page, 'Chainplate failures');

  await expect(page.getByRole('img', {name: 'A chainplate'})).toBeVisible();
  expect(failedUrls).toEqual([]);
});
