import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingSlider} from '@/components/settings/SettingSlider';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {Toggle} from '@/components/ui/Toggle';
import {useSettingsStore} from '@/hooks/useStores';
import {useFormatters} from '@/i18n/useFormatters';

export function LevelSection(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isMonitoring = useSettingsStore(state => state.settings.monitoring);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return (
    <Section title={t('sources.level.title')}>
      <SettingSlider
        name="inputGain"
        label={t('sources.level.gain')}
        step={1}
        formatValue={gainDb => `${gainDb > 0 ? '+' : ''}${formatNumber(gainDb)} dB`}
      />
      <Row
        label={t('sources.level.monitoring')}
        description={t('sources.level.monitoringHint')}
        trailing={
          <Toggle
            label={t('sources.level.monitoring')}
            value={isMonitoring}
            onChange={monitoring => updateSettings({monitoring})}
            testID="monitoring"
          />
        }
      />
    </Section>
  );
}
