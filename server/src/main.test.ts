import { expect, it } from 'vitest';
import { createTestDatabase, getDatabaseUrl } from '../test/database';
import { createTestServer } from '../test/server';
import { spawnEntryPoint } from '../test/serverProcess';
import { startSmtpServer } from '../test/smtpServer';

const database = await createTestDatabase();

async function startProductionServer() {
  const { messages, smtpUrl } = await startSmtpServer();
  const server = spawnEntryPoint('src/main.ts', {
    DATABASE_URL: getDatabaseUrl(database),
    PORT: '0',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    SUPPORT_EMAIL: 'support@example.com',
  });
  return { ...server, messages, baseUrl: await server.waitUntilListening() };
}

it('exits with the names of the missing variables', async () => {
  const result = await spawnEntryPoint('src/main.ts', {}).waitUntilExit();

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('DATABASE_URL: Required') });
});

it('allows no cross-origin request', async () => {
  const { baseUrl } = await startProductionServer();

  const response = await fetch(`${baseUrl}/health`, { headers: { Origin: 'http://localhost:8081' } });

  expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
});

it('delivers a pending reset code before it exits on SIGTERM', async () => {
  const { baseUrl, child, messages, waitUntilExit } = await startProductionServer();
  const { user } = await createTestServer(database).signUp();
  await fetch(`${baseUrl}/auth/reset-request`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: user.email }),
  });

  child.kill('SIGTERM');

  expect(await waitUntilExit()).toMatchObject({ exitCode: 0 });
  expect(messages).toMatchObject([{ recipients: [user.email] }]);
});
