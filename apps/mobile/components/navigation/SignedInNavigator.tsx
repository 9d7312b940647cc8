import { useEffect, type ReactElement } from 'react';

import { usePhotoRecovery } from '../photos/usePhotoRecovery';
import { PurchaseSheetHost } from '../premium/PurchaseSheetHost';
import { useReminderTaps } from '../reminders/useReminderTaps';
import { useDismissOverlays } from '../ui';
import { StackNavigator } from './StackNavigator';

export function SignedInNavigator(): ReactElement {
  const dismissOverlays = useDismissOverlays();
  // A sheet with the user's figures must not stay open over Sign in.
  useEffect(() => dismissOverlays, [dismissOverlays]);
  useReminderTaps();
  usePhotoRecovery();

  return (
    <>
      <StackNavigator />
      <PurchaseSheetHost />
    </>
  );
}
