import { createRoute, z } from '@hono/zod-openapi';
import { requireSession } from '../auth/sessions';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  INVALID_RESPONSE,
  UNAUTHORIZED_RESPONSE,
} from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { currencySchema } from '../money/currency';
import type { Services } from '../services';
import { changeCurrency } from './changeCurrency';
import { deleteAccount } from './deleteAccount';
import { userSchema } from './user';

const updateAccountRequestSchema = z.object({ currency: currencySchema }).openapi('UpdateAccountRequest');
const updateAccountResponseSchema = z.object({ user: userSchema }).openapi('UpdateAccountResponse');

const updateAccountRoute = createRoute({
  method: 'patch',
  path: '/account',
  operationId: 'updateAccount',
  tags: ['account'],
  description:
    'Changes the currency. If the ISO 4217 exponent changes, amounts are rescaled and other sessions end.',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(updateAccountRequestSchema) },
  responses: {
    200: describeJsonResponse(updateAccountResponseSchema, 'The updated user.'),
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    409: describeErrorResponse('`amount_too_large`: a rescaled amount would exceed the maximum.'),
  },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  tags: ['account'],
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The account and all its data are erased.' }, 401: UNAUTHORIZED_RESPONSE },
});

export function createAccountRoutes({ database }: Services): Router {
  const router = createRouter();
  const middleware = requireSession(database);

  router.openapi({ ...updateAccountRoute, middleware }, async (context) => {
    const user = await changeCurrency(database, {
      userId: context.var.user.id,
      currency: context.req.valid('json').currency,
      currentTokenHash: context.var.tokenHash,
    });
    return context.json({ user }, 200);
  });

  router.openapi({ ...deleteAccountRoute, middleware }, async (context) => {
    await deleteAccount(database, context.var.user);
    return context.body(null, 204);
  });

  return router;
}
