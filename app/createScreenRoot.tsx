import {
  useMemo,
  type ComponentType,
  type FC,
  type PropsWithChildren,
} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import type {Presentation, ScreenRootProps} from '../device/ports/navigation';
import {ScreenIdContext} from '../helpers/navigation';
import {ServicesContext, type Services} from '../helpers/services';
import {ColorsContext, resolveColors} from '../helpers/theme';
import {useStoreSelector} from '../store/hooks';
import {selectSetting} from '../store/settings';
import type {AppStore} from '../store/store';
import {createScreenStore} from './createScreenStore';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

// Without initial metrics, a screen stays blank until its insets are measured.
const EMPTY_METRICS: Metrics = {
  frame: {x: 0, y: 0, width: 0, height: 0},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const ColorsProvider: FC<PropsWithChildren> = ({children}) => {
  const preference = useStoreSelector(state => selectSetting(state, 'theme'));
  const colors = resolveColors(preference, useColorScheme());
  return <ColorsContext value={colors}>{children}</ColorsContext>;
};

interface ScreenRootOptions {
  Content: ComponentType<object>;
  presentation: Presentation;
  store: AppStore['store'];
  services: Services;
}

/** Every screen is its own React root, so each gets the same providers. */
export const createScreenRoot =
  ({
    Content,
    presentation,
    store,
    services,
  }: ScreenRootOptions): FC<ScreenRootProps> =>
  ({screenId, params}) => {
    const screenStore = useMemo(
      () => createScreenStore(store, services.device.navigation, screenId),
      [screenId],
    );
    return (
      <StoreProvider store={screenStore}>
        <ServicesContext value={services}>
          <ScreenIdContext value={screenId}>
            <ColorsProvider>
              <GestureHandlerRootView>
                <SafeAreaProvider
                  initialMetrics={initialWindowMetrics ?? EMPTY_METRICS}>
                  <ScreenErrorBoundary isSheet={presentation === 'sheet'}>
                    <Content {...params} />
                  </ScreenErrorBoundary>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </ColorsProvider>
          </ScreenIdContext>
        </ServicesContext>
      </StoreProvider>
    );
  };
