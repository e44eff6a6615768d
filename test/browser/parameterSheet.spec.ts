import {expect, test} from './support/fixtures';

const THUMB_RADIUS = 13;
const CONTROL_CHANGE = 0xb0;

// Large enough to show the phone's frame unscaled.
test.use({viewport: {width: 1400, height: 1100}});

async function getSliderPoint(slider, position) {
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();
  return [x + THUMB_RADIUS + position * (width - 2 * THUMB_RADIUS), y + height / 2];
}

async function tapSlider(page, testId, position) {
  await page.mouse.click(...(await getSliderPoint(page.getByTestId(testId), position)));
}

test.beforeEach(({rig}) => rig.launchApp());

test('the sheet opens at the parameter of the tapped readout', async ({page}) => {
  await page.getByTestId('effect-flanger').click();

  await page.getByTestId('readout-x').click();

  await expect(page.getByTestId('slider-flanger.feedback')).toBeInViewport();
  await expect(page.getByTestId('slider-flanger.rateHz')).not.toBeInViewport();
});

test('the middle of a frequency slider is the geometric mean of its range', async ({page, rig}) => {
  await page.getByTestId('effect-autowah').click();
  await page.getByTestId('readout-y').click();

  await tapSlider(page, 'slider-autowah.cutoffHz', 0.5);

  await expect.poll(() => rig.getParam('autowah.cutoffHz')).toBeCloseTo(1000, -2);
});

test('a drag past the end of a slider sets the maximum', async ({page, rig}) => {
  await page.getByTestId('readout-y').click();
  const [x, y] = await getSliderPoint(page.getByTestId('slider-tremolo.rateHz'), 0.5);

  await page.mouse.down();
  await page.mouse.move(x + 300, y, {steps: 10});
  await page.mouse.up();

  await expect(page.getByTestId('value-tremolo.rateHz')).toHaveText('20.0 Hz');
  expect(await rig.getParam('tremolo.rateHz')).toBe(20);
});

test('a value that is set during bypass is shown', async ({page}) => {
  await page.getByTestId('bypass').click();
  await page.getByTestId('readout-x').click();

  await tapSlider(page, 'slider-tremolo.depth', 1);

  await expect(page.getByTestId('value-tremolo.depth')).toHaveText('100%');
});

test('a choice reaches the engine as its index', async ({page, rig}) => {
  await page.getByTestId('effect-phaser').click();
  await page.getByTestId('readout-y').click();

  await page.getByTestId('choice-phaser.stages-8').click();

  await expect(page.getByTestId('choice-phaser.stages-8')).toBeChecked();
  expect(await rig.getParam('phaser.stages')).toBe(3);
});

test('an inverted mapping gives its minimum to a raised hand', async ({page, rig}) => {
  await page.getByTestId('mode-camera').click();
  await rig.setHandGesture({height: 1, openness: 1});
  await page.getByTestId('readout-y').click();

  await page.getByTestId('invert-tremolo.rateHz-camera').click();

  await expect(page.getByTestId('value-tremolo.rateHz')).toHaveText('1.25 Hz');
});

test('a lowered maximum limits the gesture', async ({page, rig}) => {
  await page.getByTestId('mode-camera').click();
  await rig.setHandGesture({height: 1, openness: 1});
  await page.getByTestId('readout-x').click();

  await tapSlider(page, 'max-tremolo.depth-camera', 0.3);

  await expect.poll(() => rig.getParam('tremolo.depth')).toBeCloseTo(0.3, 1);
});

test('the readout shows the parameter that its axis is reassigned to', async ({page}) => {
  await page.getByTestId('effect-flanger').click();
  await page.getByTestId('readout-y').click();

  await page.getByTestId('source-flanger.rateHz-none').click();
  await expect(page.getByTestId('readout-y')).toContainText('Not assigned');
  await page.getByTestId('source-flanger.mix-handHeight').click();

  await expect(page.getByTestId('readout-y')).toContainText('Mix');
});

test('closing the sheet ends MIDI Learn', async ({page, rig}) => {
  await page.getByTestId('readout-y').click();
  await page.getByTestId('learn-tremolo.rateHz').click();

  await page.getByTestId('sheet-close').click();
  await expect(page.getByTestId('parameter-sheet')).toBeHidden();
  await rig.sendMidi([CONTROL_CHANGE, 21, 64]);

  await page.getByTestId('readout-y').click();
  await expect(page.getByTestId('midi-row-tremolo.rateHz')).toContainText('Not assigned');
});
