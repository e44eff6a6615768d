import type {PropsWithChildren, ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../controls/Button';
import {Checkbox} from '../../controls/Checkbox';
import type {Track} from '../track';
import {AutomationEditor} from './AutomationEditor';
import {BounceControl} from './BounceControl';
import {PanelSizeSelect, PanelWindow} from './PanelWindow';

interface TrackCardProps extends PropsWithChildren {
  track: Track;
  onRemove(): void;
}

/** `children` is the plug-in's panel. It is outside `.rig-surface`, whose rules would restyle it. */
export function TrackCard({track, onRemove, children}: TrackCardProps): ReactElement {
  const isPanelOpen = useStore(track.state, state => state.isPanelOpen);
  const isBypassed = useStore(track.state, state => state.isBypassed);
  return (
    <section className="rig-card" data-testid={`track-${track.number}`}>
      <div className="rig-row rig-surface">
        <h2>Track {track.number}</h2>
        <BounceControl track={track} />
        <Checkbox
          label="Host bypass"
          testId="track-bypass"
          isChecked={isBypassed}
          onChange={isChecked => track.updateSettings({isBypassed: isChecked})}
        />
        <PanelSizeSelect track={track} />
        <Button
          label={isPanelOpen ? 'Close panel' : 'Open panel'}
          testId="track-toggle-panel"
          onClick={() => track.updateSettings({isPanelOpen: !isPanelOpen})}
        />
        <Button label="Remove" testId="track-remove" onClick={onRemove} />
      </div>
      {isPanelOpen && <PanelWindow track={track}>{children}</PanelWindow>}
      <AutomationEditor track={track} />
    </section>
  );
}
