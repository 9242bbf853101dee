import type {NavigationPort} from '../device/ports/navigation';
import type {AppStore} from '../store/store';

type Store = AppStore['store'];

/** Longer than a tap's render, and shorter than a transition back. */
export const HIDDEN_UPDATE_DELAY_MS = 100;

/**
 * The store as one screen sees it. While the screen is hidden, its subscribers
 * are notified after a delay, so that a tap renders the visible screen first.
 */
export const createScreenStore = (
  store: Store,
  navigation: NavigationPort,
  screenId: string,
): Store => ({
  ...store,
  subscribe: listener => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const notifyListener = (): void => {
      clearTimeout(timer);
      timer = undefined;
      listener();
    };

    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation.isScreenVisible(screenId)) {
        notifyListener();
      } else {
        timer ??= setTimeout(notifyListener, HIDDEN_UPDATE_DELAY_MS);
      }
    });
    const unsubscribeFromNavigation = navigation.addVisibilityListener(() => {
      if (timer !== undefined && navigation.isScreenVisible(screenId)) {
        notifyListener();
      }
    });

    return () => {
      clearTimeout(timer);
      unsubscribeFromStore();
      unsubscribeFromNavigation();
    };
  },
});
