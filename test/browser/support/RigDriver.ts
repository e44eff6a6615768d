import {expect, type Page} from '@playwright/test';
import type {Faults} from '../../../dev/faults';
import {createHandPose, type HandGesture} from '../../../dev/hand/handModel';
import {measureRms} from '../../signal/levels';
import {AUDIBLE_RMS, measureModulation, SILENT_RMS, TEST_TONE} from './audio';

export const CAMERA_FRAME = {width: 720, height: 1280};

const RMS_WINDOW_SECONDS = 0.25;
/** Longer than any effect's tail at its default values. */
const SETTLING_SECONDS = 0.3;

/** Drives the rig's page through `window.rig`. Durations are counted in rendered audio. */
export class RigDriver {
  constructor(private readonly page: Page) {}

  /** The app without the rig's controls. */
  get app() {
    return this.page.getByTestId('rig-app');
  }

  /** `storedTexts` is the content of storage, by key, before the first launch. */
  async launchApp(storedTexts: Record<string, string> = {}) {
    await this.page.addInitScript(texts => {
      for (const [key, text] of Object.entries(texts)) {
        localStorage.setItem(key, localStorage.getItem(key) ?? text);
      }
    }, storedTexts);
    await this.page.goto('/');
    await this.page.getByTestId('rig-start').click();
  }

  /** Storage and faults persist. The signal returns to the riff. */
  async relaunchApp() {
    await this.page.reload();
    await this.page.getByTestId('rig-start').click();
  }

  setFaults(faults: Partial<Faults>) {
    return this.page.evaluate(value => window.rig.setFaults(value), faults);
  }

  setHandPose(pose) {
    return this.page.evaluate(value => window.rig.hand(value), pose);
  }

  setHandGesture(gesture: HandGesture) {
    return this.setHandPose(createHandPose(gesture, CAMERA_FRAME));
  }

  setGravity(gravity) {
    return this.page.evaluate(value => window.rig.gravity(value), gravity);
  }

  sendMidi(bytes: number[], transport = 'usb') {
    return this.page.evaluate(args => window.rig.sendMidi(...args), [transport, bytes]);
  }

  getEngineState() {
    return this.page.evaluate(() => window.rig.engine());
  }

  async getParam(key: string) {
    return (await this.getEngineState()).params[key];
  }

  /** The number that a readout shows. A ratio is in percent. */
  async getReadout(axis: 'x' | 'y') {
    return Number(await this.page.getByTestId(`readout-${axis}-value`).textContent());
  }

  /** The height of a level meter's bar, which is 0 in silence. */
  async getMeterHeight(channel: 'input' | 'output') {
    return Number(await this.page.getByTestId(`meter-${channel}-bar`).getAttribute('height'));
  }

  /** Resolves once the previous signal has left the effect. */
  async playTone(tone = TEST_TONE) {
    await this.page.evaluate(value => window.rig.playTone(value), tone);
    await this.captureAudio(SETTLING_SECONDS);
  }

  /** Records while `action` runs, and for `durationSeconds` after it. */
  async captureAudio(durationSeconds: number, action?: () => Promise<unknown>) {
    await this.page.evaluate(() => window.rig.startCapture());
    await action?.();
    return this.page.evaluate(seconds => window.rig.finishCapture(seconds), durationSeconds);
  }

  async measureOutputRms() {
    return measureRms((await this.captureAudio(RMS_WINDOW_SECONDS)).left);
  }

  /** Needs `TEST_TONE`. */
  async measureOutputModulation() {
    return measureModulation(await this.captureAudio(1));
  }

  async expectSound() {
    await expect.poll(() => this.measureOutputRms()).toBeGreaterThan(AUDIBLE_RMS);
  }

  async expectSilence() {
    await expect.poll(() => this.measureOutputRms()).toBeLessThan(SILENT_RMS);
  }

  /** Within 0.5 Hz and 0.05. Needs `TEST_TONE`. */
  async expectModulation({rateHz, depth}) {
    await expect
      .poll(() => this.measureOutputModulation())
      .toEqual({rateHz: expect.closeTo(rateHz, 0), depth: expect.closeTo(depth, 1)});
  }
}
