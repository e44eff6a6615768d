import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {walkApp} from './support/walk';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = ['button', 'link', 'radio', 'switch', 'slider', 'tab']
  .map(role => `[role="${role}"]`)
  .join();

async function findSeriousViolations(page, view) {
  const {violations} = await new AxeBuilder({page})
    .include(`[data-testid="${await view.getAttribute('data-testid')}"]`)
    .options({resultTypes: ['violations']})
    // The default mode opens a second page for each run, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

function findSmallTargets(view) {
  return view
    .locator(TARGET_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (targets, minSize) =>
        targets
          .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
          .map(target => target.outerHTML),
      MIN_TARGET_SIZE,
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every tab, sheet and dialog passes axe and has 44-point targets in the ${colorScheme} theme`, async ({
    page,
    rig,
  }) => {
    test.slow();
    await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
    await rig.launchApp();
    // axe skips the contrast of text that is scrolled out of view, and a tablet shows the most.
    await page.evaluate(() => window.rig.setFrame('tablet'));

    await walkApp(page, rig, async (viewName, view) => {
      expect.soft(await findSeriousViolations(page, view), viewName).toEqual([]);
      expect.soft(await findSmallTargets(view), viewName).toEqual([]);
    });
  });
}
