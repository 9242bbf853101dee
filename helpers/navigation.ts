import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import type {NavigationPort} from '../device/ports/navigation';
import {useDevice} from './services';

export const ScreenIdContext = createContext('');

interface ScreenNavigation extends Pick<
  NavigationPort,
  'openScreen' | 'openTab'
> {
  /** Closes the calling screen, bypassing its back interceptor. */
  closeScreen: () => Promise<void>;
  /** Back from the new screen skips the calling screen. */
  replaceScreen: NavigationPort['openScreen'];
}

export const useNavigation = (): ScreenNavigation => {
  const {navigation} = useDevice();
  const screenId = useContext(ScreenIdContext);

  return useMemo(() => {
    // A double tap must not open or close two screens.
    let isNavigating = false;
    const runExclusively = async (
      navigate: () => Promise<void>,
    ): Promise<void> => {
      if (isNavigating) {
        return;
      }
      isNavigating = true;
      try {
        await navigate();
      } finally {
        isNavigating = false;
      }
    };

    return {
      openScreen: (name, params) =>
        runExclusively(() => navigation.openScreen(name, params)),
      openTab: name => runExclusively(() => navigation.openTab(name)),
      closeScreen: () => runExclusively(() => navigation.closeScreen(screenId)),
      replaceScreen: (name, params) =>
        runExclusively(async () => {
          await navigation.closeScreen(screenId);
          await navigation.openScreen(name, params);
        }),
    };
  }, [navigation, screenId]);
};

export const useScreenTitle = (title: string, subtitle?: string): void => {
  const {navigation} = useDevice();
  const screenId = useContext(ScreenIdContext);
  useEffect(() => {
    navigation.setTitle(screenId, title, subtitle);
  }, [navigation, screenId, title, subtitle]);
};

export const useIsScreenVisible = (): boolean => {
  const {navigation} = useDevice();
  const screenId = useContext(ScreenIdContext);
  return useSyncExternalStore(navigation.addVisibilityListener, () =>
    navigation.isScreenVisible(screenId),
  );
};

/** While `isEnabled`, Back calls `onBack` instead of closing the screen. */
export const useBackInterceptor = (
  isEnabled: boolean,
  onBack: () => void,
): void => {
  const {navigation} = useDevice();
  const screenId = useContext(ScreenIdContext);
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });
  useEffect(
    () =>
      isEnabled
        ? navigation.interceptBack(screenId, () => onBackRef.current())
        : undefined,
    [navigation, screenId, isEnabled],
  );
};
