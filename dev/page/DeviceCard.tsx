import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Card} from '../controls/Card';
import {Note} from '../controls/Note';
import {FRAMES, type FrameName} from '../frame/frames';
import type {Rig} from '../rig';
import type {SystemRequests} from '../system/system';

function describeRequests(requests: SystemRequests): string {
  if (requests.isSettingsRequested) {
    return 'Change permissions under Faults, below.';
  }
  const screen = requests.isKeptAwake ? 'The screen stays awake' : 'The screen may sleep';
  return `${screen}${requests.isRotationLocked ? ', rotation is locked' : ''}.`;
}

export function DeviceCard({frame, system}: Pick<Rig, 'frame' | 'system'>): ReactElement {
  const {name} = useStore(frame);
  const requests = useStore(system.requests);
  return (
    <Card title="Device">
      <select
        className="rig-select rig-frame-select"
        aria-label="Device"
        data-testid="rig-frame"
        value={name}
        onChange={({target}) => frame.setState({name: target.value as FrameName})}>
        {Object.entries(FRAMES).map(([frameName, {label, width, height}]) => (
          <option key={frameName} value={frameName}>
            {label}, {width} × {height}
          </option>
        ))}
      </select>
      <Note testId="rig-system-note">{describeRequests(requests)}</Note>
    </Card>
  );
}
