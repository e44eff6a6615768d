import {expect, test} from './support/fixtures';

/** Starting from an upright phone, each frame has another arrangement than the one before it. */
const FRAME_NAMES = ['phoneLandscape', 'smallPhone', 'tablet', 'phone', 'tabletLandscape'];

/** Resolves once the new arrangement has replaced the previous one. */
async function setFrame(page, frameName) {
  const readout = await page.getByTestId('readout-y').elementHandle();
  await page.evaluate(name => window.rig.setFrame(name), frameName);
  await expect.poll(() => readout.evaluate(element => element.isConnected)).toBe(false);
}

function measureOverflow(page) {
  return page.getByTestId('screen-perform').evaluate(screen => ({
    scrollDistance: screen.scrollHeight - screen.clientHeight,
    truncatedTexts: [...screen.querySelectorAll('[dir]')]
      .filter(text => text.scrollWidth > text.clientWidth)
      .map(text => text.textContent),
  }));
}

for (const locale of ['en-US', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({locale});

    test('Perform fits every frame with a banner', async ({page, rig}) => {
      await rig.launchApp();
      await page.getByTestId('effect-flanger').click();
      await rig.expectSound();
      await rig.setFaults({interfaceUnplugged: true});
      await expect(page.getByTestId('banner-fallbackMuted')).toBeVisible();

      for (const frameName of FRAME_NAMES) {
        await setFrame(page, frameName);
        await expect
          .poll(() => measureOverflow(page), frameName)
          .toEqual({scrollDistance: 0, truncatedTexts: []});
      }
    });
  });
}
