import type { ReactElement } from 'react';

import { selectIsPremium } from '../../lib/store/premiumSelectors';
import type { RejectedChange } from '../../lib/store/queueSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useRunAction } from '../common/useRunAction';
import { usePurchaseSheet } from '../premium/usePurchaseSheet';
import { Button, Card, Icon, Row, Stack, Text, useConfirm, useToast } from '../ui';
import { ENTITY_LABELS, getRecordName } from './recordLabels';
import { describeDependents, describeEdit, describeRejection, isFreeLimitRejection } from './rejectionLabels';

export function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const { edit } = change;
  const { discardEdit } = useActions();
  const confirm = useConfirm();
  const formatDate = useFormatDate();
  const openPurchaseSheet = usePurchaseSheet();
  const runAction = useRunAction();
  const showToast = useToast();
  const isPremium = useAppStore(selectIsPremium);
  const record = useAppStore((state) => state.tables[edit.entity].getRecord(edit.recordId));
  const name = getRecordName(edit.entity, record ?? edit.fields);
  const dependents = describeDependents(change);

  async function handleDiscard(): Promise<void> {
    const subject = edit.operation === 'create' ? `“${name}”` : `Your change to “${name}”`;
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `${subject}${dependents ? ' and everything in it' : ''} will be removed from this phone. This can’t be undone.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => discardEdit(edit.id)))) showToast('Change discarded');
  }

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <Icon name={ENTITY_LABELS[edit.entity].icon} size="lg" />
          <Stack gap="xxs" fill>
            <Text variant="rowTitle">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {dependents ? `${describeEdit(edit)}, with ${dependents}` : describeEdit(edit)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDate(edit.updatedAt, 'dateTime')}
            </Text>
          </Stack>
        </Row>
        <Text>{describeRejection(change, isPremium)}</Text>
        {isFreeLimitRejection(change, isPremium) && (
          <Button
            label="Get Premium"
            onPress={() => void openPurchaseSheet(edit.entity === 'home' ? 'homes' : 'projects')}
          />
        )}
        <Button
          label="Discard"
          aria-label={`Discard ${name}`}
          variant="outline"
          onPress={() => void handleDiscard()}
        />
      </Stack>
    </Card>
  );
}
