import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationToast } from './components/common/ConfirmationToast';
import { RenderErrorBoundary } from './components/common/RenderErrorBoundary';
import { TextScaleProvider } from './components/common/TextScaleProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/device/types';
import { hydrateRuntime, startBackgroundTasks } from './store/actions/lifecycle';
import { createRuntime } from './store/createRuntime';
import type { AppRuntime } from './store/runtime';
import { fontAssets } from './theme/fontAssets';

interface AppProps {
  services: DeviceServices;
}

// Android can mount the app again in the same process. A second runtime would sync stale changes.
const runtimesByServices = new WeakMap<DeviceServices, AppRuntime>();

function getRuntime(services: DeviceServices): AppRuntime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

export function App({ services }: AppProps): ReactNode {
  const runtime = getRuntime(services);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const fontLoad = loadAsync(fontAssets).catch((error) =>
      runtime.device.logError('Loading fonts failed', error),
    );
    void Promise.all([hydrateRuntime(runtime), fontLoad]).then(() => setIsReady(true));
  }, [runtime]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    hideSplashScreen();
    return startBackgroundTasks(runtime);
  }, [runtime, isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <TextScaleProvider>
            <StatusBar style="auto" />
            <RenderErrorBoundary>
              <RootNavigator />
            </RenderErrorBoundary>
            <ConfirmationToast />
          </TextScaleProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
