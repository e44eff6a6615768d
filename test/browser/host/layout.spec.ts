import AxeBuilder from '@axe-core/playwright';
import {PANEL_SIZES} from '../../../dev/host/panelSizes';
import {MIN_TARGET_SIZE} from '../../../src/theme/metrics';
import {createStoredPreset, expect, test} from './fixtures';

const [SMALLEST_SIZE] = PANEL_SIZES;

/** The smallest size of each arrangement and of each of its variants. */
const BOUNDARY_SIZES = [
  {width: 320, height: 228},
  {width: 320, height: 290},
  {width: 320, height: 480},
  {width: 640, height: 180},
  {width: 640, height: 290},
  {width: 740, height: 930},
  {width: 1000, height: 690},
];

/** Runs in the page. Describes each control that is too small or cut off, and each cut text. */
function findLayoutFaults(panel, minTargetSize) {
  function isClipped(element) {
    const box = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      panel.contains(parent);
      parent = parent.parentElement
    ) {
      if (parent.matches('[data-testid=mapping-grid], [data-testid=preset-list]')) {
        return false;
      }
      const {left, right, top, bottom} = parent.getBoundingClientRect();
      const overhang = Math.max(
        left - box.left,
        box.right - right,
        top - box.top,
        box.bottom - bottom,
      );
      if (overhang > 1 && getComputedStyle(parent).overflow !== 'visible') {
        return true;
      }
    }
    return false;
  }
  const isSmall = ({offsetWidth, offsetHeight}) =>
    Math.min(offsetWidth, offsetHeight) < minTargetSize;
  const controls = [
    ...panel.querySelectorAll('[role=button], [role=radio], [role=switch], [role=slider], input'),
  ];
  const texts = [...panel.querySelectorAll('[dir=auto]:not(input)')];
  return [
    ...controls.filter(isSmall).map(control => `small: ${control.dataset.testid}`),
    ...controls.filter(isClipped).map(control => `clipped: ${control.dataset.testid}`),
    ...texts
      .filter(text => text.scrollWidth > text.clientWidth || isClipped(text))
      .map(text => `cut: ${text.textContent}`),
  ];
}

function expectNoLayoutFaults(panel, description) {
  return expect
    .poll(() => panel.evaluate(findLayoutFaults, MIN_TARGET_SIZE), description)
    .toEqual([]);
}

async function resizePanel(host, panelSize) {
  await host.updateTrack({panelSize});
  const content = host.getPanel().getByTestId('panel-content');
  await expect(content).toHaveCSS('width', `${panelSize.width}px`);
  await expect(content).toHaveCSS('height', `${panelSize.height}px`);
}

async function expectNoSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .include('[data-testid=panel]')
    .setLegacyMode()
    .analyze();
  expect(violations.filter(({impact}) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

for (const language of ['en', 'ja']) {
  test(`every control fits and is a full target at every size, in ${language}`, async ({host}) => {
    await host.openHost({settings: {language}});
    const panel = host.getPanel();
    // The phaser has the most controls and the longest names.
    await panel.getByTestId('effect-phaser').click();
    await panel.getByTestId('save-preset').click();

    for (const {width, height} of [...PANEL_SIZES, ...BOUNDARY_SIZES]) {
      await resizePanel(host, {width, height});
      await expect(panel.getByTestId('slider-phaser.mix')).toBeVisible();
      await expectNoLayoutFaults(panel, `${width}×${height}`);
    }
  });

  test(`the pages and the save dialog fit the smallest panel, in ${language}`, async ({host}) => {
    await host.openHost({settings: {language}});
    const panel = host.getPanel();
    await resizePanel(host, SMALLEST_SIZE);

    for (const testId of [
      'open-motion',
      'open-mappings',
      'panel-back',
      'panel-back',
      'open-presets',
      'save-preset',
      'dialog-confirm',
    ]) {
      await panel.getByTestId(testId).click();
      await expectNoLayoutFaults(panel, `after ${testId}`);
    }

    await expect(panel.getByTestId('dialog-error')).toBeVisible();
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} panel`, async ({page, host}) => {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width: 1600, height: 1000});
    await host.openHost({presets: [createStoredPreset('Bell')]});
    const panel = host.getPanel();
    await expectNoSeriousViolations(page);

    await host.startMotion();
    await resizePanel(host, {width: 1180, height: 760});
    await expectNoSeriousViolations(page);

    await resizePanel(host, SMALLEST_SIZE);
    await expectNoSeriousViolations(page);
    await panel.getByTestId('open-motion').click();
    await expectNoSeriousViolations(page);
  });
}
