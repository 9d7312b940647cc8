import { expect, it } from 'vitest';
import { createLogger } from '../src/logger';
import { buildChatContext, buildChatRequest, createChatClient } from '../test/chat';
import { createTestDatabase } from '../test/database';
import { createTestServer } from '../test/server';

const server = createTestServer(await createTestDatabase(), { logger: createLogger('silent') });
const shortTimeoutServer = createTestServer(server.services.database, {
  ...server.services,
  assistantTimeoutMs: 100,
});

async function askQuestion(question) {
  const client = await createChatClient(server);
  return client.sendMessage(buildChatRequest({ question, context: buildChatContext() }));
}

it.each(['Generate task list', 'Review my budget', 'Design ideas', 'Hello'])(
  'labels its reply to "%s" as a sample',
  async (question) => {
    expect((await askQuestion(question)).body.text).toContain('This is a sample reply');
  },
);

it('suggests six items for a task list', async () => {
  expect((await askQuestion('Generate task list')).body.suggestedTasks).toHaveLength(6);
});

it("quotes the project's figures in a budget review", async () => {
  expect((await askQuestion('Review my budget')).body.text).toContain(
    'Kitchen has cost $650.50 of its $500.00 budget: **$150.50 over budget**.',
  );
});

it.each([
  ['[fail]', [503, 503]],
  ['[fail once]', [503, 200]],
])('answers two attempts at a message with %s with %j', async (phrase, expectedStatuses) => {
  const client = await createChatClient(server);
  const request = buildChatRequest({ question: `Hello ${phrase}` });

  const responses = [await client.sendMessage(request), await client.sendMessage(request)];

  expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
});

it('times out only on the first attempt at a message with [timeout once]', async () => {
  const client = await createChatClient(server);
  const request = buildChatRequest({ question: 'Hello [timeout once]' });

  expect(await client.sendMessage(request, shortTimeoutServer)).toMatchObject({ status: 504 });
  expect(await client.sendMessage(request)).toMatchObject({ status: 200 });
});

it('fails once for each message with the same text', async () => {
  await askQuestion('[fail once]');

  expect(await askQuestion('[fail once]')).toMatchObject({ status: 503 });
});
