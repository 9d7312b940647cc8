import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { buildErrorResponse, createBillingClient, PRODUCT_CONFIG } from '../../test/billing';
import { createTestDatabase } from '../../test/database';
import { startPlayServer } from '../../test/playServer';
import { createTestServer } from '../../test/server';
import { createPlayApi } from '../billing/playApi';
import { createPlayStore } from '../billing/playStore';
import { rateLimitCounters, resetCodes, sessions } from '../db/accounts';
import { createLogger } from '../logger';
import { runMaintenanceJobs } from './jobs';

const DAY_MS = 24 * 60 * 60 * 1000;
const database = await createTestDatabase();

async function createMaintenanceFixture() {
  const playServer = await startPlayServer();
  const android = createPlayStore(PRODUCT_CONFIG, createPlayApi(playServer.apiOptions));
  const server = createTestServer(database, { stores: { android } });

  async function createBuyer() {
    const client = await createBillingClient(server);
    const purchaseToken = playServer.addPurchase();
    expect((await client.verifyPurchase('android', purchaseToken)).status).toBe(200);
    return { ...client, purchaseToken };
  }

  const runJobs = () => runMaintenanceJobs(database, createLogger('silent'), android);
  return { playServer, server, createBuyer, runJobs };
}

it('succeeds when Play has no voided purchase', async () => {
  const { runJobs } = await createMaintenanceFixture();

  expect(await runJobs()).toEqual([]);
});

it('ends premium for the voided purchases on every page', async () => {
  const { playServer, createBuyer, runJobs } = await createMaintenanceFixture();
  const buyers = await Promise.all(Array.from({ length: 6 }, createBuyer));
  for (const buyer of buyers.slice(1)) playServer.voidPurchase(buyer.purchaseToken);

  await runJobs();

  const premiumFlags = await Promise.all(buyers.map((buyer) => buyer.isPremium()));
  expect(premiumFlags).toEqual([true, false, false, false, false, false]);
});

it('rejects a voided purchase that Play still reports as purchased', async () => {
  const { playServer, createBuyer, runJobs } = await createMaintenanceFixture();
  const buyer = await createBuyer();
  playServer.voidPurchase(buyer.purchaseToken);
  await runJobs();

  const response = await buyer.verifyPurchase('android', buyer.purchaseToken);

  expect(response).toMatchObject(buildErrorResponse(422, 'purchase_refunded'));
});

it.each([
  ['keeps', 179, 1],
  ['deletes', 181, 0],
])('%s a session that is idle for %i days', async (_action, idleDayCount, expectedCount) => {
  const { server, runJobs } = await createMaintenanceFixture();
  const isUserSession = eq(sessions.userId, (await server.signUp()).user.id);
  const lastUsedAt = new Date(Date.now() - idleDayCount * DAY_MS);
  await database.update(sessions).set({ lastUsedAt }).where(isUserSession);

  await runJobs();

  expect(await database.$count(sessions, isUserSession)).toBe(expectedCount);
});

it.each([
  ['keeps a valid', DAY_MS, 1],
  ['deletes an expired', -DAY_MS, 0],
])('%s reset code', async (_description, remainingMs, expectedCount) => {
  const { server, runJobs } = await createMaintenanceFixture();
  const { user } = await server.signUp();
  const expiresAt = new Date(Date.now() + remainingMs);
  await database.insert(resetCodes).values({ userId: user.id, codeHash: 'hash', expiresAt });

  await runJobs();

  expect(await database.$count(resetCodes, eq(resetCodes.userId, user.id))).toBe(expectedCount);
});

it('deletes only the expired rate-limit counters', async () => {
  const { runJobs } = await createMaintenanceFixture();
  await database.delete(rateLimitCounters);
  await database.insert(rateLimitCounters).values([
    { key: 'expired', expire: Date.now() - DAY_MS },
    { key: 'current', expire: Date.now() + DAY_MS },
  ]);

  await runJobs();

  expect(await database.select().from(rateLimitCounters)).toMatchObject([{ key: 'current' }]);
});

it('runs the other jobs when Play is unreachable', async () => {
  const { playServer, runJobs } = await createMaintenanceFixture();
  await database.insert(rateLimitCounters).values({ key: 'stale', expire: 0 });
  playServer.stopServer();

  expect(await runJobs()).toEqual(['applyPlayRefunds']);
  expect(await database.$count(rateLimitCounters, eq(rateLimitCounters.key, 'stale'))).toBe(0);
});
