import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { MAX_CHECKLIST_ENTRY_LENGTH } from '../../lib/api/fieldLimits';
import { createTextSchema } from '../forms/fieldSchemas';

const entrySchema = z.object({ text: createTextSchema(MAX_CHECKLIST_ENTRY_LENGTH, 'Describe the step.') });

export type EntryValues = z.infer<typeof entrySchema>;

export function useEntryForm(text = ''): UseFormReturn<EntryValues> {
  return useForm({ resolver: zodResolver(entrySchema), defaultValues: { text } });
}
