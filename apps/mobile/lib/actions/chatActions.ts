import { ApiError } from '../api/apiErrors';
import type { ChatMessage, ChatReply } from '../api/generated/client';
import { buildChatRequest } from '../chat/chatRequest';
import { deriveReplyId } from '../chat/derivedIds';
import type { AppState, ChatRequestStatus } from '../store/appStore';
import {
  selectConversation,
  selectMessageThread,
  selectNextSuggestedItemId,
  selectRemainingMessageCount,
} from '../store/chatSelectors';
import { buildCreateEdit, buildDeleteEdit, type EditDraft } from '../store/edits';
import { selectChildren, selectVisibleRecord } from '../store/recordSelectors';
import type { ActionContext } from './actionContext';
import { LimitReachedError } from './freeLimits';
import { ITEM_DEFAULTS } from './itemActions';
import { getNextSortIndex } from './sortIndexes';

/** A null `projectId` names the general conversation. */
export interface ChatActions {
  /** Saves the user's message, and its thread if there is none. At the free limit it saves nothing. */
  createChatMessage(projectId: string | null, messageId: string, text: string): Promise<void>;
  /**
   * Asks for the reply to a saved message and saves it. Safe to repeat. A failed request is recorded in
   * the store's `chatRequests`; it rejects only at the free limit and when the reply cannot be saved.
   */
  requestChatReply(messageId: string): Promise<void>;
  /** Creates an item for each of `suggestionIndexes` that has no visible item yet. */
  addSuggestedItems(
    reply: ChatMessage,
    suggestionIndexes: readonly number[],
    projectId: string,
  ): Promise<void>;
  /** Gives the operator a copy of an assistant message. Safe to repeat. */
  reportReply(replyId: string): Promise<void>;
  deleteConversation(projectId: string | null): Promise<void>;
}

function getTimestampAfter(message: ChatMessage): string {
  return new Date(Date.parse(message.createdAt) + 1).toISOString();
}

/** The reply sorts directly after its message, however late it arrives. */
function buildReplyEdit(message: ChatMessage, { text, suggestedTasks }: ChatReply): EditDraft {
  return buildCreateEdit('chatMessage', deriveReplyId(message.id), {
    threadId: message.threadId,
    role: 'assistant',
    text,
    suggestedTasks,
    createdAt: getTimestampAfter(message),
  });
}

function buildSuggestedItemEdits(
  state: AppState,
  reply: ChatMessage,
  suggestionIndexes: readonly number[],
  projectId: string,
): EditDraft[] {
  const firstSortIndex = getNextSortIndex(state, 'item', projectId);
  return (reply.suggestedTasks ?? []).flatMap((suggestion, index) => {
    const itemId = selectNextSuggestedItemId(state, reply.id, index);
    if (itemId === null || !suggestionIndexes.includes(index)) return [];
    const sortIndex = firstSortIndex + index;
    const edit = buildCreateEdit('item', itemId, { ...ITEM_DEFAULTS, ...suggestion, projectId, sortIndex });
    // Another device may have added and edited this item already. Its edits must win over these defaults.
    return [{ ...edit, updatedAt: reply.createdAt }];
  });
}

function classifyRequestError(error: unknown): ChatRequestStatus {
  if (!(error instanceof ApiError)) return 'noResponse';
  if (error.code === 'limit_reached') return 'limitReached';
  return error.code === 'assistant_timeout' ? 'timeout' : 'unavailable';
}

export function createChatActions(context: ActionContext): ChatActions {
  const { services, store, sessions, saveEdits, getTimestamp, assertServerReachable } = context;

  function setRequestStatus(messageId: string, status: ChatRequestStatus | undefined): void {
    store.setState(({ chatRequests }) => ({ chatRequests: { ...chatRequests, [messageId]: status } }));
  }

  /** Drops the reply if the thread has been deleted, or if another device's copy has arrived first. */
  async function saveReply(messageId: string, reply: ChatReply): Promise<void> {
    const state = store.getState();
    const message = selectVisibleRecord(state, 'chatMessage', messageId);
    if (!message || state.tables.chatMessage.getRecord(deriveReplyId(messageId))) return;
    await saveEdits([buildReplyEdit(message, reply)]);
  }

  return {
    async createChatMessage(projectId, messageId, text) {
      const state = store.getState();
      const now = getTimestamp();
      if (selectRemainingMessageCount(state, Date.parse(now)) === 0)
        throw new LimitReachedError('aiMessages');

      const [thread] = selectChildren(state, 'chatThread', projectId);
      const [lastMessage] = selectConversation(state, projectId);
      const threadId = thread?.id ?? services.createId();
      // The last message may come from a device whose clock is ahead.
      const createdAt = lastMessage && lastMessage.createdAt >= now ? getTimestampAfter(lastMessage) : now;
      const threadEdits = thread ? [] : [buildCreateEdit('chatThread', threadId, { projectId, createdAt })];
      await saveEdits([
        ...threadEdits,
        buildCreateEdit('chatMessage', messageId, {
          threadId,
          role: 'user',
          text,
          suggestedTasks: null,
          createdAt,
        }),
      ]);
    },

    async requestChatReply(messageId) {
      const state = store.getState();
      const thread = selectMessageThread(state, messageId);
      if (!thread || state.chatRequests[messageId] === 'pending') return;
      const session = sessions.getSession();
      const request = buildChatRequest(state, thread.projectId, messageId);

      setRequestStatus(messageId, 'pending');
      let reply: ChatReply;
      try {
        reply = (await session.api.sendChatMessage(request)).data;
      } catch (error) {
        if (session !== sessions.findSession()) return;
        const status = classifyRequestError(error);
        setRequestStatus(messageId, status);
        if (status === 'limitReached') throw new LimitReachedError('aiMessages');
        return;
      }
      if (session !== sessions.findSession()) return;
      await saveReply(messageId, reply).finally(() => setRequestStatus(messageId, undefined));
    },

    addSuggestedItems: (reply, suggestionIndexes, projectId) =>
      saveEdits(buildSuggestedItemEdits(store.getState(), reply, suggestionIndexes, projectId)),

    async reportReply(replyId) {
      const { api, scheduler } = sessions.getSession();
      // The server copies its own record of the reply, which may still be queued here.
      await scheduler.requestSync();
      assertServerReachable();
      await api.reportReply({ replyId });
    },

    deleteConversation(projectId) {
      const threads = selectChildren(store.getState(), 'chatThread', projectId);
      const deletedAt = getTimestamp();
      return saveEdits(threads.map((thread) => buildDeleteEdit('chatThread', thread.id, deletedAt)));
    },
  };
}
