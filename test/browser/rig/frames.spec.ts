import AxeBuilder from '@axe-core/playwright';
import {FRAMES} from '../../../dev/frame/frames';
import {expect, test} from '../support/fixtures';

test.beforeEach(({rig}) => rig.launchApp());

test('every frame has its device’s size and fits a 1280×720 window', async ({page, rig}) => {
  for (const [name, {width, height}] of Object.entries(FRAMES)) {
    await page.getByTestId('rig-frame').selectOption(name);

    await expect(rig.app).toHaveJSProperty('offsetWidth', width);
    await expect(rig.app).toHaveJSProperty('offsetHeight', height);
    await expect(rig.app).toBeInViewport({ratio: 0.999});
  }
});

test('a slider in a sheet follows the pointer in a scaled frame', async ({page, rig}) => {
  await page.getByTestId('rig-frame').selectOption('tablet');
  await page.getByTestId('readout-x').click();
  const slider = page.getByTestId('slider-tremolo.depth');
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();

  await page.mouse.move(x + 0.1 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.5 * width, y + height / 2, {steps: 5});
  await page.mouse.up();

  expect(await rig.getParam('tremolo.depth')).toBeCloseTo(0.5, 1);
});

test('the app fills a phone-sized window', async ({page, rig}) => {
  const viewport = {width: 390, height: 844};
  await page.setViewportSize(viewport);

  await rig.relaunchApp();

  await expect.poll(() => rig.app.boundingBox()).toEqual({x: 0, y: 0, ...viewport});
  await rig.expectSound();
});

test('the rig’s controls pass axe in both colour schemes', async ({page}) => {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});

    const {violations} = await new AxeBuilder({page}).include('.rig-panel').analyze();

    expect(violations).toEqual([]);
  }
});
