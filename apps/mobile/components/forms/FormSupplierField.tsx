import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { truncateText } from '../../lib/format/truncateText';
import { selectSupplierNames, suggestSuppliers } from '../../lib/store/supplierSuggestions';
import { useAppStore } from '../app/runtimeContext';
import { Chip, Row, Stack, TextField, type TextFieldProps } from '../ui';
import { type TextControlProps, useControlledText } from './useControlledText';

/** A longer label would hide the next suggestion, and with it the cue that the row scrolls. */
const MAX_CHIP_LABEL_LENGTH = 28;

type FormSupplierFieldProps<Input extends FieldValues, Output> = Omit<TextFieldProps, 'label'> &
  TextControlProps<Input, Output>;

/** A supplier's name, with the matching names used before offered under it. */
export function FormSupplierField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSupplierFieldProps<Input, Output>): ReactElement {
  const inputProps = useControlledText({ control, name });
  const suggestions = suggestSuppliers(useAppStore(selectSupplierNames), inputProps.value);

  return (
    <Stack gap="xs">
      <TextField
        label="Supplier"
        placeholder="Contractor or store"
        autoCapitalize="words"
        autoCorrect={false}
        {...inputProps}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Row>
            {suggestions.map((supplier) => (
              <Chip
                key={supplier}
                label={truncateText(supplier, MAX_CHIP_LABEL_LENGTH)}
                aria-label={`Use ${supplier}`}
                onPress={() => inputProps.onChangeText(supplier)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
