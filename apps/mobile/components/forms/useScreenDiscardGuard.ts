import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore } from '../app/runtimeContext';
import { goBack } from '../navigation/routes';
import { useConfirmDiscard } from '../ui';

/** Asks before a screen is closed while `isDirty`. The returned function closes it without asking. */
export function useScreenDiscardGuard(isDirty: boolean): () => void {
  const isSignedIn = useAppStore((state) => state.account !== null);
  const confirmDiscard = useConfirmDiscard();
  const [isClosing, setIsClosing] = useState(false);

  const disablePrevention = usePreventRemove(isDirty && isSignedIn && !isClosing, async ({ repeat }) => {
    Keyboard.dismiss();
    if (!(await confirmDiscard())) return;
    setIsClosing(true);
    repeat();
  });

  return () => {
    setIsClosing(true);
    disablePrevention();
    goBack();
  };
}
