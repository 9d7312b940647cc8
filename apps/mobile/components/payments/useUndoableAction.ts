import type { Undo } from '../../lib/actions/reversibleEdits';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { useSingleFlight } from '../forms/useSingleFlight';

/** The returned function runs `action` once, even after a double tap, and offers its Undo. */
export function useUndoableAction(): (message: string, action: () => Promise<Undo>) => Promise<void> {
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showUndoToast = useUndoToast();
  return (message, action) => runOnce(() => runAction(async () => showUndoToast(message, await action())));
}
