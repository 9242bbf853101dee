import {createNavigation} from '../dev/navigation/createNavigation';
import {TAB_NAMES} from '../device/ports/screens';
import {settingsChanged} from '../store/settings';
import {createTestStore} from '../testing/testStore';
import {createScreenStore, HIDDEN_UPDATE_DELAY_MS} from './createScreenStore';

/** Subscribes as `tabName`, while the Rig tab is selected. */
const subscribeAsTab = async tabName => {
  const {store} = await createTestStore();
  const navigation = createNavigation();
  navigation.registerScreens(TAB_NAMES.map(name => ({name})));
  await navigation.setTabsRoot();
  const {screenId} = navigation
    .getState()
    .pages.find(({name}) => name === tabName);
  const screenStore = createScreenStore(store, navigation, screenId);
  const listener = jest.fn();
  const unsubscribe = screenStore.subscribe(listener);
  jest.useFakeTimers();
  const setTheme = theme => store.dispatch(settingsChanged({theme}));
  return {navigation, listener, unsubscribe, setTheme};
};

afterEach(() => jest.useRealTimers());

test('a visible screen is notified at once', async () => {
  const {listener, setTheme} = await subscribeAsTab('Rig');
  setTheme('dark');
  expect(listener).toHaveBeenCalled();
});

test('a hidden screen is notified once, after the delay', async () => {
  const {listener, setTheme} = await subscribeAsTab('History');
  setTheme('dark');
  setTheme('light');
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(HIDDEN_UPDATE_DELAY_MS);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a screen that appears is notified of a pending change', async () => {
  const {navigation, listener, setTheme} = await subscribeAsTab('History');
  setTheme('dark');
  navigation.selectTab('History');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending notification', async () => {
  const {listener, unsubscribe, setTheme} = await subscribeAsTab('History');
  setTheme('dark');
  unsubscribe();
  jest.advanceTimersByTime(HIDDEN_UPDATE_DELAY_MS);
  expect(listener).not.toHaveBeenCalled();
});
