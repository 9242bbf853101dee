const {addFirstBoat} = require('./steps/boats');
const {fillField, getButton, tapButton, tapTab} = require('./steps/controls');
const {
  expectPosition,
  finishInspection,
  rateItem,
  recordDefect,
  startInsuranceChecklist,
} = require('./steps/inspections');
const {FORM_TITLE, pasteForm} = require('./steps/insurerForms');
const {expectAccessible} = require('./support/accessibility');
const {downloadFile, readPdfText} = require('./support/files');
const {openApp, pressHardwareBack} = require('./support/preview');
const {test, expect} = require('./support/test');

const getItemRows = page => page.getByRole('button', {name: /Covers/});

const reopenSavedForm = async page => {
  await tapButton(page, 'Save');
  await tapButton(page, `Edit ${FORM_TITLE}`);
};

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
});

test('runs and exports a pasted form in its own words', async ({page}) => {
  await pasteForm(page);
  await tapButton(page, /^B1 Turnbuckles/);
  await page.getByRole('checkbox', {name: 'Turnbuckle'}).tap();
  await expectAccessible(page);
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');

  await startInsuranceChecklist(page, FORM_TITLE);
  await rateItem(page, 'Sound');
  await expectPosition(page, '2 of 3');
  await recordDefect(page, {
    rating: 'Defective',
    component: 'Port D1F (forward lower), turnbuckle',
  });
  await finishInspection(page);

  const {buffer} = await downloadFile(getButton(page, 'Export PDF'));
  const pdfText = await readPdfText(buffer);
  for (const expectedText of [
    'Harbour Mutual',
    'B. Deck',
    'Chainplates free of cracks',
    'Defective',
    'I looked at every item myself.',
  ]) {
    expect(pdfText).toContain(expectedText);
  }
});

test('keeps the order chosen in review', async ({page}) => {
  await pasteForm(page);
  await tapButton(page, 'Move up: B2 Swages');
  await reopenSavedForm(page);
  await expect(getItemRows(page)).toHaveText([/^A1/, /^B2/, /^B1/]);
  await expectAccessible(page);
});

test('adds a line that was left out', async ({page}) => {
  await pasteForm(page);
  await tapTab(page, '1 line left out');
  await tapButton(page, /^Add as an item/);
  await expect(getItemRows(page).last()).toContainText('Please check');
});

test('adds a typed item at a chosen position', async ({page}) => {
  await pasteForm(page);
  await tapButton(page, 'Add item');
  await fillField(page, 'Wording', 'Toggles');
  await fillField(page, 'Position in the list', '2');
  await tapButton(page, 'Done');
  await expect(getItemRows(page)).toHaveText([/^A1/, /^Toggles/, /^B1/, /^B2/]);
});

test('appends a second paste', async ({page}) => {
  await pasteForm(page);
  await tapButton(page, /Edit details or paste more/);
  await fillField(page, 'More checklist text', 'C1 Tangs');
  await tapButton(page, 'Next');
  await expect(getItemRows(page)).toHaveText([/^A1/, /^B1/, /^B2/, /^C1/]);
});

test('undoes the removal of an item', async ({page}) => {
  await pasteForm(page);
  await tapButton(page, /^B2 Swages/);
  await tapButton(page, 'Remove item');
  await expect(getItemRows(page)).toHaveCount(2);
  await tapButton(page, 'Undo');
  await expect(getItemRows(page)).toHaveCount(3);
});

test('refuses 301 items and keeps the pasted text', async ({
  page,
  topScreen,
}) => {
  const checklistText = '- Swages\n'.repeat(301);
  await pasteForm(page, checklistText);
  await fillField(page, 'Insurer', 'Harbour Mutual Ltd');
  await expect(topScreen).toContainText('A form holds up to 300 items');
  await expect(page.getByRole('textbox', {name: 'Checklist text'})).toHaveValue(
    checklistText,
  );
});

test('refuses one word for two ratings', async ({page, topScreen}) => {
  await pasteForm(page);
  await tapButton(page, /Edit details or paste more/);
  await fillField(page, 'Word for failed', ' sound');
  await tapButton(page, 'Next');
  await expect(topScreen).toContainText('Each rating needs a word of its own');
});

test('asks before Back discards a reviewed paste', async ({page}) => {
  await pasteForm(page);
  await expect(getItemRows(page)).toHaveCount(3);
  await pressHardwareBack(page);
  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

test('deletes a saved form', async ({page}) => {
  await pasteForm(page);
  await reopenSavedForm(page);
  await tapButton(page, 'Delete form');
  await tapButton(page, 'Delete');
  await expect(getButton(page, 'Add your insurer’s form')).toBeVisible();
  await expect(getButton(page, `Edit ${FORM_TITLE}`)).toHaveCount(0);
});
