import type {ReactElement} from 'react';
import {MomentaryButton} from './MomentaryButton';

const NOTE_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
const LOWEST_NOTE = 48;
const NOTES = Array.from({length: 25}, (_, index) => LOWEST_NOTE + index);

interface KeysProps {
  onKeyChange(note: number, isPressed: boolean): void;
}

/** Middle C, note 60, is C4. */
function getNoteName(note: number): string {
  return `${NOTE_NAMES[note % 12]}${Math.floor(note / 12) - 1}`;
}

export function Keys({onKeyChange}: KeysProps): ReactElement {
  return (
    <div className="rig-keys" role="group" aria-label="Keys">
      {NOTES.map(note => (
        <MomentaryButton
          key={note}
          aria-label={getNoteName(note)}
          data-sharp={getNoteName(note).includes('♯')}
          data-testid={`rig-key-${note}`}
          onPressedChange={isPressed => onKeyChange(note, isPressed)}
        />
      ))}
    </div>
  );
}
