import {expect} from '@playwright/test';
import type {AudioCapture} from '../../../dev/audio/captureProtocol';
import {measurePeak, measureRms, measureSecondDifference} from '../../signal/levels';
import {computeSpectrum, measureBandAmplitude} from '../../signal/spectrum';

/** Half a period is a whole number of frames at 48 kHz, so its envelope has no ripple. */
export const TEST_TONE = {frequencyHz: 200, amplitude: 0.25};

/** The tone for which `CLICK_THRESHOLD` is defined, with every parameter at its default. */
export const CLICK_TEST_TONE = {frequencyHz: 196, amplitude: 0.25};
const CLICK_THRESHOLD = 0.004;

export const AUDIBLE_RMS = 0.01;
export const SILENT_RMS = 1e-5;

/** Needs at least 0.5 s of audio. */
export function measureAmplitudeAt({left, sampleRate}: AudioCapture, frequencyHz: number) {
  const band = {centerHz: frequencyHz, halfWidthHz: 15};
  return measureBandAmplitude(computeSpectrum(left, sampleRate), band);
}

/** The amplitude modulation of `TEST_TONE`. `rateHz` is 0 below one cycle in the capture. */
export function measureModulation({left, sampleRate}: AudioCapture) {
  const envelopeRateHz = 2 * TEST_TONE.frequencyHz;
  const windowFrames = sampleRate / envelopeRateHz;
  const envelope = Array.from({length: Math.floor(left.length / windowFrames)}, (_, index) =>
    measurePeak(left.subarray(index * windowFrames, (index + 1) * windowFrames)),
  );
  const min = Math.min(...envelope);
  const max = Math.max(...envelope);
  const midpoint = (min + max) / 2;
  const risingIndices = [...envelope.keys()].filter(
    index => envelope[index] < midpoint && envelope[index + 1] >= midpoint,
  );
  const cycleCount = risingIndices.length - 1;
  const spanSeconds = (risingIndices.at(-1) - risingIndices[0]) / envelopeRateHz;
  return {rateHz: cycleCount > 0 ? cycleCount / spanSeconds : 0, depth: 1 - min / max};
}

/** `capture` must be of `CLICK_TEST_TONE`. */
export function expectNoClicks({left, right}: AudioCapture) {
  expect(measureRms(left)).toBeGreaterThan(AUDIBLE_RMS);
  expect(measureSecondDifference(left)).toBeLessThan(CLICK_THRESHOLD);
  expect(measureSecondDifference(right)).toBeLessThan(CLICK_THRESHOLD);
}
