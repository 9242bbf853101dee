const journeyConfig = require('../playwright.config');

// Each viewport and scale gives a pixel size that its store accepts.
const createProject = (
  name,
  [width, height, deviceScaleFactor],
  outputDirectory,
) => ({
  name,
  metadata: {outputDirectory},
  use: {viewport: {width, height}, deviceScaleFactor},
});

module.exports = {
  ...journeyConfig,
  testMatch: 'captureScreenshots.js',
  projects: [
    createProject(
      'android',
      [405, 810, 8 / 3],
      'fastlane/metadata/android/en-GB/images/phoneScreenshots',
    ),
    createProject('iphone', [430, 932, 3], 'fastlane/screenshots/en-GB'),
    createProject('ipad', [1024, 1366, 2], 'fastlane/screenshots/en-GB'),
  ],
};
