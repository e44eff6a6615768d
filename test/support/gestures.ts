const FINGER_COUNT = 4;
const PALM_LENGTH = 0.1;

/**
 * 21 joints on a square frame. Every fingertip is `tipRatio` palm lengths from the wrist, and
 * `wristY` counts from the bottom.
 */
export function createHand({wristX = 0.5, wristY = 0.5, tipRatio = 1.8, confidence = 0.9} = {}) {
  const createJoint = (angle, distance) => ({
    x: wristX + distance * Math.sin(angle),
    y: 1 - wristY - distance * Math.cos(angle),
    confidence,
  });
  const thumb = [0.3, 0.5, 0.7, 0.9].map(ratio => createJoint(-1, ratio * PALM_LENGTH));
  const fingers = Array.from({length: FINGER_COUNT}, (_, fingerIndex) =>
    [1, 1.2, 1.3, tipRatio].map(ratio =>
      createJoint((fingerIndex - 1) * 0.25, ratio * PALM_LENGTH),
    ),
  );
  return [createJoint(0, 0), ...thumb, ...fingers.flat()];
}

export const FLAT = {x: 0, y: 0, z: -1};
export const UPRIGHT = {x: 0, y: -1, z: 0};

/** Rotates unit vector `from` by `angleDeg` towards the perpendicular unit vector `towards`. */
export function rotateTowards(from, towards, angleDeg) {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return {
    x: from.x * cosine + towards.x * sine,
    y: from.y * cosine + towards.y * sine,
    z: from.z * cosine + towards.z * sine,
  };
}

/** Gravity after an upright device tilts its top edge away by `angleDeg`. */
export function tiltForward(angleDeg) {
  return rotateTowards(UPRIGHT, FLAT, angleDeg);
}
