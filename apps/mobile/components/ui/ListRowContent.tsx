import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type TextVariant, type Tone } from '../../constants/theme';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A longer title takes the row's full width, and the trailing content moves below it. */
const MAX_INLINE_TITLE_LENGTH = 48;

/** Falsy captions are skipped, so a caller can write `isOverdue && {...}`. */
export type ListRowCaption =
  string | { text: string; tone?: Tone; maxLineCount?: number } | false | null | undefined;

export interface ListRowContentProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** Maximum line count of the title; unlimited by default. */
  maxTitleLineCount?: number;
  titleAccessory?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  captions?: readonly ListRowCaption[];
  /** A trailing amount. */
  value?: string;
  /** Non-interactive trailing content, such as a `Badge`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRowContent({
  title,
  titleVariant = 'rowTitle',
  titleColor,
  maxTitleLineCount,
  titleAccessory,
  icon,
  iconColor,
  captions,
  value,
  trailing,
  hasChevron,
}: ListRowContentProps): ReactElement {
  const isStacked = useIsLargeText() || title.length > MAX_INLINE_TITLE_LENGTH;
  return (
    <>
      {icon && <Icon name={icon} size="lg" color={iconColor} />}
      <View style={isStacked ? styles.stacked : styles.inline}>
        <View style={!isStacked && styles.inlineText}>
          <Row gap="xs">
            <Text variant={titleVariant} color={titleColor} numberOfLines={maxTitleLineCount}>
              {title}
            </Text>
            {titleAccessory}
          </Row>
          {captions?.map(renderCaption)}
        </View>
        {value || trailing ? (
          <View style={isStacked ? styles.stackedTrailing : styles.inlineTrailing}>
            {value ? <Text variant="rowAmount">{value}</Text> : null}
            {trailing}
          </View>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size="sm" color="placeholder" />}
    </>
  );
}

function renderCaption(caption: ListRowCaption, index: number): ReactElement | null {
  if (!caption) return null;
  const { text, tone, maxLineCount } = typeof caption === 'string' ? { text: caption } : caption;
  return (
    <Text
      key={index}
      variant={tone ? 'captionStrong' : 'caption'}
      color={tone ?? 'textSecondary'}
      numberOfLines={maxLineCount}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineText: { flex: 1 },
  inlineTrailing: { maxWidth: '55%', alignItems: 'flex-end', gap: spacing.xxs },
  stacked: { flex: 1, gap: spacing.xs },
  stackedTrailing: { alignItems: 'flex-start', gap: spacing.xxs },
});
