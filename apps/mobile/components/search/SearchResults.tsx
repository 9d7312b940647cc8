import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { formatCount } from '../../lib/format/counts';
import { filterDocuments, selectSearchDocuments } from '../../lib/store/searchSelectors';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { contentStyles, EmptyState, Text } from '../ui';
import { SearchResultRow } from './SearchResultRow';

export function SearchResults({ terms }: { terms: readonly string[] }): ReactElement {
  const results = filterDocuments(useFocusedAppStore(selectSearchDocuments), terms);
  return (
    <FlatList
      data={results}
      keyExtractor={(result) => result.item.id}
      contentContainerStyle={contentStyles.list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: result }) => <SearchResultRow result={result} terms={terms} />}
      ListHeaderComponent={
        results.length > 0 ? (
          <Text aria-live="polite" variant="section" color="textSecondary">
            {formatCount(results.length, 'result')}
          </Text>
        ) : undefined
      }
      ListEmptyComponent={
        <FirstDownloadGate>
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Check the spelling or try fewer words."
          />
        </FirstDownloadGate>
      }
    />
  );
}
