import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
        {errorMessage !== null && (
          <ScrollView alwaysBounceVertical={false} style={styles.error}>
            <Banner isInline tone="danger" message={errorMessage} />
          </ScrollView>
        )}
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
  // In large text, a long message would push the list off a small screen.
  error: { flexGrow: 0, maxHeight: '50%' },
});
