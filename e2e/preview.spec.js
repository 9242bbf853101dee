const {once} = require('node:events');
const http = require('node:http');
const {addFirstBoat} = require('./steps/boats');
const {readPdfText} = require('./support/files');
const {openApp, restartApp} = require('./support/preview');
const {test, expect} = require('./support/test');

const requestPdf = (request, headers, html) =>
  request.post('/pdf', {
    headers,
    data: {html, paper: {width: 595, height: 842}},
    timeout: 120_000,
  });

test("the sample boats are kept apart from the user's", async ({page}) => {
  await openApp(page);
  await addFirstBoat(page, {name: 'Petrel'});
  await restartApp(page);

  await openApp(page, {sample: 'usual'});
  await expect(page.getByRole('banner')).toContainText('Kestrel');
  await openApp(page);
  await expect(page.getByRole('banner')).toContainText('Petrel');
});

test.describe('in a desktop window', () => {
  test.use({
    viewport: {width: 1280, height: 900},
    hasTouch: false,
    isMobile: false,
  });

  test('the app has the width of a phone', async ({page}) => {
    await openApp(page);

    expect((await page.getByRole('banner').boundingBox()).width).toBe(390);
  });
});

test("the PDF endpoint requires the preview's origin", async ({request}) => {
  const response = await requestPdf(request, {}, 'Report');

  expect(response.status()).toBe(403);
});

test('printing a PDF loads nothing from the network', async ({
  request,
  baseURL,
}) => {
  const requestedUrls = [];
  const server = http.createServer((imageRequest, imageResponse) => {
    requestedUrls.push(imageRequest.url);
    imageResponse.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const html = `Report <img alt="" src="http://127.0.0.1:${server.address().port}/a.png">`;

  const response = await requestPdf(request, {origin: baseURL}, html).finally(
    () => server.close(),
  );

  expect(await readPdfText(await response.body())).toBe('Report');
  expect(requestedUrls).toEqual([]);
});
