const {addFirstBoat} = require('./steps/boats');
const {openComponent} = require('./steps/components');
const {
  getButton,
  getRow,
  submitForm,
  tapButton,
  tapCheckbox,
} = require('./steps/controls');
const {
  finishInspection,
  jumpToItem,
  PORT_D1F,
  rateItem,
  recordDefect,
  runPreSailWithDefect,
  startChecklist,
} = require('./steps/inspections');
const {addPart, exportEstimate, openParts} = require('./steps/quotes');
const {expectAccessible} = require('./support/accessibility');
const {readPdfText} = require('./support/files');
const {openApp, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime(new Date('2027-05-03T12:00:00Z'));
  await openApp(page);
});

const openDue = async (page, installDate) => {
  await addFirstBoat(page, {installDate});
  await tapButton(page, 'What is due');
};

test('a finding becomes a quote and then a PDF', async ({page}) => {
  await addFirstBoat(page, {installDate: 'Jun 2020'});
  await openComponent(page, 'Port D1F (forward lower)');
  await submitForm(page, 'Edit', {
    Diameter: '8',
    'Pin-to-pin length': '6.2',
    'Pin size': '1/2',
  });
  await page.getByRole('button', {name: 'Quick rate'}).waitFor();
  await tapButton(page, 'Back');
  await openParts(page, 'Catalog');
  await addPart(page, {'Part name': 'Made-up shroud', Size: '8mm'}, ['Lower']);
  await runPreSailWithDefect(page);
  await restartApp(page);

  await tapButton(page, 'What is due');
  await expect(getRow(page, 'Open findings: 1 Poor')).toBeVisible();
  await tapButton(page, 'Quote replacements');
  await page.getByRole('checkbox', {name: 'The other side is ticked'}).tap();
  await expectAccessible(page);
  await tapButton(page, 'Create quote');
  await getRow(page, 'Use £120.00: Made-up shroud').tap();

  const {name, buffer} = await exportEstimate(page);
  const text = await readPdfText(buffer);
  expect(name).toBe(
    'Petrel - Owner’s Estimate - Replacements - 2027-05-03.pdf',
  );
  expect(text).toContain(
    'Lower, 1x19 wire, 8 mm, 6.2 m pin to pin, 1/2 in pin Port D1F 1 £120.00',
  );
  expect(text).toContain('Starboard D1F 1 No price');
  expect(text).toContain('Total so far £120.00 3 lines have no price');
});

test('the years ahead name what reaches end of life and when', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await openDue(page, 'Jun 2020');
  await expect(
    getRow(page, '10 stays: end of life May 2032. 5.1 years left'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('the overdue row lists its components', async ({page}) => {
  await openDue(page, '2010');
  await page.getByRole('heading', {name: 'The years ahead'}).waitFor();
  await getRow(page, 'Overdue: 10 stays').tap();
  await expect(getRow(page, 'Overdue by 5.3 years')).toHaveCount(10);
});

test('an insurer’s limit shows without making anything overdue', async ({
  page,
  topScreen,
}) => {
  await openDue(page, 'Jan 2017');
  await getRow(page, 'Insurer’s age limit').tap();
  await page.getByRole('textbox', {name: 'age limit'}).fill('10');
  await tapButton(page, 'Save');
  await expect(topScreen).toContainText('Reached by 10 stays, from Dec 2026.');
  await expect(topScreen).not.toContainText('Overdue');
});

test('an inspection that was never done is due now', async ({page}) => {
  await openDue(page);
  await expect(getRow(page, 'Due now')).toContainText([
    'Seasonal Inspection',
    'Annual Deep Inspection',
  ]);
});

test('a mostly skipped inspection stays due', async ({page}) => {
  await addFirstBoat(page);
  await startChecklist(page, 'Annual Deep Inspection');
  await rateItem(page, 'Good');
  await finishInspection(page);
  await restartApp(page);
  await tapButton(page, 'What is due');
  await expect(getRow(page, 'Annual Deep Inspection')).toContainText(
    /1 of 48 checked: too few to move the due date.*Due now/,
  );
});

test.describe('an unfinished inspection', () => {
  const expectAlertOnRigAndDue = async (page, text) => {
    await restartApp(page);
    await expect(getButton(page, text)).toBeVisible();
    await tapButton(page, 'What is due');
    await page.getByRole('heading', {name: 'The years ahead'}).waitFor();
    await expect(getButton(page, text)).toBeVisible();
  };

  test.beforeEach(async ({page}) => {
    await addFirstBoat(page);
    await startChecklist(page);
    await jumpToItem(page, 'Shrouds');
  });

  test('counts a defect that names no component', async ({page}) => {
    await rateItem(page, 'Poor');
    await expectAlertOnRigAndDue(page, '1 defect in an unfinished inspection');
  });

  test('counts each component that one item names', async ({page}) => {
    await recordDefect(page, {component: PORT_D1F});
    await tapCheckbox(page, 'Starboard D1F (forward lower)');
    await expectAlertOnRigAndDue(page, '2 defects in an unfinished inspection');
  });
});
