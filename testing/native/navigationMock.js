import '@testing-library/react-native/dont-cleanup-after-each';

// Warnings of the navigation library's mock that a phone does not give.
const IGNORED_WARNINGS =
  /^\[remx\] connect|^\[RNN error\] Merge options failure/;

const {warn} = console;

/** Switches react-native-navigation to its own mock in the current runtime. */
export const mockNavigation = () => {
  jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
    if (!IGNORED_WARNINGS.test(message)) {
      warn(message, ...details);
    }
  });
  require('react-native-navigation/Mock').mockNativeComponents();

  // Native code applies `currentTabId` once, the mock on every later merge too.
  const {Navigation} = require('react-native-navigation');
  Navigation.events().registerCommandListener(
    (_name, {componentId, options}) => {
      if (options?.bottomTabs?.currentTabId) {
        Navigation.mergeOptions(componentId, {bottomTabs: {currentTabId: ''}});
      }
    },
  );
};

/**
 * Runs `startApp` and renders its screens. It requires React and the testing
 * library late, because each launch has a new module registry.
 */
export const renderNavigation = async startApp => {
  const {createElement} = require('react');
  const {
    act,
    fireEvent,
    render,
    waitFor,
    within,
  } = require('@testing-library/react-native');
  const {
    ApplicationMock,
    VISIBLE_SCREEN_TEST_ID,
  } = require('react-native-navigation/Mock');

  const {getByTestId, unmount} = render(
    createElement(ApplicationMock, {entryPoint: () => {}}),
  );
  // The mock reports that a screen has appeared on a later tick.
  const runAndSettle = async action => {
    await act(async () => action());
    await act(() => new Promise(setImmediate));
  };
  await runAndSettle(startApp);

  // All tabs and covered pages stay mounted.
  const getTopScreen = () => within(getByTestId(VISIBLE_SCREEN_TEST_ID));
  // A handler's promise may be waiting for the next press, so it is not awaited.
  const sendEvent = (...eventArguments) =>
    runAndSettle(() => {
      fireEvent(...eventArguments);
    });
  const press = element => sendEvent(element, 'press');

  return {
    getTopScreen,
    sendEvent,
    press,
    /** The second press arrives before any native call has returned. */
    pressTwice: element =>
      runAndSettle(() => {
        fireEvent.press(element);
        fireEvent.press(element);
      }),
    /** The mock's bars have test ids but no accessibility labels. */
    pressBarButton: testId => press(getTopScreen().getByTestId(testId)),
    enterText: (element, text) => sendEvent(element, 'changeText', text),
    runAndSettle,
    waitFor,
    unmount,
  };
};
