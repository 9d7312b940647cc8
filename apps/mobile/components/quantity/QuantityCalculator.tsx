import {
  estimatePacks,
  getDefaultUnitSystem,
  listMeasurementNames,
  type CalculatorId,
  type CalculatorSettings,
  type PackEstimate,
} from '@lintel/budget';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { useServices } from '../app/runtimeContext';
import { Button, Field, FieldRow, FormScrollView, Text, useSheetDiscardGuard } from '../ui';
import { describePackUnit, ESTIMATE_ERROR_MESSAGES } from './calculatorLabels';
import { CalculatorSettingsFields } from './CalculatorSettingsFields';
import { buildCalculatorValues } from './calculatorValues';
import { MeasurementField } from './MeasurementField';
import { WorkingCard } from './WorkingCard';

/** Space between the caret and the keyboard, for the field's error message and the pinned button. */
const KEYBOARD_OFFSET = 120;

interface QuantityCalculatorProps {
  initialCalculatorId: CalculatorId;
  onDone(estimate: PackEstimate): void;
}

/** For a sheet with `isScrollable: false`: the fields scroll, and the result stays above the keyboard. */
export function QuantityCalculator({ initialCalculatorId, onDone }: QuantityCalculatorProps): ReactElement {
  const { locale } = useServices();
  const [settings, setSettings] = useState<CalculatorSettings>({
    calculatorId: initialCalculatorId,
    mode: 'room',
    unitSystem: getDefaultUnitSystem(locale),
    locale,
  });
  const { control, handleSubmit } = useForm({
    defaultValues: buildCalculatorValues(locale),
    mode: 'onTouched',
  });
  const [metric, imperial] = useWatch({ control, name: ['metric', 'imperial'] });
  const { height: windowHeight } = useWindowDimensions();
  useSheetDiscardGuard(useFormState({ control }).isDirty);

  const { calculatorId, mode, unitSystem } = settings;
  const result = estimatePacks(settings, unitSystem === 'metric' ? metric : imperial);

  function submitResult(): void {
    if (result.ok) onDone(result);
  }

  return (
    <>
      {/* The height shrinks to fit the sheet. It is fixed so that no field moves when the working appears. */}
      <FormScrollView
        bottomOffset={KEYBOARD_OFFSET}
        style={[styles.scrollView, { height: windowHeight }]}
        contentContainerStyle={styles.content}
      >
        <CalculatorSettingsFields settings={settings} onChange={setSettings} />
        <FieldRow>
          {listMeasurementNames(calculatorId, mode).map((name) => (
            <MeasurementField
              key={`${unitSystem}.${name}`}
              control={control}
              unitSystem={unitSystem}
              name={name}
            />
          ))}
        </FieldRow>
        {result.ok ? (
          <WorkingCard estimate={result} />
        ) : (
          <Text variant="caption" color="textSecondary">
            The working appears here once the measurements are in.
          </Text>
        )}
      </FormScrollView>
      <Field error={result.ok ? undefined : ESTIMATE_ERROR_MESSAGES[result.errorCode]}>
        <Button
          label={result.ok ? `Use ${result.packCount} ${describePackUnit(result)}` : 'Use quantity'}
          onPress={() => handleSubmit(submitResult)()}
          style={styles.button}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  // Spans the sheet's padding, which keeps the focus ring unclipped and the scroll indicator at the edge.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl, paddingTop: 0, paddingBottom: 0 },
  button: { marginBottom: spacing.xs },
});
