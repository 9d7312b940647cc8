// @peculiar/x509 throws on import unless this polyfill is loaded first.
import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';
import { BillingError } from './errors';

const ALGORITHM = 'ES256';
// Apple's root also issues developers' certificates. Only the App Store's chain has both extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

const certificateSchema = z.base64().transform((value) => parseCertificate(Buffer.from(value, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]) });
const signedDateSchema = z.object({ signedDate: z.number() });

type CertificateChain = [leaf: X509Certificate, intermediate: X509Certificate, root: X509Certificate];

/** `content` is DER or PEM. */
export function parseCertificate(content: Buffer): X509Certificate {
  return new X509Certificate(new Uint8Array(content));
}

function assertChain(condition: boolean, reason: string): void {
  if (!condition) throw new BillingError('purchase_invalid', `x5c: ${reason}.`);
}

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  if (certificate.issuer !== issuer.subject) return false;
  if (!issuer.getExtension(BasicConstraintsExtension)?.ca) return false;
  return certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true });
}

async function verifyChain(
  chain: CertificateChain,
  trustedRoot: X509Certificate,
  signedDate: Date,
): Promise<void> {
  // The chain's own root proves nothing, and differs from `trustedRoot` when reissued with the same key.
  const [leaf, intermediate] = chain;
  assertChain(
    await isIssuedBy(intermediate, trustedRoot),
    'the configured Apple root did not issue the intermediate',
  );
  assertChain(await isIssuedBy(leaf, intermediate), 'the intermediate did not issue the leaf');
  assertChain(
    Boolean(intermediate.getExtension(INTERMEDIATE_OID)),
    `the intermediate lacks ${INTERMEDIATE_OID}`,
  );
  assertChain(Boolean(leaf.getExtension(LEAF_OID)), `the leaf lacks ${LEAF_OID}`);
  // A device keeps its signed transaction past the leaf's expiry, so the current time does not apply.
  assertChain(
    [leaf, intermediate, trustedRoot].every(
      ({ notBefore, notAfter }) => notBefore <= signedDate && signedDate <= notAfter,
    ),
    'a certificate is not valid at signedDate',
  );
}

/** Returns the payload of a JWS that the App Store signed. Throws `purchase_invalid` for any other input. */
export async function verifyAppleSignature<Schema extends z.ZodType>(
  jws: string,
  trustedRoot: X509Certificate,
  payloadSchema: Schema,
): Promise<z.output<Schema>> {
  try {
    const { x5c: chain } = headerSchema.parse(decodeProtectedHeader(jws));
    const payload = decodeJwt(jws);
    await verifyChain(chain, trustedRoot, new Date(signedDateSchema.parse(payload).signedDate));

    const leafKey = await importX509(chain[0].toString('pem'), ALGORITHM);
    await compactVerify(jws, leafKey, { algorithms: [ALGORITHM] });
    return payloadSchema.parse(payload);
  } catch (error) {
    if (error instanceof BillingError) throw error;
    throw new BillingError(
      'purchase_invalid',
      'The JWS is malformed or its signature does not match.',
      error,
    );
  }
}
