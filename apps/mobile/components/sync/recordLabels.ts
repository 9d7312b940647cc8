import upperFirst from 'lodash/upperFirst';

import type { Entity } from '../../lib/store/entities';
import type { IconName } from '../ui';

interface EntityLabels {
  /** What the user calls this kind of record, in lower case. */
  noun: string;
  icon: IconName;
  /** The field by which the user knows a record. */
  nameField?: string;
}

export const ENTITY_LABELS: Record<Entity, EntityLabels> = {
  home: { noun: 'home', icon: 'home-outline', nameField: 'name' },
  project: { noun: 'project', icon: 'folder-outline', nameField: 'name' },
  item: { noun: 'item', icon: 'construct-outline', nameField: 'title' },
  checklistEntry: { noun: 'step', icon: 'checkbox-outline', nameField: 'text' },
  payment: { noun: 'payment', icon: 'card-outline', nameField: 'note' },
  quote: { noun: 'quote', icon: 'document-text-outline', nameField: 'supplier' },
  priceChange: { noun: 'price change', icon: 'pricetag-outline', nameField: 'reason' },
  photo: { noun: 'photo', icon: 'image-outline' },
  chatThread: { noun: 'conversation', icon: 'chatbubble-outline' },
  chatMessage: { noun: 'message', icon: 'chatbubble-outline' },
};

/** Returns the entity's noun, except that a payment record of kind `refund` is a refund. */
export function getRecordNoun(entity: Entity, fields: object): string {
  return 'kind' in fields && fields.kind === 'refund' ? 'refund' : ENTITY_LABELS[entity].noun;
}

/** Returns the name in a record or in an edit's fields, or the record's noun when there is none. */
export function getRecordName(entity: Entity, fields: object): string {
  const { nameField } = ENTITY_LABELS[entity];
  return (
    (nameField && (fields as Record<string, string>)[nameField]) || upperFirst(getRecordNoun(entity, fields))
  );
}
