import { expect, it } from 'vitest';
import { buildTransaction, createAppleSigner } from '../../test/appleSigner';
import { SERVICE_ACCOUNT_KEY } from '../../test/playServer';
import { writeTemporaryFile } from '../../test/temporaryFile';
import { parseEnv } from '../env';
import { billingEnvSchema, createStores } from './config';

const signer = await createAppleSigner();

const parseBillingEnv = (env) => parseEnv(billingEnvSchema, env);

it('accepts only production purchases by default', () => {
  expect(parseBillingEnv({}).PURCHASE_ENVIRONMENTS).toEqual(['production']);
});

it('parses a list of environments', () => {
  const env = parseBillingEnv({ PURCHASE_ENVIRONMENTS: 'Production, Sandbox' });

  expect(env.PURCHASE_ENVIRONMENTS).toEqual(['production', 'sandbox']);
});

it('rejects an unknown environment', () => {
  expect(() => parseBillingEnv({ PURCHASE_ENVIRONMENTS: 'test' })).toThrow('PURCHASE_ENVIRONMENTS: Expected');
});

it.each([
  ['DER', Buffer.from(signer.rootCertificate.rawData)],
  ['PEM', signer.rootCertificate.toString('pem')],
])('trusts a root certificate in %s', async (_encoding, content) => {
  const { ios } = createStores(parseBillingEnv({ APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(content) }));
  const purchaseToken = await signer.signPayload(buildTransaction({ originalTransactionId: '1' }));

  expect(await ios.verifyPurchase(purchaseToken)).toMatchObject({ reference: 'ios:Production:1' });
});

it('creates only the store that has credentials', () => {
  const keyPath = writeTemporaryFile(JSON.stringify(SERVICE_ACCOUNT_KEY));

  const stores = createStores(parseBillingEnv({ GOOGLE_SERVICE_ACCOUNT_FILE: keyPath }));

  expect(stores).toEqual({ ios: undefined, android: expect.any(Object) });
});

it.each([
  ['APPLE_ROOT_CERTIFICATE_FILE', '<html>Not found</html>'],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', JSON.stringify({ ...SERVICE_ACCOUNT_KEY, private_key: 'truncated' })],
])('names %s when its content is invalid', (name, content) => {
  expect(() => parseBillingEnv({ [name]: writeTemporaryFile(content) })).toThrow(
    `${name}: Expected the path`,
  );
});
