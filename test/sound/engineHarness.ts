import {readFileSync} from 'node:fs';
import path from 'node:path';
import {EFFECT_TYPES, PARAMETER_ROWS} from '@/config/parameterTable';
import type {EffectType} from '@/types/effects';
import {DspEngine} from '../../dev/wasm/dsp/DspEngine';
import {SAMPLE_RATE} from '../signal/generators';

export const MAX_BLOCK_FRAMES = 4096;
export const CEILING = 10 ** (-0.3 / 20);

type EngineKey = (typeof PARAMETER_ROWS)[number]['key'];
export type EngineValues = Partial<Record<EngineKey, number>>;

export const ADDRESSES = Object.fromEntries(
  PARAMETER_ROWS.map(row => [row.key, row.address]),
) as Record<EngineKey, number>;

export interface ParameterEvent {
  frame: number;
  values: EngineValues;
  smoothingMs?: number;
}

interface RenderOptions {
  /** In order of `frame`. */
  events?: ParameterEvent[];
  /** Used in rotation. */
  blockSizes?: number[];
}

const wasmModule = new WebAssembly.Module(
  readFileSync(path.join(__dirname, '../../dev/wasm/dsp/dsp.wasm')),
);

export function setValues(engine: DspEngine, values: EngineValues, smoothingMs = 0) {
  for (const [key, value] of Object.entries(values)) {
    engine.set(ADDRESSES[key as EngineKey], value, smoothingMs);
  }
}

export function createEngine(
  effect: EffectType,
  values: EngineValues = {},
  sampleRate = SAMPLE_RATE,
) {
  const engine = new DspEngine(wasmModule, sampleRate, MAX_BLOCK_FRAMES);
  setValues(engine, {effect: EFFECT_TYPES.indexOf(effect), ...values});
  return engine;
}

export function renderChannels(
  engine: DspEngine,
  inputs: Float32Array[],
  {events = [], blockSizes = [512]}: RenderOptions = {},
) {
  const outputs = inputs.map(input => new Float32Array(input.length));
  let frame = 0;
  let blockIndex = 0;

  function renderUntil(endFrame: number) {
    while (frame < endFrame) {
      const blockEnd = Math.min(frame + blockSizes[blockIndex++ % blockSizes.length], endFrame);
      const sliceBlock = (channel: Float32Array) => channel.subarray(frame, blockEnd);
      engine.process(inputs.map(sliceBlock), outputs.map(sliceBlock));
      frame = blockEnd;
    }
  }

  for (const event of events) {
    renderUntil(event.frame);
    setValues(engine, event.values, event.smoothingMs);
  }
  renderUntil(inputs[0].length);
  return outputs;
}

export function renderMono(engine: DspEngine, input: Float32Array, options?: RenderOptions) {
  return renderChannels(engine, [input], options)[0];
}
