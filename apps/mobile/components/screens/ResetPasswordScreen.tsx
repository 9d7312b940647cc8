import { useState, type ReactElement } from 'react';

import { ResetConfirmationStep } from '../account/ResetConfirmationStep';
import { ResetRequestStep } from '../account/ResetRequestStep';

export function ResetPasswordScreen(): ReactElement {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  if (recipientEmail === null) return <ResetRequestStep onRequested={setRecipientEmail} />;
  return <ResetConfirmationStep email={recipientEmail} onBack={() => setRecipientEmail(null)} />;
}
