import type {PropsWithChildren, ReactElement} from 'react';
import {useStore} from 'zustand';
import type {AudioOutput} from '../audio/audioOutput';
import {Button} from '../controls/Button';
import {Note} from '../controls/Note';

interface PanelHeaderProps extends PropsWithChildren {
  title: string;
  output: AudioOutput;
}

/** `children` is the subtitle. */
export function PanelHeader({title, output, children}: PanelHeaderProps): ReactElement {
  const {isRunning, volume} = useStore(output.state);

  function startSound(): void {
    output.start();
    // In a phone-sized window the app is above this button.
    window.scrollTo({top: 0});
  }

  return (
    <header className="rig-header">
      <div>
        <h1>{title}</h1>
        <Note>{children}</Note>
      </div>
      <label className="rig-volume">
        Volume
        <input
          type="range"
          max={1}
          step={0.01}
          value={volume}
          onChange={({target}) => output.setVolume(target.valueAsNumber)}
        />
      </label>
      <Button
        label={isRunning ? 'Sound is on' : 'Start sound'}
        testId="rig-start"
        isPrimary={!isRunning}
        onClick={startSound}
      />
    </header>
  );
}
