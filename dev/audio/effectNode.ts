import {EFFECT_TYPES, PARAMETER_ROWS} from '@/config/parameterTable';
import {DEFAULT_SOUND} from '@/config/defaults';
import type {EffectEngine} from '@/native/EffectEngine';
import {createEventSource} from '@/services/eventSource';
import type {Levels} from '@/types/audio';
import type {EffectType, ParamValues} from '@/types/effects';
import dspWasmUrl from '../wasm/dsp/dsp.wasm?url';
import processorUrl from './effectProcessor?worker&url';
import {
  EFFECT_PROCESSOR_NAME,
  INPUT_COUNT,
  type EffectCommand,
  type EffectRouting,
} from './effectProtocol';

const ADDRESSES_BY_KEY = Object.fromEntries(PARAMETER_ROWS.map(row => [row.key, row.address]));

type ParameterKey = (typeof PARAMETER_ROWS)[number]['key'];

/** What the app last told the engine, before the engine clamps or smooths it. */
export interface EngineSnapshot {
  effect: EffectType;
  bypass: boolean;
  params: ParamValues;
}

export interface EffectNode {
  node: AudioWorkletNode;
  engine: EffectEngine;
  setInputGain(gainDb: number): void;
  setRouting(routing: EffectRouting | null): void;
  getSnapshot(): EngineSnapshot;
}

/** Runs the WebAssembly build of the engine in an AudioWorklet. */
export async function createEffectNode(context: AudioContext): Promise<EffectNode> {
  const [module] = await Promise.all([
    WebAssembly.compileStreaming(fetch(dspWasmUrl)),
    context.audioWorklet.addModule(processorUrl),
  ]);
  const node = new AudioWorkletNode(context, EFFECT_PROCESSOR_NAME, {
    numberOfInputs: INPUT_COUNT,
    // Up-mixes a mono input, so that it is heard in both ears.
    channelCount: 2,
    channelCountMode: 'explicit',
    outputChannelCount: [2],
    processorOptions: {module},
  });
  const levels = createEventSource<Levels>();
  node.port.onmessage = event => levels.emit(event.data);
  const snapshot: EngineSnapshot = {
    effect: DEFAULT_SOUND.effect,
    bypass: DEFAULT_SOUND.bypass,
    params: {...DEFAULT_SOUND.values},
  };

  function sendCommand(command: EffectCommand): void {
    node.port.postMessage(command);
  }

  function setValue(key: ParameterKey, value: number, smoothingMs = 0): void {
    sendCommand({type: 'set', address: ADDRESSES_BY_KEY[key], value, smoothingMs});
  }

  const engine: EffectEngine = {
    setEffect(effect) {
      snapshot.effect = effect;
      setValue('effect', EFFECT_TYPES.indexOf(effect));
    },
    setBypass(bypass) {
      snapshot.bypass = bypass;
      setValue('bypass', Number(bypass));
    },
    setParam(key, value, smoothingMs) {
      snapshot.params[key] = value;
      setValue(key, value, smoothingMs);
    },
    onLevel: levels.subscribe,
  };
  return {
    node,
    engine,
    setInputGain: gainDb => setValue('inputGain', gainDb),
    setRouting: routing => sendCommand({type: 'route', routing}),
    getSnapshot: () => structuredClone(snapshot),
  };
}
