import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Row';
import {Toggle} from '@/components/ui/Toggle';
import {useMidiDeviceStore} from '@/hooks/useStores';
import type {MidiDevice, MidiTransport} from '@/types/midi';

const TRANSPORT_ICONS: Record<MidiTransport, IconName> = {
  usb: 'link',
  bluetooth: 'bluetooth',
  network: 'wifi',
};

export function DeviceRow({device}: {device: MidiDevice}): ReactElement {
  const {t} = useTranslation();
  const setDeviceEnabled = useMidiDeviceStore(state => state.setDeviceEnabled);
  const {id, name, transport, enabled, connected} = device;
  // The system lists its network session under a technical name, with or without a peer.
  const isNetwork = transport === 'network';
  const label = isNetwork ? t('midi.devices.network') : name;
  const statusText = t(connected ? 'midi.devices.connected' : 'midi.devices.notConnected');
  return (
    <Row
      icon={TRANSPORT_ICONS[transport]}
      label={label}
      description={
        isNetwork
          ? t('midi.devices.networkHint')
          : `${t(`midi.devices.transports.${transport}`)} · ${statusText}`
      }
      descriptionColor={connected ? 'textSecondary' : 'warning'}
      testID={`midi-device-${transport}`}
      trailing={
        <Toggle
          label={label}
          value={enabled}
          onChange={isEnabled => setDeviceEnabled(id, isEnabled)}
        />
      }
    />
  );
}
