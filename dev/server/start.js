const Metro = require('metro');
const {findChromium} = require('./findChromium');
const {createMetroConfig} = require('./metroConfig');
const {BUNDLE_PATHS, handlePreviewRequest} = require('./routes');

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;

const warnIfChromiumIsMissing = () => {
  try {
    findChromium();
  } catch (error) {
    console.warn(`PDF export will fail. ${error.message}`);
  }
};

/** `port` 0 picks a free port. */
const startServer = async port => {
  const {httpServer} = await Metro.runServer(createMetroConfig(port), {
    host: HOST,
    unstable_extraMiddleware: [handlePreviewRequest],
  });
  const origin = `http://${HOST}:${httpServer.address().port}`;
  console.log(`Building the preview for ${origin}`);
  warnIfChromiumIsMissing();

  const response = await fetch(origin + BUNDLE_PATHS.development);
  await response.arrayBuffer();
  console.log(
    response.ok
      ? `Stayward is ready at ${origin}\nWith sample boats: ${origin}/?sample=usual`
      : `The build failed. Fix the error, then reload the page at ${origin}`,
  );
};

const port = Number(process.env.PORT || DEFAULT_PORT);

startServer(port).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Set PORT to a free port.`
      : error,
  );
  process.exit(1);
});
