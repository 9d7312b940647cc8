import { useState, type ReactElement } from 'react';

import { useActions } from '../app/runtimeContext';
import { describeError } from '../common/describeError';
import { useSingleFlight } from '../forms/useSingleFlight';
import { Banner, Button, Stack, type BannerProps } from '../ui';

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { requestPasswordReset } = useActions();
  const runOnce = useSingleFlight();
  const [isSending, setIsSending] = useState(false);
  const [result, setResult] = useState<BannerProps | null>(null);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    await requestPasswordReset(email).then(
      () =>
        setResult({ tone: 'success', message: 'A new code is on its way. Earlier codes no longer work.' }),
      (error: unknown) => setResult({ tone: 'danger', message: describeError(error) }),
    );
    setIsSending(false);
  }

  return (
    <Stack gap="sm">
      <Button
        label="Send a new code"
        variant="outline"
        isBusy={isSending}
        onPress={() => runOnce(resendCode)}
      />
      {result && !isSending && <Banner isInline {...result} />}
    </Stack>
  );
}
