import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useTheme } from '../../constants/theme';
import { useAppStore } from '../app/runtimeContext';
import { createPurchaseSheetStore, PurchaseSheetContext } from '../premium/purchaseSheetStore';
import { OverlayProvider } from '../ui';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const isSignedIn = useAppStore((state) => state.account !== null);
  const [purchaseSheetStore] = useState(createPurchaseSheetStore);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <PurchaseSheetContext value={purchaseSheetStore}>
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
      </PurchaseSheetContext>
    </ThemeProvider>
  );
}
