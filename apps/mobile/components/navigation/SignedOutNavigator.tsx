import { useState, type ReactElement } from 'react';

import { EmailDraftContext } from '../account/emailDraft';
import { useAppStore } from '../app/runtimeContext';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactElement {
  const expiredSessionEmail = useAppStore((state) => state.expiredSessionEmail);
  const [email, setEmail] = useState(expiredSessionEmail ?? '');
  return (
    <EmailDraftContext value={{ email, setEmail }}>
      <StackNavigator />
    </EmailDraftContext>
  );
}
