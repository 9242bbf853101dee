const {
  addFirstBoat,
  chooseSpreaders,
  goToStep,
  saveBoat,
  tapInSwitcher,
} = require('./steps/boats');
const {openComponent} = require('./steps/components');
const {fillField, tapButton, tapTab} = require('./steps/controls');
const {
  finishInspection,
  jumpToItem,
  rateItem,
  rateItems,
  recordDefect,
  runGoodPreSail,
  runPreSailWithDefect,
  startInsuranceChecklist,
} = require('./steps/inspections');
const {FORM_TITLE, pasteForm} = require('./steps/insurerForms');
const {exportPdf, openReport} = require('./steps/reports');
const {expectAccessible} = require('./support/accessibility');
const {openApp, pressHardwareBack, restartApp} = require('./support/preview');
const {test, expect} = require('./support/test');

const PORT_LOWER = 'Port D1F (forward lower)';

const runOwnersForm = async page => {
  await pasteForm(page);
  await tapButton(page, 'Save');
  await startInsuranceChecklist(page, FORM_TITLE);
  await rateItem(page, 'Sound');
  await rateItem(page, 'Defective');
  await finishInspection(page);
};

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2026-05-03T10:00:00Z');
  await openApp(page);
  await addFirstBoat(page, {name: 'S/V R&R', installDate: '10 years ago'});
});

test('a pre-sail check exports a PDF whose first page describes the rig', async ({
  page,
}) => {
  await runGoodPreSail(page);
  await expectAccessible(page);

  const {name, pages} = await exportPdf(page);

  expect(name).toBe('S-V R&R - Pre-Sail Quick Check - 2026-05-03.pdf');
  expect(pages[0]).toContain('Inspected on 3 May 2026');
  expect(pages[0]).toContain('Rig age 10.0 years');
  expect(pages[0]).toContain('15 of 15 checked');
  expect(pages[0]).toContain('Age unknown: 10 chainplates');
  expect(pages[0]).toContain('From astern');
});

test('a boat name and a note print as typed', async ({page}) => {
  await runPreSailWithDefect(page, {note: 'crack <2 mm <b>deep</b> &amp;'});

  const {text} = await exportPdf(page);

  expect(text).toContain('S/V R&R');
  expect(text).toContain('crack <2 mm <b>deep</b> &amp;');
});

test('the insurance checklist exports as a form', async ({page}) => {
  await startInsuranceChecklist(page);
  await rateItems(page, 2, 'Pass');
  await jumpToItem(page, 'Forestay');
  await recordDefect(page, {rating: 'Attention', component: 'Forestay'});
  await jumpToItem(page, 'Lower shrouds \\(D1\\)');
  await recordDefect(page, {rating: 'Fail', component: PORT_LOWER});
  await finishInspection(page);

  const {pages, text} = await exportPdf(page);

  expect(pages[0]).toContain('Vessel and policy');
  expect(pages[0]).toContain('2 Pass 1 Attention 1 Fail 0 N/A 40 Not checked');
  expect(text).toContain('C. Stays Item Pass Attention Fail N/A Not checked');
  expect(text).toContain(`Defects Finding 1: ${PORT_LOWER} Fail`);
  expect(text).toContain('Areas not seen Not checked: A3');
  expect(text).toMatch(/Declaration .* Inspector’s signature/);
});

test("an owner's form exports with the insurer's sections, numbers and words", async ({
  page,
}) => {
  await runOwnersForm(page);

  const {text} = await exportPdf(page);

  expect(text).toContain('Standing rigging inspection for Harbour Mutual');
  expect(text).toContain('A. Hull Item Sound Monitor Defective');
  expect(text).toContain('A1 Chainplates free of cracks Sound');
  expect(text).toContain('B1 Turnbuckles locked Defective');
  expect(text).toContain('B2 Swages Not checked');
});

test("last year's body is unchanged after renames, replacements, removals and a form edit", async ({
  page,
}) => {
  await runOwnersForm(page);
  const [expectedBody] = (await exportPdf(page)).text.split('Addendum');
  await page.clock.setSystemTime('2027-05-03T10:00:00Z');
  await restartApp(page);

  await openComponent(page, PORT_LOWER);
  await tapButton(page, 'Edit');
  await fillField(page, 'Label', 'Front lower');
  await tapButton(page, 'Save');
  await tapButton(page, 'Replace');
  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Replace');
  await page.getByRole('button', {name: 'Quick rate'}).waitFor();
  await pressHardwareBack(page);
  await tapInSwitcher(page, 'Edit S/V R&R');
  await goToStep(page, 'Rig type');
  await goToStep(page, 'Masts and spreaders');
  await chooseSpreaders(page, [1]);
  await goToStep(page, 'Review');
  await saveBoat(page);
  await tapTab(page, 'Inspect');
  await tapButton(page, `Edit ${FORM_TITLE}`);
  await page.getByRole('button', {name: 'Edit details'}).tap();
  await fillField(page, 'Word for failed', 'Renew');
  await tapButton(page, 'Next');
  await tapButton(page, 'Save');
  await openReport(page, FORM_TITLE);

  const [body, addendum] = (await exportPdf(page)).text.split('Addendum');
  expect(body).toBe(expectedBody);
  expect(addendum).toContain(`3 May 2027 ${PORT_LOWER} Replaced`);
  expect(addendum).toContain('Port D2 (intermediate) Removed from the rig');
});

test('details entered from a report are appended to it with their date', async ({
  page,
}) => {
  await runPreSailWithDefect(page);
  await page.getByRole('button', {name: 'Add boat details'}).tap();
  await fillField(page, 'Hull number', 'ABC123');
  await fillField(page, 'Inspector name', 'A. Owner');
  await page.getByRole('checkbox', {name: 'This person did'}).tap();
  await expectAccessible(page);
  await tapButton(page, 'Save');

  const [body, addendum] = (await exportPdf(page)).text.split('Addendum');

  expect(body).not.toContain('ABC123');
  expect(addendum).toContain('3 May 2026 Hull number ABC123');
  expect(addendum).toContain('Inspected by A. Owner.');
});

test.describe('with boat details', () => {
  test.beforeEach(async ({page}) => {
    await tapButton(page, 'Rig summary');
    await page.getByRole('button', {name: 'Add boat details'}).tap();
    await fillField(page, 'Hull number', 'ABC123');
    await fillField(page, 'Insurer’s age limit in years', '10');
    await fillField(page, 'Inspector name', 'A. Owner');
    await tapButton(page, 'Save');
    await page.getByRole('button', {name: 'Edit boat details'}).waitFor();
  });

  test("the rig summary shows the insurer's age limit", async ({page}) => {
    await expectAccessible(page);

    const {name, pages} = await exportPdf(page);

    expect(name).toBe('S-V R&R - Rig Summary - 2026-05-03.pdf');
    expect(pages[0]).toContain('At or past the insurer’s age limit: 10 stays');
  });

  test('the next report has them on its first page', async ({page}) => {
    await pressHardwareBack(page);
    await runPreSailWithDefect(page);

    const {pages} = await exportPdf(page);

    expect(pages[0]).toContain('Hull number ABC123');
    expect(pages[0]).toContain('Inspected by A. Owner');
  });

  test('a year that is not one is refused and keeps its text', async ({
    page,
    topScreen,
  }) => {
    await tapButton(page, 'Edit boat details');
    await fillField(page, 'Year built', '88');
    await tapButton(page, 'Save');

    await expect(topScreen.getByText(/1800 to 2027/)).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'Year built'})).toHaveValue(
      '88',
    );
  });
});
