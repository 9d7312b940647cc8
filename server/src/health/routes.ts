import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { describeErrorResponse, describeJsonResponse } from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import type { Services } from '../services';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  tags: ['health'],
  description: 'Also answers HEAD.',
  responses: {
    200: describeJsonResponse(healthSchema, 'The database answers.'),
    503: describeErrorResponse('`unavailable`: the database is unreachable.'),
  },
});

export function createHealthRoutes({ database }: Services): Router {
  const router = createRouter();
  router.openapi(healthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  });
  return router;
}
