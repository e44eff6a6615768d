import {expect, test} from './support/fixtures';
import {createGravity} from './support/gravity';
import {closeSheet, moveSliderToEnd, openTab} from './support/userActions';

test.beforeEach(async ({page, rig}) => {
  await rig.launchApp();
  await openTab(page, 'settings');
});

test('edited settings survive a relaunch', async ({page, rig}) => {
  await page.getByTestId('camera-back').click();
  await moveSliderToEnd(page.getByTestId('slider-smoothingMs'), 'max');
  await moveSliderToEnd(page.getByTestId('slider-confidenceMin'), 'min');
  await moveSliderToEnd(page.getByTestId('slider-deadZoneDeg'), 'max');

  await rig.relaunchApp();
  await openTab(page, 'settings');

  await expect(page.getByTestId('camera-back')).toBeChecked();
  await expect(page.getByTestId('value-smoothingMs')).toHaveText('500 ms');
  await expect(page.getByTestId('value-confidenceMin')).toHaveText('0%');
  await expect(page.getByTestId('value-deadZoneDeg')).toHaveText('10.0°');
});

test('a failed write shows the banner and keeps the setting', async ({page, rig}) => {
  await rig.setFaults({writesFail: true});

  await moveSliderToEnd(page.getByTestId('slider-smoothingMs'), 'max');

  await expect(page.getByTestId('screen-settings').getByTestId('banner-writeFailed')).toBeVisible();
  await expect(page.getByTestId('value-smoothingMs')).toHaveText('500 ms');
});

test('Motion measures tilt from the center set in Settings', async ({page, rig}) => {
  await rig.setGravity(createGravity(60));
  await page.getByRole('button', {name: 'Set current angle as center'}).click();
  await expect(page.getByTestId('tilt-calibration')).toContainText('60°');

  await rig.setGravity(createGravity(15));
  await openTab(page, 'perform');
  await page.getByTestId('mode-motion').click();

  await expect.poll(() => rig.getParam('tremolo.rateHz')).toBeCloseTo(20);
});

test.describe('hand range', () => {
  async function showHand(page, rig, openness) {
    const reading = page.getByTestId('hand-openness');
    await rig.setHandPose(null);
    await expect(reading).toHaveText('–');
    await rig.setHandGesture({height: 0.3, openness});
    await expect(reading).toContainText('%');
  }

  test.beforeEach(({page}) => page.getByTestId('hand-range').click());

  test('two captured poses become the ends of the axis', async ({page, rig}) => {
    await showHand(page, rig, 0.4);
    await page.getByTestId('hand-range-closed').click();
    await expect(page.getByTestId('hand-openness')).toHaveText('0%');

    await showHand(page, rig, 0.7);
    await expect(page.getByTestId('hand-openness')).not.toHaveText('100%');
    await page.getByTestId('hand-range-open').click();
    await expect(page.getByTestId('hand-openness')).toHaveText('100%');
  });

  test('a capture without a hand, or of the wrong pose, is refused', async ({page, rig}) => {
    await showHand(page, rig, 1);
    await page.getByTestId('hand-range-closed').click();
    await expect(page.getByTestId('hand-range-message')).toContainText('Too close');

    await rig.setHandPose(null);
    await expect(page.getByTestId('hand-openness')).toHaveText('–');
    await page.getByTestId('hand-range-open').click();
    await expect(page.getByTestId('hand-range-message')).toContainText('No hand');

    await closeSheet(page);
    await expect(page.getByTestId('hand-range')).toContainText('10–50%');
  });
});
