import { useState, type ReactElement } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ITEM_DEFAULTS, type ItemInput } from '../../lib/actions/itemActions';
import { AppScreen } from '../common/AppScreen';
import { useMoney } from '../common/useMoney';
import { useRunAction } from '../common/useRunAction';
import { useScreenDiscardGuard } from '../forms/useScreenDiscardGuard';
import { useSingleFlight } from '../forms/useSingleFlight';
import { KIND_LABELS } from '../items/itemLabels';
import { goBack } from '../navigation/routes';
import { Banner, Button, FormScrollView, Row, useToast } from '../ui';
import { ItemFields } from './ItemFields';
import {
  TEXT_FIELD_NAMES,
  type ItemFormResult,
  type ItemFormValues,
  type TextFieldName,
} from './itemFormSchema';
import { buildFormValues } from './itemFormValues';
import { useFieldScroll } from './useFieldScroll';
import { useItemForm } from './useItemForm';

interface ItemFormProps {
  isNew: boolean;
  /** Read once, when the form opens. */
  initialInput: ItemInput;
  warning: string | null;
  /** When it rejects, the error is shown and the form keeps its values. */
  onSave(input: ItemInput, priceReason: string): Promise<void>;
}

export function ItemForm({ isNew, initialInput, warning, onSave }: ItemFormProps): ReactElement {
  const form = useItemForm(initialInput);
  const { isDirty } = useFormState({ control: form.control });
  const [lastSave, setLastSave] = useState<'addAnother' | 'close' | null>(null);
  const { scrollViewRef, recordRowLayout, scrollToField } = useFieldScroll<TextFieldName>();
  const closeScreen = useScreenDiscardGuard(isDirty);
  const money = useMoney();
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showToast = useToast();

  function focusField(name: TextFieldName): void {
    scrollToField(name);
    form.setFocus(name);
  }

  function focusFirstError(errors: FieldErrors<ItemFormValues>): void {
    const name = TEXT_FIELD_NAMES.find((fieldName) => errors[fieldName]);
    if (name) focusField(name);
  }

  function startNextItem({ kind }: ItemInput): void {
    setLastSave('addAnother');
    form.reset(buildFormValues({ ...ITEM_DEFAULTS, kind, title: '' }, money), { keepFieldsRef: true });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    form.setFocus('title');
  }

  function closeForm(): void {
    setLastSave('close');
    closeScreen();
  }

  async function submitForm(onSaved: (input: ItemInput) => void): Promise<void> {
    async function saveItem({ input, priceReason }: ItemFormResult): Promise<void> {
      if (!(await runAction(() => onSave(input, priceReason)))) return;
      showToast(isNew ? `${KIND_LABELS[input.kind]} added` : 'Changes saved');
      onSaved(input);
    }
    await runOnce(form.handleSubmit(saveItem, focusFirstError));
  }

  // The blank form that follows "Save and add another" is not an item with a missing title.
  const isBlankAfterSave = lastSave === 'addAnother' && !isDirty;
  // The buttons stay on screen during the closing animation.
  const isClosing = lastSave === 'close';

  const footer = (
    <Row wrap>
      {isNew && (
        <Button
          label="Save and add another"
          variant="outline"
          isDisabled={isClosing}
          onPress={() => (isBlankAfterSave ? focusField('title') : submitForm(startNextItem))}
          style={styles.secondaryButton}
        />
      )}
      <Button
        label="Save"
        isDisabled={isClosing}
        onPress={() => (isBlankAfterSave ? closeForm() : submitForm(closeForm))}
        style={styles.primaryButton}
      />
    </Row>
  );

  return (
    <AppScreen title={isNew ? 'New item' : 'Edit item'} onClose={goBack} footer={footer}>
      {warning !== null && <Banner tone="warning" message={warning} />}
      <FormScrollView ref={scrollViewRef}>
        <ItemFields
          form={form}
          initialInput={initialInput}
          shouldFocusTitle={isNew}
          onRowLayout={recordRowLayout}
        />
      </FormScrollView>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 4 },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
});
