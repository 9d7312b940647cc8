import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

/** True inside the tab navigator, whose tab bar applies the bottom safe-area inset. */
export const TabBarContext = createContext(false);

export const FooterHeightContext = createContext(0);

/** Values for the `contentContainerStyle` of a screen's list or scroll view. */
export const contentStyles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg },
  stack: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  /** Keeps the last row clear of a `FloatingAddButton`. */
  aboveAddButton: { paddingBottom: sizes.floatingButton + 2 * spacing.lg },
});
