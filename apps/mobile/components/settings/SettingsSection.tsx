import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../ui';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
