import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {Checkbox} from '../controls/Checkbox';
import {Note} from '../controls/Note';
import type {FaultName} from '../faults';
import type {Rig} from '../rig';

const FAULT_LABELS: Record<FaultName, string> = {
  microphoneDenied: 'Deny the microphone',
  interfaceUnplugged: 'Unplug the interface',
  builtInSpeaker: 'Use the built-in speaker',
  phoneCall: 'Take a phone call',
  engineStartDelayed: 'Delay the engine’s start *',
  engineStartRefused: 'Refuse the engine’s start',
  cameraDenied: 'Deny the camera',
  cameraBusy: 'Refuse the camera’s start *',
  cameraCovered: 'Cover the lens',
  cameraFramesStopped: 'Stop the frames',
  noMotionSensor: 'Remove the tilt sensor',
  writesFail: 'Fail every write',
  controllerUnplugged: 'Unplug the controller',
  bluetoothOutOfRange: 'Lose the Bluetooth pedal',
  noInstruments: 'Uninstall all instruments *',
  synthUninstalled: 'Uninstall the synth *',
  offline: 'Go offline',
};

export function FaultsCard({
  faults,
  audio,
  system,
}: Pick<Rig, 'faults' | 'audio' | 'system'>): ReactElement {
  const activeFaults = useStore(faults);
  const relaunch = (
    <Button label="Relaunch the app" testId="rig-relaunch" onClick={() => location.reload()} />
  );
  return (
    <Card title="Faults" accessory={relaunch} isWide>
      <div className="rig-faults">
        {(Object.keys(FAULT_LABELS) as FaultName[]).map(name => (
          <Checkbox
            key={name}
            label={FAULT_LABELS[name]}
            testId={`rig-fault-${name}`}
            isChecked={activeFaults[name]}
            onChange={isChecked => faults.setState({[name]: isChecked})}
          />
        ))}
      </div>
      <div className="rig-row">
        <Button
          label="Interrupt without an end"
          testId="rig-interrupt-without-end"
          onClick={audio.session.interruptWithoutEnd}
        />
        <Button
          label="Reset media services"
          testId="rig-reset-media-services"
          onClick={audio.session.resetMediaServices}
        />
        <Button
          label="Crash the synth"
          testId="rig-crash-instrument"
          onClick={audio.instrumentSlot.crashInstrument}
        />
        <Button
          label="Leave and return"
          testId="rig-cycle-app-state"
          onClick={system.cycleAppState}
        />
      </div>
      <Note>* What is already running continues until a relaunch.</Note>
    </Card>
  );
}
