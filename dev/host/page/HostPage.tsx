import type {ComponentType, ReactElement} from 'react';
import {useStore} from 'zustand';
import type {ExtensionProps} from '@/extension/createExtension';
import {Button} from '../../controls/Button';
import {PanelHeader} from '../../page/PanelHeader';
import {SignalCard} from '../../page/SignalCard';
import {TiltCard} from '../../page/TiltCard';
import type {Host} from '../host';
import {HostFaultsCard} from './HostFaultsCard';
import {ProjectCard} from './ProjectCard';
import {TrackCard} from './TrackCard';

interface HostPageProps {
  host: Host;
  Extension: ComponentType<ExtensionProps>;
}

export function HostPage({host, Extension}: HostPageProps): ReactElement {
  const tracks = useStore(host.state, state => state.tracks);
  return (
    <div className="host-page">
      <main className="host-tracks">
        {tracks.map(track => (
          <TrackCard key={track.instanceId} track={track} onRemove={() => host.removeTrack(track)}>
            <Extension instanceId={track.instanceId} />
          </TrackCard>
        ))}
        <div className="rig-surface">
          <Button
            label="Add a track with Teyura"
            testId="host-add-track"
            isPrimary
            onClick={() => host.addTrack({isPanelOpen: true})}
          />
        </div>
      </main>
      <aside className="rig-panel rig-surface" aria-label="Host">
        <PanelHeader title="Plug-in host" output={host.output}>
          The real panel and Audio Unit core. <a href="/">App</a>
        </PanelHeader>
        <ProjectCard host={host} />
        <SignalCard signal={host.signal} />
        <TiltCard motion={host.motion} />
        <HostFaultsCard faults={host.faults} />
      </aside>
    </div>
  );
}
