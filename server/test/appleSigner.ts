import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';
import { PRODUCT_CONFIG, PURCHASE_TIME, REFUND_TIME } from './billing';

const DER_NULL = new Uint8Array([0x05, 0x00]);

async function createCertificate(
  { subject, namedCurve, isCa, oid, notBefore = '2024-01-01', notAfter = '2026-01-01' },
  issuer?,
) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(notBefore),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [new BasicConstraintsExtension(isCa), ...(oid ? [new Extension(oid, false, DER_NULL)] : [])],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain shaped like Apple's. `overrides` changes its `root`, `intermediate` or `leaf`. */
export async function createAppleSigner(overrides = {}) {
  const root = await createCertificate({
    subject: 'CN=Test Root',
    namedCurve: 'P-384',
    isCa: true,
    ...overrides.root,
  });
  const intermediate = await createCertificate(
    {
      subject: 'CN=Test Intermediate',
      namedCurve: 'P-384',
      isCa: true,
      oid: '1.2.840.113635.100.6.2.1',
      ...overrides.intermediate,
    },
    root,
  );
  const leaf = await createCertificate(
    {
      subject: 'CN=Test Leaf',
      namedCurve: 'P-256',
      isCa: false,
      oid: '1.2.840.113635.100.6.11.1',
      ...overrides.leaf,
    },
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(payload: object, header = {}) {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.privateKey);
  }

  async function signNotification(notificationType: string, transaction, signedDate = REFUND_TIME) {
    const revocationDate = ['REFUND', 'REVOKE'].includes(notificationType) ? signedDate : undefined;
    const { bundleId, environment } = transaction;
    const signedTransactionInfo = await signPayload({ ...transaction, signedDate, revocationDate });
    return signPayload({
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate,
      data: { bundleId, environment, signedTransactionInfo },
    });
  }

  return { rootCertificate: root.certificate, x5c, signPayload, signNotification };
}

export function buildTransaction(fields = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: PRODUCT_CONFIG.applicationId,
    productId: PRODUCT_CONFIG.productId,
    type: 'Non-Consumable',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    purchaseDate: PURCHASE_TIME,
    signedDate: PURCHASE_TIME,
    ...fields,
  };
}
