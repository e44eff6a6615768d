import {createHandPose} from '../../dev/hand/handModel';
import {expect, test} from './support/fixtures';
import {createGravity} from './support/gravity';
import {CAMERA_FRAME} from './support/RigDriver';

/** Several frames of either sensor. */
const EXPOSURE_SECONDS = 0.15;

const VALID_POSE = createHandPose({height: 0.75, openness: 1}, CAMERA_FRAME);

function mapJoints(getJoint) {
  return {...VALID_POSE, joints: VALID_POSE.joints.map(getJoint)};
}

const INVALID_POSES = {
  'no joints': {...VALID_POSE, joints: []},
  'only the wrist and thumb': {...VALID_POSE, joints: VALID_POSE.joints.slice(0, 5)},
  'NaN coordinates': mapJoints(joint => ({...joint, x: NaN, y: NaN})),
  'NaN fingers': mapJoints((joint, index) =>
    index % 4 === 0 && index > 0 ? {...joint, x: NaN} : joint,
  ),
  'infinite coordinates': mapJoints(joint => ({...joint, y: Infinity})),
  'NaN confidence': mapJoints(joint => ({...joint, y: 0.9, confidence: NaN})),
  'low confidence': mapJoints(joint => ({...joint, y: 0.9, confidence: 0.2})),
  'a zero-length palm': mapJoints(() => VALID_POSE.joints[0]),
  'a zero-sized frame': {...VALID_POSE, width: 0, height: 0},
  'a NaN-sized frame': {...VALID_POSE, width: NaN, height: NaN},
};

const INVALID_GRAVITIES = {
  NaN: {x: NaN, y: 0, z: -1},
  infinite: {x: 0, y: Infinity, z: -1},
  zero: {x: 0, y: 0, z: 0},
  'a missing axis': {x: 1, y: 0},
};

test.beforeEach(async ({rig}) => {
  await rig.launchApp();
  await rig.playTone();
});

test('invalid joints leave the sound unchanged', async ({page, rig}) => {
  await page.getByTestId('mode-camera').click();
  await rig.setHandPose(VALID_POSE);
  await expect.poll(() => rig.getReadout('y')).toBe(10);
  const expectedState = await rig.getEngineState();

  for (const [description, pose] of Object.entries(INVALID_POSES)) {
    await rig.captureAudio(EXPOSURE_SECONDS, () => rig.setHandPose(pose));
    expect(await rig.getEngineState(), description).toEqual(expectedState);
  }

  await rig.expectModulation({rateHz: 10, depth: 1});
});

test('invalid gravity leaves the sound unchanged', async ({page, rig}) => {
  await page.getByTestId('mode-motion').click();
  await rig.setGravity(createGravity(45));
  await page.getByTestId('tilt-center').click();
  await rig.setGravity(createGravity(0));
  await expect.poll(() => rig.getReadout('y')).toBe(20);
  const expectedState = await rig.getEngineState();

  for (const [description, gravity] of Object.entries(INVALID_GRAVITIES)) {
    await rig.captureAudio(EXPOSURE_SECONDS, () => rig.setGravity(gravity));
    expect(await rig.getEngineState(), description).toEqual(expectedState);
  }

  await rig.expectModulation({rateHz: 20, depth: 0.5});
});
