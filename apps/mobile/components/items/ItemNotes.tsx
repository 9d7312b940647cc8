import type { ReactElement } from 'react';

import { SectionHeader, Stack, Text } from '../ui';

export function ItemNotes({ notes }: { notes: string }): ReactElement | null {
  if (notes === '') return null;
  return (
    <Stack gap="xs">
      <SectionHeader title="Notes" />
      <Text selectable>{notes}</Text>
    </Stack>
  );
}
