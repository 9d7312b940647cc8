import { describe, expect, it } from 'vitest';
import { buildTransaction, createAppleSigner } from '../../test/appleSigner';
import { buildErrorResponse, createBillingClient, PRODUCT_CONFIG, REFUND_TIME } from '../../test/billing';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildCreate, createSyncFixture } from '../../test/sync';
import { purchaseRefunds } from '../db/purchases';
import { createAppStore } from './appStore';

const database = await createTestDatabase();
const signer = await createAppleSigner();
const server = createTestServer(database, {
  stores: { ios: createAppStore(PRODUCT_CONFIG, signer.rootCertificate) },
});

const OWNED_RESPONSE = buildErrorResponse(409, 'purchase_owned_by_another_account');
const REFUNDED_RESPONSE = buildErrorResponse(422, 'purchase_refunded');

async function sendTransaction(client, transaction) {
  return client.verifyPurchase('ios', await signer.signPayload(transaction));
}

function postSignedPayload(signedPayload) {
  return server.sendRequest('POST', '/billing/apple-notifications', { body: { signedPayload } });
}

async function sendNotification(notificationType, transaction, signedDate?) {
  const signedPayload = await signer.signNotification(notificationType, transaction, signedDate);
  expect((await postSignedPayload(signedPayload)).status).toBe(200);
}

async function createPurchaseFixture() {
  const owner = await createBillingClient(server);
  const transaction = buildTransaction({ appAccountToken: owner.user.id });
  expect((await sendTransaction(owner, transaction)).status).toBe(200);
  return { owner, transaction, otherClient: await createBillingClient(server) };
}

describe('ownership', () => {
  it('accepts the same purchase again from its owner', async () => {
    const { owner, transaction } = await createPurchaseFixture();

    expect((await sendTransaction(owner, transaction)).body).toEqual({ premium: true });
  });

  it("rejects another account's purchase, also under a new transactionId", async () => {
    const { transaction, otherClient } = await createPurchaseFixture();
    const restoredTransaction = { ...transaction, transactionId: '2', appAccountToken: otherClient.user.id };

    expect(await sendTransaction(otherClient, restoredTransaction)).toMatchObject(OWNED_RESPONSE);
    expect(await otherClient.isPremium()).toBe(false);
  });

  it('reserves an unverified purchase for its buyer', async () => {
    const buyer = await createBillingClient(server);
    const otherClient = await createBillingClient(server);
    const transaction = buildTransaction({ appAccountToken: buyer.user.id });

    expect(await sendTransaction(otherClient, transaction)).toMatchObject(OWNED_RESPONSE);
  });

  it('unlocks one account under parallel requests', async () => {
    const clients = await Promise.all(Array.from({ length: 8 }, () => createBillingClient(server)));
    const transaction = buildTransaction();

    const responses = await Promise.all(clients.map((client) => sendTransaction(client, transaction)));

    const premiumFlags = await Promise.all(clients.map((client) => client.isPremium()));
    expect(premiumFlags.filter(Boolean)).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(7);
  });

  it('restores a purchase to a new account after its owner is deleted', async () => {
    const { owner, transaction, otherClient } = await createPurchaseFixture();
    await owner.deleteAccount();

    await sendTransaction(otherClient, transaction);

    expect(await otherClient.isPremium()).toBe(true);
  });

  it.each([
    ['an invalid', { productId: 'tip' }],
    ['a refunded', { revocationDate: REFUND_TIME }],
  ])('keeps premium after %s second purchase', async (_description, fields) => {
    const { owner } = await createPurchaseFixture();

    expect((await sendTransaction(owner, buildTransaction(fields))).status).toBe(422);
    expect(await owner.isPremium()).toBe(true);
  });
});

describe('refunds', () => {
  const refund = { type: 'REFUND', time: REFUND_TIME };
  const reversal = { type: 'REFUND_REVERSED', time: REFUND_TIME + 1000 };
  const secondRefund = { type: 'REFUND', time: REFUND_TIME + 2000 };

  it.each([
    [false, 'a refund', [refund]],
    [false, 'a Family Sharing revocation', [{ type: 'REVOKE' }]],
    [true, 'a declined refund', [{ type: 'REFUND_DECLINED' }]],
    [false, 'a repeated refund', [refund, refund]],
    [true, 'a reversed refund', [refund, reversal]],
    [true, 'a reversal that arrives before its refund', [reversal, refund]],
    [true, 'a refund resent after its reversal', [refund, reversal, refund]],
    [false, 'a second refund', [refund, reversal, secondRefund]],
    [false, 'a second refund that arrives first', [secondRefund, refund, reversal]],
  ])('has premium %s after %s', async (expectedPremium, _description, notifications) => {
    const { owner, transaction } = await createPurchaseFixture();

    for (const { type, time } of notifications) await sendNotification(type, transaction, time);

    expect(await owner.isPremium()).toBe(expectedPremium);
  });

  it('rejects the transaction that was signed before the refund', async () => {
    const { owner, transaction } = await createPurchaseFixture();
    await sendNotification('REFUND', transaction);

    expect(await sendTransaction(owner, transaction)).toMatchObject(REFUNDED_RESPONSE);
    expect(await owner.isPremium()).toBe(false);
  });

  it('rejects a refunded purchase after its owner is deleted', async () => {
    const { owner, transaction, otherClient } = await createPurchaseFixture();
    await sendNotification('REFUND', transaction);
    await owner.deleteAccount();

    expect(await sendTransaction(otherClient, transaction)).toMatchObject(REFUNDED_RESPONSE);
  });

  it('rejects a purchase whose refund arrived first', async () => {
    const client = await createBillingClient(server);
    const transaction = buildTransaction();
    await sendNotification('REFUND', transaction);

    expect(await sendTransaction(client, transaction)).toMatchObject(REFUNDED_RESPONSE);
  });

  it('stores neither the user id nor the transaction id with a refund', async () => {
    const { owner, transaction } = await createPurchaseFixture();
    await sendNotification('REFUND', transaction);

    const storedText = JSON.stringify(await database.select().from(purchaseRefunds));

    expect(storedText).not.toContain(owner.user.id);
    expect(storedText).not.toContain(transaction.originalTransactionId);
  });

  it('ends premium when the transaction itself shows the refund', async () => {
    const { owner, transaction } = await createPurchaseFixture();

    await sendTransaction(owner, { ...transaction, revocationDate: REFUND_TIME });

    expect(await owner.isPremium()).toBe(false);
  });

  it('keeps premium while another purchase is active', async () => {
    const { owner, transaction } = await createPurchaseFixture();
    await sendTransaction(owner, buildTransaction());

    await sendNotification('REFUND', transaction);

    expect(await owner.isPremium()).toBe(true);
  });

  it('ends premium when purchases and their refunds arrive in parallel', async () => {
    const client = await createBillingClient(server);
    const transactions = Array.from({ length: 5 }, () => buildTransaction());

    await Promise.all([
      ...transactions.map((transaction) => sendTransaction(client, transaction)),
      ...transactions.map((transaction) => sendNotification('REFUND', transaction)),
    ]);

    expect(await client.isPremium()).toBe(false);
  });

  it('accepts a repurchase under the refunded originalTransactionId', async () => {
    const { owner, transaction } = await createPurchaseFixture();
    await sendNotification('REFUND', transaction);

    await sendTransaction(owner, { ...transaction, transactionId: '2', purchaseDate: REFUND_TIME + 1000 });

    expect(await owner.isPremium()).toBe(true);
  });

  it('deletes no record that is over the free limit', async () => {
    const { client } = await createSyncFixture(server);
    const transaction = buildTransaction();
    const body = { platform: 'ios', purchaseToken: await signer.signPayload(transaction) };
    await server.sendRequest('POST', '/billing/verify', { token: client.token, body });
    expect(await client.pushEdits(buildCreate('home'))).toEqual([]);
    const { records } = await client.pullPage();

    await sendNotification('REFUND', transaction);

    expect(await client.pullPage()).toMatchObject({ user: { premium: false }, records });
  });

  it('rejects a notification with the wrong root', async () => {
    const { owner, transaction } = await createPurchaseFixture();
    const untrustedSigner = await createAppleSigner();

    const response = await postSignedPayload(await untrustedSigner.signNotification('REFUND', transaction));

    expect(response.status).toBe(422);
    expect(await owner.isPremium()).toBe(true);
  });

  it('acknowledges a TEST notification, which has no transaction', async () => {
    const signedPayload = await signer.signPayload({
      notificationType: 'TEST',
      signedDate: REFUND_TIME,
      data: {},
    });

    expect((await postSignedPayload(signedPayload)).status).toBe(200);
  });
});
