import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildTransaction, createAppleSigner } from '../test/appleSigner';
import { createTestDatabase, getDatabaseUrl } from '../test/database';
import { createTestServer } from '../test/server';
import { spawnEntryPoint } from '../test/serverProcess';
import { startSmtpServer } from '../test/smtpServer';
import { createSyncClient } from '../test/sync';
import { writeTemporaryFile } from '../test/temporaryFile';

const database = await createTestDatabase();
const appleSigner = await createAppleSigner();

async function startProductionServer() {
  const { messages, smtpUrl } = await startSmtpServer();
  const server = spawnEntryPoint('src/main.ts', {
    DATABASE_URL: getDatabaseUrl(database),
    PORT: '0',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    SUPPORT_EMAIL: 'support@example.com',
    APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(appleSigner.rootCertificate.toString('pem')),
  });
  return { ...server, messages, baseUrl: await server.waitUntilListening() };
}

async function verifyPurchaseInProduction(platform, purchaseToken) {
  const { baseUrl } = await startProductionServer();
  const client = await createSyncClient(createTestServer(database));
  const response = await fetch(`${baseUrl}/billing/verify`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${client.token}` },
    body: JSON.stringify({ platform, purchaseToken }),
  });
  const { error } = await response.json();
  return { errorCode: error?.code, premium: (await client.pullPage()).user.premium };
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

it('accepts a transaction signed under the configured Apple root', async () => {
  const result = await verifyPurchaseInProduction('ios', await appleSigner.signPayload(buildTransaction()));

  expect(result).toEqual({ premium: true });
});

// Play stays unconfigured, because with credentials this entry point would call Google.
it.each([
  ['ios', 'purchase_invalid'],
  ['android', 'store_not_configured'],
])('leaves the user free after a fake receipt on %s', async (platform, errorCode) => {
  const result = await verifyPurchaseInProduction(platform, `fake-receipt:${randomUUID()}`);

  expect(result).toEqual({ errorCode, premium: false });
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
