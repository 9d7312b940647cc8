import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles } from '../../constants/theme';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

type ListRowProps = ListRowContentProps &
  Pick<ViewProps, 'aria-label' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'> & {
    /** A 44-point control, such as a `Checkbox`, rendered before the row's button and outside it. */
    leading?: ReactNode;
    /** A control rendered after the row's button and outside it. */
    trailingAction?: ReactNode;
    /** Moves `trailingAction` to its own line. Not for a row with `leading`. */
    isActionBelow?: boolean;
    hasDivider?: boolean;
    onPress?: () => void;
    onLongPress?: () => void;
  };

export function ListRow({
  leading,
  trailingAction,
  isActionBelow = false,
  hasDivider = true,
  onPress,
  onLongPress,
  'aria-label': ariaLabel,
  accessibilityHint,
  accessibilityActions,
  onAccessibilityAction,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const bodyProps = {
    'aria-label': ariaLabel,
    accessibilityHint,
    accessibilityActions,
    onAccessibilityAction,
    style: [styles.body, !isActionBelow && styles.fill],
  };
  const content = <ListRowContent {...contentProps} />;
  return (
    <View style={[!isActionBelow && styles.row, hasDivider && styles.divider]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      {onPress || onLongPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} {...bodyProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible {...bodyProps}>
          {content}
        </View>
      )}
      {trailingAction ? (
        <View style={isActionBelow ? styles.actionBelow : styles.trailingAction}>{trailingAction}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  // Aligns the control's glyph, rather than its touch target, with the content edge.
  leading: { marginLeft: -(spacing.sm + spacing.xxs), marginRight: spacing.xxs },
  fill: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  trailingAction: { maxWidth: '40%', marginLeft: spacing.sm },
  actionBelow: { paddingBottom: spacing.md },
}));
