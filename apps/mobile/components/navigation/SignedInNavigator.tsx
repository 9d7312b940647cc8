import { useEffect, type ReactElement } from 'react';

import { useDismissOverlays } from '../ui';
import { StackNavigator } from './StackNavigator';

export function SignedInNavigator(): ReactElement {
  const dismissOverlays = useDismissOverlays();
  // A sheet with the user's figures must not stay open over Sign in.
  useEffect(() => dismissOverlays, [dismissOverlays]);

  return <StackNavigator />;
}
