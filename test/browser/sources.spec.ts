import {convertToDb} from '../signal/levels';
import {expect, test} from './support/fixtures';
import {chooseInstrument, moveSliderToEnd, openTab} from './support/userActions';

test.beforeEach(async ({page, rig}) => {
  await rig.launchApp();
  await page.getByTestId('bypass').click();
  await rig.playTone();
  await openTab(page, 'sources');
});

test('the selection follows the input in use while the chosen interface leaves and returns', async ({
  page,
  rig,
}) => {
  await expect(page.getByTestId('input-interface-1')).toBeChecked();
  await page.getByTestId('input-interface-2').click();
  await expect(page.getByTestId('input-interface-2')).toBeChecked();

  await rig.setFaults({interfaceUnplugged: true});
  await expect(page.getByTestId('input-builtin')).toBeChecked();
  await expect(page.getByTestId('no-interface')).toContainText('No audio interface connected');

  await rig.setFaults({interfaceUnplugged: false});
  await expect(page.getByTestId('input-interface-2')).toBeChecked();
});

test('choosing the microphone over the speaker explains the mute, and offers to listen', async ({
  page,
  rig,
}) => {
  await rig.setFaults({builtInSpeaker: true});

  await page.getByTestId('input-builtin').click();
  await rig.expectSilence();

  await page.getByTestId('screen-sources').getByRole('button', {name: 'Listen anyway'}).click();
  await rig.expectSound();
});

test('input gain changes the level by the decibels shown', async ({page, rig}) => {
  const initialRms = await rig.measureOutputRms();

  await moveSliderToEnd(page.getByTestId('slider-inputGain'), 'min');

  await expect(page.getByTestId('value-inputGain')).toHaveText('-24 dB');
  await expect
    .poll(async () => convertToDb((await rig.measureOutputRms()) / initialRms))
    .toBeCloseTo(-24, 0);
});

test('monitoring off mutes the live input', async ({page, rig}) => {
  await rig.expectSound();

  await page.getByTestId('monitoring').click();

  await rig.expectSilence();
});

test('the engine reports the granted buffer size and the sample rate', async ({page}) => {
  await page.getByTestId('bufferFrames-512').click();

  await expect(page.getByTestId('granted-buffer')).toHaveText('512 frames');
  await expect(page.getByTestId('sample-rate')).toHaveText('48,000 Hz');
});

test('with the microphone denied, only a hosted instrument plays', async ({page, rig}) => {
  await rig.setFaults({microphoneDenied: true});
  await expect(page.getByTestId('microphone-denied-action')).toHaveText('Open Settings');
  await expect(page.getByTestId('input-builtin')).toBeDisabled();
  await rig.expectSilence();

  await chooseInstrument(page, 'Rig Synth');
  await rig.sendMidi([0x90, 69, 100]);

  await rig.expectSound();
});
