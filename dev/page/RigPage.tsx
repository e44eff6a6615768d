import type {PropsWithChildren, ReactElement} from 'react';
import {useStore} from 'zustand';
import {DeviceFrame} from '../frame/DeviceFrame';
import {FRAMES} from '../frame/frames';
import {PairingPanel} from '../midi/PairingPanel';
import type {Rig} from '../rig';
import {ControllerCard} from './ControllerCard';
import {DeviceCard} from './DeviceCard';
import {FaultsCard} from './FaultsCard';
import {HandCard} from './HandCard';
import {PanelHeader} from './PanelHeader';
import {SignalCard} from './SignalCard';
import {TiltCard} from './TiltCard';

/** `children` is the app. */
export function RigPage({rig, children}: PropsWithChildren<{rig: Rig}>): ReactElement {
  const {frame, faults, midiPorts, audio, camera, motion, system} = rig;
  const {name: frameName} = useStore(frame);
  return (
    <div className="rig-page">
      <DeviceFrame
        frame={FRAMES[frameName]}
        systemSheet={<PairingPanel midi={audio.midi} ports={midiPorts} />}>
        {children}
      </DeviceFrame>
      <aside className="rig-panel rig-surface" aria-label="Rig">
        <PanelHeader title="Teyura rig" output={audio.output}>
          The real app on simulated hardware. <a href="/host/">Plug-in host</a>
        </PanelHeader>
        <SignalCard signal={audio.signal} />
        <DeviceCard frame={frame} system={system} />
        <HandCard camera={camera} />
        <TiltCard motion={motion} />
        <ControllerCard ports={midiPorts} />
        <FaultsCard faults={faults} audio={audio} system={system} />
      </aside>
    </div>
  );
}
