import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { pushReply } from '../../test/chat';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { createSyncClient } from '../../test/sync';
import { replyReports } from '../db/replyReports';

const database = await createTestDatabase();
const server = createTestServer(database);

const sendReport = ({ token }, replyId: string) =>
  server.sendRequest('POST', '/chat/reports', { token, body: { replyId } });
const readReports = (replyId: string) =>
  database.select().from(replyReports).where(eq(replyReports.replyId, replyId));

it('stores the reply with its suggestions', async () => {
  const client = await createSyncClient(server);
  const reply = { text: 'Rude', suggestedTasks: [{ title: 'Ruder', kind: 'task', budgetMinor: 100 }] };
  const replyId = await pushReply(client, reply);

  expect(await sendReport(client, replyId)).toMatchObject({ status: 204 });
  expect(await readReports(replyId)).toMatchObject([{ userId: client.user.id, ...reply }]);
});

it('stores a repeated report once', async () => {
  const client = await createSyncClient(server);
  const replyId = await pushReply(client);
  await sendReport(client, replyId);

  expect(await sendReport(client, replyId)).toMatchObject({ status: 204 });
  expect(await readReports(replyId)).toHaveLength(1);
});

it("refuses another account's reply", async () => {
  const replyId = await pushReply(await createSyncClient(server));

  expect(await sendReport(await createSyncClient(server), replyId)).toMatchObject({ status: 404 });
});

it('refuses a message that the user wrote', async () => {
  const client = await createSyncClient(server);
  const messageId = await pushReply(client, { role: 'user' });

  expect(await sendReport(client, messageId)).toMatchObject({ status: 404 });
});

it('requires a session', async () => {
  expect(await sendReport({}, randomUUID())).toMatchObject({ status: 401 });
});
