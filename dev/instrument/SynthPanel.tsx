import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import type {Synth} from './synth';

/** The synth's own view, which the app shows as it shows any instrument's. */
export function SynthPanel({synth}: {synth: Synth}): ReactElement {
  const patch = useStore(synth.patch);
  return (
    <div className="rig-synth rig-surface" lang="en" data-testid="rig-synth-panel">
      <h3>Oscillator</h3>
      <ChoiceGroup
        label="Oscillator"
        testId="rig-synth"
        options={{sawtooth: 'Saw', square: 'Square', triangle: 'Triangle'}}
        value={patch.waveform}
        onSelect={waveform => synth.patch.setState({waveform})}
      />
      <h3>Filter</h3>
      <ChoiceGroup
        label="Filter"
        testId="rig-synth"
        options={{dark: 'Dark', warm: 'Warm', bright: 'Bright'}}
        value={patch.brightness}
        onSelect={brightness => synth.patch.setState({brightness})}
      />
      <h3>Release</h3>
      <ChoiceGroup
        label="Release"
        testId="rig-synth"
        options={{short: 'Short', long: 'Long'}}
        value={patch.release}
        onSelect={release => synth.patch.setState({release})}
      />
    </div>
  );
}
