import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationProps extends Omit<ConfirmOptions, 'title'> {
  onResult: (isConfirmed: boolean) => void;
}

export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onResult,
}: ConfirmationProps): ReactElement {
  return (
    <Stack gap="xl">
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onResult(true)}
        />
        <Button label={cancelLabel} variant="outline" onPress={() => onResult(false)} />
      </Stack>
    </Stack>
  );
}
