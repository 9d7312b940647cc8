import { weakMapMemoize } from 'reselect';

import type { ChatMessage, ChatThread } from '../api/generated/client';
import { deriveReplacementItemId, deriveSuggestedItemId } from '../chat/derivedIds';
import type { AppState } from './appStore';
import { compareRecords } from './entities';
import { selectChildren, selectVisibleRecord } from './recordSelectors';

const mergeMessages = weakMapMemoize((...messageLists: (readonly ChatMessage[])[]) =>
  messageLists.flat().sort((first, second) => compareRecords('chatMessage', second, first)),
);

/**
 * Returns the messages about a project, newest first; a null `projectId` gives the general ones. Two
 * devices can each create a thread before they sync, so a conversation is all of a project's threads.
 */
export function selectConversation(state: AppState, projectId: string | null): readonly ChatMessage[] {
  const threads = selectChildren(state, 'chatThread', projectId);
  return mergeMessages(...threads.map((thread) => selectChildren(state, 'chatMessage', thread.id)));
}

/** Returns the thread of `messageId` while that thread is visible. */
export function selectMessageThread(state: AppState, messageId: string): ChatThread | undefined {
  const message = state.tables.chatMessage.getRecord(messageId);
  return message && selectVisibleRecord(state, 'chatThread', message.threadId);
}

/** Returns the free messages left in the UTC month of `now`, or null for Premium and before the first pull. */
export function selectRemainingMessageCount({ account }: AppState, now: number): number | null {
  if (!account?.usage || !account.limits || account.user.premium) return null;
  const month = new Date(now).toISOString().slice(0, 'YYYY-MM'.length);
  const usedCount = account.usage.month < month ? 0 : account.usage.aiMessages;
  return Math.max(0, account.limits.aiMessages - usedCount);
}

export function selectIsReplyPending(state: AppState, projectId: string | null): boolean {
  const [lastMessage] = selectConversation(state, projectId);
  return lastMessage !== undefined && state.chatRequests[lastMessage.id] === 'pending';
}

/** Returns the id for a new item from a suggestion, or null while an earlier item from it is visible. */
export function selectNextSuggestedItemId(
  state: AppState,
  replyId: string,
  suggestionIndex: number,
): string | null {
  let itemId = deriveSuggestedItemId(replyId, suggestionIndex);
  while (state.tables.item.getRecord(itemId)) {
    if (selectVisibleRecord(state, 'item', itemId)) return null;
    itemId = deriveReplacementItemId(itemId);
  }
  return itemId;
}

/** Returns the indexes of the suggestions in `reply` that have no visible item. */
export function selectAddableSuggestionIndexes(state: AppState, reply: ChatMessage): number[] {
  const indexes = (reply.suggestedTasks ?? []).map((_suggestion, index) => index);
  return indexes.filter((index) => selectNextSuggestedItemId(state, reply.id, index) !== null);
}
