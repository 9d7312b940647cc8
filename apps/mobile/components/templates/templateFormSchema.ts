import type { MoneyFormat, ProjectTemplate } from '@lintel/budget';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

import type { ProjectInput } from '../../lib/actions/homeActions';
import { createAmountSchema, type FormSchema } from '../forms/fieldSchemas';
import { projectSchema } from '../projects/projectSchema';

type TemplateFields<Amount> = ProjectInput & { totalMinor: Amount; excludedTitles: string[] };

type TemplateFormValues = TemplateFields<string>;
export type TemplateFormResult = TemplateFields<number>;
export type TemplateFormControl = Control<TemplateFormValues, unknown, TemplateFormResult>;

export function createTemplateSchema(
  template: ProjectTemplate,
  format: MoneyFormat,
): FormSchema<TemplateFormResult, TemplateFormValues> {
  return projectSchema.extend({
    totalMinor: createAmountSchema(format).transform((amountMinor) => amountMinor ?? 0),
    excludedTitles: z.array(z.string()).max(template.items.length - 1, 'Tick at least one item.'),
  });
}
