import type { UndoEdits } from '../../lib/actions/undoableEdits';
import { useRunAction } from '../common/useRunAction';
import { useSingleFlight } from '../forms/useSingleFlight';
import { playHaptic, useToast } from '../ui';

/** The returned function reports a saved action and offers its Undo. */
export function useUndoToast(): (message: string, undoEdits: UndoEdits) => void {
  const runAction = useRunAction();
  const showToast = useToast();
  return (message, undoEdits) => {
    playHaptic('success');
    showToast(message, { actionLabel: 'Undo', onAction: () => runAction(undoEdits) });
  };
}

/** The returned function runs `action` once, even after a double tap, and offers its Undo. */
export function useUndoableAction(): (message: string, action: () => Promise<UndoEdits>) => Promise<void> {
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showUndoToast = useUndoToast();
  return (message, action) => runOnce(() => runAction(async () => showUndoToast(message, await action())));
}
