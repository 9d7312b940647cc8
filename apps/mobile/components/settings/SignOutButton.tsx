import { useState, type ReactElement } from 'react';

import { formatCount } from '../../lib/format/counts';
import type { AppState } from '../../lib/store/appStore';
import { isPhotoCreateEdit, selectUnsentPhotoCount } from '../../lib/store/photoSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSingleFlight } from '../forms/useSingleFlight';
import { Button, useConfirm, type ConfirmOptions } from '../ui';

function createConfirmOptions(state: AppState): ConfirmOptions {
  const changeCount = state.queue.filter((edit) => !isPhotoCreateEdit(edit)).length;
  const photoCount = selectUnsentPhotoCount(state);
  const losses = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  if (losses.length === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your plans stay in your account. This phone’s copy and reminders are removed until you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `Sign out and lose ${losses.join(' and ')}?`,
    message: 'Changes that haven’t synced are only on this phone, and signing out erases them for good.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function SignOutButton(): ReactElement {
  const { actions, store } = useRuntime();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const [isFlushing, setIsFlushing] = useState(false);

  async function confirmSignOut(): Promise<void> {
    setIsFlushing(true);
    await runAction(actions.flushQueue);
    setIsFlushing(false);
    const state = store.getState();
    // The flush can find that the session has expired, which has already signed the user out.
    if (state.account && (await confirm(createConfirmOptions(state)))) await runAction(actions.signOut);
  }

  return (
    <Button
      label="Sign out"
      variant="outline"
      icon="log-out-outline"
      isBusy={isFlushing}
      onPress={() => runOnce(confirmSignOut)}
    />
  );
}
