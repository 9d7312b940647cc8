import { randomUUID } from 'node:crypto';
import { usageCounters } from '../src/db/accounts';
import { getUsageMonth } from '../src/sync/limits';
import type { TestServer } from './server';
import { buildCreate, createSyncClient } from './sync';

export const WAIT_TIMEOUT_MS = 20_000;

export function buildChatContext(overrides = {}) {
  return {
    projectName: 'Kitchen',
    items: [{ title: 'Tile the floor', kind: 'task' }],
    budgetMinor: 50_000,
    actualMinor: 65_050,
    ...overrides,
  };
}

export function buildChatRequest({ question = 'Where do I start?', history = [], ...overrides } = {}) {
  return {
    messageId: randomUUID(),
    context: null,
    messages: [...history, { role: 'user', text: question }],
    ...overrides,
  };
}

/** Syncs a general thread with one assistant message, and returns the message's id. */
export async function pushReply(client: Awaited<ReturnType<typeof createSyncClient>>, fields = {}) {
  const thread = buildCreate('chatThread');
  const reply = buildCreate('chatMessage', { threadId: thread.recordId, role: 'assistant', ...fields });
  await client.pushEdits(thread, reply);
  return reply.recordId;
}

/** Creates an account that has used `usedCount` messages this month. */
export async function createChatClient(server: TestServer, { usedCount = 0, ...userOptions } = {}) {
  const client = await createSyncClient(server, userOptions);
  if (usedCount > 0) {
    await server.services.database
      .insert(usageCounters)
      .values({ userId: client.user.id, month: getUsageMonth(new Date()), aiMessages: usedCount });
  }

  return {
    ...client,
    sendMessage: (body = buildChatRequest(), instance = server) =>
      instance.sendRequest('POST', '/chat', { token: client.token, body }),
    readUsedCount: async () => (await client.pullPage()).usage.aiMessages,
  };
}
