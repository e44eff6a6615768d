import type {ReactElement} from 'react';
import {Row} from '@/components/ui/Row';
import {Slider} from '@/components/ui/Slider';
import {Text} from '@/components/ui/Text';
import {ValueText} from '@/components/ui/ValueText';
import {SETTING_LIMITS} from '@/config/limits';
import {useSettingsStore} from '@/hooks/useStores';

interface SettingSliderProps {
  name: keyof typeof SETTING_LIMITS;
  label: string;
  description?: string;
  step: number;
  formatValue(value: number): string;
}

export function SettingSlider({
  name,
  label,
  description,
  step,
  formatValue,
}: SettingSliderProps): ReactElement {
  const value = useSettingsStore(state => state.settings[name]);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const {min, max} = SETTING_LIMITS[name];
  const valueText = formatValue(value);
  return (
    <Row
      label={label}
      trailing={
        <ValueText aria-hidden testID={`value-${name}`}>
          {valueText}
        </ValueText>
      }>
      <Slider
        label={label}
        valueText={valueText}
        value={value}
        min={min}
        max={max}
        step={step}
        onChange={newValue => updateSettings({[name]: newValue})}
        testID={`slider-${name}`}
      />
      {description !== undefined && (
        // Beside the value it would rewrap as the value's width changes, and shift the slider.
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </Row>
  );
}
