import { useState, type ReactElement } from 'react';

import { StackNavigator } from '../navigation/StackNavigator';
import { EmailDraftContext } from './emailDraft';

export function SignedOutNavigator(): ReactElement {
  const [email, setEmail] = useState('');
  return (
    <EmailDraftContext value={{ email, setEmail }}>
      <StackNavigator />
    </EmailDraftContext>
  );
}
