import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildChatContext, buildChatRequest, createChatClient, WAIT_TIMEOUT_MS } from '../../test/chat';
import { createTestDatabase } from '../../test/database';
import { createRecordingLogger } from '../../test/logger';
import {
  respondWithJson,
  respondWithMessage,
  respondWithOutput,
  startModelServer,
} from '../../test/modelServer';
import { createTestServer } from '../../test/server';
import { assistantEnvSchema, parseEnv } from '../env';
import { startHttpServer } from '../httpServer';
import { createModelAssistant } from './modelAssistant';
import { SYSTEM_PROMPT } from './systemPrompt';

const database = await createTestDatabase();

const GROUT = { title: 'Grout', kind: 'material', budget: 19.99 };
const respondWithGrout = respondWithOutput({ text: 'Buy grout.', suggestions: [GROUT] });

async function createModelFixture(respond, variables = {}) {
  const { requests, baseUrl } = await startModelServer(respond);
  const env = parseEnv(assistantEnvSchema, {
    ASSISTANT_BASE_URL: baseUrl,
    ASSISTANT_MODEL: 'test-model',
    ...variables,
  });
  const { logger, lines: logLines } = createRecordingLogger();
  const server = createTestServer(database, {
    assistant: createModelAssistant(env),
    assistantTimeoutMs: env.ASSISTANT_TIMEOUT_MS,
    logger,
  });
  return { server, requests, logLines, client: await createChatClient(server) };
}

describe('the request', () => {
  it('has exactly the expected body', async () => {
    const { client, requests } = await createModelFixture(respondWithGrout);
    const history = [
      { role: 'user', text: 'Hello' },
      { role: 'assistant', text: 'How can I help?' },
    ];

    await client.sendMessage(
      buildChatRequest({ context: buildChatContext(), history, question: 'Review my budget' }),
    );

    const expectedInput = {
      currency: 'USD',
      project: {
        name: 'Kitchen',
        budget: '500.00',
        actual: '650.50',
        variance: '150.50',
        items: [{ title: 'Tile the floor', kind: 'task' }],
        omittedItemCount: 0,
      },
      history,
      question: 'Review my budget',
    };
    const expectedSchema = {
      type: 'object',
      properties: {
        text: { type: 'string' },
        suggestions: {
          type: 'array',
          items: {
            type: 'object',
            properties: {
              title: { type: 'string' },
              kind: { type: 'string', enum: ['task', 'material'] },
              budget: { type: 'number' },
            },
            required: ['title', 'kind', 'budget'],
            additionalProperties: false,
          },
        },
      },
      required: ['text', 'suggestions'],
      additionalProperties: false,
    };
    expect(requests).toMatchObject([{ method: 'POST', url: '/v1/chat/completions' }]);
    expect(requests[0].body).toEqual({
      model: 'test-model',
      messages: [
        { role: 'system', content: SYSTEM_PROMPT },
        { role: 'user', content: JSON.stringify(expectedInput) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reply', strict: true, schema: expectedSchema },
      },
      max_tokens: 1024,
      temperature: 0.4,
    });
  });

  it('omits fields that the API does not define', async () => {
    const { client, requests } = await createModelFixture(respondWithGrout);
    const items = [{ title: 'Fit the lock', kind: 'task', notes: 'Door code 4711' }];

    await client.sendMessage(buildChatRequest({ context: buildChatContext({ items }) }));

    expect(JSON.stringify(requests[0].body)).not.toContain('Door code');
  });

  it('carries ASSISTANT_API_KEY as a bearer token', async () => {
    const { client, requests } = await createModelFixture(respondWithGrout, { ASSISTANT_API_KEY: 'secret' });

    await client.sendMessage();

    expect(requests[0].headers.authorization).toBe('Bearer secret');
  });

  it('has no Authorization header without ASSISTANT_API_KEY', async () => {
    const { client, requests } = await createModelFixture(respondWithGrout);

    await client.sendMessage();

    expect(requests[0].headers).not.toHaveProperty('authorization');
  });
});

it('returns a valid reply with budgets in minor units', async () => {
  const { client } = await createModelFixture(respondWithGrout);

  expect((await client.sendMessage()).body).toEqual({
    text: 'Buy grout.',
    suggestedTasks: [{ title: 'Grout', kind: 'material', budgetMinor: 1_999 }],
  });
});

it('drops the suggestions with invalid budgets', async () => {
  const invalidSuggestions = [-5, 10_000_000, 1e300, 'a lot', null].map((budget) => ({
    title: `Tiles for ${budget}`,
    kind: 'material',
    budget,
  }));
  const { client } = await createModelFixture(
    respondWithOutput({ text: 'Buy these.', suggestions: [...invalidSuggestions, GROUT] }),
  );

  expect((await client.sendMessage()).body.suggestedTasks).toMatchObject([{ title: 'Grout' }]);
});

describe.each([
  ['status 429', respondWithJson(429, { error: { message: 'Slow down' } }), 'http_429'],
  ['status 500', respondWithJson(500, { error: { message: 'Out of memory' } }), 'http_500'],
  ['a reset connection', (response) => response.destroy(), 'request_failed'],
  [
    'JSON truncated at max_tokens',
    respondWithMessage({ content: '{"text":"Bu' }, 'length'),
    'truncated_reply',
  ],
  ['JSON truncated without notice', respondWithMessage({ content: '{"text":"Bu' }), 'invalid_reply'],
  ['a refusal', respondWithMessage({ content: null, refusal: 'I cannot help.' }), 'refusal'],
  ['a refusal as plain content', respondWithMessage({ content: 'I cannot help.' }), 'invalid_reply'],
  ['empty content', respondWithMessage({ content: '' }), 'empty_reply'],
  ['a blank text', respondWithOutput({ text: ' \n', suggestions: [] }), 'empty_reply'],
  ['JSON of another shape', respondWithOutput({ answer: 'Buy grout.' }), 'invalid_reply'],
  ['no choices', respondWithJson(200, { choices: [] }), 'invalid_reply'],
])('after %s', (_name, respond, expectedCode) => {
  it('responds with 503 and counts nothing', async () => {
    const { client } = await createModelFixture(respond);

    const response = await client.sendMessage();

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'assistant_unavailable' } } });
    expect(await client.readUsedCount()).toBe(0);
  });

  it(`logs ${expectedCode}`, async () => {
    const { client, logLines } = await createModelFixture(respond);

    await client.sendMessage();

    expect(JSON.parse(logLines[0])).toMatchObject({ msg: 'Assistant failed', error: { code: expectedCode } });
  });
});

it('does not retry a failed request', async () => {
  const { client, requests } = await createModelFixture(respondWithJson(500, {}));

  await client.sendMessage();

  expect(requests).toHaveLength(1);
});

it.each([
  ['an error', respondWithJson(400, { error: { message: 'Cannot parse:\nElm Road' } })],
  ['an invalid reply', respondWithMessage({ content: 'Elm Road' })],
])('logs no text from %s', async (_name, respond) => {
  const { client, logLines } = await createModelFixture(respond);

  await client.sendMessage(buildChatRequest({ question: 'Elm Road' }));

  expect(logLines.join()).not.toContain('Elm Road');
});

it.each([
  ['before the headers', () => {}],
  ['in the body', (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{')],
])('responds with 504 and counts nothing after a hang %s', async (_name, respond) => {
  const { client } = await createModelFixture(respond, { ASSISTANT_TIMEOUT_MS: '500' });

  const response = await client.sendMessage();

  expect(response).toMatchObject({ status: 504, body: { error: { code: 'assistant_timeout' } } });
  expect(await client.readUsedCount()).toBe(0);
});

it('closes the model request and counts nothing when the client disconnects', async () => {
  const controller = new AbortController();
  const { server, client, requests } = await createModelFixture(() => controller.abort());
  const httpServer = await startHttpServer(server.app, 0);
  onTestFinished(() => httpServer.close());

  const pendingResponse = fetch(`http://127.0.0.1:${httpServer.port}/chat`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${client.token}` },
    body: JSON.stringify(buildChatRequest()),
    signal: controller.signal,
  });

  await expect(pendingResponse).rejects.toMatchObject({ name: 'AbortError' });
  await vi.waitFor(() => expect(requests[0].isClosed).toBe(true), WAIT_TIMEOUT_MS);
  expect(await client.readUsedCount()).toBe(0);
});

describe('the configuration', () => {
  it('makes every request fail without a model server', async () => {
    const assistant = createModelAssistant(parseEnv(assistantEnvSchema, {}));

    await expect(assistant.generateReply({}, AbortSignal.abort())).rejects.toMatchObject({
      code: 'not_configured',
    });
  });

  it.each([
    ['ASSISTANT_MODEL', { ASSISTANT_BASE_URL: 'http://localhost:8080/v1' }],
    ['ASSISTANT_BASE_URL', { ASSISTANT_MODEL: 'test-model' }],
  ])('is invalid when only %s is missing', (name, variables) => {
    expect(() => parseEnv(assistantEnvSchema, variables)).toThrow(`${name}: Required but not set`);
  });
});
