import {measureAmplitudeAt} from './support/audio';
import {expect, test} from './support/fixtures';
import {chooseInstrument, closeSheet, moveSliderToEnd, openTab} from './support/userActions';

/** A5. */
const NOTE = 81;
const NOTE_HZ = 880;
const NOTE_ON = [0x90, NOTE, 127];
const NOTE_OFF = [0x80, NOTE, 0];
const DEFAULT_CARRIER_HZ = 440;

async function selectSquareWave(page) {
  await page.getByTestId('show-instrument-ui').click();
  await page.getByTestId('rig-synth-square').click();
  await closeSheet(page);
}

async function expectSquareWave(page) {
  await page.getByTestId('show-instrument-ui').click();
  await expect(page.getByTestId('rig-synth-square')).toHaveAttribute('aria-pressed', 'true');
}

test.beforeEach(async ({page, rig}) => {
  await rig.launchApp();
  await openTab(page, 'sources');
  await chooseInstrument(page, 'Rig Synth');
  await expect(page.getByTestId('input-instrument')).toBeChecked();
});

test('acceptance check 9: the keyboard plays the chosen instrument through the effect', async ({
  page,
  rig,
}) => {
  const measureAmplitude = async frequencyHz =>
    measureAmplitudeAt(await rig.captureAudio(0.5), frequencyHz);
  const sidebandHz = NOTE_HZ - DEFAULT_CARRIER_HZ;
  await rig.expectSilence();

  await rig.sendMidi(NOTE_ON);
  await expect.poll(() => measureAmplitude(NOTE_HZ)).toBeGreaterThan(0.03);
  await expect.poll(() => measureAmplitude(sidebandHz)).toBeLessThan(0.001);

  await openTab(page, 'perform');
  await page.getByTestId('effect-ringmod').click();
  await page.getByTestId('readout-x').click();
  await moveSliderToEnd(page.getByTestId('slider-ringmod.mix'), 'max');
  await expect.poll(() => measureAmplitude(sidebandHz)).toBeGreaterThan(0.03);
  await expect.poll(() => measureAmplitude(NOTE_HZ)).toBeLessThan(0.001);

  await rig.sendMidi(NOTE_OFF);
  await rig.expectSilence();
});

test('a refused load is reported, and leaves the slot empty', async ({page, rig}) => {
  await chooseInstrument(page, 'Broken Organ');

  await expect(page.getByTestId('instrument-loadFailed')).toContainText(
    'Instrument could not be loaded',
  );
  await expect(page.getByTestId('show-instrument-ui')).toHaveCount(0);
  await rig.sendMidi(NOTE_ON);
  await rig.expectSilence();
});

test('an instrument missing at relaunch is unavailable, and returns with its state', async ({
  page,
  rig,
}) => {
  await selectSquareWave(page);

  await rig.setFaults({synthUninstalled: true});
  await rig.relaunchApp();
  await openTab(page, 'sources');
  await expect(page.getByTestId('instrument-unavailable')).toContainText('Instrument unavailable');

  await rig.setFaults({synthUninstalled: false});
  await rig.relaunchApp();
  await openTab(page, 'sources');
  await expectSquareWave(page);
});

test('a crashed instrument loads again with the state that its panel was closed with', async ({
  page,
}) => {
  await selectSquareWave(page);

  await page.getByTestId('rig-crash-instrument').click();
  await page.getByTestId('instrument-crashed-action').click();

  await expectSquareWave(page);
});

test('removing the instrument returns to the interface', async ({page, rig}) => {
  await page.getByTestId('remove-instrument').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('instrument-empty')).toBeVisible();
  await expect(page.getByTestId('input-interface-1')).toBeChecked();
  await rig.expectSound();
});

test('switching a source off releases its held and sustained notes', async ({page, rig}) => {
  await openTab(page, 'midi');
  await rig.sendMidi([0xb0, 64, 127]);
  await rig.sendMidi(NOTE_ON);
  await rig.expectSound();

  await rig.app.getByRole('switch', {name: 'Rig Controller'}).click();

  await rig.expectSilence();
});

test('the instrument plays only the chosen channel', async ({page, rig}) => {
  await openTab(page, 'midi');
  await expect(page.getByTestId('instrument-channel')).toContainText('Omni');
  await page.getByTestId('instrument-channel').click();
  await page.getByTestId('channel-2').click();

  await rig.sendMidi(NOTE_ON);
  await rig.expectSilence();

  await rig.sendMidi([0x91, NOTE, 127]);
  await rig.expectSound();
});
