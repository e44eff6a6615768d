import type {KeyboardEvent, PointerEvent, ReactElement} from 'react';
import {clamp, rescaleToUnit} from '@/services/math';

/** 0 to 1 from the bottom left. */
export interface PadPosition {
  x: number;
  y: number;
}

interface PadProps {
  label: string;
  testId: string;
  edgeLabels: Record<'top' | 'right' | 'bottom' | 'left', string>;
  /** null while another source has the input. */
  position: PadPosition | null;
  onMove(position: PadPosition): void;
}

const CENTER: PadPosition = {x: 0.5, y: 0.5};
const KEY_STEP = 0.05;
const OFFSETS_BY_KEY: Partial<Record<string, PadPosition>> = {
  ArrowLeft: {x: -KEY_STEP, y: 0},
  ArrowRight: {x: KEY_STEP, y: 0},
  ArrowDown: {x: 0, y: -KEY_STEP},
  ArrowUp: {x: 0, y: KEY_STEP},
};

/** A two-axis control for the pointer and the arrow keys. A double click centres it. */
export function Pad({label, testId, edgeLabels, position, onMove}: PadProps): ReactElement {
  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    handlePointerMove(event);
  }

  function handlePointerMove({currentTarget, pointerId, clientX, clientY}: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      const {left, right, top, bottom} = currentTarget.getBoundingClientRect();
      onMove({x: rescaleToUnit(clientX, left, right), y: rescaleToUnit(clientY, bottom, top)});
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const offset = OFFSETS_BY_KEY[event.key];
    if (offset) {
      event.preventDefault();
      const {x, y} = position ?? CENTER;
      onMove({x: clamp(x + offset.x, 0, 1), y: clamp(y + offset.y, 0, 1)});
    }
  }

  return (
    <div
      className="rig-pad"
      role="application"
      aria-label={label}
      tabIndex={0}
      data-testid={testId}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onDoubleClick={() => onMove(CENTER)}
      onKeyDown={handleKeyDown}>
      {Object.entries(edgeLabels).map(([edge, text]) => (
        <span key={edge} data-edge={edge}>
          {text}
        </span>
      ))}
      {position && (
        <div
          className="rig-pad-thumb"
          style={{left: `${100 * position.x}%`, bottom: `${100 * position.y}%`}}
        />
      )}
    </div>
  );
}
