import {useState, type ReactElement} from 'react';
import {MAX_MIDI_VALUE} from '@/config/limits';

const INITIAL_VALUE = 64;
const SWEEP_DEG = 270;

interface KnobProps {
  cc: number;
  onChange(value: number): void;
}

/** A dial drawn over a transparent range input, which handles the pointer and the keyboard. */
export function Knob({cc, onChange}: KnobProps): ReactElement {
  const [value, setValue] = useState(INITIAL_VALUE);
  const angleDeg = SWEEP_DEG * (value / MAX_MIDI_VALUE - 0.5);
  return (
    <label className="rig-knob">
      <input
        type="range"
        max={MAX_MIDI_VALUE}
        value={value}
        data-testid={`rig-knob-${cc}`}
        onChange={({target}) => {
          setValue(target.valueAsNumber);
          onChange(target.valueAsNumber);
        }}
      />
      <span className="rig-dial" style={{rotate: `${angleDeg}deg`}} />
      CC {cc}
    </label>
  );
}
