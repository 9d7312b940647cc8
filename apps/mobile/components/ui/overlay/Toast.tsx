import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStyles, sizes, spacing } from '../../../constants/theme';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useOverlayStore, type ToastEntry } from './overlayStore';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar, or a footer with one row of buttons. */
const MIN_CLEARANCE = sizes.button + 2 * spacing.md;

interface ToastProps {
  toast: ToastEntry;
  edge: 'top' | 'bottom';
}

export function Toast({ toast, edge }: ToastProps): ReactElement {
  const { message, actionLabel, onAction } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { hideToast, footerHeight, toastHeight, setToastHeight } = useStore(useOverlayStore());
  const [actionWidth, setActionWidth] = useState(0);
  const bottomOffset = Math.max(MIN_CLEARANCE, footerHeight) + spacing.sm;
  // ToastContainer adds the safe-area inset to this offset, and reads a negative position as "bottom".
  const offset = edge === 'top' ? spacing.sm : bottomOffset + Math.max(0, keyboardHeight - insets.bottom);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      actionLabel ? `${message}. ${actionLabel} available.` : message,
    );
    const timer = setTimeout(hideToast, actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, actionLabel, hideToast]);

  function handleAction(): void {
    hideToast();
    onAction?.();
  }

  return (
    <>
      <ToastContainer
        visible
        duration={0}
        animation={false}
        opacity={1}
        shadow={false}
        keyboardAvoiding={false}
        hideOnPress={false}
        onPress={hideToast}
        position={edge === 'top' ? offset : -offset}
        containerStyle={[styles.container, { width: width - 2 * spacing.lg }]}
      >
        <View
          onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
          style={[styles.content, { paddingRight: Math.max(actionWidth, spacing.md) }]}
        >
          <Text color="onToast" numberOfLines={5}>
            {message}
          </Text>
        </View>
      </ToastContainer>
      {/* ToastContainer is always one accessibility element, so a nested button would be unreachable. */}
      {actionLabel ? (
        <TextButton
          label={actionLabel}
          color="toastAction"
          onPress={handleAction}
          onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
          style={[styles.action, { [edge]: offset + insets[edge], height: toastHeight }]}
        />
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { marginHorizontal: 0, padding: 0, backgroundColor: colors.toast, borderRadius: radii.md },
  content: { minHeight: sizes.touchTarget + spacing.xs, justifyContent: 'center', padding: spacing.md },
  action: { position: 'absolute', right: spacing.lg, maxWidth: '45%', paddingHorizontal: spacing.lg },
}));
