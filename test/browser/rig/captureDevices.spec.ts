import {measurePeak} from '../../signal/levels';
import {expect, FAKE_MEDIA_ARGUMENTS, test as rigTest} from '../support/fixtures';

const test = rigTest.extend({
  launchOptions: ({launchOptions}, provide) =>
    provide({...launchOptions, args: FAKE_MEDIA_ARGUMENTS}),
});

/** Returns a handle to an array that gains each track that the page opens. */
function recordOpenedTracks(page) {
  return page.evaluateHandle(() => {
    const tracks = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
    return tracks;
  });
}

test.beforeEach(({rig}) => rig.launchApp());

test('the real microphone opens with voice processing off', async ({page}) => {
  const tracks = await recordOpenedTracks(page);

  await page.getByTestId('rig-signal-microphone').click();

  await expect
    .poll(() => tracks.evaluate(([track]) => ({...track?.getSettings()})))
    .toMatchObject({echoCancellation: false, noiseSuppression: false, autoGainControl: false});
});

test('the real microphone is muted even after the howl guard was overridden', async ({
  page,
  rig,
}) => {
  await rig.setFaults({interfaceUnplugged: true, builtInSpeaker: true});
  await page.getByTestId('banner-fallbackMuted-action').click();
  await rig.expectSound();

  await page.getByTestId('rig-signal-microphone').click();

  await expect(page.getByTestId('banner-fallbackMuted')).toBeVisible();
  await expect
    .poll(async () => {
      const {dry, left} = await rig.captureAudio(1);
      return {hasInput: measurePeak(dry) > 0.1, outputPeak: measurePeak(left)};
    })
    .toEqual({hasInput: true, outputPeak: 0});
});

test('the webcam is released when the app leaves Camera mode', async ({page}) => {
  const tracks = await recordOpenedTracks(page);
  const getTrackState = () => tracks.evaluate(([track]) => track?.readyState);
  await page.getByTestId('rig-hand-source-webcam').click();
  await page.getByTestId('mode-camera').click();
  await expect.poll(getTrackState).toBe('live');

  await page.getByTestId('mode-off').click();

  await expect.poll(getTrackState).toBe('ended');
});
