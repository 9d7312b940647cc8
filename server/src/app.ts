import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { createAccountRoutes } from './account/routes';
import { createAuthRoutes } from './auth/routes';
import { createBillingRoutes } from './billing/routes';
import { createChatRoutes } from './chat/routes';
import { createHealthRoutes } from './health/routes';
import { limitBodySize } from './http/bodyLimit';
import { handleError } from './http/errorHandler';
import { logRequests } from './http/requestLogging';
import { createRouter, type Router } from './http/router';
import { disableCaching, setSecurityHeaders } from './http/securityHeaders';
import { createPageRoutes } from './pages/routes';
import { createPhotoRoutes } from './photos/routes';
import type { Services } from './services';
import { createSyncRoutes } from './sync/routes';

const MAX_BODY_BYTES = 4 * 1024 * 1024;
const MAX_CREDENTIALS_BODY_BYTES = 16 * 1024;

export function createApp(services: Services): Router {
  const app = createRouter();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });

  app.use(logRequests(services.logger), setSecurityHeaders, disableCaching);
  app.on('POST', ['/auth/*', '/delete-account'], limitBodySize(MAX_CREDENTIALS_BODY_BYTES));
  // The upload route sets its own, higher limit.
  app.on(['POST', 'PUT', 'PATCH'], '*', except('/photos/*', limitBodySize(MAX_BODY_BYTES)));
  // Responses to the other methods are too small to gain from compression.
  app.get('*', compress());

  app.route('/', createAuthRoutes(services));
  app.route('/', createAccountRoutes(services));
  app.route('/', createSyncRoutes(services));
  app.route('/', createPhotoRoutes(services));
  app.route('/', createChatRoutes(services));
  app.route('/', createBillingRoutes(services));
  app.route('/', createHealthRoutes(services));
  app.route('/', createPageRoutes(services));

  app.notFound((context) =>
    context.json({ error: { code: 'not_found', message: 'No route matches this method and path.' } }, 404),
  );
  app.onError(handleError);
  return app;
}
