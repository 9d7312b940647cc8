import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ItemReminderOffsetMin } from '../../lib/api/generated/client';
import { calculateReminderTime } from '../../lib/reminders/expectedReminders';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { FormDateField } from '../forms/FormDateField';
import { REMINDER_LABELS } from '../items/itemLabels';
import { ReminderWarning } from '../reminders/ReminderWarning';
import { FieldRow, PickerField, useMenu } from '../ui';
import type { ItemFormMethods } from './itemFormSchema';

const REMINDER_OFFSETS = [null, ...Object.values(ItemReminderOffsetMin)];

export function DueDateFields({ form: { control } }: { form: ItemFormMethods }): ReactElement {
  const [dueAt, status] = useWatch({ control, name: ['dueAt', 'status'] });
  const { field } = useController({ control, name: 'reminderOffsetMin' });
  const { requestNotificationPermission } = useActions();
  const runAction = useRunAction();
  const showMenu = useMenu();
  const offsetMin = field.value;
  const hasReminder = dueAt !== null && offsetMin !== null;
  const fireAt = hasReminder && status !== 'done' ? calculateReminderTime(dueAt, offsetMin) : null;

  function selectOffset(newOffsetMin: ItemReminderOffsetMin): void {
    field.onChange(newOffsetMin);
    if (newOffsetMin !== null) void runAction(requestNotificationPermission);
  }

  function openReminderMenu(): void {
    Keyboard.dismiss();
    showMenu({
      title: 'Reminder',
      options: REMINDER_OFFSETS.map((option) => ({
        label: option === null ? 'No reminder' : REMINDER_LABELS[option],
        isSelected: option === offsetMin,
        onPress: () => selectOffset(option),
      })),
    });
  }

  return (
    <>
      <FieldRow>
        <FormDateField control={control} name="dueAt" label="Due" mode="datetime" />
        <PickerField
          label="Reminder"
          value={hasReminder ? REMINDER_LABELS[offsetMin] : null}
          hint={dueAt === null ? 'Set a due date first.' : undefined}
          isDisabled={dueAt === null}
          onPress={openReminderMenu}
        />
      </FieldRow>
      {/* The key makes the warning read the clock again for each new time. */}
      {fireAt !== null && <ReminderWarning key={fireAt} fireAt={fireAt} />}
    </>
  );
}
