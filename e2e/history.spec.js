const {addFirstBoat} = require('./steps/boats');
const {findComponentRow, openComponent} = require('./steps/components');
const {fillField, tapButton, tapRadio, tapTab} = require('./steps/controls');
const {
  finishInspection,
  jumpToItem,
  rateItem,
  runPreSailWithDefect,
  startChecklist,
} = require('./steps/inspections');
const {exportPdf} = require('./steps/reports');
const {openTensionTrends} = require('./steps/tension');
const {expectAccessible} = require('./support/accessibility');
const {openApp, pressHardwareBack, setFault} = require('./support/preview');
const {test, expect} = require('./support/test');

const PORT_LOWER = 'Port D1F (forward lower)';

const openHistory = page => tapTab(page, 'History');

const getEntries = page =>
  page.getByRole('button').filter({hasText: '3 May 2026'});

const closeReport = async page => {
  await page.getByRole('button', {name: 'Export PDF'}).waitFor();
  await pressHardwareBack(page);
};

const startCorrection = async (page, note) => {
  await tapButton(page, 'Add correction');
  await fillField(page, 'Correction', note);
};

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2026-05-03T10:00:00Z');
  await openApp(page);
  await addFirstBoat(page);
});

test('an empty History leads to the Inspect tab', async ({page}) => {
  await openHistory(page);

  await tapButton(page, 'Start an inspection');

  await expect(
    page.getByRole('tab', {name: 'Inspect', selected: true}),
  ).toBeVisible();
});

test('History filters by checklist, and quick ratings have their own filter', async ({
  page,
}) => {
  await openComponent(page, PORT_LOWER);
  await tapButton(page, 'Quick rate');
  await rateItem(page, 'Good');
  await tapButton(page, 'Save');
  await page.getByRole('button', {name: 'Add tension'}).waitFor();
  await pressHardwareBack(page);
  await runPreSailWithDefect(page);
  await closeReport(page);
  await openHistory(page);
  await expect(getEntries(page)).toHaveText([/^Pre-Sail/, /^Quick rate/]);
  await expectAccessible(page);

  await tapRadio(page, 'Pre-Sail');
  await expect(getEntries(page)).toHaveText([/1 of 15 checked.*1 Poor/]);
  await tapRadio(page, 'Quick ratings');
  await expect(getEntries(page)).toHaveText([/Port D1F.*Good/]);
});

test('a correction is printed beside its item', async ({page}) => {
  await runPreSailWithDefect(page, {note: 'Snag'});
  await startCorrection(page, 'It was the aft lower');
  await page.getByRole('button', {name: 'Item:'}).tap();
  await expectAccessible(page);
  await page.getByRole('radio', {name: '8. Shrouds'}).tap();
  await tapButton(page, 'Save');

  const {pages, text} = await exportPdf(page);

  expect(pages[0]).toContain('Corrected on 3 May 2026');
  expect(text).toContain(
    '3 May 2026 8. Shrouds: Poor Snag It was the aft lower',
  );
});

test('History marks a corrected inspection', async ({page}) => {
  await runPreSailWithDefect(page);
  await startCorrection(page, 'It was the aft lower');
  await tapButton(page, 'Save');
  await closeReport(page);

  await openHistory(page);

  await expect(getEntries(page)).toHaveText([/Corrected/]);
});

test('a correction can also re-rate the component', async ({page}) => {
  await runPreSailWithDefect(page);
  await startCorrection(page, 'Wrong wire');
  await page.getByRole('checkbox', {name: 'Also re-rate'}).tap();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Choose a component'}).tap();
  await page.getByRole('radio', {name: PORT_LOWER}).first().tap();
  await tapButton(page, 'Save');
  await rateItem(page, 'Good');
  await tapRadio(page, 'Entered by mistake');
  await tapButton(page, 'Save');
  await closeReport(page);

  await tapTab(page, 'Rig');

  await expect(await findComponentRow(page, PORT_LOWER)).toHaveAccessibleName(
    /, Good,/,
  );
});

test('a reading marked as mistaken stays in the report and leaves the trends', async ({
  page,
}) => {
  await startChecklist(page, 'Annual Deep Inspection');
  await jumpToItem(page, 'Tension readings');
  await fillField(page, 'Port V1', '3');
  await fillField(page, 'Starboard V1', '30');
  await finishInspection(page);
  await startCorrection(page, 'Dropped a zero');
  await page.getByRole('checkbox', {name: 'Mark a reading as mistaken'}).tap();
  await page.getByRole('checkbox', {name: 'Port V1'}).tap();
  await tapButton(page, 'Save');

  const {text} = await exportPdf(page);
  expect(text).toContain('Port V1 3 gauge units');
  expect(text).toContain('Marked as mistaken: Port V1, 3 gauge units');

  await closeReport(page);
  await openTensionTrends(page);
  await expect(page.getByRole('img', {name: '1 reading,'})).toBeVisible();
});

test('a PDF saved before a correction is not offered again', async ({page}) => {
  await runPreSailWithDefect(page);
  await setFault(page, 'shareUnavailable');
  await tapButton(page, 'Export PDF');
  await page.getByRole('button', {name: 'Share again'}).waitFor();

  await startCorrection(page, 'It was the aft lower');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', {name: 'Export PDF'})).toBeVisible();
});
