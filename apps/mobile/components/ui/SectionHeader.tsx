import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from './fontScale';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  actionAriaLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({
  title,
  actionLabel,
  actionAriaLabel,
  onAction,
}: SectionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrapped]}>
      <Text role="heading" variant="section" color="textSecondary">
        {title}
      </Text>
      {actionLabel ? (
        <TextButton label={actionLabel} aria-label={actionAriaLabel} onPress={onAction} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapped: { flexWrap: 'wrap' },
});
