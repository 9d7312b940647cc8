import { use, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Confirmation, type ConfirmOptions } from './Confirmation';
import { Menu, type MenuOption } from './Menu';
import {
  SheetDirtyContext,
  useOverlayStore,
  type OverlayStore,
  type SheetOptions,
  type ToastOptions,
} from './overlayStore';

/** Called once, outside React's render phase, so it must not call hooks. */
type RenderSheet<Result> = (close: (result?: Result) => void) => ReactNode;

type ShowSheet = <Result = void>(
  renderContent: RenderSheet<Result>,
  options?: SheetOptions,
) => Promise<Result | undefined>;

export interface MenuOptions {
  title?: string;
  options: readonly MenuOption[];
}

function openSheet<Result>(
  store: OverlayStore,
  renderContent: RenderSheet<Result>,
  options?: SheetOptions,
): Promise<Result | undefined> {
  const { createId, upsertSheet, closeSheet } = store.getState();
  const id = createId();
  return new Promise((resolve) => {
    function close(result?: Result): void {
      closeSheet(id);
      resolve(result);
    }
    upsertSheet(id, { ...options, content: renderContent(close), onDismiss: () => close() });
  });
}

/** The returned function resolves with the value passed to `close`, or undefined on dismissal. */
export function useSheet(): ShowSheet {
  const store = useOverlayStore();
  return (renderContent, options) => openSheet(store, renderContent, options);
}

/** The returned function resolves with true only when the user presses the confirm button. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showSheet = useSheet();
  return async ({ title, ...content }) => {
    const result = await showSheet<boolean>((close) => <Confirmation {...content} onResult={close} />, {
      title,
    });
    return result === true;
  };
}

/** The returned function asks whether to discard a form's unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Call from a form inside a sheet. While `isDirty`, dismissing the sheet requires confirmation. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const setIsDirty = use(SheetDirtyContext);
  useEffect(() => {
    setIsDirty?.(isDirty);
    return () => setIsDirty?.(false);
  }, [isDirty, setIsDirty]);
}

/** The selected option's `onPress` runs once, after the menu has been closed. */
export function useMenu(): (menu: MenuOptions) => void {
  const showSheet = useSheet();
  return ({ title, options }) => {
    const selection = showSheet<MenuOption>((close) => <Menu options={options} onSelect={close} />, {
      title,
      isScrollable: false,
    });
    void selection.then((option) => option?.onPress());
  };
}

/** A new toast replaces the current one. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  return useStore(useOverlayStore(), (state) => state.showToast);
}

/** Keeps the toast above a footer of `footerHeight`. A hidden screen passes 0. */
export function useToastClearance(footerHeight: number): void {
  const setFooterHeight = useStore(useOverlayStore(), (state) => state.setFooterHeight);
  useEffect(() => {
    if (footerHeight === 0) return undefined;
    setFooterHeight(footerHeight);
    return () => setFooterHeight(0);
  }, [footerHeight, setFooterHeight]);
}

/** Returns 0 while no toast is shown. */
export function useToastHeight(): number {
  return useStore(useOverlayStore(), (state) => (state.toast ? state.toastHeight : 0));
}

/** The returned function dismisses every sheet and the toast without confirmation, as when a session ends. */
export function useDismissOverlays(): () => void {
  return useStore(useOverlayStore(), (state) => state.dismissAll);
}
