import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {expect, FAKE_MEDIA_ARGUMENTS, test as rigTest} from '../browser/support/fixtures';
import {getRecordingPath} from './recordingPath';

/** Short enough that the carrier, which follows the detected wrist, is steady within it. */
const BLOCK_FRAMES = 1200;
/** MediaPipe is loaded and run on the CPU. */
const DETECTION_POLL = {timeout: 90_000};

function getCapturePath({project}, fileName) {
  return path.join(project.outputDir, fileName);
}

function convertRecording(recording, options, outputPath) {
  mkdirSync(path.dirname(outputPath), {recursive: true});
  const input = ['-i', getRecordingPath(recording)];
  execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...input, ...options, outputPath]);
}

/** Chromium reads each file when the page opens the device. */
const test = rigTest.extend({
  launchOptions: ({launchOptions}, provide, workerInfo) =>
    provide({
      ...launchOptions,
      args: [
        ...FAKE_MEDIA_ARGUMENTS,
        `--use-file-for-fake-audio-capture=${getCapturePath(workerInfo, 'microphone.wav')}`,
        `--use-file-for-fake-video-capture=${getCapturePath(workerInfo, 'camera.y4m')}`,
      ],
    }),
});

async function showPhotograph(page, recording) {
  const filter = 'scale=-2:400,pad=640:480:-1:-1:white,setsar=1,format=yuv420p';
  await page.getByTestId('mode-off').click();
  convertRecording(recording, ['-vf', filter], getCapturePath(test.info(), 'camera.y4m'));
  await page.getByTestId('mode-camera').click();
}

function computeDotProduct(first, second) {
  return first.reduce((sum, sample, frame) => sum + sample * second[frame], 0);
}

/**
 * Fits output = dryGain × dry + sidebandGain × dry × carrier. A guitar's spectrum is too dense for
 * its sidebands to be told from its own partials by frequency.
 */
function measureRingModulation({dry, left, sampleRate}, carrierHz) {
  const dryEnergy = computeDotProduct(dry, dry);
  const dryGain = computeDotProduct(left, dry) / dryEnergy;
  let correlation = 0;
  for (let start = 0; start < dry.length; start += BLOCK_FRAMES) {
    let real = 0;
    let imaginary = 0;
    for (let frame = start; frame < Math.min(start + BLOCK_FRAMES, dry.length); frame++) {
      const product = (left[frame] - dryGain * dry[frame]) * dry[frame];
      const phase = (2 * Math.PI * carrierHz * frame) / sampleRate;
      real += product * Math.cos(phase);
      imaginary += product * Math.sin(phase);
    }
    correlation += Math.hypot(real, imaginary);
  }
  return {dryGain, sidebandGain: (2 * correlation) / dryEnergy};
}

test('a real fist leaves a real guitar dry, and an open hand adds ring-modulator sidebands', async ({
  page,
  rig,
}) => {
  test.slow();
  const measureOutput = async () =>
    measureRingModulation(await rig.captureAudio(2), await rig.getParam('ringmod.carrierHz'));
  const microphonePath = getCapturePath(test.info(), 'microphone.wav');
  convertRecording('audio/guitar_di_riff.wav', ['-c:a', 'pcm_s16le'], microphonePath);
  await rig.launchApp();
  await page.getByTestId('rig-signal-microphone').click();
  await page.getByTestId('banner-fallbackMuted-action').click();
  await page.getByTestId('rig-hand-source-webcam').click();
  await page.getByTestId('effect-ringmod').click();
  await rig.expectSound();

  await showPhotograph(page, 'hands/fist_1.jpg');
  await expect.poll(() => rig.getReadout('x'), DETECTION_POLL).toBeLessThan(5);
  await expect
    .poll(measureOutput)
    .toEqual({dryGain: expect.closeTo(1), sidebandGain: expect.closeTo(0)});

  await showPhotograph(page, 'hands/open_back_of_hand.jpg');
  await expect.poll(() => rig.getReadout('x'), DETECTION_POLL).toBeGreaterThan(95);
  await expect
    .poll(measureOutput)
    .toEqual({dryGain: expect.closeTo(0, 1), sidebandGain: expect.closeTo(1, 1)});
});
