import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors';

export function limitBodySize(maxByteCount: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxByteCount,
    onError: (context) => {
      // `bodyLimit` keeps its lock on a partly read chunked body, so the rest cannot be discarded.
      if (context.req.raw.bodyUsed) context.header('Connection', 'close');
      throw new ApiError(413, 'too_large', `body: exceeds the limit of ${maxByteCount} bytes`);
    },
  });
}

/**
 * `bodyLimit` opens the body's stream, which pauses the socket while nothing reads it. After an early
 * response, such as 401 or 413, the connection's next request would then be dropped.
 */
export const discardUnreadBody: MiddlewareHandler = async (context, next) => {
  await next();
  const { body, bodyUsed } = context.req.raw;
  // Not awaited. It rejects when the client or the Node adapter's drain timeout closes the connection.
  if (!bodyUsed) body?.pipeTo(new WritableStream()).catch(() => undefined);
};
