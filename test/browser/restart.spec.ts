import {expect, test} from './support/fixtures';
import {createGravity} from './support/gravity';

function readStoredText(page, key) {
  return page.evaluate(storageKey => localStorage.getItem(storageKey), key);
}

test('the sound survives a restart that follows an edit at once', async ({page, rig}) => {
  await rig.launchApp();
  await page.getByTestId('effect-phaser').click();
  await page.getByTestId('bypass').click();
  await page.getByTestId('readout-y').click();
  await page.getByTestId('slider-phaser.rateHz').click({position: {x: 40, y: 20}});
  await expect.poll(() => rig.getParam('phaser.rateHz')).toBeLessThan(0.5);
  const {params} = await rig.getEngineState();

  await rig.relaunchApp();

  expect(await rig.getEngineState()).toEqual({effect: 'phaser', bypass: true, params});
  await expect(page.getByTestId('effect-phaser')).toBeChecked();
});

test('the control mode and the tilt calibration survive a restart', async ({page, rig}) => {
  await rig.launchApp();
  await page.getByTestId('mode-motion').click();
  await rig.setGravity(createGravity(45));
  await page.getByTestId('tilt-center').click();

  await rig.relaunchApp();
  await rig.playTone();

  // The tilt pad starts flat, which is 45° forward of the stored centre.
  await rig.expectModulation({rateHz: 20, depth: 0.5});
});

test('a setting survives a restart', async ({page, rig}) => {
  await rig.launchApp();
  await page.getByTestId('tab-sources').click();
  await page.getByTestId('monitoring').click();

  await rig.relaunchApp();

  await expect(page.getByTestId('banner-monitoringOff')).toBeVisible();
  await expect.poll(() => rig.getMeterHeight('input')).toBeGreaterThan(0);
  await rig.expectSilence();
});

test('damaged storage starts with the default sound and a banner', async ({page, rig}) => {
  await rig.launchApp({
    sound: '{"effect":"flan',
    settings: '[]',
    presets: '42',
    midiMappings: '[null]',
    midiDevices: '\u0000',
    instrument: '{"componentId":7}',
  });
  await rig.playTone();

  await expect(page.getByTestId('banner-unreadable')).toBeVisible();
  await rig.expectModulation({rateHz: 5, depth: 0.6});
});

test('a damaged record is backed up before it is overwritten', async ({page, rig}) => {
  const damagedText = '{"effect":"flan';
  await rig.launchApp({sound: damagedText});

  await page.getByTestId('effect-autowah').click();

  await expect.poll(() => readStoredText(page, 'sound')).toContain('"effect":"autowah"');
  expect(await readStoredText(page, 'sound.backup.1')).toBe(damagedText);
});

test('an invalid stored value takes its default, and its neighbours are kept', async ({rig}) => {
  const values = {'tremolo.rateHz': 12, 'tremolo.depth': 'deep'};
  await rig.launchApp({sound: JSON.stringify({effect: 'tremolo', values})});
  await rig.playTone();

  await rig.expectModulation({rateHz: 12, depth: 0.6});
});
