import { useEffect, useState, type ReactElement } from 'react';
import { useAndroidBack } from '../useAndroidBack';
import { useConfirmDiscard } from './hooks';
import { SheetDirtyContext, useOverlayStore, type SheetEntry } from './overlayStore';
import { SHEET_ANIMATION_MS, SheetFrame } from './SheetFrame';

interface SheetProps {
  sheet: SheetEntry;
  /** True for the topmost open sheet, the only one that accepts input. */
  isActive: boolean;
}

/** The lifecycle of one sheet: the discard guard, Android back, and removal after the exit animation. */
export function Sheet({ sheet, isActive }: SheetProps): ReactElement {
  const store = useOverlayStore();
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);
  const { id, isClosing } = sheet;

  async function requestDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) sheet.onDismiss();
  }

  useAndroidBack(isActive, requestDismiss);

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => store.getState().removeSheet(id), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, store]);

  return (
    <SheetFrame
      title={sheet.title}
      isScrollable={sheet.isScrollable}
      isActive={isActive}
      isClosing={isClosing}
      onRequestDismiss={() => void requestDismiss()}
    >
      <SheetDirtyContext value={setIsDirty}>{sheet.content}</SheetDirtyContext>
    </SheetFrame>
  );
}
