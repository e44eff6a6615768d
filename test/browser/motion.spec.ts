import {expect, test} from './support/fixtures';
import {createGravity} from './support/gravity';

/** A phone on a music stand. */
const CENTER_ELEVATION_DEG = 70;

test('acceptance check 6: 45° forward reaches the maximum, and ±2° reads the midpoint', async ({
  page,
  rig,
}) => {
  await rig.launchApp();
  await rig.playTone();
  await page.getByTestId('mode-motion').click();
  await rig.setGravity(createGravity(CENTER_ELEVATION_DEG));
  await page.getByTestId('tilt-center').click();

  for (const offsetDeg of [-2, 2]) {
    await rig.setGravity(createGravity(CENTER_ELEVATION_DEG - 45));
    await expect.poll(() => rig.getReadout('y')).toBe(20);
    await rig.expectModulation({rateHz: 20, depth: 0.5});

    await rig.setGravity(createGravity(CENTER_ELEVATION_DEG + offsetDeg));
    // The rate runs exponentially from 1.25 to 20 Hz, so its midpoint is 5 Hz.
    await expect.poll(() => rig.getReadout('y')).toBe(5);
    await rig.expectModulation({rateHz: 5, depth: 0.5});
  }
});

test('without a motion sensor, Motion is disabled with a note', async ({page, rig}) => {
  await rig.launchApp();
  await rig.setFaults({noMotionSensor: true});

  await rig.relaunchApp();

  await expect(page.getByTestId('mode-motion')).toBeDisabled();
  await expect(page.getByTestId('motion-unavailable')).toBeVisible();
});
