import { buildMoveEdits } from '../../apps/mobile/lib/actions/sortIndexes';
import {
  buildCreateEdit,
  buildDeleteEdit,
  buildUpdateEdit,
  type EditDraft,
} from '../../apps/mobile/lib/store/edits';
import { ENTITY_DEFINITIONS, getParentId } from '../../apps/mobile/lib/store/entities';
import type { EditStep } from './schedule';
import type { SimulatedDevice } from './simulatedDevice';

const UNSTORABLE_TIMESTAMP = '0000-01-01T00:00:00.000Z';

function pickElement<Value>(values: readonly Value[], index: number): Value | undefined {
  return values[index % values.length];
}

/** Returns the edits of one user action, or none when the device does not show the records that it needs. */
export function buildEditDrafts(device: SimulatedDevice, step: EditStep): EditDraft[] {
  const { entity, operation, fields } = step;
  const { parent, sortField } = ENTITY_DEFINITIONS[entity];
  const parentRecord = parent && pickElement(device.listRecords(parent.entity), step.targetIndex);
  if (parent && !parentRecord) return [];
  const parentFields = parent ? { [parent.field]: parentRecord.id } : {};
  if (operation === 'create') {
    return [buildCreateEdit(entity, device.app.services.createId(), { ...fields, ...parentFields })];
  }

  const record = pickElement(device.listRecords(entity), step.recordIndex);
  if (!record) return [];
  switch (operation) {
    case 'update': {
      const changes = Object.fromEntries(step.updatedFields.map((field) => [field, fields[field]]));
      return [buildUpdateEdit(entity, record.id, changes)];
    }
    case 'move':
      return [buildUpdateEdit(entity, record.id, parentFields)];
    case 'reorder': {
      const siblings = device.getState().tables[entity].listChildren(getParentId(entity, record));
      const target = pickElement(siblings, step.targetIndex);
      return target && sortField === 'sortIndex'
        ? buildMoveEdits(entity, siblings, record.id, target.id)
        : [];
    }
    case 'delete':
      return [buildDeleteEdit(entity, record.id, device.app.getTimestamp())];
    case 'restore':
      return [buildUpdateEdit(entity, record.id, {})];
    case 'invalid':
      return [buildDeleteEdit(entity, record.id, UNSTORABLE_TIMESTAMP)];
  }
}
