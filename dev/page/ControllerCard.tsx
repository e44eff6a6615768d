import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {MAX_MIDI_VALUE} from '@/config/limits';
import type {MidiTransport} from '@/types/midi';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Keys} from '../controls/Keys';
import {Knob} from '../controls/Knob';
import {MomentaryButton} from '../controls/MomentaryButton';
import {Note} from '../controls/Note';
import {SIMULATED_SOURCES, type MidiPorts} from '../midi/midiPorts';
import {MIDI_STATUS} from '../midi/midiStatus';

const KNOB_CCS = [1, 21, 22, 23];
const FOOT_SWITCH_CCS = [80, 81];
const KEY_VELOCITY = 100;

export function ControllerCard({ports}: {ports: MidiPorts}): ReactElement {
  const [transport, setTransport] = useState<MidiTransport>('usb');
  const {connectedSources, webMidiStatus} = useStore(ports.state);
  const source = SIMULATED_SOURCES[transport];

  function sendControlChange(cc: number, value: number): void {
    ports.sendPacket({sourceId: source.id, bytes: [MIDI_STATUS.controlChange, cc, value]});
  }

  function sendNote(note: number, isPressed: boolean): void {
    const status = isPressed ? MIDI_STATUS.noteOn : MIDI_STATUS.noteOff;
    ports.sendPacket({sourceId: source.id, bytes: [status, note, KEY_VELOCITY]});
  }

  const connection = (
    <>
      <ChoiceGroup
        label="Connection"
        testId="rig-midi"
        options={{usb: 'USB', bluetooth: 'Bluetooth', network: 'Network'}}
        value={transport}
        onSelect={setTransport}
      />
      <Button label="Web MIDI" testId="rig-web-midi" onClick={ports.connectWebMidi} />
    </>
  );
  return (
    <Card title="Controller" accessory={connection} isWide>
      <div className="rig-knobs">
        {KNOB_CCS.map(cc => (
          <Knob key={cc} cc={cc} onChange={value => sendControlChange(cc, value)} />
        ))}
        {FOOT_SWITCH_CCS.map(cc => (
          <MomentaryButton
            key={cc}
            className="rig-foot-switch"
            data-testid={`rig-foot-switch-${cc}`}
            onPressedChange={isPressed => sendControlChange(cc, isPressed ? MAX_MIDI_VALUE : 0)}>
            Foot {cc}
          </MomentaryButton>
        ))}
      </div>
      <Keys onKeyChange={sendNote} />
      <Note testId="rig-midi-note">
        {source.name} {connectedSources.includes(source) ? 'sends on channel 1' : 'is absent'}. Drag
        a knob sideways. {webMidiStatus}
      </Note>
    </Card>
  );
}
