export const CAPTURE_PROCESSOR_NAME = 'teyura-capture';

/** The three signals are aligned frame for frame. */
export interface AudioCapture {
  sampleRate: number;
  /** The first channel of the signal that is offered as input, before any gain or mute. */
  dry: Float32Array;
  left: Float32Array;
  right: Float32Array;
}
