import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {useSettingsStore, useTiltStore} from '@/hooks/useStores';
import {useFormatters} from '@/i18n/useFormatters';
import {SettingSlider} from './SettingSlider';

export function MotionSection(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const tiltCenter = useSettingsStore(state => state.settings.tiltCenter);
  const isAvailable = useTiltStore(state => state.availability === 'available');
  const isCalibrating = useTiltStore(state => state.isCalibrating);
  const calibrateCenter = useTiltStore(state => state.calibrateCenter);

  function getStatusText(): string {
    if (!isAvailable) {
      return t('perform.tilt.unavailable.note');
    }
    if (isCalibrating) {
      return t('perform.tilt.waiting');
    }
    if (tiltCenter === null) {
      return t('settings.tilt.automatic');
    }
    return t('settings.tilt.calibrated', {
      pitch: formatNumber(tiltCenter.pitch),
      roll: formatNumber(tiltCenter.roll),
    });
  }

  return (
    <Section title={t('settings.tilt.title')}>
      <Row
        label={t('settings.tilt.calibration')}
        description={getStatusText()}
        descriptionColor={isCalibrating || !isAvailable ? 'warning' : 'textSecondary'}
        testID="tilt-calibration">
        <Button
          label={t('settings.tilt.calibrate')}
          icon="crosshair"
          disabled={!isAvailable}
          onPress={calibrateCenter}
          testID="calibrate-tilt"
        />
      </Row>
      <SettingSlider
        name="deadZoneDeg"
        label={t('settings.deadZone.label')}
        description={t('settings.deadZone.hint')}
        step={0.5}
        formatValue={angleDeg => `${formatNumber(angleDeg, 1)}°`}
      />
    </Section>
  );
}
