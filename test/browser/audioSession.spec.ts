import {measurePeak} from '../signal/levels';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({rig}) => {
  await rig.launchApp();
  await rig.expectSound();
});

test('a slipped cable mutes the microphone until the interface returns', async ({page, rig}) => {
  await rig.setFaults({interfaceUnplugged: true});
  await expect(page.getByTestId('banner-fallbackMuted')).toBeVisible();
  await rig.expectSilence();

  await rig.setFaults({interfaceUnplugged: false});
  await expect(page.getByTestId('banner-fallbackMuted')).toBeHidden();
  await rig.expectSound();
});

test('the player can listen through the howl guard', async ({page, rig}) => {
  await rig.setFaults({interfaceUnplugged: true});
  await rig.expectSilence();

  await page.getByTestId('banner-fallbackMuted-action').click();

  await rig.expectSound();
});

test('on the built-in speaker, the microphone is metered but muted from the first sample', async ({
  page,
  rig,
}) => {
  await rig.setFaults({interfaceUnplugged: true, builtInSpeaker: true});
  await page.reload();
  await expect(page.getByTestId('banner-speakerMuted')).toBeVisible();

  const pendingCapture = rig.captureAudio(0.5);
  await page.getByTestId('rig-start').click();

  expect(measurePeak((await pendingCapture).left)).toBe(0);
  await expect.poll(() => rig.getMeterHeight('input')).toBeGreaterThan(0);
});

test('the same sound resumes after a phone call', async ({page, rig}) => {
  await rig.playTone();
  await page.getByTestId('mode-camera').click();
  await rig.setHandGesture({height: 0.75, openness: 1});

  await rig.setFaults({phoneCall: true});
  await expect(page.getByTestId('banner-interrupted')).toBeVisible();
  await rig.expectSilence();

  await rig.setFaults({phoneCall: false});
  await expect(page.getByTestId('banner-interrupted')).toBeHidden();
  await rig.expectModulation({rateHz: 10, depth: 1});
});

for (const [description, testId] of [
  ['from the banner', 'banner-interrupted-action'],
  ['on return to the foreground', 'rig-cycle-app-state'],
]) {
  test(`an interruption without an end resumes ${description}`, async ({page, rig}) => {
    await page.getByTestId('rig-interrupt-without-end').click();
    await rig.expectSilence();

    await page.getByTestId(testId).click();

    await rig.expectSound();
  });
}

test('the sound continues after a media-services reset', async ({page, rig}) => {
  await rig.playTone();

  await page.getByTestId('rig-reset-media-services').click();

  await rig.expectModulation({rateHz: 5, depth: 0.6});
});

test('the meters stay idle while the engine is slow to start', async ({rig}) => {
  await rig.setFaults({engineStartDelayed: true});
  await rig.relaunchApp();
  await rig.expectSilence();
  expect(await rig.getMeterHeight('input')).toBe(0);

  await rig.setFaults({engineStartDelayed: false});

  await rig.expectSound();
});

test('an engine that failed to start can be retried', async ({page, rig}) => {
  await rig.setFaults({engineStartRefused: true});
  await expect(page.getByTestId('banner-failed')).toBeVisible();
  await rig.expectSilence();

  await rig.setFaults({engineStartRefused: false});
  await page.getByTestId('banner-failed-action').click();

  await rig.expectSound();
});

test('there is no input while the microphone permission is denied', async ({page, rig}) => {
  await rig.setFaults({microphoneDenied: true});
  await expect(page.getByTestId('banner-microphoneDenied')).toBeVisible();
  await rig.expectSilence();

  await rig.setFaults({microphoneDenied: false});
  await rig.expectSound();
});
