import {measureMaxDifference} from '../signal/levels';
import {expect, test} from './support/fixtures';

test('acceptance check 1: a fresh install plays tremolo, lists no presets and meters its input', async ({
  page,
  rig,
}) => {
  await rig.launchApp();

  await expect(page.getByTestId('tab-perform')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('effect-tremolo')).toBeChecked();
  await expect.poll(() => rig.getMeterHeight('input')).toBeGreaterThan(0);

  await rig.playTone({frequencyHz: 200, amplitude: 0});
  await expect.poll(() => rig.getMeterHeight('input')).toBe(0);

  await rig.playTone();
  await expect.poll(() => rig.getMeterHeight('input')).toBeGreaterThan(0);
  await rig.expectModulation({rateHz: 5, depth: 0.6});

  await page.getByTestId('tab-presets').click();
  await expect(rig.app.getByText('No presets yet')).toBeVisible();
});

test('the app renders with idle meters before sound is started', async ({page, rig}) => {
  await page.goto('/');

  await expect.poll(() => rig.getReadout('y')).toBe(5);
  expect(await rig.getMeterHeight('input')).toBe(0);
  expect(await rig.getMeterHeight('output')).toBe(0);
});

test('bypass passes the input to both ears unchanged', async ({page, rig}) => {
  await rig.launchApp();

  await page.getByTestId('bypass').click();
  await rig.playTone();

  const {dry, left, right} = await rig.captureAudio(0.5);
  await rig.expectSound();
  expect(measureMaxDifference(left, dry)).toBe(0);
  expect(measureMaxDifference(right, dry)).toBe(0);
});
