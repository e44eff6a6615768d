import {WaveFile} from 'wavefile';
import {createNoise, SAMPLE_RATE} from '../../signal/generators';
import {measureMaxDifference} from '../../signal/levels';
import {computeSpectrum, measureBandAmplitude} from '../../signal/spectrum';
import {expect, test} from './fixtures';

const SEMITONE_FREQUENCIES_HZ = Array.from({length: 57}, (_, index) => 200 * 2 ** (index / 12));

function createNoiseFile() {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '32f', createNoise(0.1, 2));
  return {name: 'noise.wav', mimeType: 'audio/wav', buffer: Buffer.from(wave.toBuffer())};
}

/** The frequency of the highest gain from input to output, to the nearest semitone. */
function measureResonanceHz({dry, left, sampleRate}) {
  const [input, output] = [dry, left].map(samples => computeSpectrum(samples, sampleRate));
  const gains = SEMITONE_FREQUENCIES_HZ.map(centerHz => {
    const band = {centerHz, halfWidthHz: centerHz / 50};
    return measureBandAmplitude(output, band) / measureBandAmplitude(input, band);
  });
  return SEMITONE_FREQUENCIES_HZ[gains.indexOf(Math.max(...gains))];
}

test('acceptance check 12: the panel shows five effects, and automation of the auto-wah cutoff moves the resonance', async ({
  page,
  host,
}) => {
  await host.openHost();
  await page.getByTestId('rig-file').setInputFiles(createNoiseFile());
  const panel = host.getPanel();
  const effects = panel.getByRole('radiogroup', {name: 'Effect'}).getByRole('radio');
  await expect(effects).toHaveText(['Tremolo', 'Flanger', 'Phaser', 'Ring Mod', 'Auto-Wah']);
  await panel.getByTestId('effect-autowah').click();
  await host.tapSlider('autowah.sensitivity', 0);
  await page.getByTestId('host-play').click();

  for (const cutoffHz of [400, 3200]) {
    const ramp = [
      {timeSeconds: 0, value: 800},
      {timeSeconds: 0.2, value: cutoffHz},
    ];
    await host.updateTrack({lanes: {'autowah.cutoffHz': ramp}});

    await expect(panel.getByTestId('value-autowah.cutoffHz')).toHaveText(`${cutoffHz} Hz`);
    await expect
      .poll(async () => measureResonanceHz(await host.captureAudio(0.6)))
      .toBeCloseTo(cutoffHz);
  }
});

test('the panel follows automation of the effect and of bypass', async ({page, host}) => {
  await host.openHost();
  await host.updateTrack({
    lanes: {effect: [{timeSeconds: 0, value: 2}], bypass: [{timeSeconds: 0, value: 1}]},
  });

  await page.getByTestId('host-play').click();

  await expect(host.getPanel().getByTestId('effect-phaser')).toBeChecked();
  await expect(host.getPanel().getByTestId('bypass')).toBeChecked();
});

test('a lane drawn with the pointer plays with the panel closed', async ({page, host}) => {
  await host.openHost();
  await host.playTone();
  await page.getByTestId('track-toggle-panel').click();
  await page.getByTestId('lane-parameter').selectOption('tremolo.depth');

  await page.getByTestId('lane').click({position: {x: 100, y: 1}});
  await page.getByTestId('host-play').click();

  await host.expectModulation({rateHz: 5, depth: 1});
});

test('a slider move is recorded, and plays back', async ({page, host}) => {
  await host.openHost();
  const depth = host.getPanel().getByTestId('value-tremolo.depth');
  await page.getByTestId('lane-mode-touch').click();
  await page.getByTestId('host-play').click();

  await host.tapSlider('tremolo.depth', 1);

  await expect.poll(async () => (await host.getLane('tremolo.depth')).at(-1)?.value).toBe(1);
  await page.getByTestId('host-play').click();
  await host.tapSlider('tremolo.depth', 0);
  await expect(depth).toHaveText('0%');
  await page.getByTestId('host-play').click();
  await expect(depth).toHaveText('100%');
});

test("the host's bypass passes the input unchanged, and leaves the panel's bypass off", async ({
  page,
  host,
}) => {
  await host.openHost();
  await host.playTone();
  await host.expectModulation({rateHz: 5, depth: 0.6});

  await page.getByTestId('track-bypass').check();

  await expect
    .poll(async () => {
      const {dry, left} = await host.captureAudio(0.25);
      return measureMaxDifference(left, dry);
    })
    .toBe(0);
  await expect(host.getPanel().getByTestId('bypass')).not.toBeChecked();
});
