import { expect, it } from 'vitest';
import { buildErrorResponse, createBillingClient } from '../../test/billing';
import { createTestDatabase } from '../../test/database';
import { createTestServer, TEST_PASSWORD } from '../../test/server';
import { createLogger } from '../logger';

const server = createTestServer(await createTestDatabase(), { stores: {}, logger: createLogger('silent') });

it('requires a session', async () => {
  const body = { platform: 'ios', purchaseToken: 'token' };

  expect((await server.sendRequest('POST', '/billing/verify', { body })).status).toBe(401);
});

it.each([
  ['is empty', ''],
  ['is a dot segment', '..'],
  ['has a lone surrogate', 'a\ud800'],
  ['is too long', 'a'.repeat(16_385)],
])('names a purchaseToken that %s', async (_description, purchaseToken) => {
  const client = await createBillingClient(server);

  const response = await client.verifyPurchase('android', purchaseToken);

  expect(response.body.error).toEqual({
    code: 'invalid',
    message: expect.stringMatching(/^purchaseToken: /),
  });
});

it('reports a store that is not configured', async () => {
  const client = await createBillingClient(server);

  const response = await client.verifyPurchase('ios', 'token');

  expect(response).toMatchObject(buildErrorResponse(503, 'store_not_configured'));
});

it('fails a notification while the App Store is not configured, so that Apple resends it', async () => {
  const body = { signedPayload: 'payload' };

  expect((await server.sendRequest('POST', '/billing/apple-notifications', { body })).status).toBe(503);
});

it('ignores premium in a sign-up', async () => {
  const body = { email: 'buyer@example.com', password: TEST_PASSWORD, currency: 'USD', premium: true };

  expect((await server.sendRequest('POST', '/auth/signup', { body })).body.user.premium).toBe(false);
});

it('ignores premium in an account update', async () => {
  const { token } = await server.signUp();

  await server.sendRequest('PATCH', '/account', { token, body: { currency: 'EUR', premium: true } });

  expect((await server.sendRequest('GET', '/sync?since=0', { token })).body.user.premium).toBe(false);
});
