import type { AppState } from '../store/appStore';
import { buildCreateEdit, buildUpdateEdit, type EditDraft } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';
import { buildPriceHistoryEdits } from './priceEdits';
import { getNextSortIndex } from './sortIndexes';

/** The fields of an item that the user enters. */
export type ItemInput = Omit<FieldsOf<'item'>, 'projectId' | 'sortIndex'>;
export type NewItemInput = Pick<ItemInput, 'kind' | 'title'> & Partial<ItemInput>;

export const ITEM_DEFAULTS: Omit<ItemInput, 'kind' | 'title'> = {
  notes: '',
  supplier: '',
  budgetMinor: 0,
  actualMinor: null,
  quantity: null,
  unit: '',
  unitPriceMinor: null,
  status: 'todo',
  dueAt: null,
  reminderOffsetMin: null,
};

/** Returns the edits that add `inputs`, in order, after the project's items. */
export function buildItemCreateEdits(
  { services, store }: ActionContext,
  projectId: string,
  inputs: readonly NewItemInput[],
): EditDraft[] {
  const firstSortIndex = getNextSortIndex(store.getState(), 'item', projectId);
  return inputs.map((input, index) =>
    buildCreateEdit('item', services.createId(), {
      ...ITEM_DEFAULTS,
      ...input,
      projectId,
      sortIndex: firstSortIndex + index,
    }),
  );
}

/** Sends quantity and unit price together, so that a merge never multiplies one device's by another's. */
function buildItemUpdateEdit(state: AppState, itemId: string, changes: Partial<ItemInput>): EditDraft {
  const item = state.tables.item.getRecord(itemId);
  const changesPrice = 'quantity' in changes || 'unitPriceMinor' in changes;
  const price = item && changesPrice ? { quantity: item.quantity, unitPriceMinor: item.unitPriceMinor } : {};
  return buildUpdateEdit('item', itemId, { ...price, ...changes });
}

export interface ItemActions {
  createItem(projectId: string, input: NewItemInput): Promise<void>;
  /**
   * `changes` holds only what the user changed, so that another device's edits to other fields stand.
   * A change of an agreed price goes into the price history with `priceReason`.
   */
  updateItem(itemId: string, changes: Partial<ItemInput>, priceReason?: string): Promise<void>;
  /** Without `sortIndex`, the item goes after the project's items. */
  moveItemToProject(itemId: string, projectId: string, sortIndex?: number): Promise<void>;
}

export function createItemActions(context: ActionContext): ItemActions {
  const { store, saveEdits } = context;
  return {
    createItem: (projectId, input) => saveEdits(buildItemCreateEdits(context, projectId, [input])),
    async updateItem(itemId, changes, priceReason = '') {
      if (Object.keys(changes).length === 0) return;
      const state = store.getState();
      const item = state.tables.item.getRecord(itemId);
      const historyEdits = item ? buildPriceHistoryEdits(context, item, changes, priceReason) : [];
      await saveEdits([buildItemUpdateEdit(state, itemId, changes), ...historyEdits]);
    },
    moveItemToProject(itemId, projectId, sortIndex = getNextSortIndex(store.getState(), 'item', projectId)) {
      return saveEdits([buildUpdateEdit('item', itemId, { projectId, sortIndex })]);
    },
  };
}
