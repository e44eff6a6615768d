import {useRef, type PointerEvent, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {isParamKey, PARAMS_BY_KEY} from '@/config/effects';
import type {ParameterRow} from '@/config/parameterTable';
import {constrainValue, getValuePosition, interpolateValue} from '@/services/audio/parameterScale';
import {rescaleToUnit} from '@/services/math';
import {getLaneValue, LOOP_SECONDS, overwriteLane, type LanePoint} from '../lanes';
import type {Track} from '../track';

const CURVE_SEGMENT_COUNT = 500;

interface LaneGraphProps {
  track: Track;
  parameter: ParameterRow;
}

/** A lane has its slider's scale. `effect` and `bypass`, which have no slider, count from 0. */
function convertHeightToValue({key, max}: ParameterRow, height: number): number {
  return isParamKey(key)
    ? constrainValue(PARAMS_BY_KEY[key], interpolateValue(PARAMS_BY_KEY[key], height))
    : Math.round(height * max);
}

function convertValueToHeight({key, max}: ParameterRow, value: number): number {
  return isParamKey(key) ? getValuePosition(PARAMS_BY_KEY[key], value) : value / max;
}

function createCurve(parameter: ParameterRow, points: LanePoint[]): string {
  return Array.from({length: CURVE_SEGMENT_COUNT + 1}, (_, index) => {
    const timeSeconds = (index * LOOP_SECONDS) / CURVE_SEGMENT_COUNT;
    const height = convertValueToHeight(parameter, getLaneValue(parameter, points, timeSeconds));
    return `${timeSeconds},${1 - height}`;
  }).join(' ');
}

function Playhead({track}: {track: Track}): ReactElement | null {
  const positionSeconds = useStore(track.state, state => state.positionSeconds);
  return positionSeconds === null ? null : (
    <line x1={positionSeconds} x2={positionSeconds} y2={1} />
  );
}

export function LaneGraph({track, parameter}: LaneGraphProps): ReactElement {
  const {key} = parameter;
  const points = useStore(track.state, state => state.lanes[key]);
  const lastTimeSecondsRef = useRef<number | null>(null);

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    lastTimeSecondsRef.current = null;
    drawPoint(event);
  }

  function drawPoint({currentTarget, pointerId, clientX, clientY}: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) {
      return;
    }
    const {left, right, top, bottom} = currentTarget.getBoundingClientRect();
    const timeSeconds = LOOP_SECONDS * rescaleToUnit(clientX, left, right);
    const value = convertHeightToValue(parameter, rescaleToUnit(clientY, bottom, top));
    const fromSeconds = lastTimeSecondsRef.current ?? timeSeconds;
    lastTimeSecondsRef.current = timeSeconds;
    const currentPoints = track.state.getState().lanes[key] ?? [];
    track.updateSettings({
      lanes: {[key]: overwriteLane(currentPoints, fromSeconds, {timeSeconds, value})},
    });
  }

  return (
    <svg
      className="host-lane"
      role="img"
      aria-label={`Automation of ${key}`}
      data-testid="lane"
      viewBox={`0 0 ${LOOP_SECONDS} 1`}
      preserveAspectRatio="none"
      onPointerDown={handlePointerDown}
      onPointerMove={drawPoint}>
      {points && points.length > 0 && <polyline points={createCurve(parameter, points)} />}
      <Playhead track={track} />
    </svg>
  );
}
