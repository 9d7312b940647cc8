import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneStyle, radii, spacing, useTheme, type Tone } from '../../constants/theme';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
};

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  /** Draws a rounded box for use within content. The default spans the screen, under the header. */
  isInline?: boolean;
}

export function Banner({
  message,
  tone = 'info',
  icon,
  actionLabel,
  onAction,
  isInline,
}: BannerProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        isInline ? styles.inline : styles.fullWidth,
        !isLargeText && styles.row,
        getToneStyle(theme, tone),
      ]}
    >
      <Row style={styles.message}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
        <Text role="alert" aria-live="polite" variant="caption" color={tone}>
          {message}
        </Text>
      </Row>
      {actionLabel ? <TextButton label={actionLabel} color={tone} onPress={onAction} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { paddingHorizontal: spacing.lg, borderBottomWidth: 1 },
  inline: { paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radii.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
