import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useOverlayStore, type SheetOptions } from './overlayStore';

interface BottomSheetProps extends SheetOptions {
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The declarative form of `useSheet`. `children` render in `OverlayProvider` and see the contexts above it. */
export function BottomSheet({ visible, ...sheetProps }: BottomSheetProps): ReactElement | null {
  return visible ? <SheetPortal {...sheetProps} /> : null;
}

function SheetPortal({ onClose, title, isScrollable, children }: Omit<BottomSheetProps, 'visible'>): null {
  const { createId, upsertSheet, closeSheet } = useOverlayStore().getState();
  const [id] = useState(createId);

  useLayoutEffect(() => {
    upsertSheet(id, { title, isScrollable, content: children, onDismiss: onClose });
  }, [upsertSheet, id, title, isScrollable, children, onClose]);

  useLayoutEffect(() => () => closeSheet(id), [closeSheet, id]);

  return null;
}
