import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AboutSection} from '@/components/settings/AboutSection';
import {CameraSection} from '@/components/settings/CameraSection';
import {GeneralSection} from '@/components/settings/GeneralSection';
import {MotionSection} from '@/components/settings/MotionSection';
import {Screen} from '@/components/ui/Screen';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')} testID="screen-settings">
      <GeneralSection />
      <CameraSection />
      <MotionSection />
      <AboutSection />
    </Screen>
  );
}
