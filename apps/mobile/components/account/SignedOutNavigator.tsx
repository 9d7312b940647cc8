import { useState, type ReactElement } from 'react';

import { useAppStore } from '../app/runtimeContext';
import { StackNavigator } from '../navigation/StackNavigator';
import { EmailDraftContext } from './emailDraft';

export function SignedOutNavigator(): ReactElement {
  const expiredSessionEmail = useAppStore((state) => state.expiredSessionEmail);
  const [email, setEmail] = useState(expiredSessionEmail ?? '');
  return (
    <EmailDraftContext value={{ email, setEmail }}>
      <StackNavigator />
    </EmailDraftContext>
  );
}
