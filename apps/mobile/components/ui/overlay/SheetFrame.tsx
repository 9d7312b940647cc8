import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, sizes, spacing } from '../../../constants/theme';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { MAX_TITLE_FONT_SCALE } from '../fontScale';
import { Text } from '../Text';
import type { SheetOptions } from './overlayStore';

export const SHEET_ANIMATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 60;

interface SheetFrameProps extends SheetOptions {
  isActive: boolean;
  isClosing: boolean;
  onRequestDismiss: () => void;
  children: ReactNode;
}

export function SheetFrame({
  title,
  isScrollable = true,
  isActive,
  isClosing,
  onRequestDismiss,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openProgress = useSharedValue(0);
  const dragY = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      withTiming(isClosing ? 0 : 1, { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [isClosing, openProgress]);

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      dragY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      dragY.set(withTiming(0));
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onRequestDismiss);
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${Math.round((1 - openProgress.get()) * 100)}%` },
      { translateY: dragY.get() },
    ],
  }));

  return (
    <View
      aria-hidden={!isActive}
      onAccessibilityEscape={onRequestDismiss}
      style={[styles.overlay, !isActive && styles.inactive]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onRequestDismiss}
          style={[styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title ? (
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                >
                  {title}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.listContent]}>{children}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // Absorbs touches during the exit animation, so a double tap cannot reach the screen behind.
  inactive: { pointerEvents: 'box-only' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: spacing.xxxl + spacing.xs,
    height: spacing.xs,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  // The default flexGrow of 1 would stretch a short sheet to the full screen height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xxs },
  listContent: { flexShrink: 1, paddingBottom: spacing.sm },
}));
