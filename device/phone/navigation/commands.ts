import {Keyboard} from 'react-native';
import {Navigation, type Layout, type Options} from 'react-native-navigation';
import {createTaskQueue} from '../../../domain/taskQueue';
import type {ScreenName, TabName} from '../../ports/screens';
import {createId} from '../ids';
import {getStackId, TAB_BAR_ID} from './layouts';
import type {OpenScreensStore} from './openScreens';
import {PAGE_OPTIONS, SHEET_OPTIONS} from './options';

interface Commands {
  setRoot: (root: Layout, rootScreenId: string) => Promise<void>;
  openPage: (name: ScreenName, params: object) => Promise<void>;
  openSheet: (name: ScreenName, params: object) => Promise<void>;
  closeScreen: (screenId: string) => Promise<void>;
  openTab: (name: TabName) => Promise<void>;
  isIdle: () => boolean;
}

const createScreenLayout = (
  id: string,
  name: ScreenName,
  params: object,
  options: Options,
): Layout => ({
  component: {id, name, passProps: {params}, options},
});

/** Sends commands to the native side and records their effect in `openScreens`. */
export const createCommands = (openScreens: OpenScreensStore): Commands => {
  let enqueueTask = createTaskQueue();
  let isTransitionRunning = false;

  // UIKit drops a transition that starts during another.
  const runTransition = (transition: () => Promise<void>): Promise<void> =>
    enqueueTask(async () => {
      isTransitionRunning = true;
      Keyboard.dismiss();
      try {
        await transition();
      } finally {
        isTransitionRunning = false;
      }
    });

  /** Dismisses from the top: iOS cannot dismiss a covered modal. */
  const dismissSheetsFrom = async (sheetIndex: number): Promise<void> => {
    const {sheetIds} = openScreens.getState();
    for (const sheetId of sheetIds.slice(sheetIndex).reverse()) {
      await Navigation.dismissModal(sheetId);
      openScreens.removeSheet(sheetId);
    }
  };

  const popPagesFrom = async (stackIndex: number): Promise<void> => {
    const {stackIds} = openScreens.getState();
    const revealedId = stackIds[stackIndex - 1];
    if (revealedId && stackIndex < stackIds.length) {
      await Navigation.popTo(revealedId);
      openScreens.showPage(revealedId);
    }
  };

  return {
    setRoot: async (root, rootScreenId) => {
      // A command sent to a destroyed Android activity never settles.
      enqueueTask = createTaskQueue();
      await runTransition(async () => {
        openScreens.getState().sheetIds.forEach(openScreens.removeSheet);
        openScreens.showRoot(rootScreenId);
        await Navigation.setRoot({root});
      });
    },

    openPage: (name, params) =>
      runTransition(async () => {
        await dismissSheetsFrom(0);
        const [rootScreenId] = openScreens.getState().stackIds;
        if (!rootScreenId) {
          throw new Error(`Cannot open ${name} before a root is set.`);
        }
        const id = createId();
        await Navigation.push(
          getStackId(rootScreenId),
          createScreenLayout(id, name, params, PAGE_OPTIONS),
        );
        openScreens.showPage(id);
      }),

    openSheet: (name, params) =>
      runTransition(async () => {
        const id = createId();
        openScreens.addSheet(id);
        await Navigation.showModal(
          createScreenLayout(id, name, params, SHEET_OPTIONS),
        );
      }),

    closeScreen: screenId =>
      runTransition(async () => {
        const {stackIds, sheetIds} = openScreens.getState();
        if (sheetIds.includes(screenId)) {
          await dismissSheetsFrom(sheetIds.indexOf(screenId));
        } else if (stackIds.includes(screenId)) {
          await dismissSheetsFrom(0);
          await popPagesFrom(stackIds.indexOf(screenId));
        }
      }),

    openTab: name =>
      runTransition(async () => {
        await dismissSheetsFrom(0);
        await popPagesFrom(1);
        Navigation.mergeOptions(TAB_BAR_ID, {
          bottomTabs: {currentTabId: getStackId(name)},
        });
        openScreens.showRoot(name);
      }),

    isIdle: () => !isTransitionRunning,
  };
};
