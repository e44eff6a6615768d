import {expect, type Page} from '@playwright/test';
import type {TrackSettings} from '../../../dev/host/track';
import {measureModulation, TEST_TONE} from '../support/audio';
import {createGravity} from '../support/gravity';

/** Relative to the flat device on which `startMotion` centres. */
export const FULL_FORWARD_TILT = createGravity(-45);
export const FULL_RIGHT_TILT = {x: Math.SQRT1_2, y: 0, z: -Math.SQRT1_2};

/** Drives the host page through `window.host`. `trackNumber` defaults to the first track. */
export class HostDriver {
  constructor(private readonly page: Page) {}

  /** Opens one track with its panel. `records` is the content of the app's storage, by key. */
  async openHost(records: Record<string, unknown> = {}) {
    await this.page.addInitScript(values => {
      for (const [key, value] of Object.entries(values)) {
        localStorage.setItem(key, localStorage.getItem(key) ?? JSON.stringify(value));
      }
    }, records);
    await this.page.goto('/host/');
    await expect(this.getPanel().getByTestId('bypass')).toBeVisible({timeout: 120_000});
  }

  async playTone(tone = TEST_TONE) {
    await this.page.getByTestId('rig-start').click();
    await this.page.evaluate(value => window.host.playTone(value), tone);
  }

  /** Reloads the page in between, so that no instance or store survives. */
  async saveAndReopenProject() {
    await this.page.getByTestId('host-save').click();
    await expect(this.page.getByTestId('host-project-note')).toContainText('Saved');
    await this.page.reload();
    await this.page.getByTestId('host-reopen').click();
    await expect(this.page.getByTestId('host-project-note')).toContainText('Reopened');
  }

  getTrack(trackNumber = 1) {
    return this.page.getByTestId(`track-${trackNumber}`);
  }

  getPanel(trackNumber = 1) {
    return this.getTrack(trackNumber).getByTestId('panel');
  }

  async addTrack(settings: Partial<TrackSettings>) {
    const trackNumber = await this.page.evaluate(() => window.host.addTrack());
    await this.updateTrack(settings, trackNumber);
  }

  updateTrack(changes: Partial<TrackSettings>, trackNumber = 1) {
    return this.page.evaluate(args => window.host.updateTrack(...args), [trackNumber, changes]);
  }

  async getLane(key: string) {
    return (await this.page.evaluate(() => window.host.getTrack(1))).lanes[key] ?? [];
  }

  saveUnit(trackNumber = 1) {
    return this.page.evaluate(number => window.host.saveUnit(number), trackNumber);
  }

  restoreUnit(savedState: unknown) {
    return this.page.evaluate(state => window.host.restoreUnit(1, state), savedState);
  }

  async getUnitValue(key: string, trackNumber = 1) {
    return (await this.saveUnit(trackNumber)).values[key];
  }

  /** `position` is 0 to 1. */
  async tapSlider(key: string, position: number, trackNumber = 1) {
    const slider = this.getPanel(trackNumber).getByTestId(`slider-${key}`);
    const {width, height} = await slider.boundingBox();
    await slider.click({position: {x: position * (width - 2) + 1, y: height / 2}});
  }

  async startMotion(trackNumber = 1) {
    const panel = this.getPanel(trackNumber);
    await panel.getByTestId('mode-motion').click();
    await panel.getByTestId('tilt-center').click();
    await expect
      .poll(async () => JSON.parse((await this.saveUnit(trackNumber)).panelJson).tiltCenter)
      .not.toBeNull();
  }

  setGravity(gravity) {
    return this.page.evaluate(value => window.host.gravity(value), gravity);
  }

  captureAudio(durationSeconds: number, trackNumber = 1) {
    return this.page.evaluate(
      args => window.host.captureTrack(...args),
      [trackNumber, durationSeconds],
    );
  }

  /** Resolves with the checksum of the samples. */
  bounceTrack(trackNumber = 1) {
    return this.page.evaluate(number => window.host.bounceTrack(number), trackNumber);
  }

  /** Within 0.5 Hz and 0.05. Needs `TEST_TONE`. */
  async expectModulation({rateHz, depth}, trackNumber = 1) {
    await expect
      .poll(async () => measureModulation(await this.captureAudio(0.6, trackNumber)))
      .toEqual({rateHz: expect.closeTo(rateHz, 0), depth: expect.closeTo(depth, 1)});
  }
}
