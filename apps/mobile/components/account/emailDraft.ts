import { createContext, use } from 'react';

/** The address typed last on any of the signed-out screens. */
interface EmailDraft {
  email: string;
  setEmail(email: string): void;
}

export const EmailDraftContext = createContext<EmailDraft | null>(null);

export function useEmailDraft(): EmailDraft {
  const draft = use(EmailDraftContext);
  if (!draft) throw new Error('useEmailDraft was called outside SignedOutNavigator');
  return draft;
}
