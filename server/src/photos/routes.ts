import { createRoute, z } from '@hono/zod-openapi';
import { requireSession } from '../auth/sessions';
import { limitBodySize } from '../http/bodyLimit';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonResponse,
  INVALID_RESPONSE,
  UNAUTHORIZED_RESPONSE,
} from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import type { Services } from '../services';
import { MAX_PHOTO_BYTES, readPhotoFile, savePhotoFile } from './fileStore';

const JPEG_CONTENT = { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } as const;

const photoParamsSchema = z.object({ photoId: z.uuid() });
const uploadPhotoResponseSchema = z.object({ photoId: z.uuid() }).openapi('UploadPhotoResponse');

const uploadPhotoRoute = createRoute({
  method: 'put',
  path: '/photos/{photoId}',
  operationId: 'uploadPhoto',
  tags: ['photos'],
  description: 'Stores the file of a synced photo record. A repeated upload keeps the first file.',
  security: BEARER_SECURITY,
  request: { params: photoParamsSchema, body: { required: true, content: JPEG_CONTENT } },
  responses: {
    200: describeJsonResponse(uploadPhotoResponseSchema, 'The file is stored.'),
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    404: describeErrorResponse('`not_found`: the account has no photo record with this id.'),
    409: describeErrorResponse("`quota_exceeded`: the account's files would exceed 1 GB."),
    413: describeErrorResponse('`too_large`: the file exceeds 5 MB.'),
    415: describeErrorResponse('`not_jpeg`: the body does not start with the JPEG signature.'),
  },
});

const downloadPhotoRoute = createRoute({
  method: 'get',
  path: '/photos/{photoId}',
  operationId: 'downloadPhoto',
  tags: ['photos'],
  security: BEARER_SECURITY,
  request: { params: photoParamsSchema },
  responses: {
    200: { description: 'The file.', content: JPEG_CONTENT },
    400: INVALID_RESPONSE,
    401: UNAUTHORIZED_RESPONSE,
    404: describeErrorResponse('`not_found`: the account has uploaded no file with this id.'),
    410: describeErrorResponse('`erased`: the file was erased 30 days after its deletion.'),
  },
});

export function createPhotoRoutes({ database }: Services): Router {
  const router = createRouter();
  const middleware = requireSession(database);
  router.use('/photos/*', limitBodySize(MAX_PHOTO_BYTES));

  router.openapi({ ...uploadPhotoRoute, middleware }, async (context) => {
    const { photoId } = context.req.valid('param');
    const content = Buffer.from(await context.req.arrayBuffer());
    await savePhotoFile(database, { ownerId: context.var.user.id, photoId }, content);
    return context.json({ photoId }, 200);
  });

  router.openapi({ ...downloadPhotoRoute, middleware }, async (context) => {
    const { photoId } = context.req.valid('param');
    const content = await readPhotoFile(database, { ownerId: context.var.user.id, photoId });
    return context.body(content, 200, { 'Content-Type': 'image/jpeg' });
  });

  return router;
}
