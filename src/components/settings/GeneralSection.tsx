import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '@/components/ui/Section';
import {useFormatters} from '@/i18n/useFormatters';
import {LANGUAGE_SETTINGS} from '@/types/settings';
import {SettingSegments} from './SettingSegments';
import {SettingSlider} from './SettingSlider';

export function GeneralSection(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <Section>
      <SettingSegments
        name="language"
        label={t('settings.language.label')}
        options={LANGUAGE_SETTINGS}
        formatOption={language => t(`settings.language.options.${language}`)}
      />
      <SettingSlider
        name="smoothingMs"
        label={t('settings.smoothing.label')}
        description={t('settings.smoothing.hint')}
        step={5}
        formatValue={smoothingMs => `${formatNumber(smoothingMs)} ms`}
      />
    </Section>
  );
}
