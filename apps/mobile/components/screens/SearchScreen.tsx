import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { parseSearchTerms } from '../../lib/format/searchText';
import { AppScreen } from '../common/AppScreen';
import { goBack } from '../navigation/routes';
import { SearchResults } from '../search/SearchResults';
import { EmptyState, IconButton, Row, ScreenScrollView, TextField } from '../ui';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(useDeferredValue(query));
  return (
    <AppScreen title="Search" onBack={goBack} resizesForKeyboard>
      <Row style={styles.searchBar}>
        <View style={styles.field}>
          <TextField
            label="Search items"
            isLabelHidden
            placeholder="Tile, plumber, permit…"
            value={query}
            onChangeText={setQuery}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
        {query !== '' && <IconButton icon="close" label="Clear search" onPress={() => setQuery('')} />}
      </Row>
      {terms.length > 0 ? (
        <SearchResults terms={terms} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="search-outline"
            title="Find any task or material"
            message="Search titles, suppliers, notes and checklists in all your homes."
          />
        </ScreenScrollView>
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  field: { flex: 1 },
});
