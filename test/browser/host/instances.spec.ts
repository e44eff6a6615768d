import {measureAmplitudeAt} from '../support/audio';
import {expect, test} from './fixtures';
import {FULL_FORWARD_TILT} from './HostDriver';

const SMALL_OPEN_PANEL = {isPanelOpen: true, panelSize: {width: 400, height: 180}};

test('eight instances each sound only what was set in their own panel', async ({host}) => {
  const trackNumbers = [1, 2, 3, 4, 5, 6, 7, 8];
  // Above every carrier, so that no lower sideband falls among the upper ones.
  const tone = {frequencyHz: 5000, amplitude: 0.25};
  const sidebandsHz = [];
  await host.openHost();
  for (const trackNumber of trackNumbers) {
    await (trackNumber === 1
      ? host.updateTrack(SMALL_OPEN_PANEL)
      : host.addTrack(SMALL_OPEN_PANEL));
    await host.getPanel(trackNumber).getByTestId('effect-ringmod').click();
    await host.tapSlider('ringmod.carrierHz', 0.55 + 0.04 * trackNumber, trackNumber);
    sidebandsHz.push(
      tone.frequencyHz + (await host.getUnitValue('ringmod.carrierHz', trackNumber)),
    );
  }

  await host.playTone(tone);
  await host.captureAudio(0.1);
  const captures = await Promise.all(trackNumbers.map(number => host.captureAudio(0.6, number)));

  const audibleSidebandsHz = captures.map(capture =>
    sidebandsHz.filter(frequencyHz => measureAmplitudeAt(capture, frequencyHz) > 0.01),
  );
  expect(audibleSidebandsHz).toEqual(sidebandsHz.map(frequencyHz => [frequencyHz]));
});

test('a new instance starts in mode Off beside one that follows tilt', async ({host}) => {
  await host.openHost();
  await host.playTone();
  await host.startMotion();

  await host.addTrack({isPanelOpen: true});
  await host.setGravity(FULL_FORWARD_TILT);

  await expect(host.getPanel(2).getByTestId('mode-off')).toBeChecked();
  await host.expectModulation({rateHz: 20, depth: 0.5}, 1);
  await host.expectModulation({rateHz: 5, depth: 0.6}, 2);
});

test('removing an instance leaves tilt running in another', async ({page, host}) => {
  await host.openHost();
  await page.getByTestId('host-add-track').click();
  await host.startMotion(1);
  await host.startMotion(2);

  await host.getTrack(1).getByTestId('track-remove').click();
  await host.setGravity(FULL_FORWARD_TILT);

  await expect(host.getTrack(1)).toHaveCount(0);
  await expect.poll(() => host.getUnitValue('tremolo.rateHz', 2)).toBeCloseTo(20);
});

test('a reopened project renders the same samples', async ({host}) => {
  await host.openHost();
  const defaultChecksum = await host.bounceTrack();
  await host.getPanel(1).getByTestId('effect-flanger').click();
  await host.tapSlider('flanger.feedback', 0.9);
  const sweep = [
    {timeSeconds: 1, value: 300},
    {timeSeconds: 8, value: 2500},
  ];
  await host.addTrack({...SMALL_OPEN_PANEL, lanes: {'autowah.cutoffHz': sweep}});
  await host.getPanel(2).getByTestId('effect-autowah').click();
  const checksums = [await host.bounceTrack(1), await host.bounceTrack(2)];

  await host.saveAndReopenProject();

  expect([await host.bounceTrack(1), await host.bounceTrack(2)]).toEqual(checksums);
  expect(new Set([defaultChecksum, ...checksums]).size).toBe(3);
});

test("an open panel follows the host's own preset", async ({host}) => {
  await host.openHost();
  const panel = host.getPanel();
  await panel.getByTestId('effect-phaser').click();
  await panel.getByTestId('open-mappings').click();
  await panel.getByTestId('source-phaser.rateHz-tiltRoll').click();
  const hostPreset = await host.saveUnit();
  await panel.getByTestId('source-phaser.rateHz-none').click();
  await panel.getByTestId('panel-back').click();
  await panel.getByTestId('effect-tremolo').click();

  await host.restoreUnit(hostPreset);

  await expect(panel.getByTestId('effect-phaser')).toBeChecked();
  await expect(panel.getByTestId('summary-tiltRoll')).toHaveText('Rate');
});

test('damaged state loads what it can', async ({host}) => {
  await host.openHost();

  await host.restoreUnit({
    formatVersion: 99,
    values: {effect: 3, 'ringmod.carrierHz': 1e9, 'ringmod.mix': 'loud'},
    panelJson: '{"controlMode":',
  });

  await expect(host.getPanel().getByTestId('value-ringmod.carrierHz')).toHaveText('4000 Hz');
  await expect(host.getPanel().getByTestId('value-ringmod.mix')).toHaveText('50%');
  await expect(host.getPanel().getByTestId('mode-off')).toBeChecked();
});
