import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { buildChatRequest, pushReply } from '../../test/chat';
import { createTestDatabase } from '../../test/database';
import { createPhotoFixture } from '../../test/photos';
import { createTestServer, TEST_PASSWORD } from '../../test/server';
import { applyRefundEvent } from '../billing/entitlements';

const database = await createTestDatabase();
const server = createTestServer(database, { mailer: { sendMail: vi.fn() } });

/** Omits the rate-limit counters of client addresses, which belong to no account. */
async function readAllTables() {
  const { rows: tables } = await database.execute(
    "select table_name from information_schema.tables where table_schema = 'public'",
  );
  const rowsByTable = {};
  for (const { table_name: tableName } of tables) {
    const { rows } = await database.execute(
      sql`select * from ${sql.identifier(tableName)} t order by t::text`,
    );
    rowsByTable[tableName] = rows.filter((row) => !row.key?.includes(':address:'));
  }
  return rowsByTable;
}

async function createPopulatedAccount() {
  const { client, photoId, uploadPhoto } = await createPhotoFixture(server);
  await uploadPhoto(photoId);
  await server.sendRequest('POST', '/auth/reset-request', { body: { email: client.user.email } });
  await server.services.backgroundTasks.waitUntilIdle();
  await server.sendRequest('POST', '/chat', { token: client.token, body: buildChatRequest() });
  const replyId = await pushReply(client);
  await server.sendRequest('POST', '/chat/reports', { token: client.token, body: { replyId } });
  await server.sendRequest('POST', '/billing/verify', {
    token: client.token,
    body: { platform: 'ios', purchaseToken: `fake-receipt:${randomUUID()}` },
  });
  return client;
}

// Fails when a new table is missing from createPopulatedAccount, and so from the next test.
it('has a fixture that writes to every table', async () => {
  await createPopulatedAccount();
  // A refund belongs to no account.
  await applyRefundEvent(database, { reference: randomUUID(), refundedAt: new Date() });

  const emptyTables = Object.entries(await readAllTables()).filter(([, rows]) => rows.length === 0);

  expect(emptyTables).toEqual([]);
});

it('leaves every table as it was before the account existed', async () => {
  await createPopulatedAccount();
  const expectedTables = await readAllTables();
  const { token } = await createPopulatedAccount();

  const response = await server.sendRequest('DELETE', '/account', { token });

  expect(response.status).toBe(204);
  expect(await readAllTables()).toEqual(expectedTables);
});

it('frees the address for a new account', async () => {
  const { token, user } = await server.signUp();
  await server.sendRequest('DELETE', '/account', { token });

  const response = await server.sendRequest('POST', '/auth/signup', {
    body: { email: user.email, password: TEST_PASSWORD, currency: 'USD' },
  });

  expect(response.status).toBe(201);
});
