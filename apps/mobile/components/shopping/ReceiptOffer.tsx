import type { ReceiptLine } from '@lintel/budget';
import type { ReactElement } from 'react';

import { createStyles } from '../../constants/theme';
import type { Item } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { Button, IconButton, Row, useSheet } from '../ui';
import { ReceiptForm } from './ReceiptForm';
import type { JustBought } from './useJustBought';

export function ReceiptOffer({ items, addTicks, removeTicks }: JustBought): ReactElement {
  const { setItemPrices } = useActions();
  const runAction = useRunAction();
  const showSheet = useSheet();
  const showUndoToast = useUndoToast();
  const styles = useStyles();

  async function saveReceipt(lines: readonly ReceiptLine<Item>[]): Promise<void> {
    const prices = lines.map(({ item, amountMinor }) => ({ itemId: item.id, actualMinor: amountMinor }));
    const itemIds = prices.map(({ itemId }) => itemId);
    const undoPrices = await setItemPrices(prices, 'Receipt total');
    await removeTicks(itemIds);
    showUndoToast(`Receipt saved for ${formatCount(lines.length, 'item')}`, async () => {
      await undoPrices();
      await addTicks(itemIds);
    });
  }

  function openReceiptSheet(): void {
    void showSheet((close) => <ReceiptForm items={items} onSubmit={saveReceipt} onDone={close} />, {
      title: 'Receipt',
      isScrollable: false,
    });
  }

  async function skipReceipt(): Promise<void> {
    const itemIds = items.map(({ id }) => id);
    await removeTicks(itemIds);
    showUndoToast('Prices left as they are', () => addTicks(itemIds));
  }

  return (
    <Row style={styles.offer}>
      <Button
        label={`Enter receipt (${formatCount(items.length, 'item')})`}
        icon="receipt-outline"
        variant="outline"
        onPress={openReceiptSheet}
        style={styles.button}
      />
      <IconButton
        icon="close"
        label="Skip receipt"
        variant="plain"
        color="textSecondary"
        onPress={() => runAction(skipReceipt)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  offer: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.infoFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.infoBorder,
  },
  button: { flex: 1 },
}));
