import {createStore, type StoreApi} from 'zustand/vanilla';
import type {HandPoseModule} from '@/native/HandPoseModule';
import {createEventSource} from '@/services/eventSource';
import type {FrameSize} from '@/services/gesture/handJoints';
import type {HandObservation, InterfaceOrientation} from '@/types/gesture';
import type {CameraPosition} from '@/types/settings';
import type {FaultStore} from '../faults';
import {createSampleTimer} from '../sampleTimer';
import {createHandPose, type HandGesture, type HandPose} from './handModel';
import {createWebcam, type CameraFrame, type WebcamState} from './webcam';

const FRAME_RATE_HZ = 30;
const PORTRAIT_FRAME: FrameSize = {width: 480, height: 640};
const LANDSCAPE_FRAME: FrameSize = {width: 640, height: 480};

export const INITIAL_GESTURE: HandGesture = {height: 0.3, openness: 0.7};

export type HandInput =
  | {source: 'pad'; gesture: HandGesture}
  | {source: 'webcam'}
  | {source: 'script'; pose: HandPose | null};

export interface RigCamera {
  module: HandPoseModule;
  input: StoreApi<HandInput>;
  webcam: StoreApi<WebcamState>;
  setInput(input: HandInput): void;
}

export function createRigCamera(
  faults: FaultStore,
  getInterfaceOrientation: () => InterfaceOrientation,
): RigCamera {
  const input = createStore<HandInput>(() => ({source: 'pad', gesture: INITIAL_GESTURE}));
  const observations = createEventSource<HandObservation>();
  const timer = createSampleTimer(FRAME_RATE_HZ, emitSimulatedFrame);
  const webcam = createWebcam(emitFrame);
  let runningPosition: CameraPosition | null = null;

  function emitFrame({width, height, hands}: CameraFrame): void {
    const {cameraCovered, cameraFramesStopped} = faults.getState();
    if (!cameraFramesStopped) {
      const timestamp = performance.now();
      observations.emit({timestamp, width, height, hands: cameraCovered ? [] : hands});
    }
  }

  function emitSimulatedFrame(): void {
    const current = input.getState();
    if (current.source === 'webcam') {
      return;
    }
    const size = getInterfaceOrientation() === 'portrait' ? PORTRAIT_FRAME : LANDSCAPE_FRAME;
    const pose = current.source === 'pad' ? createHandPose(current.gesture, size) : current.pose;
    emitFrame(pose ? {...pose, hands: [pose.joints]} : {...size, hands: []});
  }

  function updateWebcam(): void {
    webcam.setPosition(input.getState().source === 'webcam' ? runningPosition : null);
  }

  function setInput(nextInput: HandInput): void {
    input.setState(nextInput, true);
    updateWebcam();
    timer.emitNow();
  }

  const module: HandPoseModule = {
    async start(position) {
      if (faults.getState().cameraBusy) {
        throw new Error(`The cameraBusy fault refused to open the ${position} camera.`);
      }
      runningPosition = position;
      timer.start();
      updateWebcam();
    },
    stop() {
      runningPosition = null;
      timer.stop();
      updateWebcam();
    },
    onObservation: observations.subscribe,
  };
  return {module, input, webcam: webcam.state, setInput};
}
