import {Platform} from 'react-native';
import {
  OptionsModalPresentationStyle,
  OptionsModalTransitionStyle,
  type Layout,
  type Options,
  type OptionsTopBarBackButton,
  type OptionsTopBarButton,
} from 'react-native-navigation';
import historyIcon from '../../../assets/icons/history.png';
import inspectIcon from '../../../assets/icons/inspect.png';
import learnIcon from '../../../assets/icons/learn.png';
import partsIcon from '../../../assets/icons/parts.png';
import rigIcon from '../../../assets/icons/rig.png';
import settingsIcon from '../../../assets/icons/settings.png';
import switchBoatIcon from '../../../assets/icons/switch-boat.png';
import type {
  NavigationAppearance,
  NavigationLabels,
  TabButtonId,
} from '../../ports/navigation';
import {TAB_NAMES, type TabName} from '../../ports/screens';

export const TAB_BAR_ID = 'TabBar';

const ICONS: Record<TabName | TabButtonId, number> = {
  Rig: rigIcon,
  Inspect: inspectIcon,
  History: historyIcon,
  Learn: learnIcon,
  Parts: partsIcon,
  switchBoat: switchBoatIcon,
  settings: settingsIcon,
};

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

/** A root screen's id is its name. */
export const getStackId = (rootScreenId: string): string =>
  `${rootScreenId}Stack`;

export const RECOVERY_LAYOUT: Layout = {
  stack: {
    id: getStackId('Recovery'),
    children: [{component: {id: 'Recovery', name: 'Recovery'}}],
  },
};

export const createTabsLayout = (labels: NavigationLabels): Layout => {
  const createButton = (id: TabButtonId): OptionsTopBarButton => ({
    id,
    testID: id,
    icon: ICONS[id],
    accessibilityLabel: labels[id],
  });
  const topBar = {
    leftButtons: [createButton('switchBoat')],
    rightButtons: [createButton('settings')],
  };
  const createTab = (name: TabName): Layout => ({
    stack: {
      id: getStackId(name),
      children: [{component: {id: name, name, options: {topBar}}}],
      options: {
        bottomTab: {
          testID: `${name}Tab`,
          icon: ICONS[name],
          text: labels.tabs[name],
        },
      },
    },
  });
  return {
    bottomTabs: {
      id: TAB_BAR_ID,
      children: TAB_NAMES.map(createTab),
      options: {hardwareBackButton: {bottomTabsOnPress: 'first'}},
    },
  };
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
