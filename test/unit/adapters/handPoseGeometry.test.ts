import {convertToObservation} from '../../../libs/teyura-hand-pose/src/geometry';

const PORTRAIT_FRAME = {width: 720, height: 1280};

// How far the device is turned clockwise, as seen by someone who faces its screen. A quarter turn
// puts the bottom edge on the left, which is UIKit's definition of landscapeLeft.
const DEVICE_ROTATION_DEG = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
};

/**
 * Models the optics. `right` and `up` are the hand's offset from the lens axis in pixels, in the
 * room's directions as seen by someone who faces the screen.
 */
function observeHand({right, up}, camera, orientation) {
  const angle = (DEVICE_ROTATION_DEG[orientation] * Math.PI) / 180;
  const towardRightEdge = right * Math.cos(angle) - up * Math.sin(angle);
  const towardTopEdge = right * Math.sin(angle) + up * Math.cos(angle);
  // The front camera faces the viewer, so the device's right edge is on its image's left.
  const imageRight = camera === 'front' ? -towardRightEdge : towardRightEdge;
  const joint = {
    x: 0.5 + imageRight / PORTRAIT_FRAME.width,
    y: 0.5 + towardTopEdge / PORTRAIT_FRAME.height,
    confidence: 1,
  };
  return convertToObservation(
    {
      ...PORTRAIT_FRAME,
      timestampMs: 0,
      isFrontCamera: camera === 'front',
      hands: [{joints: [joint]}],
    },
    orientation,
  );
}

describe.each(['front', 'back'])('hand geometry with the %s camera', camera => {
  describe.each(Object.keys(DEVICE_ROTATION_DEG))('in %s', orientation => {
    it('moves a raised hand toward the top of the frame', () => {
      const [[lowJoint]] = observeHand({right: 0, up: -200}, camera, orientation).hands;
      const [[highJoint]] = observeHand({right: 0, up: 200}, camera, orientation).hands;

      expect(lowJoint.y).toBeGreaterThan(0.6);
      expect(highJoint.y).toBeLessThan(0.4);
    });

    it('places a joint at the pixel where the viewer sees the hand', () => {
      const {width, height, hands} = observeHand({right: 100, up: 250}, camera, orientation);
      const [[joint]] = hands;

      expect(joint.x * width).toBeCloseTo(width / 2 + 100);
      expect(joint.y * height).toBeCloseTo(height / 2 - 250);
    });
  });
});

describe('convertToObservation', () => {
  it('keeps the timestamp, the confidences and the order of hands and joints', () => {
    const createJoints = confidences =>
      confidences.map(confidence => ({x: 0.5, y: 0.5, confidence}));
    const hands = [createJoints([0.9, 0]), createJoints([0.4, 0.7])];
    const detection = {
      ...PORTRAIT_FRAME,
      timestampMs: 1234,
      isFrontCamera: true,
      hands: hands.map(joints => ({joints})),
    };

    expect(convertToObservation(detection, 'landscapeLeft')).toMatchObject({
      timestamp: 1234,
      hands,
    });
  });
});
