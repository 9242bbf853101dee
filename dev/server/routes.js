const fs = require('node:fs/promises');
const path = require('node:path');
const {json: readJson} = require('node:stream/consumers');
const {printPdf} = require('./printPdf');

const BUNDLE_PATHS = {
  development: '/dev/index.bundle?platform=web&dev=true&minify=false',
  production: '/dev/index.bundle?platform=web&dev=false&minify=true',
};

const ICON_FONT_PATH =
  require.resolve('@ant-design/icons-react-native/fonts/antoutline.ttf');

const sendResponse = (response, statusCode, contentType, body) =>
  response.writeHead(statusCode, {'Content-Type': contentType}).end(body);

const servePage = async (_request, response, searchParams) => {
  const bundlePath =
    searchParams.get('build') === 'production'
      ? BUNDLE_PATHS.production
      : BUNDLE_PATHS.development;
  const template = await fs.readFile(path.join(__dirname, 'page.html'), 'utf8');
  const html = template.replace('{{bundlePath}}', bundlePath);
  sendResponse(response, 200, 'text/html; charset=utf-8', html);
};

const createFileHandler =
  (filePath, contentType) => async (_request, response) =>
    sendResponse(response, 200, contentType, await fs.readFile(filePath));

const isSameOrigin = ({headers, socket}) =>
  ['127.0.0.1', 'localhost'].some(
    host => headers.origin === `http://${host}:${socket.localPort}`,
  );

const servePdf = async (request, response) => {
  if (!isSameOrigin(request)) {
    sendResponse(response, 403, 'text/plain', 'Origin is not the preview.');
    return;
  }
  const {html, paper} = await readJson(request);
  sendResponse(response, 200, 'application/pdf', await printPdf(html, paper));
};

const handlers = new Map([
  ['GET /', servePage],
  [
    'GET /page.css',
    createFileHandler(path.join(__dirname, 'page.css'), 'text/css'),
  ],
  ['GET /antoutline.ttf', createFileHandler(ICON_FONT_PATH, 'font/ttf')],
  ['POST /pdf', servePdf],
]);

/** Connect middleware. Metro, next in the chain, serves bundles and images. */
const handlePreviewRequest = (request, response, next) => {
  const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
  const handler = handlers.get(`${request.method} ${pathname}`);
  if (!handler) {
    next();
    return;
  }
  handler(request, response, searchParams).catch(error => {
    console.error(`${request.method} ${pathname} failed: ${error.message}`);
    sendResponse(response, 500, 'text/plain', error.message);
  });
};

module.exports = {BUNDLE_PATHS, handlePreviewRequest};
