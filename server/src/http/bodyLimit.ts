import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors';

export function limitBodySize(maxByteCount: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxByteCount,
    onError: () => {
      throw new ApiError(413, 'too_large', `body: exceeds the limit of ${maxByteCount} bytes`);
    },
  });
}
