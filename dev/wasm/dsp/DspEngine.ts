interface DspExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(byteCount: number): number;
  teyura_create(sampleRate: number, maxFrames: number): number;
  teyura_destroy(dsp: number): void;
  teyura_set(dsp: number, address: number, value: number, smoothingMs: number): void;
  teyura_reset(dsp: number): void;
  teyura_process(
    dsp: number,
    inputs: number,
    outputs: number,
    channels: number,
    frames: number,
  ): void;
  teyura_ramp(dsp: number, address: number, target: number, durationFrames: number): void;
  teyura_get_value(dsp: number, address: number): number;
  teyura_get_live_value(dsp: number, address: number): number;
  teyura_take_input_peak(dsp: number): number;
  teyura_take_output_peak(dsp: number): number;
  teyura_set_input_muted(dsp: number, isMuted: number): void;
  teyura_get_tail_seconds(): number;
}

const MAX_CHANNELS = 2;

/** One engine in its own WebAssembly instance. teyura.h documents each call. */
export class DspEngine {
  private readonly wasm: DspExports;
  private readonly handle: number;
  private readonly maxFrames: number;
  private readonly channelTablePointer: number;
  private readonly channelBuffers: Float32Array[];
  private blockViews: Float32Array[];

  constructor(wasmModule: WebAssembly.Module, sampleRate: number, maxFrames: number) {
    const wasm = new WebAssembly.Instance(wasmModule).exports as unknown as DspExports;
    wasm._initialize();
    this.wasm = wasm;
    this.maxFrames = maxFrames;
    this.handle = wasm.teyura_create(sampleRate, maxFrames);
    if (this.handle === 0) {
      throw new RangeError(`Unsupported format: sampleRate ${sampleRate}, maxFrames ${maxFrames}`);
    }
    const channelPointers = Array.from({length: MAX_CHANNELS}, () =>
      wasm.malloc(maxFrames * Float32Array.BYTES_PER_ELEMENT),
    );
    this.channelTablePointer = wasm.malloc(MAX_CHANNELS * Uint32Array.BYTES_PER_ELEMENT);
    // Nothing allocates after this point, so the memory never grows and the views stay attached.
    const {buffer} = wasm.memory;
    new Uint32Array(buffer, this.channelTablePointer, MAX_CHANNELS).set(channelPointers);
    this.channelBuffers = channelPointers.map(
      pointer => new Float32Array(buffer, pointer, maxFrames),
    );
    this.blockViews = this.channelBuffers;
  }

  set(address: number, value: number, smoothingMs = 0): void {
    this.wasm.teyura_set(this.handle, address, value, smoothingMs);
  }

  ramp(address: number, target: number, durationFrames: number): void {
    this.wasm.teyura_ramp(this.handle, address, target, durationFrames);
  }

  reset(): void {
    this.wasm.teyura_reset(this.handle);
  }

  /** Renders one or two channels of equal length. Allocates only when that length changes. */
  process(inputs: readonly Float32Array[], outputs: readonly Float32Array[]): void {
    const channelCount = inputs.length;
    if (channelCount < 1 || channelCount > MAX_CHANNELS || outputs.length !== channelCount) {
      throw new RangeError(`Unsupported channel counts: ${channelCount} in, ${outputs.length} out`);
    }
    const frameCount = inputs[0].length;
    const views = this.getBlockViews(frameCount);
    for (let channel = 0; channel < channelCount; channel++) {
      views[channel].set(inputs[channel]);
    }
    const table = this.channelTablePointer;
    this.wasm.teyura_process(this.handle, table, table, channelCount, frameCount);
    for (let channel = 0; channel < channelCount; channel++) {
      outputs[channel].set(views[channel]);
    }
  }

  getValue(address: number): number {
    return this.wasm.teyura_get_value(this.handle, address);
  }

  getLiveValue(address: number): number {
    return this.wasm.teyura_get_live_value(this.handle, address);
  }

  takeInputPeak(): number {
    return this.wasm.teyura_take_input_peak(this.handle);
  }

  takeOutputPeak(): number {
    return this.wasm.teyura_take_output_peak(this.handle);
  }

  setInputMuted(isMuted: boolean): void {
    this.wasm.teyura_set_input_muted(this.handle, Number(isMuted));
  }

  getTailSeconds(): number {
    return this.wasm.teyura_get_tail_seconds();
  }

  destroy(): void {
    this.wasm.teyura_destroy(this.handle);
  }

  private getBlockViews(frameCount: number): Float32Array[] {
    if (frameCount > this.maxFrames) {
      throw new RangeError(`frameCount ${frameCount} exceeds maxFrames ${this.maxFrames}`);
    }
    if (this.blockViews[0].length !== frameCount) {
      this.blockViews = this.channelBuffers.map(buffer => buffer.subarray(0, frameCount));
    }
    return this.blockViews;
  }
}
