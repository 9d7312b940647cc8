import { z } from '@hono/zod-openapi';

export const MAX_AMOUNT_MINOR = 999_999_999;

export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
