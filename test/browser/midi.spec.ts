import {CLICK_TEST_TONE, expectNoClicks} from './support/audio';
import {expect, test} from './support/fixtures';
import {createMidiMapping} from './support/storedRecords';
import {closeSheet, openTab, pairPedal} from './support/userActions';

const CONTROL_CHANGE = 0xb0;
const TIMING_CLOCK = 0xf8;
const KNOB_CC = 21;
const SWITCH_CC = 80;
const SWITCH_DOWN = [CONTROL_CHANGE, SWITCH_CC, 127];
const SWITCH_UP = [CONTROL_CHANGE, SWITCH_CC, 0];
/** Twice the interval within which a second edge counts as contact bounce. */
const DEBOUNCE_WAIT_MS = 100;

const DEPTH_MAPPING = createMidiMapping('param', 'tremolo.depth', KNOB_CC);

async function learnNextEffect(page, rig, transport = 'usb') {
  await page.getByTestId('learn-nextEffect').click();
  await rig.sendMidi(SWITCH_DOWN, transport);
  await expect(page.getByTestId('midi-row-nextEffect')).toContainText('CC 80 · Ch 1');
  await page.waitForTimeout(DEBOUNCE_WAIT_MS);
}

test('acceptance check 7: a knob learned to phaser feedback is listed and moves the value', async ({
  page,
  rig,
}) => {
  await rig.launchApp();
  await page.getByTestId('effect-phaser').click();
  await page.getByTestId('readout-x').click();

  await page.getByTestId('learn-phaser.feedback').click();
  await rig.sendMidi([CONTROL_CHANGE, KNOB_CC, 64]);
  await expect(page.getByTestId('midi-row-phaser.feedback')).toContainText('CC 21 · Ch 1');

  await rig.sendMidi([CONTROL_CHANGE, KNOB_CC, 0]);
  await expect(page.getByTestId('value-phaser.feedback')).toHaveText('0%');
  await rig.sendMidi([CONTROL_CHANGE, KNOB_CC, 127]);
  await expect(page.getByTestId('value-phaser.feedback')).toHaveText('95%');
  expect(await rig.getParam('phaser.feedback')).toBeCloseTo(0.95);

  await closeSheet(page);
  await openTab(page, 'midi');
  const mappingRow = page.getByTestId('mapping-phaser.feedback');
  await expect(mappingRow).toContainText('Phaser · Feedback');
  await expect(mappingRow).toContainText('CC 21 · Ch 1 · 0% to 95%');
});

test('acceptance check 8: a learned foot switch goes from tremolo to flanger without a click', async ({
  page,
  rig,
}) => {
  await rig.launchApp();
  await openTab(page, 'midi');
  await learnNextEffect(page, rig);
  await rig.sendMidi(SWITCH_UP);
  await openTab(page, 'perform');
  await rig.playTone();
  await rig.expectModulation({rateHz: 5, depth: 0.6});

  await rig.playTone(CLICK_TEST_TONE);
  const capture = await rig.captureAudio(0.5, () => rig.sendMidi(SWITCH_DOWN));

  expectNoClicks(capture);
  await expect(page.getByTestId('effect-flanger')).toBeChecked();
  await rig.playTone();
  const flangerSweep = await rig.measureOutputModulation();
  expect(flangerSweep.rateHz).toBeLessThan(3);
  expect(flangerSweep.depth).toBeGreaterThan(0.1);
});

test('a latching switch also fires when it sends 0', async ({page, rig}) => {
  await rig.launchApp();
  await openTab(page, 'midi');
  await learnNextEffect(page, rig);
  await page.getByTestId('latching-nextEffect').click();

  await rig.sendMidi(SWITCH_UP);

  expect((await rig.getEngineState()).effect).toBe('flanger');
});

test('a Bluetooth pedal out of range is marked, and its mapping works when it returns', async ({
  page,
  rig,
}) => {
  await rig.launchApp();
  await openTab(page, 'midi');
  await pairPedal(page);
  await learnNextEffect(page, rig, 'bluetooth');

  await rig.setFaults({bluetoothOutOfRange: true});
  await expect(page.getByTestId('midi-device-bluetooth')).toContainText('Not connected');

  await rig.setFaults({bluetoothOutOfRange: false});
  await rig.sendMidi(SWITCH_DOWN, 'bluetooth');
  expect((await rig.getEngineState()).effect).toBe('flanger');
});

test('the activity light flashes for notes, even under Reduce Motion', async ({page, rig}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await rig.launchApp();
  await openTab(page, 'midi');
  const light = page.getByTestId('midi-activity-light');

  const timerId = await page.evaluate(() =>
    setInterval(() => window.rig.midi([0x90, 60, 100]), 100),
  );
  await expect(page.getByTestId('midi-activity')).toContainText('Receiving');
  await expect(light).not.toHaveCSS('opacity', '0');

  await page.evaluate(id => clearInterval(id), timerId);
  await expect(light).toHaveCSS('opacity', '0');
});

test('cut-off messages, unknown messages and a clock flood neither bind nor move anything', async ({
  page,
  rig,
}) => {
  await rig.launchApp({midiMappings: JSON.stringify([DEPTH_MAPPING])});
  await openTab(page, 'midi');
  const initialState = await rig.getEngineState();
  const messages = [
    [],
    [CONTROL_CHANGE],
    [CONTROL_CHANGE, KNOB_CC],
    [CONTROL_CHANGE, KNOB_CC, 0xff],
    [0xf0, KNOB_CC, 127],
    [0xf4, KNOB_CC, 127],
    [KNOB_CC, 127],
    ...Array(5000).fill([TIMING_CLOCK]),
  ];
  const sendMessages = () => page.evaluate(list => list.forEach(window.rig.midi), messages);

  await sendMessages();
  expect(await rig.getEngineState()).toEqual(initialState);

  await page.getByTestId('learn-nextEffect').click();
  await sendMessages();
  await rig.sendMidi(SWITCH_DOWN);
  await expect(page.getByTestId('midi-row-nextEffect')).toContainText('CC 80 · Ch 1');
});

test('a mapping to a target that no longer exists does nothing, and can be removed', async ({
  page,
  rig,
}) => {
  const mappings = [
    createMidiMapping('param', 'chorus.rateHz', KNOB_CC),
    createMidiMapping('action', 'tapTempo', SWITCH_CC),
  ];
  await rig.launchApp({midiMappings: JSON.stringify(mappings)});
  await openTab(page, 'midi');
  const initialState = await rig.getEngineState();
  await expect(rig.app.getByText('Unknown target')).toHaveCount(2);

  await rig.sendMidi([CONTROL_CHANGE, KNOB_CC, 127]);
  await rig.sendMidi(SWITCH_DOWN);
  expect(await rig.getEngineState()).toEqual(initialState);

  await page.getByTestId('remove-mapping-chorus.rateHz').click();
  await page.getByTestId('remove-mapping-tapTempo').click();
  await expect(page.getByTestId('no-mappings')).toBeVisible();
});
