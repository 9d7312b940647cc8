import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createOverlayStore, OverlayContext } from './overlayStore';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

/**
 * Renders sheets and the toast above `children`. They are ordinary views because iOS cannot present
 * sibling Modals: any number can stack, and a native modal or share sheet can open over them.
 * Mount it below every provider whose context the content of a sheet needs.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createOverlayStore);
  const sheets = useStore(store, (state) => state.sheets);
  const toast = useStore(store, (state) => state.toast);
  const activeSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);

  return (
    <OverlayContext value={store}>
      <View collapsable={false} aria-hidden={activeSheet !== undefined} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} sheet={sheet} isActive={sheet === activeSheet} />
      ))}
      {/* At the bottom edge, the toast would cover an open sheet's buttons. */}
      {toast && <Toast key={toast.id} toast={toast} edge={activeSheet ? 'top' : 'bottom'} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
