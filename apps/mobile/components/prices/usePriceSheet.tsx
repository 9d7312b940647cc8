import { hasAgreedPrice } from '@lintel/budget';
import type { Item } from '../../lib/api/generated/client';
import { useSheet } from '../ui';
import { FirstCostForm } from './FirstCostForm';
import { PriceChangeForm } from './PriceChangeForm';

/** The returned function opens the sheet that records an item's first cost, or changes its agreed price. */
export function usePriceSheet(): (item: Item) => Promise<void> {
  const showSheet = useSheet();
  return (item) =>
    hasAgreedPrice(item)
      ? showSheet((close) => <PriceChangeForm item={item} onDone={close} />, {
          title: 'Change price',
          isScrollable: false,
        })
      : showSheet((close) => <FirstCostForm itemId={item.id} onDone={close} />, { title: 'Record cost' });
}
