import type { ReactElement } from 'react';

import { pickChangedFields } from '../../lib/actions/changedFields';
import type { ChecklistEntry } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';
import { useEntryForm } from './useEntryForm';

export function EditEntryForm({ entry, onDone }: { entry: ChecklistEntry; onDone(): void }): ReactElement {
  const { updateRecord } = useActions();
  const form = useEntryForm(entry.text);
  return (
    <SheetForm
      form={form}
      submitLabel="Save"
      onSubmit={(values) => updateRecord('checklistEntry', entry.id, pickChangedFields(entry, values))}
      onDone={onDone}
    >
      {(submit) => (
        <FormTextField
          autoFocus
          control={form.control}
          name="text"
          label="Step"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </SheetForm>
  );
}
