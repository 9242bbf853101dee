const path = require('node:path');
const {defineConfig} = require('@playwright/test');
const {findChromium} = require('../dev/server/findChromium');

const projectRoot = path.resolve(__dirname, '..');

// With PORT set, a preview that already runs there is reused. Otherwise one
// starts on a free port, and Playwright sets PREVIEW_URL from its output.
const fixedUrl = process.env.PORT && `http://127.0.0.1:${process.env.PORT}`;
const serverOptions = fixedUrl
  ? {url: fixedUrl, reuseExistingServer: true}
  : {env: {PORT: '0'}, wait: {stdout: / at (?<preview_url>http:\S+)/}};

module.exports = defineConfig({
  testMatch: '*.spec.js',
  outputDir: path.join(projectRoot, 'test-results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // The timeouts allow for a busy machine. No journey measures time.
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: fixedUrl || process.env.PREVIEW_URL,
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/server/start.js',
    cwd: projectRoot,
    timeout: 600_000,
    ...serverOptions,
  },
});
