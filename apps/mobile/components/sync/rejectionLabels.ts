import upperFirst from 'lodash/upperFirst';

import { formatCount } from '../../lib/format/counts';
import type { QueuedEdit } from '../../lib/store/edits';
import { ENTITIES } from '../../lib/store/entities';
import type { RejectedChange } from '../../lib/store/queueSelectors';
import { ENTITY_LABELS, getRecordNoun } from './recordLabels';

const FIELD_LABELS: Record<string, string> = {
  name: 'name',
  title: 'title',
  text: 'text',
  notes: 'notes',
  kind: 'type',
  status: 'status',
  done: 'status',
  budgetMinor: 'budget',
  actualMinor: 'actual cost',
  quantity: 'quantity',
  unitPriceMinor: 'unit price',
  unit: 'unit',
  supplier: 'supplier',
  spendingLimitMinor: 'spending limit',
  contingencyPercent: 'contingency',
  amountMinor: 'amount',
  date: 'date',
  note: 'note',
  phone: 'phone',
  reason: 'reason',
  acceptedAt: 'status',
  startDate: 'start date',
  dueAt: 'due date',
  reminderOffsetMin: 'reminder',
  projectId: 'project',
  sortIndex: 'position',
};

/** Returns what the user did: "New project" or "Item edited: budget, notes". */
export function describeEdit({ entity, operation, fields }: QueuedEdit): string {
  const noun = getRecordNoun(entity, fields);
  if (operation === 'create') return `New ${noun}`;
  const { deletedAt, ...changes } = fields;
  const labels = new Set(Object.keys(changes).map((field) => FIELD_LABELS[field] ?? 'details'));
  if (labels.size === 0) return `${upperFirst(noun)} ${deletedAt ? 'deleted' : 'restored'}`;
  return `${upperFirst(noun)} edited: ${[...labels].join(', ')}`;
}

/** The server uses `limit_reached` for the size of an account too, which Premium does not lift. */
export function isFreeLimitRejection({ edit, rejection }: RejectedChange, isPremium: boolean): boolean {
  const hasFreeLimit = edit.entity === 'home' || edit.entity === 'project';
  return rejection.code === 'limit_reached' && hasFreeLimit && !isPremium;
}

/** The server's own message names fields and is for developers. */
export function describeRejection(change: RejectedChange, isPremium: boolean): string {
  const { edit, rejection } = change;
  const { noun } = ENTITY_LABELS[edit.entity];
  if (isFreeLimitRejection(change, isPremium)) {
    return `The free plan has no room for this ${noun}. It will sync once you get Premium or delete another ${noun}.`;
  }
  switch (rejection.code) {
    case 'limit_reached':
      return `Your account had no room for this ${noun}. Lintel will keep trying.`;
    case 'not_found':
      return `This ${noun}, or what it belongs to, isn’t in your account. Lintel will keep trying.`;
    case 'invalid':
      return 'Something in this change can’t be saved, such as an amount that is too large. Discard it, then enter it again.';
  }
}

/** Returns "2 items, 1 step and 3 other changes", or null when nothing depends on the change. */
export function describeDependents({ dependentEdits }: RejectedChange): string | null {
  const createEdits = dependentEdits.filter((edit) => edit.operation === 'create');
  const parts = ENTITIES.flatMap((entity) => {
    const count = createEdits.filter((edit) => edit.entity === entity).length;
    return count > 0 ? [formatCount(count, ENTITY_LABELS[entity].noun)] : [];
  });
  const updateCount = dependentEdits.length - createEdits.length;
  if (updateCount > 0) parts.push(formatCount(updateCount, 'other change'));
  const lastPart = parts.pop() ?? null;
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}
