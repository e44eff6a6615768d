import {proxy, type ProxyMarked} from 'comlink';
import {RENDER_QUANTUM_FRAMES} from '../../audio/renderQuantum';
import {WasmAudioUnit} from '../../wasm/unit/WasmAudioUnit';
import {HOST_PARAMETERS, type AutomationMode, type Lanes} from '../lanes';
import type {TrackReport} from './protocol';
import {Sequencer} from './Sequencer';

/** 62.5 Hz at 48 kHz, close to the 60 Hz at which the extension publishes on iOS. */
const BLOCKS_PER_RECORDING_STEP = 6;

/** One track on the audio thread: the unit, and the host's automation around it. */
export class TrackRenderer {
  readonly unit: WasmAudioUnit & ProxyMarked;
  isDisposed = false;
  private readonly lanes: Lanes = {};
  private recordedLanes: Lanes = {};
  private automationMode: AutomationMode = 'off';
  private liveSequencer: Sequencer | null = null;
  private offlineSequencer: Sequencer | null = null;
  private blockCount = 0;

  constructor(wasmModule: WebAssembly.Module) {
    const format = {
      sampleRate,
      inputCount: 2,
      outputCount: 2,
      maxFrameCount: RENDER_QUANTUM_FRAMES,
    };
    const getNowMs = (): number => (1000 * this.blockCount * RENDER_QUANTUM_FRAMES) / sampleRate;
    this.unit = proxy(new WasmAudioUnit(wasmModule, format, getNowMs));
  }

  updateLanes(changedLanes: Lanes): void {
    Object.assign(this.lanes, changedLanes);
  }

  setAutomationMode(mode: AutomationMode): void {
    this.automationMode = mode;
  }

  setPlaying(isPlaying: boolean): void {
    this.liveSequencer = isPlaying ? new Sequencer(this.unit, this.getActiveLanes()) : null;
  }

  /** Leaves `outputs` silent during a bounce, which has the unit to itself. */
  renderLive(inputs: Float32Array[], outputs: Float32Array[]): void {
    this.blockCount++;
    if (this.offlineSequencer) {
      return;
    }
    this.liveSequencer?.scheduleBlock(this.getActiveLanes(), RENDER_QUANTUM_FRAMES);
    this.unit.render(inputs, outputs);
    if (this.blockCount % BLOCKS_PER_RECORDING_STEP === 0) {
      this.recordAutomation();
    }
  }

  setOffline(isOffline: boolean): void {
    this.unit.setOffline(isOffline);
    this.offlineSequencer = isOffline ? new Sequencer(this.unit, this.getActiveLanes()) : null;
    this.unit.reset();
  }

  /** Renders the next part of a bounce from a mono signal, and returns both channels. */
  renderOffline(input: Float32Array): Float32Array[] {
    if (!this.offlineSequencer) {
      throw new Error('renderOffline was called before setOffline(true).');
    }
    const outputs = [new Float32Array(input.length), new Float32Array(input.length)];
    for (let start = 0; start < input.length; start += RENDER_QUANTUM_FRAMES) {
      const [inputBlock, ...outputBlocks] = [input, ...outputs].map(samples =>
        samples.subarray(start, start + RENDER_QUANTUM_FRAMES),
      );
      this.offlineSequencer.scheduleBlock(this.getActiveLanes(), inputBlock.length);
      this.unit.render([inputBlock, inputBlock], outputBlocks);
    }
    return outputs;
  }

  takeReport(): TrackReport {
    const {unit, recordedLanes} = this;
    this.recordedLanes = {};
    return {
      hostChanges: unit.takeHostChanges(),
      automationAgesMs: Object.fromEntries(
        HOST_PARAMETERS.map(({address}) => [address, unit.getAutomationAgeMs(address)]),
      ),
      levels: unit.takeLevels(),
      recordedLanes,
      positionSeconds: this.liveSequencer?.positionSeconds ?? null,
    };
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private getActiveLanes(): Lanes {
    return this.automationMode === 'off' ? {} : this.lanes;
  }

  private recordAutomation(): void {
    const events = this.unit.takeAutomationEvents();
    if (this.automationMode === 'touch' && this.liveSequencer) {
      const changedLanes = this.liveSequencer.recordEvents(this.lanes, events);
      this.updateLanes(changedLanes);
      Object.assign(this.recordedLanes, changedLanes);
    } else {
      this.liveSequencer?.skipRecording();
    }
  }
}
