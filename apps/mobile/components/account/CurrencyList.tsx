import type { Currency } from '@lintel/budget';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { searchCurrencies } from '../../lib/account/currencySearch';
import { Divider, EmptyState, Icon, Stack, Text, TextField, Touchable } from '../ui';

/** Enough rows to fill the tallest phone on the first frame. */
const INITIAL_ROW_COUNT = 18;

interface CurrencyListProps {
  selectedCode: string;
  onSelect(code: string): void;
}

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Stack fill gap="xs">
      <TextField
        label="Search currencies"
        isLabelHidden
        placeholder="Search by name or code"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
      />
      <FlatList
        data={searchCurrencies(query, selectedCode)}
        keyExtractor={({ code }) => code}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No currency found"
            message="Try its three-letter code, such as EUR."
          />
        }
        renderItem={({ item: currency }) => (
          <CurrencyRow {...currency} isSelected={currency.code === selectedCode} onSelect={onSelect} />
        )}
      />
    </Stack>
  );
}

interface CurrencyRowProps extends Currency {
  isSelected: boolean;
  onSelect(code: string): void;
}

function CurrencyRow({ code, name, isSelected, onSelect }: CurrencyRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={`${name} (${code})`}
      aria-checked={isSelected}
      onPress={() => onSelect(code)}
      style={styles.row}
    >
      <Text variant={isSelected ? 'rowTitle' : 'input'} style={styles.name}>
        {name}
      </Text>
      {isSelected && <Icon name="checkmark" color="accent" />}
      <Text variant="section" color={isSelected ? 'accent' : 'textSecondary'}>
        {code}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  name: { flex: 1 },
});
