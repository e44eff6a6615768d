import {measureAmplitudeAt} from '../support/audio';
import {expect, test} from '../support/fixtures';
import {createMidiMapping} from '../support/storedRecords';

const STORED_MAPPINGS = {
  midiMappings: JSON.stringify([
    createMidiMapping('param', 'tremolo.depth', 21),
    createMidiMapping('action', 'nextEffect', 80),
  ]),
};

async function dragPastTopLeft(page, testId) {
  await page.getByTestId(testId).hover();
  await page.mouse.down();
  await page.mouse.move(0, 0);
  await page.mouse.up();
}

test('the hand pad raises and closes the hand', async ({page, rig}) => {
  await rig.launchApp();
  await page.getByTestId('mode-camera').click();

  await dragPastTopLeft(page, 'rig-hand-pad');

  await expect.poll(() => rig.getReadout('y')).toBe(20);
  await expect.poll(() => rig.getReadout('x')).toBe(0);
});

for (const frameName of ['phone', 'phoneLandscape']) {
  test(`the tilt pad tilts forward and left in the ${frameName} frame`, async ({page, rig}) => {
    await rig.launchApp();
    await page.getByTestId('rig-frame').selectOption(frameName);
    await page.getByTestId('mode-motion').click();
    await expect.poll(() => rig.getReadout('x')).toBe(50);

    await dragPastTopLeft(page, 'rig-tilt-pad');

    await expect.poll(() => rig.getReadout('y')).toBe(20);
    await expect.poll(() => rig.getReadout('x')).toBe(0);
  });
}

test('the browser’s orientation sensor tilts the device', async ({page, context, rig}) => {
  const devTools = await context.newCDPSession(page);
  const setOrientation = angles =>
    devTools.send('DeviceOrientation.setDeviceOrientationOverride', {alpha: 0, ...angles});
  await rig.launchApp();
  await setOrientation({beta: 0, gamma: 0});
  await page.getByTestId('rig-tilt-source-sensor').click();
  await page.getByTestId('mode-motion').click();
  await expect.poll(() => rig.getReadout('x')).toBe(50);

  await setOrientation({beta: -46, gamma: 0});
  await expect.poll(() => rig.getReadout('y')).toBe(20);

  await setOrientation({beta: 0, gamma: 46});
  await expect.poll(() => rig.getReadout('x')).toBe(100);
});

test('a knob sends its control change', async ({page, rig}) => {
  await rig.launchApp(STORED_MAPPINGS);

  await page.getByTestId('rig-knob-21').press('End');

  expect(await rig.getParam('tremolo.depth')).toBe(1);
});

test('one click of a foot switch is one action', async ({page, rig}) => {
  await rig.launchApp(STORED_MAPPINGS);

  await page.getByTestId('rig-foot-switch-80').click();

  expect((await rig.getEngineState()).effect).toBe('flanger');
});

test('rig.midi reaches the engine before it returns', async ({page, rig}) => {
  await rig.launchApp(STORED_MAPPINGS);

  const depth = await page.evaluate(() => {
    window.rig.midi([0xb0, 21, 127]);
    return window.rig.engine().params['tremolo.depth'];
  });

  expect(depth).toBe(1);
});

test('a Web MIDI input becomes a source', async ({page, rig}) => {
  await rig.launchApp(STORED_MAPPINGS);
  // Chromium has no simulated MIDI device.
  const input = await page.evaluateHandle(() => {
    const port = {id: 'port-1', name: 'Keyboard', state: 'connected'};
    navigator.requestMIDIAccess = async () => ({inputs: new Map([[port.id, port]])});
    return port;
  });
  await page.getByTestId('rig-web-midi').click();

  await input.evaluate(port => port.onmidimessage({data: Uint8Array.of(0xb0, 21, 0)}));

  expect(await rig.getParam('tremolo.depth')).toBe(0);
});

test('a key sounds the synth for as long as it is pressed', async ({page, rig}) => {
  await rig.launchApp({
    instrument: JSON.stringify({componentId: 'rig-synth'}),
    settings: JSON.stringify({inputSource: 'instrument'}),
  });

  await page.getByTestId('rig-key-69').focus();
  await page.keyboard.down('Space');
  expect(measureAmplitudeAt(await rig.captureAudio(0.5), 440)).toBeGreaterThan(0.03);

  await page.keyboard.up('Space');
  await rig.expectSilence();
});
