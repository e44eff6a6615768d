import {expect, type Locator, type Page} from '@playwright/test';
import {HostDriver} from '../host/HostDriver';
import type {RigDriver} from './RigDriver';
import {chooseInstrument, closeSheet, openTab, submitName} from './userActions';

/** Digits belong to neither language. */
const WALK_PRESET_NAME = '1975';

/** Called once for each view. `view` is the open dialog or sheet, or else the whole app or panel. */
type Visitor = (viewName: string, view: Locator) => Promise<void>;

/** Opens every tab, sheet and dialog of a freshly launched app, and ends on Settings. */
export async function walkApp(page: Page, rig: RigDriver, visit: Visitor) {
  const overlay = rig.app.getByRole('dialog');

  async function visitTab(name: string) {
    await openTab(page, name);
    await expect(page.getByTestId(`tab-${name}`)).toHaveAttribute('aria-selected', 'true');
    await visit(name, rig.app);
  }

  async function visitOverlay(openerTestId: string) {
    await page.getByTestId(openerTestId).click();
    // A trial click waits until the overlay has stopped moving.
    await overlay.getByTestId(/^(sheet-close|dialog-cancel)$/).click({trial: true});
    await visit(openerTestId, overlay);
  }

  async function visitSheet(openerTestId: string) {
    await visitOverlay(openerTestId);
    await closeSheet(page);
  }

  await visitTab('presets');

  await visitTab('perform');
  await visitSheet('readout-y');
  await visitOverlay('save-preset');
  await submitName(page, WALK_PRESET_NAME);

  await openTab(page, 'sources');
  await visitSheet('choose-instrument');
  await chooseInstrument(page, 'Rig Synth');
  await visitTab('sources');
  await visitSheet('show-instrument-ui');
  await visitOverlay('remove-instrument');
  await page.getByTestId('dialog-confirm').click();

  await openTab(page, 'midi');
  for (const action of ['nextEffect', 'nextPreset']) {
    await page.getByTestId(`learn-${action}`).click();
    await rig.sendMidi([0xb0, 80, 127]);
  }
  await expect(overlay).toBeVisible();
  await visit('replace-mapping', overlay);
  await page.getByTestId('dialog-cancel').click();
  await visitTab('midi');
  await page.getByTestId('clear-nextEffect').click();
  await visitSheet('instrument-channel');

  await openTab(page, 'presets');
  await page.getByTestId('preset-actions').click();
  await visitTab('presets');
  await visitOverlay('preset-rename');
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('preset-actions').click();
  await visitOverlay('preset-delete');
  await page.getByTestId('dialog-confirm').click();

  await visitTab('settings');
  await visitSheet('hand-range');
}

/** Opens the host page, then the plug-in's panel with its pages and its dialog. */
export async function walkPanel(page: Page, visit: Visitor) {
  const host = new HostDriver(page);
  const panel = host.getPanel();
  await host.openHost();
  await visit('panel', panel);

  for (const [openerTestId, closerTestId] of [
    ['open-mappings', 'panel-back'],
    ['open-presets', 'panel-back'],
    ['save-preset', 'dialog-cancel'],
  ]) {
    await panel.getByTestId(openerTestId).click();
    await expect(panel.getByTestId(closerTestId)).toBeVisible();
    await visit(`panel ${openerTestId}`, panel);
    await panel.getByTestId(closerTestId).click();
  }
}
