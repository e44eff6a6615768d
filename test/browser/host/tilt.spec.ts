import {createGravity} from '../support/gravity';
import {expect, test} from './fixtures';
import {FULL_FORWARD_TILT, FULL_RIGHT_TILT} from './HostDriver';

/** The longest time for which the output equals the input. */
function measureDrySeconds({dry, left, sampleRate}) {
  let longestFrameCount = 0;
  let frameCount = 0;
  left.forEach((sample, frame) => {
    frameCount = Math.abs(sample - dry[frame]) < 0.001 ? frameCount + 1 : 0;
    longestFrameCount = Math.max(longestFrameCount, frameCount);
  });
  return longestFrameCount / sampleRate;
}

test('tilt plays the effect with the panel closed', async ({page, host}) => {
  await host.openHost();
  await host.playTone();
  await host.startMotion();
  await page.getByTestId('track-toggle-panel').click();
  await expect(host.getPanel()).toHaveCount(0);

  await host.setGravity(FULL_FORWARD_TILT);

  await host.expectModulation({rateHz: 20, depth: 0.5});
});

test('tilt plays from its saved centre in a reopened project whose panel is never opened', async ({
  host,
}) => {
  await host.openHost();
  await host.setGravity(FULL_FORWARD_TILT);
  await host.startMotion();

  // The reloaded page has the device flat, which is 45° back from the centre.
  await host.saveAndReopenProject();
  await expect.poll(() => host.getUnitValue('tremolo.rateHz')).toBeCloseTo(1.25);
  await host.setGravity(createGravity(-90));
  await host.playTone();

  await host.expectModulation({rateHz: 20, depth: 0.5});
  await expect(host.getPanel()).toHaveCount(0);
});

test('Hold freezes tilt until it is released', async ({host}) => {
  await host.openHost();
  await host.playTone();
  await host.startMotion();
  await expect.poll(() => host.getUnitValue('tremolo.depth')).toBe(0.5);
  const hold = host.getPanel().getByTestId('hold');

  await hold.click();
  await host.setGravity(FULL_FORWARD_TILT);

  await host.expectModulation({rateHz: 5, depth: 0.5});
  await hold.click();
  await expect.poll(() => host.getUnitValue('tremolo.rateHz')).toBeCloseTo(20);
});

test('automation takes priority over tilt for 2 s', async ({page, host}) => {
  await host.openHost();
  await host.playTone();
  await host.startMotion();
  await host.setGravity(FULL_RIGHT_TILT);
  await expect.poll(() => host.getUnitValue('tremolo.depth')).toBeCloseTo(1);
  await host.updateTrack({lanes: {'tremolo.depth': [{timeSeconds: 0, value: 0}]}});

  const capture = await page.evaluate(() =>
    window.host.captureTrack(1, 2.2, () => window.host.setPlaying(true)),
  );

  expect(measureDrySeconds(capture)).toBeGreaterThan(1.9);
  await expect.poll(() => host.getUnitValue('tremolo.depth')).toBeCloseTo(1);
});

test('the host records the smoothed value of a step in tilt', async ({page, host}) => {
  const smoothingMs = 300;
  await host.openHost({settings: {smoothingMs}});
  await host.playTone();
  await host.startMotion();
  await expect(host.getPanel().getByTestId('value-tremolo.depth')).toHaveText('50%');
  await host.updateTrack({automationMode: 'touch'});

  await page.evaluate(gravity => {
    window.host.setPlaying(true);
    window.host.gravity(gravity);
  }, FULL_RIGHT_TILT);

  await expect
    .poll(async () => (await host.getLane('tremolo.depth')).at(-1)?.value)
    .toBeGreaterThan(0.95);
  const points = await host.getLane('tremolo.depth');
  const [early, late] = [0.6, 0.9].map(depth => points.find(({value}) => value > depth));
  const timeConstantSeconds =
    (late.timeSeconds - early.timeSeconds) / Math.log((1 - early.value) / (1 - late.value));
  expect(timeConstantSeconds).toBeCloseTo(smoothingMs / 1000, 2);
});

test('a bounce ignores the sensor, and tilt resumes after it', async ({page, host}) => {
  await host.openHost();
  await host.startMotion();
  await expect.poll(() => host.getUnitValue('tremolo.depth')).toBe(0.5);
  const stillChecksum = await host.bounceTrack();

  const tiltedChecksum = await page.evaluate(
    gravity => window.host.bounceTrack(1, () => window.host.gravity(gravity)),
    FULL_RIGHT_TILT,
  );

  expect(tiltedChecksum).toBe(stillChecksum);
  await expect.poll(() => host.getUnitValue('tremolo.depth')).toBeCloseTo(1);
  expect(await host.bounceTrack()).not.toBe(stillChecksum);
});
