import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AppRuntime } from '../../lib/runtime';
import { LaunchFailureScreen } from '../screens/LaunchFailureScreen';
import { RuntimeContext } from './runtimeContext';

/** Starts `runtime`, and renders `children` once the local copy is open. The splash screen shows until then. */
export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  const launchStatus = useStore(runtime.store, (state) => state.launchStatus);

  useEffect(() => {
    void runtime.start();
    return () => void runtime.stop();
  }, [runtime]);

  useEffect(() => {
    if (launchStatus !== 'loading') SplashScreen.hide();
  }, [launchStatus]);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            {launchStatus === 'ready' && children}
            {launchStatus === 'failed' && <LaunchFailureScreen onRetry={runtime.start} />}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
