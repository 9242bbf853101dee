import {Platform} from 'react-native';
import {
  OptionsModalPresentationStyle,
  OptionsModalTransitionStyle,
  type Options,
  type OptionsTopBarBackButton,
} from 'react-native-navigation';
import type {
  NavigationAppearance,
  NavigationLabels,
} from '../../ports/navigation';

export const PAGE_OPTIONS: Options = {bottomTabs: {visible: false}};

export const SHEET_OPTIONS: Options = {
  layout: {
    backgroundColor: 'transparent',
    componentBackgroundColor: 'transparent',
  },
  // Android detaches the covered screen under any other style.
  modalPresentationStyle:
    Platform.OS === 'android'
      ? OptionsModalPresentationStyle.overCurrentContext
      : OptionsModalPresentationStyle.overFullScreen,
  // A sheet draws its own backdrop, which must not slide.
  modalTransitionStyle: OptionsModalTransitionStyle.crossDissolve,
  animations: Platform.select({
    android: {
      showModal: {enter: {alpha: {from: 0, to: 1, duration: 150}}},
      dismissModal: {exit: {alpha: {from: 1, to: 0, duration: 150}}},
    },
  }),
};

const createBackButton = (
  appearance: NavigationAppearance,
  labels: NavigationLabels,
): OptionsTopBarBackButton => ({
  testID: 'back',
  color: appearance.topBarText,
  title: labels.back,
  accessibilityLabel: labels.back,
  // The long-press history menu of iOS would bypass back interceptors.
  enableMenu: false,
});

/** The options that differ between the light and dark themes. */
export const createThemeOptions = (
  appearance: NavigationAppearance,
): Options => ({
  layout: {
    backgroundColor: appearance.background,
    componentBackgroundColor: appearance.background,
  },
  navigationBar: {backgroundColor: appearance.tabBarBackground},
  bottomTabs: {
    backgroundColor: appearance.tabBarBackground,
    barStyle: appearance.isDark ? 'black' : 'default',
    titleDisplayMode: 'alwaysShow',
  },
  bottomTab: {
    iconColor: appearance.tabText,
    textColor: appearance.tabText,
    selectedIconColor: appearance.selectedTabText,
    selectedTextColor: appearance.selectedTabText,
  },
});

export const createDefaultOptions = (
  appearance: NavigationAppearance,
  labels: NavigationLabels,
): Options => ({
  ...createThemeOptions(appearance),
  statusBar: {backgroundColor: appearance.topBarBackground, style: 'light'},
  topBar: {
    background: {color: appearance.topBarBackground},
    title: {color: appearance.topBarText, fontSize: 18, fontWeight: '600'},
    subtitle: {color: appearance.topBarText, fontSize: 13},
    leftButtonColor: appearance.topBarText,
    rightButtonColor: appearance.topBarText,
    backButton: createBackButton(appearance, labels),
  },
});

export const createBackOptions = (
  closesScreen: boolean,
  appearance: NavigationAppearance,
  labels: NavigationLabels,
): Options => ({
  popGesture: closesScreen,
  modal: {swipeToDismiss: closesScreen},
  hardwareBackButton: {
    popStackOnPress: closesScreen,
    dismissModalOnPress: closesScreen,
  },
  topBar: {
    // Android rebuilds the button from these options alone, without defaults.
    backButton: {
      ...createBackButton(appearance, labels),
      popStackOnPress: closesScreen,
    },
  },
});
