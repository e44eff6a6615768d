import type {HandRange} from '@/types/gesture';
import {INPUT_GAIN_ROW} from './parameterTable';

export const SETTING_LIMITS = {
  smoothingMs: {min: 0, max: 500},
  confidenceMin: {min: 0, max: 1},
  deadZoneDeg: {min: 0, max: 10},
  inputGain: INPUT_GAIN_ROW,
} as const;

export const FULL_HAND_RANGE: HandRange = {closed: 0, open: 1};

/** A narrower hand range would amplify detector noise to a large part of the axis. */
export const MIN_HAND_RANGE_SPAN = 0.1;

/** The tilt from the centre at which an axis reaches its end. */
export const TILT_RANGE_DEG = 45;

export const HAND_LOST_TIMEOUT_MS = 1500;

export const MAX_PRESET_NAME_LENGTH = 40;

export const MIDI_CHANNEL_COUNT = 16;
export const MAX_MIDI_VALUE = 127;
export const MIDI_LEARN_TIMEOUT_MS = 10000;
