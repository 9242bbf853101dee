const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

const INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Chromium\\Application\\chrome.exe',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Returns the path of the browser's executable, or throws if there is none. */
const findChromium = () => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  if (CHROMIUM_PATH) {
    if (!fs.existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH does not exist: ${CHROMIUM_PATH}`);
    }
    return CHROMIUM_PATH;
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .concat(INSTALL_PATHS)
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
};

module.exports = {findChromium};
