import {createFakePhone, launchDevice} from './fakePhone';
import {renderNavigation} from './navigationMock';

const PRESENTATIONS = {
  Rig: 'tab',
  Inspect: 'tab',
  History: 'tab',
  Learn: 'tab',
  Parts: 'tab',
  Recovery: 'page',
  Settings: 'page',
  Report: 'page',
  BoatSwitcher: 'sheet',
};

const LABELS = {
  back: 'Back',
  settings: 'Settings',
  switchBoat: 'Switch boat',
  tabs: {
    Rig: 'Rig',
    Inspect: 'Inspect',
    History: 'History',
    Learn: 'Learn',
    Parts: 'Parts',
  },
};

export const APPEARANCE = {
  isDark: false,
  background: 'white',
  topBarBackground: 'black',
  topBarText: 'snow',
  tabBarBackground: 'silver',
  tabText: 'gray',
  selectedTabText: 'blue',
};

/** The real navigation adapter on its tabs, with empty screens. */
export const launchNavigation = async platform => {
  const {navigation} = launchDevice(createFakePhone(platform));
  const {createElement} = require('react');
  const {View} = require('react-native');
  const events = require('react-native-navigation').Navigation.events();
  const commands = [];
  events.registerCommandListener((name, params) =>
    commands.push({name, ...params}),
  );

  const screens = Object.entries(PRESENTATIONS).map(([name, presentation]) => ({
    name,
    presentation,
    Root: props => createElement(View, {testID: 'content', name, ...props}),
  }));
  const app = await renderNavigation(() => {
    navigation.registerScreens(screens, LABELS);
    navigation.setAppearance(APPEARANCE);
    navigation.addLaunchListener(navigation.setTabsRoot);
  });

  /** The `name`, `screenId` and `params` of the top screen. */
  const getTopProps = () => app.getTopScreen().getByTestId('content').props;

  return {
    ...app,
    navigation,
    commands,
    getTopProps,
    /** Resolves to the new screen's id. */
    openScreen: async (name, params = {}) => {
      await app.runAndSettle(() => navigation.openScreen(name, params));
      return getTopProps().screenId;
    },
    closeScreen: screenId =>
      app.runAndSettle(() => navigation.closeScreen(screenId)),
  };
};
