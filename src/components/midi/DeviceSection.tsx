import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DisclosureRow} from '@/components/ui/DisclosureRow';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {useMidiDeviceStore, useModules} from '@/hooks/useStores';
import {ActivityRow} from './ActivityRow';
import {DeviceRow} from './DeviceRow';

export function DeviceSection(): ReactElement {
  const {t} = useTranslation();
  const {audio} = useModules();
  const devices = useMidiDeviceStore(state => state.devices);
  const hasHardware = devices.some(({transport}) => transport !== 'network');
  return (
    <Section title={t('midi.devices.title')}>
      <ActivityRow />
      {devices.map(device => (
        <DeviceRow key={device.id} device={device} />
      ))}
      {!hasHardware && (
        <Row
          accessible
          icon="slash"
          label={t('midi.devices.empty')}
          description={t('midi.devices.emptyHint')}
          testID="no-midi-devices"
        />
      )}
      <DisclosureRow
        icon="plus-circle"
        label={t('midi.devices.pair')}
        onPress={() => audio.showBluetoothMidiPairing(t('common.done'))}
        testID="pair-bluetooth"
      />
    </Section>
  );
}
