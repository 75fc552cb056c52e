import { createNavigationContainerRef } from '@react-navigation/native';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationToast } from './components/common/ConfirmationToast';
import { PressLockProvider } from './components/common/PressLockProvider';
import { AppErrorLayout, RenderErrorBoundary } from './components/common/RenderErrorBoundary';
import { TextScaleProvider } from './components/common/TextScaleProvider';
import { DeviceContext, useDevice } from './hooks/useDevice';
import { StoresContext, useStores } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { connectStepNotifier } from './notifications/connectStepNotifier';
import type { DeviceServices } from './services/device/types';
import { createStores } from './store/createStores';
import { ColorSchemeContext } from './theme';
import { fontAssets } from './theme/fontAssets';
import type { RootStackParamList } from './types/navigation';

/** Keeps the splash screen until the stores and fonts have loaded. */
function AppLoader({ children }: PropsWithChildren): ReactNode {
  const { loadStores, startSync } = useStores();
  const { logError } = useDevice();
  // Null until loading has either succeeded or failed.
  const [isLoaded, setIsLoaded] = useState<boolean | null>(null);

  useEffect(() => {
    const fontLoad = loadAsync(fontAssets).catch((error) =>
      logError('Loading fonts failed', error),
    );
    void Promise.all([loadStores(), fontLoad]).then(([areStoresLoaded]) =>
      setIsLoaded(areStoresLoaded),
    );
  }, [loadStores, logError]);

  useEffect(() => {
    if (isLoaded !== null) {
      hideSplashScreen();
    }
    return isLoaded ? startSync() : undefined;
  }, [isLoaded, startSync]);

  if (isLoaded === null) {
    return null;
  }
  return isLoaded ? children : <AppErrorLayout onRetry={() => loadStores().then(setIsLoaded)} />;
}

/** Provides what every screen needs, including the error screen. */
function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { logError } = useDevice();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeContext value={colorScheme}>
          <TextScaleProvider>
            <PressLockProvider>
              <StatusBar style="auto" />
              <RenderErrorBoundary onError={logError}>
                <AppLoader>{children}</AppLoader>
              </RenderErrorBoundary>
              <ConfirmationToast />
            </PressLockProvider>
          </TextScaleProvider>
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * Returns the root component. The stores are created outside it, because Android can mount it
 * several times in one process, or handle a notification press without mounting it.
 */
export function createApp(device: DeviceServices): ComponentType {
  const stores = createStores(device);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const handleNavigationReady = device.stepNotifier
    ? connectStepNotifier(device.stepNotifier, device, stores, navigationRef)
    : undefined;

  return function App(): ReactNode {
    return (
      <DeviceContext value={device}>
        <StoresContext value={stores}>
          <AppFrame>
            <RootNavigator navigationRef={navigationRef} onReady={handleNavigationReady} />
          </AppFrame>
        </StoresContext>
      </DeviceContext>
    );
  };
}
