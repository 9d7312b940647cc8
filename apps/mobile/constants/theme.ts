import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const lightColors = {
  primary: '#334155',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#64748B',
  success: '#15803D',
  successFill: '#F0FDF4',
  successBorder: '#BBF7D0',
  warning: '#B45309',
  warningFill: '#FFFBEB',
  warningBorder: '#FDE68A',
  danger: '#B91C1C',
  dangerFill: '#FEF2F2',
  dangerBorder: '#FECACA',
  info: '#1D4ED8',
  infoFill: '#EFF6FF',
  infoBorder: '#BFDBFE',
  chartBudget: '#94A3B8',
  toast: '#1E293B',
  onToast: '#F8FAFC',
  toastAction: '#BFDBFE',
  backdrop: '#0F172A73',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  primary: '#E2E8F0',
  onPrimary: '#0F172A',
  accent: '#60A5FA',
  background: '#020617',
  surface: '#0F172A',
  surfaceMuted: '#1E293B',
  border: '#334155',
  borderStrong: '#475569',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  placeholder: '#94A3B8',
  success: '#4ADE80',
  successFill: '#052E16',
  successBorder: '#166534',
  warning: '#FBBF24',
  warningFill: '#451A03',
  warningBorder: '#92400E',
  danger: '#FCA5A5',
  dangerFill: '#450A0A',
  dangerBorder: '#991B1B',
  info: '#93C5FD',
  infoFill: '#172554',
  infoBorder: '#1E40AF',
  chartBudget: '#64748B',
  toast: '#334155',
  onToast: '#F8FAFC',
  toastAction: '#BFDBFE',
  backdrop: '#000000A6',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { md: 10, lg: 12, segment: 14, xl: 16, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 46,
  floatingButton: 52,
  /** Excludes the bottom safe-area inset. */
  tabBar: 56,
  icon: { sm: 16, md: 20, lg: 24, xl: 32 },
} as const;

export const typography = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  amount: { fontSize: 16, lineHeight: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  rowAmount: { fontSize: 14, lineHeight: 20, fontWeight: '700', fontVariant: ['tabular-nums'] },
  // A lineHeight shifts the text of a single-line TextInput off centre on iOS.
  input: { fontSize: 15, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  section: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700', fontVariant: ['tabular-nums'] },
  tabLabel: { fontSize: 10, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export type SpacingName = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
/** Each tone has three colours: `<tone>` for text, `<tone>Fill` and `<tone>Border`. */
export type Tone = 'success' | 'warning' | 'danger' | 'info';

const sharedTokens = { spacing, radii, sizes, typography, opacity };

export const lightTheme = { ...sharedTokens, isDark: false, colors: lightColors };
export type Theme = typeof lightTheme;
export const darkTheme: Theme = { ...sharedTokens, isDark: true, colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function getToneStyle(theme: Theme, tone: Tone): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: theme.colors[`${tone}Fill`], borderColor: theme.colors[`${tone}Border`] };
}

/** Builds one style sheet per theme and returns a hook that selects the active one. Call at module scope. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
