import type {
  NativeLevels,
  NativeValues,
} from '../../../libs/teyura-extension/src/NativeTeyuraExtension';
import type {Lanes} from '../lanes';

export const TRACK_PROCESSOR_NAME = 'teyura-track';

/** What happened on the audio thread since the previous report. */
export interface TrackReport {
  hostChanges: NativeValues;
  /** By address. */
  automationAgesMs: Record<number, number>;
  levels: NativeLevels | null;
  recordedLanes: Lanes;
  /** null while the transport is stopped. */
  positionSeconds: number | null;
}
