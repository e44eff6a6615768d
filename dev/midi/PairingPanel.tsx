import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {Checkbox} from '../controls/Checkbox';
import type {RigMidi} from './midiBridge';
import {SIMULATED_SOURCES, type MidiPorts} from './midiPorts';

interface PairingPanelProps {
  midi: RigMidi;
  ports: MidiPorts;
}

/** Stands in for the Bluetooth MIDI panel that iOS presents over the app. */
export function PairingPanel({midi, ports}: PairingPanelProps): ReactElement | null {
  const {doneLabel} = useStore(midi.pairingPanel);
  const {isPaired} = useStore(ports.pairing);
  if (doneLabel === null) {
    return null;
  }
  const closePanel = (): void => midi.pairingPanel.setState({doneLabel: null});
  return (
    <div className="rig-system-sheet rig-surface" role="dialog" aria-label="Bluetooth MIDI">
      <Card
        title="Bluetooth MIDI"
        accessory={<Button label={doneLabel} testId="rig-pairing-done" onClick={closePanel} />}>
        <Checkbox
          label={SIMULATED_SOURCES.bluetooth.name}
          testId="rig-pairing-device"
          isChecked={isPaired}
          onChange={isChecked => ports.pairing.setState({isPaired: isChecked})}
        />
      </Card>
    </div>
  );
}
