import type { ReactElement } from 'react';

import { StatusBanner } from '../sync/StatusBanner';
import { Screen, type ScreenProps } from '../ui';

/** The frame of every signed-in screen. A screen's own `banner` replaces the status banner. */
export function AppScreen({ banner, ...screenProps }: ScreenProps): ReactElement {
  return <Screen {...screenProps} banner={banner || <StatusBanner />} />;
}
