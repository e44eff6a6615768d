import type {Hands, Options, Results} from '@mediapipe/hands';
import type {Joint} from '@/types/gesture';
import {MEDIAPIPE_URL_PATH} from '../staticPaths.mts';

declare global {
  interface Window {
    /** Defined by MediaPipe's hands.js, which exports nothing. */
    Hands: typeof Hands;
  }
}

export type HandDetector = (video: HTMLVideoElement) => Promise<Joint[][]>;

const OPTIONS: Options & {useCpuInference: boolean} = {
  maxNumHands: 2,
  modelComplexity: 0,
  // Without a GPU, the default WebGL inference is emulated and far slower.
  useCpuInference: true,
};

/** MediaPipe's only score is its certainty that a hand is left or right, so each joint takes it. */
function convertResults({multiHandLandmarks, multiHandedness}: Results): Joint[][] {
  return multiHandLandmarks.map((landmarks, handIndex) =>
    landmarks.map(({x, y}) => ({x, y, confidence: multiHandedness[handIndex].score})),
  );
}

function locateFile(fileName: string): string {
  return `${MEDIAPIPE_URL_PATH}/${fileName}`;
}

export async function loadHandDetector(): Promise<HandDetector> {
  await import(/* @vite-ignore */ locateFile('hands.js'));
  const solution = new window.Hands({locateFile});
  let latestHands: Joint[][] = [];
  solution.setOptions(OPTIONS);
  solution.onResults(results => {
    latestHands = convertResults(results);
  });
  await solution.initialize();
  return async video => {
    await solution.send({image: video});
    return latestHands;
  };
}
