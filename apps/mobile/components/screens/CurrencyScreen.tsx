import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { CurrencyList } from '../account/CurrencyList';
import { AppScreen } from '../common/AppScreen';
import { useMoney } from '../common/useMoney';
import { goBack } from '../navigation/routes';
import { useCurrencyChange } from '../settings/useCurrencyChange';
import { Banner, LoadingState } from '../ui';

export function CurrencyScreen(): ReactElement {
  const { currency } = useMoney();
  const { selectCurrency, isChanging, errorMessage } = useCurrencyChange();

  return (
    <AppScreen title="Currency" onBack={goBack} resizesForKeyboard>
      <View style={styles.content}>
        {errorMessage !== null && <Banner isInline tone="danger" message={errorMessage} />}
        {isChanging ? (
          <LoadingState label="Changing currency…" />
        ) : (
          <CurrencyList selectedCode={currency} onSelect={selectCurrency} />
        )}
      </View>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
