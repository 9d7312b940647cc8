import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../constants/theme';
import type { FreeLimit } from '../../lib/actions/freeLimits';
import { selectIsPremium } from '../../lib/store/premiumSelectors';
import { useAppStore } from '../app/runtimeContext';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseButtons } from './PurchaseButtons';

const HANDLE_HEIGHT = spacing.xs;
const HANDLE_MARGIN = spacing.sm;

interface PurchaseSheetProps {
  limit: FreeLimit | null;
  /** Runs after the exit animation. For a drag, RBSheet calls the function of its first render. */
  onClosed(): void;
}

/** Opens on mount. It closes when the account becomes premium, and the user can close it at any time. */
export function PurchaseSheet({ limit, onClosed }: PurchaseSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xxxl;
  const isPremium = useAppStore(selectIsPremium);
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const height = Math.min(contentHeight + HANDLE_HEIGHT + 2 * HANDLE_MARGIN, maxHeight);
  const closeSheet = (): void => sheetRef.current?.close();

  // RBSheet reads `height` only in `open`, which animates from the current height to the new one.
  useEffect(() => {
    if (isPremium) sheetRef.current?.close();
    else sheetRef.current?.open();
  }, [height, isPremium]);

  return (
    <RBSheet
      ref={sheetRef}
      height={height}
      draggable
      closeOnPressBack
      onClose={onClosed}
      customStyles={{ wrapper: styles.backdrop, container: styles.panel, draggableIcon: styles.handle }}
      customModalProps={{
        'aria-label': 'Premium',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{ enabled: false, onAccessibilityEscape: closeSheet }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        onContentSizeChange={(_width, newHeight) => setContentHeight(Math.ceil(newHeight))}
      >
        <PremiumBenefits limit={limit} />
        <PurchaseButtons onDismiss={closeSheet} />
      </ScrollView>
    </RBSheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  panel: { backgroundColor: colors.surface, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handle: { height: HANDLE_HEIGHT, margin: HANDLE_MARGIN, backgroundColor: colors.borderStrong },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
}));
