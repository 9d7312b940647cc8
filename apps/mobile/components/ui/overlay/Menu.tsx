import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { Divider } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Enough rows to fill the tallest sheet, so that its height is final on the first frame. */
const INITIAL_ROW_COUNT = 20;

export interface MenuOption {
  label: string;
  caption?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuProps {
  options: readonly MenuOption[];
  onSelect: (option: MenuOption) => void;
}

export function Menu({ options, onSelect }: MenuProps): ReactElement {
  return (
    <FlatList
      data={options}
      style={styles.list}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      renderItem={({ item: option }) => (
        <Touchable
          aria-label={option.label}
          aria-selected={option.isSelected}
          accessibilityHint={option.caption}
          onPress={() => onSelect(option)}
          style={styles.option}
        >
          {option.icon && (
            <Icon name={option.icon} size="lg" color={option.isDestructive ? 'danger' : 'textSecondary'} />
          )}
          <Stack fill gap="xxs">
            <Text
              variant={option.isSelected ? 'rowTitle' : 'input'}
              color={option.isDestructive ? 'danger' : 'text'}
            >
              {option.label}
            </Text>
            {option.caption ? (
              <Text variant="caption" color="textSecondary">
                {option.caption}
              </Text>
            ) : null}
          </Stack>
          {option.isSelected && <Icon name="checkmark" size="lg" color="accent" />}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  option: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
