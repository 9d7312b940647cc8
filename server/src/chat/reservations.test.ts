import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildChatRequest, createChatClient, WAIT_TIMEOUT_MS } from '../../test/chat';
import { createTestDatabase, getDatabaseUrl } from '../../test/database';
import { createTestServer } from '../../test/server';
import { usageCounters } from '../db/accounts';
import { chatRequests } from '../db/chatRequests';
import { createDatabase } from '../db/client';
import { createLogger } from '../logger';
import { AssistantError } from './assistant';
import { deleteExpiredChatRequests, reserveMessage } from './reservations';

const database = await createTestDatabase();
const logger = createLogger('silent');

function buildOutput(budget = 1_250) {
  return { text: 'Start here.', suggestions: [{ title: 'Rewire', kind: 'task', budget }] };
}

async function createChatFixture(clientOptions = {}) {
  const generateReply = vi.fn().mockResolvedValue(buildOutput());
  const overrides = { assistant: { generateReply }, logger };
  const server = createTestServer(database, overrides);
  const secondDatabase = createDatabase(getDatabaseUrl(database), logger);
  onTestFinished(() => secondDatabase.$client.end());
  const secondServer = createTestServer(secondDatabase, overrides);
  const client = await createChatClient(server, clientOptions);

  /** Resolves when the request has reached the assistant, where it waits for `resolveReply` or `rejectReply`. */
  async function startRequest(body = buildChatRequest()) {
    let output;
    generateReply.mockImplementationOnce(
      () => new Promise((resolve, reject) => (output = { resolve, reject })),
    );
    const response = client.sendMessage(body);
    await vi.waitUntil(() => output, WAIT_TIMEOUT_MS);
    return {
      response,
      resolveReply: () => output.resolve(buildOutput()),
      rejectReply: () => output.reject(new AssistantError('request_failed')),
    };
  }

  /** Resolves when a request to the second instance has been blocked by a reservation. */
  async function startBlockedRequest(body = buildChatRequest()) {
    const transaction = vi.spyOn(secondDatabase, 'transaction');
    const response = client.sendMessage(body, secondServer);
    await vi.waitFor(() => expect(transaction).toHaveResolvedWith({ status: 'blocked' }), WAIT_TIMEOUT_MS);
    return { response };
  }

  return { client, server, secondServer, generateReply, startRequest, startBlockedRequest };
}

async function expireRequests({ user }) {
  await database
    .update(chatRequests)
    .set({ expiresAt: new Date(0) })
    .where(eq(chatRequests.userId, user.id));
}

describe('the free limit', () => {
  it('allows the 20th message and refuses the 21st', async () => {
    const { client } = await createChatFixture({ usedCount: 19 });

    expect(await client.sendMessage()).toMatchObject({ status: 200 });
    expect(await client.sendMessage()).toMatchObject({
      status: 402,
      body: { error: { code: 'limit_reached' } },
    });
  });

  it.each([
    [19, 1],
    [12, 8],
  ])(
    'at %i used, lets %i of 20 parallel requests to two instances succeed',
    async (usedCount, successCount) => {
      const { client, server, secondServer, generateReply } = await createChatFixture({ usedCount });

      const responses = await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
          client.sendMessage(buildChatRequest(), index % 2 ? server : secondServer),
        ),
      );

      const expectedStatuses = [...Array(successCount).fill(200), ...Array(20 - successCount).fill(402)];
      expect(responses.map(({ status }) => status).sort()).toEqual(expectedStatuses);
      expect(generateReply).toHaveBeenCalledTimes(successCount);
      expect(await client.readUsedCount()).toBe(20);
    },
  );

  it('ignores earlier months', async () => {
    const { client } = await createChatFixture();
    await database.insert(usageCounters).values({ userId: client.user.id, month: '2025-01', aiMessages: 20 });

    expect(await client.sendMessage()).toMatchObject({ status: 200 });
  });

  it('does not apply to a premium account', async () => {
    const { client } = await createChatFixture({ usedCount: 20, premium: true });

    expect(await client.sendMessage()).toMatchObject({ status: 200 });
  });
});

describe('a running request', () => {
  it('is not counted', async () => {
    const { client, startRequest } = await createChatFixture();

    await startRequest();

    expect(await client.readUsedCount()).toBe(0);
  });

  it('holds no database connection', async () => {
    const { startRequest } = await createChatFixture();

    await startRequest();

    expect(database.$client.idleCount).toBe(database.$client.totalCount);
  });

  it('passes the last free message to a waiting request when it fails', async () => {
    const { client, startRequest, startBlockedRequest } = await createChatFixture({ usedCount: 19 });
    const first = await startRequest();
    const second = await startBlockedRequest();

    first.rejectReply();

    expect(await second.response).toMatchObject({ status: 200 });
    expect(await client.readUsedCount()).toBe(20);
  });

  it('is not counted after its reservation expired and went to another request', async () => {
    const { client, startRequest } = await createChatFixture({ usedCount: 19 });
    const stalled = await startRequest();
    await expireRequests(client);
    await client.sendMessage();

    stalled.resolveReply();

    expect(await stalled.response).toMatchObject({ status: 504 });
    expect(await client.readUsedCount()).toBe(20);
  });

  it('fails uncounted when the currency changes', async () => {
    const { client, startRequest } = await createChatFixture();
    const request = await startRequest();
    await client.changeCurrency('JPY');

    request.resolveReply();

    expect(await request.response).toMatchObject({ status: 409 });
    expect(await client.readUsedCount()).toBe(0);
  });

  it('responds with 401 when the account is deleted', async () => {
    const { client, server, startRequest } = await createChatFixture();
    const request = await startRequest();
    await server.sendRequest('DELETE', '/account', { token: client.token });

    request.resolveReply();

    expect(await request.response).toMatchObject({ status: 401 });
  });
});

describe('a repeated messageId', () => {
  it.each([0, 19])('returns the stored reply uncounted, from %i used', async (usedCount) => {
    const { client, generateReply } = await createChatFixture({ usedCount });
    const request = buildChatRequest();
    const first = await client.sendMessage(request);
    generateReply.mockResolvedValue({ text: 'Another reply.', suggestions: [] });

    expect(await client.sendMessage(request)).toMatchObject({ status: 200, body: first.body });
    expect(await client.readUsedCount()).toBe(usedCount + 1);
  });

  it('waits for the running attempt and shares its reply', async () => {
    const { client, generateReply, startRequest, startBlockedRequest } = await createChatFixture();
    const request = buildChatRequest();
    const first = await startRequest(request);
    const second = await startBlockedRequest(request);

    first.resolveReply();

    expect(await second.response).toMatchObject({ status: 200, body: (await first.response).body });
    expect(generateReply).toHaveBeenCalledOnce();
    expect(await client.readUsedCount()).toBe(1);
  });

  it('times out while the other attempt is still running', async () => {
    const { client, startRequest } = await createChatFixture();
    const request = buildChatRequest();
    await startRequest(request);

    const response = await client.sendMessage(
      request,
      createTestServer(database, { assistantTimeoutMs: 50, logger }),
    );

    expect(response.status).toBe(504);
  });

  it('asks the assistant again after a failure', async () => {
    const { client, generateReply } = await createChatFixture();
    const request = buildChatRequest();
    generateReply.mockRejectedValueOnce(new AssistantError('request_failed'));
    await client.sendMessage(request);

    expect(await client.sendMessage(request)).toMatchObject({ status: 200 });
  });

  it('replaces the expired reservation of a dead instance', async () => {
    const { client } = await createChatFixture({ usedCount: 19 });
    const request = buildChatRequest();
    await reserveMessage(database, client.user, request.messageId);
    await expireRequests(client);

    expect(await client.sendMessage(request)).toMatchObject({ status: 200 });
  });

  it("does not return another account's reply", async () => {
    const owner = await createChatFixture();
    const other = await createChatFixture();
    const request = buildChatRequest();
    await owner.client.sendMessage(request);
    other.generateReply.mockResolvedValue({ text: 'Another reply.', suggestions: [] });

    expect((await other.client.sendMessage(request)).body.text).toBe('Another reply.');
  });

  it('keeps the face value of budgets after a currency change', async () => {
    const { client } = await createChatFixture({ currency: 'USD' });
    const request = buildChatRequest();
    await client.sendMessage(request);
    await client.changeCurrency('JPY');

    expect((await client.sendMessage(request)).body.suggestedTasks).toMatchObject([{ budgetMinor: 1_250 }]);
  });

  it('drops a budget that exceeds the maximum in the new currency', async () => {
    const { client, generateReply } = await createChatFixture({ currency: 'JPY' });
    const request = buildChatRequest();
    generateReply.mockResolvedValueOnce(buildOutput(50_000_000));
    await client.sendMessage(request);
    await client.changeCurrency('USD');

    expect((await client.sendMessage(request)).body).toEqual({ text: 'Start here.', suggestedTasks: null });
  });
});

it('deletes only the expired requests', async () => {
  await database.delete(chatRequests);
  const { client: expiredClient } = await createChatFixture();
  const { client: currentClient } = await createChatFixture();
  await expiredClient.sendMessage();
  await currentClient.sendMessage();
  await expireRequests(expiredClient);

  expect(await deleteExpiredChatRequests(database)).toBe(1);
  expect(await database.select().from(chatRequests)).toMatchObject([{ userId: currentClient.user.id }]);
});
