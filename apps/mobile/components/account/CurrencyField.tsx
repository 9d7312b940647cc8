import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatCurrencyName } from '../../lib/account/currencyText';
import { PickerField, useSheet } from '../ui';
import { CurrencyList } from './CurrencyList';

interface CurrencyFieldProps {
  currency: string;
  onChange(currency: string): void;
}

export function CurrencyField({ currency, onChange }: CurrencyFieldProps): ReactElement {
  const showSheet = useSheet();
  const { height } = useWindowDimensions();

  async function pickCurrency(): Promise<void> {
    const code = await showSheet<string>(
      (close) => (
        // The sheet keeps its full height, so the search field stays put while the results change.
        <View style={{ height, flexShrink: 1 }}>
          <CurrencyList selectedCode={currency} onSelect={close} />
        </View>
      ),
      { title: 'Currency', isScrollable: false },
    );
    if (code) onChange(code);
  }

  return (
    <PickerField
      label="Currency"
      value={formatCurrencyName(currency)}
      hint="For all your budgets. You can change it in Settings."
      onPress={pickCurrency}
    />
  );
}
