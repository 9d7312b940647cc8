import { bodyLimit } from 'hono/body-limit';
import { handleError } from './http/errorHandler';
import { ApiError } from './http/errors';
import { logRequests } from './http/requestLogging';
import { createRouter, type Router } from './http/router';
import type { Services } from './services';
import { createSyncRoutes } from './sync/routes';

export function createApp(services: Services): Router {
  const app = createRouter();
  app.use(logRequests(services.logger));
  app.use(
    bodyLimit({
      maxSize: 4 * 1024 * 1024,
      onError: () => {
        throw new ApiError(413, 'too_large', 'body: exceeds the limit of 4 MB');
      },
    }),
  );
  app.route('/', createSyncRoutes(services));
  app.onError(handleError);
  return app;
}
