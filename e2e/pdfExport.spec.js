const {getDocumentProxy} = require('unpdf');
const {addFirstBoat} = require('./steps/boats');
const {tapButton, tapRadio, tapTab} = require('./steps/controls');
const {finishInspection, startChecklist} = require('./steps/inspections');
const {addPhoto, getPhotoTiles} = require('./steps/photos');
const {exportPdf, openReport} = require('./steps/reports');
const {openApp, setFault} = require('./support/preview');
const {test, expect} = require('./support/test');

const openRigSummary = async page => {
  await openApp(page);
  await addFirstBoat(page);
  await tapButton(page, 'Rig summary');
};

/** Distinct photos of coarse noise, which compresses far worse than a rig does. */
const createNoisePhotos = async (page, photoCount) => {
  const dataUrls = await page.evaluate(async length => {
    const noise = new ImageData(400, 300);
    let state = 1;
    for (let index = 0; index < noise.data.length; index += 1) {
      state = (state * 48271) % 2147483647;
      noise.data[index] = index % 4 === 3 ? 255 : state % 256;
    }
    const canvas = document.createElement('canvas');
    Object.assign(canvas, {width: 1200, height: 900});
    const context = canvas.getContext('2d');
    context.drawImage(await createImageBitmap(noise), 0, 0, 1200, 900);
    return Array.from({length}, (_, index) => {
      context.fillRect(index * 20, 0, 20, 20);
      return canvas.toDataURL('image/jpeg', 0.7);
    });
  }, photoCount);
  return dataUrls.map(dataUrl => ({
    name: 'noise.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  }));
};

/** Scrolls the virtualized preview to `lastText`, and collects every text node. */
const readPreviewTexts = async (preview, lastText) => {
  const texts = new Set();
  await expect(async () => {
    const renderedTexts = await preview.evaluate(list => {
      const walker = document.createTreeWalker(list, NodeFilter.SHOW_TEXT);
      const nodes = [];
      while (walker.nextNode()) {
        nodes.push(walker.currentNode);
      }
      nodes.at(-1).parentElement.scrollIntoView();
      return nodes
        .filter(node => !node.parentElement.closest('[aria-hidden=true]'))
        .map(node => node.data);
    });
    renderedTexts.forEach(text => texts.add(text));
    expect(renderedTexts.at(-1)).toContain(lastText);
  }).toPass({intervals: [100]});
  return [...texts];
};

const removeWhitespace = text => text.replace(/\s/g, '');

test.describe('on a tablet, where the preview has table headers', () => {
  test.use({viewport: {width: 820, height: 1100}});

  test('the preview and the PDF have the same text', async ({
    page,
    topScreen,
  }) => {
    await openApp(page, {sample: 'usual'});
    await tapTab(page, 'History');
    await tapRadio(page, 'Annual');
    await openReport(page, 'Annual Deep Inspection');
    const {text: pdfText} = await exportPdf(page);
    // Adjacent diagram labels, such as D1F and D1A, are extracted as one word.
    const pdfWords = pdfText.split(/ |(?=[DV]\d)/);

    const previewTexts = await readPreviewTexts(
      topScreen.getByTestId('document-preview'),
      pdfWords.slice(-2).join(' '),
    );

    const compactPdf = removeWhitespace(pdfText);
    const compactPreview = removeWhitespace(previewTexts.join(''));
    expect(
      previewTexts.filter(text => !compactPdf.includes(removeWhitespace(text))),
    ).toEqual(['Edit boat details']);
    expect(pdfWords.filter(word => !compactPreview.includes(word))).toEqual([]);
  });
});

for (const [locale, expectedSize] of [
  ['en-GB', [595, 842]],
  ['en-US', [612, 792]],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({locale});

    test(`pages are ${expectedSize.join(' by ')} points`, async ({page}) => {
      await openRigSummary(page);

      const {buffer} = await exportPdf(page);

      const pdf = await getDocumentProxy(new Uint8Array(buffer));
      const {view} = await pdf.getPage(1);
      expect(view.slice(2).map(Math.round)).toEqual(expectedSize);
    });
  });
}

test('a PDF whose sharing was refused stays saved and is shared again', async ({
  page,
  topScreen,
}) => {
  await openRigSummary(page);
  await setFault(page, 'shareUnavailable');
  await tapButton(page, 'Export PDF');
  await expect(
    topScreen.getByText('The PDF is saved on this phone'),
  ).toBeVisible();
  await setFault(page, 'shareUnavailable', false);
  // With rendering broken, only the saved file can be shared.
  await setFault(page, 'pdfFailure');

  const {text} = await exportPdf(page, 'Share again');

  expect(text).toContain('Rig Summary Petrel');
});

test('a failed export says so and can be retried', async ({page}) => {
  await openRigSummary(page);
  await setFault(page, 'pdfFailure');
  await tapButton(page, 'Export PDF');
  await expect(page.getByRole('alert')).toContainText(
    'The PDF could not be made',
  );
  await setFault(page, 'pdfFailure', false);

  const {text} = await exportPdf(page);

  expect(text).toContain('Rig Summary Petrel');
});

test('an Annual with 40 photos shows progress and stays under 10 MB', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await addFirstBoat(page);
  await startChecklist(page, 'Annual Deep Inspection');
  // A toast can cover the Add photo button.
  await page.addLocatorHandler(
    page.getByRole('button', {name: 'Dismiss'}),
    button => button.tap(),
  );
  const files = await createNoisePhotos(page, 40);
  expect(40 * files[0].buffer.length).toBeGreaterThan(10_000_000);
  for (const [index, file] of files.entries()) {
    await addPhoto(page, {file});
    await getPhotoTiles(page, 'Original')
      .nth(index)
      .or(page.getByRole('button', {name: `Show all ${index + 1} photos`}))
      .waitFor();
  }
  await finishInspection(page);

  const [{buffer}] = await Promise.all([
    exportPdf(page),
    page
      .getByRole('progressbar', {name: /Preparing photo \d+ of 40/})
      .waitFor(),
  ]);

  expect(buffer.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(
    40,
  );
  expect(buffer.length).toBeLessThan(10_000_000);
});
