import type {Layout, OptionsTopBarButton} from 'react-native-navigation';
import historyIcon from '../../../assets/icons/history.png';
import inspectIcon from '../../../assets/icons/inspect.png';
import learnIcon from '../../../assets/icons/learn.png';
import partsIcon from '../../../assets/icons/parts.png';
import rigIcon from '../../../assets/icons/rig.png';
import settingsIcon from '../../../assets/icons/settings.png';
import switchBoatIcon from '../../../assets/icons/switch-boat.png';
import type {NavigationLabels, TabButtonId} from '../../ports/navigation';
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
