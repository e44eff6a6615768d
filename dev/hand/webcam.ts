import {createStore, type StoreApi} from 'zustand/vanilla';
import type {HandObservation, Joint} from '@/types/gesture';
import type {CameraPosition} from '@/types/settings';
import {openMediaStream} from '../mediaStream';
import {loadHandDetector, type HandDetector} from './handDetector';

export type CameraFrame = Omit<HandObservation, 'timestamp'>;

export interface WebcamState {
  /** The requested camera; null while the webcam is closed. */
  position: CameraPosition | null;
  stream: MediaStream | null;
  error: string | null;
}

export interface Webcam {
  state: StoreApi<WebcamState>;
  /** null closes the webcam. */
  setPosition(position: CameraPosition | null): void;
}

const FACING_MODES = {front: 'user', back: 'environment'} as const;

function mirrorHand(joints: Joint[]): Joint[] {
  return joints.map(joint => ({...joint, x: 1 - joint.x}));
}

function waitForVideoFrame(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const finishWait = (): void => {
      signal.removeEventListener('abort', finishWait);
      resolve();
    };
    signal.addEventListener('abort', finishWait);
    video.requestVideoFrameCallback(finishWait);
  });
}

export function createWebcam(onFrame: (frame: CameraFrame) => void): Webcam {
  const state = createStore<WebcamState>(() => ({position: null, stream: null, error: null}));
  let controller = new AbortController();
  let pendingDetector: Promise<HandDetector> | undefined;

  async function trackHands(position: CameraPosition, signal: AbortSignal): Promise<void> {
    const stream = await openMediaStream({video: {facingMode: FACING_MODES[position]}}, signal);
    state.setState({stream});
    const video = document.createElement('video');
    video.muted = true;
    video.srcObject = stream;
    await video.play();
    pendingDetector ??= loadHandDetector();
    const detectHands = await pendingDetector;
    while (!signal.aborted) {
      const {videoWidth: width, videoHeight: height} = video;
      const hands = await detectHands(video);
      if (!signal.aborted) {
        onFrame({width, height, hands: position === 'front' ? hands.map(mirrorHand) : hands});
        await waitForVideoFrame(video, signal);
      }
    }
  }

  function setPosition(position: CameraPosition | null): void {
    if (position === state.getState().position) {
      return;
    }
    controller.abort();
    controller = new AbortController();
    const {signal} = controller;
    state.setState({position, stream: null, error: null});
    if (position) {
      trackHands(position, signal).catch(error => {
        if (!signal.aborted) {
          state.setState({error: `The webcam could not be used. ${error}`});
        }
      });
    }
  }

  return {state, setPosition};
}
