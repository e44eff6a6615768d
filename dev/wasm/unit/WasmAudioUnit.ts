import type {
  NativeInstanceState,
  NativeLevels,
  NativeValues,
} from '../../../libs/teyura-extension/src/NativeTeyuraExtension';
import {EFFECT_PARAMETER_ROWS, PARAMETER_ROWS} from '../../../src/config/parameterTable';
import {UnitInstance, type AutomationEvent} from './UnitInstance';

export interface RenderFormat {
  sampleRate: number;
  inputCount: number;
  outputCount: number;
  maxFrameCount: number;
}

/** What a host keeps in its project. */
export interface SavedUnitState {
  formatVersion: number;
  values: NativeValues;
  panelJson: string;
}

function readField(container: unknown, key: string): unknown {
  return typeof container === 'object' && container !== null
    ? Reflect.get(container, key)
    : undefined;
}

/**
 * The Audio Unit's C++ core, with the host's calls first and then the panel's. unit_core.h documents
 * the rules. Results have the shapes of the extension's native module.
 */
export class WasmAudioUnit {
  private readonly instance: UnitInstance;
  private readonly wasm: UnitInstance['exports'];
  private readonly format: RenderFormat;
  private readonly getNowMs: () => number;

  /** `getNowMs` is any monotonic clock, such as `currentTime * 1000` in an AudioWorklet. */
  constructor(wasmModule: WebAssembly.Module, format: RenderFormat, getNowMs: () => number) {
    this.instance = new UnitInstance(wasmModule);
    this.wasm = this.instance.exports;
    this.format = format;
    this.getNowMs = getNowMs;
    const {sampleRate, inputCount, outputCount, maxFrameCount} = format;
    if (!this.wasm.allocate(sampleRate, inputCount, outputCount, maxFrameCount)) {
      throw new RangeError(`Unsupported format: ${JSON.stringify(format)}`);
    }
  }

  /** Adds a render event to the next block, `frameOffset` frames after its start. */
  scheduleEvent(frameOffset: number, address: number, value: number, rampFrameCount = 0): void {
    this.wasm.scheduleEvent(frameOffset, address, value, rampFrameCount);
  }

  /** A missing input channel is silent, as on an AudioWorkletNode with no active source. */
  render(inputs: readonly Float32Array[], outputs: readonly Float32Array[]): void {
    const frameCount = outputs[0].length;
    const {inputCount, maxFrameCount} = this.format;
    if (frameCount > maxFrameCount) {
      throw new RangeError(`frameCount ${frameCount} exceeds maxFrameCount ${maxFrameCount}`);
    }
    for (let channel = 0; channel < inputCount; channel++) {
      const buffer = this.instance.getChannel(channel, frameCount);
      if (channel < inputs.length) {
        buffer.set(inputs[channel]);
      } else {
        buffer.fill(0);
      }
    }
    const status = this.wasm.render(frameCount, outputs.length, this.getNowMs());
    if (status !== 0) {
      throw new Error(`Rendering ${outputs.length} channels failed with RenderStatus ${status}`);
    }
    outputs.forEach((output, channel) => output.set(this.instance.getChannel(channel, frameCount)));
  }

  reset(): void {
    this.wasm.reset();
  }

  getTailSeconds(): number {
    return this.wasm.teyura_get_tail_seconds();
  }

  setOffline(isOffline: boolean): void {
    this.wasm.setOffline(isOffline);
  }

  setHostBypass(isBypassed: boolean): void {
    this.wasm.setHostBypass(isBypassed);
  }

  setHostValue(address: number, value: number): void {
    this.wasm.setHostValue(address, value, this.getNowMs());
  }

  getHostValue(address: number): number {
    return this.wasm.getHostValue(address);
  }

  /** The panel's and tilt's moves, for the host to record. Call it about 60 times a second. */
  takeAutomationEvents(): AutomationEvent[] {
    const nowMs = this.getNowMs();
    const results = this.instance.collectResults(() => this.wasm.takeAutomationEvents(nowMs));
    return results.automationEvents;
  }

  saveState(): SavedUnitState {
    const {values, panelJson} = this.getInstanceState();
    return {formatVersion: this.wasm.getStateFormatVersion(), values, panelJson};
  }

  restoreState(savedState: unknown): void {
    const values = readField(savedState, 'values');
    for (const {key, address} of PARAMETER_ROWS) {
      const value = readField(values, key);
      this.wasm.stageValue(address, typeof value === 'number' ? value : NaN);
    }
    const panelJson = readField(savedState, 'panelJson');
    this.instance.stagePanelJson(typeof panelJson === 'string' ? panelJson : '');
    this.wasm.restoreState();
  }

  getInstanceState(): NativeInstanceState {
    const {values, panelJson} = this.instance.collectResults(this.wasm.saveState);
    return {values, panelJson, restoreCount: this.wasm.getRestoreCount()};
  }

  getAutomationAgeMs(address: number): number {
    return this.wasm.getAutomationAgeMs(address, this.getNowMs());
  }

  setPanelValue(address: number, value: number, smoothingMs: number): void {
    this.wasm.setPanelValue(address, value, smoothingMs);
  }

  setSliderTouched(address: number, isTouched: boolean): void {
    this.wasm.setSliderTouched(address, isTouched);
  }

  releaseSliders(): void {
    this.wasm.releaseSliders();
  }

  setGestureValue(address: number, value: number, smoothingMs: number, restoreCount: number): void {
    this.wasm.setGestureValue(address, value, smoothingMs, restoreCount, this.getNowMs());
  }

  setPanelJson(json: string, restoreCount: number): void {
    this.instance.stagePanelJson(json);
    this.wasm.setPanelJson(restoreCount);
  }

  /** Empty if the host changed nothing since the previous call. */
  takeHostChanges(): NativeValues {
    return this.instance.collectResults(this.wasm.takeHostChanges).values;
  }

  /** Returns null if nothing was rendered since the previous call. */
  takeLevels(): NativeLevels | null {
    const {peaks} = this.instance.collectResults(this.wasm.takePeaks);
    const values = EFFECT_PARAMETER_ROWS.map(row => this.wasm.getLiveValue(row.address));
    return peaks && {...peaks, values};
  }
}
