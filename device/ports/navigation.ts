import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams, TabName} from './screens';

/** A page is pushed on the current tab's stack. A sheet is a transparent modal. */
export type Presentation = 'tab' | 'page' | 'sheet';

/** The props of each screen's React root. */
export interface ScreenRootProps {
  screenId: string;
  params: object;
}

export interface ScreenRegistration {
  name: ScreenName;
  presentation: Presentation;
  Root: ComponentType<ScreenRootProps>;
}

export interface NavigationAppearance {
  isDark: boolean;
  background: string;
  topBarBackground: string;
  topBarText: string;
  tabBarBackground: string;
  tabText: string;
  selectedTabText: string;
}

/** Every tab's top bar has `switchBoat` on the left and `settings` on the right. */
export type TabButtonId = 'switchBoat' | 'settings';

export interface NavigationLabels extends Record<TabButtonId | 'back', string> {
  tabs: Record<TabName, string>;
}

export type Unsubscribe = () => void;

export interface NavigationPort {
  /** Call once, before any other method. */
  registerScreens: (
    screens: ScreenRegistration[],
    labels: NavigationLabels,
  ) => void;
  /** Fires again for each new Android activity, which needs a new root. */
  addLaunchListener: (listener: () => void) => void;
  addTabButtonListener: (listener: (buttonId: TabButtonId) => void) => void;
  /** Applies to open and future screens. Call it before setting a root. */
  setAppearance: (appearance: NavigationAppearance) => void;

  /** Call it at most once per launch: the tabs' ids are fixed. */
  setTabsRoot: () => Promise<void>;
  /** A single stack without tabs, for when the database did not load. */
  setRecoveryRoot: () => Promise<void>;

  /** Opening a page first dismisses every open sheet. */
  openScreen: <TName extends ScreenName>(
    name: TName,
    params: ScreenParams[TName],
  ) => Promise<void>;
  /**
   * Closes the screen and every screen above it, ignoring back interceptors.
   * Resolves once they are gone.
   */
  closeScreen: (screenId: string) => Promise<void>;
  /** Closes every sheet and page, then selects the tab. */
  openTab: (name: TabName) => Promise<void>;

  setTitle: (screenId: string, title: string, subtitle?: string) => void;
  /**
   * While subscribed, Back (top bar, hardware button) calls `listener` instead
   * of closing the screen, and the pop and dismiss gestures are disabled.
   */
  interceptBack: (screenId: string, listener: () => void) => Unsubscribe;
  /** True for the top page of the current tab, also under a sheet, and sheets. */
  isScreenVisible: (screenId: string) => boolean;
  addVisibilityListener: (listener: () => void) => Unsubscribe;
}
