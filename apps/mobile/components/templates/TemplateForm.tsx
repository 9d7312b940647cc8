import { zodResolver } from '@hookform/resolvers/zod';
import { allocateTemplateBudgets, type ProjectTemplate } from '@lintel/budget';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { ProjectInput } from '../../lib/actions/homeActions';
import { formatCount } from '../../lib/format/counts';
import { useActions } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { useMoney } from '../common/useMoney';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { FormAmountField } from '../forms/FormAmountField';
import { FormDateField } from '../forms/FormDateField';
import { FormTextField } from '../forms/FormTextField';
import { useScreenDiscardGuard } from '../forms/useScreenDiscardGuard';
import { useSingleFlight } from '../forms/useSingleFlight';
import { goBack, openProject } from '../navigation/routes';
import { Button, Field, FieldRow, FormScrollView } from '../ui';
import { createTemplateSchema, type TemplateFormResult } from './templateFormSchema';
import { TemplateItemList } from './TemplateItemList';
import { useUndoProject } from './useUndoProject';

interface TemplateFormProps {
  homeId: string;
  template: ProjectTemplate;
  /** Read once, when the form opens. */
  initialProject: ProjectInput;
}

export function TemplateForm({ homeId, template, initialProject }: TemplateFormProps): ReactElement {
  const money = useMoney();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createTemplateSchema(template, money)),
    defaultValues: { ...initialProject, totalMinor: '', excludedTitles: [] },
    mode: 'onTouched',
  });
  const { isDirty, errors } = useFormState({ control });
  const [isSaved, setIsSaved] = useState(false);
  const { createProjectFromTemplate } = useActions();
  const closeScreen = useScreenDiscardGuard(isDirty);
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showUndoToast = useUndoToast();
  const undoProject = useUndoProject();

  async function saveProject({ totalMinor, excludedTitles, ...project }: TemplateFormResult): Promise<void> {
    const items = allocateTemplateBudgets(template, totalMinor, excludedTitles);
    const projectId = await createProjectFromTemplate(homeId, project, items);
    setIsSaved(true);
    closeScreen();
    openProject(projectId);
    const message = `${formatCount(items.length, 'item')} added`;
    showUndoToast(totalMinor > 0 ? `${message} with estimated budgets` : message, () =>
      undoProject(projectId),
    );
  }

  const footer = (
    <Field error={errors.excludedTitles?.message}>
      <Button
        label="Create project"
        isDisabled={isSaved}
        onPress={() => runOnce(handleSubmit((result) => runAction(() => saveProject(result))))}
      />
    </Field>
  );

  return (
    <AppScreen title={`${template.name} template`} onClose={goBack} footer={footer}>
      <FormScrollView>
        <FormAmountField
          control={control}
          name="totalMinor"
          label="Total budget"
          placeholder={money.formatAmount(0)}
          hint="Shared out below. Leave it empty to set budgets later."
          autoFocus
        />
        <FieldRow>
          <FormTextField control={control} name="name" label="Project name" returnKeyType="done" />
          <FormDateField control={control} name="startDate" label="Start date" mode="date" />
        </FieldRow>
        <TemplateItemList template={template} control={control} />
      </FormScrollView>
    </AppScreen>
  );
}
