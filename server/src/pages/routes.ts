import { deleteAccount } from '../account/deleteAccount';
import { verifyCredentials } from '../auth/credentials';
import { logInRequestSchema } from '../auth/schemas';
import { getClientAddress } from '../http/clientAddress';
import { convertToApiError } from '../http/errorHandler';
import { ApiError, formatValidationError } from '../http/errors';
import { createRouter, type Router } from '../http/router';
import type { Services } from '../services';
import { renderAccountDeletedPage, renderDeleteAccountForm } from './deleteAccountPage';
import { STYLESHEET } from './layout';
import { renderPrivacyPage } from './privacyPage';

/** The HTML pages that the app stores require. They are not part of the OpenAPI document. */
export function createPageRoutes({
  database,
  rateLimiter,
  supportEmail,
  trustedProxyCount,
}: Services): Router {
  const router = createRouter();

  router.get('/pages.css', (context) => context.body(STYLESHEET, 200, { 'Content-Type': 'text/css' }));
  router.get('/privacy', (context) => context.html(renderPrivacyPage(supportEmail)));
  router.get('/delete-account', (context) => context.html(renderDeleteAccountForm()));

  router.post('/delete-account', async (context) => {
    const form = new URLSearchParams(await context.req.text());
    const { data: credentials, error } = logInRequestSchema.safeParse(Object.fromEntries(form));
    if (error) throw new ApiError(400, 'invalid', formatValidationError(error));

    // Shares the sign-in counters, so the form allows no additional password guesses.
    await rateLimiter.consumeAttempt(
      'logIn',
      getClientAddress(context, trustedProxyCount),
      credentials.email,
    );
    await deleteAccount(database, await verifyCredentials(database, credentials));
    return context.html(renderAccountDeletedPage());
  });

  router.onError(async (error, context) => {
    const { status, code, headers } = convertToApiError(error);
    const email = new URLSearchParams(await context.req.text()).get('email') ?? '';
    return context.html(renderDeleteAccountForm(email, code), status, headers);
  });

  return router;
}
