import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { StatusBanner } from '../sync/StatusBanner';
import { Screen, useToastClearance, type ScreenProps } from '../ui';

/** The frame of every signed-in screen. A screen's own `banner` replaces the status banner. */
export function AppScreen({ banner, ...screenProps }: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const isFocused = useIsFocused();
  useToastClearance(isFocused && screenProps.footer ? footerHeight : 0);
  return (
    <Screen {...screenProps} banner={banner || <StatusBanner />} onFooterHeightChange={setFooterHeight} />
  );
}
