import {SAMPLE_RATE} from '../signal/generators';
import {createSpectrumAnalyzer} from '../signal/spectrum';
import {createEngine, type EngineValues, renderChannels} from './engineHarness';

const PROBE_INTERVAL_FRAMES = 2048;

/**
 * Returns the auto-wah's centre frequency over time while `input` drives its envelope. Both
 * channels share one filter setting, so quiet impulses in the other channel reveal it.
 */
export function trackWahCenterHz(
  input: Float32Array,
  values: EngineValues,
  sampleRate = SAMPLE_RATE,
) {
  const impulses = input.map((_, frame) =>
    frame % PROBE_INTERVAL_FRAMES === PROBE_INTERVAL_FRAMES / 2 ? 1e-6 : 0,
  );
  const engine = createEngine('autowah', values, sampleRate);
  const [, response] = renderChannels(engine, [input, impulses]);
  const analyze = createSpectrumAnalyzer(PROBE_INTERVAL_FRAMES, sampleRate);
  return Array.from({length: Math.floor(input.length / PROBE_INTERVAL_FRAMES)}, (_, index) => {
    const {powers, binWidthHz} = analyze(response.subarray(index * PROBE_INTERVAL_FRAMES));
    return powers.indexOf(Math.max(...powers)) * binWidthHz;
  });
}
