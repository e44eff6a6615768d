import {expose} from 'comlink';
import {TRACK_PROCESSOR_NAME} from './protocol';
import {TrackRenderer} from './TrackRenderer';

class TrackProcessor extends AudioWorkletProcessor {
  private readonly renderer: TrackRenderer;

  constructor({processorOptions}: AudioWorkletNodeOptions) {
    super();
    this.renderer = new TrackRenderer(processorOptions.wasmModule);
    expose(this.renderer, this.port);
  }

  /** Returning false lets the browser free the node and its unit. */
  process([inputs]: Float32Array[][], [outputs]: Float32Array[][]): boolean {
    this.renderer.renderLive(inputs, outputs);
    return !this.renderer.isDisposed;
  }
}

registerProcessor(TRACK_PROCESSOR_NAME, TrackProcessor);
