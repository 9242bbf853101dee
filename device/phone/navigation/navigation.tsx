import type {FC} from 'react';
import {Navigation, type Layout} from 'react-native-navigation';
import type {
  NavigationAppearance,
  NavigationLabels,
  NavigationPort,
  Presentation,
  ScreenRegistration,
} from '../../ports/navigation';
import {TAB_NAMES} from '../../ports/screens';
import {createCommands} from './commands';
import {createTabsLayout, RECOVERY_LAYOUT} from './layouts';
import {createOpenScreensStore} from './openScreens';
import {
  createBackOptions,
  createDefaultOptions,
  createThemeOptions,
} from './options';

const BACK_BUTTON_IDS = ['RNN.back', 'RNN.hardwareBackButton'];
const NO_PARAMS = {};

interface BackInterceptor {
  screenId: string;
  listener: () => void;
}

const registerScreen = ({name, Root}: ScreenRegistration): void => {
  const NativeScreen: FC<{componentId: string; params?: object}> = ({
    componentId,
    params = NO_PARAMS,
  }) => <Root screenId={componentId} params={params} />;
  Navigation.registerComponent(name, () => NativeScreen);
};

export const createNavigation = (): NavigationPort => {
  const events = Navigation.events();
  const openScreens = createOpenScreensStore();
  const commands = createCommands(openScreens);
  const presentations = new Map<string, Presentation>();
  const backInterceptors = new Set<BackInterceptor>();
  let rootScreenIds: readonly string[] = [];
  // Both are set before the first root, as `NavigationPort` requires.
  let labels: NavigationLabels;
  let appearance: NavigationAppearance;

  const findLatestInterceptor = (id: string): BackInterceptor | undefined =>
    [...backInterceptors].reverse().find(({screenId}) => screenId === id);

  // These also report what the user does natively: tabs, Back and gestures.
  events.registerComponentDidAppearListener(({componentId, componentName}) => {
    if (rootScreenIds.includes(componentId)) {
      openScreens.showRoot(componentId);
    } else if (presentations.get(componentName) === 'page') {
      openScreens.showPage(componentId);
    }
  });
  events.registerScreenPoppedListener(({componentId}) =>
    openScreens.removePage(componentId),
  );
  events.registerModalDismissedListener(({componentId}) =>
    openScreens.removeSheet(componentId),
  );
  events.registerNavigationButtonPressedListener(({buttonId, componentId}) => {
    if (BACK_BUTTON_IDS.includes(buttonId) && commands.isIdle()) {
      findLatestInterceptor(componentId)?.listener();
    }
  });

  const setRoot = (
    root: Layout,
    screenIds: readonly [string, ...string[]],
  ): Promise<void> => {
    rootScreenIds = screenIds;
    // Each Android activity starts without default options.
    Navigation.setDefaultOptions(createDefaultOptions(appearance, labels));
    return commands.setRoot(root, screenIds[0]);
  };

  const updateBackOptions = (screenId: string): void => {
    const closesScreen = !findLatestInterceptor(screenId);
    Navigation.mergeOptions(
      screenId,
      createBackOptions(closesScreen, appearance, labels),
    );
  };

  return {
    registerScreens: (screens, navigationLabels) => {
      labels = navigationLabels;
      for (const screen of screens) {
        presentations.set(screen.name, screen.presentation);
        registerScreen(screen);
      }
    },
    addLaunchListener: listener => {
      events.registerAppLaunchedListener(listener);
    },
    addTabButtonListener: listener => {
      events.registerNavigationButtonPressedListener(({buttonId}) => {
        // The second tap of a double tap arrives during the transition.
        if (
          (buttonId === 'switchBoat' || buttonId === 'settings') &&
          commands.isIdle()
        ) {
          listener(buttonId);
        }
      });
    },
    setAppearance: nextAppearance => {
      appearance = nextAppearance;
      Navigation.setDefaultOptions(createDefaultOptions(appearance, labels));
      const [, ...pageIds] = openScreens.getState().stackIds;
      for (const screenId of [...rootScreenIds, ...pageIds]) {
        Navigation.mergeOptions(screenId, createThemeOptions(appearance));
      }
    },

    setTabsRoot: () => setRoot(createTabsLayout(labels), TAB_NAMES),
    setRecoveryRoot: () => setRoot(RECOVERY_LAYOUT, ['Recovery']),
    openScreen: (name, params) =>
      presentations.get(name) === 'sheet'
        ? commands.openSheet(name, params)
        : commands.openPage(name, params),
    closeScreen: commands.closeScreen,
    openTab: commands.openTab,

    // Only an empty string clears an earlier subtitle.
    setTitle: (screenId, title, subtitle = '') =>
      Navigation.mergeOptions(screenId, {
        topBar: {title: {text: title}, subtitle: {text: subtitle}},
      }),
    interceptBack: (screenId, listener) => {
      const interceptor = {screenId, listener};
      backInterceptors.add(interceptor);
      updateBackOptions(screenId);
      return () => {
        backInterceptors.delete(interceptor);
        updateBackOptions(screenId);
      };
    },
    isScreenVisible: screenId => {
      const {stackIds, sheetIds} = openScreens.getState();
      return stackIds.at(-1) === screenId || sheetIds.includes(screenId);
    },
    addVisibilityListener: openScreens.subscribe,
  };
};
