import {PARAMETER_ROWS} from '../../../src/config/parameterTable';

/** The functions of unit_exports.cpp. A boolean is returned as 0 or 1. */
interface UnitExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  teyura_get_tail_seconds(): number;
  allocate(
    sampleRate: number,
    inputCount: number,
    outputCount: number,
    maxFrameCount: number,
  ): number;
  getChannelPointer(channel: number): number;
  scheduleEvent(frameOffset: number, address: number, value: number, rampFrameCount: number): void;
  render(frameCount: number, outputCount: number, nowMs: number): number;
  reset(): void;
  setOffline(isOffline: boolean): void;
  setHostBypass(isBypassed: boolean): void;
  setHostValue(address: number, value: number, nowMs: number): void;
  getHostValue(address: number): number;
  getLiveValue(address: number): number;
  getAutomationAgeMs(address: number, nowMs: number): number;
  takeHostChanges(): void;
  takePeaks(): void;
  setPanelValue(address: number, value: number, smoothingMs: number): void;
  setSliderTouched(address: number, isTouched: boolean): void;
  releaseSliders(): void;
  setGestureValue(
    address: number,
    value: number,
    smoothingMs: number,
    restoreCount: number,
    nowMs: number,
  ): void;
  takeAutomationEvents(nowMs: number): void;
  stagePanelBytes(byteCount: number): number;
  stageValue(address: number, value: number): void;
  setPanelJson(restoreCount: number): void;
  restoreState(): void;
  saveState(): void;
  getRestoreCount(): number;
  getStateFormatVersion(): number;
}

/** In the order of AutomationEventType. */
const AUTOMATION_EVENT_TYPES = ['touch', 'value', 'release'] as const;

export interface AutomationEvent {
  type: (typeof AUTOMATION_EVENT_TYPES)[number];
  address: number;
  value: number;
}

interface CallResults {
  /** By parameter key. */
  values: Record<string, number>;
  automationEvents: AutomationEvent[];
  peaks: {input: number; output: number} | null;
  panelJson: string;
}

const KEYS_BY_ADDRESS = Object.fromEntries(PARAMETER_ROWS.map(row => [row.address, row.key]));

function createEmptyResults(): CallResults {
  return {values: {}, automationEvents: [], peaks: null, panelJson: ''};
}

/**
 * Instantiates unit.wasm and moves data across its boundary. The panel's JSON, which the unit never
 * reads, crosses as UTF-16 because an AudioWorklet has no TextEncoder.
 */
export class UnitInstance {
  readonly exports: UnitExports;
  private results = createEmptyResults();

  constructor(wasmModule: WebAssembly.Module) {
    const instance = new WebAssembly.Instance(wasmModule, {
      results: {
        addValue: (address: number, value: number) => {
          this.results.values[KEYS_BY_ADDRESS[address]] = value;
        },
        addAutomationEvent: (type: number, address: number, value: number) => {
          this.results.automationEvents.push({type: AUTOMATION_EVENT_TYPES[type], address, value});
        },
        setPeaks: (input: number, output: number) => {
          this.results.peaks = {input, output};
        },
        setPanelBytes: (pointer: number, byteCount: number) => {
          const codeUnits = this.getCodeUnits(pointer, byteCount);
          this.results.panelJson = Array.from(codeUnits, unit => String.fromCharCode(unit)).join(
            '',
          );
        },
      },
      wasi_snapshot_preview1: {
        fd_close: throwAbortError,
        fd_seek: throwAbortError,
        fd_write: throwAbortError,
      },
    });
    this.exports = instance.exports as unknown as UnitExports;
    this.exports._initialize();
  }

  /** Returns what the exports called by `call` passed to the `results` imports. */
  collectResults(call: () => void): CallResults {
    this.results = createEmptyResults();
    call();
    return this.results;
  }

  stagePanelJson(json: string): void {
    const byteCount = json.length * Uint16Array.BYTES_PER_ELEMENT;
    const codeUnits = this.getCodeUnits(this.exports.stagePanelBytes(byteCount), byteCount);
    for (let index = 0; index < json.length; index++) {
      codeUnits[index] = json.charCodeAt(index);
    }
  }

  /** Don't keep the view: it detaches when the memory grows. */
  getChannel(channel: number, frameCount: number): Float32Array {
    const pointer = this.exports.getChannelPointer(channel);
    return new Float32Array(this.exports.memory.buffer, pointer, frameCount);
  }

  private getCodeUnits(pointer: number, byteCount: number): Uint16Array {
    const length = byteCount / Uint16Array.BYTES_PER_ELEMENT;
    return new Uint16Array(this.exports.memory.buffer, pointer, length);
  }
}

/** The C++ library uses files only to print a message before it aborts. */
function throwAbortError(): never {
  throw new Error('unit.wasm aborted');
}
