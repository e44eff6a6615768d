import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChannelSection} from '@/components/midi/ChannelSection';
import {DeviceSection} from '@/components/midi/DeviceSection';
import {FootSwitchSection} from '@/components/midi/FootSwitchSection';
import {MappingSection} from '@/components/midi/MappingSection';
import {Screen} from '@/components/ui/Screen';

export function MidiScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('midi.title')} subtitle={t('midi.subtitle')} testID="screen-midi">
      <DeviceSection />
      <ChannelSection />
      <FootSwitchSection />
      <MappingSection />
    </Screen>
  );
}
