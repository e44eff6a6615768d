import {mapParams} from '@/config/effects';
import type {Levels} from '@/types/audio';
import {DspEngine} from '../wasm/dsp/DspEngine';
import {EFFECT_PROCESSOR_NAME, type EffectCommand, type EffectRouting} from './effectProtocol';
import {RENDER_QUANTUM_FRAMES} from './renderQuantum';

const LEVEL_RATE_HZ = 30;
const SILENT_CHANNEL = new Float32Array(RENDER_QUANTUM_FRAMES);
const SILENT_INPUT = [SILENT_CHANNEL, SILENT_CHANNEL];

class EffectProcessor extends AudioWorkletProcessor {
  private readonly engine: DspEngine;
  private routing: EffectRouting | null = null;
  private framesSinceLevels = 0;

  constructor({processorOptions}: AudioWorkletNodeOptions) {
    super();
    this.engine = new DspEngine(processorOptions.module, sampleRate, RENDER_QUANTUM_FRAMES);
    this.port.onmessage = ({data: command}: MessageEvent<EffectCommand>) => {
      if (command.type === 'set') {
        this.engine.set(command.address, command.value, command.smoothingMs);
      } else {
        this.setRouting(command.routing);
      }
    };
  }

  process(inputs: Float32Array[][], [output]: Float32Array[][]): boolean {
    if (this.routing) {
      const input = inputs[this.routing.inputIndex];
      // An input has no channels while nothing plays into it.
      this.engine.process(input.length > 0 ? input : SILENT_INPUT, output);
      this.framesSinceLevels += RENDER_QUANTUM_FRAMES;
      if (this.framesSinceLevels >= sampleRate / LEVEL_RATE_HZ) {
        this.framesSinceLevels = 0;
        this.port.postMessage(this.readLevels());
      }
    }
    return true;
  }

  private setRouting(routing: EffectRouting | null): void {
    if (routing) {
      this.engine.setInputMuted(routing.isInputMuted);
      if (routing.inputIndex !== this.routing?.inputIndex) {
        this.engine.reset();
      }
    }
    this.routing = routing;
  }

  private readLevels(): Levels {
    return {
      input: this.engine.takeInputPeak(),
      output: this.engine.takeOutputPeak(),
      values: mapParams(({address}) => this.engine.getLiveValue(address)),
    };
  }
}

registerProcessor(EFFECT_PROCESSOR_NAME, EffectProcessor);
