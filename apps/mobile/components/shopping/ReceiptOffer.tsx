import { calculatePriceAfterReturns, type ReceiptLine } from '@lintel/budget';
import type { ReactElement } from 'react';

import { getToneStyle, useTheme } from '../../constants/theme';
import { formatCount } from '../../lib/format/counts';
import type { BoughtMaterial } from '../../lib/store/shoppingSelectors';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { Chip, IconButton, useIsLargeText, useSheet } from '../ui';
import { ReceiptForm } from './ReceiptForm';
import type { JustBought } from './useJustBought';

/** A header action, so that the list does not move when the first tick adds it. */
export function ReceiptOffer({ items, addTicks, removeTicks }: JustBought): ReactElement {
  const { setItemPrices } = useActions();
  const runAction = useRunAction();
  const showSheet = useSheet();
  const showUndoToast = useUndoToast();
  const isLargeText = useIsLargeText();
  const toneStyle = getToneStyle(useTheme(), 'info');
  const label = `Enter receipt (${formatCount(items.length, 'item')})`;

  async function saveReceipt(lines: readonly ReceiptLine<BoughtMaterial>[]): Promise<void> {
    const prices = lines.map(({ item, amountMinor }) => ({
      itemId: item.id,
      actualMinor: calculatePriceAfterReturns(amountMinor, item.returnedMinor),
    }));
    const itemIds = prices.map(({ itemId }) => itemId);
    const undoPrices = await setItemPrices(prices, 'Receipt total');
    await removeTicks(itemIds);
    showUndoToast(`Receipt saved for ${formatCount(lines.length, 'item')}`, async () => {
      await undoPrices();
      await addTicks(itemIds);
    });
  }

  async function skipReceipt(): Promise<void> {
    const itemIds = items.map(({ id }) => id);
    await removeTicks(itemIds);
    showUndoToast('Prices left as they are', () => addTicks(itemIds));
  }

  function openReceiptSheet(): void {
    void showSheet(
      (close) => (
        <ReceiptForm
          items={items}
          onSubmit={saveReceipt}
          onSkip={() => void runAction(skipReceipt)}
          onDone={close}
        />
      ),
      { title: 'Receipt', isScrollable: false },
    );
  }

  if (isLargeText) {
    return <IconButton icon="receipt-outline" label={label} onPress={openReceiptSheet} style={toneStyle} />;
  }
  return (
    <Chip
      icon="receipt-outline"
      label="Enter receipt"
      aria-label={label}
      onPress={openReceiptSheet}
      style={toneStyle}
    />
  );
}
