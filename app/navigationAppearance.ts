import type {
  NavigationAppearance,
  NavigationLabels,
} from '../device/ports/navigation';
import type {Colors} from '../helpers/palette';
import {commonMessages, tabMessages} from '../i18n/commonMessages';
import type {Formatter} from '../i18n/formatter';

export const getNavigationAppearance = (
  colors: Colors,
): NavigationAppearance => ({
  isDark: colors.isDark,
  background: colors.background,
  topBarBackground: colors.topBar,
  topBarText: colors.onTopBar,
  tabBarBackground: colors.surface,
  tabText: colors.secondaryText,
  selectedTabText: colors.action,
});

export const getNavigationLabels = ({
  formatText,
}: Formatter): NavigationLabels => ({
  back: formatText(commonMessages.back),
  settings: formatText(commonMessages.settings),
  switchBoat: formatText(commonMessages.switchBoat),
  tabs: {
    Rig: formatText(tabMessages.Rig),
    Inspect: formatText(tabMessages.Inspect),
    History: formatText(tabMessages.History),
    Learn: formatText(tabMessages.Learn),
    Parts: formatText(tabMessages.Parts),
  },
});
