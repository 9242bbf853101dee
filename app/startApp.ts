import type {ComponentType} from 'react';
import {Appearance, AppState} from 'react-native';
import type {Device} from '../device/ports/device';
import type {ScreenName} from '../device/ports/screens';
import type {Services} from '../helpers/services';
import {resolveColors} from '../helpers/theme';
import {createToastStore} from '../helpers/toasts';
import {createFormatter} from '../i18n/formatter';
import {
  retrySave,
  refreshToday,
  selectHasUnsavedChanges,
  selectIsDatabaseLoaded,
} from '../store/runtime';
import {selectSetting} from '../store/settings';
import {createAppStore, type AppStore} from '../store/store';
import type {RootState} from '../store/types';
import {createScreenRoot} from './createScreenRoot';
import {messages} from './messages';
import {
  getNavigationAppearance,
  getNavigationLabels,
} from './navigationAppearance';
import {getPresentation, screens} from './screens';
import {startMaintenance} from './startMaintenance';

type Store = AppStore['store'];

const subscribeToValue = <TValue>(
  store: Store,
  selectValue: (state: RootState) => TValue,
  onChange: (value: TValue) => void,
): void => {
  let previousValue = selectValue(store.getState());
  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
};

const registerScreens = (store: Store, services: Services): void => {
  const {navigation} = services.device;
  const registrations = (Object.keys(screens) as ScreenName[]).map(name => {
    const presentation = getPresentation(name);
    // The types of `screens` and `openScreen` check each screen's params.
    const Content = screens[name] as ComponentType<object>;
    const Root = createScreenRoot({Content, presentation, store, services});
    return {name, presentation, Root};
  });
  navigation.registerScreens(
    registrations,
    getNavigationLabels(services.formatter),
  );
  navigation.addTabButtonListener(buttonId =>
    navigation.openScreen(
      buttonId === 'settings' ? 'Settings' : 'BoatSwitcher',
      {},
    ),
  );
};

const syncAppearance = (store: Store, {navigation}: Device): void => {
  const applyAppearance = (): void => {
    const colors = resolveColors(
      selectSetting(store.getState(), 'theme'),
      Appearance.getColorScheme(),
    );
    navigation.setAppearance(getNavigationAppearance(colors));
  };
  applyAppearance();
  Appearance.addChangeListener(applyAppearance);
  subscribeToValue(
    store,
    state => selectSetting(state, 'theme'),
    applyAppearance,
  );
};

const reportWriteFailures = (
  store: Store,
  {toasts, formatter}: Services,
): void =>
  subscribeToValue(store, selectHasUnsavedChanges, hasUnsavedChanges =>
    toasts.setToast(
      hasUnsavedChanges
        ? {text: formatter.formatText(messages.writeFailed)}
        : undefined,
    ),
  );

const syncRoot = (
  store: Store,
  {navigation}: Device,
  firstLoad: Promise<unknown>,
): void => {
  let isRecoveryShown = false;
  const setRoot = (): Promise<void> => {
    isRecoveryShown = !selectIsDatabaseLoaded(store.getState());
    return isRecoveryShown
      ? navigation.setRecoveryRoot()
      : navigation.setTabsRoot();
  };
  navigation.addLaunchListener(() => firstLoad.then(setRoot));
  subscribeToValue(store, selectIsDatabaseLoaded, () => {
    if (isRecoveryShown) {
      setRoot();
    }
  });
};

/** Starts the app on `device`. Both entry points call it once. */
export const startApp = (device: Device): void => {
  const {store, loadDatabase} = createAppStore(device);
  const services: Services = {
    device,
    formatter: createFormatter(device.region),
    toasts: createToastStore(),
  };

  registerScreens(store, services);
  syncAppearance(store, device);
  reportWriteFailures(store, services);
  AppState.addEventListener('change', appState => {
    store.dispatch(appState === 'active' ? refreshToday() : retrySave());
  });

  subscribeToValue(store, selectIsDatabaseLoaded, () =>
    startMaintenance(store),
  );
  syncRoot(store, device, loadDatabase());
};
