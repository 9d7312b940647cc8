import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { formatCount, formatInteger } from '../../lib/format/counts';
import { truncateText } from '../../lib/format/truncateText';
import type { DeletedRecord, EntityRecord } from '../../lib/store/deletedSelectors';
import { selectRestoresExcessRefund } from '../../lib/store/paymentSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useRunAction } from '../common/useRunAction';
import { ListRow, TextButton, useConfirm, useIsLargeText, useToast } from '../ui';
import { ENTITY_LABELS, getRecordName, getRecordNoun } from './recordLabels';

const MAX_PARENT_NAME_LENGTH = 40;

function describeAncestor({ entity, record }: EntityRecord): string {
  return `the deleted ${ENTITY_LABELS[entity].noun} “${getRecordName(entity, record)}”`;
}

export function DeletedRecordRow({ deletedRecord }: { deletedRecord: DeletedRecord }): ReactElement {
  const { entity, record, deletedAt, ancestors, groupedRecords } = deletedRecord;
  const { restoreRecords } = useActions();
  const isExcessRefund = useAppStore(
    (state) => entity === 'payment' && selectRestoresExcessRefund(state, record.id),
  );
  const confirm = useConfirm();
  const formatDate = useFormatDate();
  const { formatAmount } = useMoney();
  const isLargeText = useIsLargeText();
  const runAction = useRunAction();
  const showToast = useToast();
  const isGroup = entity === 'item' && groupedRecords.length > 0;
  const noun = isGroup
    ? `group of ${formatCount(groupedRecords.length + 1, ENTITY_LABELS[entity].noun)}`
    : getRecordNoun(entity, record);
  const amountText = 'amountMinor' in record ? ` of ${formatAmount(record.amountMinor)}` : '';
  const name =
    getRecordName(entity, record) + (isGroup ? ` and ${formatInteger(groupedRecords.length)} more` : '');
  const [parent] = ancestors;
  const locationText = parent
    ? ` in “${truncateText(getRecordName(parent.entity, parent.record), MAX_PARENT_NAME_LENGTH)}”`
    : '';

  async function handleRestore(): Promise<void> {
    if (isExcessRefund) {
      showToast('This refund is more than you’ve paid. Restore or add its payment first.');
      return;
    }
    // A record under a deleted ancestor stays invisible unless that ancestor is restored too.
    const deletedAncestors = ancestors.filter((ancestor) => ancestor.record.deletedAt !== null);
    if (deletedAncestors.length > 0) {
      const isConfirmed = await confirm({
        title: `Restore more than this ${noun}?`,
        message: `“${name}” is part of ${deletedAncestors.map(describeAncestor).join(' and ')}, which will come back too.`,
        confirmLabel: deletedAncestors.length === 1 ? 'Restore both' : 'Restore all',
      });
      if (!isConfirmed) return;
    }
    const isRestored = await runAction(() =>
      restoreRecords([...deletedAncestors, deletedRecord, ...groupedRecords]),
    );
    if (isRestored) showToast(`${upperFirst(noun)} restored`);
  }

  return (
    <ListRow
      icon={ENTITY_LABELS[entity].icon}
      title={name}
      captions={[
        `${upperFirst(noun)}${amountText}${locationText}`,
        `Deleted ${formatDate(deletedAt, 'dateTime')}`,
      ]}
      isActionBelow={isLargeText}
      trailingAction={
        <TextButton label="Restore" aria-label={`Restore ${name}`} onPress={() => void handleRestore()} />
      }
    />
  );
}
