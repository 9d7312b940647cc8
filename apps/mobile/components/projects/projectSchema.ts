import * as z from 'zod';

import { MAX_PROJECT_NAME_LENGTH } from '../../lib/api/fieldLimits';
import { createTextSchema } from '../forms/fieldSchemas';

export const projectSchema = z.object({
  name: createTextSchema(MAX_PROJECT_NAME_LENGTH, 'Enter a name.'),
  startDate: z.string().nullable(),
});
