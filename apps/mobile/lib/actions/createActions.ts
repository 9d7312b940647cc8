import { createAccountActions, type AccountActions } from './accountActions';
import type { ActionContext } from './actionContext';
import { createChecklistActions, type ChecklistActions } from './checklistActions';
import { createHomeActions, type HomeActions } from './homeActions';
import { createItemActions, type ItemActions } from './itemActions';
import { createRecordActions, type RecordActions } from './recordActions';
import { createSyncActions, type SyncActions } from './syncActions';

export type Actions = AccountActions &
  ChecklistActions &
  HomeActions &
  ItemActions &
  RecordActions &
  SyncActions;

export function createActions(context: ActionContext): Actions {
  return {
    ...createAccountActions(context),
    ...createChecklistActions(context),
    ...createHomeActions(context),
    ...createItemActions(context),
    ...createRecordActions(context),
    ...createSyncActions(context),
  };
}
