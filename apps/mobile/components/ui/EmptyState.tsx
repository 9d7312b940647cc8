import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
  /** Secondary links below the action. */
  children?: ReactNode;
}

/** Does not scroll by itself: place it in a `ScreenScrollView` or a list's `ListEmptyComponent`. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon name={icon} size="xl" color="accent" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {actionLabel && onAction ? (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  iconTile: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.infoFill,
    borderWidth: 1,
    borderColor: colors.infoBorder,
    borderRadius: radii.xl,
  },
  action: { maxWidth: '100%', marginTop: spacing.md, paddingHorizontal: spacing.xxl },
}));
