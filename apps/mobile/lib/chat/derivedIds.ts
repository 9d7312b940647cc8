import { v5 as createNameBasedUuid } from 'uuid';

// Every attempt and every device derives the same id, so a repeated create names the same record.
// Stored ids depend on this value and on the names below: neither may change.
const NAMESPACE = '7b0c5f0e-3d6a-4c1b-9a52-e84f21d6b3a7';

export function deriveReplyId(messageId: string): string {
  return createNameBasedUuid(`${messageId}/reply`, NAMESPACE);
}

export function deriveSuggestedItemId(replyId: string, suggestionIndex: number): string {
  return createNameBasedUuid(`${replyId}/suggestions/${suggestionIndex}`, NAMESPACE);
}

export function deriveReplacementItemId(deletedItemId: string): string {
  return createNameBasedUuid(`${deletedItemId}/replacement`, NAMESPACE);
}
