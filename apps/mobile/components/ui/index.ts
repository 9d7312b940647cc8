export { AmountField } from './AmountField';
export { Badge } from './Badge';
export { Banner, type BannerProps } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { Checkbox } from './Checkbox';
export { CheckboxRow } from './CheckboxRow';
export { Chip } from './Chip';
export { Divider } from './Divider';
export { DoubleTapGuard } from './DoubleTapGuard';
export { EmptyState } from './EmptyState';
export { Field } from './Field';
export { FieldRow } from './FieldRow';
export { FloatingAddButton } from './FloatingAddButton';
export { FittedAmount } from './FittedAmount';
export { useIsLargeText } from './fontScale';
export { FormScrollView } from './FormScrollView';
export { playHaptic } from './haptics';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export type { ListRowCaption } from './ListRowContent';
export { LoadingState } from './LoadingState';
export { Logo } from './Logo';
export { MenuButton } from './MenuButton';
export { BottomSheet } from './overlay/BottomSheet';
export type { ConfirmOptions } from './overlay/Confirmation';
export {
  useConfirm,
  useConfirmDiscard,
  useDismissOverlays,
  useMenu,
  useSheet,
  useSheetDiscardGuard,
  useToast,
  useToastClearance,
} from './overlay/hooks';
export type { MenuOption } from './overlay/Menu';
export { OverlayProvider } from './overlay/OverlayProvider';
export { PickerField } from './PickerField';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { Screen, type ScreenProps } from './Screen';
export { contentStyles, TabBarContext } from './screenLayout';
export { ScreenScrollView } from './ScreenScrollView';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl, type SegmentOption } from './SegmentedControl';
export { Stack } from './Stack';
export { StatGrid } from './StatGrid';
export { StatTile } from './StatTile';
export { Text } from './Text';
export { TextButton } from './TextButton';
export { TextField, type TextFieldProps } from './TextField';
export { Touchable } from './Touchable';
export { useAndroidBack } from './useAndroidBack';
