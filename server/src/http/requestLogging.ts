import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import type { AppEnv } from './router';

/** Logs the route pattern instead of the URL, and no header or body, so no client input is logged. */
export function logRequests(rootLogger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    const logger = rootLogger.child({ requestId });
    context.set('logger', logger);
    context.header('X-Request-Id', requestId);

    await next();

    const entry = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    };
    if (entry.status >= 500) logger.error({ ...entry, error: context.error }, 'Request failed');
    else logger.info(entry, 'Request completed');
  };
}
