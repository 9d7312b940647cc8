import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildErrorResponse, createBillingClient, PRODUCT_CONFIG } from '../../test/billing';
import { createTestDatabase } from '../../test/database';
import { createRecordingLogger } from '../../test/logger';
import { createPlayErrorResponse, startPlayServer } from '../../test/playServer';
import { createTestServer } from '../../test/server';
import { createPlayApi } from './playApi';
import { createPlayStore } from './playStore';

const database = await createTestDatabase();

async function createPlayFixture({ acceptedEnvironments = ['production'], timeoutMs = 30_000 } = {}) {
  const playServer = await startPlayServer();
  const playApi = createPlayApi({ ...playServer.apiOptions, timeoutMs });
  const android = createPlayStore({ ...PRODUCT_CONFIG, acceptedEnvironments }, playApi);
  const { logger, lines: logLines } = createRecordingLogger();
  const server = createTestServer(database, { stores: { android }, logger });
  return { playServer, server, logLines, client: await createBillingClient(server) };
}

it.each([
  ['a paid purchase', {}],
  ['a promo code', { purchaseType: 1 }],
])('unlocks premium for %s', async (_description, fields) => {
  const { playServer, client } = await createPlayFixture();

  const response = await client.verifyPurchase('android', playServer.addPurchase(fields));

  expect(response).toMatchObject({ status: 200, body: { premium: true } });
  expect(await client.isPremium()).toBe(true);
});

it.each([
  ['the wrong app', { packageName: 'com.example.other' }, 422, 'purchase_invalid'],
  ['the wrong product', { productId: 'tip' }, 422, 'purchase_invalid'],
  ['a test purchase', { purchaseType: 0 }, 422, 'purchase_invalid'],
  ['a refunded purchase', { purchaseState: 1 }, 422, 'purchase_refunded'],
  ['a pending purchase', { purchaseState: 2 }, 409, 'purchase_pending'],
  ['an undocumented purchaseState', { purchaseState: 9 }, 503, 'store_unavailable'],
])('rejects %s', async (_description, fields, expectedStatus, expectedCode) => {
  const { playServer, client } = await createPlayFixture();

  const response = await client.verifyPurchase('android', playServer.addPurchase(fields));

  expect(response).toMatchObject(buildErrorResponse(expectedStatus, expectedCode));
  expect(await client.isPremium()).toBe(false);
});

it('rejects a response that names another product', async () => {
  const { playServer, client } = await createPlayFixture();
  playServer.overrides.api = () => Response.json({ purchaseState: 0, productId: 'tip' });

  const response = await client.verifyPurchase('android', playServer.addPurchase());

  expect(response).toMatchObject(buildErrorResponse(422, 'purchase_invalid'));
});

it('rejects a fake receipt', async () => {
  const { client } = await createPlayFixture();

  const response = await client.verifyPurchase('android', `fake-receipt:${randomUUID()}`);

  expect(response).toMatchObject(buildErrorResponse(422, 'purchase_invalid'));
});

it('rejects a purchase that another account made', async () => {
  const { playServer, server, client } = await createPlayFixture();
  const buyer = await createBillingClient(server);
  const purchaseToken = playServer.addPurchase({ obfuscatedExternalAccountId: buyer.user.id });

  const response = await client.verifyPurchase('android', purchaseToken);

  expect(response).toMatchObject(buildErrorResponse(409, 'purchase_owned_by_another_account'));
  expect(await client.isPremium()).toBe(false);
});

it.each(['?copy', '#copy'])('sends the suffix %s as part of the token', async (suffix) => {
  const { playServer, client } = await createPlayFixture();

  const response = await client.verifyPurchase('android', playServer.addPurchase() + suffix);

  expect(response).toMatchObject(buildErrorResponse(422, 'purchase_invalid'));
});

it('accepts a test purchase when the sandbox is an accepted environment', async () => {
  const { playServer, client } = await createPlayFixture({ acceptedEnvironments: ['production', 'sandbox'] });

  await client.verifyPurchase('android', playServer.addPurchase({ purchaseType: 0 }));

  expect(await client.isPremium()).toBe(true);
});

it.each([
  [401, 'permissionDenied', 503, 'store_not_configured'],
  [403, 'projectNotLinked', 503, 'store_not_configured'],
  [404, 'applicationNotFound', 503, 'store_not_configured'],
  [404, 'purchaseTokenNotFound', 422, 'purchase_invalid'],
  [410, 'purchaseTokenNoLongerValid', 422, 'purchase_invalid'],
  [429, 'rateLimitExceeded', 503, 'store_unavailable'],
  [500, 'backendError', 503, 'store_unavailable'],
])('converts %i %s to %i %s', async (status, reason, expectedStatus, expectedCode) => {
  const { playServer, client } = await createPlayFixture();
  playServer.overrides.api = () => createPlayErrorResponse(status, reason);

  const response = await client.verifyPurchase('android', playServer.addPurchase());

  expect(response).toMatchObject(buildErrorResponse(expectedStatus, expectedCode));
});

it('reports a revoked service account key as store_not_configured', async () => {
  const { playServer, client } = await createPlayFixture();
  playServer.overrides.accessToken = () => Response.json({ error: 'invalid_grant' }, { status: 400 });

  const response = await client.verifyPurchase('android', playServer.addPurchase());

  expect(response).toMatchObject(buildErrorResponse(503, 'store_not_configured'));
});

it('reports a refused connection as store_unavailable', async () => {
  const { playServer, client } = await createPlayFixture();
  playServer.stopServer();

  const response = await client.verifyPurchase('android', playServer.addPurchase());

  expect(response).toMatchObject(buildErrorResponse(503, 'store_unavailable'));
});

it.each(['accessToken', 'api'])(
  'reports a timeout of the %s request as store_unavailable',
  async (endpoint) => {
    const { playServer, client } = await createPlayFixture({ timeoutMs: 300 });
    playServer.overrides[endpoint] = () => new Promise(() => {});

    const response = await client.verifyPurchase('android', playServer.addPurchase());

    expect(response).toMatchObject(buildErrorResponse(503, 'store_unavailable'));
  },
);

it('logs a failure without the purchase token', async () => {
  const { playServer, client, logLines } = await createPlayFixture();
  const purchaseToken = playServer.addPurchase();
  playServer.overrides.api = () => createPlayErrorResponse(500, 'backendError');

  await client.verifyPurchase('android', purchaseToken);

  expect(logLines.join()).toContain('store_unavailable');
  expect(logLines.join()).not.toContain(purchaseToken);
});
