import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../constants/theme';
import { MAX_TITLE_FONT_SCALE } from './fontScale';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Shows a "Back" chevron. */
  onBack?: () => void;
  /** Shows a "Close" cross, for forms. */
  onClose?: () => void;
  /** `IconButton`s at the right edge. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton variant="plain" icon="chevron-back" label="Back" onPress={onBack} style={styles.exit} />
      )}
      {onClose && (
        <IconButton variant="plain" icon="close" label="Close" onPress={onClose} style={styles.exit} />
      )}
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  exit: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
}));
