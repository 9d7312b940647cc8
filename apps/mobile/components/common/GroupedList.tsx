import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { contentStyles, Divider, SectionHeader } from '../ui';
import { LIST_WINDOW_SIZE } from './listWindowSize';
import { useSyncRefresh } from './useSyncRefresh';

type GroupedListProps<Row, Section> = Pick<
  SectionListProps<Row, Section>,
  'sections' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> & { getSectionTitle(section: Section): string };

/** A screen's virtualized list of divider rows under section titles, with pull-to-refresh. */
export function GroupedList<Row extends { id: string }, Section extends object>({
  getSectionTitle,
  contentContainerStyle,
  ...listProps
}: GroupedListProps<Row, Section>): ReactElement {
  const refreshProps = useSyncRefresh();
  return (
    <SectionList<Row, Section>
      contentContainerStyle={[contentStyles.list, contentContainerStyle]}
      keyExtractor={(row) => row.id}
      windowSize={LIST_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      ItemSeparatorComponent={Divider}
      renderSectionHeader={({ section }) => <SectionHeader title={getSectionTitle(section)} />}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ sectionFooter: { height: spacing.md } });
