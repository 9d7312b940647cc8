import type { Undo } from '../../lib/actions/reversibleEdits';
import { useRunAction } from './useRunAction';
import { useToast } from '../ui';

export function useUndoToast(): (message: string, undo: Undo) => void {
  const runAction = useRunAction();
  const showToast = useToast();
  return (message, undo) => showToast(message, { actionLabel: 'Undo', onAction: () => runAction(undo) });
}
