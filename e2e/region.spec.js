const {getDocumentProxy} = require('unpdf');
const {addFirstBoat} = require('./steps/boats');
const {openComponent, PORT_V1} = require('./steps/components');
const {getField, getRow, tapButton} = require('./steps/controls');
const {addPart, openParts} = require('./steps/quotes');
const {exportPdf} = require('./steps/reports');
const {addTension} = require('./steps/tension');
const {openApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const PAPER_WIDTH_POINTS = {A4: 595, Letter: 612};

const EXPECTED_BY_LOCALE = {
  'en-GB': {
    date: '14 Mar 2021',
    length: '30.5 m',
    load: '1,250.5 kg',
    price: '£120.00',
    paper: 'A4',
  },
  'en-US': {
    date: 'Mar 14, 2021',
    length: '30.5 ft',
    load: '1,250.5 kg',
    price: '$120.00',
    paper: 'Letter',
  },
  'de-DE': {
    date: '14 Mar 2021',
    length: '30,5 m',
    load: '1.250,5 kg',
    price: '120,00 €',
    paper: 'A4',
  },
};

const readPaperWidth = async buffer => {
  const pdf = await getDocumentProxy(new Uint8Array(buffer));
  return (await pdf.getPage(1)).getViewport({scale: 1}).width;
};

for (const [locale, expected] of Object.entries(EXPECTED_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({locale});
    test.beforeEach(({page}) => openApp(page));

    test('a PDF has the region’s dates, lengths and paper', async ({page}) => {
      await addFirstBoat(page, {length: '30.5', installDate: '2021-03-14'});
      await tapButton(page, 'Rig summary');
      const {text, buffer} = await exportPdf(page);

      expect(text).toContain(expected.date);
      expect(text).toContain(expected.length);
      expect(await readPaperWidth(buffer)).toBeCloseTo(
        PAPER_WIDTH_POINTS[expected.paper],
        -1,
      );
    });

    test(`a form prefills the date as ${expected.date}`, async ({page}) => {
      await addFirstBoat(page, {installDate: '2021-03-14'});
      await openComponent(page, PORT_V1);
      await tapButton(page, 'Edit');

      await expect(getField(page, 'Install date')).toHaveValue(expected.date);
    });

    test(`a load shows as ${expected.load}`, async ({page}) => {
      await addFirstBoat(page);
      await openComponent(page, PORT_V1);
      await addTension(page, {Reading: '1250.5 kg'});

      await expect(getRow(page, expected.load).first()).toBeVisible();
    });

    test(`a price shows as ${expected.price}`, async ({page}) => {
      await openParts(page, 'Catalog');
      await addPart(page, {'Unit price': '120'});

      await expect(getRow(page, 'Rigging screw')).toContainText(expected.price);
    });
  });
}
