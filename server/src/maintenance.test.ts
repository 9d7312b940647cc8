import { expect, it } from 'vitest';
import { replaceDatabaseName } from '../dev/localDatabase';
import { buildChatRequest } from '../test/chat';
import { createTestDatabase, getDatabaseUrl } from '../test/database';
import { createTestServer } from '../test/server';
import { spawnEntryPoint } from '../test/serverProcess';
import { chatRequests } from './db/chatRequests';

const database = await createTestDatabase();

const runMaintenance = (databaseUrl) =>
  spawnEntryPoint('src/maintenance.ts', { DATABASE_URL: databaseUrl }).waitUntilExit();

it('deletes an expired chat reply with only DATABASE_URL set', async () => {
  const server = createTestServer(database);
  const { token } = await server.signUp();
  await server.sendRequest('POST', '/chat', { token, body: buildChatRequest() });
  expect(await database.update(chatRequests).set({ expiresAt: new Date(0) })).toMatchObject({ rowCount: 1 });

  expect(await runMaintenance(getDatabaseUrl(database))).toMatchObject({ exitCode: 0 });
  expect(await database.$count(chatRequests)).toBe(0);
});

it('exits with status 1 and names the failed jobs', async () => {
  const result = await runMaintenance(replaceDatabaseName(getDatabaseUrl(database), 'lintel_test_missing'));

  expect(result).toEqual({
    exitCode: 1,
    output: expect.stringContaining(
      'Failed maintenance jobs: deleteExpiredSessions, deleteExpiredResetCodes',
    ),
  });
});
