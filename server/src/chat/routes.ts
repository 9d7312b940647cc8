import { createRoute } from '@hono/zod-openapi';
import { requireSession } from '../auth/sessions';
import { ApiError } from '../http/errors';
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
import { setAbortSignals } from './abortSignals';
import { answerMessage } from './answerMessage';
import { AssistantError } from './assistant';
import { reportReply } from './reports';
import { chatReplySchema, chatRequestSchema, replyReportSchema } from './schemas';

const sendChatMessageRoute = createRoute({
  method: 'post',
  path: '/chat',
  operationId: 'sendChatMessage',
  tags: ['chat'],
  summary: 'Ask the assistant',
  description:
    'Only a new reply counts towards the monthly usage. Repeating a `messageId` returns its stored reply.',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(chatRequestSchema) },
  responses: {
    200: describeJsonResponse(chatReplySchema, 'The reply. `suggestedTasks` is null rather than empty.'),
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    402: describeErrorResponse("`limit_reached`: this month's free messages are used."),
    409: describeErrorResponse('`currency_changed`: the currency changed during the request. Retryable.'),
    503: describeErrorResponse('`assistant_unavailable`: the model gave no usable reply. Retryable.'),
    504: describeErrorResponse('`assistant_timeout`: the model did not reply in time. Retryable.'),
  },
});

const reportReplyRoute = createRoute({
  method: 'post',
  path: '/chat/reports',
  operationId: 'reportReply',
  tags: ['chat'],
  summary: 'Report an offensive or unsafe reply',
  description: 'Stores a copy of the reply for the operator. Safe to repeat.',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(replyReportSchema) },
  responses: {
    204: { description: 'The report is stored.' },
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    404: describeErrorResponse('`not_found`: the account has no assistant message with this id.'),
  },
});

export function createChatRoutes(services: Services): Router {
  const router = createRouter();
  const route = createRoute({
    ...sendChatMessageRoute,
    middleware: [setAbortSignals(services.assistantTimeoutMs), requireSession(services.database)] as const,
  });

  router.openapi(route, async (context) => {
    const { disconnectSignal, timeoutSignal, user, logger } = context.var;
    const signal = AbortSignal.any([disconnectSignal, timeoutSignal]);
    try {
      const reply = await answerMessage(services, user, context.req.valid('json'), signal);
      return context.json(reply, 200);
    } catch (error) {
      // Nobody receives this response. Its status keeps disconnects out of the error log.
      if (disconnectSignal.aborted) throw new ApiError(408, 'disconnected', 'The client disconnected.');
      if (timeoutSignal.aborted) {
        throw new ApiError(504, 'assistant_timeout', `No reply within ${services.assistantTimeoutMs} ms.`);
      }
      if (!(error instanceof AssistantError)) throw error;
      logger.warn({ error }, 'Assistant failed');
      throw new ApiError(503, 'assistant_unavailable', 'The assistant gave no usable reply.');
    }
  });

  router.openapi({ ...reportReplyRoute, middleware: requireSession(services.database) }, async (context) => {
    await reportReply(services.database, context.var.user.id, context.req.valid('json').replyId);
    return context.body(null, 204);
  });

  return router;
}
