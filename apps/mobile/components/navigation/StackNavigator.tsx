import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { CrashScreen } from '../screens/CrashScreen';

/** A stack whose screens draw their own header and crash one at a time. */
export function StackNavigator({ children }: PropsWithChildren): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen}>
      {children}
    </Stack>
  );
}
