import { expect, it } from 'vitest';
import { buildChatContext, buildChatRequest, createChatClient } from '../../test/chat';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';

const server = createTestServer(await createTestDatabase());

it('requires a session', async () => {
  expect(await server.sendRequest('POST', '/chat', { body: buildChatRequest() })).toMatchObject({
    status: 401,
  });
});

it.each([
  ['a messageId that is no UUID', { messageId: '1' }, 'messageId'],
  ['no messages', { messages: [] }, 'messages'],
  ['21 messages', { history: Array(20).fill({ role: 'user', text: 'Hello' }) }, 'messages'],
  ['a last message from the assistant', { messages: [{ role: 'assistant', text: 'Hello' }] }, 'messages'],
  ['a blank question', { question: ' \n' }, 'messages'],
  ['a question of 4,001 characters', { question: 'a'.repeat(4_001) }, 'messages.0.text'],
  ['a negative total', { context: buildChatContext({ budgetMinor: -1 }) }, 'context.budgetMinor'],
])('names the field when it rejects %s', async (_name, overrides, expectedField) => {
  const client = await createChatClient(server);

  const response = await client.sendMessage(buildChatRequest(overrides));

  expect(response.status).toBe(400);
  expect(response.body.error.message).toContain(`${expectedField}: `);
});

it('answers a request that is at every limit', async () => {
  const client = await createChatClient(server);
  const request = buildChatRequest({
    context: buildChatContext({
      items: Array(10_000).fill({ title: '壁'.repeat(120), kind: 'material' }),
      budgetMinor: 10_000 * 999_999_999,
    }),
    history: Array(19).fill({ role: 'assistant', text: '壁'.repeat(4_000) }),
    question: '壁'.repeat(4_000),
  });

  expect(await client.sendMessage(request)).toMatchObject({ status: 200 });
});
