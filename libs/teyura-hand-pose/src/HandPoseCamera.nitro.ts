import type {HybridObject} from 'react-native-nitro-modules';
import type {CameraOutput} from 'react-native-vision-camera';

/** Vision's coordinates: fractions of the frame's width and height, from the bottom left. */
export interface DetectedJoint {
  x: number;
  y: number;
  confidence: number;
}

export interface DetectedHand {
  /** The wrist, then thumb to little finger, each from base to tip. */
  joints: DetectedJoint[];
}

/** Measured on an unmirrored frame that is upright when the device is in portrait. */
export interface HandDetection {
  timestampMs: number;
  width: number;
  height: number;
  isFrontCamera: boolean;
  hands: DetectedHand[];
}

export type PreviewOrientation =
  'portrait' | 'portraitUpsideDown' | 'landscapeLeft' | 'landscapeRight';

export interface HandPoseCamera extends HybridObject<{ios: 'swift'}> {
  /** The output passes each frame to Vision and releases it. Only joints reach `onDetection`. */
  createDetectorOutput(onDetection: (detection: HandDetection) => void): CameraOutput;
  setPreviewOrientation(preview: CameraOutput, orientation: PreviewOrientation): void;
}
