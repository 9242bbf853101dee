import type {Unsubscribe} from '../../ports/navigation';

/** Mirrors the native hierarchy, which JavaScript cannot query. Top is last. */
interface OpenScreens {
  /** The current stack: its root screen, then its pages. */
  stackIds: string[];
  sheetIds: string[];
}

export interface OpenScreensStore {
  getState: () => OpenScreens;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Pages hide the tab bar, so a root screen that appears has no pages. */
  showRoot: (screenId: string) => void;
  /** Appends a new page, or drops the pages above an open one. */
  showPage: (screenId: string) => void;
  removePage: (screenId: string) => void;
  addSheet: (screenId: string) => void;
  removeSheet: (screenId: string) => void;
}

export const createOpenScreensStore = (): OpenScreensStore => {
  const listeners = new Set<() => void>();
  // On Android, Back during a push can report the pop before the page's arrival.
  const removedPageIds = new Set<string>();
  let state: OpenScreens = {stackIds: [], sheetIds: []};

  const updateState = (changes: Partial<OpenScreens>): void => {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  };

  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    showRoot: screenId => updateState({stackIds: [screenId]}),
    showPage: screenId => {
      if (removedPageIds.has(screenId)) {
        return;
      }
      const index = state.stackIds.indexOf(screenId);
      updateState({
        stackIds:
          index === -1
            ? [...state.stackIds, screenId]
            : state.stackIds.slice(0, index + 1),
      });
    },
    removePage: screenId => {
      removedPageIds.add(screenId);
      updateState({stackIds: state.stackIds.filter(id => id !== screenId)});
    },
    addSheet: screenId =>
      updateState({sheetIds: [...state.sheetIds, screenId]}),
    removeSheet: screenId =>
      updateState({sheetIds: state.sheetIds.filter(id => id !== screenId)}),
  };
};
