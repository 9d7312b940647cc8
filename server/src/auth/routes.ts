import { createRoute } from '@hono/zod-openapi';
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
import { logIn, signUp } from './credentials';
import { resetPassword, sendResetCode } from './passwordReset';
import {
  logInRequestSchema,
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  sessionSchema,
  signUpRequestSchema,
} from './schemas';
import { deleteSession, requireSession } from './sessions';

const signUpRoute = createRoute({
  method: 'post',
  path: '/auth/signup',
  operationId: 'signUp',
  tags: ['auth'],
  request: { body: describeJsonBody(signUpRequestSchema) },
  responses: {
    201: describeJsonResponse(sessionSchema, 'The new account and its first session.'),
    400: INVALID_RESPONSE,
    409: describeErrorResponse('`email_taken`: the address already has an account.'),
    429: RATE_LIMITED_RESPONSE,
  },
});

const logInRoute = createRoute({
  method: 'post',
  path: '/auth/login',
  operationId: 'logIn',
  tags: ['auth'],
  request: { body: describeJsonBody(logInRequestSchema) },
  responses: {
    200: describeJsonResponse(sessionSchema, 'A new session.'),
    400: INVALID_RESPONSE,
    401: describeErrorResponse('`invalid_credentials`: the address or the password is incorrect.'),
    429: RATE_LIMITED_RESPONSE,
  },
});

const requestPasswordResetRoute = createRoute({
  method: 'post',
  path: '/auth/reset-request',
  operationId: 'requestPasswordReset',
  tags: ['auth'],
  request: { body: describeJsonBody(passwordResetRequestSchema) },
  responses: {
    204: { description: 'A code is mailed if the address has an account.' },
    400: INVALID_RESPONSE,
    429: RATE_LIMITED_RESPONSE,
  },
});

const confirmPasswordResetRoute = createRoute({
  method: 'post',
  path: '/auth/reset-confirm',
  operationId: 'confirmPasswordReset',
  tags: ['auth'],
  request: { body: describeJsonBody(passwordResetConfirmationSchema) },
  responses: {
    204: { description: 'The password is changed and every session is ended.' },
    400: describeErrorResponse(
      '`invalid`, or `invalid_code`: the code is incorrect, expired or already used.',
    ),
    429: RATE_LIMITED_RESPONSE,
  },
});

const logOutRoute = createRoute({
  method: 'post',
  path: '/auth/logout',
  operationId: 'logOut',
  tags: ['auth'],
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The session is ended.' }, 401: UNAUTHORIZED_RESPONSE },
});

export function createAuthRoutes(services: Services): Router {
  const { backgroundTasks, database, mailer, rateLimiter, trustedProxyCount } = services;
  const router = createRouter();

  router.openapi(signUpRoute, async (context) => {
    const body = context.req.valid('json');
    await rateLimiter.consumeAttempt('signUp', getClientAddress(context, trustedProxyCount), body.email);
    return context.json(await signUp(database, body), 201);
  });

  router.openapi(logInRoute, async (context) => {
    const body = context.req.valid('json');
    await rateLimiter.consumeAttempt('logIn', getClientAddress(context, trustedProxyCount), body.email);
    return context.json(await logIn(database, body), 200);
  });

  router.openapi(requestPasswordResetRoute, async (context) => {
    const { email } = context.req.valid('json');
    const clientAddress = getClientAddress(context, trustedProxyCount);
    await rateLimiter.consumeAttempt('requestPasswordReset', clientAddress, email);
    // Not awaited: the duration or failure of SMTP would reveal that the account exists.
    backgroundTasks.trackTask(sendResetCode(database, mailer, email), context.var.logger);
    return context.body(null, 204);
  });

  router.openapi(confirmPasswordResetRoute, async (context) => {
    const body = context.req.valid('json');
    const clientAddress = getClientAddress(context, trustedProxyCount);
    await rateLimiter.consumeAttempt('confirmPasswordReset', clientAddress, body.email);
    await resetPassword(database, body);
    return context.body(null, 204);
  });

  router.openapi({ ...logOutRoute, middleware: requireSession(database) }, async (context) => {
    await deleteSession(database, context.var.tokenHash);
    return context.body(null, 204);
  });

  return router;
}
