import type {ParamValues} from './effects';

export const BUFFER_FRAME_OPTIONS = [128, 256, 512] as const;
export type BufferFrames = (typeof BUFFER_FRAME_OPTIONS)[number];

/** Selects the first channel of a connected interface, or else the built-in microphone. */
export const AUTOMATIC_INPUT_ID = 'auto';
/** The same, but the built-in microphone counts as a fallback and is muted. */
export const ANY_INTERFACE_INPUT_ID = 'interface';
export const BUILT_IN_INPUT_ID = 'builtin';
export const INSTRUMENT_INPUT_ID = 'instrument';

/** The built-in microphone, or one channel of an external port. */
export interface AudioInput {
  /** Stable across reconnections. */
  id: string;
  kind: 'builtin' | 'interface';
  portName: string;
  /** Counted from 1. */
  channel: number;
}

/**
 * Why the live input is muted: `speaker` is the built-in microphone into the built-in speaker, and
 * `fallback` is the microphone standing in for a disconnected interface.
 */
export type HowlGuardReason = 'speaker' | 'fallback';

export interface AudioRoute {
  engineState: 'starting' | 'running' | 'interrupted' | 'failed';
  /** Empty without microphone permission. */
  inputs: AudioInput[];
  /** An id from `inputs`, `INSTRUMENT_INPUT_ID`, or null when no input is available. */
  activeInputId: string | null;
  /** The interface in use is disconnected, and the built-in microphone replaces it. */
  isFallback: boolean;
  howlGuard: HowlGuardReason | null;
  /** As granted by the system. 0 before the engine first runs. */
  sampleRate: number;
  bufferFrames: number;
}

export interface Levels {
  /** Linear peak since the previous report; 1 is full scale. */
  input: number;
  output: number;
  /** The smoothed values that are being heard. */
  values: ParamValues;
}

export interface InstrumentInfo {
  componentId: string;
  name: string;
  manufacturer: string;
  version: string;
}

export interface HostedInstrument {
  componentId: string;
  name: string;
  manufacturer: string;
  /** Base64. */
  stateBlob: string | null;
}
