import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/user';
import { currencySchema } from '../money/currency';
import { ENTITIES, ENTITY_NAMES, mapEntities, type EntityName } from './entities';
import { idSchema, timestampSchema } from './fieldSchemas';
import { MAX_EDITS_PER_PUSH } from './limits';

function createRecordSchema(entity: EntityName): z.ZodObject {
  const { componentName, fieldsSchema } = ENTITIES[entity];
  return z
    .object({
      id: idSchema,
      ...(entity === 'home' && { ownerId: idSchema }),
      ...fieldsSchema.shape,
      updatedAt: timestampSchema,
      deletedAt: timestampSchema.nullable(),
    })
    .openapi(componentName);
}

export const recordSchemas = mapEntities(createRecordSchema);

export const pullQuerySchema = z.object({
  since: z.coerce
    .number()
    .int()
    .min(0)
    .openapi({
      type: 'integer',
      minimum: 0,
      param: { required: true, description: 'The `cursor` of the previous page, or 0 for all records.' },
    }),
});

export const syncPageSchema = z
  .object({
    user: userSchema,
    usage: z
      .object({ month: z.string().openapi({ example: '2027-01' }), aiMessages: z.int() })
      .openapi('Usage'),
    limits: z
      .object({ homes: z.int(), projects: z.int(), aiMessages: z.int() })
      .openapi('Limits', { description: 'The free limits. They do not apply while `user.premium` is true.' }),
    records: z.object(mapEntities((entity) => z.array(recordSchemas[entity]))),
    cursor: z.int(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .openapi('SyncPage');

export const editSchema = z
  .object({
    id: z.guid().openapi({ format: 'uuid' }),
    entity: z.enum(ENTITY_NAMES),
    operation: z.enum(['create', 'update']),
    recordId: idSchema,
    fields: z.record(z.string(), z.unknown()).openapi({
      description:
        "For `create`, the entity's fields schema, such as `ItemFields`. For `update`, any subset of it.",
    }),
    currency: currencySchema,
    updatedAt: timestampSchema,
  })
  .openapi('Edit');

/**
 * Documents each element as an `Edit` but requires only the `id` that a rejection needs, so that
 * one invalid edit cannot fail the batch. `parseEdit` validates the rest.
 */
export const pushRequestSchema = z.object({
  edits: z
    .array(z.looseObject({ id: z.string() }))
    .max(MAX_EDITS_PER_PUSH, `A push holds at most ${MAX_EDITS_PER_PUSH} edits.`)
    .openapi({ items: { $ref: '#/components/schemas/Edit' } }),
});

const rejectedEditSchema = z
  .object({ id: z.string(), code: z.enum(['invalid', 'limit_reached', 'not_found']), message: z.string() })
  .openapi('RejectedEdit');

export const pushResponseSchema = z.object({ rejectedEdits: z.array(rejectedEditSchema) });

export type SyncPage = z.infer<typeof syncPageSchema>;
export type Edit = z.infer<typeof editSchema>;
export type UnparsedEdit = z.infer<typeof pushRequestSchema>['edits'][number];
export type RejectedEdit = z.infer<typeof rejectedEditSchema>;
