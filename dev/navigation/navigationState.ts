import type {
  NavigationAppearance,
  NavigationLabels,
  ScreenRegistration,
} from '../../device/ports/navigation';
import type {TabName} from '../../device/ports/screens';

export interface ScreenInstance extends ScreenRegistration {
  screenId: string;
  params: object;
  /** Undefined for a sheet, and for every page of the recovery root. */
  tabName?: TabName;
}

export interface ScreenTitle {
  title: string;
  subtitle?: string;
}

export interface NavigationState {
  labels?: NavigationLabels;
  appearance?: NavigationAppearance;
  /** Undefined for the recovery root, which has no tabs. */
  selectedTab?: TabName;
  /** The pages of all stacks, in the order that they were opened. */
  pages: ScreenInstance[];
  sheets: ScreenInstance[];
  titlesByScreenId: Record<string, ScreenTitle>;
}

export const getCurrentStack = (state: NavigationState): ScreenInstance[] =>
  state.pages.filter(page => page.tabName === state.selectedTab);

/** Bottom first: the top page of the current stack, then the sheets. */
export const getVisibleScreens = (state: NavigationState): ScreenInstance[] => [
  ...getCurrentStack(state).slice(-1),
  ...state.sheets,
];
