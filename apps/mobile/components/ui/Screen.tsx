import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, sizes, spacing } from '../../constants/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { FooterHeightContext, TabBarContext } from './screenLayout';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  banner?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Shrinks the content for the keyboard, as a chat or search list needs. Not for `FormScrollView`. */
  resizesForKeyboard?: boolean;
  onFooterHeightChange?: (footerHeight: number) => void;
  children?: ReactNode;
}

/** The frame of every screen. It has no header without `title`, and neither pads nor scrolls `children`. */
export function Screen({
  title,
  banner,
  footer,
  resizesForKeyboard = false,
  onFooterHeightChange,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const heightBelowFooter = insets.bottom + (hasTabBar ? sizes.tabBar : 0);

  function handleFooterLayout(event: LayoutChangeEvent): void {
    const height = event.nativeEvent.layout.height - bottomInset;
    setFooterHeight(height);
    onFooterHeightChange?.(height);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={resizesForKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {banner}
      <View style={[styles.content, !footer && { marginBottom: bottomInset }]}>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          enabled={!resizesForKeyboard}
          offset={{ opened: heightBelowFooter }}
          onLayout={handleFooterLayout}
          style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
