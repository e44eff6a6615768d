import {measureAmplitudeAt, TEST_TONE} from './support/audio';
import {expect, test} from './support/fixtures';
import {createGravity} from './support/gravity';

/** The ring modulator's carrier at half height. */
const CARRIER_HZ = 440;

/** Amplitudes relative to the input tone. */
async function measureRingModulation(rig) {
  const capture = await rig.captureAudio(0.5);
  const measureGain = frequencyHz => measureAmplitudeAt(capture, frequencyHz) / TEST_TONE.amplitude;
  return {
    tone: measureGain(TEST_TONE.frequencyHz),
    lowerSideband: measureGain(CARRIER_HZ - TEST_TONE.frequencyHz),
    upperSideband: measureGain(CARRIER_HZ + TEST_TONE.frequencyHz),
  };
}

/** A page's timers fire in order of their deadlines, so load on the machine cannot fail this. */
function getAppTextTwoSecondsAfter(rig, faults) {
  return rig.app.evaluate((app, value) => {
    window.rig.setFaults(value);
    return new Promise(resolve => setTimeout(() => resolve(app.innerText), 2000));
  }, faults);
}

test.beforeEach(async ({rig}) => {
  await rig.launchApp();
  await rig.playTone();
});

test('acceptance check 2: raising the hand sweeps the flanger rate from minimum to maximum', async ({
  page,
  rig,
}) => {
  const measureRateHz = async () => (await rig.measureOutputModulation()).rateHz;
  await page.getByTestId('effect-flanger').click();
  await page.getByTestId('mode-camera').click();

  await rig.setHandGesture({height: 0, openness: 0});
  await expect.poll(() => rig.getReadout('y')).toBe(0.05);
  await expect.poll(measureRateHz).toBeLessThan(1);

  await rig.setHandGesture({height: 0.5, openness: 0});
  await expect.poll(() => rig.getReadout('y')).toBeCloseTo(Math.sqrt(0.05 * 10), 1);

  await rig.setHandGesture({height: 1, openness: 0});
  await expect.poll(() => rig.getReadout('y')).toBe(10);
  await expect.poll(measureRateHz).toBeCloseTo(10, 0);
});

test('acceptance check 3: opening a fist takes the ring modulator mix from 0 to 1', async ({
  page,
  rig,
}) => {
  await page.getByTestId('effect-ringmod').click();
  await page.getByTestId('mode-camera').click();

  await rig.setHandGesture({height: 0.5, openness: 0});
  await expect.poll(() => rig.getReadout('x')).toBe(0);
  await expect
    .poll(() => measureRingModulation(rig))
    .toEqual({
      tone: expect.closeTo(1),
      lowerSideband: expect.closeTo(0),
      upperSideband: expect.closeTo(0),
    });

  await rig.setHandGesture({height: 0.5, openness: 1});
  await expect.poll(() => rig.getReadout('x')).toBe(100);
  await expect
    .poll(() => measureRingModulation(rig))
    .toEqual({
      tone: expect.closeTo(0),
      lowerSideband: expect.closeTo(0.5),
      upperSideband: expect.closeTo(0.5),
    });
});

test('acceptance check 4: covering the camera holds the values and reports the hand within 2 s', async ({
  page,
  rig,
}) => {
  await page.getByTestId('mode-camera').click();
  await rig.setHandGesture({height: 0.75, openness: 1});
  await rig.expectModulation({rateHz: 10, depth: 1});
  await expect(page.getByTestId('hand-lost')).toBeHidden();

  const appText = await getAppTextTwoSecondsAfter(rig, {cameraCovered: true});

  expect(appText).toContain('Hand not detected');
  expect(await rig.getReadout('y')).toBe(10);
  expect(await rig.getReadout('x')).toBe(100);
  await rig.expectModulation({rateHz: 10, depth: 1});
});

test('acceptance check 5: a denied camera is explained, and Motion still works', async ({
  page,
  rig,
}) => {
  await rig.setFaults({cameraDenied: true});

  await page.getByTestId('mode-camera').click();
  await expect(page.getByTestId('camera-denied')).toContainText(/camera/i);
  await page.getByTestId('camera-denied-action').click();
  await expect(page.getByTestId('rig-system-note')).toContainText('Change permissions');

  await page.getByTestId('mode-motion').click();
  await rig.setGravity(createGravity(45));
  await page.getByTestId('tilt-center').click();
  await rig.setGravity(createGravity(0));
  await expect.poll(() => rig.getReadout('y')).toBe(20);
  await rig.expectModulation({rateHz: 20, depth: 0.5});
});

test('frames that stop are reported as a lost hand within 2 s, until they resume', async ({
  page,
  rig,
}) => {
  await page.getByTestId('mode-camera').click();

  const appText = await getAppTextTwoSecondsAfter(rig, {cameraFramesStopped: true});
  expect(appText).toContain('Hand not detected');

  await rig.setFaults({cameraFramesStopped: false});
  await expect(page.getByTestId('hand-lost')).toBeHidden();
});

test('the camera starts when its permission is granted in the system settings', async ({
  page,
  rig,
}) => {
  await rig.setFaults({cameraDenied: true});
  await rig.setHandGesture({height: 1, openness: 1});
  await page.getByTestId('mode-camera').click();
  await expect(page.getByTestId('camera-denied')).toBeVisible();

  await rig.setFaults({cameraDenied: false});

  await expect.poll(() => rig.getReadout('y')).toBe(20);
});

test('a camera that fails to open can be retried', async ({page, rig}) => {
  await rig.setFaults({cameraBusy: true});
  await page.getByTestId('mode-camera').click();
  await expect(page.getByTestId('camera-failed')).toBeVisible();

  await rig.setFaults({cameraBusy: false});
  await page.getByTestId('camera-failed-action').click();

  await expect(page.getByTestId('camera-preview')).toBeVisible();
});

test('Hold freezes the sound until it is released', async ({page, rig}) => {
  await page.getByTestId('mode-camera').click();
  await rig.setHandGesture({height: 0.75, openness: 1});
  await expect.poll(() => rig.getReadout('y')).toBe(10);

  await page.getByTestId('hold').click();
  await rig.setHandGesture({height: 1, openness: 1});
  await rig.expectModulation({rateHz: 10, depth: 1});

  await page.getByTestId('hold').click();
  await rig.expectModulation({rateHz: 20, depth: 1});
});
