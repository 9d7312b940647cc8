import {
  MEASUREMENT_RULES,
  readMeasurement,
  type MeasurementInput,
  type MeasurementName,
  type UnitSystem,
} from '@lintel/budget';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../app/runtimeContext';
import { AmountField, Field, Row, Text, type TextFieldProps } from '../ui';
import { describeMeasurementError, MEASUREMENT_LABELS } from './calculatorLabels';
import type { CalculatorValues } from './calculatorValues';

interface MeasurementFieldProps {
  control: Control<CalculatorValues>;
  unitSystem: UnitSystem;
  name: MeasurementName;
}

export function MeasurementField({ control, unitSystem, name }: MeasurementFieldProps): ReactElement {
  const { locale } = useServices();
  const rule = MEASUREMENT_RULES[unitSystem][name];
  const label = MEASUREMENT_LABELS[unitSystem][name];

  function validateInput(input: MeasurementInput): string | true {
    const result = readMeasurement(input, rule, locale);
    return result.ok || describeMeasurementError(result.errorCode, rule, locale);
  }

  const { field, fieldState } = useController({
    control,
    name: `${unitSystem}.${name}`,
    rules: { validate: validateInput },
  });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  // A blank field is validated on submit, so that moving between fields raises no error.
  const isBlank = !value.text && !value.inchesText;
  const handleBlur = isBlank ? undefined : onBlur;
  const inputProps = {
    ref: registerInput,
    value: value.text,
    onChangeText: (text: string) => onChange({ ...value, text }),
    onBlur: handleBlur,
  };

  if (rule.unit !== 'ft') {
    return (
      <AmountField
        label={rule.unit === 'count' ? label : `${label} (${rule.unit})`}
        placeholder={rule.min === 0 ? '0' : undefined}
        error={error}
        {...inputProps}
      />
    );
  }

  // The decimal keypad has no foot or inch mark, and in one box "12.6" is often meant as 12 ft 6 in.
  return (
    <Field label={label} error={error}>
      <Row>
        <SuffixedInput label={`${label} in feet`} suffix="ft" accessibilityHint={error} {...inputProps} />
        <SuffixedInput
          label={`${label}, extra inches`}
          suffix="in"
          placeholder="0"
          value={value.inchesText ?? ''}
          onChangeText={(inchesText) => onChange({ ...value, inchesText })}
          onBlur={handleBlur}
        />
      </Row>
    </Field>
  );
}

function SuffixedInput({ suffix, ...fieldProps }: TextFieldProps & { suffix: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.fill}>
      <View style={styles.fill}>
        <AmountField isLabelHidden {...fieldProps} />
      </View>
      <Text aria-hidden color="textSecondary">
        {suffix}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
