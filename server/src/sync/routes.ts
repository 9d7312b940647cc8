import { createRoute } from '@hono/zod-openapi';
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
import type { Services } from '../services';
import { ENTITIES } from './entities';
import { pullChanges } from './pull';
import { pushEdits } from './push';
import {
  editSchema,
  pullQuerySchema,
  pushRequestSchema,
  pushResponseSchema,
  syncPageSchema,
} from './schemas';

const pullChangesRoute = createRoute({
  method: 'get',
  path: '/sync',
  operationId: 'pullChanges',
  tags: ['sync'],
  summary: 'Read the records that changed after a cursor',
  security: BEARER_SECURITY,
  request: { query: pullQuerySchema },
  responses: {
    200: describeJsonResponse(syncPageSchema, 'One page of changes, deleted records included.'),
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
  },
});

const pushEditsRoute = createRoute({
  method: 'post',
  path: '/sync',
  operationId: 'pushEdits',
  tags: ['sync'],
  summary: 'Apply queued edits in order',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: {
    200: describeJsonResponse(pushResponseSchema, 'Every edit that is not listed was accepted.'),
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    413: describeErrorResponse('`too_large`: the body exceeds 4 MB.'),
  },
});

export function createSyncRoutes({ database }: Services): Router {
  const router = createRouter();
  const middleware = requireSession(database);

  // No route validates with these schemas directly, so the generator would not find them.
  router.openAPIRegistry.register('Edit', editSchema);
  for (const { componentName, fieldsSchema } of Object.values(ENTITIES)) {
    router.openAPIRegistry.register(`${componentName}Fields`, fieldsSchema);
  }

  router.openapi({ ...pullChangesRoute, middleware }, async (context) => {
    const { since } = context.req.valid('query');
    const page = await pullChanges(database, context.var.user.id, since);
    // `no-transform` disables compression. An empty page fits one packet, and gzip would double its cost.
    if (page.cursor === since) context.header('Cache-Control', 'no-transform', { append: true });
    return context.json(page, 200);
  });

  router.openapi({ ...pushEditsRoute, middleware }, async (context) => {
    const rejectedEdits = await pushEdits(database, context.var.user.id, context.req.valid('json').edits);
    return context.json({ rejectedEdits }, 200);
  });

  return router;
}
