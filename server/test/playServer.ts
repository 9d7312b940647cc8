import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { PRODUCT_CONFIG, PURCHASE_TIME, REFUND_TIME } from './billing';

const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ACCESS_TOKEN = 'test-access-token';
const VOIDED_PAGE_SIZE = 2;

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const SERVICE_ACCOUNT_KEY = {
  client_email: 'billing@example.com',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export function createPlayErrorResponse(status: number, reason: string) {
  return Response.json({ error: { code: status, errors: [{ reason }] } }, { status });
}

/** Starts a loopback mock of Google's token endpoint and the Play Developer API for the current test. */
export async function startPlayServer() {
  const purchasesByToken = new Map();
  const voidedPurchases = [];
  /** Set a handler to replace that endpoint's responses. */
  const overrides = { accessToken: undefined, api: undefined };
  const app = new Hono();

  app.post('/token', async (context) => {
    if (overrides.accessToken) return overrides.accessToken();
    const { assertion } = await context.req.parseBody();
    const { payload } = await jwtVerify(assertion, publicKey, { issuer: SERVICE_ACCOUNT_KEY.client_email });
    if (payload.scope !== OAUTH_SCOPE) return context.json({ error: 'invalid_scope' }, 400);
    return context.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3599 });
  });

  app.use(`${PURCHASES_PATH}/*`, bearerAuth({ token: ACCESS_TOKEN }), (_context, next) =>
    overrides.api ? overrides.api() : next(),
  );

  app.get(`${PURCHASES_PATH}/products/:productId/tokens/:token`, (context) => {
    const parameters = context.req.param();
    if (!purchasesByToken.has(parameters.token)) return createPlayErrorResponse(400, 'invalid');
    const { packageName, productId, ...purchase } = purchasesByToken.get(parameters.token);
    if (packageName !== parameters.packageName) {
      return createPlayErrorResponse(400, 'purchaseTokenDoesNotMatchPackageName');
    }
    if (productId !== parameters.productId) {
      return createPlayErrorResponse(400, 'purchaseTokenDoesNotMatchProductId');
    }
    return context.json(purchase);
  });

  app.get(`${PURCHASES_PATH}/voidedpurchases`, (context) => {
    if (voidedPurchases.length === 0) return context.json({});
    const startIndex = Number(context.req.query('token') ?? 0);
    const endIndex = startIndex + VOIDED_PAGE_SIZE;
    return context.json({
      voidedPurchases: voidedPurchases.slice(startIndex, endIndex),
      tokenPagination: endIndex < voidedPurchases.length ? { nextPageToken: String(endIndex) } : undefined,
    });
  });

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }
  onTestFinished(stopServer);

  return {
    overrides,
    stopServer,
    apiOptions: {
      clientEmail: SERVICE_ACCOUNT_KEY.client_email,
      privateKey: SERVICE_ACCOUNT_KEY.private_key,
      // google-auth-library hard-codes its token URL, so the origin of every request is replaced.
      fetchImplementation: (url: URL, init: RequestInit) =>
        fetch(`${origin}${url.pathname}${url.search}`, init),
    },
    /** Returns the purchase token. */
    addPurchase(fields = {}) {
      const purchaseToken = `${randomUUID()}.AO-J1O_test`;
      purchasesByToken.set(purchaseToken, {
        kind: 'androidpublisher#productPurchase',
        packageName: PRODUCT_CONFIG.applicationId,
        productId: PRODUCT_CONFIG.productId,
        purchaseState: 0,
        purchaseTimeMillis: String(PURCHASE_TIME),
        ...fields,
      });
      return purchaseToken;
    },
    voidPurchase(purchaseToken: string) {
      voidedPurchases.push({ purchaseToken, voidedTimeMillis: String(REFUND_TIME) });
    },
  };
}
