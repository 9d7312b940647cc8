import { MAX_CONTEXT_ITEM_COUNT, MAX_SENT_MESSAGE_COUNT } from '../api/fieldLimits';
import type { ChatContext, ChatRequest } from '../api/generated/client';
import type { AppState } from '../store/appStore';
import { selectConversation } from '../store/chatSelectors';
import { selectChildren, selectVisibleRecord } from '../store/recordSelectors';
import { selectProjectTotals } from '../store/totalsSelectors';

function buildChatContext(state: AppState, projectId: string | null): ChatContext | null {
  const project = projectId === null ? undefined : selectVisibleRecord(state, 'project', projectId);
  if (!project) return null;
  const items = selectChildren(state, 'item', project.id).slice(0, MAX_CONTEXT_ITEM_COUNT);
  const { budgetMinor, actualMinor } = selectProjectTotals(state, project.id);
  return {
    projectName: project.name,
    items: items.map(({ title, kind }) => ({ title, kind })),
    budgetMinor,
    actualMinor,
  };
}

/** Returns everything that the assistant receives. A new field must also go into the privacy notice. */
export function buildChatRequest(state: AppState, projectId: string | null, messageId: string): ChatRequest {
  const conversation = selectConversation(state, projectId);
  const messageIndex = conversation.findIndex((message) => message.id === messageId);
  const messages = conversation.slice(messageIndex, messageIndex + MAX_SENT_MESSAGE_COUNT).reverse();
  return {
    messageId,
    context: buildChatContext(state, projectId),
    messages: messages.map(({ role, text }) => ({ role, text })),
  };
}
