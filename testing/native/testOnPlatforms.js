import {createFakePhone, launchDevice, PLATFORMS} from './fakePhone';

/**
 * Declares a test once per platform. `runTest` gets a new `phone`, and each
 * port of the real device that runs on it.
 */
export const testOnPlatforms = (title, runTest, platforms = PLATFORMS) =>
  test.each(platforms)(`${title} on %s`, platform => {
    const phone = createFakePhone(platform);
    return runTest({phone, ...launchDevice(phone)});
  });
