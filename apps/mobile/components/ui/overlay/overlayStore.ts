import { createContext, use, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface SheetOptions {
  title?: string;
  /** Set to false when the content is a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
}

interface SheetConfig extends SheetOptions {
  content: ReactNode;
  /** Called on a backdrop press, a downward drag or Android back. The sheet's owner then closes it. */
  onDismiss: () => void;
}

export interface SheetEntry extends SheetConfig {
  id: string;
  /** True during the exit animation. */
  isClosing: boolean;
}

export interface ToastOptions {
  actionLabel?: string;
  onAction?: () => void;
}

export interface ToastEntry extends ToastOptions {
  id: string;
  message: string;
}

interface OverlayState {
  /** Ordered bottom to top. */
  sheets: readonly SheetEntry[];
  toast: ToastEntry | null;
  toastHeight: number;
  /** The height of the focused screen's footer, which the toast stays above. */
  footerHeight: number;
  createId: () => string;
  upsertSheet: (id: string, config: SheetConfig) => void;
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
  showToast: (message: string, options?: ToastOptions) => void;
  setToastHeight: (toastHeight: number) => void;
  setFooterHeight: (footerHeight: number) => void;
  hideToast: () => void;
  dismissAll: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let idCount = 0;
  return createStore<OverlayState>((set, get) => ({
    sheets: [],
    toast: null,
    toastHeight: 0,
    footerHeight: 0,
    createId: () => `overlay-${++idCount}`,
    upsertSheet(id, config) {
      const { sheets } = get();
      const entry = { ...config, id, isClosing: false };
      if (sheets.some((sheet) => sheet.id === id)) {
        set({ sheets: sheets.map((sheet) => (sheet.id === id ? entry : sheet)) });
        return;
      }
      // Otherwise a field behind the sheet would keep the focus and receive keystrokes.
      Keyboard.dismiss();
      // An earlier toast's Undo could change the record that the new sheet has already read.
      set({ sheets: [...sheets, entry], toast: null });
    },
    closeSheet(id) {
      Keyboard.dismiss();
      set({ sheets: get().sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)) });
    },
    removeSheet: (id) => set({ sheets: get().sheets.filter((sheet) => sheet.id !== id) }),
    showToast: (message, options) => set({ toast: { ...options, id: get().createId(), message } }),
    setToastHeight: (toastHeight) => set({ toastHeight }),
    setFooterHeight: (footerHeight) => set({ footerHeight }),
    hideToast: () => set({ toast: null }),
    dismissAll() {
      for (const sheet of get().sheets) {
        if (!sheet.isClosing) sheet.onDismiss();
      }
      get().hideToast();
    },
  }));
}

export const OverlayContext = createContext<OverlayStore | null>(null);

/** Lets a form report unsaved changes to the sheet that contains it. */
export const SheetDirtyContext = createContext<((isDirty: boolean) => void) | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayProvider ancestor.');
  return store;
}
