import {RigDriver} from '../support/RigDriver';
import {createStoredPreset, expect, test} from './fixtures';

async function savePreset(root, name) {
  await root.getByTestId('save-preset').click();
  await root.getByTestId('dialog-input').fill(name);
  await root.getByTestId('dialog-confirm').click();
}

/** Each page has its own copy of localStorage, which Chromium updates asynchronously. */
function waitForStoredPreset(page, name) {
  return expect.poll(() => page.evaluate(() => localStorage.getItem('presets'))).toContain(name);
}

test('a preset saved in the panel and one saved in the app are both present in both', async ({
  context,
  page,
  host,
}) => {
  await host.openHost();
  const appPage = await context.newPage();
  const rig = new RigDriver(appPage);
  await rig.launchApp();

  await savePreset(rig.app, 'From the app');
  await waitForStoredPreset(page, 'From the app');
  await savePreset(host.getPanel(), 'From the panel');
  await waitForStoredPreset(appPage, 'From the panel');

  await host.getPanel().getByTestId('open-presets').click();
  await expect(host.getPanel().getByTestId('preset-row')).toContainText([
    'From the panel',
    'From the app',
  ]);
  await rig.app.getByTestId('tab-presets').click();
  // The list recycles rows, so their order in the document is not their order on screen.
  const appNames = rig.app.getByTestId('preset-row-name');
  await expect
    .poll(async () => (await appNames.allTextContents()).sort())
    .toEqual(['From the app', 'From the panel']);
});

test('a camera preset loads as Off', async ({host}) => {
  await host.openHost({presets: [createStoredPreset('Hand bell', {controlMode: 'camera'})]});
  const panel = host.getPanel();
  await panel.getByTestId('mode-motion').click();

  await panel.getByTestId('open-presets').click();
  await panel.getByTestId('preset-row').click();
  await panel.getByTestId('panel-back').click();

  await expect(panel.getByTestId('mode-off')).toBeChecked();
  await expect(panel.getByTestId('value-ringmod.carrierHz')).toHaveText('300 Hz');
  await expect(panel.getByTestId('preset-name')).toHaveText('Hand bell');
  await expect(panel.getByTestId('preset-changed')).toHaveCount(0);
});

test('the last of 1,000 presets loads, with only the rows near it mounted', async ({host}) => {
  const presets = Array.from({length: 1000}, (_, index) =>
    createStoredPreset(`Preset ${index + 1}`),
  );
  await host.openHost({presets});
  const panel = host.getPanel();
  await panel.getByTestId('open-presets').click();

  await expect(async () => {
    await panel.getByTestId('preset-list').evaluate(list => (list.scrollTop = list.scrollHeight));
    await panel.getByText('Preset 1000').click({timeout: 1000});
  }).toPass();

  await expect(panel.getByTestId('preset-name')).toHaveText('Preset 1000');
  expect(await panel.getByTestId('preset-row').count()).toBeLessThan(60);
});

test('a failed save shows a banner and keeps the preset', async ({page, host}) => {
  await host.openHost();
  await page.getByLabel('Storage writes fail').check();
  const panel = host.getPanel();

  await savePreset(panel, 'Kept');
  await panel.getByTestId('open-presets').click();

  await expect(panel.getByTestId('banner-writeFailed')).toBeInViewport();
  await expect(panel.getByTestId('preset-row')).toContainText(['Kept']);
});
