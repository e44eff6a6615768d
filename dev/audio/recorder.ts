import processorUrl from './captureProcessor?worker&url';
import {CAPTURE_PROCESSOR_NAME, type AudioCapture} from './captureProtocol';

/** Records on the audio thread, so a capture has no gaps however busy the page is. */
export interface Recorder {
  /** Resolves when the first block has been recorded. */
  startCapture(): Promise<void>;
  /** Records for `durationSeconds` more, then resolves with everything since `startCapture`. */
  finishCapture(durationSeconds: number): Promise<AudioCapture>;
}

function receiveMessage<Payload>(port: MessagePort): Promise<Payload> {
  return new Promise(resolve => {
    port.onmessage = event => resolve(event.data);
  });
}

export async function createRecorder(dry: AudioNode, output: AudioNode): Promise<Recorder> {
  const {context} = output;
  await context.audioWorklet.addModule(processorUrl);
  let activeNode: AudioWorkletNode | null = null;

  return {
    async startCapture() {
      if (activeNode) {
        throw new Error('startCapture was called while a capture is running.');
      }
      activeNode = new AudioWorkletNode(context, CAPTURE_PROCESSOR_NAME, {
        numberOfInputs: 2,
        numberOfOutputs: 0,
      });
      dry.connect(activeNode, 0, 0);
      output.connect(activeNode, 0, 1);
      await receiveMessage(activeNode.port);
    },
    async finishCapture(durationSeconds) {
      const node = activeNode;
      if (!node) {
        throw new Error('finishCapture was called before startCapture.');
      }
      activeNode = null;
      node.port.postMessage(durationSeconds);
      const capture = await receiveMessage<AudioCapture>(node.port);
      dry.disconnect(node);
      output.disconnect(node);
      return capture;
    },
  };
}
