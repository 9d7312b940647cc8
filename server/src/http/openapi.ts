import type { z } from '@hono/zod-openapi';
import { errorResponseSchema } from './errors';

type JsonContent<Schema> = { 'application/json': { schema: Schema } };
type JsonBody<Schema> = { required: true; content: JsonContent<Schema> };
type JsonResponse<Schema> = { description: string; content: JsonContent<Schema> };

/** The `security` of a route that uses `requireSession`. */
export const BEARER_SECURITY = [{ bearerAuth: [] }];

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonBody<Schema> {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrorResponse(description: string): JsonResponse<typeof errorResponseSchema> {
  return describeJsonResponse(errorResponseSchema, description);
}

export const INVALID_RESPONSE = describeErrorResponse('`invalid`: the message names the invalid field.');
export const UNAUTHORIZED_RESPONSE = describeErrorResponse(
  '`unauthorized`: the token is missing, unknown or expired. `account_deleted`: its account does not exist.',
);
export const RATE_LIMITED_RESPONSE = describeErrorResponse(
  '`rate_limited`: retry after `Retry-After` seconds.',
);
