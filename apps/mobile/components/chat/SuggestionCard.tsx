import xor from 'lodash/xor';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { sizes, spacing } from '../../constants/theme';
import type { ChatMessage, SuggestedTask } from '../../lib/api/generated/client';
import { selectAddableSuggestionIndexes } from '../../lib/store/chatSelectors';
import { useAppStore } from '../app/runtimeContext';
import { Button, Card, Divider, Row, Text, TextButton } from '../ui';
import { SuggestionRow } from './SuggestionRow';
import { useAddSuggestions } from './useAddSuggestions';

interface SuggestionCardProps {
  reply: ChatMessage;
  suggestions: readonly SuggestedTask[];
}

export function SuggestionCard({ reply, suggestions }: SuggestionCardProps): ReactElement {
  const addableIndexes = useAppStore(useShallow((state) => selectAddableSuggestionIndexes(state, reply)));
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  const addSuggestions = useAddSuggestions(reply, () => setCheckedIndexes([]));
  // Another device can add a suggestion while it is checked here.
  const selectedIndexes = addableIndexes.filter((index) => checkedIndexes.includes(index));
  const isAllSelected = selectedIndexes.length === addableIndexes.length;
  const canAdd = addableIndexes.length > 0;

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="section" color="textSecondary">
          Suggested items · budgets are estimates
        </Text>
        {canAdd && (
          <TextButton
            label={isAllSelected ? 'Clear all' : 'Select all'}
            onPress={() => setCheckedIndexes(isAllSelected ? [] : addableIndexes)}
          />
        )}
      </Row>
      {suggestions.map((suggestion, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <SuggestionRow
            suggestion={suggestion}
            isAdded={!addableIndexes.includes(index)}
            isSelected={selectedIndexes.includes(index)}
            onToggle={() => setCheckedIndexes((indexes) => xor(indexes, [index]))}
          />
        </Fragment>
      ))}
      {canAdd && (
        <Button
          label={selectedIndexes.length > 0 ? `Add selected (${selectedIndexes.length})` : 'Add selected'}
          isDisabled={selectedIndexes.length === 0}
          onPress={() => addSuggestions(selectedIndexes)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget },
});
