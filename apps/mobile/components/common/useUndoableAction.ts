import type { Undo } from '../../lib/actions/reversibleEdits';
import { useSingleFlight } from '../forms/useSingleFlight';
import { useRunAction } from './useRunAction';
import { useUndoToast } from './useUndoToast';

/** The returned function runs `action` once, even after a double tap, and offers its Undo. */
export function useUndoableAction(): (message: string, action: () => Promise<Undo>) => Promise<void> {
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showUndoToast = useUndoToast();
  return (message, action) => runOnce(() => runAction(async () => showUndoToast(message, await action())));
}
