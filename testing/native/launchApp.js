import {restartRuntime} from './fakePhone';
import {mockNavigation, renderNavigation} from './navigationMock';

// Node has these and Hermes does not, so a library that needs one must fail here.
const removeFeaturesMissingInHermes = () => {
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ]) {
    delete Intl[name];
  }
  for (const name of ['crypto', 'structuredClone', 'TextDecoder']) {
    delete global[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
};

/** Uses the mock that each of these libraries ships. */
const mockViewLibraries = () => {
  require('react-native-gesture-handler/jestSetup');
  jest.doMock('react-native-worklets', () =>
    require('react-native-worklets/lib/module/mock'),
  );
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
};

/** Cold-starts index.js on `phone`. Timers advance only while a test waits. */
export const launchApp = async phone => {
  restartRuntime(phone);
  removeFeaturesMissingInHermes();
  mockViewLibraries();
  mockNavigation();
  // Loading the testing library resets the options of fake timers.
  require('@testing-library/react-native');
  jest.useFakeTimers({
    now: new Date('2026-06-15T12:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  const app = await renderNavigation(() => require('../../index'));

  const findByRole = (role, name) =>
    app.waitFor(
      () => {
        const element = app.getTopScreen().getByRole(role, {name});
        // This also fails inside a disabled group, which ignores touches.
        expect(element).toBeEnabled();
        return element;
      },
      {timeout: 2000},
    );

  return {
    ...app,
    findByRole,
    kill: () => {
      app.unmount();
      jest.clearAllTimers();
    },
    /** Waits until the control exists and is enabled. */
    pressByRole: async (role, name) => app.press(await findByRole(role, name)),
  };
};
