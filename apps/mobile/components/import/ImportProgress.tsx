import type { ReactElement } from 'react';

import { ProgressBar, Stack, Text } from '../ui';

export function ImportProgress({ label, progress }: { label: string; progress: number }): ReactElement {
  return (
    <Stack gap="sm">
      <Text aria-live="polite" variant="caption" color="textSecondary">
        {label}…
      </Text>
      <ProgressBar label={label} progress={progress} />
    </Stack>
  );
}
