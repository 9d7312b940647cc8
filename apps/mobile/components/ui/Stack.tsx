import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../constants/theme';

type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
};

export function Stack({ gap = 'md', align, fill, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View style={[{ gap: spacing[gap], alignItems: align }, fill && { flex: 1 }, style]} {...viewProps} />
  );
}
