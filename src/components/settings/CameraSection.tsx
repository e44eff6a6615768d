import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DisclosureRow} from '@/components/ui/DisclosureRow';
import {Section} from '@/components/ui/Section';
import {useFormatters} from '@/i18n/useFormatters';
import {CAMERA_POSITIONS} from '@/types/settings';
import {HandRangeSheet} from './HandRangeSheet';
import {SettingSegments} from './SettingSegments';
import {SettingSlider} from './SettingSlider';
import {useHandRangeText} from './useHandRangeText';

export function CameraSection(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const handRangeText = useHandRangeText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Section title={t('settings.hand.title')}>
        <SettingSegments
          name="camera"
          label={t('settings.camera.label')}
          options={CAMERA_POSITIONS}
          formatOption={camera => t(`settings.camera.options.${camera}`)}
        />
        <SettingSlider
          name="confidenceMin"
          label={t('settings.confidence.label')}
          description={t('settings.confidence.hint')}
          step={0.05}
          formatValue={confidence => `${formatNumber(confidence * 100)}%`}
        />
        <DisclosureRow
          label={t('settings.handRange.label')}
          description={t('settings.handRange.hint')}
          value={handRangeText}
          onPress={() => setSheetOpen(true)}
          testID="hand-range"
        />
      </Section>
      {isSheetOpen && <HandRangeSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
