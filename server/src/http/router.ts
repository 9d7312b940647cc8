import { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import { ApiError, formatValidationError } from './errors';

export interface AppEnv {
  Variables: {
    /** Adds the request id to each entry. */
    logger: Logger;
  };
}

export type Router = OpenAPIHono<AppEnv>;

/** A request that fails its route's schema gets 400 `invalid`, with the field in the message. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError(400, 'invalid', formatValidationError(result.error));
    },
  });
}
