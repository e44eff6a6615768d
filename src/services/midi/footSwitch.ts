import {MAX_MIDI_VALUE} from '@/config/limits';

const PRESS_THRESHOLD = 64;
const RELEASE_THRESHOLD = 48;
const DEBOUNCE_MS = 50;
/** A continuous pedal that sends nothing for this long has finished its stroke. */
const STROKE_TIMEOUT_MS = 500;

/** Turns one controller's values into presses. */
export interface FootSwitch {
  /** Returns whether `value` is a new press. */
  detectPress(value: number, timeMs: number, latching: boolean): boolean;
  /** Takes a value that MIDI Learn consumed, so that the rest of its stroke does not fire. */
  ignorePress(value: number, timeMs: number): void;
}

export function createFootSwitch(): FootSwitch {
  let position: 'unknown' | 'up' | 'down' = 'unknown';
  let lastValue: number | null = null;
  let lastValueTimeMs = -Infinity;
  let lastPressTimeMs = -Infinity;
  // A continuous pedal is learned from the first value of its stroke, below the threshold.
  let isInLearnedStroke = false;

  function recordValue(value: number, timeMs: number): void {
    lastValue = value;
    lastValueTimeMs = timeMs;
    if (value >= PRESS_THRESHOLD) {
      position = 'down';
    } else if (value < RELEASE_THRESHOLD) {
      position = 'up';
    }
  }

  function isPress(value: number, latching: boolean): boolean {
    if (value >= PRESS_THRESHOLD) {
      // Some pedals send 127 for each press and nothing for the release.
      return position !== 'down' || (value === MAX_MIDI_VALUE && lastValue === MAX_MIDI_VALUE);
    }
    return latching && value < RELEASE_THRESHOLD && position !== 'up';
  }

  function continuesStroke(value: number, timeMs: number): boolean {
    const isSwitchPress = lastValue === 0 && value === MAX_MIDI_VALUE;
    return value > 0 && !isSwitchPress && timeMs - lastValueTimeMs < STROKE_TIMEOUT_MS;
  }

  function ignorePress(value: number, timeMs: number): void {
    isInLearnedStroke = value < PRESS_THRESHOLD;
    lastPressTimeMs = timeMs;
    recordValue(value, timeMs);
  }

  return {
    detectPress(value, timeMs, latching) {
      if (isInLearnedStroke && continuesStroke(value, timeMs)) {
        ignorePress(value, timeMs);
        return false;
      }
      isInLearnedStroke = false;
      const shouldFire = isPress(value, latching) && timeMs - lastPressTimeMs >= DEBOUNCE_MS;
      if (shouldFire) {
        lastPressTimeMs = timeMs;
      }
      recordValue(value, timeMs);
      return shouldFire;
    },
    ignorePress,
  };
}
