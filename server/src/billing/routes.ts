import { createRoute, z } from '@hono/zod-openapi';
import { requireSession } from '../auth/sessions';
import { getClientAddress } from '../http/clientAddress';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  INVALID_RESPONSE,
  RATE_LIMITED_RESPONSE,
  UNAUTHORIZED_RESPONSE,
} from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import type { Services } from '../services';
import { applyRefundEvent, claimPurchase } from './entitlements';
import { BillingError } from './errors';
import { PLATFORMS, type Platform } from './types';

const MAX_PURCHASE_TOKEN_LENGTH = 16_384;
// A Play token becomes a URL path segment, where "." and ".." would change the path.
const PURCHASE_TOKEN_PATTERN = /^(?!\.)[!-~]+$/;

const verifyPurchaseRequestSchema = z
  .object({
    platform: z.enum(PLATFORMS),
    purchaseToken: z
      .string()
      .max(MAX_PURCHASE_TOKEN_LENGTH)
      .regex(PURCHASE_TOKEN_PATTERN, 'Expected a signed transaction or a Play purchase token'),
  })
  .openapi('VerifyPurchaseRequest');
const verifyPurchaseResponseSchema = z.object({ premium: z.boolean() }).openapi('VerifyPurchaseResponse');

const verifyPurchaseRoute = createRoute({
  method: 'post',
  path: '/billing/verify',
  operationId: 'verifyPurchase',
  tags: ['billing'],
  description: 'Verifies a new or restored purchase and makes the account premium. Safe to repeat.',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(verifyPurchaseRequestSchema) },
  responses: {
    200: describeJsonResponse(verifyPurchaseResponseSchema, 'The account is premium.'),
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    409: describeErrorResponse('`purchase_pending` or `purchase_owned_by_another_account`.'),
    422: describeErrorResponse('`purchase_invalid` or `purchase_refunded`.'),
    429: RATE_LIMITED_RESPONSE,
    503: describeErrorResponse('`store_unavailable` or `store_not_configured`: send the token again later.'),
  },
});

const appleNotificationRoute = createRoute({
  method: 'post',
  path: '/billing/apple-notifications',
  // Only Apple calls this route, so the app's generated client omits it.
  hide: true,
  request: { body: describeJsonBody(z.object({ signedPayload: z.string().max(65_536) })) },
  responses: { 200: { description: 'The notification is applied, or does not affect premium.' } },
});

function createNotConfiguredError(platform: Platform): BillingError {
  return new BillingError('store_not_configured', `No store is configured for platform ${platform}.`);
}

export function createBillingRoutes({ database, rateLimiter, stores, trustedProxyCount }: Services): Router {
  const router = createRouter();

  router.openapi({ ...verifyPurchaseRoute, middleware: requireSession(database) }, async (context) => {
    const { platform, purchaseToken } = context.req.valid('json');
    const store = stores[platform];
    if (!store) throw createNotConfiguredError(platform);

    const { user } = context.var;
    await rateLimiter.consumeAttempt(
      'verifyPurchase',
      getClientAddress(context, trustedProxyCount),
      user.email,
    );
    await claimPurchase(database, user.id, await store.verifyPurchase(purchaseToken));
    return context.json({ premium: true }, 200);
  });

  router.openapi(appleNotificationRoute, async (context) => {
    if (!stores.ios) throw createNotConfiguredError('ios');

    const refundEvent = await stores.ios.verifyNotification(context.req.valid('json').signedPayload);
    if (refundEvent) await applyRefundEvent(database, refundEvent);
    return context.body(null, 200);
  });

  return router;
}
