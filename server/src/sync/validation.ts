import { z } from '@hono/zod-openapi';
import { formatValidationError } from '../http/errors';
import { EditRejection } from './editRejection';
import { ENTITIES, mapEntities, type EntityName, type Fields } from './entities';
import { editSchema, type Edit, type UnparsedEdit } from './schemas';

/** Record keys that no edit can set. Other unknown keys are refused, since dropping one would lose data. */
const IGNORED_FIELDS = new Set(['id', 'ownerId', 'reminderId', 'updatedAt']);

const operationSchemas = mapEntities((entity) => {
  const { fieldsSchema, addedFieldDefaults = {} } = ENTITIES[entity];
  const fields = fieldsSchema.strict();
  const addedFields = Object.entries(fields.partial().shape).filter(([field]) => field in addedFieldDefaults);
  return {
    create: z.object({ fields: fields.extend(Object.fromEntries(addedFields)) }),
    update: z.object({ fields: fields.partial() }),
  };
});

function parseValueOrReject<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new EditRejection('invalid', formatValidationError(result.error));
  return result.data;
}

/** Returns the validated edit, or throws an `EditRejection` that names the invalid field. */
export function parseEdit(unparsedEdit: UnparsedEdit): Edit {
  const edit = parseValueOrReject(editSchema, unparsedEdit);
  const entries = Object.entries(edit.fields).filter(([field]) => !IGNORED_FIELDS.has(field));
  const { fields } = parseValueOrReject<{ fields: Fields }>(operationSchemas[edit.entity][edit.operation], {
    fields: Object.fromEntries(entries),
  });
  return { ...edit, fields: edit.operation === 'create' ? { deletedAt: null, ...fields } : fields };
}

/** Validates a whole record, because merging or rescaling valid fields can produce an invalid one. */
export function findRecordError(entity: EntityName, fields: Fields): string | undefined {
  const definition = ENTITIES[entity];
  const { error } = definition.fieldsSchema.safeParse(fields);
  return error ? formatValidationError(error) : definition.findRecordError?.(fields);
}
