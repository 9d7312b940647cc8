import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../test/database';
import { createPhotoClient } from '../test/photos';
import {
  createBrokenRequestArbitrary,
  createValidRequestArbitrary,
  OPERATIONS,
} from '../test/requestArbitraries';
import { createTestServer, TEST_PASSWORD } from '../test/server';
import { buildUpdate, createSyncFixture } from '../test/sync';

/** The number of valid and of broken requests for each operation. */
const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 40);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const TIMEOUT_MS = 60_000 + REQUEST_COUNT * 1_000;

const sendMail = vi.fn();
const server = createTestServer(await createTestDatabase(), { mailer: { sendMail } });
const { backgroundTasks } = server.services;

afterEach(() => backgroundTasks.waitUntilIdle());

/** Returns an account's token, and its values by the name of the property that takes them. */
async function createAccount() {
  const { client, ...edits } = await createSyncFixture(server);
  const { token, user } = client;
  await client.pushEdits(buildUpdate(edits.chatMessage, { role: 'assistant' }));
  await createPhotoClient(server, token).uploadPhoto(edits.photo.recordId);
  await server.sendRequest('POST', '/auth/reset-request', { body: { email: user.email } });
  await backgroundTasks.waitUntilIdle();

  const knownValues = {
    ...Object.fromEntries(Object.values(edits).map(({ entity, recordId }) => [`${entity}Id`, [recordId]])),
    threadId: [edits.chatThread.recordId],
    replyId: [edits.chatMessage.recordId],
    email: [user.email],
    password: [TEST_PASSWORD],
    code: [/\d{8}/.exec(sendMail.mock.lastCall[0].text)[0]],
    currency: ['USD', 'JPY', 'KWD'],
    purchaseToken: [`fake-receipt:${randomUUID()}`],
    since: [0],
  };
  return { token, knownValues };
}

/** Fails at the first status of 500 or above. Otherwise returns the distinct statuses. */
async function sendGeneratedRequests(operation, createRequestArbitrary) {
  const { token, knownValues } = await createAccount();
  const statuses = new Set<number>();
  const property = fc.asyncProperty(createRequestArbitrary(operation, knownValues), async (request) => {
    const { status } = await server.sendRequest(operation.method, request.path, { token, ...request });
    statuses.add(status);
    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, { numRuns: REQUEST_COUNT, seed: SEED });
  return [...statuses];
}

describe.each(OPERATIONS)('$method $path', { timeout: TIMEOUT_MS }, (operation) => {
  it('serves valid requests without a server error', async () => {
    const statuses = await sendGeneratedRequests(operation, createValidRequestArbitrary);

    // Without one success, the requests may never have reached the handler.
    expect(Math.min(...statuses)).toBeLessThan(300);
  });

  it('answers broken requests without a server error', async () => {
    const statuses = await sendGeneratedRequests(operation, createBrokenRequestArbitrary);

    expect(Math.max(...statuses)).toBeLessThan(500);
  });
});
