import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '../ui';

/** The frame of every signed-in screen. */
export function AppScreen(props: ScreenProps): ReactElement {
  return <Screen {...props} />;
}
