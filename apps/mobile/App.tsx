import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';

import { AppProviders } from './components/app/AppProviders';
import { createAppRuntime } from './lib/runtime';
import type { Services } from './lib/services/services';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [runtime] = useState(() => createAppRuntime(services));
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
