import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '../../constants/theme';
import { useAppStore } from '../app/runtimeContext';
import { OverlayProvider } from '../ui';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const isSignedIn = useAppStore((state) => state.account !== null);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <OverlayProvider>
        <StackNavigator>
          <Stack.Protected guard={isSignedIn} redirectTo="(auth)">
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn} redirectTo="(app)">
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </StackNavigator>
      </OverlayProvider>
    </ThemeProvider>
  );
}
