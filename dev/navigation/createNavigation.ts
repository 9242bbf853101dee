import type {
  NavigationPort,
  ScreenRegistration,
  TabButtonId,
} from '../../device/ports/navigation';
import {
  TAB_NAMES,
  type ScreenName,
  type TabName,
} from '../../device/ports/screens';
import {
  getCurrentStack,
  getVisibleScreens,
  type NavigationState,
  type ScreenInstance,
} from './navigationState';

/** The port, plus what the bars drawn by `NavigationHost` need. */
export interface BrowserNavigation extends NavigationPort {
  getState: () => NavigationState;
  selectTab: (name: TabName) => void;
  pressTabButton: (buttonId: TabButtonId) => void;
  pressBack: () => void;
}

export const createNavigation = (): BrowserNavigation => {
  let state: NavigationState = {pages: [], sheets: [], titlesByScreenId: {}};
  let registrations: ScreenRegistration[] = [];
  let screenCount = 0;
  const stateListeners = new Set<() => void>();
  const tabButtonListeners = new Set<(buttonId: TabButtonId) => void>();
  const backInterceptors = new Set<{screenId: string; listener: () => void}>();

  const updateState = (changes: Partial<NavigationState>): void => {
    state = {...state, ...changes};
    stateListeners.forEach(listener => listener());
  };

  const createScreen = (
    name: ScreenName,
    params: object = {},
  ): ScreenInstance => {
    const registration = registrations.find(screen => screen.name === name);
    if (!registration) {
      throw new Error(`Screen "${name}" is not registered.`);
    }
    screenCount += 1;
    return {...registration, screenId: `${name}-${screenCount}`, params};
  };

  const closeScreen = async (screenId: string): Promise<void> => {
    const {pages, sheets} = state;
    const tabName = pages.find(page => page.screenId === screenId)?.tabName;
    // The root of a stack cannot be closed.
    const stack = [
      ...pages.filter(page => page.tabName === tabName).slice(1),
      ...sheets,
    ];
    const index = stack.findIndex(screen => screen.screenId === screenId);
    const closedScreens = index < 0 ? [] : stack.slice(index);
    updateState({
      pages: pages.filter(page => !closedScreens.includes(page)),
      sheets: sheets.filter(sheet => !closedScreens.includes(sheet)),
    });
  };

  return {
    registerScreens: (screens, labels) => {
      registrations = screens;
      updateState({labels});
    },
    addLaunchListener: listener => queueMicrotask(listener),
    addTabButtonListener: listener => tabButtonListeners.add(listener),
    setAppearance: appearance => updateState({appearance}),
    setTabsRoot: async () =>
      updateState({
        selectedTab: TAB_NAMES[0],
        pages: TAB_NAMES.map(tabName => ({...createScreen(tabName), tabName})),
        sheets: [],
      }),
    setRecoveryRoot: async () =>
      updateState({
        selectedTab: undefined,
        pages: [createScreen('Recovery')],
        sheets: [],
      }),
    openScreen: async (name, params) => {
      const screen = createScreen(name, params);
      updateState(
        screen.presentation === 'sheet'
          ? {sheets: [...state.sheets, screen]}
          : {
              sheets: [],
              pages: [...state.pages, {...screen, tabName: state.selectedTab}],
            },
      );
    },
    closeScreen,
    openTab: async name =>
      updateState({
        selectedTab: name,
        pages: state.pages.filter(page => page.presentation === 'tab'),
        sheets: [],
      }),
    setTitle: (screenId, title, subtitle) =>
      updateState({
        titlesByScreenId: {
          ...state.titlesByScreenId,
          [screenId]: {title, subtitle},
        },
      }),
    interceptBack: (screenId, listener) => {
      const interceptor = {screenId, listener};
      backInterceptors.add(interceptor);
      return () => backInterceptors.delete(interceptor);
    },
    isScreenVisible: screenId =>
      getVisibleScreens(state).some(screen => screen.screenId === screenId),
    addVisibilityListener: listener => {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },

    getState: () => state,
    selectTab: name => updateState({selectedTab: name}),
    pressTabButton: buttonId =>
      tabButtonListeners.forEach(listener => listener(buttonId)),
    pressBack: () => {
      const topScreen = state.sheets.at(-1) ?? getCurrentStack(state).at(-1);
      const interceptor = [...backInterceptors].findLast(
        ({screenId}) => screenId === topScreen?.screenId,
      );
      if (interceptor) {
        interceptor.listener();
      } else if (topScreen) {
        closeScreen(topScreen.screenId);
      }
    },
  };
};
