import type {HandObservation, InterfaceOrientation, Joint} from '@/types/gesture';
import type {DetectedJoint, HandDetection} from './HandPoseCamera.nitro';

/** Moves the origin to the top left, and mirrors the front camera as its preview does. */
function convertToPortrait({x, y, confidence}: DetectedJoint, isFrontCamera: boolean): Joint {
  return {x: isFrontCamera ? 1 - x : x, y: 1 - y, confidence};
}

/** The picture stays fixed to the device while the interface rotates, so only the axes change. */
function rotateToInterface({x, y, confidence}: Joint, orientation: InterfaceOrientation): Joint {
  switch (orientation) {
    case 'portrait':
      return {x, y, confidence};
    case 'portraitUpsideDown':
      return {x: 1 - x, y: 1 - y, confidence};
    case 'landscapeLeft':
      return {x: 1 - y, y: x, confidence};
    case 'landscapeRight':
      return {x: y, y: 1 - x, confidence};
  }
}

/** Expresses `detection` in the frame that the preview shows in `orientation`. */
export function convertToObservation(
  detection: HandDetection,
  orientation: InterfaceOrientation,
): HandObservation {
  const {timestampMs, width, height, isFrontCamera, hands} = detection;
  const isLandscape = orientation === 'landscapeLeft' || orientation === 'landscapeRight';
  return {
    timestamp: timestampMs,
    width: isLandscape ? height : width,
    height: isLandscape ? width : height,
    hands: hands.map(({joints}) =>
      joints.map(joint => rotateToInterface(convertToPortrait(joint, isFrontCamera), orientation)),
    ),
  };
}
