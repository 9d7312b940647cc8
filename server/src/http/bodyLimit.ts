import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors';

export function limitBodySize(maxByteCount: number): MiddlewareHandler {
  const createTooLargeError = (): ApiError =>
    new ApiError(413, 'too_large', `body: exceeds the limit of ${maxByteCount} bytes`);
  const limitChunkedBody = bodyLimit({
    maxSize: maxByteCount,
    onError: (context) => {
      // `bodyLimit` keeps its lock on the partly read body, so the rest cannot be discarded.
      context.header('Connection', 'close');
      throw createTooLargeError();
    },
  });

  // `bodyLimit` would open the body's stream even for a declared length. That is slow, and after an early
  // response, such as 401, the paused stream drops the connection's next request.
  return (context, next) => {
    const contentLength = context.req.header('Content-Length');
    if (contentLength === undefined) return limitChunkedBody(context, next);
    if (Number(contentLength) > maxByteCount) throw createTooLargeError();
    return next();
  };
}
