import {CAPTURE_PROCESSOR_NAME, type AudioCapture} from './captureProtocol';
import {RENDER_QUANTUM_FRAMES} from './renderQuantum';

/** undefined is a silent block. */
type Block = Float32Array | undefined;

function concatenateBlocks(blocks: Block[]): Float32Array {
  const samples = new Float32Array(blocks.length * RENDER_QUANTUM_FRAMES);
  blocks.forEach((block, index) => samples.set(block ?? [], index * RENDER_QUANTUM_FRAMES));
  return samples;
}

/** Posts null at its first block, and the capture once the duration that it is sent has elapsed. */
class CaptureProcessor extends AudioWorkletProcessor {
  private readonly dryBlocks: Block[] = [];
  private readonly leftBlocks: Block[] = [];
  private readonly rightBlocks: Block[] = [];
  private remainingFrames = Infinity;

  constructor() {
    super();
    this.port.onmessage = ({data: durationSeconds}: MessageEvent<number>) => {
      this.remainingFrames = durationSeconds * sampleRate;
    };
  }

  process([[dry], [left, right]]: Block[][]): boolean {
    if (this.dryBlocks.length === 0) {
      this.port.postMessage(null);
    }
    this.dryBlocks.push(dry?.slice());
    this.leftBlocks.push(left?.slice());
    this.rightBlocks.push(right?.slice());
    this.remainingFrames -= RENDER_QUANTUM_FRAMES;
    if (this.remainingFrames > 0) {
      return true;
    }
    this.port.postMessage({
      sampleRate,
      dry: concatenateBlocks(this.dryBlocks),
      left: concatenateBlocks(this.leftBlocks),
      right: concatenateBlocks(this.rightBlocks),
    } satisfies AudioCapture);
    return false;
  }
}

registerProcessor(CAPTURE_PROCESSOR_NAME, CaptureProcessor);
