import type {ReactElement} from 'react';
import {Row} from '@/components/ui/Row';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useSettingsStore} from '@/hooks/useStores';
import type {AppSettings} from '@/types/settings';

type ChoiceSettingName = 'language' | 'camera' | 'bufferFrames';

interface SettingSegmentsProps<Name extends ChoiceSettingName> {
  name: Name;
  label: string;
  description?: string;
  options: readonly AppSettings[Name][];
  formatOption(option: AppSettings[Name]): string;
}

export function SettingSegments<Name extends ChoiceSettingName>({
  name,
  label,
  description,
  options,
  formatOption,
}: SettingSegmentsProps<Name>): ReactElement {
  const value = useSettingsStore(state => state.settings[name]);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return (
    <Row label={label} description={description}>
      <SegmentedControl
        label={label}
        options={options.map(option => ({
          value: option,
          label: formatOption(option),
          testID: `${name}-${option}`,
        }))}
        value={value}
        onChange={newValue => updateSettings({[name]: newValue})}
      />
    </Row>
  );
}
