import {
  isModeSupported,
  type CalculatorId,
  type CalculatorSettings,
  type MeasurementMode,
  type UnitSystem,
} from '@lintel/budget';
import type { ReactElement } from 'react';

import { FieldRow, SegmentedControl, type SegmentOption } from '../ui';

const CALCULATOR_OPTIONS: SegmentOption<CalculatorId>[] = [
  { value: 'paint', label: 'Paint' },
  { value: 'flooring', label: 'Tile and flooring' },
  { value: 'wallpaper', label: 'Wallpaper' },
];

const MODE_OPTIONS: SegmentOption<MeasurementMode>[] = [
  { value: 'room', label: 'Room' },
  { value: 'walls', label: 'Walls' },
  { value: 'area', label: 'Area' },
];

const UNIT_SYSTEM_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

interface CalculatorSettingsFieldsProps {
  settings: CalculatorSettings;
  onChange(settings: CalculatorSettings): void;
}

export function CalculatorSettingsFields({
  settings,
  onChange,
}: CalculatorSettingsFieldsProps): ReactElement {
  function changeCalculator(calculatorId: CalculatorId): void {
    const mode = isModeSupported(calculatorId, settings.mode) ? settings.mode : 'room';
    onChange({ ...settings, calculatorId, mode });
  }

  return (
    <>
      <SegmentedControl
        label="What you’re buying"
        options={CALCULATOR_OPTIONS}
        value={settings.calculatorId}
        onChange={changeCalculator}
      />
      <FieldRow>
        <SegmentedControl
          label="Measure by"
          isLabelVisible
          options={MODE_OPTIONS.filter(({ value }) => isModeSupported(settings.calculatorId, value))}
          value={settings.mode}
          onChange={(mode) => onChange({ ...settings, mode })}
        />
        <SegmentedControl
          label="Units"
          isLabelVisible
          options={UNIT_SYSTEM_OPTIONS}
          value={settings.unitSystem}
          onChange={(unitSystem) => onChange({ ...settings, unitSystem })}
        />
      </FieldRow>
    </>
  );
}
