import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildErrorResponse, createBillingClient } from '../test/billing';
import { createTestDatabase } from '../test/database';
import { createTestServer } from '../test/server';

const server = createTestServer(await createTestDatabase());
const RECEIPT_ID = '0b9f6f0e-5f0a-4c57-9a59-3f1d2c7e8a41';

it.each(['ios', 'android'])('accepts a fake receipt on %s', async (platform) => {
  const client = await createBillingClient(server);

  await client.verifyPurchase(platform, `fake-receipt:${randomUUID()}`);

  expect(await client.isPremium()).toBe(true);
});

it.each([RECEIPT_ID, 'fake-receipt:1', `fake-receipt:${RECEIPT_ID}0`, `a-fake-receipt:${RECEIPT_ID}`])(
  'rejects %s',
  async (purchaseToken) => {
    const client = await createBillingClient(server);

    const response = await client.verifyPurchase('ios', purchaseToken);

    expect(response).toMatchObject(buildErrorResponse(422, 'purchase_invalid'));
  },
);
