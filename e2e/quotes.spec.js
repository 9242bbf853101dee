const {addAnotherBoat, addFirstBoat} = require('./steps/boats');
const {
  fillField,
  getRow,
  submitForm,
  tapButton,
  tapRadio,
} = require('./steps/controls');
const {
  addPart,
  exportEstimate,
  getLineInput,
  getTotal,
  openParts,
  openQuoteWithLines,
  startQuote,
} = require('./steps/quotes');
const {expectAccessible} = require('./support/accessibility');
const {readPdfText} = require('./support/files');
const {openApp, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
});

const quoteCatalogPart = async (page, textByLabel) => {
  await startQuote(page);
  await tapButton(page, 'From catalog');
  await addPart(page, textByLabel);
  await getRow(page, 'Rigging screw').tap();
};

test('two of a 120.00 part total 240.00, also after the part is deleted', async ({
  page,
}) => {
  await quoteCatalogPart(page);
  await getLineInput(page, 'Quantity', 'Rigging screw').fill('2');
  await expect(getTotal(page)).toHaveText('Total£240.00');

  await tapButton(page, 'Back');
  await openParts(page, 'Catalog');
  await getRow(page, 'Rigging screw').tap();
  await tapButton(page, 'Delete part');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('heading', {name: 'No parts yet'})).toBeVisible();

  await openParts(page, 'Quotes');
  await getRow(page, 'Untitled quote').tap();
  await expect(getRow(page, 'Rigging screw')).toContainText('£240.00');
});

test('a part in another currency asks for a price', async ({
  page,
  topScreen,
}) => {
  await quoteCatalogPart(page, {Currency: 'eur'});
  await expect(topScreen).toContainText(
    'Priced at €120.00. Enter a price in GBP.',
  );
  await expect(getTotal(page)).toContainText('1 line has no price');
});

test('a duplicate prices the same wire from another supplier', async ({
  page,
}) => {
  await startQuote(page);
  await fillField(page, 'Title', 'Backstay');
  await submitForm(
    page,
    'Wire by length',
    {Description: 'Wire', Length: '51 ft', 'Price per metre': '7'},
    ['Foot'],
  );
  await tapButton(page, 'Duplicate quote');
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    'Backstay (copy)',
  );
  await getLineInput(page, 'Price per foot', 'Wire').fill('3,5');
  await tapButton(page, 'Back');
  await expect(getRow(page, 'Backstay')).toContainText(['£178.50', '£357.00']);
});

test('moves a quote to another boat', async ({page}) => {
  await addAnotherBoat(page, {name: 'Tern'});
  await startQuote(page);
  await tapButton(page, 'Boat: Tern');
  await tapRadio(page, 'Petrel');
  await expect(page.getByRole('button', {name: 'Boat: Petrel'})).toBeVisible();
});

test.describe('with a free-text line', () => {
  test.beforeEach(async ({page}) => {
    await startQuote(page);
    await submitForm(page, 'Free text', {
      Description: 'Crane hire',
      'Unit price': '90',
    });
  });

  test('an invalid price unprices the line, also after a restart', async ({
    page,
  }) => {
    const priceInput = getLineInput(page, 'Unit price', 'Crane hire');
    await priceInput.clear();
    await priceInput.pressSequentially('1,2,3');
    await restartApp(page);
    await openParts(page, 'Quotes');
    await getRow(page, 'Untitled quote').tap();
    await expect(priceInput).toHaveValue('1,2,3');
    await expect(getTotal(page)).toContainText('1 line has no price');
  });

  test('correcting a quantity prices the line again', async ({page}) => {
    const quantityInput = getLineInput(page, 'Quantity', 'Crane hire');
    await quantityInput.fill('2.5');
    await expect(getTotal(page)).toContainText('1 line has no price');
    await quantityInput.fill('3');
    await expect(getTotal(page)).toHaveText('Total£270.00');
  });

  test('a new currency asks for new prices by default', async ({
    page,
    topScreen,
  }) => {
    await submitForm(page, 'Currency: GBP', {}, ['EUR']);
    await expect(topScreen).toContainText(
      'Priced at £90.00. Enter a price in EUR.',
    );
    await expect(getLineInput(page, 'Unit price', 'Crane hire')).toBeEmpty();
  });

  test('saves the line to the catalog', async ({page}) => {
    await getRow(page, 'Crane hire').tap();
    await expectAccessible(page);
    await submitForm(page, 'Save to catalog', {});
    await tapButton(page, 'From catalog');
    await page.getByRole('heading', {name: 'Choose a part'}).waitFor();
    await expect(getRow(page, 'Crane hire')).toContainText('£90.00');
  });

  test('Undo restores a deleted quote', async ({page}) => {
    await tapButton(page, 'Delete quote');
    await page.getByRole('heading', {name: 'No quotes yet'}).waitFor();
    await tapButton(page, 'Undo');
    await expect(getRow(page, 'Untitled quote')).toContainText('£90.00');
  });

  test('Back asks before losing a note that is too long to save', async ({
    page,
  }) => {
    await getRow(page, 'Crane hire').tap();
    await fillField(page, 'Note', 'n'.repeat(301));
    await tapButton(page, 'Back');
    await expect(
      page.getByRole('dialog', {name: 'Discard your changes?'}),
    ).toBeVisible();
  });
});

test.describe('with 200 lines', () => {
  const lines = Array.from({length: 200}, (_, index) => ({
    id: `line${index}`,
    description: 'Clevis pin',
    quantity: index + 1,
    unitPrice: '1.10',
  }));

  test.beforeEach(({page}) => openQuoteWithLines(page, lines));

  test('the PDF has every line and the total', async ({page}) => {
    const text = await readPdfText((await exportEstimate(page)).buffer);
    expect(text.match(/\d+\. Clevis pin/g)).toHaveLength(200);
    expect(text).toContain('£220.00 Total £22,110.00');
  });

  test('a new line scrolls into view', async ({page}) => {
    await submitForm(page, 'Free text', {Description: 'Crane hire'});
    await expect(getLineInput(page, 'Unit price', 'Crane hire')).toBeInViewport(
      {timeout: 30_000},
    );
  });
});
