import { z } from '@hono/zod-openapi';
import { amountMinorSchema } from '../money/amount';

const MAX_QUANTITY = 999_999_999;
const MAX_JPEG_DIMENSION = 65_535;
const REMINDER_OFFSETS_MIN = [0, 60, 1_440, 10_080] as const;

/** Lower-cased, because PostgreSQL returns UUIDs that way and ids are compared as strings. */
export const idSchema = z.guid().toLowerCase().openapi({ format: 'uuid' });

/** PostgreSQL has no year 0, and `toISOString` writes later years in a form that it cannot read. */
function hasStorableYear(isoDate: string): boolean {
  const year = new Date(isoDate).getUTCFullYear();
  return year >= 1 && year <= 9999;
}

const YEAR_ERROR = 'the year must be from 1 to 9999';
const dateSchema = z.iso.date().refine(hasStorableYear, YEAR_ERROR);
export const timestampSchema = z.iso.datetime({ offset: true }).refine(hasStorableYear, YEAR_ERROR);

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const textSchema = z
  .string()
  .refine((text) => text.isWellFormed() && !text.includes('\0'), 'contains a character that cannot be saved');

const requiredTextSchema = textSchema.min(1).refine((text) => text.trim() !== '', 'must not be blank');
const nameSchema = requiredTextSchema.max(60);
const titleSchema = requiredTextSchema.max(120);
const kindSchema = z.enum(['task', 'material']);
const dimensionSchema = z.int().min(1).max(MAX_JPEG_DIMENSION).openapi({ description: 'In pixels.' });
const deletedAtSchema = timestampSchema.nullable().optional();

export const homeFieldsSchema = z
  .object({
    name: nameSchema,
    spendingLimitMinor: amountMinorSchema.nullable(),
    contingencyPercent: z.int().min(0).max(100).nullable(),
    createdAt: timestampSchema,
    sortIndex: z.number(),
    deletedAt: deletedAtSchema,
  })
  .openapi('HomeFields');

export const projectFieldsSchema = z
  .object({
    homeId: idSchema,
    name: nameSchema,
    startDate: dateSchema.nullable(),
    sortIndex: z.number(),
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('ProjectFields');

export const itemFieldsSchema = z
  .object({
    projectId: idSchema,
    kind: kindSchema,
    title: titleSchema,
    notes: textSchema.max(4_000),
    supplier: textSchema.max(60),
    budgetMinor: amountMinorSchema,
    actualMinor: amountMinorSchema.nullable(),
    quantity: z
      .number()
      .min(0)
      .max(MAX_QUANTITY)
      .refine((quantity) => Number(quantity.toFixed(3)) === quantity, 'has more than 3 decimals')
      .nullable()
      .openapi({
        multipleOf: 0.001,
        description: 'quantity × unitPriceMinor, rounded half up, has the maximum of an amount.',
      }),
    unit: textSchema.max(20),
    unitPriceMinor: amountMinorSchema.nullable(),
    status: z.enum(['todo', 'in_progress', 'done']),
    dueAt: timestampSchema.nullable(),
    // The OpenAPI generator would list only the first literal.
    reminderOffsetMin: z
      .literal(REMINDER_OFFSETS_MIN)
      .nullable()
      .openapi({ enum: [...REMINDER_OFFSETS_MIN, null] }),
    sortIndex: z.number(),
    deletedAt: deletedAtSchema,
  })
  .openapi('ItemFields');

export const checklistEntryFieldsSchema = z
  .object({
    itemId: idSchema,
    text: requiredTextSchema.max(200),
    done: z.boolean(),
    sortIndex: z.number(),
    deletedAt: deletedAtSchema,
  })
  .openapi('ChecklistEntryFields');

export const paymentFieldsSchema = z
  .object({
    itemId: idSchema,
    kind: z.enum(['payment', 'refund']),
    amountMinor: amountMinorSchema,
    date: dateSchema,
    status: z.enum(['paid', 'scheduled']),
    note: textSchema.max(200),
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('PaymentFields');

export const quoteFieldsSchema = z
  .object({
    itemId: idSchema,
    supplier: nameSchema,
    amountMinor: amountMinorSchema,
    phone: textSchema.max(40),
    note: textSchema.max(500),
    acceptedAt: timestampSchema
      .nullable()
      .openapi({ description: "Among an item's quotes, the latest `acceptedAt` marks the accepted one." }),
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('QuoteFields');

export const priceChangeFieldsSchema = z
  .object({
    itemId: idSchema,
    kind: z
      .enum(['adjustment', 'return'])
      .openapi({ description: '`return` records returned goods, and `adjustment` any other change.' }),
    previousMinor: amountMinorSchema,
    amountMinor: amountMinorSchema.openapi({ description: 'The new price, not the difference.' }),
    reason: textSchema.max(200),
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('PriceChangeFields');

export const photoFieldsSchema = z
  .object({
    itemId: idSchema,
    kind: z.enum(['receipt', 'progress']),
    width: dimensionSchema,
    height: dimensionSchema,
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('PhotoFields');

export const chatThreadFieldsSchema = z
  .object({
    projectId: idSchema.nullable(),
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('ChatThreadFields');

export const suggestedTaskSchema = z
  .object({ title: titleSchema, kind: kindSchema, budgetMinor: amountMinorSchema })
  .openapi('SuggestedTask');

export const chatMessageFieldsSchema = z
  .object({
    threadId: idSchema,
    role: z.enum(['user', 'assistant']),
    text: textSchema.max(4_000),
    suggestedTasks: z.array(suggestedTaskSchema).max(100).nullable(),
    createdAt: timestampSchema,
    deletedAt: deletedAtSchema,
  })
  .openapi('ChatMessageFields');
