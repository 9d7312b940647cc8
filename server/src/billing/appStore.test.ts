import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildTransaction, createAppleSigner } from '../../test/appleSigner';
import { buildErrorResponse, createBillingClient, PRODUCT_CONFIG, REFUND_TIME } from '../../test/billing';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { createAppStore } from './appStore';

const database = await createTestDatabase();
const signer = await createAppleSigner();
const untrustedSigner = await createAppleSigner();

function createClient(trustedRoot = signer.rootCertificate, config = PRODUCT_CONFIG) {
  return createBillingClient(
    createTestServer(database, { stores: { ios: createAppStore(config, trustedRoot) } }),
  );
}

async function expectInvalidPurchase(purchaseToken, expectedReason, trustedRoot?) {
  const client = await createClient(trustedRoot);
  const response = await client.verifyPurchase('ios', purchaseToken);

  expect(response).toMatchObject(buildErrorResponse(422, 'purchase_invalid'));
  expect(response.body.error.message).toContain(expectedReason);
  expect(await client.isPremium()).toBe(false);
}

it('unlocks premium with a chain that was valid at signedDate', async () => {
  const client = await createClient();

  const response = await client.verifyPurchase('ios', await signer.signPayload(buildTransaction()));

  expect(response).toMatchObject({ status: 200, body: { premium: true } });
  expect(await client.isPremium()).toBe(true);
});

it('rejects a chain with the wrong root', async () => {
  await expectInvalidPurchase(await untrustedSigner.signPayload(buildTransaction()), 'configured Apple root');
});

it('rejects an intermediate that the trusted root did not issue', async () => {
  const x5c = [...untrustedSigner.x5c.slice(0, 2), signer.x5c[2]];
  const purchaseToken = await untrustedSigner.signPayload(buildTransaction(), { x5c });

  await expectInvalidPurchase(purchaseToken, 'did not issue the intermediate');
});

it('rejects a leaf that the intermediate did not issue', async () => {
  const x5c = [untrustedSigner.x5c[0], ...signer.x5c.slice(1)];
  const purchaseToken = await untrustedSigner.signPayload(buildTransaction(), { x5c });

  await expectInvalidPurchase(purchaseToken, 'did not issue the leaf');
});

it.each([0, 2, 4])('rejects a chain of %i certificates', async (certificateCount) => {
  const x5c = [...signer.x5c, signer.x5c[2]].slice(0, certificateCount);

  await expectInvalidPurchase(await signer.signPayload(buildTransaction(), { x5c }), 'malformed');
});

it.each([
  ['an intermediate without its OID', { intermediate: { oid: null } }, '100.6.2.1'],
  ['a leaf without its OID', { leaf: { oid: null } }, '100.6.11.1'],
  ['an intermediate that is not a CA', { intermediate: { isCa: false } }, 'did not issue the leaf'],
  ['a leaf that was not yet valid', { leaf: { notBefore: '2025-06-01' } }, 'signedDate'],
  ['a leaf that had expired', { leaf: { notAfter: '2025-01-01' } }, 'signedDate'],
  ['an intermediate that had expired', { intermediate: { notAfter: '2025-01-01' } }, 'signedDate'],
  ['a root that had expired', { root: { notAfter: '2025-01-01' } }, 'signedDate'],
])('rejects %s', async (_description, overrides, expectedReason) => {
  const { signPayload, rootCertificate } = await createAppleSigner(overrides);

  await expectInvalidPurchase(await signPayload(buildTransaction()), expectedReason, rootCertificate);
});

it('rejects an algorithm other than ES256', async () => {
  const { signPayload, rootCertificate } = await createAppleSigner({ leaf: { namedCurve: 'P-384' } });
  const purchaseToken = await signPayload(buildTransaction(), { alg: 'ES384' });

  await expectInvalidPurchase(purchaseToken, 'signature', rootCertificate);
});

it('rejects an altered payload', async () => {
  const [header, , signature] = (await signer.signPayload(buildTransaction({ productId: 'tip' }))).split('.');
  const payload = Buffer.from(JSON.stringify(buildTransaction())).toString('base64url');

  await expectInvalidPurchase(`${header}.${payload}.${signature}`, 'signature');
});

it.each([
  ['the wrong app', { bundleId: 'com.example.other' }, 'bundleId'],
  ['the wrong product', { productId: 'tip' }, 'productId'],
  ['the sandbox', { environment: 'Sandbox' }, 'sandbox'],
])('rejects a transaction for %s', async (_description, fields, expectedReason) => {
  await expectInvalidPurchase(await signer.signPayload(buildTransaction(fields)), expectedReason);
});

it('rejects a fake receipt', async () => {
  await expectInvalidPurchase(`fake-receipt:${randomUUID()}`, 'malformed');
});

it('rejects a transaction with a revocationDate', async () => {
  const client = await createClient();
  const purchaseToken = await signer.signPayload(buildTransaction({ revocationDate: REFUND_TIME }));

  const response = await client.verifyPurchase('ios', purchaseToken);

  expect(response).toMatchObject(buildErrorResponse(422, 'purchase_refunded'));
  expect(await client.isPremium()).toBe(false);
});

it('accepts a sandbox transaction when the sandbox is an accepted environment', async () => {
  const config = { ...PRODUCT_CONFIG, acceptedEnvironments: ['production', 'sandbox'] };
  const client = await createClient(signer.rootCertificate, config);

  await client.verifyPurchase('ios', await signer.signPayload(buildTransaction({ environment: 'Sandbox' })));

  expect(await client.isPremium()).toBe(true);
});
