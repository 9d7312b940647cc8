import type { ChatReply, ChatRequest } from '../lib/api/generated/client';
import { selectConversation } from '../lib/store/chatSelectors';
import { selectChildren } from '../lib/store/recordSelectors';
import { createKitchenApp, createSignedOutApp, CREDENTIALS, type AppFixture } from './appFixture';
import { createErrorResponse, FREE_LIMITS, type MemoryResponse, type MemoryServer } from './memoryServer';

export const TASK_LIST_REPLY: ChatReply = {
  text: 'Here is a plan.',
  suggestedTasks: [
    { title: 'Patch walls', kind: 'task', budgetMinor: 18_000 },
    { title: 'Primer', kind: 'material', budgetMinor: 14_000 },
    { title: 'Laminate', kind: 'material', budgetMinor: 52_000 },
    { title: 'Replace light', kind: 'task', budgetMinor: 16_000 },
  ],
};

/** Adds the chat routes to `server`, and returns the controls for their responses. */
function addChatRoutes(server: MemoryServer) {
  const repliesByMessageId = new Map<string, ChatReply>();
  let resumed = Promise.resolve();
  const assistant = {
    requests: [] as ChatRequest[],
    reportedReplyIds: [] as string[],
    reply: TASK_LIST_REPLY,
    errorResponse: null as MemoryResponse | null,
    /** Delays responses until the returned function is called. */
    pauseResponses() {
      let resumeResponses!: () => void;
      resumed = new Promise((resolve) => (resumeResponses = resolve));
      return resumeResponses;
    },
  };

  server.routes['POST /chat'] = async ({ account, body }) => {
    assistant.requests.push(body);
    await resumed;
    if (assistant.errorResponse) return assistant.errorResponse;
    if (!repliesByMessageId.has(body.messageId)) {
      const isAtLimit = !account.user.premium && account.aiMessages >= FREE_LIMITS.aiMessages;
      if (isAtLimit) return createErrorResponse(402, 'limit_reached');
      account.aiMessages += 1;
      repliesByMessageId.set(body.messageId, assistant.reply);
    }
    return { status: 200, data: repliesByMessageId.get(body.messageId) };
  };
  server.routes['POST /chat/reports'] = ({ body }) => {
    assistant.reportedReplyIds.push(body.replyId);
    return { status: 204 };
  };
  return assistant;
}

function createChatHelpers({ actions, getState }: AppFixture, projectId: string) {
  async function createMessage(text: string) {
    const messageId = crypto.randomUUID();
    await actions.createChatMessage(projectId, messageId, text);
    return messageId;
  }
  const listMessages = () => [...selectConversation(getState(), projectId)].reverse();

  return {
    createMessage,
    listMessages,
    listMessageTexts: () => listMessages().map((message) => message.text),
    listItems: (parentId = projectId) => selectChildren(getState(), 'item', parentId),
    /** Resolves to the conversation's last message: the reply, unless the request failed. */
    async askAssistant(text = 'Generate task list') {
      await actions.requestChatReply(await createMessage(text));
      return listMessages().at(-1)!;
    },
  };
}

/** Returns the kitchen app with an assistant. The helpers act on the kitchen's conversation. */
export async function createChatApp(options?: Parameters<typeof createKitchenApp>[0]) {
  const app = await createKitchenApp(options);

  async function openSecondDevice() {
    await app.actions.requestSync();
    const secondApp = await createSignedOutApp(app.server);
    await secondApp.actions.signIn(CREDENTIALS);
    await secondApp.actions.requestSync();
    return { ...secondApp, ...createChatHelpers(secondApp, app.projectId) };
  }

  return {
    ...app,
    ...createChatHelpers(app, app.projectId),
    assistant: addChatRoutes(app.server),
    openSecondDevice,
  };
}
