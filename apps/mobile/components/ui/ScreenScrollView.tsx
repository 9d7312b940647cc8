import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { contentStyles } from './screenLayout';

export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.stack, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
