import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isConnectionError } from '../db/connectionErrors';
import { ApiError } from './errors';
import type { AppEnv } from './router';

const DATABASE_RETRY_AFTER_SECONDS = 5;

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalid', `body: ${error.message}`);
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'unavailable', 'The database is unavailable.', {
      'Retry-After': String(DATABASE_RETRY_AFTER_SECONDS),
    });
  }
  return new ApiError(500, 'internal', 'Internal server error.');
}

export function handleError(error: Error, context: Context<AppEnv>): Response {
  const { status, code, message, headers } = convertToApiError(error);
  return context.json({ error: { code, message } }, status, headers);
}
