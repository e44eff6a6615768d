import type {EffectType, ParamKey} from '@/types/effects';
import {createSine, SAMPLE_RATE} from '../signal/generators';
import {
  type Band,
  createSpectrumAnalyzer,
  measureResidueDb,
  measureWorstSpurDb,
} from '../signal/spectrum';
import {createEngine, type EngineValues, type ParameterEvent, renderMono} from './engineHarness';

const DURATION_SECONDS = 8;
const ANALYZED_FRAMES = 4 * SAMPLE_RATE;
const STEPS_PER_SECOND = 30;

const analyzeSpectrum = createSpectrumAnalyzer(ANALYZED_FRAMES, SAMPLE_RATE);

interface Stimulus {
  toneHz?: number;
  amplitude?: number;
  events?: ParameterEvent[];
}

function renderSpectrum(
  effect: EffectType,
  values: EngineValues,
  {toneHz = 1000, amplitude = 0.5, events}: Stimulus = {},
) {
  const input = createSine(toneHz, amplitude, DURATION_SECONDS);
  const output = renderMono(createEngine(effect, values), input, {events});
  return analyzeSpectrum(output.subarray(-ANALYZED_FRAMES));
}

function createBands(centersHz: number[], halfWidthHz: number): Band[] {
  return centersHz.map(centerHz => ({centerHz, halfWidthHz}));
}

/** Moves a parameter along a 1 Hz sine at a camera's frame rate. */
function createSteppedSweep(key: ParamKey, min: number, max: number): ParameterEvent[] {
  return Array.from({length: DURATION_SECONDS * STEPS_PER_SECOND}, (_, step) => {
    const position = (1 + Math.sin((2 * Math.PI * step) / STEPS_PER_SECOND)) / 2;
    const frame = (step * SAMPLE_RATE) / STEPS_PER_SECOND;
    return {frame, values: {[key]: min + position * (max - min)}, smoothingMs: 22.7};
  });
}

function measureRingSpurDb(carrierHz: number) {
  const spectrum = renderSpectrum('ringmod', {'ringmod.carrierHz': carrierHz, 'ringmod.mix': 1});
  return measureWorstSpurDb(
    spectrum,
    createBands([Math.abs(1000 - carrierHz), 1000 + carrierHz], 5),
  );
}

function measureFlangerResidueDb(toneHz: number) {
  const values = {
    'flanger.rateHz': 0.5,
    'flanger.depthMs': 5,
    'flanger.feedback': 0,
    'flanger.mix': 0.5,
  };
  return measureResidueDb(
    renderSpectrum('flanger', values, {toneHz}),
    createBands([toneHz], 0.03 * toneHz + 20),
  );
}

export const QUALITY_CASES = [
  {
    name: 'ring modulator, worst spur over 25 carriers',
    targetDb: -135,
    measureDb() {
      const carriersHz = Array.from({length: 25}, (_, index) => 20 * 200 ** (index / 24));
      return Math.max(...carriersHz.map(measureRingSpurDb));
    },
  },
  {
    name: 'zipper noise of tremolo depth',
    targetDb: -95,
    measureDb() {
      const events = createSteppedSweep('tremolo.depth', 0, 1);
      const spectrum = renderSpectrum('tremolo', {'tremolo.rateHz': 2.75}, {events});
      return measureResidueDb(spectrum, createBands([1000], 200));
    },
  },
  {
    name: 'zipper noise of ring modulator mix',
    targetDb: -90,
    measureDb() {
      const events = createSteppedSweep('ringmod.mix', 0, 1);
      const spectrum = renderSpectrum('ringmod', {'ringmod.carrierHz': 440}, {events});
      return measureResidueDb(spectrum, createBands([560, 1000, 1440], 200));
    },
  },
  {
    name: 'zipper noise of auto-wah cutoff',
    targetDb: -78,
    measureDb() {
      const events = createSteppedSweep('autowah.cutoffHz', 500, 2000);
      const values = {'autowah.resonanceQ': 2, 'autowah.sensitivity': 0};
      return measureResidueDb(
        renderSpectrum('autowah', values, {events}),
        createBands([1000], 200),
      );
    },
  },
  {name: 'flanger at 1 kHz', targetDb: -110, measureDb: () => measureFlangerResidueDb(1000)},
  {name: 'flanger at 10 kHz', targetDb: -55, measureDb: () => measureFlangerResidueDb(10000)},
  {
    name: 'phaser with 6 stages',
    targetDb: -110,
    measureDb() {
      const values = {
        'phaser.rateHz': 0.5,
        'phaser.stages': 2,
        'phaser.feedback': 0,
        'phaser.mix': 0.5,
      };
      return measureResidueDb(renderSpectrum('phaser', values), createBands([1000], 200));
    },
  },
  {
    name: 'square tremolo',
    targetDb: -55,
    measureDb() {
      const values = {'tremolo.rateHz': 5, 'tremolo.depth': 1, 'tremolo.shape': 1};
      return measureResidueDb(
        renderSpectrum('tremolo', values, {toneHz: 1003}),
        createBands([1003], 500),
      );
    },
  },
  {
    name: 'limiter at +6 dBFS',
    targetDb: -120,
    measureDb() {
      const spectrum = renderSpectrum('tremolo', {bypass: 1}, {toneHz: 101, amplitude: 2});
      return measureResidueDb(spectrum, createBands([101], 5));
    },
  },
];
