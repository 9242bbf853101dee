import {
  memo,
  useEffect,
  useSyncExternalStore,
  type ReactNode,
  type TouchEvent,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BrowserNavigation} from './createNavigation';
import {getCurrentStack, type ScreenInstance} from './navigationState';
import {TabBar} from './TabBar';
import {TopBar} from './TopBar';

// On a phone each screen is its own React root, so navigation renders none.
const ScreenRoot = memo(({screen}: {screen: ScreenInstance}) => (
  <screen.Root screenId={screen.screenId} params={screen.params} />
));

/** Escape stands in for Android's hardware back button. */
const useEscapeKey = (onEscape: () => void): void =>
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') {
        onEscape();
      }
    };
    // Text inputs stop key events from bubbling, so listen while capturing.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [onEscape]);

/** A gesture can open a screen before the browser turns its touch into a click. */
const preventClickOnNewScreen = (event: TouchEvent<HTMLElement>): void => {
  if (event.target instanceof Element && event.target.closest('[inert]')) {
    event.preventDefault();
  }
};

export const NavigationHost = ({
  navigation,
}: {
  navigation: BrowserNavigation;
}): ReactNode => {
  const state = useSyncExternalStore(
    navigation.addVisibilityListener,
    navigation.getState,
  );
  useEscapeKey(navigation.pressBack);

  const {labels, appearance, selectedTab, pages, sheets, titlesByScreenId} =
    state;
  const stack = getCurrentStack(state);
  const topPage = stack.at(-1);
  const topSheet = sheets.at(-1);
  if (!labels || !appearance || !topPage) {
    return null;
  }
  const topScreen = topSheet ?? topPage;
  const visibleTab = stack.length === 1 ? selectedTab : undefined;
  const defaultTitle = {title: visibleTab ? labels.tabs[visibleTab] : ''};

  return (
    <>
      <div
        className="layer"
        inert={!!topSheet}
        aria-hidden={!!topSheet}
        onTouchEndCapture={preventClickOnNewScreen}>
        <TopBar
          {...(titlesByScreenId[topPage.screenId] ?? defaultTitle)}
          labels={labels}
          appearance={appearance}
          onBack={stack.length > 1 ? navigation.pressBack : undefined}
          onTabButton={visibleTab && navigation.pressTabButton}
        />
        <View
          role="main"
          style={[styles.pages, {backgroundColor: appearance.background}]}>
          {pages.map(page => (
            <div
              key={page.screenId}
              className={page === topPage ? 'layer' : 'layer covered'}
              data-screen={page.name}
              data-top-screen={page === topScreen}
              inert={page !== topPage}
              aria-hidden={page !== topPage}>
              <ScreenRoot screen={page} />
            </div>
          ))}
        </View>
        <TabBar
          selectedTab={visibleTab}
          labels={labels}
          appearance={appearance}
          onSelect={navigation.selectTab}
        />
      </div>
      {sheets.map(sheet => (
        <div
          key={sheet.screenId}
          className="layer"
          data-screen={sheet.name}
          data-top-screen={sheet === topScreen}
          inert={sheet !== topSheet}
          aria-hidden={sheet !== topSheet}>
          <ScreenRoot screen={sheet} />
        </div>
      ))}
    </>
  );
};

const styles = StyleSheet.create({pages: {flex: 1}});
