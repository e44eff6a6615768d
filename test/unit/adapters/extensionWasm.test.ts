import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {WasmAudioUnit} from '../../../dev/wasm/unit/WasmAudioUnit';
import {PARAM_DEFINITIONS, PARAMS_BY_KEY} from '@/config/effects';

const wasmModule = new WebAssembly.Module(
  readFileSync(require.resolve('../../../dev/wasm/unit/unit.wasm')),
);

const FORMAT = {sampleRate: 48000, inputCount: 1, outputCount: 2, maxFrameCount: 4096};
const EFFECT = 0;
const AUTOWAH_INDEX = 4;
const CUTOFF = PARAMS_BY_KEY['autowah.cutoffHz'].address;
const DEPTH = PARAMS_BY_KEY['tremolo.depth'].address;
const TONE_3_KHZ = Float32Array.from(
  {length: 4096},
  (_, frame) => 0.125 * Math.sin((2 * Math.PI * frame) / 16),
);

function createUnit(getNowMs = () => 0) {
  return new WasmAudioUnit(wasmModule, FORMAT, getNowMs);
}

function renderBlock(unit, inputs = [TONE_3_KHZ]) {
  const outputs = [new Float32Array(4096), new Float32Array(4096)];
  unit.render(inputs, outputs);
  return outputs[1];
}

test('automation of the auto-wah cutoff changes the sound', () => {
  const unit = createUnit();
  unit.restoreState({values: {effect: AUTOWAH_INDEX, 'autowah.sensitivity': 0}});
  const [closedPeak, openPeak] = [300, 3000].map(cutoffHz => {
    unit.scheduleEvent(100, CUTOFF, cutoffHz, 1000);
    renderBlock(unit);
    return Math.max(...renderBlock(unit));
  });
  expect(20 * Math.log10(openPeak / closedPeak)).toBeGreaterThan(20);
});

test('automation is reported by key, with its age', () => {
  let nowMs = 1000;
  const unit = createUnit(() => nowMs);
  unit.setHostValue(CUTOFF, 1200);
  nowMs += 300;

  expect(unit.takeHostChanges()).toEqual({'autowah.cutoffHz': 1200});
  expect(unit.getAutomationAgeMs(CUTOFF)).toBe(300);
  expect(unit.getAutomationAgeMs(DEPTH)).toBe(Infinity);
});

test('a slider drag is published as one touch', () => {
  const unit = createUnit();
  unit.setSliderTouched(CUTOFF, true);
  unit.setPanelValue(CUTOFF, 900, 0);
  unit.setPanelValue(CUTOFF, 1000, 0);
  unit.releaseSliders();

  expect(unit.takeAutomationEvents()).toEqual([
    {type: 'touch', address: CUTOFF, value: 900},
    {type: 'value', address: CUTOFF, value: 900},
    {type: 'value', address: CUTOFF, value: 1000},
    {type: 'release', address: CUTOFF, value: 1000},
  ]);
});

test('levels carry the input peak and the smoothed value that tilt publishes', () => {
  const unit = createUnit();
  renderBlock(unit);
  unit.setGestureValue(DEPTH, 1, 80, 0);
  renderBlock(unit);

  const levels = unit.takeLevels();

  expect(levels.input).toBe(0.125);
  expect(levels.values[1]).toBeCloseTo(0.85, 1);
  expect(unit.takeAutomationEvents()[0].value).toBe(levels.values[1]);
});

test('an offline render ignores tilt', () => {
  const unit = createUnit();
  unit.setOffline(true);
  unit.setGestureValue(DEPTH, 1, 80, 0);
  expect(renderBlock(unit)).toEqual(renderBlock(createUnit()));
});

test("the host's bypass passes the input unchanged", () => {
  const unit = createUnit();
  unit.setHostBypass(true);
  expect(renderBlock(unit)).toEqual(TONE_3_KHZ);
});

test('a missing input is silent', () => {
  const unit = createUnit();
  renderBlock(unit);
  expect(renderBlock(unit, []).every(sample => sample === 0)).toBe(true);
});

test('a project reopened from JSON renders the same samples', () => {
  const original = createUnit();
  original.setPanelValue(EFFECT, AUTOWAH_INDEX, 0);
  original.setPanelValue(CUTOFF, 1234.5678, 0);
  const reopened = createUnit();

  reopened.restoreState(JSON.parse(JSON.stringify(original.saveState())));

  expect(renderBlock(reopened)).toEqual(renderBlock(original));
});

test('panel JSON of any script and size is saved unchanged', () => {
  const panelJson = JSON.stringify({presetId: 'ワウ🎸'.repeat(100000)});
  const unit = createUnit();
  unit.setPanelJson(panelJson, 0);
  expect(unit.saveState()).toMatchObject({formatVersion: 1, panelJson});
});

test('state from a newer version loads the fields that are known and intact', () => {
  const unit = createUnit();
  const defaults = unit.saveState().values;

  unit.restoreState({
    formatVersion: 7,
    values: {'autowah.cutoffHz': 1200, 'autowah.mix': 'half', 'chorus.rateHz': 2},
    panelJson: 42,
    sidechain: {},
  });

  const values = {...defaults, 'autowah.cutoffHz': 1200};
  expect(unit.getInstanceState()).toEqual({values, panelJson: '', restoreCount: 1});
});

test('the output stays finite and under full scale after any saved state', () => {
  const keys = fc.constantFrom('effect', 'bypass', ...PARAM_DEFINITIONS.map(param => param.key));
  const values = fc.dictionary(keys, fc.oneof(fc.double(), fc.anything()));
  const states = fc.oneof(fc.anything(), fc.record({values, panelJson: fc.anything()}));
  const unit = createUnit();

  fc.assert(
    fc.property(states, state => {
      unit.restoreState(state);
      expect(renderBlock(unit).every(sample => Math.abs(sample) < 1)).toBe(true);
    }),
  );
});

test('an unsupported format is refused', () => {
  const stereoToMono = {...FORMAT, inputCount: 2, outputCount: 1};
  expect(() => new WasmAudioUnit(wasmModule, stereoToMono, () => 0)).toThrow(RangeError);
});
