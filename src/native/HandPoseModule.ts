import type {Subscribe} from '@/types/events';
import type {HandObservation} from '@/types/gesture';
import type {CameraPosition} from '@/types/settings';

export interface HandPoseModule {
  /**
   * Runs the camera and the detector, with or without a mounted preview. A second call switches
   * cameras. Needs camera permission, and rejects when the camera cannot be opened.
   */
  start(camera: CameraPosition): Promise<void>;
  /** Also cancels a `start` that is still pending. */
  stop(): void;
  /** Fires for every analysed frame, with `hands` empty when none is found. */
  onObservation: Subscribe<HandObservation>;
}
